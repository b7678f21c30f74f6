"""Checks a password against an account."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import Database
from geolda.models.user import User
from geolda.users.password_hashing import verify_password
from geolda.users.rules import CAN_SIGN_IN


async def lock_user_by_password(
    session: AsyncSession, database: Database, user_condition: ColumnElement[bool], password: str
) -> User | None:
    """Return the locked user, or None if no account matches `user_condition` and `password`."""
    # Hashing is slow, so neither a connection nor a row lock is held while it runs.
    async with database.open_autocommit_session() as read_session:
        password_hash = await read_session.scalar(select(User.password_hash).where(user_condition))
    if not await verify_password(password, password_hash):
        return None
    # Recheck password_hash under the lock: a concurrent reset may have replaced it.
    return await session.scalar(
        select(User)
        .where(user_condition, CAN_SIGN_IN, User.password_hash == password_hash)
        .with_for_update(key_share=True)
    )
