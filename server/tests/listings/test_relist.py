import pytest

from geolda.models.work import WorkStatus

RELISTABLE_STATUSES = {WorkStatus.ENDED, WorkStatus.WITHDRAWN}


@pytest.fixture
def relist_work(seller_client):
    async def relist_work(work):
        return (await seller_client.post(f"/works/{work.id}/relist")).json()

    return relist_work


@pytest.mark.parametrize("status", sorted(RELISTABLE_STATUSES))
async def test_relist_copies_work_into_draft(relist_work, create_work, status):
    work = await create_work(status=status, colors=["blue"])

    draft = await relist_work(work)

    expected = {
        "status": "draft",
        "title": work.title,
        "imagePaths": work.image_paths,
        "colors": ["blue"],
    }
    assert {name: draft[name] for name in expected} == expected


async def test_relist_keeps_source_status(relist_work, create_work, reload_row):
    work = await create_work(status=WorkStatus.WITHDRAWN)

    await relist_work(work)

    assert (await reload_row(work)).status is WorkStatus.WITHDRAWN


async def test_relisted_auction_restarts_from_starting_price(relist_work, create_auction):
    draft = await relist_work(await create_auction(120_000, status=WorkStatus.ENDED))

    assert (draft["currentPrice"], draft["bidCount"], draft["endsAt"]) == (100_000, 0, None)


@pytest.mark.parametrize("status", sorted(set(WorkStatus) - RELISTABLE_STATUSES))
async def test_other_status_returns_invalid_state(relist_work, create_work, status):
    assert (await relist_work(await create_work(status=status)))["code"] == "invalidState"


async def test_repeated_client_id_creates_one_draft(seller_client, create_work):
    work = await create_work(status=WorkStatus.WITHDRAWN)
    path, body = f"/works/{work.id}/relist", {"clientId": "relist-1"}
    first_response = await seller_client.post(path, json=body)

    response = await seller_client.post(path, json=body)

    assert response.json()["id"] == first_response.json()["id"]


async def test_client_id_of_other_work_creates_separate_draft(seller_client, create_work):
    draft_ids = set()
    for _ in range(2):
        work = await create_work(status=WorkStatus.WITHDRAWN)
        response = await seller_client.post(f"/works/{work.id}/relist", json={"clientId": "same"})
        draft_ids.add(response.json()["id"])

    assert len(draft_ids) == 2
