from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, NotFoundError
from geolda.models.saved_work import SavedWork
from geolda.models.user import User
from geolda.saved_works.queries import (
    SELECT_OTHER_SAVED_WORK_COUNT,
    SELECT_PUBLIC_WORK_ID,
    SELECT_SAVED_WORK_IDS,
)
from geolda.saved_works.schemas import SavedWorkIds

# The app loads every saved ID in one response.
MAXIMUM_SAVED_WORK_COUNT = 1_000


async def get_saved_work_ids(session: AsyncSession, user_id: UUID) -> SavedWorkIds:
    work_ids = await session.scalars(SELECT_SAVED_WORK_IDS, {"user_id": user_id})
    return SavedWorkIds(work_ids=list(work_ids))


async def save_work(session: AsyncSession, user_id: UUID, work_id: UUID) -> None:
    parameters = {"user_id": user_id, "work_id": work_id}
    if await session.scalar(SELECT_PUBLIC_WORK_ID, parameters) is None:
        raise NotFoundError("Work", work_id)
    # Serializes the user's saves, so that concurrent ones cannot exceed the limit.
    await lock_row(session, User, user_id)
    saved_count = (await session.execute(SELECT_OTHER_SAVED_WORK_COUNT, parameters)).scalar_one()
    if saved_count >= MAXIMUM_SAVED_WORK_COUNT:
        raise ApiError(
            ErrorCode.SAVED_WORK_LIMIT_REACHED,
            f"user_id={user_id} has reached the limit of {MAXIMUM_SAVED_WORK_COUNT} saved works",
        )
    await session.execute(insert(SavedWork).values(parameters).on_conflict_do_nothing())


async def unsave_work(session: AsyncSession, user_id: UUID, work_id: UUID) -> None:
    await session.execute(
        delete(SavedWork).where(SavedWork.user_id == user_id, SavedWork.work_id == work_id)
    )
