import asyncio
import shutil
from datetime import datetime
from pathlib import Path

import typer
from sqlalchemy import func, select

from scrapline.backups import layout
from scrapline.backups.errors import BackupError
from scrapline.backups.media_files import (
    MediaFile,
    copy_file,
    hash_file,
    list_media_files,
    sync_media_directory,
)
from scrapline.backups.postgres_tools import dump_database
from scrapline.config import ENV_FILE_PATH, Settings
from scrapline.core.database import begin_single_transaction
from scrapline.media.storage import sync_directory, sync_file
from scrapline.models import Backup


def prepare_backup_directory(backup_directory: Path, media_directory: Path) -> None:
    if not media_directory.is_dir():
        raise BackupError(f"MEDIA_DIRECTORY={media_directory} is not a directory")
    target_directory = backup_directory / layout.MEDIA_DIRECTORY_NAME
    if target_directory.resolve().is_relative_to(media_directory.resolve()):
        raise BackupError(f"{target_directory} is in MEDIA_DIRECTORY; choose another backup directory")
    # Missing parents are not created, because they can mean an unmounted volume.
    backup_directory.mkdir(mode=0o700, exist_ok=True)
    target_directory.mkdir(mode=0o700, exist_ok=True)


async def dump_and_list_files(database_url: str, dump_path: Path) -> list[MediaFile]:
    """Return the files of every row in the dump. A file is stored before its row commits, and rows stay."""
    await dump_database(database_url, dump_path)
    async with begin_single_transaction(database_url) as session:
        return await list_media_files(session)


def copy_new_files(files: list[MediaFile], media_directory: Path, target_directory: Path) -> list[MediaFile]:
    """Copy the files that `target_directory` lacks. Return those that `media_directory` lacks."""
    missing_files, copied_count = [], 0
    with typer.progressbar(files, label="Copying new media files") as progress:
        for file in progress:
            if file.exists_in(target_directory):
                if not file.exists_in(media_directory):
                    missing_files.append(file)
            elif file.is_intact_in(media_directory):
                copy_file(media_directory / file.path, target_directory / file.path)
                copied_count += 1
            else:
                missing_files.append(file)
    sync_media_directory(target_directory)
    typer.echo(f"Copied {copied_count} of {len(files)} media files.")
    return missing_files


def write_manifest(backup_path: Path, manifest: layout.Manifest) -> None:
    with (backup_path / layout.MANIFEST_FILE_NAME).open("wb") as file:
        file.write(manifest.model_dump_json(indent=2).encode())
        sync_file(file)
    sync_directory(backup_path)


def write_backup(settings: Settings, backup_path: Path, now: datetime) -> list[MediaFile]:
    typer.echo("Dumping the database")
    dump_path = backup_path / layout.DUMP_FILE_NAME
    files = asyncio.run(dump_and_list_files(settings.database_url, dump_path))
    if ENV_FILE_PATH.is_file():
        copy_file(ENV_FILE_PATH, backup_path / ENV_FILE_PATH.name)
    else:
        typer.echo("The working directory has no .env, so the backup holds no settings.")
    target_directory = backup_path.parent / layout.MEDIA_DIRECTORY_NAME
    missing_files = copy_new_files(files, settings.media_directory, target_directory)
    manifest = layout.Manifest(
        created_at=now, dump_sha256=hash_file(dump_path), missing_file_count=len(missing_files)
    )
    write_manifest(backup_path, manifest)
    return missing_files


async def record_backup(settings: Settings, backup: Backup) -> None:
    async with begin_single_transaction(settings.database_url, settings.database_timeout_seconds) as session:
        # The backup that precedes an upgrade can meet a schema without this table.
        if await session.scalar(select(func.to_regclass(Backup.__tablename__).is_not(None))):
            session.add(backup)


def create_backup(
    settings: Settings, backup_directory: Path, *, retained_count: int | None, now: datetime
) -> list[MediaFile]:
    """Add a backup to `backup_directory`, and return the media files that are missing or damaged."""
    prepare_backup_directory(backup_directory, settings.media_directory)
    with layout.lock_backup_directory(backup_directory):
        partial_path = backup_directory / layout.PARTIAL_DIRECTORY_NAME
        shutil.rmtree(partial_path, ignore_errors=True)
        partial_path.mkdir(mode=0o700)
        try:
            missing_files = write_backup(settings, partial_path, now)
            backup_path = partial_path.rename(layout.build_backup_path(backup_directory, now))
        finally:
            shutil.rmtree(partial_path, ignore_errors=True)
        sync_directory(backup_directory)
        typer.echo(f"Created the backup {backup_path}")
        asyncio.run(record_backup(settings, Backup(created_at=now, missing_file_count=len(missing_files))))

        if retained_count:
            other_paths = [path for path in layout.list_backup_paths(backup_directory) if path != backup_path]
            for expired_path in other_paths[::-1][retained_count - 1 :]:
                shutil.rmtree(expired_path)
                typer.echo(f"Deleted the backup {expired_path}")
    return missing_files
