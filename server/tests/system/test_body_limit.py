import pytest

from geolda.body_limit import DEFAULT_BODY_LIMIT, UPLOAD_BODY_LIMIT

CHUNK = b"x" * 16_384
FILE_PART_HEADER = b'--end\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

limited_routes = pytest.mark.parametrize(
    ("path", "content_type", "limit"),
    [
        ("/auth/login", "application/json", DEFAULT_BODY_LIMIT),
        ("/account-deletion", "application/x-www-form-urlencoded", DEFAULT_BODY_LIMIT),
        ("/media", "multipart/form-data; boundary=end", UPLOAD_BODY_LIMIT),
    ],
)


class OversizedBody:
    """Streams 32 MiB and counts how much of it the server reads."""

    def __init__(self):
        self.sent_bytes = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        for _ in range(2048):
            self.sent_bytes += len(CHUNK)
            yield CHUNK


@limited_routes
async def test_content_length_over_the_limit_returns_413_without_reading_the_body(
    buyer_client, path, content_type, limit
):
    body = OversizedBody()
    headers = {"Content-Type": content_type, "Content-Length": str(limit.maximum_bytes + 1)}

    response = await buyer_client.post(path, content=body, headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, limit.error_code)
    assert body.sent_bytes == 0


@limited_routes
async def test_chunked_body_returns_413_as_soon_as_it_passes_the_limit(
    buyer_client, path, content_type, limit
):
    body = OversizedBody()

    response = await buyer_client.post(path, content=body, headers={"Content-Type": content_type})

    assert (response.status_code, response.json()["code"]) == (413, limit.error_code)
    assert body.sent_bytes <= limit.maximum_bytes + len(CHUNK)


async def test_body_of_exactly_the_limit_is_accepted(buyer_client):
    body = b"{}".ljust(DEFAULT_BODY_LIMIT.maximum_bytes)

    response = await buyer_client.patch(
        "/me", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("mebibytes", "expected_code"), [(10, "unsupportedImageFormat"), (11, "imageTooLarge")]
)
async def test_upload_reaches_the_decoder_up_to_10_mebibytes(
    buyer_client, mebibytes, expected_code
):
    response = await buyer_client.post("/media", files={"file": b"x" * mebibytes * 1024 * 1024})

    assert response.json()["code"] == expected_code
