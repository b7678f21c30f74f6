"""The emailed link with which a guardian withdraws or restores consent."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.link_tokens import create_link_token, decode_link_token
from geolda.models.user import User, UserStatus
from geolda.settings import Settings
from geolda.users.rules import needs_guardian_consent

LINK_TOKEN_AUDIENCE = "guardianConsent"


@dataclass(frozen=True)
class GuardianLink:
    minor: User
    # None for a token without an email claim, which was only ever sent to a minor's first guardian.
    recipient: str | None

    def can_restore_consent(self) -> bool:
        """While consent is withdrawn, `guardian_email` is the recipient who withdrew it."""
        return self.recipient in (None, self.minor.guardian_email)


def build_guardian_url(settings: Settings, minor_id: UUID, recipient: str) -> str:
    # The link is the guardian's only access, and they may need it years later.
    token = create_link_token(
        settings, LINK_TOKEN_AUDIENCE, minor_id, lifetime=None, email=recipient
    )
    return f"{settings.public_url}/guardian-consent?token={token}"


async def find_guardian_link(
    session: AsyncSession, settings: Settings, token: str
) -> GuardianLink | None:
    """Return None if `token` is invalid, or its user is deleted or no longer needs consent."""
    claims = decode_link_token(settings, LINK_TOKEN_AUDIENCE, token)
    if claims is None:
        return None
    user = await session.get(User, UUID(claims["sub"]))
    if user is None or user.status is UserStatus.DELETION_REQUESTED:
        return None
    if not needs_guardian_consent(user.birth_year):
        return None
    return GuardianLink(user, claims.get("email"))
