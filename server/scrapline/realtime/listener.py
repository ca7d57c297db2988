"""Receives the events that any worker has committed, through PostgreSQL's LISTEN."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from typing import cast

import asyncpg
from sqlalchemy.ext.asyncio import AsyncConnection

from scrapline.core.database import create_engine
from scrapline.realtime.events import EVENT_CHANNEL, EventEnvelope
from scrapline.realtime.hub import EventHub

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15
PING_TIMEOUT_SECONDS = 5

EventHandler = Callable[[EventEnvelope], None]

logger = logging.getLogger(__name__)


async def listen_until_failure(connection: AsyncConnection, hub: EventHub, on_event: EventHandler) -> None:
    def handle_payload(_connection: object, _process_id: int, _channel: str, payload: object) -> None:
        envelope = EventEnvelope.model_validate_json(str(payload))
        hub.dispatch_event(envelope)
        on_event(envelope)

    driver_connection = cast("asyncpg.Connection", (await connection.get_raw_connection()).driver_connection)
    is_terminated = asyncio.Event()
    driver_connection.add_termination_listener(lambda _connection: is_terminated.set())
    try:
        await driver_connection.add_listener(EVENT_CHANNEL, handle_payload)
        hub.is_listening.set()
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(PING_INTERVAL_SECONDS):
                    await is_terminated.wait()
            # Raises on a terminated connection, and on one that the network dropped without closing it.
            await driver_connection.execute("SELECT 1", timeout=PING_TIMEOUT_SECONDS)
    finally:
        hub.interrupt_subscriptions()
        await connection.invalidate()


async def listen_for_events(database_url: str, hub: EventHub, on_event: EventHandler) -> None:
    # A separate engine keeps this permanent connection out of the request pool.
    engine = create_engine(database_url, PING_TIMEOUT_SECONDS)
    while True:
        try:
            async with engine.connect() as connection:
                await listen_until_failure(connection, hub, on_event)
        except Exception as error:
            logger.warning("event listener reconnects in %s s after %r", RECONNECT_DELAY_SECONDS, error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
