import asyncio
import re
import sys
from pathlib import Path

import httpx
import pytest

from geolda.cli import main
from geolda.models.user import UserRole

COMMAND_PATH = Path(sys.executable).with_name("geolda")


@pytest.fixture(autouse=True)
def environment(monkeypatch, settings, database):
    """The database is empty, so no job contacts the SMTP server or the push service."""
    variables = {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": settings.public_url,
        "CONTACT_EMAIL": settings.contact_email,
        "SMTP_HOST": "smtp.invalid",
        "SMTP_SENDER": "no-reply@geolda.example",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
async def server_url():
    process = await asyncio.create_subprocess_exec(
        COMMAND_PATH, "serve", "--port", "0", stderr=asyncio.subprocess.PIPE
    )
    try:
        output = await asyncio.wait_for(process.stderr.readuntil(b"CTRL+C"), timeout=120)
        yield re.search(r"http://127\.0\.0\.1:\d+", output.decode()).group()
    finally:
        process.terminate()
        await process.communicate()


async def test_serve_answers_the_health_check(server_url):
    async with httpx.AsyncClient(trust_env=False, timeout=60) as client:
        response = await client.get(f"{server_url}/health")

    assert response.status_code == 200


def test_serve_without_settings_names_every_missing_variable(environment, monkeypatch):
    for name in environment:
        monkeypatch.delenv(name)

    with pytest.raises(SystemExit) as error:
        main(["serve"])

    assert re.findall(r"(\w+): Field required", str(error.value)) == list(environment)


def test_serve_with_a_short_secret_names_the_variable_and_not_its_value(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "s3cret")

    with pytest.raises(SystemExit, match="JWT_SECRET") as error:
        main(["serve"])

    assert "s3cret" not in str(error.value)


@pytest.mark.parametrize("option", ["--workers=0", "--port=65536"])
def test_serve_with_an_option_out_of_range_names_the_option(capsys, option):
    with pytest.raises(SystemExit):
        main(["serve", option])

    assert f"{option} must be" in capsys.readouterr().err


async def test_grant_moderator_matches_the_email_in_any_case(buyer, reload_row):
    await asyncio.to_thread(main, ["grant-moderator", buyer.email.upper()])

    assert (await reload_row(buyer)).role is UserRole.MODERATOR


async def test_grant_moderator_with_an_unknown_email_exits_with_an_error():
    process = await asyncio.create_subprocess_exec(
        COMMAND_PATH, "grant-moderator", "unknown@example.com", stderr=asyncio.subprocess.PIPE
    )

    _, output = await process.communicate()

    assert (process.returncode, output) == (1, b"no account has email=unknown@example.com\n")
