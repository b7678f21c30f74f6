from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.listings.schemas import ListingCounts, ListingGroup
from geolda.models.work import Work, WorkStatus
from geolda.pagination import Page, PagedQuery
from geolda.works.queries import SELECT_WORK_SUMMARIES
from geolda.works.schemas import WorkSummary

STATUSES_BY_GROUP = {
    ListingGroup.DRAFT: [WorkStatus.DRAFT],
    ListingGroup.ACTIVE: [WorkStatus.ACTIVE, WorkStatus.RESERVED],
    ListingGroup.SOLD: [WorkStatus.SOLD],
    ListingGroup.ENDED: [WorkStatus.ENDED, WorkStatus.WITHDRAWN, WorkStatus.HIDDEN],
}

IS_SELLER_WORK = Work.seller_id == bindparam("seller_id")

LISTINGS = PagedQuery(
    Page[WorkSummary],
    SELECT_WORK_SUMMARIES.where(IS_SELLER_WORK, Work.status.in_(bindparam("statuses"))),
    [func.coalesce(Work.published_at, Work.created_at), Work.id],
)

SELECT_LISTING_COUNTS = select(
    *(
        func.count().filter(Work.status.in_(statuses)).label(group.value)
        for group, statuses in STATUSES_BY_GROUP.items()
    )
).where(IS_SELLER_WORK)


async def list_listings(
    session: AsyncSession, seller_id: UUID, group: ListingGroup, cursor: str | None
) -> Page[WorkSummary]:
    statuses = STATUSES_BY_GROUP[group]
    return await LISTINGS.fetch_page(session, cursor, seller_id=seller_id, statuses=statuses)


async def count_listings(session: AsyncSession, seller_id: UUID) -> ListingCounts:
    result = await session.execute(SELECT_LISTING_COUNTS, {"seller_id": seller_id})
    return ListingCounts.model_validate(result.one())
