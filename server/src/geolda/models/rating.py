from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId, UserId


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        UniqueConstraint("transaction_id", "rater_id"),
        Index(None, "ratee_id", "created_at", "id"),
    )

    id: Mapped[PrimaryId]
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"))
    rater_id: Mapped[UserId] = mapped_column(index=True)
    ratee_id: Mapped[UserId]
    stars: Mapped[int]
    comment: Mapped[str] = mapped_column(default="")
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
