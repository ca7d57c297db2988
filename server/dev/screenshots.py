"""The server for `npm run screenshots`: the test server on a copy of a database seeded at SEED_TIME."""

import asyncio
import hashlib
import os
from contextlib import suppress
from datetime import UTC, datetime

from sqlalchemy import make_url, text

from dev.database import create_database, prepare_database
from dev.e2e import run_test_server
from dev.prepare import seed_empty_database
from dev.settings import APP_DEV_DIRECTORY, SERVER_DIRECTORY, build_dev_settings
from scrapline.backups.databases import connect_to_maintenance_database
from scrapline.config import Settings

COMMENT_QUERY = text("SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = :name")


def hash_seed_inputs(seed_time: datetime) -> str:
    paths = [
        *SERVER_DIRECTORY.glob("dev/seed/*.py"),
        *SERVER_DIRECTORY.glob("scrapline/migrations/**/*.py"),
        *APP_DEV_DIRECTORY.glob("samples/*"),
        APP_DEV_DIRECTORY / "accounts.json",
    ]
    digest = hashlib.sha256(seed_time.isoformat().encode())
    for path in sorted(paths):
        digest.update(path.read_bytes())
    return digest.hexdigest()


async def copy_seeded_database(settings: Settings, template_url: str, seed_time: datetime) -> None:
    """Replace the database with a copy of the template, whose comment is the hash of its seed's inputs."""
    seed_hash = hash_seed_inputs(seed_time)
    template_name = str(make_url(template_url).database)
    async with connect_to_maintenance_database(template_url) as connection:
        quoted_template = connection.dialect.identifier_preparer.quote(template_name)
        template_hash = await connection.scalar(COMMENT_QUERY, {"name": template_name})
        if template_hash != seed_hash or not settings.media_directory.exists():
            await prepare_database(template_url, drop_existing=True)
            await seed_empty_database(settings.model_copy(update={"database_url": template_url}), seed_time)
            await connection.execute(text(f"COMMENT ON DATABASE {quoted_template} IS '{seed_hash}'"))
    await create_database(settings.database_url, drop_existing=True, template_name=template_name)


async def main() -> None:
    seed_time = datetime.fromisoformat(os.environ["SEED_TIME"]).astimezone(UTC)
    settings = build_dev_settings("_screenshots")
    await copy_seeded_database(settings, build_dev_settings("_screenshots_template").database_url, seed_time)
    await run_test_server(settings, seed_time)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(main())
