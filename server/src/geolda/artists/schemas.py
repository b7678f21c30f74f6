from datetime import datetime
from uuid import UUID

from geolda.models.region import Region
from geolda.users.schemas import AvatarOwner
from geolda.works.schemas import WorkSummary


class ArtistSummary(AvatarOwner):
    id: UUID
    display_name: str
    region: Region
    follower_count: int
    rating_avg: float | None
    rating_count: int
    is_following: bool


class ArtistWithLatestWork(ArtistSummary):
    latest_work: WorkSummary | None


class ArtistProfile(ArtistWithLatestWork):
    """Every active user has a profile, because buyers are rated too."""

    bio: str
    is_artist: bool
    work_count: int
    created_at: datetime
