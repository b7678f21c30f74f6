import asyncio

import pytest

from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.saved_works import service


async def save_work(client, work):
    return await client.put(f"/works/{work.id}/save")


async def list_saved_titles(client):
    return [work["title"] for work in (await client.get("/me/saved-works")).json()["items"]]


@pytest.fixture
async def saved_work(buyer_client, create_work):
    work = await create_work(title="Moon Jar")
    await save_work(buyer_client, work)
    return work


@pytest.fixture
def set_saved_work_limit(monkeypatch):
    return lambda limit: monkeypatch.setattr(service, "MAXIMUM_SAVED_WORK_COUNT", limit)


async def test_list_shows_latest_save_first(buyer_client, saved_work, create_work):
    await save_work(buyer_client, await create_work(title="Lotus"))

    assert await list_saved_titles(buyer_client) == ["Lotus", "Moon Jar"]


async def test_saved_work_ids_include_saved_work(buyer_client, saved_work):
    response = await buyer_client.get("/me/saved-work-ids")

    assert response.json() == {"workIds": [str(saved_work.id)]}


async def test_other_user_sees_no_saved_work(unrelated_client, saved_work):
    assert await list_saved_titles(unrelated_client) == []
    assert (await unrelated_client.get("/me/saved-work-ids")).json() == {"workIds": []}


async def test_unsave_removes_work_for_that_user_only(buyer_client, unrelated_client, saved_work):
    await save_work(unrelated_client, saved_work)

    await buyer_client.delete(f"/works/{saved_work.id}/save")

    assert await list_saved_titles(buyer_client) == []
    assert await list_saved_titles(unrelated_client) == ["Moon Jar"]


@pytest.mark.parametrize("status", [WorkStatus.SOLD, WorkStatus.ENDED, WorkStatus.WITHDRAWN])
async def test_work_no_longer_for_sale_stays_in_list(buyer_client, saved_work, update_row, status):
    await update_row(saved_work, status=status)

    assert await list_saved_titles(buyer_client) == ["Moon Jar"]


async def test_hidden_work_leaves_list(buyer_client, saved_work, update_row):
    await update_row(saved_work, status=WorkStatus.HIDDEN)

    assert await list_saved_titles(buyer_client) == []


async def test_work_of_hidden_seller_leaves_list(buyer_client, saved_work, seller, update_row):
    await update_row(seller, status=UserStatus.HIDDEN)

    assert await list_saved_titles(buyer_client) == []


@pytest.mark.parametrize("status", [WorkStatus.DRAFT, WorkStatus.HIDDEN])
async def test_save_of_private_work_returns_404(buyer_client, create_work, status):
    assert (await save_work(buyer_client, await create_work(status=status))).status_code == 404


async def test_save_by_guest_returns_401(guest_client, create_work):
    assert (await save_work(guest_client, await create_work())).status_code == 401


async def test_save_without_guardian_consent_returns_browse_only(
    create_client, browse_only_user, create_work
):
    response = await save_work(await create_client(browse_only_user), await create_work())

    assert response.json()["code"] == "browseOnly"


async def test_save_over_limit_returns_409(
    buyer_client, saved_work, create_work, set_saved_work_limit
):
    set_saved_work_limit(1)

    response = await save_work(buyer_client, await create_work())

    assert (response.status_code, response.json()["code"]) == (409, "savedWorkLimitReached")


async def test_repeated_save_at_limit_returns_204(buyer_client, saved_work, set_saved_work_limit):
    set_saved_work_limit(1)

    assert (await save_work(buyer_client, saved_work)).status_code == 204


async def test_hidden_work_does_not_count_towards_limit(
    buyer_client, saved_work, create_work, update_row, set_saved_work_limit
):
    set_saved_work_limit(1)
    await update_row(saved_work, status=WorkStatus.HIDDEN)

    assert (await save_work(buyer_client, await create_work())).status_code == 204


async def test_concurrent_saves_stop_at_limit(buyer_client, create_work, set_saved_work_limit):
    set_saved_work_limit(2)
    works = [await create_work() for _ in range(6)]

    await asyncio.gather(*(save_work(buyer_client, work) for work in works))

    assert len(await list_saved_titles(buyer_client)) == 2


@pytest.mark.parametrize("path", ["/me/saved-works", "/me/saved-work-ids"])
async def test_query_count_does_not_grow_with_list(buyer_client, create_work, record_queries, path):
    query_counts = set()
    for _ in range(3):
        await save_work(buyer_client, await create_work())
        with record_queries() as statements:
            (await buyer_client.get(path)).raise_for_status()
        query_counts.add(len(statements))

    assert len(query_counts) == 1
