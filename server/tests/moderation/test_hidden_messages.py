from geolda.models.media import MediaPurpose
from tests.support.chat import fetch_unread_count


async def list_message_ids(client, conversation_id):
    response = await client.get(f"/conversations/{conversation_id}/messages")
    return [message["id"] for message in response.json()["items"]]


async def test_hidden_message_is_not_listed(
    seller, buyer, buyer_client, store_message, hide_target
):
    message = await store_message(seller, buyer)

    await hide_target("message", message, buyer_client)

    assert await list_message_ids(buyer_client, message.conversation_id) == []


async def test_restored_message_is_listed(
    seller, buyer, buyer_client, store_message, hide_target, moderator_client
):
    message = await store_message(seller, buyer)
    report_path = await hide_target("message", message, buyer_client)

    await moderator_client.post(f"{report_path}/restore")

    assert await list_message_ids(buyer_client, message.conversation_id) == [str(message.id)]


async def test_hidden_message_is_not_counted_as_unread(
    seller, buyer, buyer_client, store_message, hide_target
):
    await hide_target("message", await store_message(seller, buyer), buyer_client)

    assert await fetch_unread_count(buyer_client) == 0


async def test_hiding_message_hides_its_image(
    seller, buyer, buyer_client, create_media, store_message, hide_target, reload_row
):
    media = await create_media(seller.id, purpose=MediaPurpose.CHAT)
    message = await store_message(seller, buyer, imagePath=media.path)

    await hide_target("message", message, buyer_client)

    assert (await reload_row(media)).is_hidden


async def test_hiding_message_notifies_sender(
    seller, buyer, buyer_client, store_message, hide_target, fetch_notification_types
):
    await hide_target("message", await store_message(seller, buyer), buyer_client)

    assert await fetch_notification_types(seller) == ["messageHidden"]
