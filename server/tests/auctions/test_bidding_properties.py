"""Properties that hold for any sequence of offers and maximum changes."""

from dataclasses import dataclass, replace
from itertools import pairwise
from uuid import UUID

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from geolda.auctions.rules import Bid, resolve_bids

START_PRICE = 100_000
BIDDER_IDS = [UUID(int=index) for index in range(3)]
# Coarse steps make ties and exact increments likely.
MARGINS = st.integers(0, 40).map(lambda step: step * 1_000) | st.integers(0, 40_000)


@dataclass
class Resolution:
    min_increment: int
    new_bid: Bid
    recorded_bids: list[Bid]
    # The most that each bidder has agreed to pay, tracked independently of resolve_bids.
    limit_by_bidder_id: dict[UUID, int]


def draw_maximum(draw, amount):
    return draw(st.none() | MARGINS.map(lambda margin: amount + margin))


@st.composite
def simulate_auction(draw):
    min_increment = draw(st.sampled_from([1_000, 5_000, 7_777]))
    resolutions, limits, leading_bid = [], {}, None
    for bidder_id in draw(st.lists(st.sampled_from(BIDDER_IDS), min_size=1, max_size=12)):
        if leading_bid and draw(st.booleans()):
            maximum_amount = draw_maximum(draw, leading_bid.amount)
            leading_bid = replace(leading_bid, maximum_amount=maximum_amount)
            limits[leading_bid.bidder_id] = maximum_amount or leading_bid.amount

        minimum_amount = leading_bid.amount + min_increment if leading_bid else START_PRICE
        amount = minimum_amount + draw(MARGINS)
        new_bid = Bid(bidder_id, amount, draw_maximum(draw, amount))
        limits[bidder_id] = new_bid.maximum_amount or max(amount, limits.get(bidder_id, 0))
        recorded_bids = resolve_bids(leading_bid, new_bid, min_increment)
        resolutions.append(Resolution(min_increment, new_bid, recorded_bids, dict(limits)))
        leading_bid = recorded_bids[-1]
    return resolutions


def check_any_auction(test):
    apply_settings = settings(
        max_examples=200, deadline=None, suppress_health_check=[HealthCheck.too_slow]
    )
    return seed(3)(apply_settings(given(resolutions=simulate_auction())(test)))


@check_any_auction
def test_each_offer_exceeds_previous_by_increment(resolutions):
    amounts = [bid.amount for resolution in resolutions for bid in resolution.recorded_bids]

    for previous_amount, amount in pairwise(amounts):
        assert amount >= previous_amount + resolutions[0].min_increment


@check_any_auction
def test_no_offer_exceeds_its_bidders_maximum(resolutions):
    for resolution in resolutions:
        for bid in resolution.recorded_bids:
            assert bid.amount <= resolution.limit_by_bidder_id[bid.bidder_id]


@check_any_auction
def test_own_amount_is_recorded_first(resolutions):
    for resolution in resolutions:
        assert resolution.recorded_bids[0].bidder_id == resolution.new_bid.bidder_id
        assert resolution.recorded_bids[0].amount == resolution.new_bid.amount


@check_any_auction
def test_no_outbid_maximum_covers_next_minimum(resolutions):
    for resolution in resolutions:
        leading_bid = resolution.recorded_bids[-1]
        for bidder_id, limit in resolution.limit_by_bidder_id.items():
            if bidder_id != leading_bid.bidder_id:
                assert limit < leading_bid.amount + resolution.min_increment
