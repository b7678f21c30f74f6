import pytest

from geolda.auctions.voiding import void_all_offers, void_bidder_offers
from geolda.database import lock_row
from geolda.models.notification import NotificationType
from geolda.models.work import Work, WorkStatus
from geolda.realtime.publisher import get_work_topic


@pytest.fixture
def void_bidder(database, auction):
    async def void_bidder(bidder):
        async with database.begin_transaction() as session:
            await void_bidder_offers(session, auction.id, bidder.id)

    return void_bidder


@pytest.fixture
def void_auction(database, auction):
    async def void_auction():
        async with database.begin_transaction() as session:
            await void_all_offers(session, await lock_row(session, Work, auction.id))

    return void_auction


async def test_voiding_leader_restores_next_offer_without_maximum(
    post_offer, void_bidder, reload_row, buyer, leader, auction
):
    await post_offer(buyer, auction, 125_000, maximumAmount=200_000)

    await void_bidder(buyer)

    work = await reload_row(auction)
    assert (work.highest_bidder_id, work.highest_offer, work.bid_count) == (leader.id, 120_000, 1)
    assert work.highest_bidder_maximum is None


async def test_voiding_leader_twice_notifies_seller_and_next_bidder_once(
    post_offer, void_bidder, buyer, seller, leader, auction, fetch_notification_types
):
    await post_offer(buyer, auction, 125_000)

    await void_bidder(buyer)
    await void_bidder(buyer)

    assert await fetch_notification_types(seller) == [NotificationType.OFFER_VOIDED]
    assert (await fetch_notification_types(leader)).count(NotificationType.LEAD_RESTORED) == 1


async def test_voiding_outbid_bidder_keeps_leaders_offer_and_maximum(
    post_offer, void_bidder, reload_row, buyer, leader, auction
):
    await post_offer(buyer, auction, 125_000, maximumAmount=200_000)

    await void_bidder(leader)

    work = await reload_row(auction)
    assert (work.highest_offer, work.bid_count) == (125_000, 1)
    assert work.highest_bidder_maximum == 200_000


async def test_voided_amount_can_be_offered_again(post_offer, void_bidder, buyer, leader, auction):
    await void_bidder(leader)

    assert (await post_offer(buyer, auction, 120_000)).status_code == 201


async def test_voiding_publishes_work_updated(void_bidder, leader, auction, fetch_published_events):
    await void_bidder(leader)

    [event] = await fetch_published_events(get_work_topic(auction.id))
    assert event["type"] == "work.updated"


async def test_voiding_bidder_after_close_changes_nothing(
    void_bidder, update_row, reload_row, leader, auction
):
    await update_row(auction, status=WorkStatus.RESERVED)

    await void_bidder(leader)

    assert (await reload_row(auction)).highest_bidder_id == leader.id


async def test_voiding_all_offers_clears_leader(void_auction, reload_row, auction):
    await void_auction()

    work = await reload_row(auction)
    assert (work.highest_bidder_id, work.highest_offer, work.bid_count) == (None, None, 0)


async def test_voiding_all_offers_notifies_each_bidder_once(
    post_offer, void_auction, leader, auction, fetch_notification_types
):
    await post_offer(leader, auction, 125_000)

    await void_auction()

    assert await fetch_notification_types(leader) == [NotificationType.AUCTION_CANCELLED]


@pytest.mark.parametrize("path", ["/works/{id}/offers", "/me/offers"])
async def test_lists_exclude_voided_offers(create_client, void_auction, leader, auction, path):
    await void_auction()

    response = await (await create_client(leader)).get(path.format(id=auction.id))

    assert response.json()["items"] == []
