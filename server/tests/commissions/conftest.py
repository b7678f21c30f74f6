import pytest


@pytest.fixture
def post_action():
    async def post_action(client, commission, action, quoted_price=320_000):
        path = f"/commissions/{commission.id}/{action}"
        return await client.post(path, json={"quotedPrice": quoted_price})

    return post_action
