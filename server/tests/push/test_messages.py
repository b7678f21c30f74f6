import json

import pytest

from geolda.models.notification import NotificationType
from geolda.models.user import Language
from geolda.push.headlines import CATEGORY_BY_TYPE

ALL_ENABLED = dict.fromkeys(
    ["messages", "transactions", "auctions", "commissions", "newWorks"], True
)


def test_every_notification_type_has_a_category():
    assert set(CATEGORY_BY_TYPE) == set(NotificationType)


@pytest.mark.parametrize(
    ("language", "expected_title", "expected_body"),
    [
        (Language.ENGLISH, "You were outbid", "Moon Jar · ₩125,000"),
        (Language.KOREAN, "더 높은 입찰이 들어왔어요", "Moon Jar · 125,000원"),
    ],
)
async def test_push_uses_recipient_language(
    language,
    expected_title,
    expected_body,
    buyer,
    update_row,
    create_work,
    notify_buyer,
    run_push_job,
    expo_server,
):
    await update_row(buyer, language=language)
    await notify_buyer(work_id=(await create_work(title="Moon Jar")).id, amount=125_000)

    await run_push_job()

    [message] = expo_server.list_messages()
    assert (message["title"], message["body"]) == (expected_title, expected_body)


async def test_transaction_push_links_to_transaction(
    create_transaction, notify_buyer, run_push_job, expo_server
):
    transaction = await create_transaction()
    await notify_buyer(transaction_id=transaction.id, work_id=transaction.work_id)

    await run_push_job()

    [message] = expo_server.list_messages()
    assert message["data"] == {"url": f"geolda://transactions/{transaction.id}"}


async def test_message_push_links_to_chat_on_messages_channel(
    seller, notify_buyer, run_push_job, expo_server
):
    await notify_buyer(NotificationType.MESSAGE_RECEIVED, actor_id=seller.id)

    await run_push_job()

    [message] = expo_server.list_messages()
    assert message["data"] == {"url": f"geolda://chat/{seller.id}"}
    assert message["channelId"] == "messages"


async def test_longest_names_fit_payload_limit(
    create_user, create_work, notify_buyer, run_push_job, expo_server
):
    actor = await create_user(display_name="🎨" * 20)
    work = await create_work(title="🎨" * 60)
    await notify_buyer(actor_id=actor.id, work_id=work.id, amount=100_000_000)

    await run_push_job()

    [message] = expo_server.list_messages()
    assert len(json.dumps(message)) < 4096


async def test_disabled_category_is_not_pushed(
    buyer_client, notify_buyer, run_push_job, expo_server
):
    await buyer_client.put("/me/notification-settings", json=ALL_ENABLED | {"newWorks": False})
    await notify_buyer(NotificationType.NEW_WORK)
    await notify_buyer(NotificationType.OUTBID)

    await run_push_job()

    assert [message["channelId"] for message in expo_server.list_messages()] == ["auctions"]


async def test_new_account_has_every_category_enabled(buyer_client):
    assert (await buyer_client.get("/me/notification-settings")).json() == ALL_ENABLED


async def test_updated_settings_are_stored(buyer_client):
    expected = ALL_ENABLED | {"messages": False}

    await buyer_client.put("/me/notification-settings", json=expected)

    assert (await buyer_client.get("/me/notification-settings")).json() == expected
