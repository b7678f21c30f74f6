import pytest

from geolda.models.user import UserStatus
from geolda.works import search, text_matches
from geolda.works.schemas import WorkSort


@pytest.fixture(autouse=True)
async def catalog(create_work, monkeypatch):
    """80 works with repeating prices. "sea" is common (3 in 4) and "moon" is rare (1 in 4)."""
    monkeypatch.setattr(text_matches, "SAMPLE_SIZE", 8)
    monkeypatch.setattr(text_matches, "MAXIMUM_SCAN_SIZE", 40)
    search.build_text_query.cache_clear()
    for index in range(80):
        subject = "sea" if index % 4 else "moon"
        await create_work(title=f"{subject} {index}", price=10_000 * (1 + index % 3))
    yield
    search.build_text_query.cache_clear()


@pytest.mark.parametrize(
    ("query", "sort"), [("moon", "newest"), *(("sea", sort) for sort in WorkSort)]
)
async def test_pages_hold_every_match_in_order(list_titles, query, sort):
    expected = [title for title in await list_titles(sort=sort) if query in title]

    assert await list_titles(query=query, sort=sort) == expected


async def test_common_word_beyond_maximum_scan_size_loses_no_match(list_titles, monkeypatch):
    monkeypatch.setattr(text_matches, "MAXIMUM_SCAN_SIZE", 12)
    expected = [title for title in await list_titles(sort="priceAsc") if "sea" in title]

    assert await list_titles(query="sea", sort="priceAsc") == expected


async def test_filter_applies_beyond_sample(list_titles):
    expected = [title for title in await list_titles(minPrice=20_000) if "moon" in title]

    assert await list_titles(query="moon", minPrice=20_000) == expected


async def test_scan_full_of_hidden_seller_works_loses_no_match(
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
