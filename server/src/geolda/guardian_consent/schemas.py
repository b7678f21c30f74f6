from typing import Literal

from geolda.schemas import ApiModel, Email


class GuardianConsentRequest(ApiModel):
    guardian_consent: Literal[True]
    guardian_email: Email


class GuardianContact(ApiModel):
    """`guardianEmail` is null if none is stored, or if the viewer needs no consent."""

    guardian_email: str | None
