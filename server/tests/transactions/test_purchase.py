import asyncio
from uuid import uuid4

import pytest

from geolda.models.block import Block
from geolda.models.notification import NotificationType
from geolda.models.transaction import TransactionState
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.realtime.publisher import get_user_topic


async def request_purchase(client, work, **fields):
    return await client.post("/transactions", json={"workId": str(work.id), **fields})


async def test_request_creates_requested_transaction_at_price(buyer_client, create_work):
    response = await request_purchase(buyer_client, await create_work(price=50_000))

    assert response.status_code == 201
    assert response.json()["state"] == "requested"
    assert response.json()["amount"] == 50_000


async def test_request_notifies_seller(buyer_client, create_work, seller, fetch_notification_types):
    await request_purchase(buyer_client, await create_work())

    assert await fetch_notification_types(seller) == [NotificationType.PURCHASE_REQUESTED]


async def test_request_publishes_update_to_both_parties(
    buyer_client, create_work, buyer, seller, fetch_published_events
):
    response = await request_purchase(buyer_client, await create_work())

    expected_event = {"type": "transaction.updated", "transactionId": response.json()["id"]}
    assert expected_event in await fetch_published_events(get_user_topic(buyer.id))
    assert expected_event in await fetch_published_events(get_user_topic(seller.id))


async def test_request_by_second_buyer_succeeds(buyer_client, unrelated_client, create_work):
    work = await create_work()
    await request_purchase(buyer_client, work)

    assert (await request_purchase(unrelated_client, work)).status_code == 201


async def test_concurrent_requests_by_one_buyer_create_one_transaction(buyer_client, create_work):
    work = await create_work()

    responses = await asyncio.gather(*(request_purchase(buyer_client, work) for _ in range(2)))

    assert {response.json().get("code") for response in responses} == {None, "requestExists"}


async def test_request_after_own_cancelled_request_succeeds(
    buyer_client, create_work, create_transaction
):
    work = await create_work()
    await create_transaction(TransactionState.CANCELLED, work)

    assert (await request_purchase(buyer_client, work)).status_code == 201


async def test_stale_expected_price_returns_409_with_current_price(buyer_client, create_work):
    work = await create_work(price=60_000)

    response = await request_purchase(buyer_client, work, expectedPrice=50_000)

    assert response.status_code == 409
    assert response.json()["currentPrice"] == 60_000


async def test_price_edit_keeps_requested_amount(buyer_client, create_work, update_row):
    work = await create_work(price=50_000)
    transaction_id = (await request_purchase(buyer_client, work)).json()["id"]

    await update_row(work, price=90_000)

    assert (await buyer_client.get(f"/transactions/{transaction_id}")).json()["amount"] == 50_000


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (WorkStatus.RESERVED, "workUnavailable"),
        (WorkStatus.SOLD, "workUnavailable"),
        (WorkStatus.WITHDRAWN, "workUnavailable"),
        (WorkStatus.DRAFT, "notFound"),
        (WorkStatus.HIDDEN, "notFound"),
    ],
)
async def test_request_for_inactive_work_is_refused(
    buyer_client, create_work, status, expected_code
):
    response = await request_purchase(buyer_client, await create_work(status=status))

    assert response.json()["code"] == expected_code


async def test_request_for_unknown_work_returns_404(buyer_client):
    response = await buyer_client.post("/transactions", json={"workId": str(uuid4())})

    assert response.status_code == 404


async def test_request_for_auction_is_refused(buyer_client, create_auction):
    response = await request_purchase(buyer_client, await create_auction())

    assert response.json()["code"] == "workUnavailable"


async def test_request_for_own_work_is_refused(seller_client, create_work):
    response = await request_purchase(seller_client, await create_work())

    assert response.json()["code"] == "selfAction"


async def test_request_by_blocked_buyer_is_refused(buyer_client, create_work, buyer, insert_row):
    work = await create_work()
    await insert_row(Block(blocker_id=work.seller_id, blocked_id=buyer.id))

    assert (await request_purchase(buyer_client, work)).json()["code"] == "blocked"


async def test_request_by_browse_only_user_is_refused(create_client, browse_only_user, create_work):
    response = await request_purchase(await create_client(browse_only_user), await create_work())

    assert response.json()["code"] == "browseOnly"


async def test_request_to_hidden_seller_is_refused(buyer_client, create_work, seller, update_row):
    await update_row(seller, status=UserStatus.HIDDEN)

    response = await request_purchase(buyer_client, await create_work())

    assert response.json()["code"] == "userUnavailable"


async def test_request_runs_at_most_seven_statements(buyer_client, create_work, record_queries):
    work = await create_work()

    with record_queries() as statements:
        await request_purchase(buyer_client, work)

    assert len(statements) <= 7
