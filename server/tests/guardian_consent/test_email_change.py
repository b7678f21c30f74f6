import re

import pytest
from sqlalchemy import select

from geolda.account_closure.link_tokens import create_link_token
from geolda.clock import get_korean_date
from geolda.guardian_consent.links import LINK_TOKEN_AUDIENCE
from geolda.guardian_consent.router import CONSENT_BY_USER
from geolda.models.outgoing_email import OutgoingEmail

FIRST_EMAIL = "first@example.com"
SECOND_EMAIL = "second@example.com"


@pytest.fixture
async def token_by_recipient(add_consent, fetch_rows, settings, browse_only_user):
    """Replace FIRST_EMAIL with SECOND_EMAIL. The key None has a token without an email claim."""
    tokens = {None: create_link_token(settings, LINK_TOKEN_AUDIENCE, browse_only_user.id, None)}
    for recipient in [FIRST_EMAIL, SECOND_EMAIL]:
        await add_consent(guardianEmail=recipient)
        [body] = await fetch_rows(select(OutgoingEmail.body).filter_by(recipient=recipient))
        tokens[recipient] = re.search(r"\?token=(\S+)", body)[1]
    return tokens


@pytest.fixture
def submit_form_as(guest_client, token_by_recipient):
    async def submit_form_as(recipient, action):
        form = {"token": token_by_recipient[recipient]}
        return await guest_client.post(
            f"/guardian-consent/{action}", data=form, headers={"Accept-Language": "en"}
        )

    return submit_form_as


async def get_guardian_email(client):
    return (await client.get("/me/guardian-consent")).json()["guardianEmail"]


async def test_second_guardian_email_replaces_first(add_consent, minor_client):
    await add_consent(guardianEmail=FIRST_EMAIL)

    await add_consent(guardianEmail=SECOND_EMAIL)

    assert await get_guardian_email(minor_client) == SECOND_EMAIL


async def test_guardian_email_after_consent_age_is_null(
    add_consent, minor_client, browse_only_user, update_row
):
    await add_consent()

    await update_row(browse_only_user, birth_year=get_korean_date().year - 15)

    assert await get_guardian_email(minor_client) is None


async def test_change_past_user_limit_returns_429(add_consent):
    for index in range(CONSENT_BY_USER.maximum_count):
        (await add_consent(guardianEmail=f"guardian{index}@example.com")).raise_for_status()

    response = await add_consent()

    assert response.status_code == 429


@pytest.mark.parametrize("recipient", [FIRST_EMAIL, SECOND_EMAIL, None])
async def test_every_recipient_can_withdraw_consent(
    submit_form_as, browse_only_user, reload_row, recipient
):
    await submit_form_as(recipient, "withdraw")

    assert not (await reload_row(browse_only_user)).guardian_consent


@pytest.mark.parametrize("recipient", [FIRST_EMAIL, SECOND_EMAIL, None])
async def test_recipient_who_withdrew_can_restore_consent(
    submit_form_as, browse_only_user, reload_row, recipient
):
    await submit_form_as(recipient, "withdraw")

    await submit_form_as(recipient, "restore")

    assert (await reload_row(browse_only_user)).guardian_consent


@pytest.mark.parametrize("recipient", [FIRST_EMAIL, None])
@pytest.mark.parametrize("actions", [["restore"], ["withdraw", "restore"]])
async def test_other_recipient_cannot_restore_consent(
    submit_form_as, browse_only_user, reload_row, recipient, actions
):
    await submit_form_as(recipient, "withdraw")

    for action in actions:
        await submit_form_as(SECOND_EMAIL, action)

    assert not (await reload_row(browse_only_user)).guardian_consent


async def test_page_of_other_recipient_explains_withdrawal(submit_form_as):
    await submit_form_as(FIRST_EMAIL, "withdraw")

    html = (await submit_form_as(SECOND_EMAIL, "restore")).text

    assert "withdrawn from another email address" in html
    assert "<form" not in html
