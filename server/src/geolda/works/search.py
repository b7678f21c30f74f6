from functools import lru_cache

from sqlalchemy import any_, bindparam, select

from geolda.database import Database
from geolda.models.work import Work, WorkStatus
from geolda.pagination import Keyset, Page, PagedQuery
from geolda.works.queries import SELECT_ACTIVE_WORKS, SELECT_WORK_SUMMARIES
from geolda.works.schemas import SizePreset, WorkSearch, WorkSort, WorkSummary
from geolda.works.text_matches import select_text_matches
from geolda.works.text_search import build_text_parameters

CONDITION_BY_FILTER = {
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
}

FILTERS_BY_SIZE = {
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


@lru_cache(maxsize=256)
def build_filter_query(sort: WorkSort, filter_names: tuple[str, ...]) -> PagedQuery[WorkSummary]:
    """Requests with the same sort and filter names share a statement, whatever their values."""
    return PagedQuery(
        Page[WorkSummary],
        SELECT_ACTIVE_WORKS.where(*(CONDITION_BY_FILTER[name] for name in filter_names)),
        sort_key=[COLUMN_BY_SORT[sort], Work.id],
        is_descending=sort in DESCENDING_SORTS,
    )


@lru_cache(maxsize=256)
def build_text_query(
    sort: WorkSort, filter_names: tuple[str, ...], has_cursor: bool
) -> PagedQuery[WorkSummary]:
    sort_column, is_descending = COLUMN_BY_SORT[sort], sort in DESCENDING_SORTS
    keyset = Keyset([sort_column, Work.id], is_descending)
    conditions = [CONDITION_BY_FILTER[name] for name in filter_names]
    if has_cursor:
        conditions.append(keyset.is_after_cursor)
    matches = select_text_matches(
        select(sort_column.label("sort_value"), Work.id)
        .where(Work.status == WorkStatus.ACTIVE, *conditions)
        .order_by(*keyset.ordering)
    )
    return PagedQuery(
        Page[WorkSummary],
        SELECT_WORK_SUMMARIES.join(matches, matches.c.id == Work.id),
        sort_key=[matches.c.sort_value, matches.c.id],
        is_descending=is_descending,
    )


async def search_works(database: Database, search: WorkSearch) -> Page[WorkSummary]:
    parameters = search.model_dump(
        by_alias=False, exclude_none=True, exclude={"query", "size", "sort", "cursor"}
    )
    if search.size:
        parameters |= FILTERS_BY_SIZE[search.size]
    filter_names = tuple(parameters)
    if search.query:
        paged_query = build_text_query(search.sort, filter_names, has_cursor=bool(search.cursor))
        parameters |= build_text_parameters(search.query)
    else:
        paged_query = build_filter_query(search.sort, filter_names)
    async with await database.open_autocommit_connection() as connection:
        return await paged_query.fetch_page_on_connection(connection, search.cursor, parameters)
