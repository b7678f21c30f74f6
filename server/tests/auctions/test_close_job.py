import asyncio

import pytest
from sqlalchemy import select

from geolda.auctions.jobs import close_auction, close_due_auctions
from geolda.auctions.locking import lock_open_auction
from geolda.clock import get_current_time
from geolda.models.notification import NotificationType
from geolda.models.transaction import Transaction, TransactionState
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus


@pytest.fixture
async def due_auction(auction, buyer, post_offer, set_remaining_seconds):
    """`buyer` has outbid `leader` with 125,000, and ends_at has passed."""
    await post_offer(buyer, auction, 125_000, maximumAmount=200_000)
    await set_remaining_seconds(auction, 0)
    return auction


async def test_close_creates_requested_transaction_at_highest_offer(
    database, fetch_rows, buyer, due_auction
):
    await close_due_auctions(database)

    [transaction] = await fetch_rows(select(Transaction))
    assert transaction.state is TransactionState.REQUESTED
    assert (transaction.buyer_id, transaction.amount) == (buyer.id, 125_000)


async def test_close_with_offers_reserves_work(database, reload_row, due_auction):
    await close_due_auctions(database)

    assert (await reload_row(due_auction)).status is WorkStatus.RESERVED


async def test_close_without_offers_ends_work_and_notifies_seller(
    database, create_auction, reload_row, seller, fetch_notification_types
):
    work = await create_auction(ends_at=get_current_time())

    await close_due_auctions(database)

    assert (await reload_row(work)).status is WorkStatus.ENDED
    assert await fetch_notification_types(seller) == [NotificationType.AUCTION_UNSOLD]


async def test_auction_extended_after_selection_stays_active(database, reload_row, auction):
    async with database.begin_transaction() as session:
        await close_auction(session, auction.id)

    assert (await reload_row(auction)).status is WorkStatus.ACTIVE


async def test_fixed_price_work_stays_active(database, create_work, reload_row):
    work = await create_work()

    await close_due_auctions(database)

    assert (await reload_row(work)).status is WorkStatus.ACTIVE


async def test_two_workers_notify_each_party_once(
    database, buyer, seller, leader, due_auction, fetch_notification_types
):
    await asyncio.gather(close_due_auctions(database), close_due_auctions(database))

    assert await fetch_notification_types(buyer) == [NotificationType.AUCTION_WON]
    assert await fetch_notification_types(seller) == [NotificationType.AUCTION_SOLD]
    assert (await fetch_notification_types(leader)).count(NotificationType.AUCTION_LOST) == 1


async def test_two_workers_create_one_transaction_per_auction(
    database, create_auction, fetch_rows, leader
):
    ends_at = get_current_time()
    works = [await create_auction(120_000, leader, ends_at=ends_at) for _ in range(40)]

    await asyncio.gather(close_due_auctions(database), close_due_auctions(database))

    work_ids = await fetch_rows(select(Transaction.work_id))
    assert sorted(work_ids) == sorted(work.id for work in works)


async def test_offer_in_flight_after_ends_at_does_not_delay_close(
    database, reload_row, due_auction
):
    async with database.begin_transaction() as offer_session:
        await lock_open_auction(offer_session, due_auction.id)
        await close_due_auctions(database)

    assert (await reload_row(due_auction)).status is WorkStatus.RESERVED


@pytest.mark.parametrize(
    "account_values",
    [
        {"status": UserStatus.HIDDEN},
        {"status": UserStatus.DELETION_REQUESTED},
        {"birth_year": get_current_time().year - 12, "guardian_consent": False},
    ],
)
async def test_inactive_highest_bidder_loses_to_next_valid_offer(
    database, update_row, fetch_rows, buyer, leader, due_auction, account_values
):
    await update_row(buyer, **account_values)

    await close_due_auctions(database)

    [transaction] = await fetch_rows(select(Transaction))
    assert (transaction.buyer_id, transaction.amount) == (leader.id, 120_000)


async def test_auction_with_only_inactive_bidders_ends(
    database, update_row, reload_row, set_remaining_seconds, leader, auction
):
    await update_row(leader, status=UserStatus.HIDDEN)
    await set_remaining_seconds(auction, 0)

    await close_due_auctions(database)

    assert (await reload_row(auction)).status is WorkStatus.ENDED


async def test_inactive_sellers_auction_ends_without_transaction(
    database, update_row, reload_row, fetch_rows, seller, due_auction
):
    await update_row(seller, status=UserStatus.HIDDEN)

    await close_due_auctions(database)

    assert (await reload_row(due_auction)).status is WorkStatus.ENDED
    assert await fetch_rows(select(Transaction)) == []
