import pytest

from geolda.works import search
from geolda.works.schemas import WorkSort


@pytest.fixture(autouse=True)
async def catalog(create_work, monkeypatch):
    """80 works around a window of 40. Three in four match "sea", and prices repeat."""
    monkeypatch.setattr(search, "SCAN_WINDOW_SIZE", 40)
    search.build_search_query.cache_clear()
    for index in range(80):
        subject = "sea" if index % 4 else "moon"
        await create_work(title=f"{subject} {index}", price=10_000 * (1 + index % 3))
    yield
    search.build_search_query.cache_clear()


@pytest.mark.parametrize(
    ("query", "sort"), [("moon", "newest"), *(("sea", sort) for sort in WorkSort)]
)
async def test_pages_across_window_hold_every_match_in_order(list_titles, query, sort):
    expected = [title for title in await list_titles(sort=sort) if query in title]

    assert await list_titles(query=query, sort=sort) == expected


async def test_common_word_does_not_use_token_index(guest_client, record_queries):
    with record_queries() as statements:
        await guest_client.get("/works", params={"query": "sea"})

    [statement] = statements
    assert "get_search_tokens" not in statement
