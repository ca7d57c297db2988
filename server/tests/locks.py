import asyncio

from sqlalchemy import text

BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(session, *, connection_count):
    async with asyncio.timeout(60):
        while await session.scalar(BLOCKED_COUNT_QUERY) < connection_count:
            await session.execute(text("SELECT pg_stat_clear_snapshot()"))
