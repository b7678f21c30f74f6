from datetime import timedelta

import time_machine

from geolda.clock import get_current_time
from geolda.models.refresh_token import RefreshToken
from geolda.users.authentication import authenticate_token
from geolda.users.tokens import ACCESS_TOKEN_LIFETIME, revoke_refresh_tokens
from tests.support.chat import build_message_frame


async def revoke_access_token(database, settings, access_token):
    viewer = await authenticate_token(database, settings, access_token)
    async with database.begin_transaction() as session:
        await revoke_refresh_tokens(session, RefreshToken.id == viewer.refresh_token_id)


async def test_handshake_selects_the_bearer_subprotocol(open_socket, buyer):
    socket = await open_socket(buyer)

    assert socket.subprotocol == "bearer"


async def test_guest_ping_returns_pong(open_socket):
    socket = await open_socket()

    assert await socket.request_reply({"type": "ping"}) == {"type": "pong"}


async def test_guest_message_returns_unauthenticated(open_socket, conversation):
    socket = await open_socket()

    reply = await socket.request_reply(build_message_frame(conversation))

    assert reply["code"] == "unauthenticated"


async def test_invalid_token_closes_with_4401(open_socket):
    socket = await open_socket(access_token="invalid")

    assert await socket.receive_close_code() == 4401


async def test_token_expiry_closes_with_4401(open_socket, issue_access_token, buyer):
    access_token = await issue_access_token(buyer)
    with time_machine.travel(get_current_time() + ACCESS_TOKEN_LIFETIME - timedelta(seconds=3)):
        socket = await open_socket(access_token=access_token)

        assert await socket.receive_close_code() == 4401


async def test_revocation_closes_with_4401(
    open_socket, issue_access_token, database, settings, buyer
):
    access_token = await issue_access_token(buyer)
    socket = await open_socket(access_token=access_token)

    await revoke_access_token(database, settings, access_token)

    assert await socket.receive_close_code() == 4401


async def test_revocation_leaves_another_device_connected(
    open_socket, issue_access_token, database, settings, store_message, buyer, seller
):
    socket = await open_socket(buyer)

    await revoke_access_token(database, settings, await issue_access_token(buyer))
    await store_message(seller, buyer)

    assert (await socket.receive_event())["type"] == "message.new"


async def test_message_after_a_missed_revocation_closes_with_4401(
    open_socket, database, conversation, buyer
):
    socket = await open_socket(buyer)
    async with database.begin_transaction() as session:
        await session.execute(RefreshToken.__table__.delete())

    await socket.send_frame(build_message_frame(conversation))

    assert await socket.receive_close_code() == 4401
