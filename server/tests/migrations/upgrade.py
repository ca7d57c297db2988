"""Upgrades a separate database, with the rows of `rows_<revision>.sql`, to the newest revision."""

import asyncio
import hashlib
from collections import defaultdict
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

import asyncpg
from alembic import command
from sqlalchemy import make_url

from dev.database import create_database
from scrapline.migrations import build_alembic_config, upgrade_database

TABLE_NAMES_QUERY = (
    "SELECT tablename FROM pg_tables "
    "WHERE schemaname = 'public' AND tablename NOT IN ('alembic_version', 'localities')"
)


class Upgrade(NamedTuple):
    """Each field maps a table name, a row id and a column name to the stored value."""

    old_values: dict
    new_values: dict

    def get_new_value(self, table_name, row_name, column_name):
        return self.new_values[table_name, build_row_id(row_name), column_name]

    def list_changed_values(self):
        """Return the new values that differ from the old ones, by "table.column"."""
        changed_values = defaultdict(set)
        for (table_name, row_id, column_name), old_value in self.old_values.items():
            new_value = self.new_values[table_name, row_id, column_name]
            if new_value != old_value:
                changed_values[f"{table_name}.{column_name}"].add(new_value)
        return changed_values


def build_row_id(row_name):
    """Python form of `build_id` in the row scripts."""
    return UUID(hashlib.md5(row_name.encode()).hexdigest())


async def read_values(connection):
    values = {}
    for (table_name,) in await connection.fetch(TABLE_NAMES_QUERY):
        for row in await connection.fetch(f"SELECT * FROM {table_name}"):
            values |= {(table_name, row["id"], column_name): value for column_name, value in row.items()}
    return values


def build_upgrade_url(settings):
    test_url = make_url(settings.database_url)
    upgrade_url = test_url.set(drivername="postgresql", database=f"{test_url.database}_upgrade")
    return upgrade_url.render_as_string(hide_password=False)


async def upgrade_from_revision(settings, revision):
    rows_script = await asyncio.to_thread(Path(__file__).with_name(f"rows_{revision}.sql").read_text, "utf-8")
    database_url = build_upgrade_url(settings)
    await create_database(database_url, drop_existing=True)
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), revision)
    connection = await asyncpg.connect(database_url, statement_cache_size=0)
    try:
        await connection.execute(rows_script)
        old_values = await read_values(connection)
        await asyncio.to_thread(upgrade_database, database_url)
        return Upgrade(old_values, await read_values(connection))
    finally:
        await connection.close()
