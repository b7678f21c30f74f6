import errno
from dataclasses import replace
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image
from sqlalchemy import select

from geolda.media import service
from geolda.media.schemas import THUMBNAIL_FILE_NAME
from geolda.models.media import Media
from tests.media.sample_images import (
    create_jpeg_with_metadata,
    create_png_with_declared_size,
    create_solid_file,
    encode_sample,
)

URL_FIELDS = ("url", "mediumUrl", "thumbnailUrl")


@pytest.fixture
def download_images(guest_client):
    async def download_images(upload_response):
        urls = [upload_response.json()[field] for field in URL_FIELDS]
        return [Image.open(BytesIO((await guest_client.get(url)).content)) for url in urls]

    return download_images


@pytest.fixture
def full_disk(monkeypatch):
    write_bytes = Path.write_bytes

    def fail_on_last_file(path, content):
        if path.name == THUMBNAIL_FILE_NAME:
            raise OSError(errno.ENOSPC, "No space left on device")
        return write_bytes(path, content)

    monkeypatch.setattr(Path, "write_bytes", fail_on_last_file)


async def test_upload_without_purpose_is_stored_as_work(upload_file, fetch_rows):
    response = await upload_file()

    assert response.status_code == 201
    assert await fetch_rows(select(Media.purpose)) == ["work"]


@pytest.mark.parametrize(
    ("size", "expected_sizes"),
    [
        ((3000, 1500), [(2048, 1024), (1080, 540), (480, 240)]),
        ((300, 600), [(300, 600), (300, 600), (240, 480)]),
        ((20_000, 1), [(2048, 1), (1080, 1), (480, 1)]),
    ],
)
async def test_upload_is_stored_in_three_sizes(upload_file, download_images, size, expected_sizes):
    response = await upload_file(create_solid_file(size=size))

    assert [image.size for image in await download_images(response)] == expected_sizes


async def test_upload_returns_mean_color_as_placeholder(upload_file):
    response = await upload_file(create_solid_file("#336699", image_format="PNG"))

    assert response.json()["placeholderColor"] == "#336699"


async def test_upload_stores_main_colors(upload_file, fetch_rows):
    await upload_file(create_solid_file("green"))

    assert await fetch_rows(select(Media.colors)) == [["green"]]


@pytest.mark.parametrize("purpose", ["work", "avatar", "chat", "commission"])
async def test_photo_with_gps_is_stored_without_metadata(upload_file, download_images, purpose):
    response = await upload_file(create_jpeg_with_metadata(), purpose=purpose)

    for image in await download_images(response):
        assert image.info.keys().isdisjoint({"exif", "xmp", "comment", "icc_profile"})


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", create_solid_file(image_format="GIF")],
    ids=["empty", "svg", "heic", "gif"],
)
async def test_other_format_returns_415(upload_file, content):
    response = await upload_file(content)

    assert (response.status_code, response.json()["code"]) == (415, "unsupportedImageFormat")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_truncated_file_returns_corrupt_image(upload_file, image_format):
    content = encode_sample(Image.radial_gradient("L"), image_format)

    response = await upload_file(content[: len(content) // 2])

    assert (response.status_code, response.json()["code"]) == (422, "corruptImage")


async def test_file_of_exactly_10_mb_is_accepted(upload_file):
    response = await upload_file(create_solid_file().ljust(10 * 1024 * 1024))

    assert response.status_code == 201


async def test_file_over_10_mb_returns_image_too_large(upload_file):
    response = await upload_file(create_solid_file().ljust(10 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "imageTooLarge")


@pytest.mark.parametrize("size", [(10_000, 5_001), (100_000, 100_000)])
async def test_image_over_50_megapixels_is_refused_by_its_header(upload_file, size):
    response = await upload_file(create_png_with_declared_size(*size))

    assert (response.status_code, response.json()["code"]) == (413, "imageTooManyPixels")


async def test_unknown_purpose_returns_422(upload_file):
    response = await upload_file(purpose="banner")

    assert response.json()["fields"][0]["field"] == "purpose"


async def test_guest_upload_returns_401(upload_file, guest_client):
    assert (await upload_file(client=guest_client)).status_code == 401


async def test_browse_only_upload_returns_403(upload_file, create_client, browse_only_user):
    response = await upload_file(client=await create_client(browse_only_user))

    assert (response.status_code, response.json()["code"]) == (403, "browseOnly")


async def test_upload_past_rate_limit_returns_429(upload_file, monkeypatch):
    monkeypatch.setattr(service, "UPLOAD_BY_USER", replace(service.UPLOAD_BY_USER, maximum_count=1))
    await upload_file()

    response = await upload_file()

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


@pytest.mark.usefixtures("full_disk")
async def test_full_disk_returns_503(upload_file):
    assert (await upload_file()).status_code == 503


@pytest.mark.usefixtures("full_disk")
async def test_full_disk_leaves_no_row(upload_file, fetch_rows):
    await upload_file()

    assert await fetch_rows(select(Media)) == []


@pytest.mark.usefixtures("full_disk")
async def test_full_disk_leaves_no_partial_files(upload_file, settings):
    files_before = set(settings.media_directory.rglob("*.*"))

    await upload_file()

    assert set(settings.media_directory.rglob("*.*")) == files_before
