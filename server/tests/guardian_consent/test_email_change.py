import asyncio
import re

import pytest
from sqlalchemy import select

from geolda.cli import main
from geolda.clock import get_korean_date
from geolda.models.outgoing_email import OutgoingEmail
from geolda.rate_limits import CONSENT_BY_USER

FIRST_EMAIL = "first@example.com"
SECOND_EMAIL = "second@example.com"


@pytest.fixture
async def token_by_recipient(add_consent, fetch_rows):
    """Replace FIRST_EMAIL with SECOND_EMAIL."""
    tokens = {}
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


@pytest.mark.parametrize("recipient", [FIRST_EMAIL, SECOND_EMAIL])
async def test_every_recipient_can_withdraw_consent(
    submit_form_as, browse_only_user, reload_row, recipient
):
    await submit_form_as(recipient, "withdraw")

    assert not (await reload_row(browse_only_user)).guardian_consent


@pytest.mark.parametrize("recipient", [FIRST_EMAIL, SECOND_EMAIL])
async def test_recipient_who_withdrew_can_restore_consent(
    submit_form_as, browse_only_user, reload_row, recipient
):
    await submit_form_as(recipient, "withdraw")

    await submit_form_as(recipient, "restore")

    assert (await reload_row(browse_only_user)).guardian_consent


@pytest.mark.parametrize(
    "steps",
    [
        [(FIRST_EMAIL, "withdraw")],
        [(FIRST_EMAIL, "withdraw"), (SECOND_EMAIL, "withdraw")],
        [(SECOND_EMAIL, "withdraw"), (FIRST_EMAIL, "withdraw")],
    ],
)
async def test_recipient_cannot_undo_withdrawal_of_another(
    submit_form_as, browse_only_user, reload_row, steps
):
    for recipient, action in steps:
        await submit_form_as(recipient, action)

    await submit_form_as(SECOND_EMAIL, "restore")

    assert not (await reload_row(browse_only_user)).guardian_consent


async def test_page_of_other_recipient_explains_withdrawal(submit_form_as):
    await submit_form_as(FIRST_EMAIL, "withdraw")

    html = (await submit_form_as(SECOND_EMAIL, "restore")).text

    assert "withdrawn from another address" in html


@pytest.fixture
def remove_guardian(browse_only_user, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    async def remove_guardian(guardian_email):
        await asyncio.to_thread(main, ["remove-guardian", browse_only_user.email, guardian_email])

    return remove_guardian


async def test_removing_guardian_undoes_their_withdrawal(
    submit_form_as, remove_guardian, browse_only_user, reload_row
):
    await submit_form_as(FIRST_EMAIL, "withdraw")

    await remove_guardian(FIRST_EMAIL)

    assert (await reload_row(browse_only_user)).guardian_consent


async def test_link_of_removed_guardian_returns_404(submit_form_as, remove_guardian):
    await remove_guardian(FIRST_EMAIL)

    assert (await submit_form_as(FIRST_EMAIL, "withdraw")).status_code == 404


async def test_removing_only_guardian_ends_consent(add_consent, remove_guardian, minor_client):
    await add_consent(guardianEmail=FIRST_EMAIL)

    await remove_guardian(FIRST_EMAIL)

    assert (await minor_client.get("/me")).json()["isBrowseOnly"]
