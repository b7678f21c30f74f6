from dataclasses import replace

import pytest

from geolda import rate_limits

# Valid for every route below, each of which ignores the other routes' fields.
BODY = {
    "email": "painter@example.com",
    "password": "a long password",
    "displayName": "Sea Studio",
    "region": "jeju",
    "guardianEmail": "guardian@example.com",
    "code": "123456",
    "currentPassword": "a long password",
    "newPassword": "another password",
}


@pytest.mark.parametrize(
    ("method", "path", "limit_name"),
    [
        ("POST", "/auth/signup", "SIGN_UP_BY_IP_ADDRESS"),
        ("POST", "/auth/signup", "EMAIL_BY_RECIPIENT"),
        ("POST", "/auth/login", "SIGN_IN_BY_IP_ADDRESS"),
        ("POST", "/auth/login", "SIGN_IN_BY_EMAIL"),
        ("POST", "/auth/password-reset", "RECOVERY_BY_IP_ADDRESS"),
        ("POST", "/auth/password-reset", "EMAIL_BY_RECIPIENT"),
        ("POST", "/auth/password-reset/confirm", "RECOVERY_BY_IP_ADDRESS"),
        ("POST", "/auth/password-reset/confirm", "RESET_ATTEMPT_BY_EMAIL"),
        ("PUT", "/me/password", "PASSWORD_CHANGE_BY_USER"),
    ],
)
async def test_request_past_the_limit_returns_429_with_retry_after(
    buyer_client, monkeypatch, method, path, limit_name
):
    limit = replace(getattr(rate_limits, limit_name), maximum_count=1)
    monkeypatch.setattr(rate_limits, limit_name, limit)
    await buyer_client.request(method, path, json=BODY)

    response = await buyer_client.request(method, path, json=BODY)

    assert (response.status_code, response.json()["code"]) == (429, "rateLimited")
    assert 0 < int(response.headers["Retry-After"]) <= limit.window.total_seconds()
