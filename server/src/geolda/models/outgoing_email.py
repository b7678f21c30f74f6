from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId


class OutgoingEmail(Base):
    """An email that awaits delivery. The row is deleted once it is sent."""

    __tablename__ = "outgoing_emails"

    id: Mapped[PrimaryId]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    due_at: Mapped[CreationTime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
