import asyncio

import pytest

from geolda.models.notification import NotificationType
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus
from geolda.realtime.publisher import get_user_topic


@pytest.fixture
async def work(create_work):
    return await create_work(status=WorkStatus.RESERVED)


@pytest.fixture
async def transaction(create_transaction, work):
    return await create_transaction(TransactionState.PROMISED, work)


@pytest.fixture
def mark_completed(transaction):
    return lambda client: client.post(f"/transactions/{transaction.id}/complete")


async def test_first_mark_keeps_transaction_promised(mark_completed, buyer_client):
    detail = (await mark_completed(buyer_client)).json()

    assert detail["state"] == "promised"
    assert detail["buyerCompletedAt"] is not None
    assert detail["sellerCompletedAt"] is None


async def test_first_mark_publishes_update_to_counterparty(
    mark_completed, buyer_client, transaction, fetch_published_events
):
    await mark_completed(buyer_client)

    events = await fetch_published_events(get_user_topic(transaction.seller_id))
    assert {"type": "transaction.updated", "transactionId": str(transaction.id)} in events


async def test_second_mark_by_same_party_returns_409(mark_completed, buyer_client):
    await mark_completed(buyer_client)

    assert (await mark_completed(buyer_client)).status_code == 409


async def test_concurrent_marks_by_both_parties_sell_work(
    mark_completed, buyer_client, seller_client, transaction, work, reload_row
):
    await asyncio.gather(mark_completed(buyer_client), mark_completed(seller_client))

    assert (await reload_row(transaction)).state is TransactionState.COMPLETED
    assert (await reload_row(work)).status is WorkStatus.SOLD


async def test_completion_increments_recent_sale_count(
    mark_completed, buyer_client, seller_client, seller, reload_row
):
    await mark_completed(buyer_client)
    await mark_completed(seller_client)

    assert (await reload_row(seller)).recent_sale_count == 1


async def test_each_mark_notifies_counterparty(
    mark_completed, buyer_client, seller_client, buyer, seller, fetch_notification_types
):
    await mark_completed(buyer_client)
    await mark_completed(seller_client)

    assert await fetch_notification_types(seller) == [NotificationType.COMPLETION_MARKED]
    assert await fetch_notification_types(buyer) == [NotificationType.TRANSACTION_COMPLETED]
