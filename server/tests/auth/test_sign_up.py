import asyncio

import pytest
from sqlalchemy import select

from geolda.clock import get_korean_date
from geolda.models.refresh_token import RefreshToken
from geolda.models.user import User

VALID_BODY = {
    "email": "painter@example.com",
    "password": "a long password",
    "displayName": "Sea Studio",
    "region": "jeju",
}
CURRENT_YEAR = get_korean_date().year
CONSENT = {"guardianConsent": True, "guardianEmail": "guardian@example.com"}


@pytest.fixture
def sign_up(guest_client):
    return lambda **overrides: guest_client.post("/auth/signup", json=VALID_BODY | overrides)


async def test_sign_up_returns_a_working_access_token(sign_up, guest_client):
    access_token = (await sign_up()).json()["accessToken"]

    response = await guest_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["displayName"] == "Sea Studio"


async def test_password_is_stored_as_a_bcrypt_hash(sign_up, fetch_rows):
    await sign_up()

    [password_hash] = await fetch_rows(select(User.password_hash))
    assert password_hash.startswith("$bcrypt-sha256$")


async def test_refresh_token_is_not_stored_in_plaintext(sign_up, fetch_rows):
    response = await sign_up()

    [token_hash] = await fetch_rows(select(RefreshToken.token_hash))
    assert response.json()["refreshToken"] not in token_hash


async def test_language_is_stored(sign_up):
    response = await sign_up(language="en")

    assert response.json()["user"]["language"] == "en"


async def test_role_in_the_body_is_ignored(sign_up):
    response = await sign_up(role="moderator")

    assert response.json()["user"]["role"] == "member"


@pytest.mark.parametrize(
    "email", [" Painter@Example.COM ", "\uff50ainter@example.com"], ids=["case", "full-width"]
)
async def test_registered_email_in_another_spelling_returns_email_taken(sign_up, email):
    await sign_up()

    response = await sign_up(email=email)

    assert (response.status_code, response.json()["code"]) == (409, "emailTaken")


async def test_concurrent_sign_ups_with_one_email_create_one_account(sign_up):
    responses = await asyncio.gather(sign_up(), sign_up())

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "painter"),
        ("email", "painter@example.com\nBcc: other@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", " x "),
        ("displayName", "x" * 21),
        ("region", "gwangju"),
        ("birthYear", 1899),
        ("birthYear", CURRENT_YEAR + 1),
        ("birthYear", 10**30),
    ],
)
async def test_invalid_value_returns_422_naming_the_field(sign_up, field, value):
    response = await sign_up(**{field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [field]


@pytest.mark.parametrize(
    ("birth_year", "expected"),
    [(CURRENT_YEAR - 14, True), (CURRENT_YEAR - 15, False), (None, False)],
)
async def test_account_without_consent_is_browse_only_through_the_year_of_turning_14(
    sign_up, birth_year, expected
):
    response = await sign_up(birthYear=birth_year)

    assert response.json()["user"]["isBrowseOnly"] is expected


async def test_minor_with_consent_is_not_browse_only(sign_up):
    response = await sign_up(birthYear=CURRENT_YEAR - 12, **CONSENT)

    assert response.json()["user"]["isBrowseOnly"] is False


async def test_guardian_email_without_the_checkbox_grants_no_consent(sign_up):
    response = await sign_up(birthYear=CURRENT_YEAR - 12, guardianEmail="guardian@example.com")

    assert response.json()["user"]["isBrowseOnly"] is True


@pytest.mark.parametrize("guardian_email", [None, "PAINTER@example.com"])
async def test_consent_with_a_missing_or_own_guardian_email_creates_no_account(
    sign_up, fetch_rows, guardian_email
):
    response = await sign_up(
        birthYear=CURRENT_YEAR - 12, guardianConsent=True, guardianEmail=guardian_email
    )

    assert response.json()["fields"][0]["field"] == "guardianEmail"
    assert await fetch_rows(select(User)) == []


async def test_guardian_email_of_an_adult_is_not_stored(sign_up, fetch_rows):
    await sign_up(birthYear=1990, **CONSENT)

    assert await fetch_rows(select(User.guardian_email)) == [None]
