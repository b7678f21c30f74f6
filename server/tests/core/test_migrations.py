import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_alembic_config, create_scratch_database
from geolda.database import create_engine
from geolda.models import load_metadata


async def test_migrated_schema_matches_models(database):
    def list_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), load_metadata())

    async with database.autocommit_engine.connect() as connection:
        assert await connection.run_sync(list_differences) == []


async def test_downgrade_to_base_drops_every_table():
    async with create_scratch_database("geolda_test") as database_url:
        await asyncio.to_thread(command.downgrade, create_alembic_config(database_url), "base")

        engine = create_engine(database_url)
        async with engine.connect() as connection:
            table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
        await engine.dispose()

    assert table_names == ["alembic_version"]
