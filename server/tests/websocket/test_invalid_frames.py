import pytest

from geolda.server_options import MAXIMUM_TRANSPORT_FRAME_BYTES
from geolda.websocket.parsing import MAXIMUM_FRAME_BYTES


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        pytest.param("", "badRequest", id="empty"),
        pytest.param("{", "badRequest", id="truncated JSON"),
        pytest.param(b"{}", "badRequest", id="binary"),
        pytest.param("[" * 30_000, "badRequest", id="deep nesting"),
        pytest.param("9" * 30_000, "badRequest", id="long integer"),
        pytest.param("null", "validationFailed", id="null"),
        pytest.param("[]", "validationFailed", id="array"),
        pytest.param('{"type": "unknown"}', "validationFailed", id="unknown type"),
        pytest.param('{"type": {}}', "validationFailed", id="object as type"),
        pytest.param('{"type": "\\ud800"}', "validationFailed", id="surrogate as type"),
        pytest.param('{"type": "work.subscribe", "workId": 1}', "validationFailed", id="bad ID"),
        pytest.param(" " * (MAXIMUM_FRAME_BYTES + 1), "payloadTooLarge", id="oversized"),
    ],
)
async def test_invalid_frame_returns_an_error_event(open_socket, frame, expected_code):
    socket = await open_socket()

    await socket.send(frame)

    assert (await socket.receive_event("error"))["code"] == expected_code


async def test_socket_answers_after_an_invalid_frame(open_socket):
    socket = await open_socket()
    await socket.request_reply("not an object")

    assert await socket.request_reply({"type": "ping"}) == {"type": "pong"}


async def test_frame_above_the_transport_limit_closes_only_its_socket(open_socket):
    socket, other_socket = await open_socket(), await open_socket()

    await socket.send(" " * (MAXIMUM_TRANSPORT_FRAME_BYTES + 1))

    assert await socket.receive_close_code() == 1009
    assert await other_socket.request_reply({"type": "ping"}) == {"type": "pong"}
