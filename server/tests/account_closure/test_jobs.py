import asyncio
from unittest.mock import AsyncMock

import pytest

from geolda.account_closure.jobs import IN_FLIGHT_GRACE_PERIOD, close_pending_accounts
from geolda.models.commission import CommissionState
from geolda.models.follow import Follow
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus


@pytest.fixture(params=["buyer", "seller"])
def closed_party(request, buyer, seller):
    return buyer if request.param == "buyer" else seller


@pytest.mark.parametrize(
    ("state", "expected_state"),
    [
        (TransactionState.REQUESTED, TransactionState.DECLINED),
        (TransactionState.PROMISED, TransactionState.CANCELLED),
        (TransactionState.COMPLETED, TransactionState.COMPLETED),
    ],
)
async def test_closure_ends_only_open_transactions(
    closed_party,
    create_transaction,
    hide_target,
    run_closure_job,
    reload_row,
    state,
    expected_state,
):
    transaction = await create_transaction(state)
    await hide_target("user", closed_party)

    await run_closure_job()

    assert (await reload_row(transaction)).state is expected_state


async def test_closure_declines_sent_commission(
    closed_party, create_commission, hide_target, run_closure_job, reload_row
):
    commission = await create_commission()
    await hide_target("user", closed_party)

    await run_closure_job()

    assert (await reload_row(commission)).state is CommissionState.DECLINED


async def test_seller_closure_ends_auction_and_notifies_bidder(
    seller_client, buyer, create_auction, run_closure_job, reload_row, fetch_notification_types
):
    work = await create_auction(120_000, buyer)
    await seller_client.delete("/me")

    await run_closure_job()

    work = await reload_row(work)
    assert (work.status, work.highest_bidder_id) == (WorkStatus.ENDED, None)
    assert await fetch_notification_types(buyer) == ["auctionCancelled"]


async def test_concurrent_and_repeated_runs_notify_counterparty_once(
    buyer_client, seller, create_transaction, database, fetch_notification_types
):
    await create_transaction(TransactionState.PROMISED)
    await buyer_client.delete("/me")

    await asyncio.gather(close_pending_accounts(database), close_pending_accounts(database))
    await close_pending_accounts(database)

    assert await fetch_notification_types(seller) == ["transactionCancelled"]


async def test_request_committed_after_first_run_is_declined(
    buyer_client, create_transaction, run_closure_job, reload_row
):
    await buyer_client.delete("/me")
    await run_closure_job()
    transaction = await create_transaction()

    await run_closure_job(IN_FLIGHT_GRACE_PERIOD)

    assert (await reload_row(transaction)).state is TransactionState.DECLINED


async def test_follow_committed_after_deletion_is_not_counted(
    buyer, buyer_client, seller, insert_row, update_row, run_closure_job, reload_row
):
    await buyer_client.delete("/me")
    await insert_row(Follow(follower_id=buyer.id, artist_id=seller.id))
    await update_row(seller, follower_count=1)

    await run_closure_job(IN_FLIGHT_GRACE_PERIOD)

    assert (await reload_row(seller)).follower_count == 0


async def test_request_created_after_restore_stays_open(
    buyer, create_transaction, hide_target, moderator_client, run_closure_job, reload_row
):
    await moderator_client.post(f"{await hide_target('user', buyer)}/restore")
    transaction = await create_transaction()

    await run_closure_job()

    assert (await reload_row(transaction)).state is TransactionState.REQUESTED


async def test_run_after_grace_period_finishes_closure(
    buyer, buyer_client, run_closure_job, reload_row
):
    await buyer_client.delete("/me")

    await run_closure_job(IN_FLIGHT_GRACE_PERIOD)

    assert (await reload_row(buyer)).closure_requested_at is None


async def test_failed_item_keeps_closure_pending_and_does_not_stop_other_items(
    buyer,
    buyer_client,
    create_commission,
    create_transaction,
    run_closure_job,
    reload_row,
    monkeypatch,
):
    await create_commission()
    transaction = await create_transaction()
    await buyer_client.delete("/me")
    monkeypatch.setattr(
        "geolda.account_closure.jobs.close_commission", AsyncMock(side_effect=ConnectionError)
    )

    await run_closure_job(IN_FLIGHT_GRACE_PERIOD)

    assert (await reload_row(buyer)).closure_requested_at is not None
    assert (await reload_row(transaction)).state is TransactionState.DECLINED
