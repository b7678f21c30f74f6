import asyncio
from datetime import timedelta

import pytest
import time_machine

from geolda.clock import get_current_time
from geolda.errors import ApiError
from geolda.listings.service import publish_work
from geolda.models.user import UserStatus
from geolda.models.work import SaleType

AUCTION_PRICING = {"start_price": 100_000, "min_increment": 5_000, "duration_days": 7}


@pytest.fixture
def publish_draft(seller_client):
    async def publish_draft(draft):
        return await seller_client.post(f"/works/{draft.id}/publish")

    return publish_draft


async def test_published_work_is_visible_to_guests(publish_draft, create_draft, guest_client):
    draft = await create_draft()

    await publish_draft(draft)

    assert (await guest_client.get(f"/works/{draft.id}")).json()["status"] == "active"


async def test_auction_duration_starts_at_publication(publish_draft, create_draft, reload_row):
    draft = await create_draft(sale_type=SaleType.AUCTION, **AUCTION_PRICING)
    publication_time = get_current_time().replace(microsecond=0) + timedelta(minutes=10)

    with time_machine.travel(publication_time, tick=False):
        await publish_draft(draft)

    assert (await reload_row(draft)).ends_at == publication_time + timedelta(days=7)


async def test_fixed_price_work_drops_auction_fields(publish_draft, create_draft):
    work = (await publish_draft(await create_draft(**AUCTION_PRICING))).json()

    assert {work[name] for name in ("startPrice", "minIncrement", "endsAt")} == {None}


async def test_auction_drops_fixed_price(publish_draft, create_draft):
    draft = await create_draft(sale_type=SaleType.AUCTION, price=50_000, **AUCTION_PRICING)

    assert (await publish_draft(draft)).json()["price"] is None


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"image_paths": []}, ["imagePaths"]),
        ({"category": None, "medium": "", "region": None}, ["category", "medium", "region"]),
        ({"price": None}, ["price"]),
        ({"sale_type": SaleType.AUCTION}, ["startPrice", "minIncrement", "durationDays"]),
    ],
)
async def test_incomplete_draft_returns_missing_fields(
    publish_draft, create_draft, overrides, expected_fields
):
    response = await publish_draft(await create_draft(**overrides))

    assert [error["field"] for error in response.json()["fields"]] == expected_fields


async def test_draft_with_hidden_image_is_refused(
    publish_draft, create_draft, create_media, seller
):
    media = await create_media(seller.id, is_hidden=True)

    response = await publish_draft(await create_draft(image_paths=[media.path]))

    assert response.json()["code"] == "imageUnavailable"


async def test_publish_makes_seller_an_artist(buyer_client, buyer, create_draft, reload_row):
    draft = await create_draft(seller_id=buyer.id)

    await buyer_client.post(f"/works/{draft.id}/publish")

    assert (await reload_row(buyer)).is_artist


async def test_publish_queues_announcement(publish_draft, create_draft, reload_row):
    draft = await create_draft()

    await publish_draft(draft)

    assert (await reload_row(draft)).is_announcement_pending


async def test_concurrent_publishes_succeed_once(publish_draft, create_draft):
    draft = await create_draft()

    responses = await asyncio.gather(publish_draft(draft), publish_draft(draft))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_seller_hidden_after_authentication_cannot_publish(
    database, create_draft, update_row, seller
):
    draft = await create_draft()
    await update_row(seller, status=UserStatus.HIDDEN)

    with pytest.raises(ApiError, match="may no longer trade"):
        async with database.begin_transaction() as session:
            await publish_work(session, seller.id, draft.id)
