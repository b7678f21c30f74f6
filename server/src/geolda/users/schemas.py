import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, computed_field

from geolda.media.schemas import THUMBNAIL_FILE_NAME, MediaPath, build_media_url
from geolda.models.region import Region
from geolda.models.user import Language, UserRole, UserStatus
from geolda.schemas import ApiModel, MultilineText, SingleLineText
from geolda.users import rules


def normalize_password(value: object) -> object:
    """Keyboards differ in Unicode composition. Spaces are significant, so nothing is trimmed."""
    return unicodedata.normalize("NFC", value) if isinstance(value, str) else value


DisplayName = Annotated[SingleLineText, Field(min_length=2, max_length=20)]
Bio = Annotated[MultilineText, Field(max_length=500)]
NewPassword = Annotated[
    str, Field(min_length=8, max_length=128), BeforeValidator(normalize_password)
]
EnteredPassword = Annotated[
    str, Field(min_length=1, max_length=128), BeforeValidator(normalize_password)
]


class AvatarOwner(ApiModel):
    avatar_path: str | None

    @computed_field
    def avatar_url(self) -> str | None:
        return build_media_url(self.avatar_path, THUMBNAIL_FILE_NAME) if self.avatar_path else None


class UserSummary(AvatarOwner):
    """What any user may see of another. A hidden or deleted user has no name and no avatar."""

    id: UUID
    display_name: str | None
    is_deleted: bool
    rating_avg: float | None
    rating_count: int


class CurrentUser(AvatarOwner):
    """The viewer's own account, the only schema with private fields."""

    id: UUID
    email: str
    display_name: str
    bio: str
    region: Region
    language: Language
    birth_year: int | None
    guardian_consent: bool
    consent_withdrawn_at: datetime | None
    is_artist: bool
    follower_count: int
    rating_avg: float | None
    rating_count: int
    role: UserRole
    status: UserStatus
    created_at: datetime

    @computed_field
    def is_browse_only(self) -> bool:
        return rules.is_browse_only(self.birth_year, self.guardian_consent)


class AuthResult(ApiModel):
    access_token: str
    refresh_token: str
    user: CurrentUser


class ProfileUpdate(ApiModel):
    """An omitted or null field keeps its value, but `avatarPath: null` removes the avatar."""

    display_name: DisplayName | None = None
    bio: Bio | None = None
    region: Region | None = None
    avatar_path: MediaPath | None = None
    is_artist: bool | None = None
    language: Language | None = None
