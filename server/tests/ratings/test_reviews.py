from datetime import timedelta

import pytest

from geolda.clock import get_current_time
from geolda.models.user import UserStatus


@pytest.fixture
def list_reviews(guest_client):
    async def list_reviews(user):
        return (await guest_client.get(f"/users/{user.id}/reviews")).json()["items"]

    return list_reviews


async def test_review_shows_rater_comment_and_work(list_reviews, create_rating, seller):
    await create_rating(comment="Well packed")

    [review] = await list_reviews(seller)

    assert review["rater"]["displayName"] == "Blue Door"
    assert review["comment"] == "Well packed"
    assert review["work"]["title"] == "Surf at Hyeopjae"


async def test_review_of_buyer_omits_purchased_work(list_reviews, create_rating, buyer, seller):
    await create_rating(rater_id=seller.id, ratee_id=buyer.id)

    [review] = await list_reviews(buyer)

    assert review["raterRole"] == "seller"
    assert review["work"] is None


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_review_by_inactive_rater_shows_only_stars(
    list_reviews, create_rating, buyer, seller, update_row, status
):
    await create_rating(stars=4)
    await update_row(buyer, status=status)

    [review] = await list_reviews(seller)

    assert (review["stars"], review["comment"], review["rater"]["displayName"]) == (4, None, None)


async def test_list_excludes_hidden_rating(list_reviews, create_rating, seller):
    await create_rating(is_hidden=True)

    assert await list_reviews(seller) == []


async def test_list_of_hidden_ratee_is_empty(list_reviews, create_rating, seller, update_row):
    await create_rating()
    await update_row(seller, status=UserStatus.HIDDEN)

    assert await list_reviews(seller) == []


@pytest.mark.parametrize("row_count", [1, 6])
async def test_list_runs_one_statement_for_any_length(
    list_reviews, create_rating, seller, record_queries, row_count
):
    for _ in range(row_count):
        await create_rating()

    with record_queries() as statements:
        await list_reviews(seller)

    assert len(statements) == 1


async def test_transaction_detail_shows_received_rating(seller_client, create_rating):
    rating = await create_rating(stars=3)

    detail = (await seller_client.get(f"/transactions/{rating.transaction_id}")).json()

    assert detail["receivedRating"]["stars"] == 3
    assert detail["ownRating"] is None


async def test_transaction_detail_omits_hidden_received_rating(seller_client, create_rating):
    rating = await create_rating(is_hidden=True)

    response = await seller_client.get(f"/transactions/{rating.transaction_id}")

    assert response.json()["receivedRating"] is None


@pytest.mark.parametrize(("age_days", "expected_actions"), [(6, ["rate"]), (7, [])])
async def test_rate_action_is_listed_for_7_days(
    buyer_client, create_rating, age_days, expected_actions
):
    rating = await create_rating(created_at=get_current_time() - timedelta(days=age_days))

    response = await buyer_client.get(f"/transactions/{rating.transaction_id}")

    assert response.json()["allowedActions"] == expected_actions
