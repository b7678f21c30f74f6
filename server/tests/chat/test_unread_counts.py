from geolda.realtime.publisher import get_user_topic
from tests.support.chat import fetch_unread_count


def mark_read(client, message):
    body = {"messageId": str(message.id)}
    return client.post(f"/conversations/{message.conversation_id}/read", json=body)


async def test_own_message_is_not_unread(buyer_client, store_message, buyer, seller):
    await store_message(buyer, seller)

    assert await fetch_unread_count(buyer_client) == 0


async def test_marking_the_last_message_clears_the_count(
    seller_client, store_message, buyer, seller
):
    messages = [await store_message(buyer, seller) for _ in range(2)]

    await mark_read(seller_client, messages[-1])

    assert await fetch_unread_count(seller_client) == 0


async def test_messages_after_the_marked_one_stay_unread(
    seller_client, store_message, buyer, seller
):
    messages = [await store_message(buyer, seller) for _ in range(3)]

    await mark_read(seller_client, messages[0])

    assert await fetch_unread_count(seller_client) == 2


async def test_marking_an_earlier_message_does_not_raise_the_count(
    seller_client, store_message, buyer, seller
):
    messages = [await store_message(buyer, seller) for _ in range(2)]
    await mark_read(seller_client, messages[1])

    await mark_read(seller_client, messages[0])

    assert await fetch_unread_count(seller_client) == 0


async def test_marking_read_publishes_badge_update(
    seller_client, store_message, fetch_published_events, buyer, seller
):
    message = await store_message(buyer, seller)
    earlier_events = await fetch_published_events(get_user_topic(seller.id))

    await mark_read(seller_client, message)

    events = await fetch_published_events(get_user_topic(seller.id))
    assert events == [*earlier_events, {"type": "badge.update"}]


async def test_third_user_marking_read_gets_404(unrelated_client, store_message, buyer, seller):
    response = await mark_read(unrelated_client, await store_message(buyer, seller))

    assert response.status_code == 404


async def test_message_of_another_conversation_returns_404(
    buyer_client, conversation, store_message, create_user, seller
):
    message = await store_message(await create_user(), seller)

    response = await buyer_client.post(
        f"/conversations/{conversation.id}/read", json={"messageId": str(message.id)}
    )

    assert response.status_code == 404
