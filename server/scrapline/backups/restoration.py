"""Restores into a new database, which replaces the configured one only after every other step succeeded."""

import asyncio
from datetime import datetime
from pathlib import Path

import typer
from sqlalchemy import delete, text

from scrapline.backups import databases, layout
from scrapline.backups.errors import BackupError
from scrapline.backups.media_files import (
    MediaFile,
    copy_file,
    hash_file,
    list_media_files,
    sync_media_directory,
)
from scrapline.backups.postgres_tools import load_dump
from scrapline.config import ENV_FILE_PATH, Settings
from scrapline.core.database import begin_single_transaction
from scrapline.core.database_urls import get_database_name, replace_database_name
from scrapline.migrations import upgrade_database
from scrapline.models import AccountCode, Backup, DeviceSession


async def load_database(database_url: str, backup_path: Path, manifest: layout.Manifest) -> list[MediaFile]:
    """Fill the empty database at `database_url`, end its sessions, and return its media files."""
    typer.echo("Loading the database")
    await load_dump(database_url, backup_path / layout.DUMP_FILE_NAME)
    # Alembic starts its own event loop.
    await asyncio.to_thread(upgrade_database, database_url)
    async with begin_single_transaction(database_url) as session:
        # Any token or code in the backup may have been revoked since.
        await session.execute(delete(DeviceSession))
        await session.execute(delete(AccountCode))
        session.add(Backup(created_at=manifest.created_at, missing_file_count=manifest.missing_file_count))
        # A dump has no planner statistics.
        await session.execute(text("ANALYZE"))
        return await list_media_files(session)


def restore_files(files: list[MediaFile], source_directory: Path, media_directory: Path) -> list[MediaFile]:
    """Copy the files that are not intact in `media_directory`. Return those that neither directory has."""
    media_directory.resolve().mkdir(mode=0o700, exist_ok=True)
    missing_files, copied_count = [], 0
    with typer.progressbar(files, label="Restoring media files") as progress:
        for file in progress:
            if file.is_intact_in(media_directory):
                continue
            if not file.is_intact_in(source_directory):
                missing_files.append(file)
                continue
            target_path = media_directory / file.path
            if target_path.exists():
                target_path.replace(f"{target_path}.replaced")
            copy_file(source_directory / file.path, target_path)
            copied_count += 1
    sync_media_directory(media_directory)
    typer.echo(f"Copied {copied_count} of {len(files)} media files.")
    return missing_files


async def replace_data(
    settings: Settings, backup_path: Path, manifest: layout.Manifest, now: datetime
) -> list[MediaFile]:
    database_name = get_database_name(settings.database_url)
    staging_name = databases.build_database_name(database_name, "restoring", now)
    replaced_name = databases.build_database_name(database_name, "replaced", now)
    async with databases.connect_to_maintenance_database(settings.database_url) as connection:
        await databases.require_no_connections(connection, database_name)
        has_old_database = await databases.has_database(connection, database_name)
        old_rename = {database_name: replaced_name} if has_old_database else {}
        await databases.execute_ddl(
            connection, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0", staging_name
        )
        try:
            staging_url = replace_database_name(settings.database_url, staging_name)
            files = await load_database(staging_url, backup_path, manifest)
            source_directory = backup_path.parent / layout.MEDIA_DIRECTORY_NAME
            missing_files = restore_files(files, source_directory, settings.media_directory)
            await databases.rename_databases(connection, old_rename | {staging_name: database_name})
        finally:
            await databases.execute_ddl(connection, "DROP DATABASE IF EXISTS {}", staging_name)
    if has_old_database:
        typer.echo(f"The previous database is kept as {replaced_name}.")
    return missing_files


def restore_backup(settings: Settings, path: Path, now: datetime) -> list[MediaFile]:
    """Restore the backup at or in `path`, and return the media files that are missing or damaged."""
    backup_path = layout.find_backup_path(path)
    manifest = layout.read_manifest(backup_path)
    dump_path = backup_path / layout.DUMP_FILE_NAME
    if hash_file(dump_path) != manifest.dump_sha256:
        raise BackupError(f"{dump_path} is damaged: its SHA-256 differs from the manifest")

    missing_files = asyncio.run(replace_data(settings, backup_path, manifest, now))

    typer.echo(f"Restored the backup {backup_path}. Every user must sign in again.")
    env_path = backup_path / ENV_FILE_PATH.name
    if env_path.is_file() and not (
        ENV_FILE_PATH.is_file() and hash_file(env_path) == hash_file(ENV_FILE_PATH)
    ):
        typer.echo(f"The current settings were kept. They differ from {env_path}.")
    created_at = manifest.created_at.astimezone(settings.business_timezone)
    typer.echo(
        "Repeat the deactivations, erasures, role changes and password changes"
        f" that were made after {created_at:%Y-%m-%d %H:%M %Z}."
    )
    return missing_files
