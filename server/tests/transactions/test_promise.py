import asyncio

import pytest

from geolda.clock import get_current_time
from geolda.models.block import Block
from geolda.models.notification import NotificationType
from geolda.models.transaction import DeclineReason, TransactionState
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.realtime.publisher import get_user_topic
from geolda.transactions.rules import REQUEST_TIMEOUT


@pytest.fixture
def promise_transaction(seller_client):
    return lambda transaction: seller_client.post(f"/transactions/{transaction.id}/promise")


async def test_promise_reserves_work(
    promise_transaction, create_transaction, create_work, reload_row
):
    work = await create_work()

    response = await promise_transaction(await create_transaction(work=work))

    assert response.json()["state"] == "promised"
    assert (await reload_row(work)).status is WorkStatus.RESERVED


async def test_promise_notifies_buyer(
    promise_transaction, create_transaction, buyer, fetch_notification_types
):
    await promise_transaction(await create_transaction())

    assert await fetch_notification_types(buyer) == [NotificationType.TRANSACTION_PROMISED]


async def test_promise_publishes_badge_update_to_seller(
    promise_transaction, create_transaction, seller, fetch_published_events
):
    await promise_transaction(await create_transaction())

    assert {"type": "badge.update"} in await fetch_published_events(get_user_topic(seller.id))


async def test_promise_declines_and_notifies_other_requests(
    promise_transaction,
    create_transaction,
    create_work,
    create_user,
    reload_row,
    fetch_notification_types,
):
    work = await create_work()
    other_buyer = await create_user()
    other_request = await create_transaction(work=work, buyer_id=other_buyer.id)

    await promise_transaction(await create_transaction(work=work))

    other_request = await reload_row(other_request)
    assert other_request.state is TransactionState.DECLINED
    assert other_request.decline_reason is DeclineReason.OTHER_BUYER
    assert await fetch_notification_types(other_buyer) == [NotificationType.TRANSACTION_DECLINED]


async def test_concurrent_promises_for_one_work_have_one_success(
    promise_transaction, create_transaction, create_work, create_user
):
    work = await create_work()
    requests = [
        await create_transaction(work=work, buyer_id=(await create_user()).id) for _ in range(3)
    ]

    responses = await asyncio.gather(*map(promise_transaction, requests))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_promise_to_auction_winner_succeeds(
    promise_transaction, create_transaction, create_auction, buyer
):
    auction = await create_auction(120_000, buyer, status=WorkStatus.RESERVED)

    response = await promise_transaction(await create_transaction(work=auction))

    assert response.json()["state"] == "promised"


async def test_promise_to_blocked_buyer_succeeds(
    promise_transaction, create_transaction, insert_row
):
    transaction = await create_transaction()
    await insert_row(Block(blocker_id=transaction.seller_id, blocked_id=transaction.buyer_id))

    assert (await promise_transaction(transaction)).json()["state"] == "promised"


async def test_promise_after_72_hours_returns_409(promise_transaction, create_transaction):
    transaction = await create_transaction(created_at=get_current_time() - REQUEST_TIMEOUT)

    assert (await promise_transaction(transaction)).status_code == 409


async def test_promise_to_deleted_buyer_is_refused(
    promise_transaction, create_transaction, buyer, update_row
):
    await update_row(buyer, status=UserStatus.DELETION_REQUESTED)

    response = await promise_transaction(await create_transaction())

    assert response.json()["code"] == "userUnavailable"


async def test_promise_of_hidden_work_is_refused(
    promise_transaction, create_transaction, create_work
):
    transaction = await create_transaction(work=await create_work(status=WorkStatus.HIDDEN))

    assert (await promise_transaction(transaction)).json()["code"] == "workUnavailable"
