from datetime import datetime

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId, UserId, WorkId

IS_VALID = text("voided_at IS NULL")


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("amount BETWEEN 1000 AND 100000000", name="amount"),
        UniqueConstraint("bidder_id", "work_id", "client_id"),
        Index(None, "work_id", "amount", unique=True, postgresql_where=IS_VALID),
        Index(None, "bidder_id", "created_at", "id", postgresql_where=IS_VALID),
    )

    id: Mapped[PrimaryId]
    work_id: Mapped[WorkId] = mapped_column(index=True)
    bidder_id: Mapped[UserId]
    amount: Mapped[int]
    client_id: Mapped[str | None]
    # The response that a retry with the same client_id receives.
    result_json: Mapped[str | None]
    is_automatic: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    voided_at: Mapped[datetime | None]
