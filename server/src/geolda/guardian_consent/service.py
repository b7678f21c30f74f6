from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.service import request_account_closure
from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, InvalidFieldsError
from geolda.guardian_consent.emails import queue_consent_email
from geolda.guardian_consent.links import GuardianLink
from geolda.guardian_consent.schemas import GuardianContact
from geolda.models.guardian import Guardian
from geolda.models.user import User
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user
from geolda.settings import Settings
from geolda.users.queries import find_user_by_email
from geolda.users.rules import needs_guardian_consent
from geolda.users.schemas import CurrentUser


async def grant_consent(
    session: AsyncSession, settings: Settings, user: User, guardian_email: str | None
) -> None:
    if guardian_email is None or guardian_email == user.email:
        raise InvalidFieldsError({"guardianEmail": "is required and must differ from email"})
    user.guardian_consent = True
    user.guardian_email = guardian_email
    await session.execute(
        insert(Guardian).values(minor_id=user.id, email=guardian_email).on_conflict_do_nothing()
    )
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


async def recompute_consent(session: AsyncSession, minor: User) -> None:
    """Consent holds while `minor`, which is locked, has a guardian and none has withdrawn."""
    guardians = (
        await session.scalars(
            select(Guardian)
            .filter_by(minor_id=minor.id)
            .order_by(Guardian.created_at)
            .execution_options(populate_existing=True)
        )
    ).all()
    is_withdrawn = any(guardian.has_withdrawn for guardian in guardians)
    has_consent = bool(guardians) and not is_withdrawn
    if minor.guardian_consent and not has_consent:
        request_account_closure(minor)
    minor.guardian_consent = has_consent
    withdrawn_at = minor.consent_withdrawn_at or get_current_time()
    minor.consent_withdrawn_at = withdrawn_at if is_withdrawn else None
    if minor.guardian_email not in {guardian.email for guardian in guardians}:
        minor.guardian_email = guardians[-1].email if guardians else None
    # This event also makes the app refetch GET /me.
    publish_to_user(session, minor.id, BadgeUpdateEvent())


async def set_withdrawal(session: AsyncSession, link: GuardianLink, *, has_withdrawn: bool) -> None:
    minor = await lock_row(session, User, link.minor.id)
    await session.execute(
        update(Guardian)
        .filter_by(minor_id=minor.id, email=link.guardian.email)
        .values(has_withdrawn=has_withdrawn)
    )
    await recompute_consent(session, minor)


async def remove_guardian(session: AsyncSession, minor_email: str, guardian_email: str) -> None:
    """Invalidate the links of a mistyped address, and undo its withdrawal."""
    user = await find_user_by_email(session, minor_email)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"no account has email={minor_email}")
    minor = await lock_row(session, User, user.id)
    guardian = await session.get(Guardian, {"minor_id": minor.id, "email": guardian_email})
    if guardian is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"the account has no guardian_email={guardian_email}")
    await session.delete(guardian)
    await recompute_consent(session, minor)
