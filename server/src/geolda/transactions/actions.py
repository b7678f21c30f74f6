"""What the buyer and the seller do with an existing transaction."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode
from geolda.models.notification import NotificationType
from geolda.models.transaction import DeclineReason, Transaction, TransactionState
from geolda.models.user import User
from geolda.models.work import Work, WorkStatus
from geolda.transactions import rules, service
from geolda.transactions.events import notify_counterparty, publish_transaction_update
from geolda.transactions.queries import get_transaction_detail
from geolda.transactions.rules import PartyRole, TransactionAction
from geolda.transactions.schemas import TransactionDetail
from geolda.works.status import change_work_status

SELLER_ACTIONS = (TransactionAction.PROMISE, TransactionAction.DECLINE)


async def lock_for_action(
    session: AsyncSession, user_id: UUID, transaction_id: UUID, action: TransactionAction
) -> tuple[Transaction, Work | None]:
    transaction, work = await service.lock_transaction(session, transaction_id)
    role = rules.require_party_role(transaction, user_id)
    if action in SELLER_ACTIONS and role is not PartyRole.SELLER:
        raise ApiError(ErrorCode.FORBIDDEN, f"action={action} requires role=seller")
    if action not in rules.get_state_actions(transaction, role):
        raise ApiError(
            ErrorCode.INVALID_STATE,
            f"action={action} is not allowed for role={role} in state={transaction.state}",
        )
    return transaction, work


async def promise_transaction(
    session: AsyncSession, seller_id: UUID, transaction_id: UUID
) -> TransactionDetail:
    transaction, work = await lock_for_action(
        session, seller_id, transaction_id, TransactionAction.PROMISE
    )
    # A closed auction is already reserved for its winner.
    if work is None or work.status not in (WorkStatus.ACTIVE, WorkStatus.RESERVED):
        raise ApiError(ErrorCode.WORK_UNAVAILABLE, f"work_id={transaction.work_id} is not for sale")
    await service.require_available_buyer(session, transaction.buyer_id)

    service.change_transaction_state(session, transaction, TransactionState.PROMISED)
    transaction.promised_at = transaction.updated_at
    notify_counterparty(session, transaction, seller_id, NotificationType.TRANSACTION_PROMISED)
    change_work_status(session, work, WorkStatus.RESERVED)
    await service.decline_open_requests(session, work, DeclineReason.OTHER_BUYER)
    return await get_transaction_detail(session, seller_id, transaction_id)


async def decline_transaction(
    session: AsyncSession, seller_id: UUID, transaction_id: UUID
) -> TransactionDetail:
    transaction, work = await lock_for_action(
        session, seller_id, transaction_id, TransactionAction.DECLINE
    )
    service.mark_declined(session, transaction, seller_id, DeclineReason.SELLER)
    service.release_reserved_work(session, work)
    return await get_transaction_detail(session, seller_id, transaction_id)


async def cancel_transaction(
    session: AsyncSession, user_id: UUID, transaction_id: UUID, reason: str
) -> TransactionDetail:
    transaction, work = await lock_for_action(
        session, user_id, transaction_id, TransactionAction.CANCEL
    )
    transaction.cancel_reason = reason
    transaction.cancelled_by_id = user_id
    service.mark_cancelled(session, transaction, user_id)
    service.release_reserved_work(session, work)
    return await get_transaction_detail(session, user_id, transaction_id)


async def record_sale(session: AsyncSession, work: Work) -> None:
    change_work_status(session, work, WorkStatus.SOLD)
    seller = await lock_row(session, User, work.seller_id)
    seller.recent_sale_count += 1


async def complete_transaction(
    session: AsyncSession, user_id: UUID, transaction_id: UUID
) -> TransactionDetail:
    """Store one party's completion time. The second party's call completes the transaction."""
    transaction, work = await lock_for_action(
        session, user_id, transaction_id, TransactionAction.COMPLETE
    )
    current_time = get_current_time()
    if user_id == transaction.buyer_id:
        transaction.buyer_completed_at = current_time
    else:
        transaction.seller_completed_at = current_time

    if transaction.buyer_completed_at and transaction.seller_completed_at:
        transaction.completed_at = current_time
        service.change_transaction_state(session, transaction, TransactionState.COMPLETED)
        notify_counterparty(session, transaction, user_id, NotificationType.TRANSACTION_COMPLETED)
        if work is not None:
            await record_sale(session, work)
    else:
        transaction.updated_at = current_time
        transaction.reminder_due_at = current_time + rules.COMPLETION_REMINDER_DELAY
        publish_transaction_update(session, transaction)
        notify_counterparty(session, transaction, user_id, NotificationType.COMPLETION_MARKED)
    return await get_transaction_detail(session, user_id, transaction_id)
