import pytest

from geolda.clock import get_korean_date
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus
from tests.support.account_closure import ESCAPED_MARKUP_NAME, MARKUP_NAME


@pytest.fixture
async def token(add_consent, fetch_emailed_token):
    await add_consent()
    return await fetch_emailed_token()


@pytest.fixture
def open_page(guest_client, token):
    async def open_page(language="en"):
        return await guest_client.get(
            "/guardian-consent", params={"token": token}, headers={"Accept-Language": language}
        )

    return open_page


@pytest.fixture
def submit_form(guest_client, token):
    async def submit_form(action):
        return await guest_client.post(f"/guardian-consent/{action}", data={"token": token})

    return submit_form


async def is_browse_only(client):
    return (await client.get("/me")).json()["isBrowseOnly"]


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "Withdraw consent"), ("ko", "동의 철회")]
)
async def test_page_uses_browser_language(open_page, language, expected):
    assert f">{expected}</button>" in (await open_page(language)).text


async def test_opening_page_keeps_consent(open_page, minor_client):
    await open_page()

    assert not await is_browse_only(minor_client)


async def test_withdrawal_makes_account_browse_only(submit_form, minor_client):
    await submit_form("withdraw")

    assert await is_browse_only(minor_client)


async def test_withdrawal_cancels_transaction_and_withdraws_its_work(
    submit_form, browse_only_user, create_work, create_transaction, run_closure_job, reload_row
):
    work = await create_work(browse_only_user.id, status=WorkStatus.RESERVED)
    transaction = await create_transaction(TransactionState.PROMISED, work)

    await submit_form("withdraw")
    await run_closure_job()

    assert (await reload_row(transaction)).state is TransactionState.CANCELLED
    assert (await reload_row(work)).status is WorkStatus.WITHDRAWN


async def test_minor_adding_withdrawn_consent_returns_consent_withdrawn(submit_form, add_consent):
    await submit_form("withdraw")

    response = await add_consent(guardianEmail="friend@example.com")

    assert response.json()["code"] == "consentWithdrawn"


async def test_guardian_restoring_consent_ends_browse_only(submit_form, minor_client):
    await submit_form("withdraw")

    await submit_form("restore")

    assert not await is_browse_only(minor_client)


@pytest.mark.parametrize("action", ["withdraw", "restore"])
async def test_markup_in_display_name_is_escaped(submit_form, browse_only_user, update_row, action):
    await update_row(browse_only_user, display_name=MARKUP_NAME)

    html = (await submit_form(action)).text

    assert ESCAPED_MARKUP_NAME in html
    assert MARKUP_NAME not in html


async def test_withdrawal_after_consent_age_returns_404(submit_form, browse_only_user, update_row):
    await update_row(browse_only_user, birth_year=get_korean_date().year - 15)

    assert (await submit_form("withdraw")).status_code == 404


async def test_page_of_deleted_account_returns_404(open_page, minor_client):
    await minor_client.delete("/me")

    assert (await open_page()).status_code == 404


async def test_guardian_token_on_deletion_page_returns_404(guest_client, token):
    response = await guest_client.post("/account-deletion/confirm", data={"token": token})

    assert response.status_code == 404
