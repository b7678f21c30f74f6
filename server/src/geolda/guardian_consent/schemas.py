from typing import Literal

from geolda.schemas import ApiModel, Email


class GuardianConsentRequest(ApiModel):
    guardian_consent: Literal[True]
    guardian_email: Email
