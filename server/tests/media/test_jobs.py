from datetime import timedelta

import pytest
import time_machine

from geolda.clock import get_current_time, get_korean_date
from geolda.media import jobs
from geolda.media.queries import require_owned_media
from geolda.media.storage import get_image_directory
from geolda.models.commission import Commission, SubjectType
from geolda.models.conversation import Conversation
from geolda.models.message import Message
from geolda.models.report import Report, ReportTargetType


@pytest.fixture
async def media(create_media, seller):
    return await create_media(seller.id)


@pytest.fixture
def run_job(database, settings, caplog):
    async def run_job(elapsed_hours=25):
        with time_machine.travel(get_current_time() + timedelta(hours=elapsed_hours)):
            await jobs.delete_unreferenced_media(database, settings)
        assert "failed" not in caplog.text

    return run_job


async def test_unreferenced_upload_is_deleted_after_a_day(run_job, media, reload_row):
    await run_job()

    assert await reload_row(media) is None


async def test_files_of_unreferenced_upload_are_deleted(run_job, upload_file, settings):
    path = (await upload_file()).json()["path"]

    await run_job()

    assert not get_image_directory(settings, path).exists()


async def test_upload_younger_than_a_day_is_kept(run_job, media, reload_row):
    await run_job(elapsed_hours=23)

    assert await reload_row(media) is not None


async def test_work_image_is_kept(run_job, media, reload_row, create_work):
    await create_work(image_paths=[media.path])

    await run_job()

    assert await reload_row(media) is not None


async def test_avatar_is_kept(run_job, media, reload_row, update_row, seller):
    await update_row(seller, avatar_path=media.path)

    await run_job()

    assert await reload_row(media) is not None


async def test_message_image_is_kept(run_job, media, reload_row, insert_row, seller, buyer):
    first_id, second_id = sorted([seller.id, buyer.id])
    chat = await insert_row(Conversation(first_member_id=first_id, second_member_id=second_id))
    await insert_row(
        Message(conversation_id=chat.id, sender_id=seller.id, client_id="1", image_path=media.path)
    )

    await run_job()

    assert await reload_row(media) is not None


async def test_commission_reference_is_kept(run_job, media, reload_row, insert_row, seller, buyer):
    commission = Commission(
        buyer_id=seller.id,
        artist_id=buyer.id,
        ref_image_paths=[media.path],
        subject_type=SubjectType.OBJECT,
        description="A tea bowl",
        size_note="12 cm",
        budget=300_000,
        deadline=get_korean_date(),
    )
    await insert_row(commission)

    await run_job()

    assert await reload_row(media) is not None


async def test_report_snapshot_is_kept(run_job, media, reload_row, insert_row, seller, buyer):
    report = Report(
        snapshot_image_paths=[media.path],
        snapshot_text=seller.display_name,
        target_type=ReportTargetType.USER,
        target_id=seller.id,
        target_owner_id=seller.id,
        reporter_id=buyer.id,
        reason="spam",
    )
    await insert_row(report)

    await run_job()

    assert await reload_row(media) is not None


async def test_image_removed_from_work_is_deleted_at_next_daily_check(
    run_job, media, reload_row, create_work, update_row
):
    work = await create_work(image_paths=[media.path])
    await run_job()
    await update_row(work, image_paths=[])

    await run_job(elapsed_hours=50)

    assert await reload_row(media) is None


async def test_referenced_images_do_not_fill_every_batch(
    run_job, create_work, create_media, seller, reload_row, monkeypatch
):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 1)
    await create_work()
    unreferenced_media = await create_media(seller.id)

    await run_job()
    await run_job()

    assert await reload_row(unreferenced_media) is None


async def test_image_that_a_request_is_attaching_is_kept(run_job, media, reload_row, database):
    async with database.begin_transaction() as session:
        await require_owned_media(session, media.owner_id, [media.path], media.purpose)

        await run_job()

    assert await reload_row(media) is not None
