"""Moves an auction's endsAt to a number of seconds from now, in the database at DATABASE_URL."""

import argparse
import asyncio
from datetime import timedelta
from uuid import UUID

from dev.databases import get_dev_database_url
from geolda.clock import get_current_time
from geolda.database import Database, lock_row
from geolda.models import load_metadata
from geolda.models.work import Work
from geolda.works.status import publish_work_update


async def move_auction_end(database: Database, work_id: UUID, remaining_time: timedelta) -> None:
    async with database.begin_transaction() as session:
        work = await lock_row(session, Work, work_id)
        work.ends_at = get_current_time() + remaining_time
        publish_work_update(session, work)


async def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_id", type=UUID)
    parser.add_argument("seconds", type=float)
    arguments = parser.parse_args()

    load_metadata()
    database = Database(get_dev_database_url())
    await move_auction_end(database, arguments.work_id, timedelta(seconds=arguments.seconds))
    await database.close_connections()


if __name__ == "__main__":
    asyncio.run(main())
