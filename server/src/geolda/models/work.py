from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import ENUM_OPTIONS, Base, CreationTime, LookupEnum, PrimaryId, UserId
from geolda.models.region import Region


class Category(StrEnum):
    PAINTING = "painting"
    PHOTOGRAPHY = "photography"
    SCULPTURE = "sculpture"
    CRAFT = "craft"
    OTHER = "other"


class SaleType(StrEnum):
    FIXED = "fixed"
    AUCTION = "auction"


class WorkStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    RESERVED = "reserved"
    SOLD = "sold"
    ENDED = "ended"
    WITHDRAWN = "withdrawn"
    HIDDEN = "hidden"


IS_ACTIVE = text("status = 'active'")


def build_sort_index(column_name: str) -> Index:
    """The trailing filter columns let a scan reject a work without reading its table row."""
    size_column_names = ["longer_side_cm", "width_cm", "height_cm"]
    filter_column_names = ["category", "region", "sale_type", "current_price", *size_column_names]
    return Index(
        f"ix_works_sort_{column_name}",
        column_name,
        "id",
        *(name for name in filter_column_names if name != column_name),
        postgresql_where=IS_ACTIVE,
    )


class Work(Base):
    __tablename__ = "works"
    __table_args__ = (
        CheckConstraint("price BETWEEN 1000 AND 100000000", name="price"),
        CheckConstraint("start_price BETWEEN 1000 AND 100000000", name="start_price"),
        CheckConstraint("min_increment BETWEEN 1000 AND 100000000", name="min_increment"),
        CheckConstraint("(highest_offer IS NULL) = (bid_count = 0)", name="bid_count"),
        CheckConstraint("cardinality(image_paths) <= 10", name="image_count"),
        Index(None, "seller_id", "status", "created_at", "id"),
        Index(None, "seller_id", "published_at", "id"),
        Index(None, "highest_bidder_id", postgresql_where=text("highest_bidder_id IS NOT NULL")),
        Index(None, "image_paths", postgresql_using="gin"),
        build_sort_index("published_at"),
        build_sort_index("current_price"),
        build_sort_index("available_until"),
        Index(
            "ix_works_filter",
            "category",
            "region",
            "published_at",
            "id",
            "current_price",
            postgresql_where=IS_ACTIVE,
        ),
        Index(None, "ends_at", "id", postgresql_where=IS_ACTIVE),
        Index(
            "ix_works_search",
            text("get_search_tokens(search_text)"),
            postgresql_using="gin",
            postgresql_where=IS_ACTIVE,
            postgresql_with={"gin_pending_list_limit": 512},
        ),
        Index("ix_works_announcement", "id", postgresql_where=text("is_announcement_pending")),
        Index("ix_works_price_drop", "id", postgresql_where=text("is_price_drop_pending")),
    )

    id: Mapped[PrimaryId]
    seller_id: Mapped[UserId]
    status: Mapped[WorkStatus] = mapped_column(
        LookupEnum(WorkStatus, **ENUM_OPTIONS), default=WorkStatus.DRAFT
    )
    created_at: Mapped[CreationTime]
    published_at: Mapped[datetime | None]

    # A draft needs only a title, so the other descriptive columns may be empty.
    title: Mapped[str]
    category: Mapped[Category | None] = mapped_column(LookupEnum(Category, **ENUM_OPTIONS))
    medium: Mapped[str] = mapped_column(default="")
    width_cm: Mapped[float | None]
    height_cm: Mapped[float | None]
    depth_cm: Mapped[float | None]
    year: Mapped[int | None]
    region: Mapped[Region | None] = mapped_column(LookupEnum(Region, **ENUM_OPTIONS))
    description: Mapped[str] = mapped_column(default="")
    image_paths: Mapped[list[str]] = mapped_column(default=list)
    colors: Mapped[list[str]] = mapped_column(default=list)

    sale_type: Mapped[SaleType] = mapped_column(
        LookupEnum(SaleType, **ENUM_OPTIONS), default=SaleType.FIXED
    )
    price: Mapped[int | None]
    start_price: Mapped[int | None]
    min_increment: Mapped[int | None]
    duration_days: Mapped[int | None]
    ends_at: Mapped[datetime | None]
    highest_offer: Mapped[int | None]
    highest_bidder_id: Mapped[UserId | None]
    highest_bidder_maximum: Mapped[int | None]
    bid_count: Mapped[int] = mapped_column(default=0)

    # Progress of the jobs that notify followers of a new work and savers of a lower price.
    is_announcement_pending: Mapped[bool] = mapped_column(default=False)
    last_announced_follower_id: Mapped[UUID | None]
    is_price_drop_pending: Mapped[bool] = mapped_column(default=False)

    current_price: Mapped[int | None] = mapped_column(
        Computed(
            "CASE sale_type WHEN 'fixed' THEN price ELSE coalesce(highest_offer, start_price) END",
            persisted=True,
        )
    )
    # Sorts fixed-price works after every auction. With one constant time for all of them, the
    # planner would estimate no rows after a cursor and sort the whole remainder.
    available_until: Mapped[datetime | None] = mapped_column(
        Computed(
            "coalesce(ends_at, timezone('UTC', timezone('UTC', published_at) + '1000 years'))",
            persisted=True,
        )
    )
    longer_side_cm: Mapped[float | None] = mapped_column(
        Computed("greatest(width_cm, height_cm)", persisted=True)
    )
    search_text: Mapped[str] = mapped_column(
        Computed(
            "lower(normalize(title || ' ' || medium || ' ' || description, NFKC))", persisted=True
        ),
        deferred=True,
    )
