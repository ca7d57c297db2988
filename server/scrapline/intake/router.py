from typing import TypeVar

from fastapi import APIRouter, Depends, Request

from scrapline.auth.access import MANAGEMENT_ROLES, require_role
from scrapline.auth.dependencies import UserWithoutTransaction
from scrapline.core.multipart import describe_multipart_body, require_file_part, translate_validation_errors
from scrapline.dependencies import AppSettings, Context, CurrentTime, DatabaseSession
from scrapline.intake import lead_import
from scrapline.intake.limits import MAX_FILE_BYTES
from scrapline.intake.preview import build_preview
from scrapline.intake.rows import Locale
from scrapline.intake.schemas import (
    ImportForm,
    ImportOptions,
    ImportPreview,
    ImportResult,
    PreviewForm,
    PreviewOptions,
)
from scrapline.intake.uploads import parse_upload

# The body also holds the options, which can have a choice for each row.
MAX_BODY_BYTES = MAX_FILE_BYTES + 1024 * 1024

OptionsT = TypeVar("OptionsT", bound=PreviewOptions)


async def require_importer(user: UserWithoutTransaction) -> None:
    require_role(user, MANAGEMENT_ROLES)


router = APIRouter(prefix="/lead-imports", tags=["lead import"], dependencies=[Depends(require_importer)])


async def read_upload(request: Request, options_class: type[OptionsT]) -> tuple[bytes, OptionsT]:
    async with request.form(max_files=1, max_fields=1) as form:
        content = await require_file_part(form).read()
        with translate_validation_errors():
            return content, options_class.model_validate_json(str(form.get("options", "{}")))


@router.post("/preview", max_body_size=MAX_BODY_BYTES, openapi_extra=describe_multipart_body(PreviewForm))
async def preview_lead_import(
    request: Request, session: DatabaseSession, context: Context, settings: AppSettings, now: CurrentTime
) -> ImportPreview:
    content, options = await read_upload(request, PreviewOptions)
    locale = Locale.from_settings(settings, now)
    parsed_file = await context.executor.run_bulk_job(parse_upload, content, options, locale)
    return await build_preview(session, parsed_file, settings.phone_region)


@router.post("", max_body_size=MAX_BODY_BYTES, openapi_extra=describe_multipart_body(ImportForm))
async def import_leads(
    request: Request,
    session: DatabaseSession,
    context: Context,
    settings: AppSettings,
    user: UserWithoutTransaction,
    now: CurrentTime,
) -> ImportResult:
    content, options = await read_upload(request, ImportOptions)
    locale = Locale.from_settings(settings, now)
    parsed_file = await context.executor.run_bulk_job(parse_upload, content, options, locale)
    return await lead_import.import_leads(
        session, parsed_file, options, user=user, timezone=settings.business_timezone, now=now
    )
