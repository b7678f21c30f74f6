from uuid import uuid4

import pytest

from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus


async def get_profile(client, user):
    return (await client.get(f"/artists/{user.id}")).json()


async def test_guest_gets_bio_region_followers_and_rating(guest_client, create_artist):
    artist = await create_artist(
        bio="Ink on hanji", follower_count=12, rating_sum=9, rating_count=2
    )

    profile = await get_profile(guest_client, artist)

    expected = {"bio": "Ink on hanji", "region": "seoul", "followerCount": 12, "ratingAvg": 4.5}
    assert profile.items() >= expected.items()


async def test_user_who_is_not_an_artist_has_a_profile(guest_client, buyer):
    profile = await get_profile(guest_client, buyer)

    assert profile.items() >= {"isArtist": False, "workCount": 0, "latestWork": None}.items()


async def test_unrated_artist_has_no_average(guest_client, seller):
    assert (await get_profile(guest_client, seller))["ratingAvg"] is None


async def test_minor_profile_differs_from_adult_profile_only_in_id_and_creation_time(
    guest_client, browse_only_user, create_user
):
    minor_profile = await get_profile(guest_client, browse_only_user)
    adult_profile = await get_profile(guest_client, await create_user())

    different_fields = {
        name for name, value in minor_profile.items() if adult_profile[name] != value
    }
    assert different_fields == {"id", "createdAt"}


async def test_work_count_includes_only_active_reserved_and_sold(guest_client, seller, create_work):
    for status in WorkStatus:
        await create_work(status=status)

    assert (await get_profile(guest_client, seller))["workCount"] == 3


@pytest.mark.parametrize(
    "status", [WorkStatus.DRAFT, WorkStatus.ENDED, WorkStatus.WITHDRAWN, WorkStatus.HIDDEN]
)
async def test_latest_work_skips_unlisted_work(guest_client, seller, create_work, status):
    await create_work(title="Older")
    await create_work(title="Newer")
    await create_work(title="Unlisted", status=status)

    assert (await get_profile(guest_client, seller))["latestWork"]["title"] == "Newer"


async def test_is_following_is_true_only_for_the_follower(
    buyer_client, unrelated_client, guest_client, create_follow, buyer, seller
):
    await create_follow(buyer, seller)

    clients = [buyer_client, unrelated_client, guest_client]
    profiles = [await get_profile(client, seller) for client in clients]

    assert [profile["isFollowing"] for profile in profiles] == [True, False, False]


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_inactive_user_returns_404(guest_client, create_artist, status):
    artist = await create_artist(status=status)

    assert (await guest_client.get(f"/artists/{artist.id}")).status_code == 404


async def test_unknown_id_returns_404(guest_client):
    assert (await guest_client.get(f"/artists/{uuid4()}")).status_code == 404
