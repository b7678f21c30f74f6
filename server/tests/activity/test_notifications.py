import pytest

from geolda.models.notification import Notification, NotificationType
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.notifications.service import create_notification
from geolda.pagination import PAGE_SIZE
from geolda.realtime.publisher import get_user_topic


@pytest.fixture
def notify_buyer(insert_row, buyer):
    async def notify_buyer(**values):
        values = {"user_id": buyer.id, "type": NotificationType.NEW_WORK} | values
        return await insert_row(Notification(**values))

    return notify_buyer


async def list_notifications(client):
    return (await client.get("/notifications")).json()["items"]


async def test_notification_shows_actor_and_work(buyer_client, notify_buyer, create_work, seller):
    work = await create_work(title="Moon Jar")
    await notify_buyer(actor_id=seller.id, work_id=work.id)

    [notification] = await list_notifications(buyer_client)

    assert notification["actor"]["displayName"] == "Sea Studio"
    assert notification["work"]["title"] == "Moon Jar"
    assert notification["work"]["cover"]["path"] == work.image_paths[0]


async def test_notification_omits_hidden_work(buyer_client, notify_buyer, create_work):
    await notify_buyer(work_id=(await create_work(status=WorkStatus.HIDDEN)).id)

    [notification] = await list_notifications(buyer_client)

    assert notification["work"] is None


async def test_notification_omits_hidden_actor_name(buyer_client, notify_buyer, create_user):
    await notify_buyer(actor_id=(await create_user(status=UserStatus.HIDDEN)).id)

    [notification] = await list_notifications(buyer_client)

    assert notification["actor"]["displayName"] is None


async def test_list_excludes_other_users_notifications(seller_client, notify_buyer):
    await notify_buyer()

    assert await list_notifications(seller_client) == []


async def test_list_excludes_push_only_notifications(buyer_client, notify_buyer):
    await notify_buyer(type=NotificationType.MESSAGE_RECEIVED)

    assert await list_notifications(buyer_client) == []


async def test_pages_list_each_notification_once_newest_first(buyer_client, notify_buyer):
    expected_ids = [str((await notify_buyer()).id) for _ in range(PAGE_SIZE + 3)][::-1]

    first_page = (await buyer_client.get("/notifications")).json()
    cursor = first_page["nextCursor"]
    second_page = (await buyer_client.get("/notifications", params={"cursor": cursor})).json()

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == expected_ids
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["not-base64", "W10=", "MTI=", "WzEsIDJd", "한글"])
async def test_malformed_cursor_returns_422(buyer_client, cursor):
    response = await buyer_client.get("/notifications", params={"cursor": cursor})

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "cursor"


async def test_mark_read_changes_one_notification(buyer_client, notify_buyer):
    older_notification = await notify_buyer()
    await notify_buyer()

    await buyer_client.post(f"/notifications/{older_notification.id}/read")

    assert [item["isRead"] for item in await list_notifications(buyer_client)] == [False, True]


async def test_mark_read_by_other_user_returns_404(seller_client, notify_buyer):
    notification = await notify_buyer()

    response = await seller_client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 404


async def test_mark_all_read_clears_unread_count(buyer_client, notify_buyer):
    await notify_buyer()
    await notify_buyer()

    await buyer_client.post("/notifications/read")

    assert (await buyer_client.get("/me/badges")).json()["unreadNotificationCount"] == 0


async def test_mark_all_read_leaves_later_notification_unread(buyer_client, notify_buyer):
    await notify_buyer()
    await buyer_client.post("/notifications/read")

    await notify_buyer()

    assert [item["isRead"] for item in await list_notifications(buyer_client)] == [False, True]


async def test_mark_all_read_leaves_uncommitted_notification_unread(buyer_client, database, buyer):
    async with database.begin_transaction() as session:
        create_notification(session, buyer.id, NotificationType.OUTBID)
        await session.flush()

        await buyer_client.post("/notifications/read")

    assert [item["isRead"] for item in await list_notifications(buyer_client)] == [False]


async def test_mark_all_read_by_other_user_leaves_notification_unread(
    buyer_client, seller_client, notify_buyer
):
    await notify_buyer()

    await seller_client.post("/notifications/read")

    assert [item["isRead"] for item in await list_notifications(buyer_client)] == [False]


async def test_committed_notification_publishes_badge_update(
    database, buyer, fetch_published_events
):
    async with database.begin_transaction() as session:
        create_notification(session, buyer.id, NotificationType.OUTBID)

    assert await fetch_published_events(get_user_topic(buyer.id)) == [{"type": "badge.update"}]


async def test_rolled_back_notification_publishes_nothing(database, buyer, fetch_published_events):
    async with database.begin_transaction() as session:
        create_notification(session, buyer.id, NotificationType.OUTBID)
        await session.rollback()

    assert await fetch_published_events(get_user_topic(buyer.id)) == []


async def test_query_count_does_not_grow_with_list(
    buyer_client, notify_buyer, create_work, seller, record_queries
):
    with record_queries() as empty_list_statements:
        await list_notifications(buyer_client)
    for _ in range(5):
        await notify_buyer(actor_id=seller.id, work_id=(await create_work()).id)

    with record_queries() as statements:
        await list_notifications(buyer_client)

    assert len(statements) == len(empty_list_statements)
