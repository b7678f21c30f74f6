from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from geolda.clock import get_current_time
from geolda.database import Database
from geolda.media.storage import delete_media_files
from geolda.models.commission import Commission
from geolda.models.media import Media
from geolda.models.message import Message
from geolda.models.report import Report
from geolda.models.user import User
from geolda.models.work import Work
from geolda.scheduler import process_due_items
from geolda.settings import Settings

RETENTION_PERIOD = timedelta(days=1)
BATCH_SIZE = 2_000


def select_is_listed_in(paths: InstrumentedAttribute[list[str]]) -> ColumnElement[bool]:
    # Under EXISTS the planner expects an early match and scans the table instead of its GIN index.
    return select(func.count()).where(paths.contains(array([Media.path]))).scalar_subquery() > 0


LAST_USE_TIME = func.coalesce(Media.referenced_at, Media.created_at)
IS_REFERENCED = or_(
    select_is_listed_in(Work.image_paths),
    exists().where(User.avatar_path == Media.path),
    exists().where(Message.image_path == Media.path),
    select_is_listed_in(Commission.ref_image_paths),
    select_is_listed_in(Report.snapshot_image_paths),
)


async def delete_media_if_unreferenced(
    settings: Settings, session: AsyncSession, path: str
) -> None:
    # FOR UPDATE, because claim_row()'s lock does not conflict with require_owned_media()'s.
    media = await session.get(Media, path, with_for_update={"skip_locked": True})
    if media and await session.scalar(select(Media.path).where(Media.path == path, ~IS_REFERENCED)):
        await session.delete(media)
        await delete_media_files(settings, path)


async def delete_unreferenced_media(database: Database, settings: Settings) -> None:
    """Check each image once a day, so that a run's cost does not grow with the table."""
    current_time = get_current_time()
    due_paths = (
        select(Media.path)
        .where(current_time - RETENTION_PERIOD >= LAST_USE_TIME)
        .order_by(LAST_USE_TIME)
        .limit(BATCH_SIZE)
    )
    async with database.begin_transaction() as session:
        claimed = await session.scalars(due_paths.with_for_update(key_share=True, skip_locked=True))
        is_in_batch = Media.path.in_(claimed.all())
        await session.execute(
            update(Media).where(is_in_batch, IS_REFERENCED).values(referenced_at=current_time)
        )
    await process_due_items(
        database,
        select(Media.path).where(is_in_batch, current_time > LAST_USE_TIME),
        partial(delete_media_if_unreferenced, settings),
    )
