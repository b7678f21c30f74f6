"""Sends queued emails at least once: a crash between SMTP and the commit sends one again."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import Database, claim_row
from geolda.emails.sender import EmailSender, RecipientRefusedError
from geolda.models.outgoing_email import OutgoingEmail
from geolda.scheduler import process_due_items

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
FIRST_RETRY_DELAY_SECONDS = 5
MAXIMUM_RETRY_DELAY_SECONDS = 600
# About two days at the maximum delay.
MAXIMUM_ATTEMPT_COUNT = 300


async def send_due_emails(database: Database, email_sender: EmailSender) -> None:
    due_ids = (
        select(OutgoingEmail.id)
        .where(OutgoingEmail.due_at <= get_current_time())
        .order_by(OutgoingEmail.due_at)
        .limit(BATCH_SIZE)
    )
    await process_due_items(database, due_ids, partial(send_queued_email, email_sender))


async def send_queued_email(
    email_sender: EmailSender, session: AsyncSession, email_id: UUID
) -> None:
    email = await claim_row(session, OutgoingEmail, email_id)
    if email is None or email.due_at > get_current_time():
        return
    email.attempt_count += 1
    try:
        await email_sender.send_email(email.recipient, email.subject, email.body)
    except Exception as error:
        logger.warning(
            "email id=%s failed at attempt_count=%d: %s", email.id, email.attempt_count, error
        )
        if can_retry(email, error):
            email.due_at = get_current_time() + get_retry_delay(email.attempt_count)
            return
        logger.error("email id=%s is undeliverable and was discarded", email.id)
    await session.delete(email)


def can_retry(email: OutgoingEmail, error: Exception) -> bool:
    is_permanent = isinstance(error, RecipientRefusedError)
    return not is_permanent and email.attempt_count < MAXIMUM_ATTEMPT_COUNT


def get_retry_delay(attempt_count: int) -> timedelta:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAXIMUM_RETRY_DELAY_SECONDS))
