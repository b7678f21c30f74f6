from dev.seed.context import read_artwork
from geolda.models.media import MediaPurpose
from geolda.models.user import UserStatus
from geolda.pagination import PAGE_SIZE


def get_messages(client, conversation, **parameters):
    return client.get(f"/conversations/{conversation.id}/messages", params=parameters)


async def test_pages_list_each_message_once_when_another_arrives_between_them(
    buyer_client, conversation, store_message, buyer, seller
):
    messages = [await store_message(seller, buyer) for _ in range(PAGE_SIZE + 2)]

    first_page = (await get_messages(buyer_client, conversation)).json()
    await store_message(seller, buyer)
    response = await get_messages(buyer_client, conversation, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + response.json()["items"]]
    assert listed_ids == [str(message.id) for message in reversed(messages)]


async def test_third_user_gets_404(unrelated_client, conversation):
    assert (await get_messages(unrelated_client, conversation)).status_code == 404


async def test_messages_of_a_hidden_counterparty_are_omitted(
    buyer_client, conversation, store_message, update_row, buyer, seller
):
    await store_message(buyer, seller, text="From the buyer")
    await store_message(seller, buyer, text="From the seller")

    await update_row(seller, status=UserStatus.HIDDEN)

    items = (await get_messages(buyer_client, conversation)).json()["items"]
    assert [item["text"] for item in items] == ["From the buyer"]


async def test_image_is_served_only_with_its_signature(
    buyer_client, seller_client, guest_client, conversation, store_message, buyer, seller
):
    upload = await buyer_client.post(
        "/media", files={"file": read_artwork("moon_jar")}, data={"purpose": "chat"}
    )
    await store_message(buyer, seller, imagePath=upload.json()["path"])

    [item] = (await get_messages(seller_client, conversation)).json()["items"]

    signed_url = item["image"]["url"]
    assert (await guest_client.get(signed_url)).status_code == 200
    assert (await guest_client.get(signed_url.split("?")[0])).status_code == 404


async def test_query_count_does_not_grow(
    buyer_client, conversation, store_message, create_media, buyer, seller, record_queries
):
    query_counts = set()
    for _ in range(3):
        media = await create_media(seller.id, purpose=MediaPurpose.CHAT)
        await store_message(seller, buyer, imagePath=media.path)
        with record_queries() as statements:
            await get_messages(buyer_client, conversation)
        query_counts.add(len(statements))

    assert len(query_counts) == 1
