"""Publishes events to every worker with NOTIFY. PostgreSQL delivers them only on commit."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from geolda.schemas import ApiModel

NOTIFY_CHANNEL = "geolda_events"
PENDING_PAYLOADS_KEY = "pending_notify_payloads"

NOTIFY_PAYLOADS = select(
    func.pg_notify(NOTIFY_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class EventEnvelope(BaseModel):
    """Sends the JSON text `frame` to the sockets subscribed to `topic`."""

    type: Literal["event"] = "event"
    topic: str
    frame: str
    excluded_user_id: UUID | None = None


class RevocationEnvelope(BaseModel):
    """Closes the sockets whose access token was issued from `refresh_token_id`."""

    type: Literal["revocation"] = "revocation"
    user_id: UUID
    refresh_token_id: UUID


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_work_topic(work_id: UUID) -> str:
    return f"work:{work_id}"


def publish_to_user(session: AsyncSession, user_id: UUID, event: ApiModel) -> None:
    envelope = EventEnvelope(topic=get_user_topic(user_id), frame=event.model_dump_json())
    queue_envelope(session, envelope)


def publish_to_work(
    session: AsyncSession, work_id: UUID, event: ApiModel, excluded_user_id: UUID | None = None
) -> None:
    envelope = EventEnvelope(
        topic=get_work_topic(work_id),
        frame=event.model_dump_json(),
        excluded_user_id=excluded_user_id,
    )
    queue_envelope(session, envelope)


def queue_envelope(session: AsyncSession, envelope: EventEnvelope | RevocationEnvelope) -> None:
    """The serialized envelope must stay under NOTIFY's limit of 8,000 bytes."""
    session.info.setdefault(PENDING_PAYLOADS_KEY, []).append(envelope.model_dump_json())


@listens_for(Session, "before_commit")
def notify_pending_payloads(session: Session) -> None:
    payloads = session.info.pop(PENDING_PAYLOADS_KEY, None)
    if payloads:
        session.execute(NOTIFY_PAYLOADS, {"payloads": payloads})
