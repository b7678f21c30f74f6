import pytest
from sqlalchemy import select

from geolda.clock import get_korean_date
from geolda.models.outgoing_email import OutgoingEmail
from geolda.rate_limits import EMAIL_BY_RECIPIENT, enforce_rate_limit


@pytest.fixture
def sign_up_minor(guest_client, fetch_rows):
    async def sign_up_minor(**overrides):
        """Return the email that was queued for the guardian."""
        body = {
            "email": "child@example.com",
            "password": "correct horse",
            "displayName": "Crayon Club",
            "region": "daegu",
            "language": "en",
            "birthYear": get_korean_date().year - 12,
            "guardianConsent": True,
            "guardianEmail": "guardian@example.com",
        }
        await guest_client.post("/auth/signup", json=body | overrides)
        [email] = await fetch_rows(select(OutgoingEmail))
        return email

    return sign_up_minor


async def test_added_consent_ends_browse_only(add_consent, minor_client, seller):
    response = await add_consent()

    assert response.json()["isBrowseOnly"] is False
    assert (await minor_client.put(f"/artists/{seller.id}/follow")).status_code == 204


async def test_added_consent_emails_page_link_to_guardian(add_consent, fetch_rows):
    await add_consent()

    [email] = await fetch_rows(select(OutgoingEmail))
    assert email.recipient == "guardian@example.com"
    assert "http://geolda.test/guardian-consent?token=" in email.body


@pytest.mark.parametrize(("language", "expected"), [("en", "Your consent"), ("ko", "보호자 동의")])
async def test_sign_up_emails_guardian_in_account_language(sign_up_minor, language, expected):
    email = await sign_up_minor(language=language)

    assert expected in email.subject


async def test_line_break_and_markup_in_name_stay_text_in_subject(sign_up_minor):
    email = await sign_up_minor(displayName="<b>{url}\r\nBcc: a@b.c")

    assert email.subject == "Your consent for “<b>{url} Bcc: a@b.c” on Geolda"


async def test_own_email_as_guardian_email_returns_422(add_consent, browse_only_user):
    response = await add_consent(guardianEmail=browse_only_user.email.upper())

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "guardianEmail"


async def test_unchecked_consent_returns_422(add_consent):
    response = await add_consent(guardianConsent=False)

    assert response.status_code == 422


async def test_consent_for_adult_returns_409(add_consent, buyer_client):
    response = await add_consent(buyer_client)

    assert response.status_code == 409


async def test_consent_past_recipient_limit_returns_429(add_consent, database):
    for _ in range(EMAIL_BY_RECIPIENT.maximum_count):
        await enforce_rate_limit(database, EMAIL_BY_RECIPIENT, "guardian@example.com")

    response = await add_consent()

    assert response.status_code == 429
