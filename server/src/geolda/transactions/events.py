"""Realtime events and notifications for the two parties of a transaction."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.models.notification import NotificationType
from geolda.models.transaction import Transaction
from geolda.notifications.service import create_notification
from geolda.realtime.publisher import publish_to_user
from geolda.transactions.rules import get_counterparty_id
from geolda.transactions.schemas import TransactionUpdatedEvent


def publish_transaction_update(session: AsyncSession, transaction: Transaction) -> None:
    event = TransactionUpdatedEvent(transaction_id=transaction.id)
    publish_to_user(session, transaction.buyer_id, event)
    publish_to_user(session, transaction.seller_id, event)


def notify_counterparty(
    session: AsyncSession,
    transaction: Transaction,
    actor_id: UUID,
    notification_type: NotificationType,
) -> None:
    create_notification(
        session,
        get_counterparty_id(transaction, actor_id),
        notification_type,
        actor_id=actor_id,
        work_id=transaction.work_id,
        transaction_id=transaction.id,
        commission_id=transaction.commission_id,
        amount=transaction.amount,
    )
