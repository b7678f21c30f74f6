from datetime import timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import select

from geolda.auth.jobs import delete_expired_credentials
from geolda.clock import get_current_time
from geolda.models.refresh_token import RefreshToken
from geolda.models.user import UserStatus
from geolda.users.tokens import issue_tokens


@pytest.fixture
async def auth_result(database, settings, buyer):
    async with database.begin_transaction() as session:
        return issue_tokens(session, settings, buyer)


@pytest.fixture
def post_refresh_token(guest_client, auth_result):
    return lambda path: guest_client.post(path, json={"refreshToken": auth_result.refresh_token})


@pytest.fixture
def get_account(guest_client):
    return lambda token: guest_client.get("/me", headers={"Authorization": f"Bearer {token}"})


def advance_time(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_expires_after_15_minutes(
    get_account, auth_result, minutes, expected_status
):
    with advance_time(minutes=minutes):
        response = await get_account(auth_result.access_token)

    assert response.status_code == expected_status


async def test_access_token_signed_with_another_key_returns_401(get_account, auth_result):
    claims = jwt.decode(auth_result.access_token, options={"verify_signature": False})

    response = await get_account(jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256"))

    assert response.status_code == 401


async def test_refresh_token_is_not_an_access_token(get_account, auth_result):
    response = await get_account(auth_result.refresh_token)

    assert response.status_code == 401


async def test_access_token_of_a_deleted_account_returns_401(
    get_account, auth_result, buyer, update_row
):
    await update_row(buyer, status=UserStatus.DELETION_REQUESTED)

    response = await get_account(auth_result.access_token)

    assert response.status_code == 401


async def test_refresh_returns_a_working_access_token(get_account, post_refresh_token):
    with advance_time(days=1):
        access_token = (await post_refresh_token("/auth/refresh")).json()["accessToken"]
        response = await get_account(access_token)

    assert response.status_code == 200


async def test_refresh_repeated_after_a_lost_response_succeeds(post_refresh_token):
    await post_refresh_token("/auth/refresh")

    response = await post_refresh_token("/auth/refresh")

    assert response.status_code == 200


async def test_refresh_token_unused_for_90_days_returns_401(post_refresh_token):
    with advance_time(days=90):
        response = await post_refresh_token("/auth/refresh")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_refresh_extends_the_refresh_token(post_refresh_token):
    with advance_time(days=89):
        await post_refresh_token("/auth/refresh")

    with advance_time(days=100):
        response = await post_refresh_token("/auth/refresh")

    assert response.status_code == 200


async def test_sign_out_revokes_the_refresh_token(post_refresh_token):
    await post_refresh_token("/auth/logout")

    assert (await post_refresh_token("/auth/refresh")).status_code == 401


async def test_sign_out_revokes_the_access_token(post_refresh_token, get_account, auth_result):
    await post_refresh_token("/auth/logout")

    assert (await get_account(auth_result.access_token)).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(post_refresh_token, buyer_client):
    await post_refresh_token("/auth/logout")

    assert (await buyer_client.get("/me")).status_code == 200


async def test_repeated_sign_out_returns_204(post_refresh_token):
    await post_refresh_token("/auth/logout")

    assert (await post_refresh_token("/auth/logout")).status_code == 204


@pytest.mark.usefixtures("auth_result")
@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (90, 0)])
async def test_job_deletes_only_expired_refresh_tokens(database, fetch_rows, days, expected_count):
    with advance_time(days=days):
        await delete_expired_credentials(database)

    assert len(await fetch_rows(select(RefreshToken))) == expected_count
