"""Feeds the hub from a dedicated LISTEN connection."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Annotated

import asyncpg
from pydantic import Field, TypeAdapter

from geolda.realtime.hub import EventHub
from geolda.realtime.publisher import NOTIFY_CHANNEL, EventEnvelope, RevocationEnvelope

logger = logging.getLogger(__name__)

# Identifies the connection in pg_stat_activity.
APPLICATION_NAME = "geolda-listener"
PROBE_INTERVAL_SECONDS = 1
CONNECTION_TIMEOUT_SECONDS = 10

ENVELOPE_ADAPTER: TypeAdapter[EventEnvelope | RevocationEnvelope] = TypeAdapter(
    Annotated[EventEnvelope | RevocationEnvelope, Field(discriminator="type")]
)


async def open_listen_connection(database_url: str, hub: EventHub) -> "asyncpg.Connection":
    def dispatch_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        envelope = ENVELOPE_ADAPTER.validate_json(str(payload))
        if isinstance(envelope, EventEnvelope):
            hub.deliver_event(envelope)
        else:
            hub.close_revoked_subscribers(envelope)

    try:
        connection = await asyncpg.connect(
            database_url,
            timeout=CONNECTION_TIMEOUT_SECONDS,
            server_settings={"application_name": APPLICATION_NAME},
        )
        await connection.add_listener(NOTIFY_CHANNEL, dispatch_payload)
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise ConnectionError(f"PostgreSQL at DATABASE_URL is unreachable: {error}") from error
    return connection


async def wait_for_disconnect(connection: "asyncpg.Connection") -> None:
    try:
        while True:
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
            await connection.execute("SELECT 1", timeout=CONNECTION_TIMEOUT_SECONDS)
    except Exception as error:
        logger.warning("the LISTEN connection was lost: %r", error)
    finally:
        connection.terminate()


async def reopen_listen_connection(database_url: str, hub: EventHub) -> "asyncpg.Connection":
    while True:
        with suppress(ConnectionError):
            return await open_listen_connection(database_url, hub)
        await asyncio.sleep(PROBE_INTERVAL_SECONDS)


async def maintain_connection(
    connection: "asyncpg.Connection", database_url: str, hub: EventHub
) -> None:
    while True:
        await wait_for_disconnect(connection)
        connection = await reopen_listen_connection(database_url, hub)
        # Events were missed while disconnected; a reconnecting client refetches its state.
        hub.close_all_subscribers()


@asynccontextmanager
async def run_listener(database_url: str, hub: EventHub) -> AsyncIterator[None]:
    connection = await open_listen_connection(database_url, hub)
    task = asyncio.create_task(maintain_connection(connection, database_url, hub))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
