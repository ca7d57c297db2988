import asyncio
from datetime import datetime
from io import BytesIO
from pathlib import Path
from uuid import UUID

from starlette.datastructures import UploadFile

from dev.seed.context import SeedContext
from dev.settings import APP_DEV_DIRECTORY
from scrapline.media.storage import (
    FILE_SUFFIXES,
    StoredFile,
    confirm_media,
    reserve_partial_paths,
    store_media,
)
from scrapline.media.uploads import convert_upload, copy_upload
from scrapline.models import Media, MediaCategory, User

SAMPLES_DIRECTORY = APP_DEV_DIRECTORY / "samples"


async def store_sample_file(media_directory: Path, path: Path) -> StoredFile:
    content = await asyncio.to_thread(path.read_bytes)
    async with reserve_partial_paths(media_directory) as paths:
        await copy_upload(UploadFile(BytesIO(content)), paths.source)
        stored_file = (await asyncio.to_thread(convert_upload, paths)).stored_file
        await asyncio.to_thread(store_media, media_directory, paths, stored_file)
    await asyncio.to_thread(confirm_media, media_directory, stored_file.sha256)
    return stored_file


async def store_sample_files(media_directory: Path) -> dict[str, StoredFile]:
    """Return the stored files by sample name, which is the file name without its suffix."""
    paths = [path for suffix in FILE_SUFFIXES.values() for path in SAMPLES_DIRECTORY.glob(f"*{suffix}")]
    stored_files = await asyncio.gather(*(store_sample_file(media_directory, path) for path in paths))
    return {path.stem: stored_file for path, stored_file in zip(paths, stored_files, strict=True)}


def add_media_rows(
    context: SeedContext,
    samples: dict[str, MediaCategory],
    *,
    vehicle_id: UUID | None,
    user: User,
    now: datetime,
) -> list[UUID]:
    """Storage is content-addressed, so all rows of one sample share its stored file."""
    rows = [
        Media(
            id=context.generate_id(),
            vehicle_id=vehicle_id,
            uploader_id=user.id,
            category=category,
            kind=context.sample_files[name].kind,
            size_bytes=context.sample_files[name].size_bytes,
            sha256=context.sample_files[name].sha256,
            created_at=now,
        )
        for name, category in samples.items()
    ]
    context.session.add_all(rows)
    return [row.id for row in rows]
