from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, PrimaryId, UserId


class Conversation(Base):
    """The one conversation of a pair of users, stored with the lower user ID first."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("first_member_id < second_member_id", name="member_order"),
        CheckConstraint("first_unread_count >= 0 AND second_unread_count >= 0", name="unread"),
        UniqueConstraint("first_member_id", "second_member_id"),
        Index(None, "first_member_id", "last_message_at", "id"),
        Index(None, "second_member_id", "last_message_at", "id"),
    )

    id: Mapped[PrimaryId]
    first_member_id: Mapped[UserId]
    second_member_id: Mapped[UserId]
    first_unread_count: Mapped[int] = mapped_column(default=0)
    second_unread_count: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]

    @property
    def member_ids(self) -> list[UUID]:
        return [self.first_member_id, self.second_member_id]

    def get_counterparty_id(self, member_id: UUID) -> UUID:
        return self.second_member_id if member_id == self.first_member_id else self.first_member_id

    def get_unread_count(self, member_id: UUID) -> int:
        is_first_member = member_id == self.first_member_id
        return self.first_unread_count if is_first_member else self.second_unread_count

    def set_unread_count(self, member_id: UUID, unread_count: int) -> None:
        if member_id == self.first_member_id:
            self.first_unread_count = unread_count
        else:
            self.second_unread_count = unread_count
