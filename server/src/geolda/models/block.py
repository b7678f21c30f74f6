from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, UserId


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_parties"),)

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
