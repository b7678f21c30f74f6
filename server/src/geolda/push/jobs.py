import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import httpx
from sqlalchemy import ColumnElement, select, update

from geolda.clock import get_current_time
from geolda.database import Database
from geolda.errors import ApiError
from geolda.models.notification import Notification
from geolda.models.push_token import PushToken
from geolda.push.messages import PendingPush, list_pending_pushes
from geolda.push.receipts import record_tickets
from geolda.push.sender import PushSender
from geolda.rate_limits import RateLimit, enforce_rate_limit

logger = logging.getLogger(__name__)

MESSAGES_PER_REQUEST = 100
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAXIMUM_ATTEMPT_COUNT = 8
# Any one second overlaps two windows, so this keeps all workers within Expo's 600 messages.
PUSH_REQUEST_LIMIT = RateLimit("pushRequest", 3, timedelta(seconds=1))


async def claim_due_pushes(database: Database) -> tuple[list[UUID], list[PendingPush]]:
    """Schedule the retry before sending, so that no row is locked during the HTTP request."""
    current_time = get_current_time()
    async with database.begin_transaction() as session:
        notifications = await session.scalars(
            select(Notification)
            .where(Notification.push_due_at <= current_time)
            # Newest first, so that an announcement to many followers does not delay a message.
            .order_by(Notification.push_due_at.desc())
            .limit(MESSAGES_PER_REQUEST)
            .with_for_update(key_share=True, skip_locked=True)
        )
        notification_ids = []
        for notification in notifications:
            retry_time = current_time + FIRST_RETRY_DELAY * 2**notification.push_attempt_count
            notification.push_attempt_count += 1
            can_retry = notification.push_attempt_count < MAXIMUM_ATTEMPT_COUNT
            notification.push_due_at = retry_time if can_retry else None
            notification_ids.append(notification.id)
        pushes = await list_pending_pushes(session, notification_ids) if notification_ids else []
        return notification_ids, pushes


async def wait_for_request_quota(database: Database) -> None:
    while True:
        try:
            return await enforce_rate_limit(database, PUSH_REQUEST_LIMIT, "expo")
        except ApiError:
            await asyncio.sleep(PUSH_REQUEST_LIMIT.window.total_seconds())


async def send_push_request(
    database: Database, push_sender: PushSender, pushes: Sequence[PendingPush]
) -> set[UUID]:
    """Return the IDs of the notifications that must be retried."""
    await wait_for_request_quota(database)
    try:
        tickets = await push_sender.send_messages([push.message for push in pushes])
    except httpx.HTTPError as error:
        logger.warning("a push request with message_count=%d failed: %r", len(pushes), error)
        return {push.notification_id for push in pushes} if is_retryable(error) else set()

    results = list(zip(pushes, tickets, strict=True))
    await record_tickets(database, [(push.message.to, ticket) for push, ticket in results])
    return {
        push.notification_id
        for push, ticket in results
        if ticket.error_name == "MessageRateExceeded"
    }


def is_retryable(error: httpx.HTTPError) -> bool:
    if not isinstance(error, httpx.HTTPStatusError):
        return True
    response = error.response
    return response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS


async def clear_due_pushes(database: Database, condition: ColumnElement[bool]) -> None:
    """Lock in ID order, so that two workers cannot deadlock."""
    locked_ids = (
        select(Notification.id)
        .where(condition)
        .order_by(Notification.id)
        .with_for_update(key_share=True)
    )
    async with database.transaction_engine.begin() as connection:
        await connection.execute(
            update(Notification).where(Notification.id.in_(locked_ids)).values(push_due_at=None)
        )


async def skip_users_without_devices(database: Database) -> None:
    has_device = select(PushToken).where(PushToken.user_id == Notification.user_id).exists()
    is_due = Notification.push_due_at <= get_current_time()
    await clear_due_pushes(database, is_due & ~has_device)


async def send_due_pushes(database: Database, push_sender: PushSender) -> None:
    await skip_users_without_devices(database)
    while True:
        notification_ids, pushes = await claim_due_pushes(database)
        if not notification_ids:
            return
        finished_ids = set(notification_ids)
        for start_index in range(0, len(pushes), MESSAGES_PER_REQUEST):
            request_pushes = pushes[start_index : start_index + MESSAGES_PER_REQUEST]
            finished_ids -= await send_push_request(database, push_sender, request_pushes)
        await clear_due_pushes(database, Notification.id.in_(finished_ids))
