from uuid import UUID

from sqlalchemy import bindparam, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.listings.schemas import ListingCounts, ListingGroup, ListingSummary
from geolda.models.transaction import Transaction, TransactionState
from geolda.models.work import Work, WorkStatus
from geolda.pagination import Page, PagedQuery
from geolda.works.queries import SELECT_WORK_SUMMARIES
from geolda.works.text_search import build_pattern_condition, build_text_parameters

STATUSES_BY_GROUP = {
    ListingGroup.DRAFT: [WorkStatus.DRAFT],
    ListingGroup.ACTIVE: [WorkStatus.ACTIVE, WorkStatus.RESERVED],
    ListingGroup.SOLD: [WorkStatus.SOLD],
    ListingGroup.ENDED: [WorkStatus.ENDED, WorkStatus.WITHDRAWN, WorkStatus.HIDDEN],
}

IS_SELLER_WORK = Work.seller_id == bindparam("seller_id")
HAS_MATCHING_TITLE = build_pattern_condition(func.lower(func.normalize(Work.title, text("NFKC"))))
OPEN_REQUEST_COUNT = select(func.count()).where(
    Transaction.work_id == Work.id, Transaction.state == TransactionState.REQUESTED
)

SELECT_LISTINGS = SELECT_WORK_SUMMARIES.add_columns(
    OPEN_REQUEST_COUNT.label("open_request_count")
).where(IS_SELLER_WORK, Work.status.in_(bindparam("statuses")))
LISTING_SORT_KEY = (func.coalesce(Work.published_at, Work.created_at), Work.id)
LISTINGS = PagedQuery(Page[ListingSummary], SELECT_LISTINGS, LISTING_SORT_KEY)
MATCHING_LISTINGS = PagedQuery(
    Page[ListingSummary], SELECT_LISTINGS.where(HAS_MATCHING_TITLE), LISTING_SORT_KEY
)

SELECT_LISTING_COUNTS = select(
    *(
        func.count().filter(Work.status.in_(statuses)).label(group.value)
        for group, statuses in STATUSES_BY_GROUP.items()
    )
).where(IS_SELLER_WORK)


async def list_listings(
    session: AsyncSession,
    seller_id: UUID,
    group: ListingGroup,
    query: str | None,
    cursor: str | None,
) -> Page[ListingSummary]:
    parameters = {"seller_id": seller_id, "statuses": STATUSES_BY_GROUP[group]}
    if not query:
        return await LISTINGS.fetch_page(session, cursor, **parameters)
    text_parameters = build_text_parameters(query)
    return await MATCHING_LISTINGS.fetch_page(session, cursor, **parameters, **text_parameters)


async def count_listings(session: AsyncSession, seller_id: UUID) -> ListingCounts:
    result = await session.execute(SELECT_LISTING_COUNTS, {"seller_id": seller_id})
    return ListingCounts.model_validate(result.one())
