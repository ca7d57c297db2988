"""The backup directory: one subdirectory per backup, beside a `media` directory that they all share."""

import fcntl
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from itertools import count
from pathlib import Path

from pydantic import AwareDatetime, BaseModel, ValidationError

from scrapline.backups.errors import BackupError

DUMP_FILE_NAME = "database.dump"
MANIFEST_FILE_NAME = "scrapline-backup.json"
MEDIA_DIRECTORY_NAME = "media"
PARTIAL_DIRECTORY_NAME = ".scrapline-partial"
LOCK_FILE_NAME = ".scrapline-lock"


class Manifest(BaseModel):
    created_at: AwareDatetime
    dump_sha256: str
    missing_file_count: int


@contextmanager
def lock_backup_directory(backup_directory: Path) -> Iterator[None]:
    with (backup_directory / LOCK_FILE_NAME).open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            raise BackupError(f"another backup is writing to {backup_directory}") from None
        yield


def list_backup_paths(backup_directory: Path) -> list[Path]:
    """Return the finished backups, oldest first."""
    manifest_paths = backup_directory.glob(f"????-??-??T??????Z*/{MANIFEST_FILE_NAME}")
    return sorted(path.parent for path in manifest_paths)


def build_backup_path(backup_directory: Path, now: datetime) -> Path:
    name = f"{now.astimezone(UTC):%Y-%m-%dT%H%M%SZ}"
    paths = (backup_directory / (f"{name}-{index}" if index else name) for index in count())
    return next(path for path in paths if not path.exists())


def find_backup_path(path: Path) -> Path:
    """Return `path` if it is a backup, and otherwise the newest backup in it."""
    if (path / MANIFEST_FILE_NAME).exists():
        return path.resolve()
    if backup_paths := list_backup_paths(path):
        return backup_paths[-1].resolve()
    raise BackupError(f"{path} contains no backup")


def read_manifest(backup_path: Path) -> Manifest:
    manifest_path = backup_path / MANIFEST_FILE_NAME
    try:
        return Manifest.model_validate_json(manifest_path.read_bytes())
    except ValidationError:
        raise BackupError(f"{manifest_path} is damaged") from None
