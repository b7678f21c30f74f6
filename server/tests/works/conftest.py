import pytest


@pytest.fixture
def list_titles(guest_client):
    async def list_titles(path="/works", **parameters):
        """Return the titles of every page, in order."""
        response = await guest_client.get(path, params=parameters)
        page = response.raise_for_status().json()
        titles = [item["title"] for item in page["items"]]
        if page["nextCursor"] is None:
            return titles
        return titles + await list_titles(path, **parameters | {"cursor": page["nextCursor"]})

    return list_titles
