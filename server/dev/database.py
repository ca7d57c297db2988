"""Creates and migrates the development and test databases."""

import asyncio

from scrapline.backups.databases import connect_to_maintenance_database, execute_ddl, has_database
from scrapline.core.database_urls import get_database_name
from scrapline.migrations import upgrade_database


async def create_database(
    database_url: str, *, drop_existing: bool = False, template_name: str = "template0"
) -> None:
    """Create the database as a copy of `template_name`, unless it exists."""
    database_name = get_database_name(database_url)
    async with connect_to_maintenance_database(database_url) as connection:
        if drop_existing:
            await execute_ddl(connection, "DROP DATABASE IF EXISTS {} WITH (FORCE)", database_name)
        if not await has_database(connection, database_name):
            template = "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE {}"
            await execute_ddl(connection, template, database_name, template_name)


async def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database unless it exists, then migrate it."""
    await create_database(database_url, drop_existing=drop_existing)
    # Alembic starts its own event loop.
    await asyncio.to_thread(upgrade_database, database_url)
