"""The bodies of the routes that parse their own form, which openapi.json therefore does not describe."""

import json
from collections.abc import Callable
from dataclasses import dataclass

from scrapline.intake.schemas import ImportOptions, PreviewOptions
from scrapline.media.schemas import MediaUpload
from tests.factories.lead_imports import build_csv, build_rows
from tests.factories.media_files import build_image


@dataclass(frozen=True)
class MultipartForm:
    model: type
    encode_fields: Callable


def encode_upload_fields(fields):
    parts = {name: (None, str(value).encode(errors="surrogatepass")) for name, value in fields.items()}
    return parts | {"file": build_image()}


def encode_import_fields(fields):
    return {"options": (None, json.dumps(fields)), "file": build_csv(build_rows(1))}


FORMS_BY_OPERATION_ID = {
    "import_leads": MultipartForm(ImportOptions, encode_import_fields),
    "preview_lead_import": MultipartForm(PreviewOptions, encode_import_fields),
    "upload_media": MultipartForm(MediaUpload, encode_upload_fields),
}


def get_multipart_form(operation):
    return FORMS_BY_OPERATION_ID.get(operation.definition.raw["operationId"])
