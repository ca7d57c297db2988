"""Converts a file to lead candidates. It is CPU-bound, so it needs an `Executor`."""

import hashlib
from itertools import zip_longest
from uuid import UUID, uuid5

from xlsxwriter.utility import xl_col_to_name

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.core.text import normalize_text
from scrapline.intake.csv_reader import read_csv
from scrapline.intake.headers import match_headers
from scrapline.intake.limits import MAX_FILE_BYTES
from scrapline.intake.parsed_file import Candidate, ParsedFile, has_required_fields
from scrapline.intake.rows import MAX_QUOTED_LENGTH, parse_row, read_cells
from scrapline.intake.schemas import ImportColumn, ImportField, InvalidRow, PreviewOptions
from scrapline.intake.tables import Sheet, Table, build_table
from scrapline.intake.xlsx_reader import read_xlsx
from scrapline.leads.search import build_registration_key

ZIP_SIGNATURE = b"PK\x03\x04"
# Both an .xls file and an encrypted .xlsx file are OLE compound files.
COMPOUND_FILE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
VEHICLE_FIELDS = (ImportField.REGISTRATION_NUMBER, ImportField.MAKE, ImportField.MODEL, ImportField.YEAR)


def read_sheet(content: bytes, sheet_index: int | None) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        message = f"size_bytes={len(content)} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}"
        raise InvalidInputError(ErrorCode.REQUEST_TOO_LARGE, message)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        if ENCRYPTED_STREAM_NAME in content:
            raise InvalidInputError(ErrorCode.IMPORT_PASSWORD_PROTECTED, "file is an encrypted workbook")
        raise InvalidInputError(ErrorCode.IMPORT_LEGACY_FORMAT, "file is in the binary Office 97-2003 format")
    return read_xlsx(content, sheet_index) if content.startswith(ZIP_SIGNATURE) else read_csv(content)


def list_columns(table: Table) -> list[ImportColumn]:
    columns = (
        ImportColumn(
            index=index,
            letter=xl_col_to_name(index),
            header=table.header.get_cell(index)[:MAX_QUOTED_LENGTH],
            sample_value=next(filter(None, cells), "")[:MAX_QUOTED_LENGTH],
        )
        for index, (_, *cells) in enumerate(
            zip_longest(table.header.cells, *(row.cells for row in table.rows), fillvalue="")
        )
    )
    return [column for column in columns if column.header or column.sample_value]


def parse_file(content: bytes, options: PreviewOptions, phone_region: str) -> ParsedFile:
    sheet = read_sheet(content, options.sheet_index)
    table = build_table(sheet.rows, phone_region)
    # With several sheets, the preview must succeed so that the user can choose another.
    if not table.rows and len(sheet.workbook_sheet_names) <= 1:
        raise InvalidInputError(ErrorCode.IMPORT_EMPTY, "file has no data rows")
    matches = match_headers(table.header.cells) if options.matches is None else options.matches
    parsed_file = ParsedFile(
        sheet.workbook_sheet_names, sheet.index, list_columns(table), matches, len(table.rows), [], []
    )
    if not has_required_fields(matches):
        return parsed_file

    file_id = UUID(bytes=hashlib.sha256(content).digest()[:16])
    vehicle_matches = [match for match in matches if match.field in VEHICLE_FIELDS]
    for sheet_row in table.rows:
        row = parse_row(sheet_row, matches, phone_region)
        if isinstance(row, InvalidRow):
            parsed_file.invalid_rows.append(row)
            continue
        candidate = Candidate(
            lead_id=uuid5(file_id, f"{sheet.index}:{row.row_number}"),
            row_number=row.row_number,
            phone=row.phone,
            registration_key=build_registration_key(row.registration_number),
            vehicle_key=normalize_text(" ".join(read_cells(sheet_row, vehicle_matches).values())),
            row_json=row.model_dump_json(exclude_defaults=True).encode(),
        )
        parsed_file.candidates.append(candidate)
    return parsed_file
