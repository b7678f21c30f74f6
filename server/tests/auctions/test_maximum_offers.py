import pytest

from geolda.models.block import Block
from geolda.models.user import UserStatus
from geolda.realtime.publisher import get_user_topic, get_work_topic


@pytest.fixture
async def auction(create_auction, leader):
    return await create_auction(100_000, leader, highest_bidder_maximum=150_000)


@pytest.fixture
def put_maximum(create_client, auction):
    async def put_maximum(user, maximum_amount):
        client = await create_client(user)
        body = {"maximumAmount": maximum_amount}
        return await client.put(f"/works/{auction.id}/offers/maximum", json=body)

    return put_maximum


@pytest.mark.parametrize(
    ("amount", "maximum_amount", "expected_offers"),
    [
        (120_000, None, ["B 120", "A 125"]),
        (105_000, 130_000, ["B 105", "B 130", "A 135"]),
        (105_000, 150_000, ["B 105", "B 145", "A 150"]),
        (105_000, 152_000, ["B 105", "A 147", "B 152"]),
        (105_000, 200_000, ["B 105", "A 150", "B 155"]),
        (147_000, None, ["B 147"]),
        (145_000, None, ["B 145", "A 150"]),
        (145_000, 152_000, ["B 145", "B 152"]),
    ],
)
async def test_offer_against_maximum_records_expected_offers(
    post_offer, fetch_valid_offers, buyer, leader, auction, amount, maximum_amount, expected_offers
):
    await post_offer(buyer, auction, amount, maximumAmount=maximum_amount)

    labels = {leader.id: "A", buyer.id: "B"}
    offers = await fetch_valid_offers(auction)
    actual_offers = [f"{labels[offer.bidder_id]} {offer.amount // 1000}" for offer in offers]
    assert actual_offers == ["A 100", *expected_offers]


async def test_answered_offer_returns_is_highest_bidder_false(post_offer, buyer, auction):
    result = (await post_offer(buyer, auction, 120_000)).json()

    assert result["isHighestBidder"] is False
    assert (result["highestOffer"], result["bidCount"]) == (125_000, 3)


async def test_new_leader_does_not_inherit_maximum(post_offer, reload_row, buyer, auction):
    await post_offer(buyer, auction, 147_000)

    assert (await reload_row(auction)).highest_bidder_maximum is None


async def test_leader_raising_own_offer_keeps_maximum(post_offer, reload_row, leader, auction):
    await post_offer(leader, auction, 110_000)

    work = await reload_row(auction)
    assert (work.highest_offer, work.highest_bidder_maximum) == (110_000, 150_000)


async def test_maximum_below_amount_returns_422(post_offer, buyer, auction):
    response = await post_offer(buyer, auction, 120_000, maximumAmount=119_000)

    assert response.json()["fields"][0]["field"] == "maximumAmount"


async def test_blocked_leaders_maximum_does_not_answer(
    post_offer, insert_row, buyer, seller, leader, auction
):
    await insert_row(Block(blocker_id=seller.id, blocked_id=leader.id))

    assert (await post_offer(buyer, auction, 105_000)).json()["isHighestBidder"] is True


async def test_hidden_leaders_maximum_does_not_answer(
    post_offer, update_row, buyer, leader, auction
):
    await update_row(leader, status=UserStatus.HIDDEN)

    assert (await post_offer(buyer, auction, 105_000)).json()["isHighestBidder"] is True


@pytest.mark.parametrize("path", ["/works/{id}", "/works/{id}/offers", "/me/offers"])
async def test_responses_to_others_omit_maximum(
    post_offer, buyer, buyer_client, seller_client, auction, path
):
    await post_offer(buyer, auction, 105_000)

    for client in (buyer_client, seller_client):
        assert '":150000' not in (await client.get(path.format(id=auction.id))).text


async def test_changing_maximum_makes_no_offer(put_maximum, create_client, leader, auction):
    await put_maximum(leader, 180_000)

    work = (await (await create_client(leader)).get(f"/works/{auction.id}")).json()
    assert (work["maximumAmount"], work["highestOffer"], work["bidCount"]) == (180_000, 100_000, 1)


async def test_changing_maximum_publishes_to_leader_only(
    put_maximum, leader, auction, fetch_published_events
):
    await put_maximum(leader, 180_000)

    assert await fetch_published_events(get_work_topic(auction.id)) == []
    assert len(await fetch_published_events(get_user_topic(leader.id))) == 1


async def test_removed_maximum_does_not_answer(create_client, post_offer, buyer, leader, auction):
    await (await create_client(leader)).delete(f"/works/{auction.id}/offers/maximum")

    assert (await post_offer(buyer, auction, 105_000)).json()["isHighestBidder"] is True


async def test_maximum_below_highest_offer_returns_minimum_amount(put_maximum, leader):
    assert (await put_maximum(leader, 99_000)).json()["minimumAmount"] == 100_000


async def test_changing_maximum_by_other_user_returns_not_highest_bidder(put_maximum, buyer):
    assert (await put_maximum(buyer, 180_000)).json()["code"] == "notHighestBidder"


async def test_removing_maximum_by_seller_returns_not_highest_bidder(seller_client, auction):
    response = await seller_client.delete(f"/works/{auction.id}/offers/maximum")

    assert response.json()["code"] == "notHighestBidder"


async def test_changing_maximum_after_ends_at_returns_auction_ended(
    put_maximum, set_remaining_seconds, leader, auction
):
    await set_remaining_seconds(auction, 0)

    assert (await put_maximum(leader, 180_000)).json()["code"] == "auctionEnded"
