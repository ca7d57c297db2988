"""Collects the text of each field from the matched cells of a row."""

import re

from scrapline.intake.schemas import SEPARATORS_BY_FIELD, ColumnMatch, ImportField
from scrapline.intake.tables import SheetRow

EMPTY_PLACEHOLDER = re.compile(
    r"[-.\u2013\u2014]+|#?n/a|n\.?a\.?|nil|null|-?none-?|#(ref|value)!|#name\?", re.IGNORECASE
)
# A surrogate can come from an escape in JSON, and PostgreSQL cannot store it.
CONTROL_CHARACTERS = re.compile(
    r"[\x00-\x08\r\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff\ud800-\udfff]"
)
# As in the PIN "110018.0". A shorter number can be an engine size.
WHOLE_NUMBER_WITH_POINT = re.compile(r"(\d{3,})\.00?")
MULTILINE_FIELDS = {ImportField.PHONE, ImportField.ADDRESS, ImportField.NOTES}


def clean_cell(cell: str, field: ImportField) -> str:
    """Return `cell` without invisible characters, or "" if it is a placeholder such as "N/A"."""
    text = CONTROL_CHARACTERS.sub("", cell).strip()
    if EMPTY_PLACEHOLDER.fullmatch(text):
        return ""
    if match := WHOLE_NUMBER_WITH_POINT.fullmatch(text):
        return match[1]
    return text if field in MULTILINE_FIELDS else " ".join(text.split())


def has_part(text: str, part: str) -> bool:
    """Return whether `part` ends `text`, or a line or comma-separated part of it, as a city in an address."""
    return f" {part}," in f" {text},".replace("\n", ", ")


def read_cells(row: SheetRow, matches: list[ColumnMatch]) -> dict[ImportField, str]:
    """Return the text of each field that has any. The cells of one field are joined in order."""
    texts: dict[ImportField, str] = {}
    for match in matches:
        field = match.field
        if not (cell := clean_cell(row.get_cell(match.column_index), field)):
            continue
        if field not in texts:
            texts[field] = cell
        elif not has_part(texts[field], cell):
            texts[field] += SEPARATORS_BY_FIELD[field] + cell
    return texts
