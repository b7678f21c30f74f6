import asyncio
from itertools import cycle, pairwise

import httpx
import pytest
from sqlalchemy import select

from dev.server_process import run_server_process
from geolda.auctions.locking import PROCESS_LOCK_BY_WORK_ID
from geolda.auctions.schemas import OfferRequest
from geolda.auctions.service import create_offer
from geolda.database import POOL_SIZE, lock_row
from geolda.models.transaction import Transaction
from geolda.models.work import Work

BIDDER_COUNT = 64
ATTEMPTS_PER_BIDDER = 4


@pytest.fixture
async def create_worker_bidder(database, settings, create_user, issue_access_token):
    """Start two server processes. Successive bidders alternate between them."""
    async with (
        run_server_process(settings) as first_server,
        run_server_process(settings) as second_server,
        httpx.AsyncClient(timeout=60, trust_env=False, headers={"Connection": "close"}) as client,
    ):
        servers = cycle([first_server, second_server])

        async def create_worker_bidder(work):
            url = f"{next(servers).url}/works/{work.id}/offers"
            headers = {"Authorization": f"Bearer {await issue_access_token(await create_user())}"}
            return lambda **body: client.post(url, json=body, headers=headers)

        yield create_worker_bidder


async def send_offers(send_offer, maximum_margin):
    """Return the amounts that the server accepted."""
    amount, accepted_amounts = 100_000, []
    for _ in range(ATTEMPTS_PER_BIDDER):
        response = await send_offer(amount=amount, maximumAmount=amount + maximum_margin)
        if response.status_code == 201:
            accepted_amounts.append(amount)
        amount = response.json()["minimumAmount"] + maximum_margin
    return accepted_amounts


async def wait_for_transactions(fetch_rows):
    async with asyncio.timeout(30):
        while True:
            if transactions := await fetch_rows(select(Transaction)):
                return transactions


async def test_equal_offers_on_two_workers_accept_one(create_worker_bidder, reload_row, auction):
    bidders = [await create_worker_bidder(auction) for _ in range(2)]

    responses = await asyncio.gather(*(send_offer(amount=125_000) for send_offer in bidders))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert [response.json()["minimumAmount"] for response in responses] == [130_000, 130_000]
    assert (await reload_row(auction)).bid_count == 2


async def test_64_bidders_on_two_workers_produce_valid_history_and_one_winner(
    create_worker_bidder, fetch_valid_offers, fetch_rows, reload_row, set_remaining_seconds, auction
):
    bidders = [await create_worker_bidder(auction) for _ in range(BIDDER_COUNT)]

    accepted_amounts = await asyncio.gather(
        *(send_offers(send_offer, index * 1_000) for index, send_offer in enumerate(bidders))
    )
    await set_remaining_seconds(auction, 0)
    [transaction] = await wait_for_transactions(fetch_rows)

    offers = await fetch_valid_offers(auction)
    assert all(offer.amount >= previous.amount + 5_000 for previous, offer in pairwise(offers))
    assert (await reload_row(auction)).bid_count == len(offers)
    assert (transaction.buyer_id, transaction.amount) == (offers[-1].bidder_id, offers[-1].amount)
    manual_amounts = [offer.amount for offer in offers[1:] if not offer.is_automatic]
    assert manual_amounts == sorted(amount for amounts in accepted_amounts for amount in amounts)


async def test_bidders_waiting_on_one_work_do_not_block_offer_on_another(
    database, post_offer, create_auction, buyer, auction
):
    other_auction = await create_auction()
    request = OfferRequest(amount=125_000, client_id="offer-1")

    async with asyncio.TaskGroup() as waiting_bidders, database.begin_transaction() as session:
        await lock_row(session, Work, auction.id)
        for _ in range(2 * POOL_SIZE):
            waiting_bidders.create_task(create_offer(database, buyer.id, auction.id, request))
        response = await post_offer(buyer, other_auction, 100_000)

    assert response.status_code == 201


async def test_finished_offer_leaves_no_process_lock(post_offer, buyer, auction):
    await post_offer(buyer, auction, 125_000)

    assert auction.id not in PROCESS_LOCK_BY_WORK_ID
