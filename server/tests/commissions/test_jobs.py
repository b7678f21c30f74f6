import asyncio
from datetime import date, datetime, timedelta

import pytest
import time_machine

from geolda.commissions.jobs import decline_expired_commissions
from geolda.models.commission import CommissionState
from geolda.models.notification import NotificationType

DEADLINE = date(2026, 3, 1)
DEADLINE_END = datetime.fromisoformat("2026-03-02T00:00+09:00")


@pytest.mark.parametrize(
    ("current_time", "expected_state"),
    [
        (DEADLINE_END - timedelta(minutes=1), CommissionState.SENT),
        (DEADLINE_END, CommissionState.DECLINED),
    ],
)
async def test_job_declines_from_korean_midnight_after_deadline(
    database, create_commission, reload_row, current_time, expected_state
):
    commission = await create_commission(deadline=DEADLINE)

    with time_machine.travel(current_time):
        await decline_expired_commissions(database)

    assert (await reload_row(commission)).state is expected_state


async def test_job_keeps_accepted_commission(database, create_commission, reload_row):
    commission = await create_commission(
        deadline=DEADLINE, state=CommissionState.ACCEPTED, quoted_price=320_000
    )

    await decline_expired_commissions(database)

    assert (await reload_row(commission)).state is CommissionState.ACCEPTED


async def test_concurrent_jobs_notify_buyer_once(
    database, create_commission, buyer, fetch_notification_types
):
    await create_commission(deadline=DEADLINE)

    await asyncio.gather(*(decline_expired_commissions(database) for _ in range(2)))

    assert await fetch_notification_types(buyer) == [NotificationType.COMMISSION_DECLINED]
