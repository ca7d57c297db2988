"""Passes an upload to the `Executor` and back as files, so that a worker never holds one in memory."""

from dataclasses import dataclass
from pathlib import Path

import aiofiles
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from scrapline.media.storage import CHUNK_BYTES, PartialPaths, StoredFile, calculate_sha256, sync_file


@dataclass(frozen=True)
class ConvertedUpload:
    paths: PartialPaths
    source_sha256: str
    stored_file: StoredFile


async def copy_upload(file: UploadFile, path: Path) -> None:
    # The parent of `path` is created alone, because a missing MEDIA_DIRECTORY must fail the upload.
    await run_in_threadpool(path.parent.mkdir, exist_ok=True)
    async with aiofiles.open(path, "wb") as output:
        while chunk := await file.read(CHUNK_BYTES):
            await output.write(chunk)


def convert_upload(paths: PartialPaths) -> ConvertedUpload:
    """Write the content and thumbnail of `paths.source` durably.

    The import is local, so that only an `Executor` process loads Pillow and PyAV.
    """
    from scrapline.media.processing import process_upload

    with (
        paths.source.open("rb") as source,
        paths.content.open("w+b") as content,
        paths.thumbnail.open("wb") as thumbnail,
    ):
        kind, thumbnail_jpeg = process_upload(source, content)
        thumbnail.write(thumbnail_jpeg)
        sync_file(content)
        sync_file(thumbnail)
        stored_file = StoredFile(kind, calculate_sha256(content), paths.content.stat().st_size)
        return ConvertedUpload(paths, calculate_sha256(source), stored_file)
