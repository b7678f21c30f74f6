import pytest

from geolda.clock import get_current_time
from geolda.models.offer import Offer
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus


async def get_detail(client, work_id):
    return (await client.get(f"/works/{work_id}")).json()


@pytest.mark.parametrize(
    ("status", "expected_actions"),
    [
        (WorkStatus.DRAFT, ["edit", "publish", "delete"]),
        (WorkStatus.ACTIVE, ["edit", "withdraw"]),
        (WorkStatus.RESERVED, []),
        (WorkStatus.SOLD, []),
        (WorkStatus.ENDED, ["relist"]),
        (WorkStatus.WITHDRAWN, ["relist"]),
        (WorkStatus.HIDDEN, []),
    ],
)
async def test_seller_actions_follow_status(seller_client, create_work, status, expected_actions):
    work = await create_work(status=status)

    assert (await get_detail(seller_client, work.id))["allowedActions"] == expected_actions


@pytest.mark.parametrize(("highest_offer", "expected"), [(None, ["withdraw"]), (120_000, [])])
async def test_seller_can_withdraw_auction_only_without_offers(
    seller_client, create_auction, highest_offer, expected
):
    work = await create_auction(highest_offer)

    assert (await get_detail(seller_client, work.id))["allowedActions"] == expected


@pytest.mark.parametrize(
    ("status", "expected"),
    [(WorkStatus.ACTIVE, ["request", "report"]), (WorkStatus.RESERVED, ["report"])],
)
async def test_only_active_work_allows_request(guest_client, create_work, status, expected):
    work = await create_work(status=status)

    assert (await get_detail(guest_client, work.id))["allowedActions"] == expected


async def test_running_auction_allows_offer(buyer_client, create_auction):
    work = await create_auction()

    assert (await get_detail(buyer_client, work.id))["allowedActions"] == ["offer", "report"]


async def test_active_auction_past_ends_at_allows_no_offer(buyer_client, create_auction):
    work = await create_auction(ends_at=get_current_time())

    assert (await get_detail(buyer_client, work.id))["allowedActions"] == ["report"]


@pytest.mark.parametrize(
    ("status", "expected"), [(WorkStatus.ACTIVE, "leading"), (WorkStatus.RESERVED, "won")]
)
async def test_highest_bidder_leads_then_wins(
    buyer_client, buyer, create_auction, status, expected
):
    work = await create_auction(120_000, buyer, status=status)

    assert (await get_detail(buyer_client, work.id))["bidStatus"] == expected


@pytest.mark.parametrize(
    ("status", "expected"), [(WorkStatus.ACTIVE, "outbid"), (WorkStatus.RESERVED, "lost")]
)
async def test_lower_bidder_is_outbid_then_loses(
    buyer_client, buyer, create_auction, insert_row, status, expected
):
    work = await create_auction(120_000, status=status)
    await insert_row(Offer(work_id=work.id, bidder_id=buyer.id, amount=100_000))

    assert (await get_detail(buyer_client, work.id))["bidStatus"] == expected


async def test_voided_offer_gives_no_bid_status(buyer_client, buyer, create_auction, insert_row):
    work = await create_auction(120_000)
    await insert_row(
        Offer(work_id=work.id, bidder_id=buyer.id, amount=100_000, voided_at=get_current_time())
    )

    assert (await get_detail(buyer_client, work.id))["bidStatus"] is None


async def test_highest_bidder_gets_own_maximum(buyer_client, buyer, create_auction):
    work = await create_auction(120_000, buyer, highest_bidder_maximum=150_000)

    assert (await get_detail(buyer_client, work.id))["maximumAmount"] == 150_000


async def test_other_viewers_get_no_maximum(
    guest_client, seller_client, unrelated_client, create_auction
):
    work = await create_auction(120_000, highest_bidder_maximum=150_000)

    for client in (guest_client, seller_client, unrelated_client):
        assert (await get_detail(client, work.id))["maximumAmount"] is None


async def test_detail_omits_highest_bidder_id(seller_client, buyer, create_auction):
    work = await create_auction(120_000, buyer)

    assert str(buyer.id) not in (await seller_client.get(f"/works/{work.id}")).text


async def test_buyer_with_open_request_gets_transaction_id(buyer_client, create_transaction):
    transaction = await create_transaction()

    detail = await get_detail(buyer_client, transaction.work_id)

    assert detail["transactionId"] == str(transaction.id)


async def test_seller_of_reserved_work_gets_transaction_id(seller_client, create_transaction):
    transaction = await create_transaction(TransactionState.PROMISED)

    detail = await get_detail(seller_client, transaction.work_id)

    assert detail["transactionId"] == str(transaction.id)


async def test_seller_of_active_work_gets_no_transaction_id(seller_client, create_transaction):
    transaction = await create_transaction()

    assert (await get_detail(seller_client, transaction.work_id))["transactionId"] is None


@pytest.mark.parametrize("state", [TransactionState.CANCELLED, TransactionState.DECLINED])
async def test_closed_request_gives_no_transaction_id(buyer_client, create_transaction, state):
    transaction = await create_transaction(state)

    assert (await get_detail(buyer_client, transaction.work_id))["transactionId"] is None


async def test_unrelated_user_gets_no_transaction_id(unrelated_client, create_transaction):
    transaction = await create_transaction(TransactionState.PROMISED)

    assert (await get_detail(unrelated_client, transaction.work_id))["transactionId"] is None
