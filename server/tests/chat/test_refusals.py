from dataclasses import replace
from uuid import uuid4

import pytest

from geolda.clock import get_korean_date
from geolda.models.block import Block
from geolda.models.media import MediaPurpose
from geolda.models.user import UserStatus
from geolda.websocket import handler
from tests.support.chat import build_message_frame


@pytest.fixture
async def send_as_buyer(open_socket, conversation, buyer):
    """The socket opens before the test changes any account, so each check is per frame."""
    socket = await open_socket(buyer)
    return lambda **overrides: socket.request_reply(build_message_frame(conversation, **overrides))


@pytest.mark.parametrize(
    "text", [None, " \n\u200b", "a" * 1001, "\ud83c"], ids=["none", "blank", "long", "surrogate"]
)
async def test_invalid_text_returns_an_error_with_the_client_id(send_as_buyer, text):
    reply = await send_as_buyer(text=text, clientId="client-1")

    assert (reply["code"], reply["clientId"]) == ("validationFailed", "client-1")


async def test_unknown_conversation_returns_not_found(send_as_buyer):
    assert (await send_as_buyer(conversationId=uuid4()))["code"] == "notFound"


async def test_third_user_repeating_a_client_id_gets_not_found(
    open_socket, conversation, store_message, create_user, buyer, seller
):
    await store_message(buyer, seller, clientId="client-1")
    socket = await open_socket(await create_user())

    reply = await socket.request_reply(build_message_frame(conversation, clientId="client-1"))

    assert reply["code"] == "notFound"


async def test_blocked_sender_gets_blocked(send_as_buyer, insert_row, buyer, seller):
    await insert_row(Block(blocker_id=seller.id, blocked_id=buyer.id))

    assert (await send_as_buyer())["code"] == "blocked"


async def test_blocker_gets_recipient_blocked(send_as_buyer, insert_row, buyer, seller):
    await insert_row(Block(blocker_id=buyer.id, blocked_id=seller.id))

    assert (await send_as_buyer())["code"] == "recipientBlocked"


async def test_hidden_sender_gets_account_hidden(send_as_buyer, update_row, buyer):
    await update_row(buyer, status=UserStatus.HIDDEN)

    assert (await send_as_buyer())["code"] == "accountHidden"


async def test_sender_without_consent_gets_browse_only(send_as_buyer, update_row, buyer):
    await update_row(buyer, birth_year=get_korean_date().year - 12)

    assert (await send_as_buyer())["code"] == "browseOnly"


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_inactive_recipient_returns_user_unavailable(
    send_as_buyer, update_row, seller, status
):
    await update_row(seller, status=status)

    assert (await send_as_buyer())["code"] == "userUnavailable"


async def test_image_of_another_user_returns_image_unavailable(send_as_buyer, create_media, seller):
    media = await create_media(seller.id, purpose=MediaPurpose.CHAT)

    assert (await send_as_buyer(imagePath=media.path))["code"] == "imageUnavailable"


async def test_public_image_returns_image_unavailable(send_as_buyer, create_media, buyer):
    media = await create_media(buyer.id, purpose=MediaPurpose.WORK)

    assert (await send_as_buyer(imagePath=media.path))["code"] == "imageUnavailable"


async def test_message_above_the_rate_limit_returns_retry_after(send_as_buyer, monkeypatch):
    limit = replace(handler.MESSAGE_BY_USER, maximum_count=1)
    monkeypatch.setattr(handler, "MESSAGE_BY_USER", limit)
    await send_as_buyer()

    reply = await send_as_buyer()

    assert reply["code"] == "rateLimited"
    assert 0 < reply["retryAfterSeconds"] <= 60
