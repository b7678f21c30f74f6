"""Runs the dev entry point on a scratch database and media directory until stdin closes.

Arguments are passed on to dev.main. The first output line is the database's URL.
"""

import asyncio
import os
import sys
from tempfile import TemporaryDirectory

from dev.databases import create_scratch_database


async def run_scratch_server() -> None:
    with TemporaryDirectory() as media_directory:
        async with create_scratch_database("geolda_scratch") as database_url:
            print(f"DATABASE_URL={database_url}", flush=True)
            server = await asyncio.create_subprocess_exec(
                *[sys.executable, "-m", "dev.main", "--no-reload", *sys.argv[1:]],
                env=os.environ | {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": media_directory},
                stdin=asyncio.subprocess.DEVNULL,
            )
            # Stdin becomes readable when the parent closes it or dies, so no server is orphaned.
            loop = asyncio.get_running_loop()

            def stop_server() -> None:
                loop.remove_reader(sys.stdin)
                server.terminate()

            loop.add_reader(sys.stdin, stop_server)
            await server.wait()


if __name__ == "__main__":
    asyncio.run(run_scratch_server())
