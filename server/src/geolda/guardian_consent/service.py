from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.service import request_account_closure
from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, InvalidFieldsError
from geolda.guardian_consent.emails import queue_consent_email
from geolda.guardian_consent.links import GuardianLink
from geolda.guardian_consent.schemas import GuardianContact
from geolda.models.user import User
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user
from geolda.settings import Settings
from geolda.users.rules import needs_guardian_consent
from geolda.users.schemas import CurrentUser


async def grant_consent(
    session: AsyncSession, settings: Settings, user: User, guardian_email: str | None
) -> None:
    if guardian_email is None or guardian_email == user.email:
        raise InvalidFieldsError({"guardianEmail": "is required and must differ from email"})
    user.guardian_consent = True
    user.guardian_email = guardian_email
    queue_consent_email(session, settings, user, guardian_email)


async def add_consent(
    session: AsyncSession, settings: Settings, user_id: UUID, guardian_email: str
) -> CurrentUser:
    """Grant consent, or replace the guardian's email. Links that were sent earlier stay valid."""
    user = await lock_row(session, User, user_id)
    if not needs_guardian_consent(user.birth_year):
        raise ApiError(ErrorCode.INVALID_STATE, f"user_id={user_id} needs no consent")
    if user.consent_withdrawn_at is not None:
        raise ApiError(
            ErrorCode.CONSENT_WITHDRAWN,
            f"only the guardian can restore the withdrawn consent of user_id={user_id}",
        )
    await grant_consent(session, settings, user, guardian_email)
    return CurrentUser.model_validate(user)


async def get_guardian_contact(session: AsyncSession, user_id: UUID) -> GuardianContact:
    user = await session.get_one(User, user_id)
    is_minor = needs_guardian_consent(user.birth_year)
    return GuardianContact(guardian_email=user.guardian_email if is_minor else None)


def set_consent(session: AsyncSession, minor: User, *, has_consent: bool) -> None:
    minor.guardian_consent = has_consent
    minor.consent_withdrawn_at = None if has_consent else get_current_time()
    # This event also makes the app refetch GET /me.
    publish_to_user(session, minor.id, BadgeUpdateEvent())


async def withdraw_consent(session: AsyncSession, link: GuardianLink) -> None:
    minor = await lock_row(session, User, link.minor.id)
    # A second withdrawal must not pass the right to restore consent to another recipient.
    if minor.consent_withdrawn_at is None:
        minor.guardian_email = link.recipient
        set_consent(session, minor, has_consent=False)
        request_account_closure(minor)


async def restore_consent(session: AsyncSession, link: GuardianLink) -> None:
    minor = await lock_row(session, User, link.minor.id)
    if link.can_restore_consent():
        set_consent(session, minor, has_consent=True)
