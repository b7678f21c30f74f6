"""The app on real uvicorn over loopback, with its LISTEN connection but without its jobs."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager

import pytest
import uvicorn
from websockets.asyncio.client import ClientConnection, connect

from geolda.realtime.listener import run_listener
from geolda.server_options import UVICORN_OPTIONS

TIMEOUT_SECONDS = 20


class JsonSocket(ClientConnection):
    async def send_frame(self, frame):
        await self.send(json.dumps(frame, default=str))

    async def receive_event(self, *event_types):
        """Return the next event, skipping those whose type is not among any `event_types` given."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                event = json.loads(await self.recv())
                if not event_types or event["type"] in event_types:
                    return event

    async def request_reply(self, frame):
        await self.send_frame(frame)
        return await self.receive_event("pong", "work.subscribed", "message.ack", "error")

    async def receive_close_code(self):
        await asyncio.wait_for(self.wait_closed(), TIMEOUT_SECONDS)
        return self.close_code


async def wait_until(is_satisfied):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not is_satisfied():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    """Yield the URL of /ws."""
    options = UVICORN_OPTIONS | {"lifespan": "off", "log_config": None}
    server = uvicorn.Server(uvicorn.Config(app, **options))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        async with run_listener(app.state.settings.database_url, app.state.event_hub):
            task = asyncio.create_task(server.serve([server_socket]))
            try:
                await wait_until(lambda: server.started)
                yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/ws"
            finally:
                server.should_exit = True
                await task


@pytest.fixture
async def socket_url(app, database):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def open_socket(socket_url, issue_access_token):
    async with AsyncExitStack() as stack:

        async def open_socket(user=None, *, access_token=None, url=socket_url):
            access_token = await issue_access_token(user) if user else access_token
            subprotocols = ["bearer", access_token] if access_token else None
            return await stack.enter_async_context(
                connect(url, subprotocols=subprotocols, create_connection=JsonSocket, proxy=None)
            )

        yield open_socket
