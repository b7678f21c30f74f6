"""Runs the dev entry point as a child process on loopback, for tests and benchmarks."""

import asyncio
import os
import socket
import sys
from asyncio.subprocess import DEVNULL, Process
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

import httpx

from dev.databases import SERVER_DIRECTORY
from geolda.settings import Settings

HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: Process


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


async def wait_until_healthy(server: ServerProcess) -> None:
    client = httpx.AsyncClient(base_url=server.url, trust_env=False)
    async with client, asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while server.process.returncode is None:
            with suppress(httpx.TransportError):
                if (await client.get("/health")).is_success:
                    return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"server at url={server.url} exited with code={server.process.returncode}")


@asynccontextmanager
async def run_server_process(
    settings: Settings, module_name: str = "dev.main"
) -> AsyncIterator[ServerProcess]:
    """Yield one healthy worker, with its jobs running, and stop it on exit."""
    port = find_free_port()
    environment = {
        "HOST": HOST,
        "PORT": str(port),
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", module_name, "--no-seed", "--no-reload"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdin=DEVNULL,
    )
    try:
        server = ServerProcess(f"http://{HOST}:{port}", process)
        await wait_until_healthy(server)
        yield server
    finally:
        # The caller may have killed the process to simulate a crash.
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()
