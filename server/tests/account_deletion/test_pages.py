import pytest
import time_machine
from sqlalchemy import select

from geolda.account_deletion.emails import LINK_TOKEN_LIFETIME
from geolda.clock import get_current_time
from geolda.models.outgoing_email import OutgoingEmail
from geolda.models.user import UserStatus
from geolda.rate_limits import EMAIL_BY_RECIPIENT
from tests.support.account_closure import ESCAPED_MARKUP_NAME, MARKUP_NAME

CONFIRM_PATH = "/account-deletion/confirm"
REGISTERED_EMAIL = "member@example.com"
UNREGISTERED_EMAIL = "nobody@example.com"


@pytest.fixture(autouse=True)
async def user(create_user):
    return await create_user(email=REGISTERED_EMAIL, display_name=MARKUP_NAME)


@pytest.fixture
def request_link(guest_client):
    async def request_link(email):
        return await guest_client.post("/account-deletion", data={"email": email})

    return request_link


@pytest.fixture
async def token(request_link, fetch_emailed_token):
    await request_link(" Member@Example.com ")
    return await fetch_emailed_token()


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "Delete your account"), ("ko", "계정 삭제")]
)
async def test_form_uses_browser_language(guest_client, language, expected):
    response = await guest_client.get("/account-deletion", headers={"Accept-Language": language})

    assert f"<h1>{expected}</h1>" in response.text


async def test_unregistered_email_gets_same_page_and_no_email(request_link, fetch_rows):
    registered_page = (await request_link(REGISTERED_EMAIL)).text
    unregistered_page = (await request_link(UNREGISTERED_EMAIL)).text

    assert unregistered_page == registered_page.replace(REGISTERED_EMAIL, UNREGISTERED_EMAIL)
    assert await fetch_rows(select(OutgoingEmail.recipient)) == [REGISTERED_EMAIL]


@pytest.mark.parametrize("email", [REGISTERED_EMAIL, UNREGISTERED_EMAIL])
async def test_request_past_recipient_limit_returns_429_page(request_link, email):
    for _ in range(EMAIL_BY_RECIPIENT.maximum_count):
        await request_link(email)

    response = await request_link(email)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0
    assert 'role="alert"' in response.text


async def test_invalid_email_returns_form_with_escaped_input(request_link):
    response = await request_link(MARKUP_NAME)

    assert response.status_code == 422
    assert f'value="{ESCAPED_MARKUP_NAME}"' in response.text


async def test_opening_link_deletes_nothing(guest_client, token, user, reload_row):
    response = await guest_client.get(CONFIRM_PATH, params={"token": token})

    assert response.status_code == 200
    assert (await reload_row(user)).status is UserStatus.ACTIVE


async def test_markup_in_display_name_is_escaped(guest_client, token):
    response = await guest_client.get(CONFIRM_PATH, params={"token": token})

    assert ESCAPED_MARKUP_NAME in response.text
    assert MARKUP_NAME not in response.text


async def test_confirming_post_requests_deletion(guest_client, token, user, reload_row):
    await guest_client.post(CONFIRM_PATH, data={"token": token})

    assert (await reload_row(user)).status is UserStatus.DELETION_REQUESTED


async def test_second_confirmation_keeps_request_time(guest_client, token, user, reload_row):
    await guest_client.post(CONFIRM_PATH, data={"token": token})
    expected = (await reload_row(user)).deletion_requested_at

    await guest_client.post(CONFIRM_PATH, data={"token": token})

    assert (await reload_row(user)).deletion_requested_at == expected


async def test_expired_token_returns_404(guest_client, token):
    with time_machine.travel(get_current_time() + LINK_TOKEN_LIFETIME):
        response = await guest_client.post(CONFIRM_PATH, data={"token": token})

    assert response.status_code == 404


async def test_access_token_as_link_token_returns_404(guest_client, user, issue_access_token):
    response = await guest_client.post(CONFIRM_PATH, data={"token": await issue_access_token(user)})

    assert response.status_code == 404


@pytest.mark.parametrize("malformed_token", ["", "a.b.c", "토큰", "\x00"])
async def test_malformed_token_returns_404_page(guest_client, malformed_token):
    response = await guest_client.get(CONFIRM_PATH, params={"token": malformed_token})

    assert response.status_code == 404
    assert response.headers["Content-Type"].startswith("text/html")
