"""Finds the header and the data among the non-empty rows of a sheet."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.intake.headers import Column, count_known_headers
from scrapline.intake.limits import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT
from scrapline.intake.values import resembles_phone

MIN_HEADER_CELL_COUNT = 2
SAMPLE_CELL_COUNT = 20


class SheetRow(NamedTuple):
    number: int
    cells: list[str]
    # The columns whose cell this row shares with other rows.
    merged_column_indexes: Sequence[int] = ()

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""

    def count_values(self) -> int:
        return len(self.cells) - self.cells.count("")

    def has_phone(self) -> bool:
        return any(map(resembles_phone, self.cells))


class Sheet(NamedTuple):
    # Empty for a text file.
    name: str
    rows: list[SheetRow]


@dataclass(frozen=True)
class Table:
    header: SheetRow
    rows: list[SheetRow]

    def get_column(self, index: int) -> Column:
        cells = filter(None, (row.get_cell(index) for row in self.rows))
        return Column(self.header.get_cell(index), list(islice(cells, SAMPLE_CELL_COUNT)))

    def list_columns(self) -> list[Column]:
        column_count = max(len(row.cells) for row in [self.header, *self.rows])
        return [self.get_column(index) for index in range(column_count)]


def score_header(row: SheetRow) -> int:
    # A data row can hold words of headers, such as the source "Phone" and the category "Car".
    return 0 if row.has_phone() else count_known_headers(row.cells)


def find_known_header(rows: list[SheetRow]) -> SheetRow | None:
    best_row = max(rows[:HEADER_SEARCH_ROW_COUNT], key=score_header, default=None)
    return best_row if best_row and score_header(best_row) >= MIN_HEADER_CELL_COUNT else None


def find_header_above_phones(rows: list[SheetRow]) -> SheetRow | None:
    leading_rows: list[SheetRow] = []
    for row in rows[:HEADER_SEARCH_ROW_COUNT]:
        if row.has_phone():
            break
        if row.count_values() >= MIN_HEADER_CELL_COUNT:
            leading_rows.append(row)
    return max(leading_rows, key=SheetRow.count_values, default=None)


def choose_sheet_index(sheets: list[Sheet]) -> int:
    """Return the index of the first sheet that has a known header, or else of the first that has rows."""
    scores = [(find_known_header(sheet.rows) is not None, bool(sheet.rows)) for sheet in sheets]
    return scores.index(max(scores))


def build_table(rows: list[SheetRow]) -> Table:
    header = find_known_header(rows) or find_header_above_phones(rows) or SheetRow(0, [])
    data_rows = [row for row in rows if row.number > header.number]
    if len(data_rows) > MAX_ROW_COUNT:
        raise InvalidInputError(ErrorCode.IMPORT_TOO_MANY_ROWS, f"file exceeds MAX_ROW_COUNT={MAX_ROW_COUNT}")
    # A sheet that is laid out for printing repeats its header on each page.
    return Table(header, [row for row in data_rows if row.cells != header.cells])
