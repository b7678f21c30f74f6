from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.link_tokens import find_token_owner
from geolda.account_closure.service import request_account_closure
from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, InvalidFieldsError
from geolda.guardian_consent.emails import LINK_TOKEN_AUDIENCE, queue_consent_email
from geolda.models.user import User, UserStatus
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user
from geolda.settings import Settings
from geolda.users.rules import is_browse_only, needs_guardian_consent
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
    user = await lock_row(session, User, user_id)
    if not is_browse_only(user.birth_year, user.guardian_consent):
        raise ApiError(ErrorCode.INVALID_STATE, f"user_id={user_id} has or needs no consent")
    if user.consent_withdrawn_at is not None:
        raise ApiError(
            ErrorCode.CONSENT_WITHDRAWN,
            f"only the guardian can restore the withdrawn consent of user_id={user_id}",
        )
    await grant_consent(session, settings, user, guardian_email)
    return CurrentUser.model_validate(user)


async def find_minor(session: AsyncSession, settings: Settings, token: str) -> User | None:
    """Return the user of an emailed token, unless they are deleted or no longer need consent."""
    user = await find_token_owner(session, settings, LINK_TOKEN_AUDIENCE, token)
    if user is None or user.status is UserStatus.DELETION_REQUESTED:
        return None
    return user if needs_guardian_consent(user.birth_year) else None


async def set_consent_by_guardian(
    session: AsyncSession, settings: Settings, token: str, *, has_consent: bool
) -> User | None:
    """Return the updated user, or None if find_minor() rejects `token`."""
    minor = await find_minor(session, settings, token)
    if minor is None:
        return None
    user = await lock_row(session, User, minor.id)
    user.guardian_consent = has_consent
    user.consent_withdrawn_at = None if has_consent else get_current_time()
    if not has_consent:
        request_account_closure(user)
    # This event also makes the app refetch GET /me.
    publish_to_user(session, user.id, BadgeUpdateEvent())
    return user
