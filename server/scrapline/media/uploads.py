"""Passes an upload to the `Executor` and back as files, so that a worker never holds one in memory."""

import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from fastapi.concurrency import run_in_threadpool

from scrapline.core.executors import Executor
from scrapline.media.storage import CHUNK_BYTES, ProcessedMedia, reserve_partial_path
from scrapline.models import MediaKind


def copy_upload(file: BinaryIO, path: Path) -> None:
    path.parent.mkdir(exist_ok=True)
    file.seek(0)
    with path.open("wb") as output:
        shutil.copyfileobj(file, output, CHUNK_BYTES)


def convert_file(source_path: Path, output_path: Path) -> tuple[MediaKind, bytes]:
    """Convert an upload. The import is local, so that only an `Executor` process loads Pillow and PyAV."""
    from scrapline.media.processing import process_upload

    with source_path.open("rb") as source, output_path.open("wb") as output:
        return process_upload(source, output)


@asynccontextmanager
async def open_processed_media(
    executor: Executor, file: BinaryIO, media_directory: Path
) -> AsyncIterator[ProcessedMedia]:
    async with (
        reserve_partial_path(media_directory) as source_path,
        reserve_partial_path(media_directory) as output_path,
    ):
        await run_in_threadpool(copy_upload, file, source_path)
        kind, thumbnail = await executor.run_function(convert_file, source_path, output_path)
        with output_path.open("rb") as content:
            yield ProcessedMedia(kind, content, BytesIO(thumbnail))
