"""Alerts about saved works. The stored notifications record which users already have one."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from geolda.clock import get_current_time
from geolda.database import Database, claim_row
from geolda.models.notification import Notification, NotificationType
from geolda.models.saved_work import SavedWork
from geolda.models.user import User, UserStatus
from geolda.models.work import Work, WorkStatus
from geolda.notifications.service import create_notification
from geolda.scheduler import process_due_items
from geolda.works.queries import IS_WORK_PUBLIC

AUCTION_ENDING_WINDOW = timedelta(hours=1)

Recipient = aliased(User)

SELECT_RECIPIENT_IDS = (
    select(SavedWork.user_id)
    .join_from(SavedWork, Work, Work.id == SavedWork.work_id)
    .join(User, User.id == Work.seller_id)
    .join(Recipient, Recipient.id == SavedWork.user_id)
    .where(
        IS_WORK_PUBLIC,
        Work.status == WorkStatus.ACTIVE,
        Recipient.status == UserStatus.ACTIVE,
        Recipient.id != Work.seller_id,
    )
)

HAS_NOTIFICATION = exists().where(
    Notification.work_id == Work.id, Notification.user_id == Recipient.id
)
HAS_ENDING_NOTIFICATION = HAS_NOTIFICATION.where(
    Notification.type == NotificationType.SAVED_AUCTION_ENDING
)
# Raising a price and lowering it again does not repeat the notification.
HAS_PRICE_NOTIFICATION = HAS_NOTIFICATION.where(
    Notification.type == NotificationType.SAVED_PRICE_DROPPED, Notification.amount <= Work.price
)

SELECT_WORK_RECIPIENT_IDS = SELECT_RECIPIENT_IDS.where(Work.id == bindparam("work_id"))
SELECT_ENDING_RECIPIENT_IDS = SELECT_WORK_RECIPIENT_IDS.where(~HAS_ENDING_NOTIFICATION)
SELECT_PRICE_RECIPIENT_IDS = SELECT_WORK_RECIPIENT_IDS.where(~HAS_PRICE_NOTIFICATION)


async def notify_ending_auction(session: AsyncSession, work_id: UUID) -> None:
    if await claim_row(session, Work, work_id) is None:
        return
    for user_id in await session.scalars(SELECT_ENDING_RECIPIENT_IDS, {"work_id": work_id}):
        create_notification(
            session, user_id, NotificationType.SAVED_AUCTION_ENDING, work_id=work_id
        )


async def notify_ending_auctions(database: Database) -> None:
    current_time = get_current_time()
    due_ids = SELECT_RECIPIENT_IDS.with_only_columns(Work.id).where(
        Work.ends_at > current_time,
        Work.ends_at <= current_time + AUCTION_ENDING_WINDOW,
        ~HAS_ENDING_NOTIFICATION,
    )
    await process_due_items(database, due_ids.distinct(), notify_ending_auction)


async def notify_price_drop(session: AsyncSession, work_id: UUID) -> None:
    work = await claim_row(session, Work, work_id)
    if work is None or not work.is_price_drop_pending:
        return
    for user_id in await session.scalars(SELECT_PRICE_RECIPIENT_IDS, {"work_id": work_id}):
        create_notification(
            session,
            user_id,
            NotificationType.SAVED_PRICE_DROPPED,
            work_id=work_id,
            amount=work.price,
        )
    work.is_price_drop_pending = False


async def notify_price_drops(database: Database) -> None:
    due_ids = select(Work.id).where(Work.is_price_drop_pending)
    await process_due_items(database, due_ids, notify_price_drop)
