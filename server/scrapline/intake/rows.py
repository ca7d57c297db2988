"""Converts one row of cells to the fields of a lead, or to its errors."""

import re

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from scrapline.intake import values
from scrapline.intake.schemas import (
    REQUIRED_FIELDS,
    CellError,
    CellErrorCode,
    ColumnMatch,
    ImportField,
    InvalidRow,
    NewRow,
)
from scrapline.intake.tables import SheetRow
from scrapline.models import LeadSource

EMPTY_PLACEHOLDER = re.compile(
    r"[-.\u2013\u2014]+|#?n/a|n\.?a\.?|null|none|#(ref|value)!|#name\?", re.IGNORECASE
)
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
# Excel's plain CSV format writes "?" for each Devanagari character.
LOST_CHARACTERS = re.compile(r"\?\?[?\s.]*")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\u202a-\u202e\ufeff]")
MAX_QUOTED_LENGTH = 40

MULTILINE_FIELDS = (ImportField.PHONE, ImportField.ADDRESS, ImportField.NOTES)
OPTIONAL_FIELD_PARSERS = {
    ImportField.REGISTRATION_NUMBER: values.parse_registration,
    ImportField.YEAR: values.parse_year,
    ImportField.FUEL: values.parse_fuel,
    ImportField.SOURCE: values.parse_source,
}
# Each field of `UnparsedCells` is this prefix followed by an `ImportField`.
UNPARSED_PREFIX = "unparsed_"


def read_cells(row: SheetRow, matches: list[ColumnMatch]) -> dict[ImportField, str]:
    """Return the matched cells that have a value."""
    return {
        match.field: cell if match.field in MULTILINE_FIELDS else " ".join(cell.split())
        for match in matches
        if (cell := CONTROL_CHARACTERS.sub("", row.get_cell(match.column_index)).strip())
        and not EMPTY_PLACEHOLDER.fullmatch(cell)
    }


def parse_cells(cells: dict[ImportField, str], phone_region: str) -> dict[str, object]:
    parsed: dict[str, object] = {field.value: cell for field, cell in cells.items()}
    phone_cell = values.remove_number_format(cells.get(ImportField.PHONE, ""))
    parsed[ImportField.PHONE] = values.parse_first_phone(phone_cell, phone_region)
    if values.PHONE_SEPARATOR.search(phone_cell):
        parsed[UNPARSED_PREFIX + ImportField.PHONE] = phone_cell
    for field, parse_value in OPTIONAL_FIELD_PARSERS.items():
        if field in cells:
            parsed[field] = parse_value(cells[field])
            if parsed[field] is None:
                parsed[UNPARSED_PREFIX + field] = cells[field]
    return {field: value for field, value in parsed.items() if value is not None}


def parse_row(row: SheetRow, matches: list[ColumnMatch], phone_region: str) -> NewRow | InvalidRow:
    cells = read_cells(row, matches)
    parsed = parse_cells(cells, phone_region)
    customer_name = cells.get(ImportField.CUSTOMER_NAME, "")

    error_codes = {field: CellErrorCode.MISSING for field in REQUIRED_FIELDS if field not in cells}
    if LOST_CHARACTERS.fullmatch(customer_name):
        error_codes[ImportField.CUSTOMER_NAME] = CellErrorCode.LOST_CHARACTERS
    if SCIENTIFIC_NOTATION.fullmatch(cells.get(ImportField.PHONE, "")):
        error_codes[ImportField.PHONE] = CellErrorCode.SCIENTIFIC_NOTATION
    if ImportField.PHONE not in parsed:
        error_codes.setdefault(ImportField.PHONE, CellErrorCode.INVALID_PHONE)
    try:
        new_row = NewRow.model_validate({"row_number": row.number, "source": LeadSource.OTHER} | parsed)
        if not error_codes:
            return new_row
    except ValidationError as error:
        # After the checks above, length is the only constraint that can fail.
        for issue in error.errors():
            field_name = to_snake(str(issue["loc"][0])).removeprefix(UNPARSED_PREFIX)
            error_codes.setdefault(ImportField(field_name), CellErrorCode.TOO_LONG)

    errors = [
        CellError(field=field, code=code, value=cells.get(field, "")[:MAX_QUOTED_LENGTH])
        for field, code in error_codes.items()
    ]
    return InvalidRow(row_number=row.number, customer_name=customer_name[:MAX_QUOTED_LENGTH], errors=errors)
