from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from geolda.media.schemas import StoredImage
from geolda.models.media import Color
from geolda.models.region import Region
from geolda.models.work import Category, SaleType, WorkStatus
from geolda.pagination import Cursor
from geolda.schemas import MAXIMUM_PRICE, ApiModel, SingleLineText
from geolda.users.schemas import UserSummary

SearchQuery = Annotated[SingleLineText, Field(max_length=100)]
PriceBound = Annotated[int, Field(ge=0, le=MAXIMUM_PRICE)]
WallLengthCm = Annotated[float, Field(ge=1, le=10_000)]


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


class WorkSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASCENDING = "priceAsc"
    PRICE_DESCENDING = "priceDesc"
    ENDING_SOON = "endingSoon"


class SizePreset(StrEnum):
    """By the longer of width and height: up to 40 cm, up to 100 cm, and over 100 cm."""

    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


class WorkSearch(ApiModel):
    query: SearchQuery | None = None
    category: Category | None = None
    region: Region | None = None
    sale_type: SaleType | None = None
    min_price: PriceBound | None = None
    max_price: PriceBound | None = None
    color: Color | None = None
    size: SizePreset | None = None
    max_width_cm: WallLengthCm | None = None
    max_height_cm: WallLengthCm | None = None
    sort: WorkSort = WorkSort.NEWEST
    cursor: Cursor | None = None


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
