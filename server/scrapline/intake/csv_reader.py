import csv
import io
import re
from collections.abc import Iterator
from itertools import islice

from bs4 import UnicodeDammit

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.intake.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_READ_ROW_COUNT
from scrapline.intake.tables import Sheet, SheetRow, score_header

DELIMITERS = "\t;|,"
# Excel hides a leading "sep=" line, so that line does not count in row numbers.
SEPARATOR_DIRECTIVE = re.compile(r"\Asep=.\r?\n", re.IGNORECASE)


def iterate_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[SheetRow]:
    reader = csv.reader(
        io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield SheetRow(row_number, [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]])
    except csv.Error as csv_error:
        error = InvalidInputError(ErrorCode.IMPORT_MALFORMED_ROW, f"row_number={row_number + 1}: {csv_error}")
        error.response.row_number = row_number + 1
        raise error from csv_error


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Rank by matched headers, then by split rows. `csv.Sniffer` fails on a title above the header."""
    rows = list(islice(iterate_rows(text, delimiter, strict=False), HEADER_SEARCH_ROW_COUNT))
    return max(map(score_header, rows), default=0), sum(len(row.cells) > 1 for row in rows)


def read_csv(content: bytes) -> Sheet:
    text = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup
    if text is None or "\x00" in text:
        raise InvalidInputError(ErrorCode.IMPORT_UNREADABLE, "file is neither text nor a workbook")
    text = SEPARATOR_DIRECTIVE.sub("", text)
    leading_text = text[: csv.field_size_limit()]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(leading_text, candidate))
    # Without `strict`, an unclosed quote would merge the following rows into one cell.
    return Sheet("", list(islice(iterate_rows(text, delimiter, strict=True), MAX_READ_ROW_COUNT)))
