import pytest

from geolda.models.transaction import TransactionState
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.pagination import PAGE_SIZE


async def list_transactions(client, role, **parameters):
    return (await client.get("/transactions", params={"role": role, **parameters})).json()


async def get_open_transaction(client, user):
    return (await client.get(f"/users/{user.id}/open-transaction")).json()["transaction"]


async def test_selling_list_shows_work_and_buyer(seller_client, create_transaction):
    await create_transaction()

    [item] = (await list_transactions(seller_client, "seller"))["items"]

    assert item["work"]["title"] == "Surf at Hyeopjae"
    assert item["counterparty"]["displayName"] == "Blue Door"


async def test_buying_list_excludes_own_sales(seller_client, create_transaction):
    await create_transaction()

    assert (await list_transactions(seller_client, "buyer"))["items"] == []


async def test_pages_list_each_transaction_once_newest_first(buyer_client, create_transaction):
    expected_ids = [str((await create_transaction()).id) for _ in range(PAGE_SIZE + 1)][::-1]

    first_page = await list_transactions(buyer_client, "buyer")
    second_page = await list_transactions(buyer_client, "buyer", cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == expected_ids


@pytest.mark.parametrize("row_count", [1, 6])
async def test_list_runs_two_statements_for_any_length(
    buyer_client, create_transaction, record_queries, row_count
):
    for _ in range(row_count):
        await create_transaction()

    with record_queries() as statements:
        await list_transactions(buyer_client, "buyer")

    assert len(statements) == 2


async def test_detail_for_unrelated_user_returns_404(unrelated_client, create_transaction):
    transaction = await create_transaction()

    assert (await unrelated_client.get(f"/transactions/{transaction.id}")).status_code == 404


async def test_detail_of_won_auction_has_auction_origin(
    buyer_client, create_transaction, create_auction
):
    transaction = await create_transaction(work=await create_auction(status=WorkStatus.RESERVED))

    assert (await buyer_client.get(f"/transactions/{transaction.id}")).json()["origin"] == "auction"


async def test_history_omits_hidden_work(buyer_client, create_transaction, create_work):
    work = await create_work(status=WorkStatus.HIDDEN)
    await create_transaction(TransactionState.COMPLETED, work)

    [item] = (await list_transactions(buyer_client, "buyer"))["items"]

    assert item["work"] is None


async def test_history_after_purge_keeps_amount_without_party(
    buyer_client, create_transaction, seller, update_row
):
    await create_transaction(TransactionState.COMPLETED, work_id=None, amount=70_000)
    await update_row(seller, status=UserStatus.DELETION_REQUESTED)

    [item] = (await list_transactions(buyer_client, "buyer"))["items"]
    detail = (await buyer_client.get(f"/transactions/{item['id']}")).json()

    assert detail["amount"] == 70_000
    assert detail["counterparty"]["isDeleted"] is True
    assert detail["counterparty"]["displayName"] is None
    assert detail["allowedActions"] == []


async def test_detail_omits_cancel_reason_of_hidden_party(
    buyer_client, create_transaction, seller, update_row
):
    transaction = await create_transaction(
        TransactionState.CANCELLED, cancel_reason="Sold elsewhere", cancelled_by_id=seller.id
    )
    await update_row(seller, status=UserStatus.HIDDEN)

    response = await buyer_client.get(f"/transactions/{transaction.id}")

    assert response.json()["cancelReason"] is None


async def test_open_transaction_is_latest_one_for_both_parties(
    buyer_client, seller_client, buyer, seller, create_transaction
):
    await create_transaction()
    expected_id = str((await create_transaction(TransactionState.PROMISED)).id)
    await create_transaction(TransactionState.COMPLETED)

    assert (await get_open_transaction(buyer_client, seller))["id"] == expected_id
    assert (await get_open_transaction(seller_client, buyer))["id"] == expected_id


async def test_open_transaction_for_unrelated_user_is_null(
    unrelated_client, seller, create_transaction
):
    await create_transaction()

    assert await get_open_transaction(unrelated_client, seller) is None
