from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId, UserId
from geolda.models.work import WorkStatus


class ReportTargetType(StrEnum):
    WORK = "work"
    MESSAGE = "message"
    USER = "user"
    RATING = "rating"


class ReportCategory(StrEnum):
    INAPPROPRIATE = "inappropriate"
    HARASSMENT = "harassment"
    SCAM = "scam"
    COPIED_WORK = "copiedWork"
    PERSONAL_INFORMATION = "personalInformation"
    CHILD_SAFETY = "childSafety"
    SPAM = "spam"
    OTHER = "other"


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
        Index(None, "resolved_at", "id"),
        Index(None, "snapshot_image_paths", postgresql_using="gin"),
    )

    id: Mapped[PrimaryId]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    target_owner_id: Mapped[UserId] = mapped_column(index=True)
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    category: Mapped[ReportCategory] = mapped_column(default=ReportCategory.OTHER)
    reason: Mapped[str]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]

    # The target at the time of the report, which its owner may edit afterwards.
    snapshot_title: Mapped[str | None]
    snapshot_text: Mapped[str]
    snapshot_stars: Mapped[int | None]
    snapshot_image_paths: Mapped[list[str]] = mapped_column(default=list)

    # The status that Restore gives a hidden work.
    restorable_work_status: Mapped[WorkStatus | None]
    # Restore sets state=dismissed; this distinguishes it from Dismiss in the history.
    is_restored: Mapped[bool] = mapped_column(default=False)
