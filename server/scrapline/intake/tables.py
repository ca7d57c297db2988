"""Finds the header and the data among the non-empty rows of a sheet."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.core.phones import parse_phone
from scrapline.intake.headers import match_headers
from scrapline.intake.limits import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT

MIN_HEADER_CELL_COUNT = 2


@dataclass(frozen=True)
class SheetRow:
    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""

    def count_values(self) -> int:
        return len(self.cells) - self.cells.count("")


@dataclass(frozen=True)
class Sheet:
    rows: list[SheetRow]
    index: int
    workbook_sheet_names: list[str]


@dataclass(frozen=True)
class Table:
    header: SheetRow
    rows: list[SheetRow]


def read_limited_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Read rows until one is certain to exceed `MAX_ROW_COUNT`."""
    return list(islice(rows, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))


def count_header_matches(row: SheetRow) -> int:
    return len(match_headers(row.cells))


def find_known_header(rows: Iterable[SheetRow]) -> SheetRow | None:
    best_row = max(islice(rows, HEADER_SEARCH_ROW_COUNT), key=count_header_matches, default=None)
    return best_row if best_row and count_header_matches(best_row) >= MIN_HEADER_CELL_COUNT else None


def find_header_above_phones(rows: list[SheetRow], phone_region: str) -> SheetRow | None:
    leading_rows: list[SheetRow] = []
    for row in rows[:HEADER_SEARCH_ROW_COUNT]:
        if any(parse_phone(cell, phone_region) for cell in row.cells):
            break
        if row.count_values() >= MIN_HEADER_CELL_COUNT:
            leading_rows.append(row)
    return max(leading_rows, key=SheetRow.count_values, default=None)


def build_table(rows: list[SheetRow], phone_region: str) -> Table:
    header = find_known_header(rows) or find_header_above_phones(rows, phone_region) or SheetRow(0, [])
    data_rows = [row for row in rows if row.number > header.number]
    if len(data_rows) > MAX_ROW_COUNT:
        raise InvalidInputError(ErrorCode.IMPORT_TOO_MANY_ROWS, f"file exceeds MAX_ROW_COUNT={MAX_ROW_COUNT}")
    # A sheet that is laid out for printing repeats its header on each page.
    return Table(header, [row for row in data_rows if row.cells != header.cells])
