import re

import pytest
from sqlalchemy import select

from geolda.models.outgoing_email import OutgoingEmail
from geolda.users.password_hashing import hash_password


@pytest.fixture
async def buyer(create_user):
    return await create_user(password_hash=await hash_password("old password"))


@pytest.fixture
def can_sign_in(guest_client, buyer):
    async def can_sign_in(password):
        body = {"email": buyer.email, "password": password}
        return (await guest_client.post("/auth/login", json=body)).is_success

    return can_sign_in


@pytest.fixture
def request_code(guest_client, buyer, fetch_rows):
    async def request_code():
        await guest_client.post("/auth/password-reset", json={"email": buyer.email})
        bodies = await fetch_rows(select(OutgoingEmail.body).order_by(OutgoingEmail.due_at))
        return re.search(r"\d{6}", bodies[-1]).group()

    return request_code


@pytest.fixture
def reset_password(guest_client, buyer):
    def reset_password(code, **overrides):
        body = {"email": buyer.email, "code": code, "newPassword": "new password"}
        return guest_client.post("/auth/password-reset/confirm", json=body | overrides)

    return reset_password
