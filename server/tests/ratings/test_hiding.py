import pytest

from geolda.ratings.service import set_rating_hidden


@pytest.fixture
def set_hidden(database):
    async def set_hidden(rating, is_hidden):
        async with database.begin_transaction() as session:
            await set_rating_hidden(session, rating.id, is_hidden)

    return set_hidden


async def test_hiding_twice_removes_rating_from_average_once(
    set_hidden, create_rating, seller, reload_row
):
    await create_rating(stars=5)
    rating = await create_rating(stars=1)

    await set_hidden(rating, True)
    await set_hidden(rating, True)

    assert (await reload_row(seller)).rating_avg == 5


async def test_hiding_only_rating_removes_average(set_hidden, create_rating, seller, reload_row):
    await set_hidden(await create_rating(), True)

    assert (await reload_row(seller)).rating_avg is None


async def test_restoring_adds_rating_to_average(set_hidden, create_rating, seller, reload_row):
    rating = await create_rating(stars=2)
    await set_hidden(rating, True)

    await set_hidden(rating, False)

    assert (await reload_row(seller)).rating_avg == 2
