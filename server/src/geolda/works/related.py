from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.errors import NotFoundError
from geolda.models.user import User
from geolda.models.work import Work
from geolda.pagination import Page, PagedQuery
from geolda.works.queries import IS_WORK_PUBLIC, SELECT_ACTIVE_WORKS
from geolda.works.schemas import WorkSummary

SELECT_SOURCE_WORK = (
    select(Work.seller_id, Work.category, Work.colors)
    .join_from(Work, User, User.id == Work.seller_id)
    .where(Work.id == bindparam("work_id"), IS_WORK_PUBLIC)
)

RELATED_WORKS = PagedQuery(
    Page[WorkSummary],
    SELECT_ACTIVE_WORKS.where(
        Work.seller_id != bindparam("seller_id"),
        Work.category == bindparam("category"),
        Work.colors.overlap(bindparam("colors")),
    ),
    sort_key=[Work.published_at, Work.id],
    page_size=10,
)


async def find_related_works(
    session: AsyncSession, work_id: UUID, cursor: str | None
) -> Page[WorkSummary]:
    """Return other artists' active works that share the category and at least one color."""
    source_work = (await session.execute(SELECT_SOURCE_WORK, {"work_id": work_id})).one_or_none()
    if source_work is None:
        raise NotFoundError("Work", work_id)
    if not source_work.colors:
        # The query would scan the whole category without a match.
        return Page[WorkSummary](items=[], next_cursor=None)
    return await RELATED_WORKS.fetch_page(session, cursor, **source_work._asdict())
