from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime


class PushTicket(Base):
    """A message that Expo accepted and whose receipt has not been read yet."""

    __tablename__ = "push_tickets"

    id: Mapped[str] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(
        ForeignKey("push_tokens.token", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime] = mapped_column(index=True)
