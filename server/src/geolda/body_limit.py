"""Bounds request bodies. Starlette's own limit answers in plain text, without an error code."""

from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from geolda.error_handlers import render_error
from geolda.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class BodyLimit:
    maximum_bytes: int
    error_code: ErrorCode

    def create_error(self) -> ApiError:
        return ApiError(
            self.error_code, f"the request body exceeds maximum_bytes={self.maximum_bytes}"
        )


DEFAULT_BODY_LIMIT = BodyLimit(64 * 1024, ErrorCode.PAYLOAD_TOO_LARGE)
# A 10 MiB image, plus the multipart headers and the other fields.
UPLOAD_BODY_LIMIT = BodyLimit(10 * 1024 * 1024 + 64 * 1024, ErrorCode.IMAGE_TOO_LARGE)


def limit_received_bytes(receive: Receive, limit: BodyLimit) -> Receive:
    """Count bytes as they arrive, because a chunked body has no Content-Length."""
    received_bytes = 0

    async def receive_message() -> Message:
        nonlocal received_bytes
        message = await receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > limit.maximum_bytes:
            raise limit.create_error()
        return message

    return receive_message


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        limit = UPLOAD_BODY_LIMIT if scope["path"] == "/media" else DEFAULT_BODY_LIMIT
        if int(Headers(scope=scope).get("content-length", 0)) > limit.maximum_bytes:
            response = render_error(limit.create_error())
            await response(scope, receive, send)
        else:
            await self._app(scope, limit_received_bytes(receive, limit), send)
