"""Finds one page of text matches without reading them all.

A scan in sort order is fast for a common word, and the token index, which reads and sorts every
match, is fast for a rare one. The planner cannot tell which words are common, so the statement
samples the first works and keeps scanning if they hold enough matches. It reads the index only if
the scan neither fills the page nor reaches the last work.
"""

from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Exists,
    FromClause,
    Integer,
    Select,
    Subquery,
    case,
    literal,
    literal_column,
    select,
    union,
)

from geolda.models.user import User, UserStatus
from geolda.models.work import Work
from geolda.pagination import PAGE_SIZE
from geolda.works.text_search import build_pattern_condition, build_token_condition

# The two methods cost the same when about 3 in sqrt(work count) works match.
SAMPLE_SIZE = literal_column(
    "(SELECT sqrt(greatest(reltuples, 10000))::int FROM pg_class WHERE oid = 'works'::regclass)",
    Integer,
)
COMMON_WORD_MATCH_COUNT = 3
MAXIMUM_SCAN_SIZE = 12_000
# PagedQuery reads one extra row to learn whether another page follows.
FULL_PAGE_ROW_COUNT = PAGE_SIZE + 1

AnySelect = Select[*tuple[Any, ...]]


def materialize_rows(statement: AnySelect, name: str) -> CTE:
    """PostgreSQL plans such a CTE alone and computes only the rows that are read.

    Readers rely on the executor returning the rows in order: ORDER BY would compute them all.
    """
    return statement.cte(name).prefix_with("MATERIALIZED")


def has_minimum_rows(statement: AnySelect, row_count: int | ColumnElement[int]) -> Exists:
    return statement.offset(row_count - 1).exists()


def select_first_matches(candidates: FromClause) -> AnySelect:
    seller_status = select(User.status).where(User.id == candidates.c.seller_id).scalar_subquery()
    return (
        select(candidates.c.sort_value, candidates.c.id)
        .where(candidates.c.is_match, seller_status == UserStatus.ACTIVE)
        .limit(FULL_PAGE_ROW_COUNT)
    )


def select_scan_size(scan: CTE) -> ColumnElement[int]:
    sample = select(scan).limit(SAMPLE_SIZE).subquery()
    is_common = has_minimum_rows(select(sample).where(sample.c.is_match), COMMON_WORD_MATCH_COUNT)
    scan_size = select(case((is_common, MAXIMUM_SCAN_SIZE), else_=SAMPLE_SIZE)).cte("scan_size")
    return select(scan_size).scalar_subquery()


def select_text_matches(ordered_works: AnySelect) -> Subquery:
    """Return the first matches of `ordered_works`, which selects `sort_value` and `id` in order."""
    is_match = build_pattern_condition(Work.search_text)
    candidates = ordered_works.add_columns(Work.seller_id, is_match.label("is_match"))

    # With a constant limit, the planner would sort a smaller result instead of reading it in order.
    scan_limit = select(literal(MAXIMUM_SCAN_SIZE)).scalar_subquery()
    scan = materialize_rows(candidates.limit(scan_limit), "scan")
    scan_size = select_scan_size(scan)
    scanned_works = select(scan).limit(scan_size).subquery()
    scan_matches = materialize_rows(select_first_matches(scanned_works), "scan_matches")

    has_tokens = build_token_condition(Work.search_text)
    index_matches = materialize_rows(candidates.where(is_match, has_tokens), "index_matches")
    fallback_matches = select_first_matches(index_matches).where(
        ~has_minimum_rows(select(scan_matches), FULL_PAGE_ROW_COUNT),
        has_minimum_rows(select(scan), scan_size),
    )
    # UNION removes the matches that both methods found.
    return union(select(scan_matches), fallback_matches).subquery()
