"""Content-addressed files under MEDIA_DIRECTORY. A path never changes its content.

The directory `pending` holds the state of unfinished uploads: a `.partial` file while content is written, and
an `.unconfirmed` marker for as long as no client has been told that the content is stored.

The server never creates MEDIA_DIRECTORY itself, because its absence means a moved or unmounted volume.
"""

import errno
import hashlib
import os
import secrets
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO

from fastapi.concurrency import run_in_threadpool

from scrapline.core.errors import ErrorCode, ServiceUnavailableError
from scrapline.models import MediaKind

FILE_SUFFIXES = {MediaKind.PHOTO: ".jpg", MediaKind.VIDEO: ".mp4", MediaKind.PDF: ".pdf"}
PENDING_DIRECTORY_NAME = "pending"
# Each thread's allocator keeps the chunks that it has freed, so larger ones raise a worker's memory use.
CHUNK_BYTES = 256 * 1024
NO_SPACE_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


@dataclass(frozen=True)
class PartialPaths:
    """The temporary files of one upload."""

    source: Path
    content: Path
    thumbnail: Path

    def delete_files(self) -> None:
        for path in (self.source, self.content, self.thumbnail):
            path.unlink(missing_ok=True)


@dataclass(frozen=True)
class StoredFile:
    kind: MediaKind
    sha256: str
    size_bytes: int


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        is_full = error.errno in NO_SPACE_ERRNOS
        code = ErrorCode.MEDIA_STORAGE_FULL if is_full else ErrorCode.MEDIA_STORAGE_UNAVAILABLE
        message = f"file operation in MEDIA_DIRECTORY or TMPDIR failed: {error.strerror}"
        raise ServiceUnavailableError(code, message) from error


def is_writable_directory(directory: Path) -> bool:
    return directory.is_dir() and os.access(directory, os.W_OK)


def get_content_path(media_directory: Path, sha256: str, kind: MediaKind) -> Path:
    return media_directory / sha256[:2] / f"{sha256}{FILE_SUFFIXES[kind]}"


def get_thumbnail_path(media_directory: Path, sha256: str) -> Path:
    return media_directory / sha256[:2] / f"{sha256}.thumbnail.jpg"


def get_marker_path(media_directory: Path, sha256: str) -> Path:
    return media_directory / PENDING_DIRECTORY_NAME / f"{sha256}.unconfirmed"


@asynccontextmanager
async def reserve_partial_paths(media_directory: Path) -> AsyncIterator[PartialPaths]:
    """Yield temporary paths.

    Their stem has the form of a SHA-256, so that `find_abandoned_digests` finds the files after a crash.
    """
    stem = media_directory / PENDING_DIRECTORY_NAME / secrets.token_hex(32)
    paths = PartialPaths(
        *(stem.with_suffix(f".{name}.partial") for name in ("source", "content", "thumbnail"))
    )
    try:
        yield paths
    finally:
        await run_in_threadpool(paths.delete_files)


def calculate_sha256(source: BinaryIO) -> str:
    source.seek(0)
    digest = hashlib.sha256()
    while chunk := source.read(CHUNK_BYTES):
        digest.update(chunk)
    return digest.hexdigest()


def sync_directory(directory: Path) -> None:
    """Make the entries of `directory` survive a power failure. `fsync` of a file does not cover its name."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def sync_file(file: BinaryIO) -> None:
    file.flush()
    os.fsync(file.fileno())


def store_media(media_directory: Path, paths: PartialPaths, stored_file: StoredFile) -> None:
    """Move the synced content and thumbnail into place. New content is unconfirmed until `confirm_media`."""
    content_path = get_content_path(media_directory, stored_file.sha256, stored_file.kind)
    marker_path = get_marker_path(media_directory, stored_file.sha256)
    content_path.parent.mkdir(exist_ok=True)
    if content_path.exists():
        # Content that an earlier upload confirmed may be evidence, so this must not create a marker.
        with suppress(FileNotFoundError):
            os.utime(marker_path)
    else:
        marker_path.touch()
    paths.content.replace(content_path)
    paths.thumbnail.replace(get_thumbnail_path(media_directory, stored_file.sha256))
    for directory in (content_path.parent, media_directory):
        sync_directory(directory)


def confirm_media(media_directory: Path, sha256: str) -> None:
    """Exempt the content from `delete_unconfirmed_files` permanently."""
    marker_path = get_marker_path(media_directory, sha256)
    with suppress(FileNotFoundError):
        marker_path.unlink()
        sync_directory(marker_path.parent)


def find_abandoned_digests(media_directory: Path, min_age: timedelta) -> set[str]:
    """Return the SHA-256 of each upload whose pending files are all older than `min_age`."""
    pending_directory = media_directory / PENDING_DIRECTORY_NAME
    paths = list(pending_directory.glob(f"{'[0-9a-f]' * 64}.*"))
    if not paths:
        return set()
    # The file system's clock sets `st_mtime`, and this host's clock may be ahead of it.
    os.utime(pending_directory)
    modified_before = pending_directory.stat().st_mtime - min_age.total_seconds()
    old_digests, recent_digests = set[str](), set[str]()
    for path in paths:
        # Another worker may remove the file after the listing.
        with suppress(FileNotFoundError):
            is_old = path.stat().st_mtime < modified_before
            (old_digests if is_old else recent_digests).add(path.name.partition(".")[0])
    return old_digests - recent_digests


def delete_unconfirmed_files(media_directory: Path, sha256: str) -> None:
    marker_path = get_marker_path(media_directory, sha256)
    if marker_path.exists():
        get_thumbnail_path(media_directory, sha256).unlink(missing_ok=True)
        for kind in MediaKind:
            get_content_path(media_directory, sha256, kind).unlink(missing_ok=True)
    for pending_path in marker_path.parent.glob(f"{sha256}.*"):
        pending_path.unlink(missing_ok=True)
