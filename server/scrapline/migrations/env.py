import asyncio

from alembic import context
from sqlalchemy import Connection

from scrapline.config import DatabaseSettings
from scrapline.core.database import create_engine
from scrapline.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    # The `alembic` command passes no attributes, so it reads DATABASE_URL.
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
