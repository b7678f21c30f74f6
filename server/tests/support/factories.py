"""Insert valid rows directly. Keyword arguments override any column."""

from datetime import timedelta
from uuid import uuid4

import pytest

from geolda.clock import get_current_time, get_korean_date
from geolda.models.media import Media, MediaPurpose
from geolda.models.offer import Offer
from geolda.models.region import Region
from geolda.models.transaction import Transaction, TransactionState
from geolda.models.user import User
from geolda.models.work import Category, SaleType, Work, WorkStatus

WORK_STATUS_BY_TRANSACTION_STATE = {
    TransactionState.PROMISED: WorkStatus.RESERVED,
    TransactionState.COMPLETED: WorkStatus.SOLD,
}


@pytest.fixture
def create_user(insert_row):
    async def create_user(**overrides):
        values = {
            "email": f"{uuid4().hex}@example.com",
            "display_name": "Corner Cafe",
            "region": Region.SEOUL,
        }
        return await insert_row(User(**values | overrides))

    return create_user


@pytest.fixture
async def seller(create_user):
    return await create_user(display_name="Sea Studio", is_artist=True)


@pytest.fixture
async def buyer(create_user):
    return await create_user(display_name="Blue Door")


@pytest.fixture
async def browse_only_user(create_user):
    return await create_user(birth_year=get_korean_date().year - 12)


@pytest.fixture
def create_media(insert_row):
    async def create_media(owner_id, **overrides):
        """Insert the row only; no file is written."""
        values = {
            "path": uuid4().hex,
            "owner_id": owner_id,
            "purpose": MediaPurpose.WORK,
            "width": 800,
            "height": 600,
            "placeholder_color": "#336699",
        }
        return await insert_row(Media(**values | overrides))

    return create_media


@pytest.fixture
def create_work(insert_row, create_media, seller):
    async def create_work(seller_id=seller.id, **overrides):
        """Insert an active fixed-price work of `seller`."""
        values = {
            "seller_id": seller_id,
            "status": WorkStatus.ACTIVE,
            "published_at": get_current_time(),
            "title": "Surf at Hyeopjae",
            "category": Category.PAINTING,
            "medium": "Oil on canvas",
            "region": Region.JEJU,
            "image_paths": [(await create_media(seller_id)).path],
            "price": 50_000,
        }
        return await insert_row(Work(**values | overrides))

    return create_work


@pytest.fixture
def create_auction(insert_row, create_user, create_work):
    async def create_auction(highest_offer=None, highest_bidder=None, **overrides):
        """Insert a running auction of `seller`, with one offer if `highest_offer` is given."""
        values = {
            "sale_type": SaleType.AUCTION,
            "price": None,
            "start_price": 100_000,
            "min_increment": 5_000,
            "duration_days": 1,
            "ends_at": get_current_time() + timedelta(days=1),
        }
        if highest_offer is None:
            return await create_work(**values | overrides)
        bidder = highest_bidder or await create_user()
        values |= {"highest_offer": highest_offer, "highest_bidder_id": bidder.id, "bid_count": 1}
        work = await create_work(**values | overrides)
        await insert_row(Offer(work_id=work.id, bidder_id=bidder.id, amount=highest_offer))
        return work

    return create_auction


@pytest.fixture
def create_transaction(insert_row, create_work, buyer):
    async def create_transaction(state=TransactionState.REQUESTED, work=None, **overrides):
        """Insert a transaction of `buyer`, by default on a new work in the matching status."""
        work_status = WORK_STATUS_BY_TRANSACTION_STATE.get(state, WorkStatus.ACTIVE)
        work = work or await create_work(status=work_status)
        completed_at = get_current_time() if state is TransactionState.COMPLETED else None
        values = {
            "work_id": work.id,
            "buyer_id": buyer.id,
            "seller_id": work.seller_id,
            "amount": work.current_price,
            "state": state,
            "promised_at": None if work_status is WorkStatus.ACTIVE else get_current_time(),
            "buyer_completed_at": completed_at,
            "seller_completed_at": completed_at,
            "completed_at": completed_at,
        }
        return await insert_row(Transaction(**values | overrides))

    return create_transaction
