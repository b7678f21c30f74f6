from functools import lru_cache

from sqlalchemy import any_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.models.work import Work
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


@lru_cache(maxsize=256)
def build_search_query(sort: WorkSort, parameter_names: tuple[str, ...]) -> PagedQuery[WorkSummary]:
    """Requests with the same sort and filter names share a statement, whatever their values."""
    return PagedQuery(
        Page[WorkSummary],
        SELECT_ACTIVE_WORKS.where(*(CONDITION_BY_PARAMETER[name] for name in parameter_names)),
        sort_key=[COLUMN_BY_SORT[sort], Work.id],
        is_descending=sort in (WorkSort.NEWEST, WorkSort.PRICE_DESCENDING),
    )


async def search_works(session: AsyncSession, search: WorkSearch) -> Page[WorkSummary]:
    parameters = search.model_dump(
        by_alias=False, exclude_none=True, exclude={"query", "size", "sort", "cursor"}
    )
    if search.size:
        parameters |= PARAMETERS_BY_SIZE[search.size]
    if search.query:
        parameters |= build_text_parameters(search.query)
    paged_query = build_search_query(search.sort, tuple(parameters))
    return await paged_query.fetch_page(session, search.cursor, **parameters)
