from datetime import datetime
from enum import StrEnum
from uuid import UUID

from geolda.media.schemas import StoredImage
from geolda.models.media import Color
from geolda.models.region import Region
from geolda.models.work import Category, SaleType, WorkStatus
from geolda.schemas import ApiModel
from geolda.users.schemas import UserSummary


class WorkAction(StrEnum):
    REQUEST = "request"
    OFFER = "offer"
    REPORT = "report"
    EDIT = "edit"
    PUBLISH = "publish"
    DELETE = "delete"
    WITHDRAW = "withdraw"
    RELIST = "relist"


class BidStatus(StrEnum):
    LEADING = "leading"
    OUTBID = "outbid"
    WON = "won"
    LOST = "lost"


class WorkReference(ApiModel):
    """A work as a transaction or a notification shows it."""

    id: UUID
    title: str
    cover: StoredImage | None


class WorkSummary(WorkReference):
    """A work as a card shows it. Only a draft lacks a cover, category, region or price."""

    seller_id: UUID
    seller_name: str
    status: WorkStatus
    category: Category | None
    medium: str
    width_cm: float | None
    height_cm: float | None
    depth_cm: float | None
    region: Region | None
    sale_type: SaleType
    current_price: int | None
    bid_count: int
    ends_at: datetime | None


class WorkDetail(WorkSummary):
    seller: UserSummary
    images: list[StoredImage]
    image_paths: list[str]
    colors: list[Color]
    year: int | None
    description: str
    price: int | None
    start_price: int | None
    min_increment: int | None
    duration_days: int | None
    highest_offer: int | None
    minimum_amount: int | None
    created_at: datetime
    published_at: datetime | None

    # The remaining fields depend on the viewer.
    is_own_work: bool
    allowed_actions: list[WorkAction]
    is_highest_bidder: bool
    bid_status: BidStatus | None
    maximum_amount: int | None
    transaction_id: UUID | None
