from functools import lru_cache

from sqlalchemy import ColumnElement, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from geolda.models.work import Work, WorkStatus
from geolda.pagination import Page, PagedQuery
from geolda.works.queries import SELECT_ACTIVE_WORKS
from geolda.works.schemas import SizePreset, WorkSearch, WorkSort, WorkSummary
from geolda.works.text_search import build_text_conditions, build_text_parameters

CONDITION_BY_PARAMETER = {
    "category": Work.category == bindparam("category"),
    "region": Work.region == bindparam("region"),
    "sale_type": Work.sale_type == bindparam("sale_type"),
    "min_price": Work.current_price >= bindparam("min_price"),
    "max_price": Work.current_price <= bindparam("max_price"),
    "color": bindparam("color") == any_(Work.colors),
    "max_width_cm": Work.width_cm <= bindparam("max_width_cm"),
    "max_height_cm": Work.height_cm <= bindparam("max_height_cm"),
    "exclusive_min_side_cm": Work.longer_side_cm > bindparam("exclusive_min_side_cm"),
    "max_side_cm": Work.longer_side_cm <= bindparam("max_side_cm"),
    **build_text_conditions(Work.search_text),
}

PARAMETERS_BY_SIZE = {
    SizePreset.SMALL: {"max_side_cm": 40},
    SizePreset.MEDIUM: {"exclusive_min_side_cm": 40, "max_side_cm": 100},
    SizePreset.LARGE: {"exclusive_min_side_cm": 100},
}

COLUMN_BY_SORT = {
    WorkSort.NEWEST: Work.published_at,
    WorkSort.PRICE_ASCENDING: Work.current_price,
    WorkSort.PRICE_DESCENDING: Work.current_price,
    WorkSort.ENDING_SOON: Work.available_until,
}
DESCENDING_SORTS = (WorkSort.NEWEST, WorkSort.PRICE_DESCENDING)
SCAN_WINDOW_SIZE = 3_000


def build_window_condition(sort: WorkSort) -> ColumnElement[bool]:
    """Match the first SCAN_WINDOW_SIZE active works in sort order, or none if there are fewer."""
    work = aliased(Work)
    column = getattr(work, COLUMN_BY_SORT[sort].key)
    first_value = (
        select(column)
        .where(work.status == WorkStatus.ACTIVE)
        .order_by(column.desc() if sort in DESCENDING_SORTS else column)
        .limit(1)
    )
    bounds = [first_value, first_value.offset(SCAN_WINDOW_SIZE)]
    lower_bound, upper_bound = reversed(bounds) if sort in DESCENDING_SORTS else bounds
    return COLUMN_BY_SORT[sort].between(
        lower_bound.scalar_subquery(), upper_bound.scalar_subquery()
    )


@lru_cache(maxsize=256)
def build_search_query(
    sort: WorkSort, parameter_names: tuple[str, ...], is_window_scan: bool = False
) -> PagedQuery[WorkSummary]:
    """Requests with the same sort and filter names share a statement, whatever their values."""
    conditions = {name: CONDITION_BY_PARAMETER[name] for name in parameter_names}
    if is_window_scan:
        conditions["search_tokens"] = build_window_condition(sort)
    return PagedQuery(
        Page[WorkSummary],
        SELECT_ACTIVE_WORKS.where(*conditions.values()),
        sort_key=[COLUMN_BY_SORT[sort], Work.id],
        is_descending=sort in DESCENDING_SORTS,
    )


async def search_works(session: AsyncSession, search: WorkSearch) -> Page[WorkSummary]:
    parameters = search.model_dump(
        by_alias=False, exclude_none=True, exclude={"query", "size", "sort", "cursor"}
    )
    if search.size:
        parameters |= PARAMETERS_BY_SIZE[search.size]
    if search.query:
        parameters |= build_text_parameters(search.query)
        # The token index reads and sorts every match, which is slow for a common word, and the
        # planner cannot tell which words are common. Such a word fills a page within the window.
        window_query = build_search_query(search.sort, tuple(parameters), is_window_scan=True)
        page = await window_query.fetch_page(session, search.cursor, **parameters)
        if page.next_cursor is not None:
            return page
    paged_query = build_search_query(search.sort, tuple(parameters))
    return await paged_query.fetch_page(session, search.cursor, **parameters)
