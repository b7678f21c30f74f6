"""State changes that the parties' actions, the jobs and other features share."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode
from geolda.models.commission import Commission
from geolda.models.notification import NotificationType
from geolda.models.transaction import DeclineReason, Transaction, TransactionState
from geolda.models.user import User
from geolda.models.work import SaleType, Work, WorkStatus
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user
from geolda.transactions.events import notify_counterparty, publish_transaction_update
from geolda.users.rules import can_trade
from geolda.works.status import change_work_status

LOCK_TRANSACTION_WORK = (
    select(Work)
    .join(Transaction, Transaction.work_id == Work.id)
    .where(Transaction.id == bindparam("transaction_id"))
    .with_for_update(key_share=True, of=Work)
    .execution_options(populate_existing=True)
)

LOCK_OPEN_REQUESTS = (
    select(Transaction)
    .where(
        Transaction.work_id == bindparam("work_id"), Transaction.state == TransactionState.REQUESTED
    )
    .order_by(Transaction.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_transaction(
    session: AsyncSession, transaction_id: UUID
) -> tuple[Transaction, Work | None]:
    """Lock the transaction's work, if it has one, and then the transaction."""
    work = await session.scalar(LOCK_TRANSACTION_WORK, {"transaction_id": transaction_id})
    return await lock_row(session, Transaction, transaction_id), work


async def lock_open_requests(session: AsyncSession, work: Work) -> list[Transaction]:
    return list(await session.scalars(LOCK_OPEN_REQUESTS, {"work_id": work.id}))


async def require_available_buyer(session: AsyncSession, buyer_id: UUID) -> None:
    """Covers the interval between an account's closure and the job that closes its requests."""
    if not can_trade(await session.get_one(User, buyer_id)):
        raise ApiError(ErrorCode.USER_UNAVAILABLE, f"buyer_id={buyer_id} is unavailable")


def change_transaction_state(
    session: AsyncSession, transaction: Transaction, state: TransactionState
) -> None:
    if transaction.state is TransactionState.REQUESTED:
        publish_to_user(session, transaction.seller_id, BadgeUpdateEvent())
    transaction.state = state
    transaction.updated_at = get_current_time()
    transaction.reminder_due_at = None
    publish_transaction_update(session, transaction)


def release_reserved_work(session: AsyncSession, work: Work | None) -> None:
    if work is not None and work.status is WorkStatus.RESERVED:
        is_auction = work.sale_type is SaleType.AUCTION
        change_work_status(session, work, WorkStatus.ENDED if is_auction else WorkStatus.ACTIVE)


def mark_declined(
    session: AsyncSession, transaction: Transaction, actor_id: UUID, reason: DeclineReason
) -> None:
    transaction.decline_reason = reason
    change_transaction_state(session, transaction, TransactionState.DECLINED)
    notify_counterparty(session, transaction, actor_id, NotificationType.TRANSACTION_DECLINED)


def mark_cancelled(session: AsyncSession, transaction: Transaction, actor_id: UUID) -> None:
    change_transaction_state(session, transaction, TransactionState.CANCELLED)
    notify_counterparty(session, transaction, actor_id, NotificationType.TRANSACTION_CANCELLED)


async def decline_open_requests(
    session: AsyncSession, work: Work, reason: DeclineReason = DeclineReason.UNAVAILABLE
) -> None:
    """The caller holds the lock on `work` and sets its status."""
    for transaction in await lock_open_requests(session, work):
        mark_declined(session, transaction, work.seller_id, reason)


async def close_transaction(
    session: AsyncSession, transaction_id: UUID, closed_user_id: UUID
) -> None:
    """End an open transaction that `closed_user_id` can no longer take part in. Idempotent."""
    transaction, work = await lock_transaction(session, transaction_id)
    if transaction.state is TransactionState.REQUESTED:
        mark_declined(session, transaction, closed_user_id, DeclineReason.UNAVAILABLE)
        release_reserved_work(session, work)
    elif transaction.state is TransactionState.PROMISED:
        mark_cancelled(session, transaction, closed_user_id)
        release_reserved_work(session, work)


async def insert_transaction(session: AsyncSession, transaction: Transaction) -> Transaction:
    session.add(transaction)
    await session.flush()
    publish_transaction_update(session, transaction)
    return transaction


async def create_auction_transaction(session: AsyncSession, work: Work) -> Transaction:
    """The caller holds the lock on `work`, reserves it and notifies the parties."""
    publish_to_user(session, work.seller_id, BadgeUpdateEvent())
    transaction = Transaction(
        work_id=work.id,
        buyer_id=work.highest_bidder_id,
        seller_id=work.seller_id,
        amount=work.highest_offer,
    )
    return await insert_transaction(session, transaction)


async def create_commission_transaction(
    session: AsyncSession, commission: Commission
) -> Transaction:
    transaction = Transaction(
        commission_id=commission.id,
        buyer_id=commission.buyer_id,
        seller_id=commission.artist_id,
        amount=commission.quoted_price,
        state=TransactionState.PROMISED,
        promised_at=get_current_time(),
    )
    return await insert_transaction(session, transaction)
