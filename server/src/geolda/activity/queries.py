from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from geolda.activity.schemas import ActivitySummary, BadgeCounts, NotificationItem
from geolda.models.commission import Commission, CommissionState
from geolda.models.conversation import Conversation
from geolda.models.follow import Follow
from geolda.models.notification import Notification, NotificationType
from geolda.models.saved_work import SavedWork
from geolda.models.transaction import Transaction, TransactionState
from geolda.models.user import User, UserStatus
from geolda.models.work import Work, WorkStatus
from geolda.pagination import Page, PagedQuery
from geolda.users.queries import VIEWER_ID, select_user_summary
from geolda.works.queries import IS_WORK_PUBLIC, select_work_reference

VIEWER_READ_AT = (
    select(func.coalesce(User.notifications_read_at, datetime.fromtimestamp(0, UTC)))
    .where(User.id == VIEWER_ID)
    .scalar_subquery()
)
IS_UNREAD = Notification.read_at.is_(None) & (Notification.created_at > VIEWER_READ_AT)


def select_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


def select_unread_sum(
    member_id: InstrumentedAttribute[UUID],
    counterparty_id: InstrumentedAttribute[UUID],
    unread_count: InstrumentedAttribute[int],
) -> ScalarSelect[int]:
    return (
        select(func.coalesce(func.sum(unread_count), 0))
        .join(User, User.id == counterparty_id)
        .where(member_id == VIEWER_ID, unread_count > 0, User.status == UserStatus.ACTIVE)
        .scalar_subquery()
    )


NOTIFICATIONS = PagedQuery(
    Page[NotificationItem],
    select(
        Notification.id,
        Notification.type,
        select_user_summary(Notification.actor_id).label("actor"),
        select_work_reference(Notification.work_id).label("work"),
        Notification.work_id,
        Notification.transaction_id,
        Notification.commission_id,
        Notification.amount,
        (~IS_UNREAD).label("is_read"),
        Notification.created_at,
    ).where(
        Notification.user_id == VIEWER_ID, Notification.type != NotificationType.MESSAGE_RECEIVED
    ),
    sort_key=[Notification.created_at, Notification.id],
)

PENDING_COMMISSION_COUNT = select_count(
    Commission.artist_id == VIEWER_ID, Commission.state == CommissionState.SENT
)

SELECT_BADGE_COUNTS = select(
    select_count(Notification.user_id == VIEWER_ID, IS_UNREAD).label("unread_notification_count"),
    (
        select_unread_sum(
            Conversation.first_member_id,
            Conversation.second_member_id,
            Conversation.first_unread_count,
        )
        + select_unread_sum(
            Conversation.second_member_id,
            Conversation.first_member_id,
            Conversation.second_unread_count,
        )
    ).label("unread_message_count"),
    (
        select_count(
            Transaction.seller_id == VIEWER_ID, Transaction.state == TransactionState.REQUESTED
        )
        + PENDING_COMMISSION_COUNT
    ).label("pending_request_count"),
    PENDING_COMMISSION_COUNT.label("pending_commission_count"),
)

SELECT_ACTIVITY_SUMMARY = select(
    select_count(
        Work.highest_bidder_id == VIEWER_ID,
        Work.status == WorkStatus.ACTIVE,
        User.id == Work.seller_id,
        IS_WORK_PUBLIC,
    ).label("leading_auction_count"),
    select_count(
        Follow.follower_id == VIEWER_ID,
        User.id == Follow.artist_id,
        User.status == UserStatus.ACTIVE,
    ).label("followed_artist_count"),
    select_count(
        SavedWork.user_id == VIEWER_ID,
        Work.id == SavedWork.work_id,
        User.id == Work.seller_id,
        IS_WORK_PUBLIC,
    ).label("saved_work_count"),
)


async def list_notifications(
    session: AsyncSession, viewer_id: UUID, cursor: str | None
) -> Page[NotificationItem]:
    return await NOTIFICATIONS.fetch_page(session, cursor, viewer_id=viewer_id)


async def get_badge_counts(session: AsyncSession, viewer_id: UUID) -> BadgeCounts:
    result = await session.execute(SELECT_BADGE_COUNTS, {"viewer_id": viewer_id})
    return BadgeCounts.model_validate(result.one()._asdict())


async def get_activity_summary(session: AsyncSession, viewer_id: UUID) -> ActivitySummary:
    result = await session.execute(SELECT_ACTIVITY_SUMMARY, {"viewer_id": viewer_id})
    return ActivitySummary.model_validate(result.one()._asdict())
