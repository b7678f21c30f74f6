import asyncio
import unicodedata
from datetime import timedelta

import pytest
from sqlalchemy import select

from geolda.clock import get_current_time
from geolda.models.block import Block
from geolda.models.media import MediaPurpose
from geolda.models.message import Message
from geolda.models.notification import Notification, NotificationType
from tests.support.chat import build_message_frame, fetch_unread_count


async def test_acknowledged_message_is_committed(open_socket, conversation, buyer, fetch_rows):
    socket = await open_socket(buyer)

    reply = await socket.request_reply(build_message_frame(conversation, clientId="client-1"))

    [message] = await fetch_rows(select(Message))
    assert (reply["clientId"], reply["message"]["id"]) == ("client-1", str(message.id))


async def test_both_members_receive_message_new(open_socket, conversation, buyer, seller):
    sockets = [await open_socket(buyer), await open_socket(seller)]

    await sockets[0].send_frame(build_message_frame(conversation, text="Is it framed?"))

    for socket in sockets:
        assert (await socket.receive_event("message.new"))["message"]["text"] == "Is it framed?"


async def test_third_user_receives_no_message_new(
    open_socket, store_message, create_user, buyer, seller
):
    third_user = await create_user()
    socket = await open_socket(third_user)

    await store_message(buyer, seller, text="Private")
    await store_message(buyer, third_user, text="Marker")

    assert (await socket.receive_event())["message"]["text"] == "Marker"


async def test_recipient_receives_badge_update(open_socket, store_message, buyer, seller):
    socket = await open_socket(seller)

    await store_message(buyer, seller)

    assert await socket.receive_event("badge.update")


async def test_message_creates_a_push_notification(store_message, fetch_rows, buyer, seller):
    await store_message(buyer, seller)

    [notification] = await fetch_rows(select(Notification))
    assert notification.type is NotificationType.MESSAGE_RECEIVED
    assert (notification.user_id, notification.actor_id) == (seller.id, buyer.id)


async def test_resend_after_a_lost_acknowledgement_counts_once(
    open_socket, conversation, store_message, buyer, seller, seller_client, fetch_rows
):
    message = await store_message(buyer, seller, clientId="client-1")
    socket = await open_socket(buyer)

    reply = await socket.request_reply(build_message_frame(conversation, clientId="client-1"))

    assert reply["message"]["id"] == str(message.id)
    assert await fetch_rows(select(Message.id)) == [message.id]
    assert await fetch_unread_count(seller_client) == 1


async def test_concurrent_sends_of_one_client_id_store_one_message(
    open_socket, conversation, buyer
):
    sockets = [await open_socket(buyer) for _ in range(5)]
    frame = build_message_frame(conversation)

    replies = await asyncio.gather(*(socket.request_reply(frame) for socket in sockets))

    assert len({reply["message"]["id"] for reply in replies}) == 1


async def test_concurrent_messages_are_all_counted(store_message, buyer, seller, seller_client):
    await asyncio.gather(*(store_message(buyer, seller) for _ in range(8)))

    assert await fetch_unread_count(seller_client) == 8


async def test_same_client_id_from_both_members_stores_two_messages(store_message, buyer, seller):
    first_message = await store_message(buyer, seller, clientId="client-1")
    second_message = await store_message(seller, buyer, clientId="client-1")

    assert first_message.id != second_message.id


async def test_resend_after_a_block_returns_the_stored_message(
    store_message, insert_row, buyer, seller
):
    message = await store_message(buyer, seller, clientId="client-1")
    await insert_row(Block(blocker_id=seller.id, blocked_id=buyer.id))

    assert await store_message(buyer, seller, clientId="client-1") == message


@pytest.mark.parametrize(
    "text",
    ["🎨" * 1000, '"' * 1000, "\\" * 1000, "a" + "\n" * 998 + "a"],
    ids=["emoji", "quotes", "backslashes", "line feeds"],
)
async def test_longest_text_with_an_image_fits_in_a_notify_payload(
    open_socket, store_message, create_media, buyer, seller, text
):
    socket = await open_socket(seller)
    media = await create_media(buyer.id, purpose=MediaPurpose.CHAT)

    await store_message(buyer, seller, text=text, imagePath=media.path, clientId="c" * 64)

    assert (await socket.receive_event("message.new"))["message"]["text"] == text


async def test_decomposed_text_is_measured_and_stored_composed(open_socket, conversation, buyer):
    socket = await open_socket(buyer)
    frame = build_message_frame(conversation, text=unicodedata.normalize("NFD", "한" * 1000))

    reply = await socket.request_reply(frame)

    assert reply["message"]["text"] == "한" * 1000


async def test_image_with_blank_text_is_stored_without_text(
    store_message, create_media, buyer, seller
):
    media = await create_media(buyer.id, purpose=MediaPurpose.CHAT)

    message = await store_message(buyer, seller, text=" ", imagePath=media.path)

    assert (message.text, message.image.path) == (None, media.path)


async def test_sent_at_increases_when_the_clock_is_behind(
    store_message, conversation, update_row, buyer, seller
):
    last_message_at = get_current_time() + timedelta(minutes=1)
    await update_row(conversation, last_message_at=last_message_at)

    assert (await store_message(buyer, seller)).sent_at > last_message_at
