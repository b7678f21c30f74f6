import re
from typing import Annotated

from pydantic import BeforeValidator, Field

from geolda.schemas import ApiModel, Email, normalize_identifier
from geolda.users.schemas import EnteredPassword, NewPassword

RESET_CODE_LENGTH = 6


def normalize_reset_code(value: object) -> str:
    """Accept a code with full-width digits, spaces or hyphens."""
    return re.sub("[ -]", "", normalize_identifier(value))


ResetCode = Annotated[
    str, Field(pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$"), BeforeValidator(normalize_reset_code)
]


class ResetCodeRequest(ApiModel):
    email: Email


class PasswordResetRequest(ApiModel):
    email: Email
    code: ResetCode
    new_password: NewPassword


class PasswordChangeRequest(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword
