from datetime import timedelta

import pytest

from geolda.clock import get_current_time
from geolda.models.offer import Offer
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.pagination import PAGE_SIZE


async def list_my_offers(client, **parameters):
    return (await client.get("/me/offers", params=parameters)).json()["items"]


@pytest.fixture
def create_auction_per_status(create_auction, insert_row, buyer):
    async def create_auction_per_status():
        """Each work's title is `buyer`'s status in it."""
        await create_auction(120_000, buyer, title="leading")
        await create_auction(120_000, buyer, title="won", status=WorkStatus.RESERVED)
        for title, status in [("outbid", WorkStatus.ACTIVE), ("lost", WorkStatus.SOLD)]:
            work = await create_auction(120_000, title=title, status=status)
            await insert_row(Offer(work_id=work.id, bidder_id=buyer.id, amount=100_000))

    return create_auction_per_status


@pytest.fixture
def create_auctions_ending_in(create_auction, buyer):
    async def create_auctions_ending_in(hour_counts):
        """Each work's title is its hour count. A negative count creates a closed auction."""
        for hour_count in hour_counts:
            await create_auction(
                120_000,
                buyer,
                title=str(hour_count),
                status=WorkStatus.ACTIVE if hour_count > 0 else WorkStatus.SOLD,
                ends_at=get_current_time() + timedelta(hours=hour_count),
            )

    return create_auctions_ending_in


@pytest.mark.parametrize("status", ["leading", "outbid", "won", "lost"])
async def test_status_filter_returns_matching_auction(
    buyer_client, create_auction_per_status, status
):
    await create_auction_per_status()

    [item] = await list_my_offers(buyer_client, status=status)

    assert (item["title"], item["bidStatus"]) == (status, status)


async def test_auction_appears_once_with_viewers_highest_offer(
    post_offer, buyer, buyer_client, leader, auction
):
    await post_offer(buyer, auction, 125_000)
    await post_offer(buyer, auction, 130_000)
    await post_offer(leader, auction, 140_000)

    [item] = await list_my_offers(buyer_client)

    assert (item["offerAmount"], item["currentPrice"]) == (130_000, 140_000)


async def test_leading_auction_shows_own_maximum(post_offer, buyer, buyer_client, auction):
    await post_offer(buyer, auction, 125_000, maximumAmount=200_000)

    [item] = await list_my_offers(buyer_client)

    assert item["maximumAmount"] == 200_000


async def test_running_auctions_by_earliest_end_precede_closed_ones_by_latest_end(
    buyer_client, create_auctions_ending_in
):
    await create_auctions_ending_in([-2, 1, -1, 3, -3, 2])

    items = await list_my_offers(buyer_client)

    assert [int(item["title"]) for item in items] == [1, 2, 3, -1, -2, -3]


@pytest.mark.parametrize("running_count", [1, PAGE_SIZE, PAGE_SIZE + 1])
async def test_pages_list_each_auction_once(buyer_client, create_auctions_ending_in, running_count):
    running_hours = [index + 1 for index in range(running_count)]
    closed_hours = [-index - 1 for index in range(PAGE_SIZE + 2 - running_count)]
    await create_auctions_ending_in(closed_hours + running_hours)

    first_page = (await buyer_client.get("/me/offers")).json()
    later_items = await list_my_offers(buyer_client, cursor=first_page["nextCursor"])

    listed_hours = [int(item["title"]) for item in first_page["items"] + later_items]
    assert listed_hours == running_hours + closed_hours


async def test_list_excludes_other_bidders_auctions(buyer_client, auction):
    assert await list_my_offers(buyer_client) == []


async def test_list_excludes_hidden_work(buyer, buyer_client, create_auction):
    await create_auction(120_000, buyer, status=WorkStatus.HIDDEN)

    assert await list_my_offers(buyer_client) == []


async def test_list_excludes_hidden_sellers_work(
    buyer, buyer_client, create_auction, update_row, seller
):
    await create_auction(120_000, buyer)
    await update_row(seller, status=UserStatus.HIDDEN)

    assert await list_my_offers(buyer_client) == []


async def test_guest_request_returns_401(guest_client):
    assert (await guest_client.get("/me/offers")).status_code == 401


async def test_list_query_count_does_not_grow(
    buyer_client, create_auction_per_status, record_queries
):
    with record_queries() as empty_list_statements:
        await list_my_offers(buyer_client)
    await create_auction_per_status()

    with record_queries() as long_list_statements:
        await list_my_offers(buyer_client)

    assert len(long_list_statements) == len(empty_list_statements)
