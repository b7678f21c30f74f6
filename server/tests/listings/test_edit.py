import pytest

from geolda.models.work import WorkStatus
from geolda.realtime.publisher import get_work_topic

LOCKED_STATUSES = sorted(set(WorkStatus) - {WorkStatus.DRAFT, WorkStatus.ACTIVE})


@pytest.fixture
def patch_work(seller_client):
    async def patch_work(work, **changes):
        return (await seller_client.patch(f"/works/{work.id}", json=changes)).json()

    return patch_work


async def test_edit_changes_only_sent_fields(patch_work, create_work):
    work = await patch_work(await create_work(title="Surf", medium="Oil"), price=60_000)

    assert (work["currentPrice"], work["title"], work["medium"]) == (60_000, "Surf", "Oil")


async def test_null_clears_optional_field(patch_work, create_work):
    assert (await patch_work(await create_work(year=2020), year=None))["year"] is None


async def test_null_title_keeps_title(patch_work, create_draft):
    assert (await patch_work(await create_draft(title="Surf"), title=None))["title"] == "Surf"


async def test_draft_can_change_sale_type(patch_work, create_draft):
    assert (await patch_work(await create_draft(), saleType="auction"))["saleType"] == "auction"


async def test_published_work_cannot_change_sale_type(patch_work, create_work):
    error = await patch_work(await create_work(), saleType="auction")

    assert error["fields"][0]["field"] == "saleType"


@pytest.mark.parametrize(("field", "value"), [("price", None), ("imagePaths", []), ("medium", "")])
async def test_published_work_cannot_clear_required_field(patch_work, create_work, field, value):
    error = await patch_work(await create_work(), **{field: value})

    assert error["fields"][0]["field"] == field


async def test_refused_edit_changes_nothing(patch_work, create_work, reload_row):
    work = await create_work(title="Surf")

    await patch_work(work, title="Waves", imagePaths=["a" * 32])

    assert (await reload_row(work)).title == "Surf"


async def test_new_cover_replaces_colors(patch_work, create_work, create_media, seller):
    work = await create_work(colors=["blue"])
    cover = await create_media(seller.id, colors=["red", "pink"])

    edited_work = await patch_work(work, imagePaths=[cover.path, *work.image_paths])

    assert edited_work["colors"] == ["red", "pink"]


@pytest.mark.parametrize(
    ("price", "is_expected"), [(49_000, True), (50_000, False), (51_000, False)]
)
async def test_only_lower_price_queues_price_drop(
    patch_work, create_work, reload_row, price, is_expected
):
    work = await create_work(price=50_000)

    await patch_work(work, price=price)

    assert (await reload_row(work)).is_price_drop_pending is is_expected


async def test_price_edit_keeps_request_amount(
    patch_work, create_work, create_transaction, reload_row
):
    work = await create_work(price=50_000)
    request = await create_transaction(work=work)

    await patch_work(work, price=70_000)

    assert (await reload_row(request)).amount == 50_000


async def test_edit_publishes_work_updated(patch_work, create_work, fetch_published_events):
    work = await create_work()

    await patch_work(work, title="Waves")

    [event] = await fetch_published_events(get_work_topic(work.id))
    assert event["type"] == "work.updated"


@pytest.mark.parametrize("highest_offer", [None, 120_000])
async def test_running_auction_is_not_editable(patch_work, create_auction, highest_offer):
    error = await patch_work(await create_auction(highest_offer), title="Waves")

    assert error["code"] == "workNotEditable"


@pytest.mark.parametrize("status", LOCKED_STATUSES)
async def test_work_neither_draft_nor_active_is_not_editable(patch_work, create_work, status):
    error = await patch_work(await create_work(status=status), title="Waves")

    assert error["code"] == "workNotEditable"
