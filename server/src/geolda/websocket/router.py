from fastapi import APIRouter, WebSocket

from geolda.websocket.connection import serve_connection

router = APIRouter(tags=["websocket"])


@router.websocket("/ws")
async def serve_websocket(websocket: WebSocket) -> None:
    state = websocket.app.state
    await serve_connection(websocket, state.database, state.settings, state.event_hub)
