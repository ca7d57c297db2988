"""Request dependencies. They are `async` because FastAPI runs synchronous dependencies in a thread pool."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.clock import Clock
from scrapline.core.database import SessionFactory, get_lock_timeout
from scrapline.core.executors import Executor
from scrapline.core.mail import Mailer
from scrapline.core.write_limiter import WriteLimiter
from scrapline.notifications.gateway import PushGateway
from scrapline.realtime.events import set_mutation_id
from scrapline.realtime.hub import EventHub

# Each login in progress reserves a rate limit attempt and can wait for a row lock on a pooled connection.
# Unlimited concurrency would let a burst of valid logins exhaust both.
MAX_CONCURRENT_LOGINS = 4
# The `openapi_extra` of a POST route that changes nothing.
READ_ONLY = {"x-read-only": True}


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    session_factory: SessionFactory
    read_session_factory: SessionFactory
    search_session_factory: SessionFactory
    mailer: Mailer | None
    event_hub: EventHub
    push_gateway: PushGateway
    executor: Executor
    login_semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_CONCURRENT_LOGINS)
    )
    write_limiter: WriteLimiter = field(default_factory=WriteLimiter)

    async def close_connections(self) -> None:
        for session_factory in (self.session_factory, self.search_session_factory):
            await session_factory.kw["bind"].dispose()


def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def resolve_app_context(connection: HTTPConnection) -> AppContext:
    return get_app_context(connection)


async def get_settings(connection: HTTPConnection) -> Settings:
    return get_app_context(connection).settings


async def get_current_time(connection: HTTPConnection) -> datetime:
    # In UTC, a time serializes identically before and after it is read back from the database.
    return get_app_context(connection).clock.now().astimezone(UTC)


def get_write_target_key(connection: HTTPConnection) -> str:
    """Return the first id in the path. Without one, the key is the same for each retry by one client."""
    if connection.path_params:
        return str(next(iter(connection.path_params.values())))
    return f"{connection.scope['path']} {connection.headers.get('Authorization', connection.client)}"


def is_read_only(connection: HTTPConnection) -> bool:
    return bool(connection.scope["method"] == "GET" or connection.scope["route"].openapi_extra == READ_ONLY)


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session with a transaction for a write, and without one for a read or a text search."""
    context = get_app_context(connection)
    if is_read_only(connection):
        is_search = connection.query_params.get("search")
        session_factory = context.search_session_factory if is_search else context.read_session_factory
        async with session_factory() as session:
            yield session
        return
    semaphore = await context.write_limiter.acquire_semaphore(
        get_write_target_key(connection), get_lock_timeout(context.settings.database_timeout_seconds)
    )
    try:
        async with context.session_factory.begin() as session:
            set_mutation_id(session, connection.headers.get("X-Mutation-Id", ""))
            yield session
    finally:
        semaphore.release()


# For a route that hashes a password or sends mail, and therefore opens its own short transactions.
Context = Annotated[AppContext, Depends(resolve_app_context)]
AppSettings = Annotated[Settings, Depends(get_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
# scope="function" commits before the response is sent, so a failed commit is never reported as a success.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
