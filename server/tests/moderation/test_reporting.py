from dataclasses import replace

import pytest

from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.rate_limits import REPORT_BY_USER
from tests.support.account_closure import build_report_body


async def post_report(client, target_type, target, **overrides):
    return await client.post("/reports", json=build_report_body(target_type, target, **overrides))


async def test_report_with_reason_only_is_open_with_category_other(buyer_client, seller):
    body = {"targetType": "user", "targetId": str(seller.id), "reason": " Asked for my address "}

    response = await buyer_client.post("/reports", json=body)

    assert response.status_code == 201
    expected = {"state": "open", "category": "other", "reason": "Asked for my address"}
    assert response.json().items() >= expected.items()


@pytest.mark.parametrize("reason", ["  ", "가" * 501], ids=["blank", "too_long"])
async def test_category_other_with_invalid_reason_returns_422(buyer_client, seller, reason):
    response = await post_report(buyer_client, "user", seller, category="other", reason=reason)

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "reason"


async def test_second_open_report_on_one_target_returns_already_reported(buyer_client, seller):
    await post_report(buyer_client, "user", seller)

    response = await post_report(buyer_client, "user", seller)

    assert response.json()["code"] == "alreadyReported"


async def test_report_after_dismissal_returns_201(
    buyer_client, seller, report_target, moderator_client
):
    report_path = await report_target("user", seller, buyer_client)
    await moderator_client.post(f"{report_path}/dismiss")

    response = await post_report(buyer_client, "user", seller)

    assert response.status_code == 201


async def test_report_on_own_work_returns_self_action(seller_client, create_work):
    response = await post_report(seller_client, "work", await create_work())

    assert response.json()["code"] == "selfAction"


@pytest.mark.parametrize("status", [WorkStatus.DRAFT, WorkStatus.HIDDEN])
async def test_report_on_private_work_returns_404(buyer_client, create_work, status):
    response = await post_report(buyer_client, "work", await create_work(status=status))

    assert response.status_code == 404


async def test_report_on_hidden_user_returns_404(buyer_client, create_user):
    response = await post_report(buyer_client, "user", await create_user(status=UserStatus.HIDDEN))

    assert response.status_code == 404


@pytest.mark.parametrize("target_type", ["work", "message", "rating"])
async def test_report_with_id_of_other_type_returns_404(buyer_client, seller, target_type):
    response = await post_report(buyer_client, target_type, seller)

    assert response.status_code == 404


async def test_moderator_reporting_other_users_message_returns_404(
    moderator_client, store_message, seller, buyer
):
    response = await post_report(moderator_client, "message", await store_message(seller, buyer))

    assert response.status_code == 404


async def test_report_past_rate_limit_returns_429(buyer_client, create_work, monkeypatch):
    limit = replace(REPORT_BY_USER, maximum_count=1)
    monkeypatch.setattr("geolda.moderation.router.REPORT_BY_USER", limit)
    await post_report(buyer_client, "work", await create_work())

    response = await post_report(buyer_client, "work", await create_work())

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0
