import asyncio
from datetime import timedelta

import pytest

from geolda.clock import get_korean_date
from geolda.models.commission import CommissionState
from geolda.models.user import UserStatus
from geolda.realtime.publisher import get_user_topic

ACTIONS_WITH_ROLE = [("accept", "artist"), ("decline", "artist"), ("withdraw", "buyer")]


@pytest.fixture
def client_by_role(buyer_client, seller_client):
    return {"buyer": buyer_client, "artist": seller_client}


async def test_accept_creates_promised_transaction_at_quote(
    post_action, create_commission, buyer_client, seller_client
):
    response = await post_action(seller_client, await create_commission(), "accept", 320_000)

    detail = (await buyer_client.get(f"/transactions/{response.json()['transactionId']}")).json()
    assert detail["state"] == "promised"
    assert detail["amount"] == 320_000
    assert detail["commissionBudget"] == 300_000
    assert detail["commissionDescription"] == "A moon jar"


async def test_accepted_commission_completes_and_is_rated(
    post_action, create_commission, buyer_client, seller_client
):
    response = await post_action(seller_client, await create_commission(), "accept")
    path = f"/transactions/{response.json()['transactionId']}"

    await buyer_client.post(f"{path}/complete")
    await seller_client.post(f"{path}/complete")

    assert (await buyer_client.put(f"{path}/rating", json={"stars": 5})).status_code == 200


@pytest.mark.parametrize(
    ("action", "role", "expected_state", "expected_type"),
    [
        ("accept", "artist", "accepted", "commissionAccepted"),
        ("decline", "artist", "declined", "commissionDeclined"),
        ("withdraw", "buyer", "withdrawn", "commissionWithdrawn"),
    ],
)
async def test_action_notifies_counterparty_of_new_state(
    post_action,
    create_commission,
    client_by_role,
    buyer,
    seller,
    fetch_notification_types,
    action,
    role,
    expected_state,
    expected_type,
):
    response = await post_action(client_by_role[role], await create_commission(), action)

    assert response.json()["state"] == expected_state
    assert await fetch_notification_types(seller if role == "buyer" else buyer) == [expected_type]


async def test_decline_publishes_update_and_badge_to_both_parties(
    post_action, create_commission, seller_client, fetch_published_events
):
    commission = await create_commission()

    await post_action(seller_client, commission, "decline")

    for user_id in (commission.buyer_id, commission.artist_id):
        assert await fetch_published_events(get_user_topic(user_id)) == [
            {"type": "commission.updated", "commissionId": str(commission.id)},
            {"type": "badge.update"},
        ]


@pytest.mark.parametrize(
    ("action", "role"), [("accept", "buyer"), ("decline", "buyer"), ("withdraw", "artist")]
)
async def test_action_by_wrong_party_returns_403(
    post_action, create_commission, client_by_role, action, role
):
    response = await post_action(client_by_role[role], await create_commission(), action)

    assert response.status_code == 403


@pytest.mark.parametrize("action", ["accept", "decline", "withdraw"])
async def test_action_by_unrelated_user_returns_404(
    post_action, create_commission, unrelated_client, action
):
    response = await post_action(unrelated_client, await create_commission(), action)

    assert response.status_code == 404


@pytest.mark.parametrize(("action", "role"), ACTIONS_WITH_ROLE)
async def test_action_on_declined_commission_returns_409(
    post_action, create_commission, client_by_role, action, role
):
    commission = await create_commission(state=CommissionState.DECLINED)

    assert (await post_action(client_by_role[role], commission, action)).status_code == 409


async def test_concurrent_actions_have_one_success(post_action, create_commission, client_by_role):
    commission = await create_commission()
    requests = [
        post_action(client_by_role[role], commission, action) for action, role in ACTIONS_WITH_ROLE
    ]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize("quoted_price", [999, 100_000_001])
async def test_quote_outside_price_limits_returns_422(
    post_action, create_commission, seller_client, quoted_price
):
    response = await post_action(seller_client, await create_commission(), "accept", quoted_price)

    assert response.status_code == 422


async def test_accept_after_deadline_is_refused(post_action, create_commission, seller_client):
    commission = await create_commission(deadline=get_korean_date() - timedelta(days=1))

    response = await post_action(seller_client, commission, "accept")

    assert response.json()["code"] == "deadlinePassed"


async def test_accept_for_hidden_buyer_is_refused(
    post_action, create_commission, seller_client, buyer, update_row
):
    await update_row(buyer, status=UserStatus.HIDDEN)

    response = await post_action(seller_client, await create_commission(), "accept")

    assert response.json()["code"] == "userUnavailable"
