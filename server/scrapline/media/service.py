import os
from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from scrapline.idempotency import claim_write_id
from scrapline.media.access import can_view_media
from scrapline.media.limits import MAX_FILE_BYTES
from scrapline.media.processing import process_upload
from scrapline.media.schemas import MediaDetail, MediaUpload
from scrapline.media.storage import store_media
from scrapline.models import Media, User, Vehicle


async def create_media(
    session: AsyncSession,
    upload: MediaUpload,
    file: BinaryIO,
    *,
    user: User,
    settings: Settings,
    now: datetime,
) -> None:
    size_bytes = file.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        message = f"size_bytes={size_bytes} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}"
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, message)
    # Processing precedes the first query, so it holds no database connection.
    processed = await run_in_threadpool(process_upload, file)

    if not await claim_write_id(session, upload, target_id=upload.vehicle_id, user=user):
        return
    if await session.get(Vehicle, upload.vehicle_id) is None:
        raise NotFoundError("vehicle", upload.vehicle_id)
    # The file is on disk before its row commits, so no row refers to a missing file.
    stored_file = await store_media(settings.media_directory, processed)
    session.add(
        Media(
            id=upload.id,
            vehicle_id=upload.vehicle_id,
            uploader_id=user.id,
            category=upload.category,
            kind=stored_file.kind,
            size_bytes=stored_file.size_bytes,
            sha256=stored_file.sha256,
            created_at=upload.get_occurred_at(now),
        )
    )


async def get_viewable_media(session: AsyncSession, media_id: UUID, user: User) -> Media:
    media = await session.get(Media, media_id)
    if media is None:
        raise NotFoundError("media", media_id)
    if not can_view_media(user, media):
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={user.role} may not view category={media.category}")
    return media


def build_media_detail(media: Media, user: User) -> MediaDetail:
    return MediaDetail.from_entity(media, can_view=can_view_media(user, media))
