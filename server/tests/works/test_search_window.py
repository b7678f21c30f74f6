import pytest

from geolda.models.user import UserStatus
from geolda.works import search, text_matches
from geolda.works.schemas import WorkSort


@pytest.fixture(autouse=True)
async def catalog(create_work, monkeypatch):
    """80 works around a window of 40. Three in four match "sea", and prices repeat."""
    monkeypatch.setattr(text_matches, "SCAN_WINDOW_SIZE", 40)
    search.build_text_query.cache_clear()
    for index in range(80):
        subject = "sea" if index % 4 else "moon"
        await create_work(title=f"{subject} {index}", price=10_000 * (1 + index % 3))
    yield
    search.build_text_query.cache_clear()


@pytest.mark.parametrize(
    ("query", "sort"), [("moon", "newest"), *(("sea", sort) for sort in WorkSort)]
)
async def test_pages_across_window_hold_every_match_in_order(list_titles, query, sort):
    expected = [title for title in await list_titles(sort=sort) if query in title]

    assert await list_titles(query=query, sort=sort) == expected


async def test_pages_from_token_index_hold_every_match_in_order(list_titles, monkeypatch):
    monkeypatch.setattr(text_matches, "SCAN_WINDOW_SIZE", 5)
    expected = [title for title in await list_titles(sort="priceAsc") if "sea" in title]

    assert await list_titles(query="sea", sort="priceAsc") == expected


async def test_filter_applies_beyond_window(list_titles):
    expected = [title for title in await list_titles(minPrice=20_000) if "moon" in title]

    assert await list_titles(query="moon", minPrice=20_000) == expected


async def test_window_full_of_hidden_seller_works_loses_no_match(
    list_titles, create_user, create_work
):
    expected = await list_titles(query="moon")
    hidden_seller = await create_user(status=UserStatus.HIDDEN)
    for _ in range(41):
        await create_work(hidden_seller.id, title="hidden moon")

    assert await list_titles(query="moon") == expected


@pytest.mark.parametrize("query", ["sea", "moon"])
async def test_search_runs_one_statement(guest_client, record_queries, query):
    with record_queries() as statements:
        await guest_client.get("/works", params={"query": query})

    assert len(statements) == 1
