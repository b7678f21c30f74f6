import pytest

from geolda.models.offer import Offer
from geolda.models.transaction import TransactionState


async def test_deletion_signs_out_every_device(buyer, buyer_client, create_client):
    other_device_client = await create_client(buyer)

    await buyer_client.delete("/me")

    assert (await buyer_client.get("/me")).status_code == 401
    assert (await other_device_client.get("/me")).status_code == 401


async def test_deletion_closes_socket_with_4401(buyer, buyer_client, open_socket):
    socket = await open_socket(buyer)

    await buyer_client.delete("/me")

    assert await socket.receive_close_code() == 4401


async def test_deletion_hides_profile_and_works_before_any_job(
    seller, seller_client, create_work, guest_client
):
    await create_work()

    await seller_client.delete("/me")

    assert (await guest_client.get(f"/artists/{seller.id}")).status_code == 404
    assert (await guest_client.get("/works")).json()["items"] == []


class TestBuyerDeletedDuringPromisedTransactionWhileLeadingAuction:
    @pytest.fixture
    async def transaction(self, create_transaction):
        return await create_transaction(TransactionState.PROMISED)

    @pytest.fixture
    async def second_bidder(self, create_user):
        return await create_user()

    @pytest.fixture
    async def auction(self, create_auction, buyer, second_bidder, insert_row):
        work = await create_auction(120_000, buyer, bid_count=2)
        await insert_row(Offer(work_id=work.id, bidder_id=second_bidder.id, amount=110_000))
        return work

    @pytest.fixture(autouse=True)
    async def delete_buyer(self, transaction, auction, buyer_client, run_closure_job):
        await buyer_client.delete("/me")
        await run_closure_job()

    @pytest.mark.parametrize(
        "url",
        ["/transactions?role=seller", "/notifications", "/me/listings", "/works/{id}/offers"],
    )
    async def test_seller_list_loads_without_buyer_name(self, seller_client, auction, buyer, url):
        response = await seller_client.get(url.format(id=auction.id))

        assert response.json()["items"] != []
        assert buyer.display_name not in response.text

    async def test_transaction_is_cancelled(self, seller_client, transaction):
        response = await seller_client.get(f"/transactions/{transaction.id}")

        assert response.json()["state"] == "cancelled"

    async def test_auction_goes_to_next_valid_offer(self, auction, second_bidder, reload_row):
        work = await reload_row(auction)

        assert (work.highest_bidder_id, work.highest_offer) == (second_bidder.id, 110_000)
