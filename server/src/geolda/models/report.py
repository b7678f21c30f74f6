from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId, UserId


class ReportTargetType(StrEnum):
    WORK = "work"
    MESSAGE = "message"
    USER = "user"
    RATING = "rating"


class ReportState(StrEnum):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            None, "target_id", "reporter_id", unique=True, postgresql_where=text("state = 'open'")
        ),
        Index(None, "state", "created_at", "id"),
        Index(None, "snapshot_image_paths", postgresql_using="gin"),
    )

    id: Mapped[PrimaryId]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    target_owner_id: Mapped[UserId] = mapped_column(index=True)
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[str]
    snapshot_text: Mapped[str]
    snapshot_image_paths: Mapped[list[str]] = mapped_column(default=list)
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]
