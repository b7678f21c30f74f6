"""Who may sign in, who needs guardian consent, and who may therefore only browse."""

from sqlalchemy import Integer, and_, bindparam, or_

from geolda.clock import get_korean_date
from geolda.models.user import User, UserStatus

CONSENT_AGE = 14

CAN_SIGN_IN = User.status != UserStatus.DELETION_REQUESTED


def get_earliest_minor_birth_year() -> int:
    """A birth year cannot distinguish 13 from 14, so the year of the 14th birthday is included."""
    return get_korean_date().year - CONSENT_AGE


def needs_guardian_consent(birth_year: int | None) -> bool:
    return birth_year is not None and birth_year >= get_earliest_minor_birth_year()


def is_browse_only(birth_year: int | None, guardian_consent: bool) -> bool:
    return needs_guardian_consent(birth_year) and not guardian_consent


def can_trade(user: User) -> bool:
    is_active = user.status is UserStatus.ACTIVE
    return is_active and not is_browse_only(user.birth_year, user.guardian_consent)


# can_trade() as a SQL condition on the users table.
CAN_TRADE = and_(
    User.status == UserStatus.ACTIVE,
    or_(
        User.guardian_consent,
        User.birth_year.is_(None),
        User.birth_year < bindparam(None, callable_=get_earliest_minor_birth_year, type_=Integer),
    ),
)
