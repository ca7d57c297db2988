from sqlalchemy import text

from tests.polling import wait_until

# A commit with NOTIFY waits briefly for an `object` lock that all databases share.
BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock' AND wait_event <> 'object'"
)


async def wait_until_blocked(session, *, connection_count):
    async def are_connections_blocked():
        await session.execute(text("SELECT pg_stat_clear_snapshot()"))
        return await session.scalar(BLOCKED_COUNT_QUERY) >= connection_count

    await wait_until(are_connections_blocked)
