"""Serializes the requests that change one auction."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import Database
from geolda.models.work import Work
from geolda.works.rules import is_open_for_offers

# An entry exists only while a request holds or awaits its lock.
PROCESS_LOCK_BY_WORK_ID: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()

# The close job skips locked rows, so offers that arrive after ends_at must not take the lock.
LOCK_UNEXPIRED_AUCTION = (
    select(Work)
    .where(Work.id == bindparam("work_id"), Work.ends_at > bindparam("current_time"))
    .with_for_update(key_share=True)
)


@asynccontextmanager
async def begin_queued_transaction(
    database: Database, work_id: UUID
) -> AsyncIterator[AsyncSession]:
    """Queue in this process first, so that all bidders on a work occupy one pooled connection."""
    process_lock = PROCESS_LOCK_BY_WORK_ID.setdefault(work_id, asyncio.Lock())
    async with process_lock, database.begin_transaction() as session:
        yield session


async def lock_open_auction(session: AsyncSession, work_id: UUID) -> Work | None:
    """Return the locked work, or None if it does not accept offers."""
    parameters = {"work_id": work_id, "current_time": get_current_time()}
    work = await session.scalar(LOCK_UNEXPIRED_AUCTION, parameters)
    # Read the clock again: ends_at may have passed while the statement waited for the lock.
    return work if work is not None and is_open_for_offers(work) else None
