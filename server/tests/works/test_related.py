import pytest

from geolda.models.user import UserStatus
from geolda.models.work import Category, WorkStatus


@pytest.fixture
async def related_path(create_work):
    work = await create_work(category=Category.PAINTING, colors=["blue", "white"])
    return f"/works/{work.id}/related"


@pytest.fixture
async def other_artist(create_user):
    return await create_user(is_artist=True)


async def test_same_category_with_shared_color_is_related(
    list_titles, create_work, related_path, other_artist
):
    await create_work(other_artist.id, title="Related", colors=["red", "white"])

    assert await list_titles(related_path) == ["Related"]


@pytest.mark.parametrize(
    "overrides", [{"colors": ["red"]}, {"category": Category.CRAFT}, {"status": WorkStatus.SOLD}]
)
async def test_other_color_category_or_status_is_not_related(
    list_titles, create_work, related_path, other_artist, overrides
):
    await create_work(other_artist.id, **{"colors": ["blue"]} | overrides)

    assert await list_titles(related_path) == []


async def test_work_of_same_artist_is_not_related(list_titles, create_work, related_path):
    await create_work(colors=["blue"])

    assert await list_titles(related_path) == []


async def test_work_of_hidden_artist_is_not_related(
    list_titles, create_work, related_path, create_user
):
    await create_work((await create_user(status=UserStatus.HIDDEN)).id, colors=["blue"])

    assert await list_titles(related_path) == []


async def test_work_without_colors_has_no_related_works(list_titles, create_work, other_artist):
    work = await create_work(colors=[])
    await create_work(other_artist.id, colors=["blue"])

    assert await list_titles(f"/works/{work.id}/related") == []


@pytest.mark.parametrize("status", [WorkStatus.DRAFT, WorkStatus.HIDDEN])
async def test_related_works_of_private_work_return_404(guest_client, create_work, status):
    work = await create_work(status=status)

    assert (await guest_client.get(f"/works/{work.id}/related")).status_code == 404


async def test_several_related_works_run_two_statements(
    list_titles, create_work, related_path, other_artist, record_queries
):
    for _ in range(3):
        await create_work(other_artist.id, colors=["blue"])

    with record_queries() as statements:
        await list_titles(related_path)

    assert len(statements) == 2
