from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId, UserId, WorkId


class TransactionState(StrEnum):
    REQUESTED = "requested"
    PROMISED = "promised"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    DECLINED = "declined"


class DeclineReason(StrEnum):
    SELLER = "seller"
    EXPIRED = "expired"
    OTHER_BUYER = "otherBuyer"
    UNAVAILABLE = "unavailable"


OPEN_TRANSACTION_STATES = (TransactionState.REQUESTED, TransactionState.PROMISED)
IS_OPEN = text("state IN ('requested', 'promised')")


class Transaction(Base):
    __tablename__ = "transactions"
    __table_args__ = (
        CheckConstraint("amount BETWEEN 1000 AND 100000000", name="amount"),
        CheckConstraint("buyer_id <> seller_id", name="distinct_parties"),
        # Both are NULL after a purge has deleted the work or the commission.
        CheckConstraint("work_id IS NULL OR commission_id IS NULL", name="single_subject"),
        Index(
            "uq_transactions_work_sale",
            "work_id",
            unique=True,
            postgresql_where=text("state IN ('promised', 'completed')"),
        ),
        Index(
            "uq_transactions_open_request",
            "work_id",
            "buyer_id",
            unique=True,
            postgresql_where=IS_OPEN,
        ),
        Index(None, "buyer_id", "seller_id", postgresql_where=IS_OPEN),
        Index(None, "buyer_id", "created_at", "id"),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "seller_id", "state", "completed_at"),
        Index(None, "created_at", postgresql_where=text("state = 'requested'")),
        Index(None, "reminder_due_at", postgresql_where=text("reminder_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryId]
    work_id: Mapped[WorkId | None] = mapped_column(index=True)
    commission_id: Mapped[UUID | None] = mapped_column(ForeignKey("commissions.id"), unique=True)
    buyer_id: Mapped[UserId]
    seller_id: Mapped[UserId]
    amount: Mapped[int]
    state: Mapped[TransactionState] = mapped_column(default=TransactionState.REQUESTED)
    decline_reason: Mapped[DeclineReason | None]
    cancel_reason: Mapped[str | None]
    cancelled_by_id: Mapped[UserId | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    promised_at: Mapped[datetime | None]
    buyer_completed_at: Mapped[datetime | None]
    seller_completed_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    reminder_due_at: Mapped[datetime | None]
