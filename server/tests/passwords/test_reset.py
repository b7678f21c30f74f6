import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from geolda.auth.jobs import delete_expired_credentials
from geolda.clock import get_current_time
from geolda.models.outgoing_email import OutgoingEmail
from geolda.models.password_reset_code import PasswordResetCode
from geolda.models.user import Language, UserStatus

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.ENGLISH, "Your Geolda password reset code"),
        (Language.KOREAN, "걸다 비밀번호 재설정 코드"),
    ],
)
async def test_code_is_emailed_in_the_account_language(
    request_code, buyer, update_row, fetch_rows, language, expected_subject
):
    await update_row(buyer, language=language)

    await request_code()

    [email] = await fetch_rows(select(OutgoingEmail))
    assert (email.recipient, email.subject) == (buyer.email, expected_subject)


async def test_registered_and_unknown_emails_get_the_same_response(guest_client, buyer):
    responses = [
        await guest_client.post("/auth/password-reset", json={"email": email})
        for email in [buyer.email, "unknown@example.com"]
    ]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


async def test_deleted_account_is_sent_no_code(guest_client, create_user, fetch_rows):
    user = await create_user(status=UserStatus.DELETION_REQUESTED)

    await guest_client.post("/auth/password-reset", json={"email": user.email})

    assert await fetch_rows(select(OutgoingEmail)) == []


async def test_reset_replaces_the_password(request_code, reset_password, can_sign_in):
    await reset_password(await request_code())

    assert await can_sign_in("new password")
    assert not await can_sign_in("old password")


async def test_reset_signs_the_calling_device_in(request_code, reset_password, guest_client):
    access_token = (await reset_password(await request_code())).json()["accessToken"]

    response = await guest_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.status_code == 200


async def test_reset_revokes_other_devices(request_code, reset_password, buyer_client):
    await reset_password(await request_code())

    assert (await buyer_client.get("/me")).status_code == 401


async def test_code_pasted_with_spaces_and_full_width_digits_works(request_code, reset_password):
    code = await request_code()

    response = await reset_password(f" {code[:3]} {code[3:].translate(FULL_WIDTH_DIGITS)}\n")

    assert response.status_code == 200


async def test_used_code_returns_invalid_reset_code(request_code, reset_password):
    code = await request_code()
    await reset_password(code)

    response = await reset_password(code)

    assert (response.status_code, response.json()["code"]) == (400, "invalidResetCode")


async def test_concurrent_uses_of_one_code_succeed_once(request_code, reset_password):
    code = await request_code()

    responses = await asyncio.gather(reset_password(code), reset_password(code))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_wrong_code_and_unknown_email_return_the_same_body(request_code, reset_password):
    code = await request_code()

    wrong_code_response = await reset_password(get_wrong_code(code))
    unknown_email_response = await reset_password(code, email="unknown@example.com")

    assert wrong_code_response.json() == unknown_email_response.json()


async def test_code_does_not_reset_another_account(request_code, reset_password, seller):
    response = await reset_password(await request_code(), email=seller.email)

    assert response.status_code == 400


async def test_code_is_refused_after_a_deletion_request(
    request_code, reset_password, buyer, update_row
):
    code = await request_code()
    await update_row(buyer, status=UserStatus.DELETION_REQUESTED)

    assert (await reset_password(code)).status_code == 400


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(
    request_code, reset_password, failure_count, expected_status
):
    code = await request_code()
    await asyncio.gather(*(reset_password(get_wrong_code(code)) for _ in range(failure_count)))

    assert (await reset_password(code)).status_code == expected_status


async def test_new_code_works_after_the_attempts_ran_out(request_code, reset_password):
    wrong_code = get_wrong_code(await request_code())
    await asyncio.gather(*(reset_password(wrong_code) for _ in range(5)))

    assert (await reset_password(await request_code())).status_code == 200


async def test_new_code_invalidates_the_previous_one(request_code, reset_password):
    previous_code = await request_code()
    await request_code()

    assert (await reset_password(previous_code)).status_code == 400


async def test_too_short_password_does_not_consume_the_code(request_code, reset_password):
    code = await request_code()
    await reset_password(code, newPassword="short")

    assert (await reset_password(code)).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 400)])
async def test_code_expires_after_15_minutes(
    request_code, reset_password, minutes, expected_status
):
    code = await request_code()

    with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
        assert (await reset_password(code)).status_code == expected_status


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 1), (15, 0)])
async def test_job_deletes_only_expired_codes(
    request_code, database, fetch_rows, minutes, expected_count
):
    await request_code()

    with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
        await delete_expired_credentials(database)

    assert len(await fetch_rows(select(PasswordResetCode))) == expected_count
