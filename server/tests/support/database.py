"""One scratch database per pytest worker, emptied before each test that uses it."""

from contextlib import contextmanager

import pytest
from sqlalchemy import event, inspect

from dev.databases import create_scratch_database
from geolda.models import load_metadata


@pytest.fixture(scope="session")
async def database_url():
    async with create_scratch_database("geolda_test") as url:
        yield url


@pytest.fixture
async def database(app):
    async with app.state.database.begin_transaction() as session:
        for table in reversed(load_metadata().sorted_tables):
            await session.execute(table.delete())
    return app.state.database


@pytest.fixture
def insert_row(database):
    async def insert_row(entity):
        async with database.begin_transaction() as session:
            session.add(entity)
        return entity

    return insert_row


@pytest.fixture
def reload_row(database):
    async def reload_row(entity):
        """Return the entity's current row, or None if it was deleted."""
        async with database.open_autocommit_session() as session:
            return await session.get(type(entity), inspect(entity).identity)

    return reload_row


@pytest.fixture
def update_row(database):
    async def update_row(entity, **values):
        async with database.begin_transaction() as session:
            row = await session.get_one(type(entity), inspect(entity).identity)
            for name, value in values.items():
                setattr(row, name, value)

    return update_row


@pytest.fixture
def fetch_rows(database):
    async def fetch_rows(statement):
        async with database.open_autocommit_session() as session:
            return list(await session.scalars(statement))

    return fetch_rows


@pytest.fixture
def record_queries(database):
    @contextmanager
    def record_queries():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        engines = [database.transaction_engine.sync_engine, database.autocommit_engine.sync_engine]
        for engine in engines:
            event.listen(engine, "before_cursor_execute", append_statement)
        yield statements
        for engine in engines:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record_queries
