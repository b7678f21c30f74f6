from datetime import timedelta

import pytest

from geolda.clock import get_current_time
from geolda.pagination import PAGE_SIZE
from geolda.works.schemas import WorkSort

EVERY_FILTER = {
    "query": "oil canvas",
    "category": "painting",
    "region": "jeju",
    "saleType": "fixed",
    "minPrice": 40_000,
    "maxPrice": 60_000,
    "color": "blue",
    "size": "medium",
    "maxWidthCm": 100,
    "maxHeightCm": 70,
}


@pytest.fixture
def create_tied_works(create_work):
    async def create_tied_works(work_count, **overrides):
        """Insert works with one price and publication time, and return their sorted titles."""
        published_at = get_current_time()
        titles = [f"Work {index:02}" for index in range(work_count)]
        for title in titles:
            await create_work(title=title, published_at=published_at, **overrides)
        return titles

    return create_tied_works


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        ({}, ["Ends in a day", "Fixed price", "Ends in an hour"]),
        ({"sort": "priceAsc"}, ["Ends in a day", "Ends in an hour", "Fixed price"]),
        ({"sort": "priceDesc"}, ["Fixed price", "Ends in an hour", "Ends in a day"]),
        ({"sort": "endingSoon"}, ["Ends in an hour", "Ends in a day", "Fixed price"]),
    ],
)
async def test_sort_orders_auctions_and_fixed_price_works(
    list_titles, create_work, create_auction, parameters, expected_titles
):
    await create_auction(
        title="Ends in an hour",
        start_price=10_000,
        highest_offer=120_000,
        ends_at=get_current_time() + timedelta(hours=1),
    )
    await create_work(title="Fixed price", price=200_000)
    await create_auction(title="Ends in a day", start_price=100_000)

    assert await list_titles(**parameters) == expected_titles


@pytest.mark.parametrize("sort", WorkSort)
async def test_pages_with_every_filter_list_each_tied_work_once(
    list_titles, create_tied_works, sort
):
    expected_titles = await create_tied_works(
        PAGE_SIZE + 2, colors=["blue"], width_cm=80, height_cm=60
    )

    assert sorted(await list_titles(sort=sort.value, **EVERY_FILTER)) == expected_titles


async def test_work_published_between_pages_repeats_no_work(
    guest_client, list_titles, create_tied_works, create_work
):
    expected_titles = await create_tied_works(45)
    first_page = (await guest_client.get("/works", params={"sort": "priceAsc"})).json()
    await create_work(title="Sorts before the cursor", price=1_000)

    later_titles = await list_titles(sort="priceAsc", cursor=first_page["nextCursor"])

    first_titles = [item["title"] for item in first_page["items"]]
    assert sorted(first_titles + later_titles) == expected_titles


async def test_newest_cursor_with_price_sort_returns_422(guest_client, create_tied_works):
    await create_tied_works(PAGE_SIZE + 1)
    cursor = (await guest_client.get("/works")).json()["nextCursor"]

    response = await guest_client.get("/works", params={"sort": "priceAsc", "cursor": cursor})

    assert response.status_code == 422
