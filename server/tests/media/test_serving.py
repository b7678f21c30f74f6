from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from geolda.clock import get_current_time
from geolda.media.schemas import StoredImage
from geolda.media.signing import Audience, sign_image
from geolda.media.storage import delete_media_files
from geolda.models.media import Media
from geolda.models.user import UserStatus


@pytest.fixture
def store_image(upload_file, fetch_rows, update_row):
    async def store_image(purpose="work", **overrides):
        """Return the uploaded image with unsigned URLs."""
        path = (await upload_file(purpose=purpose)).json()["path"]
        [media] = await fetch_rows(select(Media).where(Media.path == path))
        await update_row(media, **overrides)
        return StoredImage.model_validate(media)

    return store_image


@pytest.mark.parametrize("purpose", ["work", "avatar"])
async def test_public_image_is_cacheable_for_an_hour(guest_client, store_image, purpose):
    response = await guest_client.get((await store_image(purpose)).url)

    assert response.headers["Cache-Control"] == "public, max-age=3600"


@pytest.mark.parametrize(
    ("url_field", "expected_type"), [("url", "image/jpeg"), ("thumbnail_url", "image/webp")]
)
async def test_file_has_its_content_type(guest_client, store_image, url_field, expected_type):
    response = await guest_client.get(getattr(await store_image(), url_field))

    assert response.headers["Content-Type"] == expected_type


@pytest.mark.parametrize("purpose", ["chat", "commission"])
async def test_private_image_without_signature_returns_404(unrelated_client, store_image, purpose):
    assert (await unrelated_client.get((await store_image(purpose)).url)).status_code == 404


async def test_hidden_image_without_signature_returns_404(guest_client, store_image):
    assert (await guest_client.get((await store_image(is_hidden=True)).url)).status_code == 404


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_image_of_inactive_owner_returns_404(
    guest_client, store_image, update_row, seller, status
):
    image = await store_image()
    await update_row(seller, status=status)

    assert (await guest_client.get(image.url)).status_code == 404


async def test_user_url_of_hidden_image_returns_404(guest_client, store_image, settings):
    image = sign_image(settings, await store_image("chat", is_hidden=True))

    assert (await guest_client.get(image.url)).status_code == 404


async def test_moderator_url_serves_hidden_image(guest_client, store_image, settings):
    image = sign_image(settings, await store_image(is_hidden=True), Audience.MODERATOR)

    assert (await guest_client.get(image.url)).status_code == 200


async def test_signed_response_is_not_for_shared_caches(guest_client, store_image, settings):
    response = await guest_client.get(sign_image(settings, await store_image("chat")).url)

    assert response.headers["Cache-Control"] == "private, max-age=3600"


async def test_signed_url_after_two_hours_returns_404(guest_client, store_image, settings):
    image = sign_image(settings, await store_image("chat"))

    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        assert (await guest_client.get(image.url)).status_code == 404


async def test_signature_of_another_image_returns_404(guest_client, store_image, settings):
    signed_image = sign_image(settings, await store_image("chat"))
    other_image = await store_image("chat")

    assert (await guest_client.get(other_image.url + signed_image.query_string)).status_code == 404


async def test_missing_file_returns_404(guest_client, store_image, settings):
    image = await store_image()
    await delete_media_files(settings, image.path)

    assert (await guest_client.get(image.url)).status_code == 404


@pytest.mark.parametrize("url", ["/media/%2E%2E/2048.jpg", f"/media/{'a' * 32}/original.png"])
async def test_malformed_path_or_file_name_returns_422(guest_client, url):
    assert (await guest_client.get(url)).status_code == 422
