"""Lets a client retry a request that creates a row, after its response was lost."""

from uuid import UUID, uuid4, uuid5

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

LOCK_ROW_ID = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("row_id"), 0)))


async def reserve_row_id(
    session: AsyncSession, user_id: UUID, scope: str, client_id: str | None
) -> UUID:
    """Return the same ID for the same `user_id`, `scope` and `client_id`, or else a random one.

    A concurrent retry waits until the caller's transaction ends, and so finds the caller's row.
    """
    if client_id is None:
        return uuid4()
    row_id = uuid5(user_id, f"{scope}/{client_id}")
    await session.execute(LOCK_ROW_ID, {"row_id": str(row_id)})
    return row_id
