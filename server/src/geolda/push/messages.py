"""Turns notification rows into one push message per registered device."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.formatting import format_price
from geolda.models.notification import Notification, NotificationType
from geolda.models.push_token import PushToken
from geolda.models.user import Language, User
from geolda.push.headlines import CATEGORY_BY_TYPE, HEADLINES_BY_CATEGORY
from geolda.push.sender import PushMessage
from geolda.users.queries import select_user_summary
from geolda.works.queries import select_work_reference

SELECT_RECIPIENT_DEVICES = (
    select(
        Notification,
        PushToken.token,
        User.language,
        User.disabled_push_categories,
        select_user_summary(Notification.actor_id).label("actor"),
        select_work_reference(Notification.work_id).label("work"),
    )
    .join_from(Notification, User, User.id == Notification.user_id)
    .join(PushToken, PushToken.user_id == User.id)
    .where(Notification.id.in_(bindparam("notification_ids")))
    .order_by(Notification.created_at)
)


@dataclass(frozen=True)
class PendingPush:
    notification_id: UUID
    message: PushMessage


def get_target_path(notification: Notification) -> str:
    if notification.type is NotificationType.MESSAGE_RECEIVED:
        return f"chat/{notification.actor_id}"
    if notification.transaction_id:
        return f"transactions/{notification.transaction_id}"
    if notification.commission_id:
        return f"commissions/{notification.commission_id}"
    if notification.work_id:
        return f"works/{notification.work_id}"
    return "notifications"


def build_message(
    notification: Notification, token: str, language: Language, subject_names: list[str | None]
) -> PushMessage:
    """A chat message's text is left out, because a push passes through third-party servers."""
    category = CATEGORY_BY_TYPE[notification.type]
    english_headline, korean_headline = HEADLINES_BY_CATEGORY[category][notification.type]
    price = format_price(notification.amount, language) if notification.amount else None
    return PushMessage(
        to=token,
        title=korean_headline if language is Language.KOREAN else english_headline,
        body=" · ".join(part for part in [*subject_names, price] if part),
        data={"url": f"geolda://{get_target_path(notification)}"},
        channel_id=category,
    )


async def list_pending_pushes(
    session: AsyncSession, notification_ids: Sequence[UUID]
) -> list[PendingPush]:
    rows = await session.execute(SELECT_RECIPIENT_DEVICES, {"notification_ids": notification_ids})
    pushes = []
    for notification, token, language, disabled_categories, actor, work in rows:
        if CATEGORY_BY_TYPE[notification.type] not in disabled_categories:
            subject_names = [actor and actor["display_name"], work and work["title"]]
            message = build_message(notification, token, language, subject_names)
            pushes.append(PendingPush(notification.id, message))
    return pushes
