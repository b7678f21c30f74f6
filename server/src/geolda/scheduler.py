"""Periodic jobs. Every worker runs them all, so each job claims its rows and is idempotent."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import UTC
from typing import TypeVar

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import Database

logger = logging.getLogger(__name__)
# APScheduler warns whenever a run outlasts its interval, which is normal for a backlog.
logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)

ItemId = TypeVar("ItemId")


class Scheduler:
    def __init__(self) -> None:
        self._scheduler = AsyncIOScheduler(
            timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
        )

    def add_job(
        self, job: Callable[..., Awaitable[None]], *arguments: object, interval_seconds: float
    ) -> None:
        """Run `job(*arguments)` at start-up, which catches up after downtime, then periodically."""

        async def run_job() -> None:
            # Shutdown cancels a running job. Its transaction rolls back, which is not an error.
            with suppress(asyncio.CancelledError):
                await job(*arguments)

        self._scheduler.add_job(
            run_job,
            "interval",
            name=job.__name__,
            seconds=interval_seconds,
            next_run_time=get_current_time(),
        )

    def start_jobs(self) -> None:
        self._scheduler.start()

    def stop_jobs(self) -> None:
        # shutdown() is deferred by one loop iteration; the pause keeps a job from starting in it.
        self._scheduler.pause()
        self._scheduler.shutdown()


async def process_due_items(
    database: Database,
    due_ids: Select[ItemId],
    process_item: Callable[[AsyncSession, ItemId], Awaitable[None]],
) -> None:
    """Process each ID in its own transaction, so that one failure does not stop the others.

    `process_item` must lock its row and recheck that it is due: another worker may have run first.
    """
    async with database.open_autocommit_session() as session:
        item_ids = (await session.scalars(due_ids)).all()
    for item_id in item_ids:
        try:
            async with database.begin_transaction() as session:
                await process_item(session, item_id)
        except Exception:
            logger.exception("job item_id=%s failed; the next run retries it", item_id)
