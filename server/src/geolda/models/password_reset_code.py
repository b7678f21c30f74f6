from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, UserId


class PasswordResetCode(Base):
    """A user's latest emailed code. Requesting another one replaces it."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
