from typing import Annotated

from pydantic import AfterValidator, Field

from geolda.models.region import Region
from geolda.models.user import Language
from geolda.schemas import ApiModel, Email, reject_future_year
from geolda.users.schemas import DisplayName, EnteredPassword, NewPassword

BirthYear = Annotated[int, Field(ge=1900), AfterValidator(reject_future_year)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    region: Region
    language: Language = Language.KOREAN
    birth_year: BirthYear | None = None
    guardian_consent: bool = False
    guardian_email: Email | None = None


class SignInRequest(ApiModel):
    email: Email
    password: EnteredPassword


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, Field(max_length=200)]
