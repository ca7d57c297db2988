from sqlalchemy import text

TERMINATE_QUERY = text(
    "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity "
    "WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


async def drop_database_connections(session):
    """End every other connection to the test database. The transaction of `session` stays open."""
    await session.execute(text("SELECT pg_stat_clear_snapshot()"))
    await session.execute(TERMINATE_QUERY)
