from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse, Response
from starlette.datastructures import FormData, UploadFile

from scrapline.auth.access import require_role
from scrapline.auth.dependencies import CurrentUser, UserWithoutTransaction
from scrapline.core.multipart import describe_multipart_body, require_file_part, translate_validation_errors
from scrapline.dependencies import AppSettings, Context, CurrentTime, DatabaseSession
from scrapline.media import service
from scrapline.media.access import PRIVATE_CATEGORIES, UPLOADER_ROLES
from scrapline.media.covers import encode_cover
from scrapline.media.limits import MAX_FILE_BYTES
from scrapline.media.schemas import MediaDetail, MediaForm, MediaUpload
from scrapline.media.storage import get_content_path, get_thumbnail_path, translate_storage_errors
from scrapline.models import Media, User

MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(prefix="/media", tags=["media"])


async def get_uploader(user: UserWithoutTransaction) -> User:
    require_role(user, UPLOADER_ROLES)
    return user


def parse_upload_form(form: FormData) -> tuple[MediaUpload, UploadFile]:
    file = require_file_part(form)
    fields = {name: value for name, value in form.items() if value is not file}
    with translate_validation_errors():
        return MediaUpload.model_validate(fields), file


def build_download_headers(media: Media) -> dict[str, str]:
    # Identity documents must not remain in the HTTP cache of a shared phone.
    is_document = media.category in PRIVATE_CATEGORIES
    cache_control = "no-store" if is_document else "private, max-age=31536000, immutable"
    return {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}


async def build_file_response(path: Path, media: Media) -> FileResponse:
    with translate_storage_errors():
        stat_result = await run_in_threadpool(path.stat)
    return FileResponse(path, headers=build_download_headers(media), stat_result=stat_result)


@router.post(
    "",
    status_code=201,
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra=describe_multipart_body(MediaForm),
)
async def upload_media(
    request: Request, user: Annotated[User, Depends(get_uploader)], context: Context, now: CurrentTime
) -> MediaDetail:
    # The form parser writes a large file to TMPDIR, which can be full too.
    with translate_storage_errors():
        async with request.form(max_files=1, max_fields=len(MediaUpload.model_fields)) as form:
            upload, file = parse_upload_form(form)
            media = await service.create_media(context, upload, file, user=user, now=now)
    return service.build_media_detail(media, user)


@router.get("/{media_id}", response_class=FileResponse)
async def download_media(
    media_id: UUID, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> FileResponse:
    media = await service.get_viewable_media(session, media_id, user)
    content_path = get_content_path(settings.media_directory, media.sha256, media.kind)
    return await build_file_response(content_path, media)


@router.get("/{media_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    media_id: UUID, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> FileResponse:
    media = await service.get_viewable_media(session, media_id, user)
    return await build_file_response(get_thumbnail_path(settings.media_directory, media.sha256), media)


@router.get("/{media_id}/cover", response_class=Response)
async def download_cover(media_id: UUID, user: UserWithoutTransaction, context: Context) -> Response:
    async with context.read_session_factory() as session:
        media = await service.get_viewable_media(session, media_id, user)
    # The executor may be busy with uploads, so the wait for it holds no database connection.
    thumbnail_path = get_thumbnail_path(context.settings.media_directory, media.sha256)
    with translate_storage_errors():
        cover = await context.executor.run_function(encode_cover, thumbnail_path)
    return Response(cover, media_type="image/jpeg", headers=build_download_headers(media))
