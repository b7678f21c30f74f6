from contextlib import contextmanager

import asyncpg
import pytest
from sqlalchemy import event

from geolda.realtime.hub import EventHub
from geolda.realtime.listener import APPLICATION_NAME, run_listener
from tests.support.chat import build_message_frame


async def terminate_listen_connection(database_url):
    connection = await asyncpg.connect(database_url)
    await connection.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = $1",
        APPLICATION_NAME,
    )
    await connection.close()


@contextmanager
def fail_queries(engine):
    def reset_connection(*_arguments):
        raise ConnectionResetError

    event.listen(engine.sync_engine, "before_cursor_execute", reset_connection)
    try:
        yield
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", reset_connection)


async def test_lost_listen_connection_closes_sockets_with_1013(open_socket, database_url):
    socket = await open_socket()

    await terminate_listen_connection(database_url)

    assert await socket.receive_close_code() == 1013


async def test_events_resume_after_a_lost_listen_connection(
    open_socket, database_url, store_message, buyer, seller
):
    first_socket = await open_socket(buyer)
    await terminate_listen_connection(database_url)
    await first_socket.receive_close_code()
    second_socket = await open_socket(buyer)

    await store_message(seller, buyer)

    assert (await second_socket.receive_event())["type"] == "message.new"


async def test_handshake_during_an_outage_closes_with_1013(open_socket, database, buyer):
    with fail_queries(database.autocommit_engine):
        socket = await open_socket(buyer)

    assert await socket.receive_close_code() == 1013


async def test_message_refused_during_an_outage_succeeds_on_retry(
    open_socket, database, conversation, buyer
):
    socket = await open_socket(buyer)
    frame = build_message_frame(conversation)

    with fail_queries(database.transaction_engine):
        first_reply = await socket.request_reply(frame)
    second_reply = await socket.request_reply(frame)

    assert (first_reply["code"], second_reply["type"]) == ("serviceUnavailable", "message.ack")


async def test_unreachable_database_at_startup_names_database_url(tmp_path):
    with pytest.raises(ConnectionError, match="DATABASE_URL"):
        async with run_listener(f"postgresql:///geolda?host={tmp_path}", EventHub()):
            pass
