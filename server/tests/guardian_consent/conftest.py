import pytest


@pytest.fixture
async def minor_client(create_client, browse_only_user):
    return await create_client(browse_only_user)


@pytest.fixture
def add_consent(minor_client):
    async def add_consent(client=minor_client, **overrides):
        body = {"guardianConsent": True, "guardianEmail": "guardian@example.com"} | overrides
        return await client.put("/me/guardian-consent", json=body)

    return add_consent
