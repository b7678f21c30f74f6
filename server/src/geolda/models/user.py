from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Computed, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, PrimaryId
from geolda.models.region import Region

IS_ACTIVE_ARTIST = text("is_artist AND status = 'active'")


class UserRole(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class UserStatus(StrEnum):
    ACTIVE = "active"
    HIDDEN = "hidden"
    DELETION_REQUESTED = "deletionRequested"


class Language(StrEnum):
    ENGLISH = "en"
    KOREAN = "ko"


class User(Base):
    """An account. A purge empties the row but keeps it, because transactions reference it."""

    __tablename__ = "users"
    # An UPDATE returns rating_avg instead of expiring it, since an async session cannot lazy-load.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012
    __table_args__ = (
        CheckConstraint("follower_count >= 0", name="follower_count"),
        CheckConstraint("rating_sum BETWEEN rating_count AND rating_count * 5", name="rating_sum"),
        CheckConstraint("(email IS NULL) = (purged_at IS NOT NULL)", name="email_until_purged"),
        Index(
            "ix_users_popular",
            "follower_count",
            "recent_sale_count",
            "id",
            postgresql_where=IS_ACTIVE_ARTIST,
        ),
        Index(
            "ix_users_search",
            text("get_search_tokens(search_text)"),
            postgresql_using="gin",
            postgresql_where=IS_ACTIVE_ARTIST,
        ),
        Index(None, "avatar_path", postgresql_where=text("avatar_path IS NOT NULL")),
        Index(
            None, "closure_requested_at", postgresql_where=text("closure_requested_at IS NOT NULL")
        ),
        Index(
            None,
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND purged_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryId]
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    bio: Mapped[str] = mapped_column(default="")
    region: Mapped[Region | None]
    avatar_path: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.KOREAN)
    is_artist: Mapped[bool] = mapped_column(default=False)
    role: Mapped[UserRole] = mapped_column(default=UserRole.MEMBER)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    disabled_push_categories: Mapped[list[str]] = mapped_column(default=list)
    # Every notification created up to this time is read, whatever its own read_at.
    notifications_read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    search_text: Mapped[str] = mapped_column(
        Computed("lower(normalize(display_name, NFKC))", persisted=True), deferred=True
    )

    birth_year: Mapped[int | None]
    guardian_consent: Mapped[bool] = mapped_column(default=False)
    guardian_email: Mapped[str | None]
    consent_withdrawn_at: Mapped[datetime | None]

    follower_count: Mapped[int] = mapped_column(default=0)
    # Works sold in the last 30 days, the tie-breaker of the popular artists ranking.
    recent_sale_count: Mapped[int] = mapped_column(default=0)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    rating_avg: Mapped[float | None] = mapped_column(
        Computed(
            "rating_sum::double precision / nullif(rating_count, 0)::double precision",
            persisted=True,
        )
    )

    # Set while the account closure job has open activity of this user to close.
    closure_requested_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]
