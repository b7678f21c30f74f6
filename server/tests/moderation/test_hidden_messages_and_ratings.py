from geolda.models.media import MediaPurpose
from tests.support.chat import fetch_unread_count


async def count_items(client, url):
    return len((await client.get(url)).json()["items"])


async def test_hidden_message_leaves_chat_until_restored(
    seller, buyer, buyer_client, store_message, hide_target, moderator_client
):
    message = await store_message(seller, buyer)
    url = f"/conversations/{message.conversation_id}/messages"

    report_path = await hide_target("message", message, buyer_client)
    assert await count_items(buyer_client, url) == 0

    await moderator_client.post(f"{report_path}/restore")
    assert await count_items(buyer_client, url) == 1


async def test_hidden_message_leaves_unread_count(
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


async def test_hidden_rating_leaves_reviews_and_average_until_restored(
    seller, create_rating, hide_target, guest_client, moderator_client, reload_row
):
    url = f"/users/{seller.id}/reviews"

    report_path = await hide_target("rating", await create_rating(stars=1))
    assert await count_items(guest_client, url) == 0
    assert (await reload_row(seller)).rating_avg is None

    await moderator_client.post(f"{report_path}/restore")
    assert await count_items(guest_client, url) == 1
    assert (await reload_row(seller)).rating_avg == 1


async def test_hiding_rating_notifies_rater(
    buyer, create_rating, hide_target, fetch_notification_types
):
    await hide_target("rating", await create_rating())

    assert await fetch_notification_types(buyer) == ["ratingHidden"]
