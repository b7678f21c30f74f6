"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///geolda_dev"


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def execute_on_server(database_url: str, statement: str) -> object:
    """Run a statement in the maintenance database and return its first value."""
    try:
        connection = await asyncpg.connect(database_url, database="postgres")
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(f"PostgreSQL at DATABASE_URL is unreachable: {error}") from error
    try:
        return await connection.fetchval(statement)
    finally:
        await connection.close()


async def prepare_database(database_url: str, template_name: str = "template0") -> None:
    """Create the database if it is missing, then migrate it."""
    name = make_url(database_url).database
    with suppress(asyncpg.DuplicateDatabaseError):
        await execute_on_server(
            database_url, f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE {template_name}"
        )
    # Alembic's environment starts its own event loop.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


@asynccontextmanager
async def create_scratch_database(
    name_prefix: str, template_name: str = "template0"
) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on DATABASE_URL's server, and drop it on exit."""
    name = f"{name_prefix}_{uuid4().hex[:12]}"
    url = make_url(get_dev_database_url()).set(database=name).render_as_string(hide_password=False)
    try:
        await prepare_database(url, template_name)
        yield url
    finally:
        await execute_on_server(url, f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
