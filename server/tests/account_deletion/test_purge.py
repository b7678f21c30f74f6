import asyncio
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy import Text, cast, func, select

from dev.senders import FakeEmailSender
from geolda.account_deletion.jobs import PURGE_DELAY, purge_deleted_accounts
from geolda.clock import get_current_time, get_korean_date
from geolda.emails.jobs import send_due_emails
from geolda.media.schemas import FULL_FILE_NAME
from geolda.media.storage import write_media_files
from geolda.models import load_metadata
from geolda.models.block import Block
from geolda.models.commission import CommissionState
from geolda.models.guardian import Guardian
from geolda.models.media import MediaPurpose
from geolda.models.outgoing_email import OutgoingEmail
from geolda.models.rating import Rating
from geolda.models.transaction import TransactionState

# Every text of the deleted user contains this.
MARKER = "zqxmarker"
EMAIL = f"{MARKER}@example.com"


@pytest.fixture
def create_seller_image(create_media, settings, seller):
    async def create_seller_image(purpose):
        media = await create_media(seller.id, purpose=purpose)
        await write_media_files(settings, media.path, {FULL_FILE_NAME: seller.id.bytes})
        return media.path

    return create_seller_image


@pytest.fixture
async def fill_profile(seller, seller_client, insert_row, update_row, create_seller_image):
    await update_row(
        seller,
        email=EMAIL,
        password_hash=MARKER,
        display_name=MARKER,
        bio=MARKER,
        avatar_path=await create_seller_image(MediaPurpose.AVATAR),
        birth_year=get_korean_date().year - 12,
        guardian_consent=True,
        guardian_email=f"guardian.{EMAIL}",
    )
    await insert_row(Guardian(minor_id=seller.id, email=f"guardian.{EMAIL}"))
    body = {"token": f"ExponentPushToken[{MARKER}]"}
    (await seller_client.put("/me/push-token", json=body)).raise_for_status()


@pytest.fixture
async def create_trade_history(
    seller_client,
    buyer,
    buyer_client,
    create_auction,
    create_commission,
    create_transaction,
    create_seller_image,
    report_target,
    fetch_rows,
):
    image_paths = [await create_seller_image(MediaPurpose.WORK)]
    auction = await create_auction(120_000, buyer, title=MARKER, image_paths=image_paths)
    (await buyer_client.put(f"/works/{auction.id}/save")).raise_for_status()
    await report_target("work", auction)
    await create_transaction(TransactionState.CANCELLED, cancel_reason=MARKER)
    commission = await create_commission(
        description=MARKER, state=CommissionState.ACCEPTED, quoted_price=50_000
    )
    await create_transaction(TransactionState.PROMISED, work_id=None, commission_id=commission.id)
    sale = await create_transaction(TransactionState.COMPLETED)
    for client in (seller_client, buyer_client):
        body = {"stars": 4, "comment": MARKER}
        (await client.put(f"/transactions/{sale.id}/rating", json=body)).raise_for_status()
    for rating in await fetch_rows(select(Rating)):
        await report_target("rating", rating)


@pytest.fixture
async def create_social_history(
    seller,
    seller_client,
    buyer,
    buyer_client,
    store_message,
    create_seller_image,
    report_target,
    insert_row,
):
    image_path = await create_seller_image(MediaPurpose.CHAT)
    message = await store_message(seller, buyer, text=MARKER, imagePath=image_path)
    await report_target("message", message, buyer_client)
    await report_target("user", buyer, seller_client, reason=MARKER)
    await store_message(buyer, seller, text="Thank you")
    for user, client, other_user in [(seller, seller_client, buyer), (buyer, buyer_client, seller)]:
        (await client.put(f"/artists/{other_user.id}/follow")).raise_for_status()
        await insert_row(Block(blocker_id=user.id, blocked_id=other_user.id))


@pytest.fixture(autouse=True)
async def delete_seller(fill_profile, create_trade_history, create_social_history, seller_client):
    (await seller_client.delete("/me")).raise_for_status()


@pytest.fixture
def find_tables_containing(fetch_rows):
    async def find_tables_containing(text):
        table_names = set()
        for table in load_metadata().sorted_tables:
            row_text = cast(func.to_json(table.table_valued()), Text)
            if await fetch_rows(select(row_text).where(row_text.icontains(text))):
                table_names.add(table.name)
        return table_names

    return find_tables_containing


@pytest.fixture
def count_seller_files(settings, seller):
    def count_seller_files():
        files = [path for path in settings.media_directory.rglob("*") if path.is_file()]
        return sum(file.read_bytes() == seller.id.bytes for file in files)

    return count_seller_files


async def test_purge_leaves_no_text_in_any_table(database, run_purge_job, find_tables_containing):
    await run_purge_job()
    with time_machine.travel(get_current_time() + PURGE_DELAY):
        await send_due_emails(database, FakeEmailSender())

    assert await find_tables_containing(MARKER) == set()


async def test_purge_leaves_user_id_only_in_anonymized_records(
    run_purge_job, find_tables_containing, seller
):
    await run_purge_job()

    expected = {"users", "transactions", "ratings", "conversations", "reports"}
    assert await find_tables_containing(str(seller.id)) == expected


async def test_purge_leaves_no_file_in_media_directory(run_purge_job, count_seller_files):
    await run_purge_job()

    assert count_seller_files() == 0


async def test_job_before_7_days_keeps_text_and_files(
    run_purge_job, find_tables_containing, count_seller_files
):
    await run_purge_job(PURGE_DELAY - timedelta(minutes=1))

    expected = {
        "users",
        "guardians",
        "works",
        "transactions",
        "commissions",
        "ratings",
        "messages",
        "reports",
    }
    assert await find_tables_containing(MARKER) == expected
    assert count_seller_files() == 3


async def test_concurrent_purges_queue_one_confirmation_email(
    database, settings, seller, run_closure_job, update_row, fetch_rows
):
    await run_closure_job(PURGE_DELAY)
    await update_row(seller, deletion_requested_at=get_current_time() - PURGE_DELAY)

    await asyncio.gather(*(purge_deleted_accounts(database, settings) for _ in range(2)))

    assert await fetch_rows(select(OutgoingEmail.recipient)) == [EMAIL]


async def test_purge_after_disk_failure_is_retried(run_purge_job, count_seller_files):
    with patch("geolda.account_deletion.purge.delete_media_files", side_effect=OSError):
        await run_purge_job()

    await run_purge_job()

    assert count_seller_files() == 0


async def test_completed_transaction_keeps_amount_and_shows_deleted_counterparty(
    run_purge_job, buyer_client, fetch_rows
):
    await run_purge_job()
    [transaction_id] = await fetch_rows(select(Rating.transaction_id).distinct())

    transaction = (await buyer_client.get(f"/transactions/{transaction_id}")).json()

    assert (transaction["state"], transaction["amount"]) == ("completed", 50_000)
    assert transaction["counterparty"]["isDeleted"]


@pytest.mark.parametrize(
    ("url_template", "expected_count"),
    [
        pytest.param("/transactions?role=buyer", 3, id="transactions"),
        pytest.param("/users/{buyer_id}/reviews", 1, id="received rating"),
        pytest.param("/conversations/{conversation_id}/messages", 1, id="own messages"),
    ],
)
async def test_purge_keeps_counterparty_records(
    run_purge_job, buyer_client, buyer, seller, url_template, expected_count
):
    await run_purge_job()
    conversation = (await buyer_client.get(f"/users/{seller.id}/conversation")).json()
    url = url_template.format(buyer_id=buyer.id, conversation_id=conversation["id"])

    assert len((await buyer_client.get(url)).json()["items"]) == expected_count
