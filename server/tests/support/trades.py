from datetime import timedelta

import pytest

from geolda.clock import get_korean_date
from geolda.models.commission import Commission, SubjectType
from geolda.models.rating import Rating
from geolda.models.transaction import TransactionState


@pytest.fixture
def create_commission(insert_row, buyer, seller):
    async def create_commission(**overrides):
        """Insert a sent commission from `buyer` to `seller`."""
        values = {
            "buyer_id": buyer.id,
            "artist_id": seller.id,
            "subject_type": SubjectType.OBJECT,
            "description": "A moon jar",
            "size_note": "40 × 30 cm",
            "budget": 300_000,
            "deadline": get_korean_date() + timedelta(days=30),
        }
        return await insert_row(Commission(**values | overrides))

    return create_commission


@pytest.fixture
def create_rating(create_transaction, insert_row, reload_row, update_row, buyer, seller):
    async def create_rating(stars=4, **overrides):
        """Insert `buyer`'s rating of `seller` on a new transaction and add it to the totals."""
        transaction = await create_transaction(TransactionState.COMPLETED)
        ratee = await reload_row(seller)
        await update_row(
            ratee, rating_sum=ratee.rating_sum + stars, rating_count=ratee.rating_count + 1
        )
        values = {
            "transaction_id": transaction.id,
            "rater_id": buyer.id,
            "ratee_id": seller.id,
            "stars": stars,
            "comment": "Well packed",
        }
        return await insert_row(Rating(**values | overrides))

    return create_rating
