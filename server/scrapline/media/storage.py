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
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from scrapline.core.errors import ErrorCode, ServiceUnavailableError
from scrapline.models import MediaKind

FILE_SUFFIXES = {MediaKind.PHOTO: ".jpg", MediaKind.VIDEO: ".mp4", MediaKind.PDF: ".pdf"}
PENDING_DIRECTORY_NAME = "pending"
# Each thread's allocator keeps the chunks that it has freed, so larger ones raise a worker's memory use.
CHUNK_BYTES = 256 * 1024
NO_SPACE_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


@dataclass(frozen=True)
class ProcessedMedia:
    kind: MediaKind
    content: BinaryIO
    thumbnail: BinaryIO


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
async def reserve_partial_path(media_directory: Path) -> AsyncIterator[Path]:
    """Yield a temporary path.

    The name has the form of a SHA-256, so that `find_abandoned_digests` finds the file after a crash.
    """
    path = media_directory / PENDING_DIRECTORY_NAME / f"{secrets.token_hex(32)}.partial"
    try:
        yield path
    finally:
        await run_in_threadpool(path.unlink, missing_ok=True)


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


async def write_file_atomically(path: Path, source: BinaryIO, *, pending_directory: Path) -> None:
    partial_path = pending_directory / f"{path.name}.{uuid4()}.partial"
    source.seek(0)
    try:
        async with aiofiles.open(partial_path, "wb") as output:
            while chunk := await run_in_threadpool(source.read, CHUNK_BYTES):
                await output.write(chunk)
            await output.flush()
            await run_in_threadpool(os.fsync, output.fileno())
        await aiofiles.os.replace(partial_path, path)
    finally:
        await run_in_threadpool(partial_path.unlink, missing_ok=True)


def prepare_upload(content_path: Path, marker_path: Path) -> None:
    marker_path.parent.mkdir(exist_ok=True)
    content_path.parent.mkdir(exist_ok=True)
    if content_path.exists():
        # Content that an earlier upload confirmed may be evidence, so this must not create a marker.
        with suppress(FileNotFoundError):
            os.utime(marker_path)
    else:
        marker_path.touch()


async def store_media(media_directory: Path, processed: ProcessedMedia, sha256: str) -> StoredFile:
    """Write the content and thumbnail durably. New content stays unconfirmed until `confirm_media`."""
    content_path = get_content_path(media_directory, sha256, processed.kind)
    thumbnail_path = get_thumbnail_path(media_directory, sha256)
    marker_path = get_marker_path(media_directory, sha256)
    await run_in_threadpool(prepare_upload, content_path, marker_path)
    await write_file_atomically(content_path, processed.content, pending_directory=marker_path.parent)
    await write_file_atomically(thumbnail_path, processed.thumbnail, pending_directory=marker_path.parent)
    for directory in (content_path.parent, media_directory):
        await run_in_threadpool(sync_directory, directory)
    return StoredFile(processed.kind, sha256, await aiofiles.os.path.getsize(content_path))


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
