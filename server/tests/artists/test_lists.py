import unicodedata

import pytest

from geolda.models.user import UserStatus
from geolda.pagination import PAGE_SIZE

LIST_URLS = ["/artists/popular", "/artists", "/me/following"]


@pytest.fixture
def create_followed_artist(create_artist, create_follow, buyer):
    async def create_followed_artist(display_name="Ink Room", **overrides):
        artist = await create_artist(display_name, **overrides)
        await create_follow(buyer, artist)
        return artist

    return create_followed_artist


@pytest.mark.parametrize("url", LIST_URLS)
@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_list_excludes_inactive_artist(
    buyer_client, create_followed_artist, list_artist_names, url, status
):
    await create_followed_artist(status=status)

    assert await list_artist_names(buyer_client, url, query="ink") == []


@pytest.mark.parametrize("url", LIST_URLS)
async def test_pages_list_each_tied_artist_once(buyer_client, create_followed_artist, url):
    expected_ids = [str((await create_followed_artist()).id) for _ in range(PAGE_SIZE + 3)]

    first_page = (await buyer_client.get(url, params={"query": "ink"})).json()
    parameters = {"query": "ink", "cursor": first_page["nextCursor"]}
    second_page = (await buyer_client.get(url, params=parameters)).json()

    actual_ids = [artist["id"] for artist in first_page["items"] + second_page["items"]]
    assert sorted(actual_ids) == sorted(expected_ids)


@pytest.mark.parametrize("url", LIST_URLS)
async def test_query_count_does_not_grow_with_list(
    buyer_client, create_followed_artist, create_work, record_queries, url
):
    query_counts = set()
    for _ in range(3):
        await create_work(seller_id=(await create_followed_artist()).id)
        with record_queries() as statements:
            await buyer_client.get(url, params={"query": "ink"})
        query_counts.add(len(statements))

    assert len(query_counts) == 1


@pytest.mark.parametrize("url", ["/artists/popular", "/artists"])
async def test_public_list_excludes_user_who_is_not_an_artist(
    guest_client, buyer, list_artist_names, url
):
    assert await list_artist_names(guest_client, url, query=buyer.display_name) == []


@pytest.mark.parametrize("url", ["/artists/popular", "/artists"])
async def test_public_list_marks_followed_artists(
    buyer_client, create_followed_artist, create_artist, url
):
    await create_followed_artist(follower_count=1)
    await create_artist()

    page = (await buyer_client.get(url, params={"query": "ink"})).json()

    assert [artist["isFollowing"] for artist in page["items"]] == [True, False]


async def test_following_lists_latest_follow_first(
    buyer_client, create_followed_artist, list_artist_names
):
    await create_followed_artist("Ink Room")
    await create_followed_artist("Press 8")

    assert await list_artist_names(buyer_client, "/me/following") == ["Press 8", "Ink Room"]


async def test_following_shows_each_artists_latest_work(
    buyer_client, create_followed_artist, create_work
):
    painter, potter = await create_followed_artist(), await create_followed_artist()
    await create_work(seller_id=painter.id, title="Mist")
    await create_work(seller_id=potter.id, title="Moon Jar")
    await create_work(seller_id=painter.id, title="Lotus")

    page = (await buyer_client.get("/me/following")).json()

    assert [artist["latestWork"]["title"] for artist in page["items"]] == ["Moon Jar", "Lotus"]


async def test_following_excludes_other_users_follows(
    unrelated_client, create_followed_artist, list_artist_names
):
    await create_followed_artist()

    assert await list_artist_names(unrelated_client, "/me/following") == []


async def test_following_as_guest_returns_401(guest_client):
    assert (await guest_client.get("/me/following")).status_code == 401


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("STUD", ["Sea Studio"]),
        ("studio sea", ["Sea Studio"]),
        ("Ｓｅａ", ["Sea Studio"]),
        ("빛", ["먹빛 화실"]),
        (unicodedata.normalize("NFD", "화실"), ["먹빛 화실"]),
        ("sea kiln", []),
        ("%", []),
        ("S_a", []),
    ],
)
async def test_search_requires_every_word_as_substring_of_name(
    guest_client, create_artist, list_artist_names, query, expected_names
):
    await create_artist("Sea Studio")
    await create_artist("먹빛 화실")

    assert await list_artist_names(guest_client, "/artists", query=query) == expected_names


async def test_search_query_over_100_characters_returns_422(guest_client):
    assert (await guest_client.get("/artists", params={"query": "a" * 101})).status_code == 422
