"""Fills an empty database by calling the real API in-process."""

import httpx
from sqlalchemy import exists, select

from dev.seed.commissions import seed_commissions
from dev.seed.context import SeedContext
from dev.seed.conversations import seed_conversations
from dev.seed.follows import seed_follows
from dev.seed.offers import seed_offers
from dev.seed.reports import seed_reports
from dev.seed.saved_works import seed_saved_works
from dev.seed.transactions import seed_transactions
from dev.seed.users import seed_users
from dev.seed.works import seed_works
from dev.senders import FakeEmailSender, FakePushSender
from geolda.app import create_app
from geolda.database import Database
from geolda.models.user import User
from geolda.settings import Settings

SEED_STEPS = [
    seed_users,
    seed_works,
    seed_follows,
    seed_saved_works,
    seed_commissions,
    seed_transactions,
    seed_offers,
    seed_conversations,
    seed_reports,
]


async def has_users(database: Database) -> bool:
    async with database.open_autocommit_session() as session:
        return bool(await session.scalar(select(exists().select_from(User))))


async def seed_empty_database(settings: Settings) -> None:
    app = create_app(settings, FakePushSender(), FakeEmailSender())
    database: Database = app.state.database
    if not await has_users(database):
        print("Seeding the empty database", flush=True)
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
            context = SeedContext(client, database, settings)
            for seed_step in SEED_STEPS:
                await seed_step(context)
    await database.close_connections()
