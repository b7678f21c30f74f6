import httpx
import pytest
from fastapi import FastAPI
from sqlalchemy import make_url, text

from dev.databases import execute_on_server
from geolda.database import Database
from geolda.dependencies import RequestSession
from geolda.error_handlers import register_error_handlers
from geolda.system.router import router as system_router

JSON_HEADERS = {"Content-Type": "application/json"}
UNAVAILABLE = (503, "serviceUnavailable")


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


async def terminate_backend(database_url, process_id):
    await execute_on_server(database_url, f"SELECT pg_terminate_backend({process_id}, 10000)")


@pytest.fixture
async def failing_app(database_url):
    app = FastAPI()
    app.state.database = Database(database_url)
    register_error_handlers(app)
    app.include_router(system_router)

    @app.api_route("/query", methods=["GET", "POST"])
    async def run_query(session: RequestSession, sql: str):
        return await session.scalar(text(sql))

    @app.post("/lost-commit")
    async def disconnect_before_commit(session: RequestSession):
        await terminate_backend(database_url, await session.scalar(text("SELECT pg_backend_pid()")))

    @app.get("/error")
    async def raise_error():
        raise app.state.error

    yield app
    await app.state.database.close_connections()


@pytest.fixture
def client(failing_app):
    transport = httpx.ASGITransport(failing_app, raise_app_exceptions=False)
    return httpx.AsyncClient(transport=transport, base_url="http://geolda.test")


async def test_unknown_path_returns_not_found(guest_client):
    assert get_status_and_code(await guest_client.get("/unknown")) == (404, "notFound")


async def test_unsupported_method_returns_405_with_allow_header(guest_client):
    response = await guest_client.get("/auth/login")

    assert get_status_and_code(response) == (405, "badRequest")
    assert response.headers["Allow"] == "POST"


@pytest.mark.parametrize(
    ("path", "body", "expected_field"),
    [
        ("/auth/login", '{"email": ', "body"),
        ("/auth/login", "[]", "body"),
        ("/auth/login", r'{"email": "sea@example.com", "password": "\ud83d"}', "password"),
        ("/auth/refresh", r'{"refreshToken": "\ud83d"}', "refreshToken"),
    ],
)
async def test_malformed_body_returns_422_naming_the_field(
    guest_client, path, body, expected_field
):
    response = await guest_client.post(path, content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, expected_field)


@pytest.mark.parametrize("body", [b'"\xff"', b"[" * 60_000], ids=["invalid UTF-8", "deep nesting"])
async def test_unparsable_body_returns_a_client_error(guest_client, body):
    response = await guest_client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.is_client_error


async def test_validation_error_does_not_echo_the_input(guest_client):
    response = await guest_client.post("/auth/signup", json={"password": "s3cret"})

    assert "s3cret" not in response.text


async def test_unexpected_error_returns_500_without_its_text(client, failing_app):
    failing_app.state.error = ValueError("sea@example.com")

    response = await client.get("/error")

    assert response.json() == {"code": "internalError", "message": "unhandled ValueError"}


async def test_invalid_query_returns_500(client):
    response = await client.get("/query", params={"sql": "SELECT 1 / 0"})

    assert get_status_and_code(response) == (500, "internalError")


async def test_full_disk_returns_503(client, failing_app):
    failing_app.state.error = OSError(28, "No space left on device")

    assert get_status_and_code(await client.get("/error")) == UNAVAILABLE


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_connection_lost_during_a_query_returns_503(client, method):
    sql = "SELECT pg_terminate_backend(pg_backend_pid())"

    response = await client.request(method, "/query", params={"sql": sql})

    assert get_status_and_code(response) == UNAVAILABLE


async def test_connection_lost_before_the_commit_returns_503(client):
    assert get_status_and_code(await client.post("/lost-commit")) == UNAVAILABLE


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_connection_lost_while_idle_returns_503_once(client, database_url, method):
    parameters = {"sql": "SELECT pg_backend_pid()"}
    process_id = (await client.request(method, "/query", params=parameters)).json()
    await terminate_backend(database_url, process_id)

    responses = [await client.request(method, "/query", params=parameters) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]


async def test_health_returns_503_when_postgresql_refuses_the_connection(
    client, failing_app, database_url
):
    url = make_url(database_url)
    missing_database_url = url.set(database=f"{url.database}_missing")
    failing_app.state.database = Database(
        missing_database_url.render_as_string(hide_password=False)
    )

    assert get_status_and_code(await client.get("/health")) == UNAVAILABLE


async def test_health_returns_503_when_postgresql_is_down(client, failing_app, tmp_path):
    failing_app.state.database = Database(f"postgresql:///geolda?host={tmp_path}")

    assert get_status_and_code(await client.get("/health")) == UNAVAILABLE
