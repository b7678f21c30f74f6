from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, PrimaryId, UserId


class RefreshToken(Base):
    """One signed-in device. Deleting the row also revokes the access tokens issued from it."""

    __tablename__ = "refresh_tokens"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
