"""The app, called in-process. Its lifespan does not run, so a test calls each job itself."""

import httpx
import pytest

from dev.senders import FakeEmailSender, FakePushSender
from geolda.app import create_app
from geolda.settings import Settings
from geolda.users.tokens import create_access_token, create_refresh_token


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-with-at-least-32-characters",
        media_directory=tmp_path_factory.mktemp("media"),
        public_url="http://geolda.test",
        contact_email="help@geolda.example",
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, FakePushSender(), FakeEmailSender())
    yield app
    await app.state.database.close_connections()


@pytest.fixture
def issue_access_token(database, settings):
    async def issue_access_token(user):
        async with database.begin_transaction() as session:
            token_row, _ = create_refresh_token(session, user.id)
        return create_access_token(settings, token_row)

    return issue_access_token


@pytest.fixture
def create_client(app, settings, issue_access_token):
    async def create_client(user=None):
        """Return an HTTP client that is signed in as `user`, or a guest's."""
        headers = {"Authorization": f"Bearer {await issue_access_token(user)}"} if user else {}
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url=settings.public_url, headers=headers
        )

    return create_client


@pytest.fixture
async def guest_client(create_client):
    return await create_client()


@pytest.fixture
async def buyer_client(create_client, buyer):
    return await create_client(buyer)


@pytest.fixture
async def seller_client(create_client, seller):
    return await create_client(seller)


@pytest.fixture
async def unrelated_client(create_client, create_user):
    return await create_client(await create_user())
