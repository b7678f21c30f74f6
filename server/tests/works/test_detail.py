from uuid import uuid4

import pytest

from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus

SELLER_ONLY_STATUSES = [WorkStatus.DRAFT, WorkStatus.WITHDRAWN, WorkStatus.HIDDEN]


async def test_detail_lists_images_in_seller_order(guest_client, create_work, create_media, seller):
    image_paths = [(await create_media(seller.id)).path for _ in range(3)][::-1]
    work = await create_work(image_paths=image_paths)

    response = await guest_client.get(f"/works/{work.id}")

    assert [image["path"] for image in response.json()["images"]] == image_paths


async def test_detail_omits_hidden_image(guest_client, create_work, create_media, seller):
    work = await create_work(image_paths=[(await create_media(seller.id, is_hidden=True)).path])

    response = await guest_client.get(f"/works/{work.id}")

    assert response.json()["images"] == []
    assert response.json()["cover"] is None


async def test_unknown_work_returns_404(guest_client):
    assert (await guest_client.get(f"/works/{uuid4()}")).status_code == 404


@pytest.mark.parametrize("status", sorted(set(WorkStatus) - set(SELLER_ONLY_STATUSES)))
async def test_public_work_is_returned_to_guest(guest_client, create_work, status):
    work = await create_work(status=status)

    assert (await guest_client.get(f"/works/{work.id}")).json()["status"] == status


@pytest.mark.parametrize("status", SELLER_ONLY_STATUSES)
async def test_private_work_returns_404_to_other_user(buyer_client, create_work, status):
    work = await create_work(status=status)

    assert (await buyer_client.get(f"/works/{work.id}")).status_code == 404


@pytest.mark.parametrize("status", SELLER_ONLY_STATUSES)
async def test_private_work_is_returned_to_seller(seller_client, create_work, status):
    work = await create_work(status=status)

    assert (await seller_client.get(f"/works/{work.id}")).json()["isOwnWork"] is True


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_work_of_inactive_seller_returns_404(guest_client, create_work, create_user, status):
    work = await create_work((await create_user(status=status)).id)

    assert (await guest_client.get(f"/works/{work.id}")).status_code == 404


@pytest.mark.parametrize(("highest_offer", "expected"), [(None, 100_000), (120_000, 125_000)])
async def test_running_auction_has_minimum_amount(
    guest_client, create_auction, highest_offer, expected
):
    work = await create_auction(highest_offer, start_price=100_000, min_increment=5_000)

    assert (await guest_client.get(f"/works/{work.id}")).json()["minimumAmount"] == expected


async def test_ended_auction_has_no_minimum_amount(guest_client, create_auction):
    work = await create_auction(status=WorkStatus.ENDED)

    assert (await guest_client.get(f"/works/{work.id}")).json()["minimumAmount"] is None


async def test_guest_detail_runs_one_statement(guest_client, create_auction, record_queries):
    work = await create_auction(120_000)

    with record_queries() as statements:
        await guest_client.get(f"/works/{work.id}")

    assert len(statements) == 1
