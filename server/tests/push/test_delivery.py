import asyncio
import time
from datetime import timedelta

import pytest

from geolda.clock import get_current_time
from geolda.models.notification import Notification, NotificationType
from geolda.models.push_token import PushToken
from geolda.push.jobs import FIRST_RETRY_DELAY, MAXIMUM_ATTEMPT_COUNT
from geolda.push.receipts import record_tickets
from geolda.push.sender import PushResult


@pytest.fixture
def create_notifications(database, buyer, device_token):
    async def create_notifications(count):
        async with database.begin_transaction() as session:
            session.add_all(
                Notification(user_id=buyer.id, type=NotificationType.OUTBID) for _ in range(count)
            )

    return create_notifications


async def test_two_workers_send_each_push_once(create_notifications, run_push_job, expo_server):
    await create_notifications(150)

    await asyncio.gather(run_push_job(), run_push_job())

    assert len(expo_server.list_messages()) == 150


async def test_concurrent_unregistered_tickets_delete_token_without_deadlock(
    database, device_token
):
    ticket = PushResult(status="error", details={"error": "DeviceNotRegistered"})

    await asyncio.gather(*(record_tickets(database, [(device_token, ticket)]) for _ in range(4)))

    async with database.open_autocommit_session() as session:
        assert await session.get(PushToken, device_token) is None


async def test_request_holds_at_most_100_messages(create_notifications, run_push_job, expo_server):
    await create_notifications(230)

    await run_push_job()

    assert [len(request) for request in expo_server.send_requests] == [100, 100, 30]


async def test_601_messages_take_more_than_one_second(create_notifications, run_push_job):
    await create_notifications(601)
    start_time = time.monotonic()

    await run_push_job()

    assert time.monotonic() - start_time > 1


@pytest.mark.parametrize(
    ("status_code", "expected_request_count"), [(None, 2), (429, 2), (503, 2), (400, 1), (200, 1)]
)
async def test_only_transient_failures_are_retried(
    status_code, expected_request_count, notify_buyer, run_push_job, expo_server, time_machine
):
    await notify_buyer()
    expo_server.status_code = status_code
    await run_push_job()

    time_machine.move_to(get_current_time() + FIRST_RETRY_DELAY)
    await run_push_job()

    assert len(expo_server.send_requests) == expected_request_count


async def test_retry_delay_doubles_with_each_attempt(
    notify_buyer, run_push_job, expo_server, reload_row
):
    notification = await notify_buyer(push_attempt_count=3)
    expo_server.status_code = 503

    await run_push_job()

    delay = (await reload_row(notification)).push_due_at - get_current_time()
    assert timedelta(minutes=7) < delay <= timedelta(minutes=8)


async def test_last_failed_attempt_ends_retries(
    notify_buyer, run_push_job, expo_server, reload_row
):
    notification = await notify_buyer(push_attempt_count=MAXIMUM_ATTEMPT_COUNT - 1)
    expo_server.status_code = 503

    await run_push_job()

    assert (await reload_row(notification)).push_due_at is None


async def test_rate_exceeded_ticket_schedules_retry(
    notify_buyer, run_push_job, expo_server, reload_row
):
    notification = await notify_buyer()
    expo_server.ticket = {"status": "error", "details": {"error": "MessageRateExceeded"}}

    await run_push_job()

    assert (await reload_row(notification)).push_due_at > get_current_time()
