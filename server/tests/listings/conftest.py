import pytest

from geolda.models.work import WorkStatus


@pytest.fixture
def create_draft(create_work):
    async def create_draft(**overrides):
        """Insert a fixed-price draft that is ready to publish."""
        return await create_work(status=WorkStatus.DRAFT, published_at=None, **overrides)

    return create_draft
