"""Copies the files of the media rows between MEDIA_DIRECTORY and a backup directory."""

import shutil
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.media.storage import (
    calculate_sha256,
    get_content_path,
    get_thumbnail_path,
    sync_directory,
    sync_file,
)
from scrapline.models import Media


@dataclass(frozen=True, slots=True)
class MediaFile:
    # The path is relative to a media directory.
    path: str
    # The database has neither value for a thumbnail.
    sha256: str | None = None
    size_bytes: int | None = None

    def exists_in(self, directory: Path) -> bool:
        """Return whether `directory` has the file with its expected size, without reading it."""
        path = directory / self.path
        size_bytes = path.stat().st_size if path.is_file() else 0
        return size_bytes > 0 and self.size_bytes in (None, size_bytes)

    def is_intact_in(self, directory: Path) -> bool:
        if not self.exists_in(directory):
            return False
        try:
            return self.sha256 in (None, hash_file(directory / self.path))
        except OSError:
            # One unreadable file must not prevent the copy of the others.
            return False


def hash_file(path: Path) -> str:
    with path.open("rb") as file:
        return calculate_sha256(file)


async def list_media_files(session: AsyncSession) -> list[MediaFile]:
    # These columns also exist in a database that is backed up before its migration.
    rows = await session.execute(
        select(Media.sha256, Media.kind, Media.size_bytes).distinct().order_by(Media.sha256)
    )
    return [
        file
        for sha256, kind, size_bytes in rows
        for file in (
            MediaFile(str(get_content_path(Path(), sha256, kind)), sha256, size_bytes),
            MediaFile(str(get_thumbnail_path(Path(), sha256))),
        )
    ]


def copy_file(source_path: Path, target_path: Path) -> None:
    """Copy a file durably, readable only by its owner. An interruption leaves nothing at `target_path`."""
    target_path.parent.mkdir(exist_ok=True)
    partial_path = target_path.with_name(f"{target_path.name}.partial")
    try:
        partial_path.touch(mode=0o600)
        with source_path.open("rb") as source, partial_path.open("wb") as output:
            shutil.copyfileobj(source, output)
            sync_file(output)
        partial_path.replace(target_path)
    finally:
        partial_path.unlink(missing_ok=True)


def sync_media_directory(media_directory: Path) -> None:
    for directory in (*media_directory.glob("??/"), media_directory):
        sync_directory(directory)
