import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from geolda.account_closure.jobs import close_pending_accounts
from geolda.account_deletion.jobs import PURGE_DELAY, purge_deleted_accounts
from geolda.clock import get_current_time
from geolda.models.outgoing_email import OutgoingEmail
from geolda.models.user import UserRole

MARKUP_NAME = "<b>Mina</b>"
ESCAPED_MARKUP_NAME = "&lt;b&gt;Mina&lt;/b&gt;"


def build_report_body(target_type, target, **overrides):
    return {"targetType": target_type, "targetId": str(target.id), "category": "spam"} | overrides


@pytest.fixture
async def moderator(create_user):
    return await create_user(role=UserRole.MODERATOR)


@pytest.fixture
async def moderator_client(create_client, moderator):
    return await create_client(moderator)


@pytest.fixture
def report_target(unrelated_client):
    async def report_target(target_type, target, client=unrelated_client, **overrides):
        """Return the report's API path for moderators."""
        body = build_report_body(target_type, target, **overrides)
        response = await client.post("/reports", json=body)
        return f"/admin/reports/{response.raise_for_status().json()['id']}"

    return report_target


@pytest.fixture
def hide_target(report_target, moderator_client):
    async def hide_target(*arguments):
        """Take the arguments of report_target, and return its result."""
        report_path = await report_target(*arguments)
        (await moderator_client.post(f"{report_path}/hide")).raise_for_status()
        return report_path

    return hide_target


@pytest.fixture
def run_closure_job(database):
    async def run_closure_job(elapsed_time=timedelta()):
        with time_machine.travel(get_current_time() + elapsed_time):
            await close_pending_accounts(database)

    return run_closure_job


@pytest.fixture
def run_purge_job(database, settings, run_closure_job):
    async def run_purge_job(elapsed_time=PURGE_DELAY):
        await run_closure_job(elapsed_time)
        with time_machine.travel(get_current_time() + elapsed_time):
            await purge_deleted_accounts(database, settings)

    return run_purge_job


@pytest.fixture
def fetch_emailed_token(fetch_rows):
    async def fetch_emailed_token():
        [body] = await fetch_rows(select(OutgoingEmail.body))
        return re.search(r"\?token=(\S+)", body)[1]

    return fetch_emailed_token
