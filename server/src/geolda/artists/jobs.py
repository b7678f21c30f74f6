from datetime import timedelta
from uuid import UUID

from sqlalchemy import ScalarSelect, bindparam, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import Database, claim_row
from geolda.models.block import Block
from geolda.models.follow import Follow
from geolda.models.notification import NotificationType
from geolda.models.transaction import Transaction, TransactionState
from geolda.models.user import User, UserStatus
from geolda.models.work import Work, WorkStatus
from geolda.notifications.service import create_notification
from geolda.scheduler import process_due_items

# Bounds how long the job holds the work's lock, which offers and requests also need.
ANNOUNCEMENT_BATCH_SIZE = 500
LOWEST_UUID = UUID(int=0)
RECENT_SALE_PERIOD = timedelta(days=30)

SELECT_UNANNOUNCED_WORK_IDS = select(Work.id).where(Work.is_announcement_pending)

SELECT_FOLLOWER_IDS = (
    select(Follow.follower_id)
    .join(User, User.id == Follow.follower_id)
    .where(
        Follow.artist_id == bindparam("artist_id"),
        Follow.follower_id > bindparam("last_follower_id"),
        Follow.created_at <= bindparam("published_at"),
        User.status == UserStatus.ACTIVE,
        ~exists().where(Block.blocker_id == User.id, Block.blocked_id == Follow.artist_id),
        ~exists().where(Block.blocker_id == Follow.artist_id, Block.blocked_id == User.id),
    )
    .order_by(Follow.follower_id)
)


async def notify_next_followers(session: AsyncSession, work: Work) -> int:
    """Notify one batch and return its size."""
    parameters = {
        "artist_id": work.seller_id,
        "last_follower_id": work.last_announced_follower_id or LOWEST_UUID,
        "published_at": work.published_at,
    }
    batch = SELECT_FOLLOWER_IDS.limit(ANNOUNCEMENT_BATCH_SIZE)
    follower_ids = (await session.scalars(batch, parameters)).all()
    for follower_id in follower_ids:
        create_notification(
            session,
            follower_id,
            NotificationType.NEW_WORK,
            actor_id=work.seller_id,
            work_id=work.id,
        )
        work.last_announced_follower_id = follower_id
    return len(follower_ids)


async def announce_work(session: AsyncSession, work_id: UUID) -> None:
    work = await claim_row(session, Work, work_id)
    if work is None or not work.is_announcement_pending:
        return
    artist = await session.get_one(User, work.seller_id)
    is_for_sale = work.status is WorkStatus.ACTIVE and artist.status is UserStatus.ACTIVE
    notified_count = await notify_next_followers(session, work) if is_for_sale else 0
    work.is_announcement_pending = notified_count == ANNOUNCEMENT_BATCH_SIZE


async def announce_new_works(database: Database) -> None:
    """Notify one batch of followers for each new work. The next run continues after it."""
    await process_due_items(database, SELECT_UNANNOUNCED_WORK_IDS, announce_work)


def select_recent_sale_count() -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(
            Transaction.seller_id == User.id,
            Transaction.state == TransactionState.COMPLETED,
            Transaction.completed_at > get_current_time() - RECENT_SALE_PERIOD,
            Transaction.work_id.is_not(None),
        )
        .scalar_subquery()
    )


async def recount_recent_sales(session: AsyncSession, user_id: UUID) -> None:
    # A completing sale increments the count under the same lock, so the recount cannot miss it.
    if await claim_row(session, User, user_id):
        await session.execute(
            update(User)
            .where(User.id == user_id)
            .values(recent_sale_count=select_recent_sale_count())
        )


async def expire_recent_sales(database: Database) -> None:
    """Remove the sales that have left RECENT_SALE_PERIOD from the popular artists' tie-breaker."""
    due_ids = select(User.id).where(
        User.recent_sale_count > 0, User.recent_sale_count != select_recent_sale_count()
    )
    await process_due_items(database, due_ids, recount_recent_sales)
