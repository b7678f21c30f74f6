import asyncio
from unittest.mock import ANY
from uuid import uuid4

import pytest

from geolda.models.block import Block
from geolda.models.user import UserStatus
from geolda.pagination import PAGE_SIZE
from tests.support.chat import fetch_unread_count


def post_conversation(client, recipient_id):
    return client.post("/conversations", json={"recipientId": str(recipient_id)})


async def test_both_members_opening_at_once_get_one_conversation(
    buyer_client, seller_client, buyer, seller
):
    responses = await asyncio.gather(
        post_conversation(buyer_client, seller.id), post_conversation(seller_client, buyer.id)
    )

    assert responses[0].json()["id"] == responses[1].json()["id"]


async def test_opening_with_oneself_returns_self_action(buyer_client, buyer):
    assert (await post_conversation(buyer_client, buyer.id)).json()["code"] == "selfAction"


async def test_opening_with_an_unknown_user_returns_404(buyer_client):
    assert (await post_conversation(buyer_client, uuid4())).status_code == 404


async def test_blocked_user_cannot_open_a_conversation(buyer_client, insert_row, buyer, seller):
    await insert_row(Block(blocker_id=seller.id, blocked_id=buyer.id))

    assert (await post_conversation(buyer_client, seller.id)).json()["code"] == "blocked"


async def test_opening_with_a_browse_only_user_returns_409(buyer_client, browse_only_user):
    assert (await post_conversation(buyer_client, browse_only_user.id)).status_code == 409


async def test_lookup_returns_the_conversation_of_the_pair(buyer_client, conversation, seller):
    detail = (await buyer_client.get(f"/users/{seller.id}/conversation")).json()

    assert (detail["id"], detail["sendErrorCode"]) == (str(conversation.id), None)
    assert detail["counterparty"]["displayName"] == "Sea Studio"


async def test_lookup_by_a_third_user_returns_no_id(unrelated_client, conversation, seller):
    response = await unrelated_client.get(f"/users/{seller.id}/conversation")

    assert response.json()["id"] is None


async def test_lookup_of_an_unknown_user_returns_404(buyer_client):
    assert (await buyer_client.get(f"/users/{uuid4()}/conversation")).status_code == 404


async def test_lookup_after_blocking_returns_the_send_error_code(buyer_client, seller):
    await buyer_client.put(f"/users/{seller.id}/block")

    response = await buyer_client.get(f"/users/{seller.id}/conversation")

    assert response.json()["sendErrorCode"] == "recipientBlocked"


async def test_list_shows_the_last_message_and_unread_count(
    seller_client, store_message, buyer, seller
):
    await store_message(buyer, seller, text="First")
    await store_message(buyer, seller, text="Second")

    [item] = (await seller_client.get("/conversations")).json()["items"]

    assert item["lastMessage"] == {"id": ANY, "senderId": str(buyer.id), "text": "Second"}
    assert (item["counterparty"]["id"], item["unreadCount"]) == (str(buyer.id), 2)


async def test_list_omits_a_conversation_without_messages(seller_client, conversation):
    assert (await seller_client.get("/conversations")).json()["items"] == []


async def test_list_omits_conversations_of_others(unrelated_client, store_message, buyer, seller):
    await store_message(buyer, seller)

    assert (await unrelated_client.get("/conversations")).json()["items"] == []


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_inactive_counterparty_leaves_the_list_and_the_badge(
    seller_client, store_message, update_row, buyer, seller, status
):
    await store_message(buyer, seller)

    await update_row(buyer, status=status)

    assert (await seller_client.get("/conversations")).json()["items"] == []
    assert await fetch_unread_count(seller_client) == 0


async def test_pages_list_each_conversation_once_newest_first(
    seller_client, store_message, create_user, seller
):
    messages = [await store_message(await create_user(), seller) for _ in range(PAGE_SIZE + 2)]

    first_page = (await seller_client.get("/conversations")).json()
    parameters = {"cursor": first_page["nextCursor"]}
    second_page = (await seller_client.get("/conversations", params=parameters)).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(message.conversation_id) for message in reversed(messages)]


async def test_list_query_count_does_not_grow(
    seller_client, store_message, create_user, seller, record_queries
):
    query_counts = set()
    for _ in range(3):
        await store_message(await create_user(), seller)
        with record_queries() as statements:
            await seller_client.get("/conversations")
        query_counts.add(len(statements))

    assert len(query_counts) == 1
