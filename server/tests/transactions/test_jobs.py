import asyncio
from datetime import timedelta

import pytest
import time_machine

from geolda.clock import get_current_time
from geolda.models.notification import NotificationType
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus
from geolda.transactions.jobs import decline_expired_requests, send_completion_reminders


@pytest.fixture
def run_job_after(database):
    async def run_job_after(job, delay):
        """Run the job as two workers would, `delay` from now."""
        with time_machine.travel(get_current_time() + delay):
            await asyncio.gather(job(database), job(database))

    return run_job_after


@pytest.fixture
async def transaction_marked_by_buyer(create_transaction, buyer_client):
    transaction = await create_transaction(TransactionState.PROMISED)
    await buyer_client.post(f"/transactions/{transaction.id}/complete")
    return transaction


async def test_timeout_declines_only_requests_older_than_72_hours(
    run_job_after, create_transaction, create_work, create_user, reload_row
):
    work = await create_work()
    older_request = await create_transaction(
        work=work, created_at=get_current_time() - timedelta(minutes=1)
    )
    newer_request = await create_transaction(work=work, buyer_id=(await create_user()).id)

    await run_job_after(decline_expired_requests, timedelta(hours=71, minutes=59))

    assert (await reload_row(older_request)).state is TransactionState.DECLINED
    assert (await reload_row(newer_request)).state is TransactionState.REQUESTED


async def test_timeout_notifies_each_party_once(
    run_job_after, create_transaction, buyer, seller, fetch_notification_types
):
    await create_transaction()

    await run_job_after(decline_expired_requests, timedelta(hours=72))

    assert await fetch_notification_types(buyer) == [NotificationType.TRANSACTION_EXPIRED]
    assert await fetch_notification_types(seller) == [NotificationType.TRANSACTION_EXPIRED]


async def test_timeout_of_auction_winner_ends_work(
    run_job_after, create_transaction, create_auction, buyer, reload_row
):
    auction = await create_auction(120_000, buyer, status=WorkStatus.RESERVED)
    await create_transaction(work=auction)

    await run_job_after(decline_expired_requests, timedelta(hours=72))

    assert (await reload_row(auction)).status is WorkStatus.ENDED


async def test_timeout_keeps_promised_transaction(run_job_after, create_transaction, reload_row):
    transaction = await create_transaction(TransactionState.PROMISED)

    await run_job_after(decline_expired_requests, timedelta(days=30))

    assert (await reload_row(transaction)).state is TransactionState.PROMISED


@pytest.mark.usefixtures("transaction_marked_by_buyer")
@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(71, 0), (72, 1)])
async def test_counterparty_is_reminded_once_after_3_days(
    run_job_after, seller, fetch_notification_types, elapsed_hours, expected_count
):
    await run_job_after(send_completion_reminders, timedelta(hours=elapsed_hours))

    notification_types = await fetch_notification_types(seller)
    assert notification_types.count(NotificationType.COMPLETION_REMINDER) == expected_count


@pytest.mark.parametrize("action", ["complete", "cancel"])
async def test_ended_transaction_sends_no_reminder(
    run_job_after,
    transaction_marked_by_buyer,
    seller_client,
    seller,
    fetch_notification_types,
    action,
):
    path = f"/transactions/{transaction_marked_by_buyer.id}/{action}"
    await seller_client.post(path, json={"reason": "Damaged"})

    await run_job_after(send_completion_reminders, timedelta(days=3))

    assert NotificationType.COMPLETION_REMINDER not in await fetch_notification_types(seller)
