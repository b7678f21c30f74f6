import pytest

from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.pagination import PAGE_SIZE


async def test_profile_lists_active_reserved_and_sold_works(list_titles, create_work, seller):
    for status in WorkStatus:
        await create_work(title=status.value, status=status)

    assert set(await list_titles(f"/artists/{seller.id}/works")) == {"active", "reserved", "sold"}


async def test_profile_excludes_other_artists_works(list_titles, create_work, seller, buyer):
    await create_work(buyer.id)

    assert await list_titles(f"/artists/{seller.id}/works") == []


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_inactive_artist_has_no_works(list_titles, create_work, create_user, status):
    artist = await create_user(status=status)
    await create_work(artist.id)

    assert await list_titles(f"/artists/{artist.id}/works") == []


async def test_profile_pages_list_newest_first(list_titles, create_work, seller):
    titles = [(await create_work(title=str(index))).title for index in range(PAGE_SIZE + 1)]

    assert await list_titles(f"/artists/{seller.id}/works") == titles[::-1]


async def test_profile_with_several_works_runs_one_statement(
    list_titles, create_work, seller, record_queries
):
    for _ in range(3):
        await create_work()

    with record_queries() as statements:
        await list_titles(f"/artists/{seller.id}/works")

    assert len(statements) == 1
