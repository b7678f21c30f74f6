"""The life cycle of one socket: handshake, frame loops and close."""

import asyncio
import logging
from contextlib import suppress
from datetime import datetime
from typing import Any

from fastapi import WebSocket, WebSocketDisconnect

from geolda.clock import get_current_time
from geolda.database import Database
from geolda.errors import ApiError
from geolda.realtime.hub import CloseCode, EventHub, Subscriber
from geolda.settings import Settings
from geolda.users.authentication import authenticate_token
from geolda.websocket.handler import FrameHandler

logger = logging.getLogger(__name__)

BEARER_SUBPROTOCOL = "bearer"
CLOSE_TIMEOUT_SECONDS = 1


def get_access_token(websocket: WebSocket) -> str | None:
    """Read the subprotocols `bearer, <token>`. A missing token reads as an invalid one."""
    subprotocols: list[str] = websocket.scope["subprotocols"]
    if BEARER_SUBPROTOCOL not in subprotocols:
        return None
    return subprotocols[-1]


async def register_user(handler: FrameHandler, access_token: str) -> datetime | None:
    """Subscribe to the token owner's events and return the token's expiry, or request a close."""
    try:
        viewer = await authenticate_token(handler.database, handler.settings, access_token)
        handler.hub.assign_user(handler.subscriber, viewer.id, viewer.refresh_token_id)
        # A revocation published before the subscription would otherwise be missed.
        await authenticate_token(handler.database, handler.settings, access_token)
        return viewer.token_expires_at
    except ApiError:
        handler.subscriber.request_close(CloseCode.UNAUTHENTICATED)
    except Exception:
        logger.exception("the access token of a WebSocket handshake could not be checked")
        handler.subscriber.request_close(CloseCode.TRY_AGAIN_LATER)
    return None


async def handle_client_frames(websocket: WebSocket, handler: FrameHandler) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        reply = await handler.handle_frame(message.get("text"))
        if reply is not None:
            await websocket.send_text(reply.model_dump_json())
        # Buffered frames are received without suspending, so a burst would block other sockets.
        await asyncio.sleep(0)


async def forward_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        await websocket.send_text(await subscriber.send_queue.get())


async def exchange_frames(
    websocket: WebSocket, handler: FrameHandler, expires_at: datetime | None
) -> None:
    """Run until the client disconnects, a close is requested or the token expires."""
    subscriber = handler.subscriber
    tasks = [
        asyncio.create_task(handle_client_frames(websocket, handler)),
        asyncio.create_task(forward_events(websocket, subscriber)),
    ]
    futures: list[asyncio.Future[Any]] = [*tasks, subscriber.close_code]
    try:
        completed_futures, _ = await asyncio.wait(
            futures,
            timeout=(expires_at - get_current_time()).total_seconds() if expires_at else None,
            return_when=asyncio.FIRST_COMPLETED,
        )
        if not completed_futures:
            subscriber.request_close(CloseCode.UNAUTHENTICATED)
    finally:
        for task in tasks:
            task.cancel()
        # The loops raise only when the transport is already closed.
        await asyncio.gather(*tasks, return_exceptions=True)


async def close_websocket(websocket: WebSocket, code: CloseCode) -> None:
    # A stalled reader times out. A transport that closed first raises one of the other errors.
    with suppress(TimeoutError, WebSocketDisconnect, RuntimeError):
        await asyncio.wait_for(websocket.close(code), CLOSE_TIMEOUT_SECONDS)


async def serve_connection(
    websocket: WebSocket, database: Database, settings: Settings, hub: EventHub
) -> None:
    access_token = get_access_token(websocket)
    with hub.register_subscriber() as subscriber:
        handler = FrameHandler(database, settings, hub, subscriber, access_token)
        expires_at = None if access_token is None else await register_user(handler, access_token)
        # Accept a refused token too: a client cannot read the status of a failed handshake.
        await websocket.accept(None if access_token is None else BEARER_SUBPROTOCOL)
        if not subscriber.close_code.done():
            await exchange_frames(websocket, handler, expires_at)
    if subscriber.close_code.done():
        await close_websocket(websocket, subscriber.close_code.result())
