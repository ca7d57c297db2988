from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from scrapline.dependencies import get_app_context
from scrapline.realtime.connection import serve_connection

router = APIRouter()


@router.websocket("/events")
async def serve_events(websocket: WebSocket) -> None:
    try:
        await websocket.accept()
        await serve_connection(websocket, get_app_context(websocket))
    except* WebSocketDisconnect:
        pass
