"""Creates and migrates the development and test databases."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from scrapline.core.database import create_engine
from scrapline.migrations import upgrade_database


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    maintenance_url = make_url(database_url).set(database="postgres")
    engine = create_engine(maintenance_url.render_as_string(hide_password=False))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


async def create_database(
    database_url: str, *, drop_existing: bool = False, template_name: str = "template0"
) -> None:
    """Create the database as a copy of `template_name`, unless it exists."""
    database_name = str(make_url(database_url).database)
    async with connect_to_maintenance_database(database_url) as connection:
        quote = connection.dialect.identifier_preparer.quote
        if drop_existing:
            await connection.execute(text(f"DROP DATABASE IF EXISTS {quote(database_name)} WITH (FORCE)"))
        exists_query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not await connection.scalar(exists_query, {"name": database_name}):
            await connection.execute(
                text(
                    f"CREATE DATABASE {quote(database_name)} ENCODING 'UTF8' TEMPLATE {quote(template_name)}"
                )
            )


async def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database unless it exists, then migrate it."""
    await create_database(database_url, drop_existing=drop_existing)
    # Alembic starts its own event loop.
    await asyncio.to_thread(upgrade_database, database_url)
