"""Development entry point: default settings, stand-in senders and a seeded database."""

import argparse
import asyncio
import os

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.databases import SERVER_DIRECTORY, get_dev_database_url, prepare_database
from dev.seed.runner import seed_empty_database
from dev.senders import FakeEmailSender, FakePushSender
from geolda.app import create_app
from geolda.server_options import UVICORN_OPTIONS
from geolda.settings import Settings

HOST = os.environ.get("HOST", "127.0.0.1")
PORT = int(os.environ.get("PORT", "8000"))

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": get_dev_database_url(),
    "JWT_SECRET": "development-only-secret-that-protects-nothing",
    "MEDIA_DIRECTORY": str(SERVER_DIRECTORY / ".media"),
    "PUBLIC_URL": f"http://{HOST}:{PORT}",
    "CONTACT_EMAIL": "help@geolda.example",
}


def load_dev_settings() -> Settings:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return Settings()


def allow_browser_preview(app: ASGIApp) -> ASGIApp:
    """The preview runs on another origin. A phone needs no CORS, so production has none."""
    return CORSMiddleware(app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])


def create_dev_app() -> ASGIApp:
    app = create_app(load_dev_settings(), FakePushSender(), FakeEmailSender())
    return allow_browser_preview(app)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--no-seed", action="store_true", help="leave an empty database empty")
    parser.add_argument("--no-reload", action="store_true", help="ignore source changes")
    arguments = parser.parse_args()

    settings = load_dev_settings()
    asyncio.run(prepare_database(settings.database_url))
    if not arguments.no_seed:
        asyncio.run(seed_empty_database(settings))
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host=HOST,
        port=PORT,
        reload=not arguments.no_reload,
        **UVICORN_OPTIONS,
    )


if __name__ == "__main__":
    main()
