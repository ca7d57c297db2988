from sqlalchemy import text

from tests.polling import wait_until

# A backend holds this lock while it starts, before pg_stat_activity lists it.
NO_STARTING_BACKEND_QUERY = text(
    "SELECT count(*) = 0 FROM pg_locks JOIN pg_database ON pg_database.oid = objid "
    "WHERE classid = 'pg_database'::regclass AND datname = current_database()"
)
TERMINATE_QUERY = text(
    "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity "
    "WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


async def drop_database_connections(session):
    """End every other connection to the test database. The transaction of `session` stays open."""
    await wait_until(lambda: session.scalar(NO_STARTING_BACKEND_QUERY))
    await session.execute(text("SELECT pg_stat_clear_snapshot()"))
    await session.execute(TERMINATE_QUERY)
    # During this round trip, the event loop reads the EOF of each connection that this process lost.
    await session.execute(text("SELECT 1"))
