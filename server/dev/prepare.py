"""Creates and migrates the development database, and seeds it when it has no users."""

import asyncio
import sys
from datetime import datetime, timedelta

from sqlalchemy import func, make_url, select
from sqlalchemy.exc import DBAPIError

from dev.database import prepare_database
from dev.seed import seed_demo_data
from dev.settings import build_dev_settings
from scrapline.config import Settings
from scrapline.core.clock import SystemClock
from scrapline.core.database import DatabaseConnectionError, create_engine, create_session_factory
from scrapline.models import Backup, User


async def seed_empty_database(settings: Settings, now: datetime) -> None:
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    engine = create_engine(settings.database_url)
    async with create_session_factory(engine).begin() as session:
        if not await session.scalar(select(func.count(User.id))):
            print("Seeding demo data...", flush=True)
            await seed_demo_data(session, settings=settings, now=now)
            session.add(Backup(created_at=now - timedelta(hours=8), missing_file_count=0))
    await engine.dispose()


def main() -> None:
    settings = build_dev_settings()
    try:
        asyncio.run(prepare_database(settings.database_url))
    except (DatabaseConnectionError, DBAPIError) as error:
        cause = str(error).partition("\n")[0]
        sys.exit(
            f"Cannot use {make_url(settings.database_url)} ({cause}). "
            "Start PostgreSQL, or set DATABASE_URL to a server and a role that can create databases."
        )
    asyncio.run(seed_empty_database(settings, SystemClock().now()))


if __name__ == "__main__":
    main()
