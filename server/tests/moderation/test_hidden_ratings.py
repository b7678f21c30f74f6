import pytest


@pytest.fixture
async def report_path(create_rating, hide_target):
    """Hide the buyer's 1-star rating of the seller."""
    return await hide_target("rating", await create_rating(stars=1))


async def count_reviews(client, user):
    return len((await client.get(f"/users/{user.id}/reviews")).json()["items"])


@pytest.mark.usefixtures("report_path")
async def test_hidden_rating_is_not_counted(seller, guest_client, reload_row):
    assert await count_reviews(guest_client, seller) == 0
    assert (await reload_row(seller)).rating_avg is None


async def test_restored_rating_is_counted(seller, report_path, moderator_client, reload_row):
    await moderator_client.post(f"{report_path}/restore")

    assert await count_reviews(moderator_client, seller) == 1
    assert (await reload_row(seller)).rating_avg == 1


@pytest.mark.usefixtures("report_path")
async def test_hiding_rating_notifies_rater(buyer, fetch_notification_types):
    assert await fetch_notification_types(buyer) == ["ratingHidden"]
