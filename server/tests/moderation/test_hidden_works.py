import pytest

from geolda.media.schemas import FULL_FILE_NAME, build_media_url
from geolda.media.storage import write_media_files
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus


@pytest.fixture
def write_cover_file(settings):
    async def write_cover_file(work):
        """Return the file's unsigned URL."""
        await write_media_files(settings, work.image_paths[0], {FULL_FILE_NAME: b"content"})
        return build_media_url(work.image_paths[0], FULL_FILE_NAME)

    return write_cover_file


@pytest.fixture
def hide_and_restore_work(hide_target, moderator_client, reload_row):
    async def hide_and_restore_work(work):
        await moderator_client.post(f"{await hide_target('work', work)}/restore")
        return await reload_row(work)

    return hide_and_restore_work


@pytest.mark.parametrize("url", ["/works", "/works?query=surf", "/artists/{seller_id}/works"])
async def test_hidden_work_leaves_list(create_work, hide_target, guest_client, url):
    hidden_work, visible_work = await create_work(), await create_work()
    await hide_target("work", hidden_work)

    response = await guest_client.get(url.format(seller_id=hidden_work.seller_id))

    assert [work["id"] for work in response.json()["items"]] == [str(visible_work.id)]


@pytest.mark.parametrize("prefix", ["/works", "/share/works"])
async def test_hidden_work_returns_404(create_work, hide_target, guest_client, prefix):
    work = await create_work()
    await hide_target("work", work)

    assert (await guest_client.get(f"{prefix}/{work.id}")).status_code == 404


async def test_hidden_work_image_is_served_to_moderator_only(
    create_work, write_cover_file, hide_target, guest_client, moderator_client
):
    work = await create_work()
    public_url = await write_cover_file(work)
    await hide_target("work", work)

    [report] = (await moderator_client.get("/admin/reports?list=history")).json()["items"]

    assert (await guest_client.get(public_url)).status_code == 404
    assert (await moderator_client.get(report["snapshot"]["images"][0]["url"])).status_code == 200


async def test_hide_covers_reported_image_that_seller_replaced(
    create_work, create_media, write_cover_file, report_target, update_row, moderator_client
):
    work = await create_work()
    public_url = await write_cover_file(work)
    report_path = await report_target("work", work)
    await update_row(work, image_paths=[(await create_media(work.seller_id)).path])

    await moderator_client.post(f"{report_path}/hide")

    assert (await moderator_client.get(public_url)).status_code == 404


async def test_restored_work_image_is_served(
    create_work, write_cover_file, hide_and_restore_work, guest_client
):
    work = await create_work()
    public_url = await write_cover_file(work)

    await hide_and_restore_work(work)

    assert (await guest_client.get(public_url)).status_code == 200


async def test_restore_keeps_image_of_another_hidden_work_hidden(
    create_work, write_cover_file, hide_target, hide_and_restore_work, guest_client
):
    work = await create_work()
    public_url = await write_cover_file(work)
    await hide_target("work", await create_work(image_paths=work.image_paths))

    await hide_and_restore_work(work)

    assert (await guest_client.get(public_url)).status_code == 404


async def test_hide_and_restore_notify_seller(
    create_work, hide_and_restore_work, seller, fetch_notification_types
):
    await hide_and_restore_work(await create_work())

    assert await fetch_notification_types(seller) == ["workHidden", "contentRestored"]


@pytest.mark.parametrize(
    ("state", "expected_state", "expected_notification_type"),
    [
        (TransactionState.REQUESTED, "declined", "transactionDeclined"),
        (TransactionState.PROMISED, "cancelled", "transactionCancelled"),
    ],
)
async def test_hide_closes_open_transaction_and_notifies_buyer(
    create_work,
    create_transaction,
    hide_target,
    reload_row,
    buyer,
    fetch_notification_types,
    state,
    expected_state,
    expected_notification_type,
):
    work = await create_work()
    transaction = await create_transaction(state, work)

    await hide_target("work", work)

    assert (await reload_row(transaction)).state == expected_state
    assert await fetch_notification_types(buyer) == [expected_notification_type]


async def test_hide_voids_offers_and_notifies_bidder(
    create_auction, buyer, hide_target, reload_row, fetch_notification_types
):
    work = await create_auction(120_000, buyer)

    await hide_target("work", work)

    assert (await reload_row(work)).bid_count == 0
    assert await fetch_notification_types(buyer) == ["auctionCancelled"]


@pytest.mark.parametrize("status", [WorkStatus.ACTIVE, WorkStatus.SOLD, WorkStatus.ENDED])
async def test_restore_returns_previous_status(create_work, hide_and_restore_work, status):
    work = await hide_and_restore_work(await create_work(status=status))

    assert work.status is status


async def test_restored_reserved_work_is_active_and_transaction_stays_cancelled(
    create_work, create_transaction, hide_and_restore_work, reload_row
):
    work = await create_work(status=WorkStatus.RESERVED)
    transaction = await create_transaction(TransactionState.PROMISED, work)

    assert (await hide_and_restore_work(work)).status is WorkStatus.ACTIVE
    assert (await reload_row(transaction)).state is TransactionState.CANCELLED


async def test_restored_running_auction_is_ended(create_auction, hide_and_restore_work):
    work = await hide_and_restore_work(await create_auction(120_000))

    assert work.status is WorkStatus.ENDED


async def test_restored_work_of_browse_only_seller_is_withdrawn(
    create_work, browse_only_user, hide_and_restore_work
):
    work = await hide_and_restore_work(await create_work(browse_only_user.id))

    assert work.status is WorkStatus.WITHDRAWN
