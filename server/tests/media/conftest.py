import pytest

from tests.media.sample_images import create_solid_file


@pytest.fixture
def upload_file(seller_client):
    async def upload_file(content=None, client=seller_client, **form_fields):
        files = {"file": create_solid_file() if content is None else content}
        return await client.post("/media", files=files, data=form_fields)

    return upload_file
