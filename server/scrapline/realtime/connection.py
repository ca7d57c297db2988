"""One client's WebSocket, from its authentication frame to its closure."""

import asyncio
from enum import IntEnum
from typing import NoReturn

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from scrapline.auth.service import authenticate_access_token
from scrapline.core.database import describe_database_outage
from scrapline.core.errors import UnauthorizedError
from scrapline.dependencies import AppContext
from scrapline.models import User
from scrapline.realtime.events import UserChangedEvent
from scrapline.realtime.hub import Subscription
from scrapline.realtime.schemas import HeartbeatEvent, SocketAuthentication

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25


class CloseCode(IntEnum):
    INVALID_FRAME = status.WS_1008_POLICY_VIOLATION
    TRY_AGAIN = status.WS_1013_TRY_AGAIN_LATER
    UNAUTHORIZED = 4401


class EventsLostError(Exception):
    """The client must reconnect and refetch."""


async def receive_frame(websocket: WebSocket) -> str:
    """Return the empty string for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def raise_on_disconnect(websocket: WebSocket) -> NoReturn:
    while True:
        await receive_frame(websocket)


async def send_heartbeats(websocket: WebSocket) -> NoReturn:
    while True:
        await websocket.send_text(HeartbeatEvent().model_dump_json())
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)


async def stream_events(
    websocket: WebSocket, subscription: Subscription, access_token: str, context: AppContext
) -> NoReturn:
    connected_at = context.clock.now()

    async def authenticate_user() -> User:
        # The socket stays open after its access token expires, but closes when its device session ends.
        try:
            async with context.session_factory() as session:
                return await authenticate_access_token(
                    session, access_token, settings=context.settings, now=connected_at
                )
        except Exception as error:
            if describe_database_outage(error):
                raise EventsLostError from error
            raise

    async def forward_events(user: User) -> NoReturn:
        while True:
            envelope = await subscription.queue.get()
            if isinstance(envelope.event, UserChangedEvent) and envelope.event.user_id == user.id:
                user = await authenticate_user()
            if envelope.audience.includes_user(user.id, user.role):
                await websocket.send_text(envelope.event.model_dump_json())

    user = await authenticate_user()
    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(send_heartbeats(websocket))
        task_group.create_task(forward_events(user))
        task_group.create_task(raise_on_disconnect(websocket))
        await subscription.has_lost_events.wait()
        raise EventsLostError


async def serve_connection(websocket: WebSocket, context: AppContext) -> None:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            authentication = SocketAuthentication.model_validate_json(await receive_frame(websocket))
            await context.event_hub.is_listening.wait()
        # Subscribing precedes the authentication, so that a deactivation between the two is not missed.
        with context.event_hub.subscribe_to_events() as subscription:
            await stream_events(websocket, subscription, authentication.access_token, context)
    except* ValidationError:
        close_code = CloseCode.INVALID_FRAME
    except* (EventsLostError, TimeoutError):
        close_code = CloseCode.TRY_AGAIN
    except* UnauthorizedError:
        close_code = CloseCode.UNAUTHORIZED
    await websocket.close(close_code)
