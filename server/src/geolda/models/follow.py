from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, UserId


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> artist_id", name="distinct_parties"),
        Index(None, "follower_id", "created_at", "artist_id"),
    )

    artist_id: Mapped[UserId] = mapped_column(primary_key=True)
    follower_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
