import asyncio
from datetime import timedelta

import pytest
import time_machine


@pytest.fixture
def post_same_offer(post_offer, buyer, auction):
    return lambda: post_offer(buyer, auction, 125_000, clientId="offer-1")


async def test_concurrent_retries_record_one_offer(post_same_offer, fetch_valid_offers, auction):
    responses = await asyncio.gather(post_same_offer(), post_same_offer())

    assert [response.status_code for response in responses] == [201, 201]
    assert [offer.amount for offer in await fetch_valid_offers(auction)] == [120_000, 125_000]


async def test_retry_after_higher_offer_returns_first_result(
    post_same_offer, post_offer, leader, auction
):
    first_response = await post_same_offer()
    await post_offer(leader, auction, 130_000)

    assert (await post_same_offer()).json() == first_response.json()


async def test_retry_after_ends_at_returns_first_result(
    post_same_offer, set_remaining_seconds, auction
):
    first_response = await post_same_offer()
    await set_remaining_seconds(auction, 0)

    assert (await post_same_offer()).json() == first_response.json()


async def test_late_retry_does_not_extend_again(
    post_same_offer, set_remaining_seconds, reload_row, auction
):
    ends_at = await set_remaining_seconds(auction, 120)
    await post_same_offer()

    with time_machine.travel(ends_at + timedelta(minutes=4)):
        await post_same_offer()

    assert (await reload_row(auction)).ends_at == ends_at + timedelta(minutes=5)


async def test_other_bidder_with_same_client_id_makes_new_offer(
    post_same_offer, post_offer, leader, auction
):
    await post_same_offer()

    response = await post_offer(leader, auction, 130_000, clientId="offer-1")

    assert response.json()["highestOffer"] == 130_000
