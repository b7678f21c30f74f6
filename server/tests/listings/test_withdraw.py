import pytest

from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus


@pytest.fixture
def withdraw_work(seller_client):
    async def withdraw_work(work):
        return (await seller_client.post(f"/works/{work.id}/withdraw")).json()

    return withdraw_work


async def test_active_work_becomes_withdrawn(withdraw_work, create_work):
    assert (await withdraw_work(await create_work()))["status"] == "withdrawn"


async def test_auction_without_offers_becomes_withdrawn(withdraw_work, create_auction):
    assert (await withdraw_work(await create_auction()))["status"] == "withdrawn"


async def test_auction_with_offer_returns_auction_has_offers(withdraw_work, create_auction):
    assert (await withdraw_work(await create_auction(120_000)))["code"] == "auctionHasOffers"


@pytest.mark.parametrize("status", sorted(set(WorkStatus) - {WorkStatus.ACTIVE}))
async def test_inactive_work_returns_invalid_state(withdraw_work, create_work, status):
    assert (await withdraw_work(await create_work(status=status)))["code"] == "invalidState"


async def test_withdrawal_declines_open_request(
    withdraw_work, create_work, create_transaction, reload_row
):
    work = await create_work()
    request = await create_transaction(work=work)

    await withdraw_work(work)

    assert (await reload_row(request)).state is TransactionState.DECLINED
