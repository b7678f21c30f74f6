import pytest

from geolda.models.follow import Follow


@pytest.fixture
def create_artist(create_user):
    async def create_artist(display_name="Ink Room", **overrides):
        return await create_user(display_name=display_name, is_artist=True, **overrides)

    return create_artist


@pytest.fixture
def create_follow(insert_row):
    async def create_follow(follower, artist):
        await insert_row(Follow(follower_id=follower.id, artist_id=artist.id))

    return create_follow


@pytest.fixture
def list_artist_names():
    async def list_artist_names(client, url, **parameters):
        response = await client.get(url, params=parameters)
        return [artist["displayName"] for artist in response.json()["items"]]

    return list_artist_names
