import asyncio
import unicodedata
from datetime import timedelta

import pytest

from geolda.clock import get_current_time
from geolda.models.notification import NotificationType
from geolda.models.transaction import TransactionState
from geolda.models.user import UserStatus


@pytest.fixture
async def transaction_id(create_transaction):
    return (await create_transaction(TransactionState.COMPLETED)).id


async def put_rating(client, transaction_id, **fields):
    return await client.put(f"/transactions/{transaction_id}/rating", json={"stars": 4} | fields)


async def test_mutual_ratings_set_both_averages(
    buyer_client, seller_client, buyer, seller, transaction_id, reload_row
):
    await put_rating(buyer_client, transaction_id, stars=4)
    await put_rating(seller_client, transaction_id, stars=5)

    assert (await reload_row(seller)).rating_avg == 4
    assert (await reload_row(buyer)).rating_avg == 5


async def test_second_transaction_rating_averages_sum_over_count(
    buyer_client, seller, transaction_id, create_rating, reload_row
):
    await create_rating(stars=5)

    await put_rating(buyer_client, transaction_id, stars=2)

    assert (await reload_row(seller)).rating_avg == 3.5


async def test_concurrent_ratings_by_one_party_count_once(
    buyer_client, seller, transaction_id, reload_row
):
    await asyncio.gather(*(put_rating(buyer_client, transaction_id) for _ in range(3)))

    assert (await reload_row(seller)).rating_count == 1


async def test_rating_and_its_edit_notify_ratee_once(
    buyer_client, seller, transaction_id, fetch_notification_types
):
    await put_rating(buyer_client, transaction_id)
    await put_rating(buyer_client, transaction_id, stars=5)

    assert await fetch_notification_types(seller) == [NotificationType.RATING_RECEIVED]


async def test_edit_within_7_days_replaces_stars(buyer_client, seller, create_rating, reload_row):
    rating = await create_rating(5, created_at=get_current_time() - timedelta(days=6, hours=23))

    await put_rating(buyer_client, rating.transaction_id, stars=1)

    assert (await reload_row(seller)).rating_avg == 1


async def test_edit_keeps_creation_time(buyer_client, create_rating, reload_row):
    rating = await create_rating()

    await put_rating(buyer_client, rating.transaction_id, stars=1)

    assert (await reload_row(rating)).created_at == rating.created_at


async def test_edit_after_7_days_is_refused(buyer_client, create_rating):
    rating = await create_rating(created_at=get_current_time() - timedelta(days=7))

    assert (await put_rating(buyer_client, rating.transaction_id)).json()["code"] == "ratingLocked"


async def test_edit_of_hidden_rating_is_refused(buyer_client, create_rating):
    rating = await create_rating(is_hidden=True)

    assert (await put_rating(buyer_client, rating.transaction_id)).json()["code"] == "ratingLocked"


@pytest.mark.parametrize("state", ["requested", "promised", "cancelled", "declined"])
async def test_rating_without_completion_returns_409(buyer_client, create_transaction, state):
    transaction = await create_transaction(TransactionState(state))

    assert (await put_rating(buyer_client, transaction.id)).status_code == 409


async def test_rating_by_unrelated_user_returns_404(unrelated_client, transaction_id):
    assert (await put_rating(unrelated_client, transaction_id)).status_code == 404


async def test_rating_of_deleted_user_is_refused(buyer_client, seller, transaction_id, update_row):
    await update_row(seller, status=UserStatus.DELETION_REQUESTED)

    assert (await put_rating(buyer_client, transaction_id)).json()["code"] == "userUnavailable"


@pytest.mark.parametrize("fields", [{"stars": 0}, {"stars": 6}, {"comment": "a" * 301}])
async def test_out_of_range_field_is_named_in_error(buyer_client, transaction_id, fields):
    response = await put_rating(buyer_client, transaction_id, **fields)

    assert [error["field"] for error in response.json()["fields"]] == list(fields)


async def test_300_decomposed_syllables_are_stored_composed(buyer_client, transaction_id):
    comment = unicodedata.normalize("NFD", "한" * 300)

    response = await put_rating(buyer_client, transaction_id, comment=comment)

    assert response.json()["comment"] == "한" * 300
