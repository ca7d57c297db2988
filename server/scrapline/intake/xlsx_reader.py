from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from datetime import date
from io import BytesIO
from itertools import compress, count
from zipfile import ZipFile

from openpyxl import load_workbook

from scrapline.core.errors import ApiError, ErrorCode, InvalidInputError
from scrapline.intake.limits import MAX_COLUMN_COUNT, MAX_EXPANDED_BYTES
from scrapline.intake.tables import Sheet, SheetRow, find_known_header, read_limited_rows

EXCEL_ROW_COUNT = 1_048_576


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float):
        # Excel keeps 15 significant digits. This format writes a whole number without ".0".
        return f"{value:.15g}"
    if isinstance(value, date):
        return f"{value:%d %b %Y}"
    # openpyxl leaves Excel's escape for a carriage return in the text.
    return str(value).replace("_x000D_", "").strip()


def iterate_rows(value_rows: Iterable[Sequence[object]]) -> Iterator[SheetRow]:
    for row_number, values in enumerate(value_rows, start=1):
        column_count = max(compress(count(1), values), default=0)
        if any(cells := [format_cell(value) for value in values[:column_count]]):
            yield SheetRow(row_number, cells)


def require_expanded_size(content: bytes) -> None:
    # The declared sizes bound the expansion, because zipfile reads no more than an entry declares.
    with ZipFile(BytesIO(content)) as archive:
        expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    if expanded_bytes > MAX_EXPANDED_BYTES:
        message = f"expanded_bytes={expanded_bytes} exceeds MAX_EXPANDED_BYTES={MAX_EXPANDED_BYTES}"
        raise InvalidInputError(ErrorCode.IMPORT_WORKBOOK_TOO_LARGE, message)


def read_worksheet(content: bytes, sheet_index: int | None) -> Sheet:
    with closing(
        load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    ) as workbook:
        worksheets = [worksheet for worksheet in workbook.worksheets if worksheet.sheet_state == "visible"]
        indexes = range(len(worksheets))

        def open_rows(index: int) -> Iterator[SheetRow]:
            # Explicit bounds override the stored dimensions, which some programs write incorrectly.
            return iterate_rows(
                worksheets[index].iter_rows(
                    max_row=EXCEL_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True
                )
            )

        def score_sheet(index: int) -> tuple[bool, bool]:
            return find_known_header(open_rows(index)) is not None, any(open_rows(index))

        if sheet_index is None:
            sheet_index = max(indexes, key=score_sheet)
        elif sheet_index not in indexes:
            raise InvalidInputError(ErrorCode.VALIDATION_FAILED, f"sheetIndex={sheet_index} does not exist")
        sheet_names = [worksheet.title for worksheet in worksheets]
        return Sheet(read_limited_rows(open_rows(sheet_index)), sheet_index, sheet_names)


def read_xlsx(content: bytes, sheet_index: int | None) -> Sheet:
    """Read the sheet at `sheet_index`, or by default the first visible sheet that has a known header."""
    try:
        require_expanded_size(content)
        return read_worksheet(content, sheet_index)
    except ApiError:
        raise
    # openpyxl has no base exception: a corrupt file raises ZIP, zlib, XML, key, type or value errors.
    except Exception as error:
        message = f"file is not a valid XLSX workbook: {type(error).__name__}"
        raise InvalidInputError(ErrorCode.IMPORT_UNREADABLE, message) from error
