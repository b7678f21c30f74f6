"""The close job under the app's real scheduler.

The clock is frozen, so whether a job is due does not depend on the speed of the machine.
"""

import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta

import pytest
import time_machine

from dev.senders import FakeEmailSender, FakePushSender
from geolda.app import create_app
from geolda.clock import get_current_time
from geolda.models.work import WorkStatus
from tests.support.websockets import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def frozen_clock():
    with time_machine.travel(get_current_time().replace(microsecond=0), tick=False) as clock:
        yield clock


@pytest.fixture
def run_server(settings, reload_row):
    app = create_app(settings, FakePushSender(), FakeEmailSender())
    engines = [app.state.database.transaction_engine, app.state.database.autocommit_engine]

    async def wait_for_closed_status(work):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while work.status is WorkStatus.ACTIVE:
                work = await reload_row(work)
        # APScheduler skips a run that becomes due before the previous run has returned.
        await wait_until(lambda: not any(engine.pool.checkedout() for engine in engines))
        return work.status

    @asynccontextmanager
    async def run_server():
        async with app.router.lifespan_context(app):
            yield wait_for_closed_status

    return run_server


async def test_auction_that_ended_during_downtime_closes_at_startup(
    frozen_clock, run_server, create_auction
):
    work = await create_auction(120_000, ends_at=get_current_time() - timedelta(hours=6))

    async with run_server() as wait_for_closed_status:
        assert await wait_for_closed_status(work) is WorkStatus.RESERVED


async def test_auction_ending_just_after_a_job_run_closes_within_2_seconds(
    frozen_clock, run_server, create_auction
):
    first_run_time = get_current_time()
    overdue_work = await create_auction(ends_at=first_run_time)
    work = await create_auction(120_000, ends_at=first_run_time + timedelta(milliseconds=1))

    async with run_server() as wait_for_closed_status:
        await wait_for_closed_status(overdue_work)
        # The next run must be due after 1 second, which leaves 1 second for the run itself.
        frozen_clock.shift(timedelta(seconds=1))

        assert await wait_for_closed_status(work) is WorkStatus.RESERVED
