import asyncio

from alembic import context
from sqlalchemy import Connection

from geolda.database import create_engine
from geolda.models import load_metadata
from geolda.settings import DatabaseSettings


def apply_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=load_metadata(), transaction_per_migration=True
    )
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(apply_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
