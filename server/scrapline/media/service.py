from datetime import datetime
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from scrapline.core.database import acquire_advisory_lock
from scrapline.core.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from scrapline.dependencies import AppContext
from scrapline.idempotency import claim_write_id
from scrapline.media.access import can_view_media
from scrapline.media.limits import MAX_FILE_BYTES
from scrapline.media.schemas import HashedMediaUpload, MediaDetail, MediaUpload
from scrapline.media.storage import confirm_media, reserve_partial_paths, store_media
from scrapline.media.uploads import ConvertedUpload, convert_upload, copy_upload
from scrapline.models import Media, MediaCategory, MediaKind, User, Vehicle

EVIDENCE_KINDS = (MediaKind.PHOTO, MediaKind.VIDEO)
# Every other category takes `EVIDENCE_KINDS`.
KINDS_BY_CATEGORY = {
    MediaCategory.CERTIFICATE: (MediaKind.PHOTO, MediaKind.PDF),
    MediaCategory.SHIPMENT_SLIP: (MediaKind.PHOTO,),
}


def require_accepted_kind(category: MediaCategory, kind: MediaKind) -> None:
    if kind not in KINDS_BY_CATEGORY.get(category, EVIDENCE_KINDS):
        raise InvalidInputError(ErrorCode.UNSUPPORTED_MEDIA, f"category={category} does not take kind={kind}")


async def get_capture_time(session: AsyncSession, upload: MediaUpload, now: datetime) -> datetime:
    """Return the time of the upload's action, which is never earlier than the order of its vehicle."""
    if upload.vehicle_id is None:
        return upload.get_occurred_at(now)
    ordered_at = await session.scalar(select(Vehicle.created_at).where(Vehicle.id == upload.vehicle_id))
    if ordered_at is None:
        raise NotFoundError("vehicle", upload.vehicle_id)
    return max(upload.get_occurred_at(now), ordered_at)


async def lock_content(session: AsyncSession, sha256: str) -> None:
    """Serialize the uploads and the cleanup of one content across workers, until the transaction ends."""
    await acquire_advisory_lock(session, f"media:{sha256}")


async def add_media(
    session: AsyncSession,
    upload: MediaUpload,
    converted: ConvertedUpload,
    *,
    user: User,
    media_directory: Path,
    now: datetime,
) -> Media:
    target_id = upload.vehicle_id or upload.id
    hashed_upload = HashedMediaUpload.from_entity(upload, file_sha256=converted.source_sha256)
    if not await claim_write_id(session, hashed_upload, "upload_media", target_id=target_id, user=user):
        return await get_viewable_media(session, upload.id, user)
    stored_file = converted.stored_file
    require_accepted_kind(upload.category, stored_file.kind)
    created_at = await get_capture_time(session, upload, now)

    await lock_content(session, stored_file.sha256)
    # The file is on disk before its row commits, so no row refers to a missing file.
    await run_in_threadpool(store_media, media_directory, converted.paths, stored_file)
    media = Media(
        id=upload.id,
        vehicle_id=upload.vehicle_id,
        uploader_id=user.id,
        category=upload.category,
        kind=stored_file.kind,
        size_bytes=stored_file.size_bytes,
        sha256=stored_file.sha256,
        created_at=created_at,
    )
    session.add(media)
    return media


async def create_media(
    context: AppContext, upload: MediaUpload, file: UploadFile, *, user: User, now: datetime
) -> Media:
    """Store an upload in a transaction of its own, and confirm the file after the commit."""
    if (size_bytes := file.size or 0) > MAX_FILE_BYTES:
        message = f"size_bytes={size_bytes} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}"
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, message)
    media_directory = context.settings.media_directory
    async with reserve_partial_paths(media_directory) as paths:
        await copy_upload(file, paths.source)
        # Conversion precedes the transaction, so it holds no database connection.
        converted = await context.executor.run_function(convert_upload, paths)
        async with context.session_factory.begin() as session:
            media = await add_media(
                session, upload, converted, user=user, media_directory=media_directory, now=now
            )
    await run_in_threadpool(confirm_media, media_directory, media.sha256)
    return media


async def get_viewable_media(session: AsyncSession, media_id: UUID, user: User) -> Media:
    media = await session.get(Media, media_id)
    if media is None:
        raise NotFoundError("media", media_id)
    if not can_view_media(user, media):
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={user.role} may not view category={media.category}")
    return media


def build_media_detail(media: Media, user: User) -> MediaDetail:
    return MediaDetail.from_entity(media, can_view=can_view_media(user, media))
