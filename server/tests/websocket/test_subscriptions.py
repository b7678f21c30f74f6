import asyncio
import json
from uuid import uuid4

import pytest

from dev.senders import FakeEmailSender, FakePushSender
from geolda.app import create_app
from geolda.realtime.events import WorkUpdatedEvent
from geolda.realtime.publisher import EventEnvelope, get_work_topic, publish_to_work
from geolda.websocket.handler import MAXIMUM_SUBSCRIPTION_COUNT
from tests.support.websockets import TIMEOUT_SECONDS, serve_app, wait_until

WORK_ID = str(uuid4())
# Events arrive in commit order, so receiving this work's event first proves that none preceded it.
MARKER_WORK_ID = str(uuid4())


@pytest.fixture
def open_subscribed_socket(open_socket):
    async def open_subscribed_socket(work_ids, **options):
        socket = await open_socket(**options)
        for work_id in work_ids:
            await socket.request_reply({"type": "work.subscribe", "workId": work_id})
        return socket

    return open_subscribed_socket


@pytest.fixture
def publish_update(database):
    async def publish_update(work_id, excluded_user_id=None):
        async with database.begin_transaction() as session:
            publish_to_work(session, work_id, WorkUpdatedEvent(work_id=work_id), excluded_user_id)

    return publish_update


async def test_subscribe_returns_work_subscribed(open_socket):
    socket = await open_socket()

    reply = await socket.request_reply({"type": "work.subscribe", "workId": WORK_ID})

    assert reply == {"type": "work.subscribed", "workId": WORK_ID}


async def test_guest_receives_only_the_subscribed_work(open_subscribed_socket, publish_update):
    socket = await open_subscribed_socket([MARKER_WORK_ID])

    await publish_update(WORK_ID)
    await publish_update(MARKER_WORK_ID)

    assert await socket.receive_event() == {"type": "work.updated", "workId": MARKER_WORK_ID}


async def test_unsubscribe_stops_the_events(open_subscribed_socket, publish_update):
    socket = await open_subscribed_socket([WORK_ID, MARKER_WORK_ID])
    await socket.send_frame({"type": "work.unsubscribe", "workId": WORK_ID})
    await socket.request_reply({"type": "ping"})

    await publish_update(WORK_ID)
    await publish_update(MARKER_WORK_ID)

    assert (await socket.receive_event())["workId"] == MARKER_WORK_ID


async def test_excluded_user_does_not_receive_the_event(
    open_subscribed_socket, publish_update, buyer
):
    socket = await open_subscribed_socket([WORK_ID, MARKER_WORK_ID], user=buyer)

    await publish_update(WORK_ID, excluded_user_id=buyer.id)
    await publish_update(MARKER_WORK_ID)

    assert (await socket.receive_event())["workId"] == MARKER_WORK_ID


async def test_rolled_back_event_is_not_delivered(open_subscribed_socket, publish_update, database):
    socket = await open_subscribed_socket([WORK_ID, MARKER_WORK_ID])

    async with database.begin_transaction() as session:
        publish_to_work(session, WORK_ID, WorkUpdatedEvent(work_id=WORK_ID))
        await session.rollback()
    await publish_update(MARKER_WORK_ID)

    assert (await socket.receive_event())["workId"] == MARKER_WORK_ID


async def test_subscription_above_the_limit_returns_an_error(open_subscribed_socket):
    socket = await open_subscribed_socket(uuid4() for _ in range(MAXIMUM_SUBSCRIPTION_COUNT))

    reply = await socket.request_reply({"type": "work.subscribe", "workId": WORK_ID})

    assert reply["code"] == "badRequest"


async def test_event_reaches_the_sockets_of_two_apps(
    open_subscribed_socket, publish_update, settings
):
    async with serve_app(create_app(settings, FakePushSender(), FakeEmailSender())) as second_url:
        first_socket = await open_subscribed_socket([WORK_ID])
        second_socket = await open_subscribed_socket([WORK_ID], url=second_url)

        await publish_update(WORK_ID)

        for socket in [first_socket, second_socket]:
            assert (await socket.receive_event())["workId"] == WORK_ID


async def test_disconnect_removes_the_subscriber(app, open_subscribed_socket, buyer):
    socket = await open_subscribed_socket([WORK_ID], user=buyer)

    await socket.close()

    await wait_until(lambda: app.state.event_hub.subscriber_count == 0)


async def test_stalled_reader_is_dropped_while_another_socket_receives(app, open_subscribed_socket):
    hub = app.state.event_hub
    stalled_socket = await open_subscribed_socket([WORK_ID])
    reading_socket = await open_subscribed_socket([WORK_ID])
    envelope = EventEnvelope(topic=get_work_topic(WORK_ID), frame=json.dumps("x" * 60_000))
    stalled_socket.transport.pause_reading()

    async with asyncio.timeout(TIMEOUT_SECONDS):
        while hub.subscriber_count == 2:
            hub.deliver_event(envelope)
            await reading_socket.recv()
    stalled_socket.transport.abort()

    assert await reading_socket.request_reply({"type": "ping"}) == {"type": "pong"}
