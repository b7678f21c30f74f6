from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import Database, claim_row
from geolda.models.notification import NotificationType
from geolda.models.transaction import DeclineReason, Transaction, TransactionState
from geolda.models.work import Work
from geolda.scheduler import process_due_items
from geolda.transactions import rules, service
from geolda.transactions.events import notify_counterparty


async def decline_expired_work_requests(session: AsyncSession, work_id: UUID) -> None:
    work = await claim_row(session, Work, work_id)
    if work is None:
        return
    open_requests = await service.lock_open_requests(session, work)
    for transaction in filter(rules.is_request_expired, open_requests):
        transaction.decline_reason = DeclineReason.EXPIRED
        service.change_transaction_state(session, transaction, TransactionState.DECLINED)
        service.release_reserved_work(session, work)
        for user_id in (transaction.buyer_id, transaction.seller_id):
            notify_counterparty(session, transaction, user_id, NotificationType.TRANSACTION_EXPIRED)


async def decline_expired_requests(database: Database) -> None:
    """The job items are works, because a work is locked before its transactions."""
    expired_work_ids = select(Transaction.work_id).where(
        Transaction.state == TransactionState.REQUESTED,
        Transaction.created_at <= get_current_time() - rules.REQUEST_TIMEOUT,
    )
    due_ids = select(Work.id).where(Work.id.in_(expired_work_ids))
    await process_due_items(database, due_ids, decline_expired_work_requests)


async def send_completion_reminder(session: AsyncSession, transaction_id: UUID) -> None:
    transaction = await claim_row(session, Transaction, transaction_id)
    if transaction is None or transaction.reminder_due_at is None:
        return
    transaction.reminder_due_at = None
    actor_id = transaction.buyer_id if transaction.buyer_completed_at else transaction.seller_id
    notify_counterparty(session, transaction, actor_id, NotificationType.COMPLETION_REMINDER)


async def send_completion_reminders(database: Database) -> None:
    due_ids = select(Transaction.id).where(Transaction.reminder_due_at <= get_current_time())
    await process_due_items(database, due_ids, send_completion_reminder)
