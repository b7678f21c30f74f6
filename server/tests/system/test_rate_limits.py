import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from geolda.clock import get_current_time
from geolda.errors import ApiError
from geolda.models.rate_limit_counter import RateLimitCounter
from geolda.rate_limits import RateLimit, delete_expired_counters, enforce_rate_limit

LIMIT = RateLimit("test", 3, timedelta(minutes=1))


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield clock


@pytest.fixture
def count_allowed_requests(database):
    async def count_allowed_requests(limit=LIMIT, key="first"):
        requests = [enforce_rate_limit(database, limit, key) for _ in range(8)]
        return (await asyncio.gather(*requests, return_exceptions=True)).count(None)

    return count_allowed_requests


async def test_concurrent_requests_on_separate_connections_share_a_limit(count_allowed_requests):
    assert await count_allowed_requests() == 3


async def test_each_key_has_its_own_counter(count_allowed_requests):
    await count_allowed_requests()

    assert await count_allowed_requests(key="second") == 3


async def test_each_limit_has_its_own_counter(count_allowed_requests):
    await count_allowed_requests()

    assert await count_allowed_requests(replace(LIMIT, name="other")) == 3


async def test_counter_restarts_when_the_window_ends(count_allowed_requests, clock):
    await count_allowed_requests()
    clock.shift(60)

    assert await count_allowed_requests() == 3


async def test_retry_after_is_the_rest_of_the_window(count_allowed_requests, clock, database):
    await count_allowed_requests()
    clock.shift(45)

    with pytest.raises(ApiError) as error:
        await enforce_rate_limit(database, LIMIT, "first")

    assert error.value.body.retry_after_seconds == 15


@pytest.mark.parametrize(("seconds", "expected_count"), [(59, 1), (60, 0)])
async def test_job_deletes_only_expired_counters(
    database, clock, fetch_rows, seconds, expected_count
):
    await enforce_rate_limit(database, LIMIT, "first")
    clock.shift(seconds)

    await delete_expired_counters(database)

    assert len(await fetch_rows(select(RateLimitCounter))) == expected_count
