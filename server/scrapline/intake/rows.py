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
from scrapline.models import LeadSource, TextCode

EMPTY_PLACEHOLDER = re.compile(
    r"[-.\u2013\u2014]+|#?n/a|n\.?a\.?|null|none|#(ref|value)!|#name\?", re.IGNORECASE
)
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
# Excel's plain CSV format writes "?" for each Devanagari character.
LOST_CHARACTERS = re.compile(r"\?\?[?\s.]*")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\u202a-\u202e\ufeff]")
MAX_QUOTED_LENGTH = 40

MULTILINE_FIELDS = (ImportField.PHONE, ImportField.ADDRESS, ImportField.NOTES)
# A value that its parser does not recognize is kept in the notes, under this code.
OPTIONAL_FIELD_PARSERS = (
    (ImportField.REGISTRATION_NUMBER, TextCode.IMPORTED_REGISTRATION, values.parse_registration),
    (ImportField.YEAR, TextCode.IMPORTED_YEAR, values.parse_year),
    (ImportField.FUEL, TextCode.IMPORTED_FUEL, values.parse_fuel),
    (ImportField.SOURCE, TextCode.IMPORTED_SOURCE, values.parse_source),
)


def read_cells(row: SheetRow, matches: list[ColumnMatch]) -> dict[ImportField, str]:
    """Return the matched cells that have a value."""
    return {
        match.field: cell if match.field in MULTILINE_FIELDS else " ".join(cell.split())
        for match in matches
        if (cell := CONTROL_CHARACTERS.sub("", row.get_cell(match.column_index)).strip())
        and not EMPTY_PLACEHOLDER.fullmatch(cell)
    }


def parse_cells(cells: dict[ImportField, str], phone_region: str) -> dict[str, object]:
    parsed: dict[ImportField, object] = dict(cells)
    notes = [cells.get(ImportField.NOTES, "")]
    phone_cell = values.remove_number_format(cells.get(ImportField.PHONE, ""))
    parsed[ImportField.PHONE] = values.parse_first_phone(phone_cell, phone_region)
    if values.PHONE_SEPARATOR.search(phone_cell):
        notes.append(TextCode.IMPORTED_PHONE.build_text(phone_cell))
    for field, text_code, parse_value in OPTIONAL_FIELD_PARSERS:
        if field in cells:
            parsed[field] = parse_value(cells[field])
            if parsed[field] is None:
                notes.append(text_code.build_text(cells[field]))
    parsed[ImportField.NOTES] = "\n".join(notes)
    return {field.value: value for field, value in parsed.items() if value is not None}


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
            error_codes.setdefault(ImportField(to_snake(str(issue["loc"][0]))), CellErrorCode.TOO_LONG)

    errors = [
        CellError(field=field, code=code, value=cells.get(field, "")[:MAX_QUOTED_LENGTH])
        for field, code in error_codes.items()
    ]
    return InvalidRow(row_number=row.number, customer_name=customer_name[:MAX_QUOTED_LENGTH], errors=errors)
