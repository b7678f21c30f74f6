from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure import queries
from geolda.account_closure.listings import close_listing
from geolda.account_closure.service import lock_account, update_follower_counts
from geolda.auctions.voiding import void_bidder_offers
from geolda.clock import get_current_time
from geolda.commissions.service import close_commission
from geolda.database import Database
from geolda.models.user import User
from geolda.scheduler import process_due_items
from geolda.transactions.service import close_transaction
from geolda.users.rules import CAN_TRADE

# A request that was authorized before the status changed may commit a new item after a job run,
# so the job revisits the account for longer than any request lasts.
IN_FLIGHT_GRACE_PERIOD = timedelta(minutes=1)


class ClosureStep(NamedTuple):
    item_ids: Select[UUID]
    close_item: Callable[[AsyncSession, UUID], Awaitable[None]]


def list_closure_steps(user: User) -> list[ClosureStep]:
    # Part of each query, so that an item created after a Restore is never selected.
    is_closed = exists().where(User.id == user.id, ~CAN_TRADE)
    return [
        ClosureStep(
            queries.select_entered_auction_ids(user).where(is_closed),
            partial(void_bidder_offers, bidder_id=user.id),
        ),
        ClosureStep(
            queries.select_open_commission_ids(user).where(is_closed),
            partial(close_commission, closed_user_id=user.id),
        ),
        ClosureStep(
            queries.select_open_transaction_ids(user).where(is_closed),
            partial(close_transaction, closed_user_id=user.id),
        ),
        # Last, because cancelling a promised transaction makes its work active again.
        ClosureStep(queries.select_closable_listing_ids(user).where(is_closed), close_listing),
    ]


def is_grace_period_over(user: User) -> bool:
    requested_at = user.closure_requested_at
    return requested_at is not None and requested_at + IN_FLIGHT_GRACE_PERIOD <= get_current_time()


async def finish_closure(session: AsyncSession, user_id: UUID) -> None:
    user = await lock_account(session, user_id)
    has_open_item = or_(*(step.item_ids.exists() for step in list_closure_steps(user)))
    if is_grace_period_over(user) and not await session.scalar(select(has_open_item)):
        # A follow request may have been in flight too.
        await update_follower_counts(session, user)
        user.closure_requested_at = None


async def close_pending_accounts(database: Database) -> None:
    async with database.open_autocommit_session() as session:
        users = list(
            await session.scalars(select(User).where(User.closure_requested_at.is_not(None)))
        )
    for user in users:
        for step in list_closure_steps(user):
            await process_due_items(database, step.item_ids, step.close_item)
        if is_grace_period_over(user):
            user_ids = select(User.id).where(User.id == user.id)
            await process_due_items(database, user_ids, finish_closure)
