import asyncio
import unicodedata

import pytest
from sqlalchemy import select

from geolda.clock import get_korean_date
from geolda.models.media import MediaPurpose
from geolda.models.work import Work, WorkStatus


@pytest.fixture
def post_draft(seller_client):
    async def post_draft(**fields):
        return await seller_client.post("/works", json={"title": "Sunset"} | fields)

    return post_draft


async def test_title_alone_creates_draft(post_draft):
    response = await post_draft()

    assert (response.status_code, response.json()["status"]) == (201, "draft")


async def test_concurrent_requests_with_one_client_id_create_one_draft(post_draft):
    responses = await asyncio.gather(*(post_draft(clientId="draft-1") for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_repeated_client_id_updates_draft(post_draft, seller_client):
    await post_draft(clientId="draft-1")

    await post_draft(clientId="draft-1", title="Sunrise")

    [draft] = (await seller_client.get("/me/listings?group=draft")).json()["items"]
    assert draft["title"] == "Sunrise"


async def test_repeated_client_id_leaves_published_work_unchanged(
    post_draft, fetch_rows, update_row
):
    await post_draft(clientId="draft-1", title="Sunset")
    [work] = await fetch_rows(select(Work))
    await update_row(work, status=WorkStatus.ACTIVE)

    response = await post_draft(clientId="draft-1", title="Sunrise")

    assert response.json()["title"] == "Sunset"


async def test_client_id_of_other_user_creates_separate_draft(post_draft, unrelated_client):
    first_response = await post_draft(clientId="draft-1")

    response = await unrelated_client.post("/works", json={"title": "Moon", "clientId": "draft-1"})

    assert response.json()["id"] != first_response.json()["id"]


async def test_title_of_60_nfd_syllables_is_stored_as_nfc(post_draft):
    response = await post_draft(title=unicodedata.normalize("NFD", "한" * 60))

    assert response.json()["title"] == "한" * 60


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " \u200b "),
        pytest.param("title", "a" * 61, id="long-title"),
        pytest.param("medium", "a" * 61, id="long-medium"),
        pytest.param("description", "a" * 2001, id="long-description"),
        ("widthCm", 0),
        ("heightCm", 10_001),
        ("depthCm", "NaN"),
        ("year", get_korean_date().year + 1),
        ("price", 999),
        ("price", 50_000.5),
        ("startPrice", 100_000_001),
        ("minIncrement", 500),
        ("durationDays", 0),
        ("durationDays", 15),
        ("imagePaths", ["a" * 32] * 2),
        ("imagePaths", [f"{index:032x}" for index in range(11)]),
    ],
)
async def test_invalid_value_returns_422_naming_field(post_draft, field, value):
    response = await post_draft(**{field: value})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)


async def test_upload_of_another_user_is_refused(post_draft, create_media, buyer):
    response = await post_draft(imagePaths=[(await create_media(buyer.id)).path])

    assert response.json()["code"] == "imageUnavailable"


async def test_own_chat_image_is_refused(post_draft, create_media, seller):
    media = await create_media(seller.id, purpose=MediaPurpose.CHAT)

    assert (await post_draft(imagePaths=[media.path])).json()["code"] == "imageUnavailable"


async def test_browse_only_user_cannot_create_draft(create_client, browse_only_user):
    client = await create_client(browse_only_user)

    assert (await client.post("/works", json={"title": "Sunset"})).status_code == 403


async def test_delete_removes_draft(seller_client, create_draft, reload_row):
    draft = await create_draft()

    await seller_client.delete(f"/works/{draft.id}")

    assert await reload_row(draft) is None


async def test_delete_of_published_work_returns_409(seller_client, create_work):
    work = await create_work()

    assert (await seller_client.delete(f"/works/{work.id}")).status_code == 409
