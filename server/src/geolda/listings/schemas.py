from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from geolda.media.schemas import MediaPath
from geolda.models.region import Region
from geolda.models.work import Category, SaleType
from geolda.schemas import (
    ApiModel,
    ClientId,
    MultilineText,
    Price,
    SingleLineText,
    reject_future_year,
)
from geolda.works.schemas import WorkSummary


def reject_duplicate_paths(paths: list[str]) -> list[str]:
    if len(set(paths)) < len(paths):
        raise ValueError("contains the same path more than once")
    return paths


Title = Annotated[SingleLineText, Field(min_length=1, max_length=60)]
LengthCm = Annotated[float, Field(ge=0.1, le=10_000, allow_inf_nan=False)]
Year = Annotated[int, Field(ge=1000, le=9999), AfterValidator(reject_future_year)]
ImagePaths = Annotated[
    list[MediaPath], Field(max_length=10), AfterValidator(reject_duplicate_paths)
]


class OptionalWorkFields(ApiModel):
    category: Category | None = None
    medium: Annotated[SingleLineText, Field(max_length=60)] = ""
    width_cm: LengthCm | None = None
    height_cm: LengthCm | None = None
    depth_cm: LengthCm | None = None
    year: Year | None = None
    region: Region | None = None
    description: Annotated[MultilineText, Field(max_length=2000)] = ""
    image_paths: ImagePaths = Field(default_factory=list)
    sale_type: SaleType = SaleType.FIXED
    price: Price | None = None
    start_price: Price | None = None
    min_increment: Price | None = None
    duration_days: Annotated[int, Field(ge=1, le=14)] | None = None


class WorkCreate(OptionalWorkFields):
    """A draft needs only a title. A repeated `clientId` updates the work that it created."""

    title: Title
    client_id: ClientId | None = None


class WorkUpdate(OptionalWorkFields):
    """An omitted field keeps its value. Null clears a field, except the title, which it keeps."""

    title: Title | None = None


class RelistRequest(ApiModel):
    """A repeated `clientId` returns the work that it created."""

    client_id: ClientId | None = None


class ListingGroup(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    SOLD = "sold"
    ENDED = "ended"


class ListingSummary(WorkSummary):
    """A work as its seller sees it, with the number of requests that await their answer."""

    open_request_count: int


class ListingCounts(ApiModel):
    """The number of works in each ListingGroup."""

    draft: int
    active: int
    sold: int
    ended: int
