"""Creates, checks and consumes the emailed single-use codes."""

import hmac
import secrets
import string
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import Database
from geolda.errors import ApiError, ErrorCode
from geolda.models.password_reset_code import PasswordResetCode
from geolda.models.user import User
from geolda.passwords.schemas import RESET_CODE_LENGTH
from geolda.settings import Settings
from geolda.users.rules import CAN_SIGN_IN

RESET_CODE_LIFETIME_MINUTES = 15
MAXIMUM_ATTEMPT_COUNT = 5


class InvalidResetCodeError(ApiError):
    """One error for every cause, so that it does not reveal whether an email is registered."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_RESET_CODE, "code is incorrect, expired or already used")


def hash_reset_code(settings: Settings, user_id: UUID, code: str) -> str:
    """The hash is keyed, because a plain hash of so few digits can be reversed by enumeration."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"passwordReset:{user_id}:{code}".encode(), "sha256").hex()


async def create_reset_code(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    values = {
        "code_hash": hash_reset_code(settings, user_id, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(PasswordResetCode)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[PasswordResetCode.user_id], set_=values)
    )
    return code


async def verify_reset_code(
    database: Database, settings: Settings, email: str, code: str
) -> PasswordResetCode:
    """Count the attempt outside the request's transaction, which a wrong code rolls back."""
    async with database.open_autocommit_session() as session:
        reset_code = await session.scalar(
            update(PasswordResetCode)
            .where(
                PasswordResetCode.user_id == User.id,
                User.email == email,
                CAN_SIGN_IN,
                PasswordResetCode.attempt_count < MAXIMUM_ATTEMPT_COUNT,
                PasswordResetCode.expires_at > get_current_time(),
            )
            .values(attempt_count=PasswordResetCode.attempt_count + 1)
            .returning(PasswordResetCode)
        )
    if reset_code is None or not hmac.compare_digest(
        reset_code.code_hash, hash_reset_code(settings, reset_code.user_id, code)
    ):
        raise InvalidResetCodeError
    return reset_code


async def consume_reset_code(session: AsyncSession, reset_code: PasswordResetCode) -> None:
    """Delete a verified code. Of two concurrent requests, only one finds the row."""
    deleted_user_id = await session.scalar(
        delete(PasswordResetCode)
        .filter_by(user_id=reset_code.user_id, code_hash=reset_code.code_hash)
        .returning(PasswordResetCode.user_id)
    )
    if deleted_user_id is None:
        raise InvalidResetCodeError
