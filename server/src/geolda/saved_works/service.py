from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.errors import NotFoundError
from geolda.models.saved_work import SavedWork
from geolda.models.user import User
from geolda.models.work import Work
from geolda.saved_works.schemas import SavedWorkIds
from geolda.works.queries import IS_WORK_PUBLIC


async def get_saved_work_ids(session: AsyncSession, user_id: UUID) -> SavedWorkIds:
    work_ids = await session.scalars(select(SavedWork.work_id).where(SavedWork.user_id == user_id))
    return SavedWorkIds(work_ids=list(work_ids))


async def save_work(session: AsyncSession, user_id: UUID, work_id: UUID) -> None:
    public_work_id = await session.scalar(
        select(Work.id).where(Work.id == work_id, User.id == Work.seller_id, IS_WORK_PUBLIC)
    )
    if public_work_id is None:
        raise NotFoundError("Work", work_id)
    await session.execute(
        insert(SavedWork).values(user_id=user_id, work_id=work_id).on_conflict_do_nothing()
    )


async def unsave_work(session: AsyncSession, user_id: UUID, work_id: UUID) -> None:
    await session.execute(
        delete(SavedWork).where(SavedWork.user_id == user_id, SavedWork.work_id == work_id)
    )
