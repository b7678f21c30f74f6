from datetime import date
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId, UserId


class SubjectType(StrEnum):
    PERSON = "person"
    CREATURE = "creature"
    OBJECT = "object"
    OTHER = "other"


class CommissionState(StrEnum):
    SENT = "sent"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Commission(Base):
    __tablename__ = "commissions"
    __table_args__ = (
        CheckConstraint("budget BETWEEN 1000 AND 100000000", name="budget"),
        CheckConstraint("quoted_price BETWEEN 1000 AND 100000000", name="quoted_price"),
        CheckConstraint("buyer_id <> artist_id", name="distinct_parties"),
        CheckConstraint("(state = 'accepted') = (quoted_price IS NOT NULL)", name="accepted_quote"),
        CheckConstraint("cardinality(ref_image_paths) <= 5", name="image_count"),
        Index(None, "buyer_id", "created_at", "id"),
        Index(None, "artist_id", "created_at", "id"),
        Index(None, "ref_image_paths", postgresql_using="gin"),
        Index(None, "deadline", postgresql_where=text("state = 'sent'")),
    )

    id: Mapped[PrimaryId]
    buyer_id: Mapped[UserId]
    artist_id: Mapped[UserId]
    subject_type: Mapped[SubjectType]
    description: Mapped[str]
    ref_image_paths: Mapped[list[str]] = mapped_column(default=list)
    size_note: Mapped[str]
    budget: Mapped[int]
    deadline: Mapped[date]
    state: Mapped[CommissionState] = mapped_column(default=CommissionState.SENT)
    quoted_price: Mapped[int | None]
    created_at: Mapped[CreationTime]
