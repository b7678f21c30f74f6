from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.clock import get_current_time
from geolda.models.base import Base, CreationTime, PrimaryId, UserId


class NotificationType(StrEnum):
    PURCHASE_REQUESTED = "purchaseRequested"
    TRANSACTION_PROMISED = "transactionPromised"
    TRANSACTION_DECLINED = "transactionDeclined"
    TRANSACTION_EXPIRED = "transactionExpired"
    TRANSACTION_CANCELLED = "transactionCancelled"
    COMPLETION_MARKED = "completionMarked"
    COMPLETION_REMINDER = "completionReminder"
    TRANSACTION_COMPLETED = "transactionCompleted"
    RATING_RECEIVED = "ratingReceived"

    FIRST_OFFER = "firstOffer"
    OUTBID = "outbid"
    LEAD_RESTORED = "leadRestored"
    OFFER_VOIDED = "offerVoided"
    AUCTION_WON = "auctionWon"
    AUCTION_LOST = "auctionLost"
    AUCTION_SOLD = "auctionSold"
    AUCTION_UNSOLD = "auctionUnsold"
    AUCTION_CANCELLED = "auctionCancelled"

    COMMISSION_RECEIVED = "commissionReceived"
    COMMISSION_ACCEPTED = "commissionAccepted"
    COMMISSION_DECLINED = "commissionDeclined"
    COMMISSION_WITHDRAWN = "commissionWithdrawn"

    NEW_WORK = "newWork"
    SAVED_AUCTION_ENDING = "savedAuctionEnding"
    SAVED_PRICE_DROPPED = "savedPriceDropped"

    WORK_HIDDEN = "workHidden"
    MESSAGE_HIDDEN = "messageHidden"
    RATING_HIDDEN = "ratingHidden"
    ACCOUNT_HIDDEN = "accountHidden"
    CONTENT_RESTORED = "contentRestored"

    # Sent as a push only: inside the app, the conversation's unread count shows it.
    MESSAGE_RECEIVED = "messageReceived"


SPARSE_COLUMN_NAMES = (
    "actor_id",
    "work_id",
    "transaction_id",
    "commission_id",
    "push_due_at",
)


class Notification(Base):
    """Holds IDs instead of names, so hiding or purging the subject leaves no copy here."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "ix_notifications_unread",
            "user_id",
            "created_at",
            postgresql_where=text("read_at IS NULL"),
        ),
        *(
            Index(None, name, postgresql_where=text(f"{name} IS NOT NULL"))
            for name in SPARSE_COLUMN_NAMES
        ),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    type: Mapped[NotificationType]
    actor_id: Mapped[UserId | None]
    work_id: Mapped[UUID | None] = mapped_column(ForeignKey("works.id", ondelete="SET NULL"))
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE")
    )
    commission_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("commissions.id", ondelete="CASCADE")
    )
    amount: Mapped[int | None]
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
    push_due_at: Mapped[datetime | None] = mapped_column(default=get_current_time)
    push_attempt_count: Mapped[int] = mapped_column(default=0)
