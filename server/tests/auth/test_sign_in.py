import unicodedata

import pytest

from geolda.models.user import UserStatus
from geolda.users import credentials
from geolda.users.password_hashing import hash_password

EMAIL = "painter@example.com"
PASSWORD = "a long password"
HANGUL_PASSWORD = "가" * 24 + "나"


@pytest.fixture
def create_account(create_user):
    async def create_account(password=PASSWORD, **overrides):
        return await create_user(
            email=EMAIL, password_hash=await hash_password(password), **overrides
        )

    return create_account


@pytest.fixture
def sign_in(guest_client):
    def sign_in(email=EMAIL, password=PASSWORD):
        return guest_client.post("/auth/login", json={"email": email, "password": password})

    return sign_in


async def test_email_is_case_insensitive_and_trimmed(create_account, sign_in):
    user = await create_account()

    response = await sign_in(email=" PAINTER@example.com\u00a0")

    assert response.json()["user"]["id"] == str(user.id)


async def test_wrong_password_returns_invalid_credentials(create_account, sign_in):
    await create_account()

    response = await sign_in(password="another password")

    assert (response.status_code, response.json()["code"]) == (401, "invalidCredentials")


async def test_unknown_email_and_wrong_password_return_the_same_body(create_account, sign_in):
    await create_account()

    unknown_email_response = await sign_in(email="unknown@example.com")
    wrong_password_response = await sign_in(password="another password")

    assert unknown_email_response.json() == wrong_password_response.json()


@pytest.mark.parametrize(
    ("chosen_password", "entered_password", "expected_status"),
    [
        pytest.param(HANGUL_PASSWORD, HANGUL_PASSWORD, 200, id="25 Hangul syllables"),
        pytest.param(HANGUL_PASSWORD, "가" * 24 + "다", 401, id="wrong 25th syllable"),
        pytest.param(HANGUL_PASSWORD, unicodedata.normalize("NFD", HANGUL_PASSWORD), 200, id="NFD"),
        pytest.param("🎨" * 128, "🎨" * 128, 200, id="128 emoji"),
        pytest.param("password ", "password", 401, id="missing trailing space"),
        pytest.param("pass\x00word", "pass\x00wore", 401, id="difference after NUL"),
    ],
)
async def test_every_character_of_the_normalized_password_is_compared(
    guest_client, sign_in, chosen_password, entered_password, expected_status
):
    body = {"email": EMAIL, "password": chosen_password, "displayName": "바다", "region": "jeju"}
    (await guest_client.post("/auth/signup", json=body)).raise_for_status()

    response = await sign_in(password=entered_password)

    assert response.status_code == expected_status


async def test_hidden_account_can_sign_in(create_account, sign_in):
    await create_account(status=UserStatus.HIDDEN)

    assert (await sign_in()).status_code == 200


async def test_deleted_account_returns_401(create_account, sign_in):
    await create_account(status=UserStatus.DELETION_REQUESTED)

    assert (await sign_in()).status_code == 401


async def test_password_replaced_during_verification_is_refused(
    create_account, sign_in, update_row, monkeypatch
):
    user = await create_account()

    async def verify_during_reset(_password, _password_hash):
        await update_row(user, password_hash=await hash_password("another password"))
        return True

    monkeypatch.setattr(credentials, "verify_password", verify_during_reset)

    response = await sign_in()

    assert response.status_code == 401
