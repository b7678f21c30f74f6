from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, UserId, WorkId


class SavedWork(Base):
    __tablename__ = "saved_works"
    __table_args__ = (Index(None, "user_id", "created_at", "work_id"),)

    work_id: Mapped[WorkId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
