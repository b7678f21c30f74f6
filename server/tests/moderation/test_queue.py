import asyncio
from uuid import uuid4

import pytest

from geolda.models.media import MediaPurpose
from geolda.models.work import WorkStatus
from geolda.pagination import PAGE_SIZE


@pytest.fixture
def list_reports(moderator_client):
    async def list_reports(list_type="queue"):
        response = await moderator_client.get("/admin/reports", params={"list": list_type})
        return response.json()["items"]

    return list_reports


async def test_work_edited_after_report_shows_reported_content(
    create_work, report_target, update_row, list_reports
):
    work = await create_work(title="Moon Jar", description="Pay first")
    await report_target("work", work)
    await update_row(work, title="Edited", description="", image_paths=[])

    [report] = await list_reports()

    assert report["snapshot"]["title"] == "Moon Jar"
    assert report["snapshot"]["text"] == "Oil on canvas\nPay first"
    assert [image["path"] for image in report["snapshot"]["images"]] == work.image_paths


async def test_message_report_shows_text_and_signed_image(
    buyer_client, buyer, seller, create_media, store_message, report_target, list_reports
):
    media = await create_media(seller.id, purpose=MediaPurpose.CHAT)
    message = await store_message(seller, buyer, text="Pay first", imagePath=media.path)
    await report_target("message", message, buyer_client)

    [report] = await list_reports()

    assert report["snapshot"]["text"] == "Pay first"
    assert "signature=" in report["snapshot"]["images"][0]["url"]


async def test_rating_report_shows_stars_and_comment(create_rating, report_target, list_reports):
    await report_target("rating", await create_rating(stars=1, comment="Awful"))

    [report] = await list_reports()

    assert report["snapshot"] == {"title": None, "text": "Awful", "stars": 1, "images": []}


async def test_queue_pages_list_each_report_once_oldest_first(
    create_user, report_target, moderator_client
):
    users = [await create_user() for _ in range(PAGE_SIZE + 2)]
    for user in users:
        await report_target("user", user)

    first_page = (await moderator_client.get("/admin/reports")).json()
    query = {"cursor": first_page["nextCursor"]}
    second_page = (await moderator_client.get("/admin/reports", params=query)).json()

    actual_ids = [report["targetId"] for report in first_page["items"] + second_page["items"]]
    assert actual_ids == [str(user.id) for user in users]


async def test_two_reports_on_one_target_have_open_report_count_2(
    seller, buyer_client, report_target, list_reports
):
    await report_target("user", seller)
    await report_target("user", seller, buyer_client)

    assert [report["openReportCount"] for report in await list_reports()] == [2, 2]


async def test_hide_resolves_every_report_on_target(
    seller, buyer_client, report_target, hide_target, list_reports
):
    await report_target("user", seller, buyer_client)

    await hide_target("user", seller)

    assert await list_reports() == []
    assert [report["state"] for report in await list_reports("history")] == ["hidden", "hidden"]


async def test_history_names_hidden_owner(seller, hide_target, list_reports):
    await hide_target("user", seller)

    [report] = await list_reports("history")

    assert report["targetOwnerName"] == "Sea Studio"


async def test_dismiss_resolves_only_its_report(
    create_work, buyer_client, report_target, moderator_client, list_reports
):
    work = await create_work()
    await report_target("work", work, buyer_client)

    await moderator_client.post(f"{await report_target('work', work)}/dismiss")

    assert len(await list_reports()) == 1
    [report] = await list_reports("history")
    assert (report["state"], report["isRestored"]) == ("dismissed", False)


async def test_dismiss_keeps_work_active(create_work, report_target, moderator_client, reload_row):
    work = await create_work()

    response = await moderator_client.post(f"{await report_target('work', work)}/dismiss")

    assert response.status_code == 204
    assert (await reload_row(work)).status is WorkStatus.ACTIVE


async def test_restore_marks_report_restored(seller, hide_target, moderator_client, list_reports):
    await moderator_client.post(f"{await hide_target('user', seller)}/restore")

    [report] = await list_reports("history")

    assert (report["state"], report["isRestored"]) == ("dismissed", True)


@pytest.mark.parametrize("action", ["hide", "dismiss"])
async def test_resolving_hidden_report_returns_409(seller, hide_target, moderator_client, action):
    response = await moderator_client.post(f"{await hide_target('user', seller)}/{action}")

    assert response.status_code == 409


async def test_restoring_open_report_returns_409(seller, report_target, moderator_client):
    response = await moderator_client.post(f"{await report_target('user', seller)}/restore")

    assert response.status_code == 409


async def test_hiding_unknown_report_returns_404(moderator_client):
    response = await moderator_client.post(f"/admin/reports/{uuid4()}/hide")

    assert response.status_code == 404


async def test_concurrent_hides_of_one_target_notify_owner_once(
    seller, buyer_client, report_target, moderator_client, fetch_notification_types
):
    paths = [await report_target("user", seller), await report_target("user", seller, buyer_client)]

    responses = await asyncio.gather(*(moderator_client.post(f"{path}/hide") for path in paths))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await fetch_notification_types(seller) == ["accountHidden"]


@pytest.mark.parametrize("list_type", ["queue", "history"])
async def test_query_count_does_not_grow_with_report_count(
    create_work, report_target, hide_target, list_reports, record_queries, list_type
):
    query_counts = set()
    for _ in range(3):
        await report_target("work", await create_work())
        await hide_target("work", await create_work())
        with record_queries() as statements:
            await list_reports(list_type)
        query_counts.add(len(statements))

    assert len(query_counts) == 1
