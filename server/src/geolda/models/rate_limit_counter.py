from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base


class RateLimitCounter(Base):
    """Unlogged, because counters need no durability and must not wait for a WAL flush."""

    __tablename__ = "rate_limit_counters"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
