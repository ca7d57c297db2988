"""Reads the body that a website's form sends, as a spreadsheet of one row."""

import json
from collections.abc import Iterator
from typing import Any

from fastapi import Request
from pydantic.alias_generators import to_camel

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.intake.cells import read_cells
from scrapline.intake.headers import MAX_HEADER_LENGTH, match_columns
from scrapline.intake.limits import MAX_COLUMN_COUNT
from scrapline.intake.rows import Locale, RowParser
from scrapline.intake.schemas import CellErrorCode, ImportField, PreviewOptions
from scrapline.intake.tables import SheetRow, Table
from scrapline.intake.website_schemas import WebsiteInquiry


def flatten_json(value: object, name: str = "") -> Iterator[tuple[str, str]]:
    """Yield ("name first", "Asha") for {"name": {"first": "Asha"}}. A list repeats its name."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from flatten_json(item, f"{name} {key}".lstrip()[:MAX_HEADER_LENGTH])
    elif isinstance(value, list):
        for item in value:
            yield from flatten_json(item, name)
    elif value and value is not True:
        yield name, str(value)


async def read_form_fields(request: Request) -> list[tuple[str, str]]:
    """Return the name and the text of each field of a JSON, form-encoded or multipart body."""
    body = await request.body()
    # Some plug-ins send JSON with the content type of a form, or of plain text.
    if not body.lstrip().startswith(b"{"):
        async with request.form() as form:
            return [(name, value) for name, value in form.multi_items() if isinstance(value, str)]
    try:
        return list(flatten_json(json.loads(body)))
    except (ValueError, RecursionError) as error:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "body is not valid JSON") from error


def parse_inquiry(form_fields: list[tuple[str, str]], locale: Locale) -> dict[str, Any]:
    """Return the fields of `RowValues`. Raise InvalidInputError if the importer would list the row to fix."""
    filled_fields = [(name, value.strip()) for name, value in form_fields if value.strip()][:MAX_COLUMN_COUNT]
    header = SheetRow(1, [name for name, _ in filled_fields])
    row = SheetRow(2, [value for _, value in filled_fields])
    matches = match_columns(Table(header, [row]).list_columns())
    # A customer must not set the lead's price, source, date, status or owner.
    matches = [match for match in matches if match.field in WebsiteInquiry.model_fields]
    parser = RowParser(locale, PreviewOptions(), headers=read_cells(header, matches))
    values, _, error_codes = parser.parse_row(read_cells(row, matches))
    if error_codes:
        is_phone_error = error_codes == {ImportField.PHONE: CellErrorCode.INVALID_PHONE}
        raise InvalidInputError(
            ErrorCode.INVALID_PHONE if is_phone_error else ErrorCode.VALIDATION_FAILED,
            "; ".join(f"{to_camel(field)}: {code}" for field, code in error_codes.items()),
            invalid_fields=[to_camel(field) for field in error_codes],
        )
    return values
