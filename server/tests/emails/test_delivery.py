import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from geolda.clock import get_current_time
from geolda.emails.jobs import MAXIMUM_ATTEMPT_COUNT, get_retry_delay, send_due_emails
from geolda.emails.service import queue_email
from geolda.log_config import RedactingFormatter
from geolda.models.outgoing_email import OutgoingEmail

RECIPIENT = "guardian@example.com"


@pytest.fixture
def store_email(database):
    async def store_email(subject="Subject", body="Body", recipient=RECIPIENT):
        async with database.begin_transaction() as session:
            queue_email(session, recipient, subject, body)

    return store_email


@pytest.fixture
def run_job(database, create_email_sender):
    return lambda **smtp_settings: send_due_emails(database, create_email_sender(**smtp_settings))


@pytest.fixture
def fetch_attempt_counts(fetch_rows):
    return lambda: fetch_rows(select(OutgoingEmail.attempt_count))


async def test_korean_email_arrives_unchanged(store_email, run_job, smtp_handler):
    await store_email("비밀번호 재설정", "첫째 줄\n.\n<b>셋째 줄</b>")

    await run_job()

    [message] = smtp_handler.messages
    assert (message["From"], message["To"]) == ("걸다 <no-reply@geolda.example>", RECIPIENT)
    assert (message["Subject"], message.get_content_type()) == ("비밀번호 재설정", "text/plain")
    assert message.get_content().splitlines() == ["첫째 줄", ".", "<b>셋째 줄</b>"]


async def test_korean_domain_is_sent_as_punycode(store_email, run_job, smtp_handler):
    await store_email(recipient="guardian@예시.한국")

    await run_job()

    assert smtp_handler.recipients == ["guardian@xn--vv4b11d.xn--3e0b707e"]


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("Sea\r\nBcc: other@example.com", "Sea Bcc: other@example.com"),
        ("=?utf-8?q?=0ABcc:_x?=", "= ?utf-8?q?=0ABcc:_x?="),
    ],
)
async def test_line_break_in_the_subject_adds_no_header(
    store_email, run_job, smtp_handler, subject, expected
):
    await store_email(subject)

    await run_job()

    assert smtp_handler.messages[0]["Subject"] == expected
    assert smtp_handler.recipients == [RECIPIENT]


async def test_configured_credentials_are_used(store_email, run_job, smtp_handler):
    await store_email()

    await run_job(username="geolda", password="smtp-password")

    assert smtp_handler.logins == [(b"geolda", b"smtp-password")]


async def test_starttls_does_not_fall_back_to_plaintext(store_email, run_job, smtp_handler):
    await store_email()

    await run_job(security="starttls")

    assert smtp_handler.messages == []


async def test_sent_email_row_is_deleted(store_email, run_job, fetch_attempt_counts):
    await store_email()

    await run_job()

    assert await fetch_attempt_counts() == []


async def test_two_workers_send_an_email_once(store_email, run_job, smtp_handler):
    await store_email()

    await asyncio.gather(run_job(), run_job())

    assert len(smtp_handler.messages) == 1


async def test_every_email_is_kept_while_the_server_is_down(
    store_email, run_job, smtp_server, fetch_attempt_counts
):
    await asyncio.gather(store_email(), store_email())
    smtp_server.close()

    await run_job()

    assert await fetch_attempt_counts() == [1, 1]


@pytest.mark.parametrize(("seconds", "expected_count"), [(4, 0), (5, 1)])
async def test_temporary_refusal_is_retried_after_5_seconds(
    store_email, run_job, smtp_handler, seconds, expected_count
):
    await store_email()
    smtp_handler.recipient_refusal = "451 Try again later"

    with time_machine.travel(get_current_time(), tick=False) as clock:
        await run_job()
        smtp_handler.recipient_refusal = None
        clock.shift(seconds)
        await run_job()

    assert len(smtp_handler.messages) == expected_count


async def test_permanently_refused_email_is_discarded(
    store_email, run_job, smtp_handler, fetch_attempt_counts
):
    await store_email()
    smtp_handler.recipient_refusal = "550 No such user"

    await run_job()

    assert await fetch_attempt_counts() == []


async def test_email_is_discarded_after_the_last_attempt(
    insert_row, run_job, smtp_server, fetch_attempt_counts
):
    attempt_count = MAXIMUM_ATTEMPT_COUNT - 1
    await insert_row(
        OutgoingEmail(recipient=RECIPIENT, subject="", body="", attempt_count=attempt_count)
    )
    smtp_server.close()

    await run_job()

    assert await fetch_attempt_counts() == []


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(2, 10), (7, 320), (299, 600)])
def test_retry_delay_doubles_up_to_10_minutes(attempt_count, expected_seconds):
    assert get_retry_delay(attempt_count) == timedelta(seconds=expected_seconds)


async def test_refusal_is_logged_without_the_recipient(store_email, run_job, smtp_handler, caplog):
    await store_email()
    smtp_handler.recipient_refusal = f"451 <{RECIPIENT}> is over quota"

    await run_job()

    log_line = RedactingFormatter().format(caplog.records[-1])
    assert log_line.endswith("failed at attempt_count=1: SMTPRecipientsRefused")
