"""The result of parsing a file, which the `Executor` returns to a worker."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from scrapline.intake.schemas import REQUIRED_FIELDS, ColumnMatch, ImportColumn, InvalidRow, NewRow


class Candidate(NamedTuple):
    """Holds plain values, because a worker unpickles and keeps up to MAX_ROW_COUNT candidates."""

    # Derived from the file's content and the row number, so it identifies the lead after any edit.
    lead_id: UUID
    row_number: int
    phone: str
    registration_key: str | None
    # `vehicle_key` distinguishes a customer's vehicles that have no registration.
    vehicle_key: str
    row_json: bytes

    def load_row(self) -> NewRow:
        return NewRow.model_validate_json(self.row_json)


@dataclass(frozen=True)
class ParsedFile:
    sheet_names: list[str]
    sheet_index: int
    columns: list[ImportColumn]
    matches: list[ColumnMatch]
    row_count: int
    candidates: list[Candidate]
    invalid_rows: list[InvalidRow]


def has_required_fields(matches: list[ColumnMatch]) -> bool:
    return {match.field for match in matches}.issuperset(REQUIRED_FIELDS)
