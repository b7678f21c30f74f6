from sqlalchemy.ext.asyncio import AsyncSession

from geolda.errors import InvalidFieldsError
from geolda.models.user import User
from geolda.settings import Settings


async def grant_consent(
    session: AsyncSession, settings: Settings, user: User, guardian_email: str | None
) -> None:
    if guardian_email is None or guardian_email == user.email:
        raise InvalidFieldsError({"guardianEmail": "is required and must differ from email"})
    user.guardian_consent = True
    user.guardian_email = guardian_email
