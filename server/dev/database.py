"""Creates and resets the development and test databases."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import TextClause, insert, make_url, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from scrapline.database import SessionFactory, create_engine
from scrapline.migrations import upgrade_database
from scrapline.models import (
    Base,
    EvidenceAddition,
    FollowUpRule,
    Locality,
    OrderRecord,
    Payment,
    StageRecord,
    VehicleTotals,
)


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    maintenance_url = make_url(database_url).set(database="postgres")
    engine = create_engine(maintenance_url.render_as_string(hide_password=False))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


UNDELETABLE_TABLES = [model.__table__ for model in (EvidenceAddition, OrderRecord, Payment, StageRecord)]
# Deleting the vehicles returns their totals to zero.
RETAINED_TABLES = [Locality.__table__, VehicleTotals.__table__]


async def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database unless it exists, then migrate it."""
    database_name = str(make_url(database_url).database)
    async with connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        if drop_existing:
            await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        exists_query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not await connection.scalar(exists_query, {"name": database_name}):
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    # Alembic starts its own event loop.
    await asyncio.to_thread(upgrade_database, database_url)


def build_delete_statement() -> TextClause:
    """Empty all but `RETAINED_TABLES`. DELETE is faster on small tables, as TRUNCATE replaces files."""
    tables = [table for table in reversed(Base.metadata.sorted_tables) if table not in RETAINED_TABLES]
    # The lock keeps a concurrent request from inserting a child row between two statements.
    statements = [f"LOCK {', '.join(table.name for table in tables)} IN EXCLUSIVE MODE"]
    for table in tables:
        if table in UNDELETABLE_TABLES:
            statements.append(f"IF EXISTS (SELECT FROM {table.name}) THEN TRUNCATE {table.name}; END IF")
        else:
            statements.append(f"DELETE FROM {table.name}")
    return text(f"DO $$ BEGIN {'; '.join(statements)}; END $$")


async def create_data_resetter(session_factory: SessionFactory) -> Callable[[], Awaitable[None]]:
    """Return a function that restores the state of the newly migrated database behind `session_factory`."""
    async with session_factory() as session:
        default_rules = [row._asdict() for row in await session.execute(select(FollowUpRule.__table__))]
    delete_statement = build_delete_statement()

    async def reset_data() -> None:
        async with session_factory.begin() as session:
            await session.execute(delete_statement)
            await session.execute(insert(FollowUpRule), default_rules)

    return reset_data
