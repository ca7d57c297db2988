"""Converts a file to lead candidates. It is CPU-bound, so it needs an `Executor`."""

import hashlib
from uuid import UUID, uuid5

from xlsxwriter.utility import xl_col_to_name

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.intake.cells import clean_cell, read_cells
from scrapline.intake.choices import MAX_TERM_LENGTH, parse_status
from scrapline.intake.file_formats import read_sheets
from scrapline.intake.headers import Column, match_columns
from scrapline.intake.limits import MAX_CORRECTION_LENGTH, MAX_QUOTED_LENGTH
from scrapline.intake.parsed_file import Candidate, ParsedFile, has_required_fields
from scrapline.intake.rows import Locale, RowParser, find_lost_characters
from scrapline.intake.schemas import (
    CellCorrection,
    CellError,
    CellErrorCode,
    ColumnMatch,
    ImportColumn,
    ImportField,
    ImportRow,
    InvalidRow,
    PreviewOptions,
)
from scrapline.intake.tables import Table, build_table, choose_sheet_index
from scrapline.intake.vehicle_keys import build_vehicle_key
from scrapline.leads.service import build_registration_columns
from scrapline.models import LeadStatus


def describe_columns(columns: list[Column]) -> list[ImportColumn]:
    return [
        ImportColumn(
            index=index,
            letter=xl_col_to_name(index),
            header=header[:MAX_QUOTED_LENGTH],
            sample_value=sample_cells[0][:MAX_QUOTED_LENGTH] if sample_cells else "",
        )
        for index, (header, sample_cells) in enumerate(columns)
        if header or sample_cells
    ]


def read_corrected_cells(
    table: Table, matches: list[ColumnMatch], corrections: list[CellCorrection]
) -> dict[int, dict[ImportField, str]]:
    """Return the text of each field, by row number. A row with only a serial number is left out."""
    rows = {row.number: cells for row in table.rows if (cells := read_cells(row, matches)) or row.has_phone()}
    for correction in corrections:
        cells = rows.get(correction.row_number, {})
        cells.pop(correction.field, None)
        if text := clean_cell(correction.value, correction.field):
            cells[correction.field] = text
    return rows


def find_merged_price_rows(
    table: Table, matches: list[ColumnMatch], corrections: list[CellCorrection]
) -> set[int]:
    """Return the numbers of the rows that share one uncorrected price cell, which may be their total."""
    price_field = ImportField.QUOTED_PRICE_PAISE
    price_indexes = {match.column_index for match in matches if match.field == price_field}
    row_numbers = {row.number for row in table.rows if price_indexes.intersection(row.merged_column_indexes)}
    return row_numbers - {
        correction.row_number for correction in corrections if correction.field == price_field
    }


def add_row(
    parsed_file: ParsedFile,
    row_number: int,
    cells: dict[ImportField, str],
    parser: RowParser,
    *,
    has_merged_price: bool,
) -> None:
    """Add the row to the won rows, the invalid rows or the candidates of `parsed_file`."""
    values, unrecognized_cells, error_codes = parser.parse_row(cells)
    error_codes |= find_lost_characters(cells)
    if has_merged_price and values.get(ImportField.QUOTED_PRICE_PAISE):
        error_codes[ImportField.QUOTED_PRICE_PAISE] = CellErrorCode.MERGED_PRICE
    name = cells.get(ImportField.CUSTOMER_NAME, "")[:MAX_QUOTED_LENGTH]
    if (status_text := cells.get(ImportField.STATUS)) and parse_status(status_text) is None:
        parsed_file.unknown_status_counts[status_text[:MAX_TERM_LENGTH]] += 1

    if values.get("status") == LeadStatus.CONVERTED:
        parsed_file.won_rows.append(ImportRow(row_number=row_number, customer_name=name))
    elif error_codes:
        errors = [
            CellError(field=field, code=code, value=cells.get(field, "")[:MAX_CORRECTION_LENGTH])
            for field, code in error_codes.items()
        ]
        parsed_file.invalid_rows.append(InvalidRow(row_number=row_number, customer_name=name, errors=errors))
    else:
        values |= build_registration_columns(
            values["customer_name"], values["registration_number"], make=values["make"], model=values["model"]
        )
        lead_id = uuid5(parsed_file.file_id, f"{parsed_file.sheet_index}:{row_number}")
        candidate = Candidate(lead_id, row_number, values, build_vehicle_key(values), unrecognized_cells)
        parsed_file.candidates.append(candidate)


def parse_file(content: bytes, options: PreviewOptions, locale: Locale) -> ParsedFile:
    sheets = read_sheets(content)
    if not sheets:
        raise InvalidInputError(ErrorCode.IMPORT_EMPTY, "workbook has no visible sheet")
    sheet_index = choose_sheet_index(sheets) if options.sheet_index is None else options.sheet_index
    if sheet_index >= len(sheets):
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, f"sheetIndex={sheet_index} does not exist")
    table = build_table(sheets[sheet_index].rows)
    # With several sheets, the preview must succeed so that the user can choose another.
    if not table.rows and len(sheets) == 1:
        raise InvalidInputError(ErrorCode.IMPORT_EMPTY, "file has no data rows")

    columns = table.list_columns()
    matches = match_columns(columns) if options.matches is None else options.matches
    parsed_file = ParsedFile(
        file_id=UUID(bytes=hashlib.sha256(content).digest()[:16]),
        sheet_names=[sheet.name for sheet in sheets if sheet.name],
        sheet_index=sheet_index,
        columns=describe_columns(columns),
        matches=matches,
        row_count=len(table.rows),
    )
    if has_required_fields(matches):
        parser = RowParser(locale, options, headers=read_cells(table.header, matches))
        merged_price_rows = find_merged_price_rows(table, matches, options.corrections)
        for row_number, cells in read_corrected_cells(table, matches, options.corrections).items():
            add_row(parsed_file, row_number, cells, parser, has_merged_price=row_number in merged_price_rows)
    return parsed_file
