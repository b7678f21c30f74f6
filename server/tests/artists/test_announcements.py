import asyncio

import pytest
from sqlalchemy import select

from geolda.artists import jobs
from geolda.artists.jobs import announce_new_works
from geolda.models.block import Block
from geolda.models.notification import Notification, NotificationType
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus


@pytest.fixture
async def new_work(create_follow, create_work, buyer, seller):
    await create_follow(buyer, seller)
    return await create_work(is_announcement_pending=True)


@pytest.fixture
def fetch_recipient_ids(fetch_rows):
    return lambda: fetch_rows(select(Notification.user_id).order_by(Notification.user_id))


async def test_follower_gets_notification_with_artist_and_work(
    database, new_work, buyer, seller, fetch_rows
):
    await announce_new_works(database)

    [notification] = await fetch_rows(select(Notification))
    assert (notification.user_id, notification.type) == (buyer.id, NotificationType.NEW_WORK)
    assert (notification.actor_id, notification.work_id) == (seller.id, new_work.id)


async def test_finished_announcement_is_not_pending(database, new_work, reload_row):
    await announce_new_works(database)

    assert not (await reload_row(new_work)).is_announcement_pending


async def test_concurrent_and_repeated_runs_notify_once(
    database, new_work, buyer, fetch_recipient_ids
):
    await asyncio.gather(announce_new_works(database), announce_new_works(database))
    await announce_new_works(database)

    assert await fetch_recipient_ids() == [buyer.id]


@pytest.mark.parametrize(("run_count", "expected_count"), [(1, 2), (2, 4), (4, 5)])
async def test_each_run_notifies_the_next_batch(
    database,
    create_user,
    create_follow,
    create_work,
    seller,
    fetch_recipient_ids,
    monkeypatch,
    run_count,
    expected_count,
):
    monkeypatch.setattr(jobs, "ANNOUNCEMENT_BATCH_SIZE", 2)
    followers = [await create_user() for _ in range(5)]
    for follower in followers:
        await create_follow(follower, seller)
    await create_work(is_announcement_pending=True)

    for _ in range(run_count):
        await announce_new_works(database)

    assert await fetch_recipient_ids() == sorted(user.id for user in followers)[:expected_count]


async def test_follow_after_publication_is_not_notified(
    database, new_work, create_follow, create_user, buyer, seller, fetch_recipient_ids
):
    await create_follow(await create_user(), seller)

    await announce_new_works(database)

    assert await fetch_recipient_ids() == [buyer.id]


@pytest.mark.parametrize("status", [WorkStatus.WITHDRAWN, WorkStatus.HIDDEN, WorkStatus.SOLD])
async def test_work_no_longer_for_sale_is_not_announced(
    database, new_work, update_row, fetch_recipient_ids, status
):
    await update_row(new_work, status=status)

    await announce_new_works(database)

    assert await fetch_recipient_ids() == []


@pytest.mark.parametrize("is_artist_hidden", [True, False])
async def test_hidden_artist_or_follower_prevents_notification(
    database, new_work, update_row, buyer, seller, fetch_recipient_ids, is_artist_hidden
):
    await update_row(seller if is_artist_hidden else buyer, status=UserStatus.HIDDEN)

    await announce_new_works(database)

    assert await fetch_recipient_ids() == []


@pytest.mark.parametrize("is_artist_blocker", [True, False])
async def test_block_in_either_direction_prevents_notification(
    database, new_work, insert_row, buyer, seller, fetch_recipient_ids, is_artist_blocker
):
    blocker, blocked = (seller, buyer) if is_artist_blocker else (buyer, seller)
    await insert_row(Block(blocker_id=blocker.id, blocked_id=blocked.id))

    await announce_new_works(database)

    assert await fetch_recipient_ids() == []
