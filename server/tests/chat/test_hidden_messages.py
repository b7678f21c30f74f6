import pytest

from geolda.chat.messages import set_message_hidden
from geolda.models.message import Message
from geolda.realtime.publisher import get_user_topic
from tests.support.chat import fetch_unread_count


@pytest.fixture
def set_hidden(database):
    async def set_hidden(message, is_hidden=True):
        async with database.begin_transaction() as session:
            await set_message_hidden(session, await session.get_one(Message, message.id), is_hidden)

    return set_hidden


@pytest.fixture
async def messages(conversation, store_message, buyer, seller):
    return [await store_message(buyer, seller, text=text) for text in ["First", "Second"]]


async def test_hidden_message_leaves_the_list(seller_client, conversation, messages, set_hidden):
    await set_hidden(messages[1])

    response = await seller_client.get(f"/conversations/{conversation.id}/messages")

    assert [item["text"] for item in response.json()["items"]] == ["First"]


async def test_preview_shows_the_last_visible_message(seller_client, messages, set_hidden):
    await set_hidden(messages[1])

    [item] = (await seller_client.get("/conversations")).json()["items"]

    assert item["lastMessage"]["text"] == "First"


async def test_conversation_with_only_hidden_messages_leaves_the_list(
    seller_client, messages, set_hidden
):
    for message in messages:
        await set_hidden(message)

    assert (await seller_client.get("/conversations")).json()["items"] == []


async def test_hiding_an_unread_message_twice_lowers_the_count_once(
    seller_client, messages, set_hidden
):
    await set_hidden(messages[1])
    await set_hidden(messages[1])

    assert await fetch_unread_count(seller_client) == 1


async def test_hiding_a_read_message_keeps_the_count(
    seller_client, conversation, messages, set_hidden
):
    body = {"messageId": str(messages[0].id)}
    await seller_client.post(f"/conversations/{conversation.id}/read", json=body)

    await set_hidden(messages[0])

    assert await fetch_unread_count(seller_client) == 1


async def test_message_restored_after_an_unread_one_is_unread(seller_client, messages, set_hidden):
    await set_hidden(messages[1])

    await set_hidden(messages[1], is_hidden=False)

    assert await fetch_unread_count(seller_client) == 2


async def test_hiding_publishes_conversation_updated_to_both_members(
    messages, set_hidden, fetch_published_events, buyer, seller
):
    await set_hidden(messages[0])

    for member in [buyer, seller]:
        events = await fetch_published_events(get_user_topic(member.id))
        assert events[-1]["type"] == "conversation.updated"
