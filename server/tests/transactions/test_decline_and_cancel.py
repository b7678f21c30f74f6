import pytest

from geolda.models.notification import NotificationType
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus


@pytest.fixture
async def won_auction(create_auction, buyer):
    return await create_auction(120_000, buyer, status=WorkStatus.RESERVED)


async def cancel_transaction(client, transaction, reason="Too wide for my wall"):
    return await client.post(f"/transactions/{transaction.id}/cancel", json={"reason": reason})


async def test_decline_notifies_buyer(
    seller_client, create_transaction, buyer, fetch_notification_types
):
    transaction = await create_transaction()

    response = await seller_client.post(f"/transactions/{transaction.id}/decline")

    assert response.json()["state"] == "declined"
    assert await fetch_notification_types(buyer) == [NotificationType.TRANSACTION_DECLINED]


async def test_decline_of_auction_winner_ends_work(
    seller_client, create_transaction, won_auction, reload_row
):
    transaction = await create_transaction(work=won_auction)

    await seller_client.post(f"/transactions/{transaction.id}/decline")

    assert (await reload_row(won_auction)).status is WorkStatus.ENDED


async def test_cancel_stores_reason_and_party(buyer_client, create_transaction, buyer):
    response = await cancel_transaction(buyer_client, await create_transaction(), " Too wide ")

    assert response.json()["state"] == "cancelled"
    assert response.json()["cancelReason"] == "Too wide"
    assert response.json()["cancelledById"] == str(buyer.id)


async def test_cancel_by_seller_notifies_buyer(
    seller_client, create_transaction, buyer, fetch_notification_types
):
    await cancel_transaction(seller_client, await create_transaction(TransactionState.PROMISED))

    assert await fetch_notification_types(buyer) == [NotificationType.TRANSACTION_CANCELLED]


async def test_cancel_of_promise_reactivates_fixed_price_work(
    buyer_client, create_transaction, create_work, reload_row
):
    work = await create_work(status=WorkStatus.RESERVED)
    transaction = await create_transaction(TransactionState.PROMISED, work)

    await cancel_transaction(buyer_client, transaction)

    assert (await reload_row(work)).status is WorkStatus.ACTIVE


@pytest.mark.parametrize("state", [TransactionState.REQUESTED, TransactionState.PROMISED])
async def test_cancel_by_auction_winner_ends_work(
    buyer_client, create_transaction, won_auction, reload_row, state
):
    await cancel_transaction(buyer_client, await create_transaction(state, won_auction))

    assert (await reload_row(won_auction)).status is WorkStatus.ENDED


@pytest.mark.parametrize("reason", [None, " \n ", "가" * 301], ids=["null", "blank", "too_long"])
async def test_cancel_with_invalid_reason_returns_422(buyer_client, create_transaction, reason):
    response = await cancel_transaction(buyer_client, await create_transaction(), reason)

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "reason"
