import pytest

from geolda.models.transaction import TransactionState

ACTIONS = ["promise", "decline", "cancel", "complete"]
ALLOWED_ACTIONS = [
    ("requested", "seller", ["promise", "decline"]),
    ("requested", "buyer", ["cancel"]),
    ("promised", "seller", ["cancel", "complete"]),
    ("promised", "buyer", ["cancel", "complete"]),
    ("completed", "seller", ["rate"]),
    ("completed", "buyer", ["rate"]),
    ("cancelled", "seller", []),
    ("cancelled", "buyer", []),
    ("declined", "seller", []),
    ("declined", "buyer", []),
]


@pytest.fixture
def client_by_role(buyer_client, seller_client):
    return {"buyer": buyer_client, "seller": seller_client}


async def post_action(client, transaction, action):
    return await client.post(f"/transactions/{transaction.id}/{action}", json={"reason": "Moved"})


@pytest.mark.parametrize(("state", "role", "allowed_actions"), ALLOWED_ACTIONS)
async def test_detail_lists_actions_for_state_and_role(
    client_by_role, create_transaction, state, role, allowed_actions
):
    transaction = await create_transaction(TransactionState(state))

    response = await client_by_role[role].get(f"/transactions/{transaction.id}")

    assert response.json()["allowedActions"] == allowed_actions


@pytest.mark.parametrize(("state", "role", "allowed_actions"), ALLOWED_ACTIONS)
async def test_unlisted_action_is_refused(
    client_by_role, create_transaction, state, role, allowed_actions
):
    transaction = await create_transaction(TransactionState(state))

    for action in set(ACTIONS) - set(allowed_actions):
        response = await post_action(client_by_role[role], transaction, action)
        assert response.status_code in (403, 409), action


@pytest.mark.parametrize("action", ["promise", "decline"])
async def test_seller_action_by_buyer_returns_403(buyer_client, create_transaction, action):
    response = await post_action(buyer_client, await create_transaction(), action)

    assert response.status_code == 403


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_by_unrelated_user_returns_404(unrelated_client, create_transaction, action):
    response = await post_action(unrelated_client, await create_transaction(), action)

    assert response.status_code == 404
