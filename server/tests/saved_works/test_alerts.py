import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from geolda.clock import get_current_time
from geolda.models.notification import Notification, NotificationType
from geolda.models.saved_work import SavedWork
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.saved_works.jobs import notify_ending_auctions, notify_price_drops


def get_future_time(minutes):
    return get_current_time() + timedelta(minutes=minutes)


@pytest.fixture
async def ending_auction(create_auction, insert_row, buyer):
    work = await create_auction(ends_at=get_future_time(59))
    await insert_row(SavedWork(user_id=buyer.id, work_id=work.id))
    return work


@pytest.fixture
async def discounted_work(create_work, insert_row, buyer):
    work = await create_work(price=40_000, is_price_drop_pending=True)
    await insert_row(SavedWork(user_id=buyer.id, work_id=work.id))
    return work


@pytest.fixture
def fetch_notifications(fetch_rows):
    return lambda: fetch_rows(select(Notification).order_by(Notification.created_at))


async def test_auction_with_59_minutes_left_notifies_saver(
    database, ending_auction, buyer, fetch_notifications
):
    await notify_ending_auctions(database)

    [notification] = await fetch_notifications()
    assert notification.type is NotificationType.SAVED_AUCTION_ENDING
    assert (notification.user_id, notification.work_id) == (buyer.id, ending_auction.id)


@pytest.mark.parametrize("remaining_minutes", [61, -1])
async def test_auction_outside_last_hour_notifies_nobody(
    database, ending_auction, update_row, fetch_notifications, remaining_minutes
):
    await update_row(ending_auction, ends_at=get_future_time(remaining_minutes))

    await notify_ending_auctions(database)

    assert await fetch_notifications() == []


async def test_saving_auction_again_does_not_repeat_notification(
    database, ending_auction, buyer_client, fetch_notifications
):
    await notify_ending_auctions(database)
    await buyer_client.delete(f"/works/{ending_auction.id}/save")
    await buyer_client.put(f"/works/{ending_auction.id}/save")

    await notify_ending_auctions(database)

    assert len(await fetch_notifications()) == 1


async def test_second_saver_is_notified_by_next_run(
    database, ending_auction, unrelated_client, fetch_notifications
):
    await notify_ending_auctions(database)
    await unrelated_client.put(f"/works/{ending_auction.id}/save")

    await notify_ending_auctions(database)

    first_notification, second_notification = await fetch_notifications()
    assert first_notification.user_id != second_notification.user_id


async def test_lowering_price_notifies_saver_with_new_price(
    database, create_work, buyer, buyer_client, seller_client, fetch_notifications
):
    work = await create_work(price=50_000)
    await buyer_client.put(f"/works/{work.id}/save")
    await seller_client.patch(f"/works/{work.id}", json={"price": 40_000})

    await notify_price_drops(database)

    [notification] = await fetch_notifications()
    assert notification.type is NotificationType.SAVED_PRICE_DROPPED
    assert (notification.user_id, notification.amount) == (buyer.id, 40_000)


@pytest.mark.parametrize(
    ("second_price", "expected_amounts"),
    [(30_000, [40_000, 30_000]), (40_000, [40_000]), (45_000, [40_000])],
)
async def test_second_drop_notifies_only_below_notified_price(
    database, discounted_work, update_row, fetch_notifications, second_price, expected_amounts
):
    await notify_price_drops(database)
    await update_row(discounted_work, price=second_price, is_price_drop_pending=True)

    await notify_price_drops(database)

    assert [notification.amount for notification in await fetch_notifications()] == expected_amounts


async def test_processed_price_drop_is_not_pending(database, discounted_work, reload_row):
    await notify_price_drops(database)

    assert not (await reload_row(discounted_work)).is_price_drop_pending


@pytest.mark.parametrize("run_job", [notify_ending_auctions, notify_price_drops])
async def test_concurrent_and_repeated_runs_notify_once(
    database, ending_auction, discounted_work, fetch_notifications, run_job
):
    await asyncio.gather(run_job(database), run_job(database))
    await run_job(database)

    assert len(await fetch_notifications()) == 1


@pytest.mark.parametrize("run_job", [notify_ending_auctions, notify_price_drops])
@pytest.mark.parametrize("status", [WorkStatus.RESERVED, WorkStatus.WITHDRAWN, WorkStatus.HIDDEN])
async def test_inactive_work_notifies_nobody(
    database, ending_auction, discounted_work, update_row, fetch_notifications, run_job, status
):
    for work in (ending_auction, discounted_work):
        await update_row(work, status=status)

    await run_job(database)

    assert await fetch_notifications() == []


@pytest.mark.parametrize("run_job", [notify_ending_auctions, notify_price_drops])
@pytest.mark.parametrize("is_seller_hidden", [True, False])
async def test_hidden_seller_or_saver_prevents_notification(
    database,
    ending_auction,
    discounted_work,
    buyer,
    seller,
    update_row,
    fetch_notifications,
    run_job,
    is_seller_hidden,
):
    await update_row(seller if is_seller_hidden else buyer, status=UserStatus.HIDDEN)

    await run_job(database)

    assert await fetch_notifications() == []
