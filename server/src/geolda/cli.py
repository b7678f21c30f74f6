"""Runs and administers the Geolda server. Settings come from the environment."""

import argparse
import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import uvicorn
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import DBAPIError

from geolda.database import Database
from geolda.errors import ApiError
from geolda.guardian_consent import service as consent_service
from geolda.listings.color_backfill import recompute_work_colors
from geolda.log_config import LOG_CONFIG
from geolda.models import load_metadata
from geolda.schemas import normalize_identifier
from geolda.server_options import UVICORN_OPTIONS
from geolda.settings import DatabaseSettings, Settings, SmtpSettings
from geolda.users.service import grant_moderator_role


def list_invalid_variables(settings_type: type[BaseSettings]) -> list[str]:
    try:
        settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config["env_prefix"]
        return [
            f"{prefix}{str(details['loc'][0]).upper()}: {details['msg']}"
            for details in error.errors()
        ]
    return []


def require_settings(*settings_types: type[BaseSettings]) -> None:
    messages = [
        message
        for settings_type in settings_types
        for message in list_invalid_variables(settings_type)
    ]
    if messages:
        raise SystemExit("\n  ".join(["Missing or invalid environment variables:", *messages]))


def run_server(host: str, port: int, worker_count: int) -> None:
    require_settings(Settings, SmtpSettings)
    uvicorn.run(
        "geolda.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOG_CONFIG,
        **UVICORN_OPTIONS,
    )


@asynccontextmanager
async def open_database() -> AsyncIterator[Database]:
    """Exit with a one-line message if the command is refused or the database fails."""
    require_settings(DatabaseSettings)
    load_metadata()
    database = Database(DatabaseSettings().database_url)
    try:
        yield database
    except ApiError as error:
        raise SystemExit(error.body.message) from error
    except (OSError, DBAPIError) as error:
        raise SystemExit(f"the query to PostgreSQL at DATABASE_URL failed: {error}") from error
    finally:
        await database.close_connections()


def parse_email(text: str) -> str:
    return normalize_identifier(text).lower()


async def grant_moderator(email: str) -> None:
    async with open_database() as database, database.begin_transaction() as session:
        await grant_moderator_role(session, email)
    print(f"Granted role=moderator to email={email}")


async def remove_guardian(minor_email: str, guardian_email: str) -> None:
    async with open_database() as database, database.begin_transaction() as session:
        await consent_service.remove_guardian(session, minor_email, guardian_email)
    print(f"Removed guardian_email={guardian_email} from email={minor_email}")


async def recompute_colors() -> None:
    require_settings(Settings)
    async with open_database() as database:
        await recompute_work_colors(database, Settings())


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="geolda", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)

    serve_parser = commands.add_parser("serve", help="run the API, the WebSocket and the jobs")
    serve_parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve_parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    serve_parser.add_argument("--workers", type=int, default=1, help="default: %(default)s")

    grant_parser = commands.add_parser("grant-moderator", help="give an account the moderator role")
    grant_parser.add_argument(
        "email", metavar="EMAIL", type=parse_email, help="the email of an existing account"
    )

    remove_parser = commands.add_parser("remove-guardian", help="disable a mistyped guardian email")
    remove_parser.add_argument("minor_email", metavar="CHILD_EMAIL", type=parse_email)
    remove_parser.add_argument("guardian_email", metavar="GUARDIAN_EMAIL", type=parse_email)

    commands.add_parser("recompute-colors", help="recompute every work's colors from its cover")
    return parser


def main(command_line: Sequence[str] | None = None) -> None:
    parser = create_parser()
    arguments = parser.parse_args(command_line)
    if arguments.command == "grant-moderator":
        asyncio.run(grant_moderator(arguments.email))
    elif arguments.command == "remove-guardian":
        asyncio.run(remove_guardian(arguments.minor_email, arguments.guardian_email))
    elif arguments.command == "recompute-colors":
        asyncio.run(recompute_colors())
    elif arguments.workers < 1:
        parser.error(f"--workers={arguments.workers} must be at least 1")
    elif not 0 <= arguments.port <= 65535:
        parser.error(f"--port={arguments.port} must be from 0 to 65535")
    else:
        run_server(arguments.host, arguments.port, arguments.workers)


if __name__ == "__main__":
    main()
