"""Fails if the models differ from the schema that the migrations build."""

import asyncio

from alembic import command

from dev.database import prepare_database
from dev.settings import build_dev_settings
from scrapline.migrations import build_alembic_config

if __name__ == "__main__":
    database_url = build_dev_settings("_migration_check").database_url
    asyncio.run(prepare_database(database_url, drop_existing=True))
    command.check(build_alembic_config(database_url))
