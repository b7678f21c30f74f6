from datetime import timedelta

import pytest
import time_machine

from geolda.auctions.jobs import close_due_auctions
from geolda.models.work import WorkStatus

EXTENSION = timedelta(minutes=5)
ONE_SECOND = timedelta(seconds=1)


@pytest.fixture
async def ends_at(auction, set_remaining_seconds):
    return await set_remaining_seconds(auction, 120)


@pytest.mark.parametrize(
    ("remaining_seconds", "expected_extension"),
    [(301, timedelta()), (300, EXTENSION), (120, EXTENSION), (1, EXTENSION)],
)
async def test_offer_extends_only_within_last_five_minutes(
    post_offer, reload_row, buyer, auction, ends_at, remaining_seconds, expected_extension
):
    with time_machine.travel(ends_at - timedelta(seconds=remaining_seconds), tick=False):
        await post_offer(buyer, auction, 125_000)

    assert (await reload_row(auction)).ends_at == ends_at + expected_extension


async def test_each_late_offer_extends_again(
    post_offer, reload_row, buyer, leader, auction, ends_at
):
    await post_offer(buyer, auction, 125_000)

    with time_machine.travel(ends_at + EXTENSION - ONE_SECOND, tick=False):
        await post_offer(leader, auction, 130_000)

    assert (await reload_row(auction)).ends_at == ends_at + 2 * EXTENSION


async def test_request_with_automatic_offers_extends_once(
    post_offer, update_row, reload_row, buyer, auction, ends_at
):
    await update_row(auction, highest_bidder_maximum=150_000)

    await post_offer(buyer, auction, 125_000, maximumAmount=200_000)

    assert (await reload_row(auction)).ends_at == ends_at + EXTENSION


async def test_refused_offer_does_not_extend(post_offer, reload_row, buyer, auction, ends_at):
    await post_offer(buyer, auction, 122_000)

    assert (await reload_row(auction)).ends_at == ends_at


async def test_offer_at_exactly_ends_at_returns_auction_ended(post_offer, buyer, auction, ends_at):
    with time_machine.travel(ends_at, tick=False):
        response = await post_offer(buyer, auction, 125_000)

    assert response.json()["code"] == "auctionEnded"


async def test_job_at_original_ends_at_leaves_extended_auction_open(
    database, post_offer, reload_row, buyer, auction, ends_at
):
    with time_machine.travel(ends_at - ONE_SECOND, tick=False):
        await post_offer(buyer, auction, 125_000)

    with time_machine.travel(ends_at, tick=False):
        await close_due_auctions(database)

    assert (await reload_row(auction)).status is WorkStatus.ACTIVE
