from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId, UserId


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("text IS NOT NULL OR image_path IS NOT NULL", name="content"),
        UniqueConstraint("sender_id", "conversation_id", "client_id"),
        Index(None, "conversation_id", "sent_at", "id"),
        Index(None, "image_path", postgresql_where=column("image_path").is_not(None)),
    )

    id: Mapped[PrimaryId]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    sender_id: Mapped[UserId]
    client_id: Mapped[str]
    text: Mapped[str | None]
    image_path: Mapped[str | None] = mapped_column(ForeignKey("media.path"))
    is_hidden: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[CreationTime]
