from datetime import timedelta

import pytest
from sqlalchemy import select

from geolda.clock import get_current_time
from geolda.models.offer import Offer


@pytest.fixture
async def leader(create_user):
    return await create_user(display_name="Quiet Flat")


@pytest.fixture
async def auction(create_auction, leader):
    """Start 100,000 and increment 5,000; `leader` has offered 120,000."""
    return await create_auction(highest_offer=120_000, highest_bidder=leader)


@pytest.fixture
def post_offer(create_client):
    async def post_offer(bidder, work, amount, **fields):
        client = await create_client(bidder)
        return await client.post(f"/works/{work.id}/offers", json={"amount": amount, **fields})

    return post_offer


@pytest.fixture
def fetch_valid_offers(fetch_rows):
    async def fetch_valid_offers(work):
        return await fetch_rows(
            select(Offer)
            .where(Offer.work_id == work.id, Offer.voided_at.is_(None))
            .order_by(Offer.created_at, Offer.amount)
        )

    return fetch_valid_offers


@pytest.fixture
def set_remaining_seconds(update_row):
    async def set_remaining_seconds(work, seconds):
        """Return the new ends_at, in whole seconds so that a frozen clock can equal it."""
        ends_at = get_current_time().replace(microsecond=0) + timedelta(seconds=seconds)
        await update_row(work, ends_at=ends_at)
        return ends_at

    return set_remaining_seconds
