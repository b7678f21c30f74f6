"""The emailed link with which a guardian withdraws or restores consent."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.link_tokens import create_link_token, decode_link_token
from geolda.models.guardian import Guardian
from geolda.models.user import User, UserStatus
from geolda.settings import Settings
from geolda.users.rules import needs_guardian_consent

LINK_TOKEN_AUDIENCE = "guardianConsent"


@dataclass(frozen=True)
class GuardianLink:
    minor: User
    guardian: Guardian


def build_guardian_url(settings: Settings, minor_id: UUID, recipient: str) -> str:
    # The link is the guardian's only access, and they may need it years later.
    token = create_link_token(
        settings, LINK_TOKEN_AUDIENCE, minor_id, lifetime=None, email=recipient
    )
    return f"{settings.public_url}/guardian-consent?token={token}"


async def find_guardian_link(
    session: AsyncSession, settings: Settings, token: str
) -> GuardianLink | None:
    """Return None if `token` is invalid, its minor or guardian is gone, or no consent is needed."""
    claims = decode_link_token(settings, LINK_TOKEN_AUDIENCE, token)
    if claims is None:
        return None
    user = await session.get(User, UUID(claims["sub"]))
    if user is None or user.status is UserStatus.DELETION_REQUESTED:
        return None
    if not needs_guardian_consent(user.birth_year):
        return None
    email = claims.get("email")
    is_recipient = Guardian.email == email if email else Guardian.has_link_without_email
    guardian = await session.scalar(
        select(Guardian).filter_by(minor_id=user.id).where(is_recipient)
    )
    return None if guardian is None else GuardianLink(user, guardian)
