"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from contextlib import aclosing
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import Database
from geolda.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Run a request in one transaction. A GET only reads, so it skips BEGIN and COMMIT."""
    database = await get_database(request)
    if request.method == "GET":
        # The session's own context manager starts a task to close it, which doubles its cost.
        async with aclosing(database.open_autocommit_session()) as session:
            yield session
    else:
        async with database.begin_transaction() as session:
            yield session


async def get_client_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
ClientIpAddress = Annotated[str, Depends(get_client_ip_address)]
# scope="function" commits before the response starts.
RequestSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
