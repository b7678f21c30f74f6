import asyncio
import json

import asyncpg
import pytest
from sqlalchemy import select

from geolda.models.notification import Notification
from geolda.realtime.publisher import NOTIFY_CHANNEL

END_MARKER = "end"


@pytest.fixture
async def fetch_published_events(database_url):
    """Return the events committed on a topic since the test began."""
    payload_queue = asyncio.Queue()
    envelopes = []
    connection = await asyncpg.connect(database_url)
    await connection.add_listener(
        NOTIFY_CHANNEL, lambda *arguments: payload_queue.put_nowait(arguments[-1])
    )

    async def fetch_published_events(topic):
        # NOTIFY is delivered in commit order, so the marker arrives after every earlier event.
        await connection.execute("SELECT pg_notify($1, $2)", NOTIFY_CHANNEL, END_MARKER)
        while (payload := await payload_queue.get()) != END_MARKER:
            envelopes.append(json.loads(payload))
        return [json.loads(item["frame"]) for item in envelopes if item.get("topic") == topic]

    yield fetch_published_events
    await connection.close()


@pytest.fixture
def fetch_notification_types(fetch_rows):
    async def fetch_notification_types(user):
        return await fetch_rows(
            select(Notification.type)
            .where(Notification.user_id == user.id)
            .order_by(Notification.created_at)
        )

    return fetch_notification_types
