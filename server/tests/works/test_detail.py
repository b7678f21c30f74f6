import pytest

from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus


async def test_detail_lists_images_in_seller_order(guest_client, create_work, create_media, seller):
    image_paths = [(await create_media(seller.id)).path for _ in range(3)][::-1]
    work = await create_work(image_paths=image_paths)

    response = await guest_client.get(f"/works/{work.id}")

    assert [image["path"] for image in response.json()["images"]] == image_paths


@pytest.mark.parametrize("status", [WorkStatus.DRAFT, WorkStatus.HIDDEN])
async def test_private_work_returns_404_to_other_user(buyer_client, create_work, status):
    work = await create_work(status=status)

    assert (await buyer_client.get(f"/works/{work.id}")).status_code == 404


async def test_work_of_hidden_seller_returns_404(guest_client, create_work, seller, update_row):
    work = await create_work()
    await update_row(seller, status=UserStatus.HIDDEN)

    assert (await guest_client.get(f"/works/{work.id}")).status_code == 404


async def test_active_work_allows_seller_to_edit_and_withdraw(seller_client, create_work):
    work = await create_work()

    response = await seller_client.get(f"/works/{work.id}")

    assert response.json()["allowedActions"] == ["edit", "withdraw"]


async def test_highest_bidder_has_leading_status(buyer_client, buyer, create_auction):
    work = await create_auction(120_000, buyer)

    response = await buyer_client.get(f"/works/{work.id}")

    assert response.json()["bidStatus"] == "leading"


async def test_buyer_with_open_request_gets_transaction_id(buyer_client, create_transaction):
    transaction = await create_transaction()

    response = await buyer_client.get(f"/works/{transaction.work_id}")

    assert response.json()["transactionId"] == str(transaction.id)
