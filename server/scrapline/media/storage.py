"""Content-addressed files under MEDIA_DIRECTORY. A path never changes its content."""

import hashlib
import os
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from scrapline.media.processing import ProcessedMedia
from scrapline.models import MediaKind

FILE_SUFFIXES = {MediaKind.PHOTO: ".jpg", MediaKind.VIDEO: ".mp4"}
CHUNK_BYTES = 1024 * 1024


@dataclass(frozen=True)
class StoredFile:
    kind: MediaKind
    sha256: str
    size_bytes: int


def get_content_path(media_directory: Path, sha256: str, kind: MediaKind) -> Path:
    return media_directory / sha256[:2] / f"{sha256}{FILE_SUFFIXES[kind]}"


def get_thumbnail_path(media_directory: Path, sha256: str) -> Path:
    return media_directory / sha256[:2] / f"{sha256}.thumbnail.jpg"


def calculate_sha256(source: BinaryIO) -> str:
    source.seek(0)
    digest = hashlib.sha256()
    while chunk := source.read(CHUNK_BYTES):
        digest.update(chunk)
    return digest.hexdigest()


async def write_file_atomically(path: Path, source: BinaryIO) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    partial_path = path.with_name(f"{uuid4()}.partial")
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


async def store_media(media_directory: Path, processed: ProcessedMedia) -> StoredFile:
    sha256 = await run_in_threadpool(calculate_sha256, processed.content)
    content_path = get_content_path(media_directory, sha256, processed.kind)
    await write_file_atomically(content_path, processed.content)
    await write_file_atomically(get_thumbnail_path(media_directory, sha256), processed.thumbnail)
    return StoredFile(processed.kind, sha256, await aiofiles.os.path.getsize(content_path))
