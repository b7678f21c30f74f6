import pytest
from fastapi.routing import iter_route_contexts

from geolda.app import create_api
from geolda.clock import get_korean_date
from geolda.models.user import UserRole, UserStatus
from geolda.users.password_hashing import hash_password
from tests.access.policies import ALLOWED, AccessPolicy
from tests.access.route_table import HTTP_ROUTES, PASSWORD, WEBSOCKET_ROUTE
from tests.access.targets import Targets, fill_placeholders, load_target_fixtures


def get_outcome(response):
    if response.is_success:
        return ALLOWED
    # A web page's 404 has no JSON body.
    return "notFound" if response.status_code == 404 else response.json()["code"]


@pytest.fixture
def create_account(create_user):
    async def create_account(**overrides):
        password_hash = await hash_password(PASSWORD)
        return await create_user(password_hash=password_hash, is_artist=True, **overrides)

    return create_account


@pytest.fixture
def prepare_viewer(create_account, update_row):
    async def prepare_viewer(viewer_type, owner):
        match viewer_type:
            case "guest":
                return None
            case "unrelated":
                return await create_account()
            case "moderator":
                return await create_account(role=UserRole.MODERATOR)
            case "browse_only":
                await update_row(owner, birth_year=get_korean_date().year - 12)
            case "hidden":
                await update_row(owner, status=UserStatus.HIDDEN)
        return owner

    return prepare_viewer


@pytest.fixture
def prepare_request(request, create_account, prepare_viewer):
    fixtures = load_target_fixtures(request)

    async def prepare_request(route, viewer_type):
        """Return a viewer of `viewer_type`, and the URL and body for a new target."""
        owner = await create_account()
        values = await route.create_target(Targets(fixtures, owner, await create_account()))
        viewer = await prepare_viewer(viewer_type, owner)
        return viewer, route.path.format(**values), fill_placeholders(route.json, values)

    return prepare_request


def test_table_lists_every_route():
    route_names = {
        f"{method} {route.path}"
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods or [WEBSOCKET_ROUTE.method]
    }

    assert {route.name for route in [*HTTP_ROUTES, WEBSOCKET_ROUTE]} == route_names


@pytest.mark.parametrize("route", HTTP_ROUTES, ids=lambda route: route.name)
async def test_http_route_follows_its_policy(route, prepare_request, create_client):
    outcomes = []
    for viewer_type in AccessPolicy._fields:
        viewer, url, body = await prepare_request(route, viewer_type)
        client = await create_client(viewer)
        response = await client.request(
            route.method, url, json=body, params=route.params, files=route.files
        )
        outcomes.append(get_outcome(response))

    assert AccessPolicy(*outcomes) == route.policy


async def test_websocket_message_follows_its_policy(prepare_request, open_socket):
    outcomes = []
    for viewer_type in AccessPolicy._fields:
        viewer, _, frame = await prepare_request(WEBSOCKET_ROUTE, viewer_type)
        reply = await (await open_socket(viewer)).request_reply(frame)
        outcomes.append(reply.get("code", ALLOWED))

    assert AccessPolicy(*outcomes) == WEBSOCKET_ROUTE.policy
