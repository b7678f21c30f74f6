from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.errors import NotFoundError
from geolda.models.notification import Notification, NotificationType
from geolda.models.user import User
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user


def create_notification(
    session: AsyncSession,
    user_id: UUID,
    notification_type: NotificationType,
    *,
    actor_id: UUID | None = None,
    work_id: UUID | None = None,
    transaction_id: UUID | None = None,
    commission_id: UUID | None = None,
    amount: int | None = None,
) -> None:
    """Store a notification in the caller's transaction. The push job sends it after the commit.

    It opens the first of transaction, commission and work that it references.
    """
    is_push_only = notification_type is NotificationType.MESSAGE_RECEIVED
    session.add(
        Notification(
            user_id=user_id,
            type=notification_type,
            actor_id=actor_id,
            work_id=work_id,
            transaction_id=transaction_id,
            commission_id=commission_id,
            amount=amount,
            read_at=get_current_time() if is_push_only else None,
        )
    )
    publish_to_user(session, user_id, BadgeUpdateEvent())


async def mark_notification_read(
    session: AsyncSession, user_id: UUID, notification_id: UUID
) -> None:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("Notification", notification_id)
    notification.read_at = notification.read_at or get_current_time()
    publish_to_user(session, user_id, BadgeUpdateEvent())


async def mark_all_notifications_read(session: AsyncSession, user_id: UUID) -> None:
    """Store the newest created_at: the current time would cover an uncommitted notification."""
    user = await lock_row(session, User, user_id)
    user.notifications_read_at = await session.scalar(
        select(func.max(Notification.created_at)).where(Notification.user_id == user_id)
    )
    publish_to_user(session, user_id, BadgeUpdateEvent())
