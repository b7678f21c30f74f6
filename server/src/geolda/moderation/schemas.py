from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from geolda.media.schemas import StoredImage
from geolda.models.report import ReportCategory, ReportState, ReportTargetType
from geolda.schemas import ApiModel, MultilineText
from geolda.users.schemas import UserSummary


class ReportRequest(ApiModel):
    """`reason` is the reporter's own words. It is required when `category` is `other`."""

    target_type: ReportTargetType
    target_id: UUID
    category: ReportCategory = ReportCategory.OTHER
    reason: Annotated[MultilineText, Field(max_length=500)] = ""


class ReportSummary(ApiModel):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reporter_id: UUID
    category: ReportCategory
    reason: str
    state: ReportState
    created_at: datetime


class ReportListType(StrEnum):
    QUEUE = "queue"
    HISTORY = "history"


class ReportSnapshot(ApiModel):
    """The target at the time of the report."""

    title: str | None
    text: str
    stars: int | None
    images: list[StoredImage]


class ReportItem(ReportSummary):
    """A report as a moderator sees it."""

    reporter: UserSummary
    target_owner_id: UUID
    # Present for a hidden owner too; null once they have requested deletion.
    target_owner_name: str | None
    snapshot: ReportSnapshot
    open_report_count: int
    resolved_at: datetime | None
    is_restored: bool
