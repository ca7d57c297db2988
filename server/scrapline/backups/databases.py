"""Creates and renames whole databases, through a connection to the `postgres` database."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from scrapline.backups.errors import BackupError
from scrapline.core.database import create_engine
from scrapline.core.database_urls import replace_database_name

MAX_NAME_BYTES = 63


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    engine = create_engine(replace_database_name(database_url, "postgres"))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


def build_database_name(database_name: str, label: str, now: datetime) -> str:
    suffix = f"_{label}_{now.astimezone(UTC):%Y%m%d_%H%M%S}"
    return database_name.encode()[: MAX_NAME_BYTES - len(suffix)].decode(errors="ignore") + suffix


async def execute_ddl(connection: AsyncConnection, template: str, *database_names: str) -> None:
    quoted_names = map(connection.dialect.identifier_preparer.quote, database_names)
    await connection.exec_driver_sql(template.format(*quoted_names))


async def has_database(connection: AsyncConnection, database_name: str) -> bool:
    statement = text("SELECT true FROM pg_database WHERE datname = :name")
    return bool(await connection.scalar(statement, {"name": database_name}))


async def require_no_connections(connection: AsyncConnection, database_name: str) -> None:
    # An autovacuum worker has no user, and does not prevent a rename.
    statement = text("SELECT count(usesysid) FROM pg_stat_activity WHERE datname = :name")
    if connection_count := await connection.scalar(statement, {"name": database_name}):
        message = f"database {database_name} has connection_count={connection_count}; stop the server first"
        raise BackupError(message)


async def rename_databases(connection: AsyncConnection, new_names: dict[str, str]) -> None:
    """Rename each key of `new_names` to its value, in order and in one transaction."""
    async with connection.engine.execution_options(isolation_level="READ COMMITTED").begin() as transaction:
        for old_name, new_name in new_names.items():
            await execute_ddl(transaction, "ALTER DATABASE {} RENAME TO {}", old_name, new_name)
