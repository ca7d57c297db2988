import asyncio
import json
from uuid import uuid4

from scrapline.realtime.events import ALL_USERS, PushSentEvent, publish_event
from tests.polling import TIMEOUT_SECONDS


async def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping the others."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (event := json.loads(await socket.recv()))["type"] != event_type:
            pass
    return event


async def authenticate_socket(socket, tokens):
    """The first heartbeat shows that the server has accepted `tokens`."""
    await socket.send(json.dumps({"accessToken": tokens.access_token}))
    await receive_event(socket, "heartbeat")


async def receive_committed_event_types(socket, session):
    """Events arrive in commit order, so a sentinel event marks the end of those committed so far."""
    sentinel = PushSentEvent(notification_id=uuid4())
    await publish_event(session, sentinel, ALL_USERS)
    await session.commit()
    event_types = set()
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (frame := await socket.recv()) != sentinel.model_dump_json():
            event_types.add(json.loads(frame)["type"])
    # A timer sends the heartbeats, so a slow test may receive one.
    return event_types - {"heartbeat"}


async def wait_for_close_code(socket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        await socket.wait_closed()
    return socket.close_code
