from uuid import uuid4

from geolda.models.user import UserStatus


async def fetch_blocked_ids(client):
    return [item["id"] for item in (await client.get("/me/blocked-users")).json()["items"]]


async def test_blocking_twice_lists_the_user_once(buyer_client, seller):
    for _ in range(2):
        assert (await buyer_client.put(f"/users/{seller.id}/block")).status_code == 204

    assert await fetch_blocked_ids(buyer_client) == [str(seller.id)]


async def test_block_status_is_true_only_for_the_blocker(
    buyer_client, seller_client, buyer, seller
):
    await buyer_client.put(f"/users/{seller.id}/block")

    assert (await buyer_client.get(f"/users/{seller.id}/block")).json() == {"isBlocked": True}
    assert (await seller_client.get(f"/users/{buyer.id}/block")).json() == {"isBlocked": False}


async def test_unblocking_allows_a_conversation_again(buyer_client, seller_client, buyer, seller):
    await buyer_client.put(f"/users/{seller.id}/block")

    await buyer_client.delete(f"/users/{seller.id}/block")

    response = await seller_client.post("/conversations", json={"recipientId": str(buyer.id)})
    assert response.status_code == 201


async def test_blocked_user_cannot_remove_the_block(buyer_client, seller_client, buyer, seller):
    await buyer_client.put(f"/users/{seller.id}/block")

    await seller_client.delete(f"/users/{buyer.id}/block")

    assert await fetch_blocked_ids(buyer_client) == [str(seller.id)]


async def test_blocking_oneself_returns_self_action(buyer_client, buyer):
    assert (await buyer_client.put(f"/users/{buyer.id}/block")).json()["code"] == "selfAction"


async def test_blocking_an_unknown_user_returns_404(buyer_client):
    assert (await buyer_client.put(f"/users/{uuid4()}/block")).status_code == 404


async def test_blocking_a_deleted_user_returns_404(buyer_client, create_user):
    user = await create_user(status=UserStatus.DELETION_REQUESTED)

    assert (await buyer_client.put(f"/users/{user.id}/block")).status_code == 404


async def test_list_omits_hidden_users(buyer_client, seller, update_row):
    await buyer_client.put(f"/users/{seller.id}/block")

    await update_row(seller, status=UserStatus.HIDDEN)

    assert await fetch_blocked_ids(buyer_client) == []


async def test_list_omits_the_blocks_of_others(buyer_client, unrelated_client, seller):
    await buyer_client.put(f"/users/{seller.id}/block")

    assert await fetch_blocked_ids(unrelated_client) == []


async def test_list_query_count_does_not_grow(buyer_client, create_user, record_queries):
    query_counts = set()
    for _ in range(3):
        await buyer_client.put(f"/users/{(await create_user()).id}/block")
        with record_queries() as statements:
            await fetch_blocked_ids(buyer_client)
        query_counts.add(len(statements))

    assert len(query_counts) == 1
