import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from geolda.artists.service import follow_artist
from geolda.errors import ApiError
from geolda.models.follow import Follow
from geolda.models.user import UserStatus


def get_follow_url(artist):
    return f"/artists/{artist.id}/follow"


async def test_follow_increments_follower_count(buyer_client, seller, reload_row):
    response = await buyer_client.put(get_follow_url(seller))

    assert response.status_code == 204
    assert (await reload_row(seller)).follower_count == 1


async def test_unfollow_decrements_follower_count(buyer_client, seller, reload_row):
    await buyer_client.put(get_follow_url(seller))

    response = await buyer_client.delete(get_follow_url(seller))

    assert response.status_code == 204
    assert (await reload_row(seller)).follower_count == 0


async def test_unfollow_by_non_follower_keeps_count(
    buyer_client, unrelated_client, seller, reload_row
):
    await buyer_client.put(get_follow_url(seller))

    response = await unrelated_client.delete(get_follow_url(seller))

    assert response.status_code == 204
    assert (await reload_row(seller)).follower_count == 1


async def test_concurrent_follows_by_one_user_count_once(buyer_client, seller, reload_row):
    responses = await asyncio.gather(*(buyer_client.put(get_follow_url(seller)) for _ in range(8)))

    assert {response.status_code for response in responses} == {204}
    assert (await reload_row(seller)).follower_count == 1


async def test_concurrent_follows_and_unfollows_keep_count_equal_to_rows(
    create_client, create_user, seller, reload_row, fetch_rows
):
    url = get_follow_url(seller)
    clients = [await create_client(await create_user()) for _ in range(16)]
    await asyncio.gather(*(client.put(url) for client in clients[:6]))

    await asyncio.gather(
        *(client.delete(url) for client in clients[:6] * 2),
        *(client.put(url) for client in clients[6:] * 2),
    )

    assert (await reload_row(seller)).follower_count == len(await fetch_rows(select(Follow))) == 10


async def test_concurrent_mutual_follows_both_succeed(buyer_client, seller_client, buyer, seller):
    responses = await asyncio.gather(
        buyer_client.put(get_follow_url(seller)), seller_client.put(get_follow_url(buyer))
    )

    assert [response.status_code for response in responses] == [204, 204]


async def test_follower_hidden_after_authentication_is_refused(database, buyer, seller, update_row):
    await update_row(buyer, status=UserStatus.HIDDEN)

    async with database.begin_transaction() as session:
        with pytest.raises(ApiError, match="is not active"):
            await follow_artist(session, buyer.id, seller.id)


async def test_follow_of_own_account_returns_self_action(seller_client, seller):
    assert (await seller_client.put(get_follow_url(seller))).json()["code"] == "selfAction"


async def test_follow_by_guest_returns_401(guest_client, seller):
    assert (await guest_client.put(get_follow_url(seller))).status_code == 401


async def test_follow_without_guardian_consent_returns_browse_only(
    create_client, browse_only_user, seller
):
    client = await create_client(browse_only_user)

    assert (await client.put(get_follow_url(seller))).json()["code"] == "browseOnly"


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_follow_of_inactive_artist_returns_404(buyer_client, create_artist, status):
    artist = await create_artist(status=status)

    assert (await buyer_client.put(get_follow_url(artist))).status_code == 404


async def test_follow_of_unknown_artist_returns_404(buyer_client):
    assert (await buyer_client.put(f"/artists/{uuid4()}/follow")).status_code == 404
