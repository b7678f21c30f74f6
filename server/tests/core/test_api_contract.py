"""Sends generated requests to the app over loopback and validates each response's schema."""

import asyncio
from pathlib import Path
from urllib.parse import urlsplit

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from geolda.models.user import UserRole
from geolda.users.password_hashing import hash_password
from tests.access.route_table import HTTP_ROUTES, PASSWORD
from tests.access.targets import Targets, fill_placeholders, load_target_fixtures
from tests.support.websockets import serve_app

SEED = 1
EXAMPLE_COUNT_PER_MODE = 5
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# Otherwise an invalid case may replace the Authorization header and stop at a 401.
SCHEMA.config.generation.with_security_parameters = False
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
ROUTE_BY_NAME = {route.name: route for route in HTTP_ROUTES}


def generate_cases(operation, generation_mode):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT_PER_MODE,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=generation_mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def insert_target_values(case, route, values):
    """Replace generated IDs with existing ones, so that the request does not stop at a 404."""
    case.path_parameters = {name: str(values[name]) for name in case.path_parameters}
    if isinstance(case.body, dict) and route.json:
        valid_body = fill_placeholders(route.json, values)
        case.body |= dict(valid_body.items() - route.json.items())


def list_cases(operation, route, values):
    """Return the route table's valid request, then generated valid and invalid ones."""
    path_parameters = {item.name: str(values[item.name]) for item in operation.path_parameters}
    body = {"body": fill_placeholders(route.json, values)} if route.json else {}
    cases = [operation.Case(path_parameters=path_parameters, query=route.params, **body)]
    if operation.query or operation.body:
        for generation_mode in schemathesis.GenerationMode:
            for case in generate_cases(operation, generation_mode):
                insert_target_values(case, route, values)
                cases.append(case)
    return cases


@pytest.fixture(scope="module")
async def base_url(app):
    async with serve_app(app) as socket_url:
        yield f"http://{urlsplit(socket_url).netloc}"


@pytest.fixture
async def owner(create_user):
    password_hash = await hash_password(PASSWORD)
    return await create_user(password_hash=password_hash, is_artist=True, role=UserRole.MODERATOR)


@pytest.fixture
async def validate_case(base_url, owner, issue_access_token):
    headers = {"Authorization": f"Bearer {await issue_access_token(owner)}"}
    with requests.Session() as session:
        # HTTP_PROXY must not redirect a loopback request.
        session.trust_env = False

        async def validate_case(case):
            await asyncio.to_thread(
                case.call_and_validate,
                base_url=base_url,
                session=session,
                headers=headers,
                checks=CHECKS,
            )

        yield validate_case


@pytest.fixture
def targets(request, owner, seller):
    return Targets(load_target_fixtures(request), owner, other_user=seller)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_get_documented_responses_and_no_server_error(
    operation, targets, validate_case
):
    route = ROUTE_BY_NAME[operation.label]
    values = await route.create_target(targets)

    for case in list_cases(operation, route, values):
        await validate_case(case)
