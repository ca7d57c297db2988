"""Each test backs up the shared test database, and restores into a separate database."""

import pytest
from sqlalchemy import text

from scrapline.backups.databases import connect_to_maintenance_database, execute_ddl
from scrapline.core.database_urls import get_database_name, replace_database_name
from tests.applications import open_application
from tests.factories.media import upload_media
from tests.factories.media_files import build_image
from tests.factories.vehicles import create_vehicle


@pytest.fixture(autouse=True)
def media_directory(monkeypatch, settings, tmp_path):
    """Configure the commands in an empty working directory, whose `media` is a symbolic link."""
    (tmp_path / "volume").mkdir()
    (tmp_path / "media").symlink_to("volume")
    (tmp_path / ".env").write_text(
        f"MEDIA_DIRECTORY=media\nSECRET_KEY={settings.secret_key.get_secret_value()}\n"
    )
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("MEDIA_DIRECTORY", raising=False)
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    return tmp_path / "media"


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backups"


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session)


@pytest.fixture
async def upload_photo(settings, media_directory, manager_client, vehicle):
    """Return a function that uploads a new photo and returns its path, relative to a media directory."""
    async with open_application(
        settings, headers=manager_client.headers, media_directory=media_directory
    ) as client:

        def list_photo_paths():
            return {path.relative_to(media_directory) for path in media_directory.glob(f"??/{'?' * 64}.jpg")}

        async def upload_photo():
            old_paths = list_photo_paths()
            await upload_media(client, vehicle, build_image(size=(80 + len(old_paths), 60)))
            [new_path] = list_photo_paths() - old_paths
            return new_path

        yield upload_photo


@pytest.fixture
def list_target_databases(settings):
    async def list_target_databases():
        statement = text("SELECT datname FROM pg_database WHERE starts_with(datname, :prefix) ORDER BY 1")
        async with connect_to_maintenance_database(settings.database_url) as connection:
            return list(
                await connection.scalars(
                    statement, {"prefix": f"{get_database_name(settings.database_url)}_copy"}
                )
            )

    return list_target_databases


@pytest.fixture
async def target_url(settings, list_target_databases):
    """The URL of a database that does not exist. It is dropped afterwards, with those that it replaced."""

    async def drop_target_databases():
        async with connect_to_maintenance_database(settings.database_url) as connection:
            for database_name in await list_target_databases():
                await execute_ddl(connection, "DROP DATABASE {} WITH (FORCE)", database_name)

    await drop_target_databases()
    yield replace_database_name(settings.database_url, f"{get_database_name(settings.database_url)}_copy")
    await drop_target_databases()
