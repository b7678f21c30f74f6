"""Finds one page of text matches without reading them all.

The token index reads and sorts every match, which is slow for a common word, and the planner
cannot tell which words are common. So one statement first scans a window of works in sort order,
and uses the index only if that neither fills the page nor reaches the last work.
"""

from typing import Any

from sqlalchemy import CTE, ScalarSelect, Select, Subquery, func, select, union

from geolda.models.user import User, UserStatus
from geolda.models.work import Work
from geolda.pagination import PAGE_SIZE
from geolda.works.text_search import build_pattern_condition, build_token_condition

SCAN_WINDOW_SIZE = 2_000

AnySelect = Select[*tuple[Any, ...]]


def materialize_rows(statement: AnySelect) -> CTE:
    """PostgreSQL plans such a CTE alone, keeps its order and computes only the rows read."""
    return statement.cte().prefix_with("MATERIALIZED")


def count_rows(rows: CTE) -> ScalarSelect[int]:
    return select(func.count()).select_from(rows).scalar_subquery()


def select_first_matches(candidates: CTE) -> AnySelect:
    seller_status = select(User.status).where(User.id == candidates.c.seller_id).scalar_subquery()
    return (
        select(candidates.c.sort_value, candidates.c.id)
        .where(candidates.c.is_match, seller_status == UserStatus.ACTIVE)
        .limit(PAGE_SIZE + 1)
    )


def select_text_matches(select_works: AnySelect) -> Subquery:
    """Return the first matches of `select_works`, which selects `sort_value` and `id` in order."""
    is_match = build_pattern_condition(Work.search_text)
    select_candidates = select_works.add_columns(Work.seller_id, is_match.label("is_match"))
    window = materialize_rows(select_candidates.limit(SCAN_WINDOW_SIZE))
    window_matches = materialize_rows(select_first_matches(window))
    index_candidates = materialize_rows(
        select_candidates.where(is_match, build_token_condition(Work.search_text))
    )
    select_index_matches = select_first_matches(index_candidates).where(
        count_rows(window_matches) <= PAGE_SIZE, count_rows(window) == SCAN_WINDOW_SIZE
    )
    return union(select(window_matches), select_index_matches).subquery()
