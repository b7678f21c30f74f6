from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import Database, lock_row
from geolda.errors import ApiError, ErrorCode
from geolda.models.password_reset_code import PasswordResetCode
from geolda.models.refresh_token import RefreshToken
from geolda.models.user import User
from geolda.passwords.reset_codes import consume_reset_code, create_reset_code, verify_reset_code
from geolda.passwords.reset_email import queue_reset_email
from geolda.passwords.schemas import PasswordChangeRequest, PasswordResetRequest
from geolda.settings import Settings
from geolda.users.authentication import Viewer
from geolda.users.credentials import lock_user_by_password
from geolda.users.password_hashing import hash_password
from geolda.users.queries import find_user_by_email
from geolda.users.schemas import AuthResult
from geolda.users.tokens import issue_tokens, revoke_refresh_tokens


async def request_reset_code(session: AsyncSession, settings: Settings, email: str) -> None:
    """Succeed for an unregistered email too, so that the response does not reveal an account."""
    user = await find_user_by_email(session, email)
    if user is not None:
        code = await create_reset_code(session, settings, user.id)
        queue_reset_email(session, email, user.language, code)


async def reset_password(
    session: AsyncSession, database: Database, settings: Settings, request: PasswordResetRequest
) -> AuthResult:
    """Sign every device out, and the calling device in."""
    reset_code = await verify_reset_code(database, settings, request.email, request.code)
    password_hash = await hash_password(request.new_password)
    user = await lock_row(session, User, reset_code.user_id)
    await consume_reset_code(session, reset_code)
    user.password_hash = password_hash
    await revoke_refresh_tokens(session, RefreshToken.user_id == user.id)
    return issue_tokens(session, settings, user)


async def change_password(
    session: AsyncSession, database: Database, viewer: Viewer, request: PasswordChangeRequest
) -> None:
    """Sign every device out except the calling one."""
    password_hash = await hash_password(request.new_password)
    user = await lock_user_by_password(
        session, database, User.id == viewer.id, request.current_password
    )
    if user is None:
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword is incorrect")
    user.password_hash = password_hash
    await session.execute(delete(PasswordResetCode).filter_by(user_id=user.id))
    await revoke_refresh_tokens(
        session, RefreshToken.user_id == user.id, RefreshToken.id != viewer.refresh_token_id
    )
