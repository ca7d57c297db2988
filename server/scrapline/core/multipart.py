"""Validation for routes that parse a multipart body themselves.

FastAPI would read a declared `UploadFile` parameter in full before authentication.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError
from starlette.datastructures import FormData, UploadFile

from scrapline.core.errors import ErrorCode, InvalidInputError


def describe_multipart_body(
    form_model: type[BaseModel], media_types: tuple[str, ...] = ("multipart/form-data",)
) -> dict[str, object]:
    """Return a route's `openapi_extra`. `form_model` must be in `main.UNDECLARED_MODELS`."""
    schema = {"$ref": f"#/components/schemas/{form_model.__name__}"}
    return {
        "requestBody": {
            "required": True,
            "content": {media_type: {"schema": schema} for media_type in media_types},
        }
    }


def require_file_part(form: FormData) -> UploadFile:
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "multipart body has no file part named file")
    return file


@contextmanager
def translate_validation_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        issues = [{**issue, "loc": ("body", *issue["loc"])} for issue in error.errors()]
        raise RequestValidationError(issues) from error
