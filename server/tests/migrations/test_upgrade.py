"""Upgrades a separate database, with the rows of `rows_0016.sql`, to the newest revision."""

import asyncio
from collections import defaultdict
from pathlib import Path
from typing import NamedTuple

import asyncpg
import pytest
from alembic import command
from sqlalchemy import make_url

from dev.database import create_database
from scrapline.migrations import build_alembic_config, upgrade_database

ROWS_SCRIPT = Path(__file__).with_name("rows_0016.sql").read_text(encoding="utf-8")
TABLE_NAMES_QUERY = (
    "SELECT tablename FROM pg_tables "
    "WHERE schemaname = 'public' AND tablename NOT IN ('alembic_version', 'localities')"
)


class Upgrade(NamedTuple):
    """Each field maps a table name, a row id and a column name to the stored value."""

    old_values: dict
    new_values: dict


async def read_values(connection):
    values = {}
    for (table_name,) in await connection.fetch(TABLE_NAMES_QUERY):
        for row in await connection.fetch(f"SELECT * FROM {table_name}"):
            values |= {(table_name, row["id"], column_name): value for column_name, value in row.items()}
    return values


@pytest.fixture(scope="module")
async def upgrade(settings):
    test_url = make_url(settings.database_url)
    upgrade_url = test_url.set(drivername="postgresql", database=f"{test_url.database}_upgrade")
    database_url = upgrade_url.render_as_string(hide_password=False)
    await create_database(database_url, drop_existing=True)
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "0016")
    connection = await asyncpg.connect(database_url, statement_cache_size=0)
    try:
        await connection.execute(ROWS_SCRIPT)
        old_values = await read_values(connection)
        await asyncio.to_thread(upgrade_database, database_url)
        return Upgrade(old_values, await read_values(connection))
    finally:
        await connection.close()


def test_every_row_and_column_is_kept(upgrade):
    assert upgrade.old_values.keys() - upgrade.new_values.keys() == set()


def test_only_text_written_by_the_server_changes(upgrade):
    changed_values = defaultdict(set)
    for (table_name, row_id, column_name), old_value in upgrade.old_values.items():
        new_value = upgrade.new_values[table_name, row_id, column_name]
        if new_value != old_value:
            changed_values[f"{table_name}.{column_name}"].add(new_value)

    expected_titles = {
        "[follow_up_task] राकेश",
        "[pickup_task] DL1C1111",
        "[rebooking_task] DL1C1111",
        "[erased_task]",
    }
    assert changed_values == {
        "comments.text": {"[erased_text]"},
        "interactions.note": {"[website_inquiry] Asha\nCall after 5"},
        "lead_status_changes.lost_reason": {"[erased_text]"},
        "leads.customer_name": {"[erased_customer]"},
        "leads.lost_reason": {"[erased_text]"},
        "notifications.subject": expected_titles,
        "pickups.failure_reason": {"[agent_unavailable]"},
        "tasks.description": {"[agent_unavailable]"},
        "tasks.title": expected_titles,
    }


@pytest.mark.parametrize(("column_name", "expected_count"), [("closed_count", 2), ("cancelled_count", 1)])
def test_vehicle_totals_include_the_existing_vehicles(upgrade, column_name, expected_count):
    assert upgrade.new_values["vehicle_totals", 1, column_name] == expected_count
