"""A program that reads a workbook from standard input, and writes its visible sheets as JSON.

Calamine allocates each cell up to the last one, copies a repeated text into each of its cells, and aborts if
an allocation fails. Only a separate process can therefore limit its memory.
"""

import json
import resource
import sys
from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from enum import IntEnum
from io import BytesIO
from itertools import islice

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    MergedCellsNotSupported,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from scrapline.intake.limits import MAX_COLUMN_COUNT, MAX_READ_ROW_COUNT, MAX_READER_MEMORY_BYTES
from scrapline.intake.ods_merged_cells import CellRange, find_merged_ranges


class ExitCode(IntEnum):
    UNREADABLE = 10
    PASSWORD_PROTECTED = 11
    TOO_LARGE = 12


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # Excel keeps 15 significant digits. This format writes a whole number without ".0".
        return f"{value:.15g}"
    if isinstance(value, date):
        return f"{value:%d %b %Y}"
    return str(value).strip()


def iterate_rows(sheet: CalamineSheet) -> Iterator[tuple[int, list[str]]]:
    """Yield the index and the cells of each row that is not empty."""
    for row_index, values in enumerate(sheet.to_python(skip_empty_area=False)):
        if any(values) and any(cells := [format_cell(value) for value in values[:MAX_COLUMN_COUNT]]):
            yield row_index, cells


def load_sheet(
    workbook: CalamineWorkbook, content: bytes, sheet_name: str
) -> tuple[CalamineSheet, list[CellRange]]:
    """Return the sheet and its merged ranges. `content` is the file of `workbook`."""
    try:
        sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=True)
        return sheet, sheet.merged_cell_ranges
    except MergedCellsNotSupported:
        sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
        return sheet, find_merged_ranges(content).get(sheet_name, [])


def read_rows(sheet: CalamineSheet, merged_ranges: list[CellRange]) -> list[tuple[int, list[str], list[int]]]:
    """Return the fields of each `SheetRow`. A cell that is merged across rows is in each of them."""
    rows = dict(islice(iterate_rows(sheet), MAX_READ_ROW_COUNT))
    merged_column_indexes: dict[int, list[int]] = defaultdict(list)
    for (first_row_index, column_index), (last_row_index, _) in merged_ranges:
        row_indexes = rows.keys() & range(first_row_index, last_row_index + 1)
        if len(row_indexes) > 1 and column_index < len(rows.get(first_row_index, [])):
            for row_index in row_indexes:
                rows[row_index][column_index] = rows[first_row_index][column_index]
                merged_column_indexes[row_index].append(column_index)
    return [(row_index + 1, cells, merged_column_indexes[row_index]) for row_index, cells in rows.items()]


def write_sheets(content: bytes) -> None:
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    rows_by_sheet_name = {
        sheet.name: read_rows(*load_sheet(workbook, content, sheet.name))
        for sheet in workbook.sheets_metadata
        if sheet.visible == SheetVisibleEnum.Visible and sheet.typ == SheetTypeEnum.WorkSheet
    }
    sys.stdout.write(json.dumps(rows_by_sheet_name))


def limit_memory() -> None:
    # macOS rejects this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_READER_MEMORY_BYTES, MAX_READER_MEMORY_BYTES))
        # A core dump would hold the customers' details.
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))


if __name__ == "__main__":
    limit_memory()
    try:
        write_sheets(sys.stdin.buffer.read())
    except PasswordError:
        sys.exit(ExitCode.PASSWORD_PROTECTED)
    except MemoryError:
        sys.exit(ExitCode.TOO_LARGE)
    except CalamineError as error:
        sys.exit(ExitCode.TOO_LARGE if "limit exceeded" in str(error) else ExitCode.UNREADABLE)
    # A damaged file can make Calamine panic, and its `PanicException` is neither exported nor an `Exception`.
    except BaseException:
        sys.exit(ExitCode.UNREADABLE)
