"""uvicorn options that production, development, tests and benchmarks share."""

from typing import Any

# The transport closes a socket with code 1009 on a larger frame, before buffering it.
MAXIMUM_TRANSPORT_FRAME_BYTES = 64 * 1024

UVICORN_OPTIONS: dict[str, Any] = {
    "ws_max_size": MAXIMUM_TRANSPORT_FRAME_BYTES,
    # Compression doubles the memory per socket, and frames are small.
    "ws_per_message_deflate": False,
    # URLs hold signatures, emailed tokens and search text.
    "access_log": False,
}
