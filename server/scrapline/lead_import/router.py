from typing import TypeVar

from fastapi import APIRouter, Depends, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from scrapline.auth.access import MANAGEMENT_ROLES, require_role
from scrapline.auth.dependencies import DetachedUser
from scrapline.dependencies import AppSettings, Context, CurrentTime, DatabaseSession
from scrapline.errors import ErrorCode, InvalidInputError
from scrapline.lead_import import service
from scrapline.lead_import.limits import MAX_FILE_BYTES
from scrapline.lead_import.preview import build_preview
from scrapline.lead_import.schemas import ImportOptions, ImportPreview, ImportResult, PreviewOptions
from scrapline.lead_import.uploads import parse_upload

# Includes the options and the multipart framing.
MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024

OptionsT = TypeVar("OptionsT", bound=PreviewOptions)


async def require_importer(user: DetachedUser) -> None:
    require_role(user, MANAGEMENT_ROLES)


router = APIRouter(prefix="/lead-imports", tags=["lead import"], dependencies=[Depends(require_importer)])


async def read_upload(request: Request, options_class: type[OptionsT]) -> tuple[bytes, OptionsT]:
    # A declared `UploadFile` parameter would be read in full before authentication.
    async with request.form(max_files=1, max_fields=1) as form:
        file, options_json = form.get("file"), form.get("options", "{}")
        if not isinstance(file, UploadFile) or not isinstance(options_json, str):
            raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "multipart body has no file part named file")
        try:
            return await file.read(), options_class.model_validate_json(options_json)
        except ValidationError as error:
            issues = [{**issue, "loc": ("body", *issue["loc"])} for issue in error.errors()]
            raise RequestValidationError(issues) from error


@router.post("/preview", max_body_size=MAX_BODY_BYTES)
async def preview_lead_import(
    request: Request, session: DatabaseSession, context: Context, settings: AppSettings
) -> ImportPreview:
    """Takes multipart/form-data: `file`, and optionally `options`, JSON with `sheetIndex` and `matches`."""
    content, options = await read_upload(request, PreviewOptions)
    parsed_file = await context.executor.run_bulk_job(parse_upload, content, options, settings.phone_region)
    return await build_preview(session, parsed_file, settings.phone_region)


@router.post("", max_body_size=MAX_BODY_BYTES)
async def import_leads(
    request: Request, session: DatabaseSession, context: Context, settings: AppSettings, now: CurrentTime
) -> ImportResult:
    """Takes the same parts as the preview. `options` also requires `ownerIds`."""
    content, options = await read_upload(request, ImportOptions)
    parsed_file = await context.executor.run_bulk_job(parse_upload, content, options, settings.phone_region)
    return await service.import_leads(
        session, parsed_file, owner_ids=options.owner_ids, settings=settings, now=now
    )
