"""The result of parsing a file, which the `Executor` returns to a worker."""

from collections import Counter
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID

from scrapline.intake.schemas import (
    REQUIRED_FIELDS,
    ColumnMatch,
    ImportColumn,
    ImportField,
    ImportRow,
    InvalidRow,
)
from scrapline.intake.vehicle_keys import VehicleKey
from scrapline.models import LeadStatus


class Candidate(NamedTuple):
    """A valid row. It holds plain values, because a worker unpickles up to MAX_ROW_COUNT candidates."""

    # Derived from the file's content and the row number, so the same file cannot add a row twice.
    lead_id: UUID
    row_number: int
    # The fields of `RowValues`, and the search columns and `import_digest` of `Lead`.
    values: dict[str, Any]
    vehicle_key: VehicleKey
    unrecognized_cells: dict[ImportField, str]

    @property
    def phone(self) -> str:
        return str(self.values["phone"])

    @property
    def is_lost(self) -> bool:
        return self.values["status"] is LeadStatus.LOST


@dataclass(frozen=True)
class ParsedFile:
    file_id: UUID
    sheet_names: list[str]
    sheet_index: int
    columns: list[ImportColumn]
    matches: list[ColumnMatch]
    row_count: int
    candidates: list[Candidate] = field(default_factory=list)
    invalid_rows: list[InvalidRow] = field(default_factory=list)
    won_rows: list[ImportRow] = field(default_factory=list)
    unknown_status_counts: Counter[str] = field(default_factory=Counter)


def has_required_fields(matches: list[ColumnMatch]) -> bool:
    return {match.field for match in matches}.issuperset(REQUIRED_FIELDS)
