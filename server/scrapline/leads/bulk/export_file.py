"""Writes the selected leads as an XLSX workbook."""

from datetime import date, datetime
from enum import StrEnum
from io import BytesIO

from xlsxwriter import Workbook

from scrapline.config import Settings
from scrapline.core.files import ExportedFile
from scrapline.core.phones import format_phone
from scrapline.core.schemas import PAISE_PER_RUPEE
from scrapline.core.spreadsheets import XLSX_MEDIA_TYPE, SheetWriter
from scrapline.leads.bulk.export_rows import COLUMNS_BY_HEADING, PHONE_HEADINGS, QUOTE_HEADING, ExportRow
from scrapline.models import Fuel

COLUMN_WIDTH = 18


def format_cell(heading: str, value: str | int | datetime, settings: Settings) -> str | float | date:
    if isinstance(value, datetime):
        return value.astimezone(settings.business_timezone).date()
    if isinstance(value, int):
        return value / PAISE_PER_RUPEE if heading == QUOTE_HEADING else value
    if isinstance(value, StrEnum):
        return value.upper() if value in (Fuel.CNG, Fuel.LPG) else value.replace("_", " ").capitalize()
    return format_phone(value, settings.phone_region) if heading in PHONE_HEADINGS else value


def build_export_file(rows: list[ExportRow], settings: Settings, today: date) -> ExportedFile:
    output = BytesIO()
    last_column_index = len(COLUMNS_BY_HEADING) - 1
    with Workbook(output, {"in_memory": True}) as workbook:
        writer = SheetWriter(workbook, "Leads")
        writer.sheet.set_column(0, last_column_index, COLUMN_WIDTH)
        writer.sheet.write_row(0, 0, list(COLUMNS_BY_HEADING), writer.label_format)
        writer.sheet.freeze_panes(1, 1)
        writer.sheet.autofilter(0, 0, len(rows), last_column_index)
        for row_index, row in enumerate(rows, start=1):
            for column_index, (heading, value) in enumerate(row.items()):
                cell = "" if value is None else format_cell(heading, value, settings)
                if isinstance(cell, int | float):
                    writer.sheet.write_number(row_index, column_index, cell)
                elif cell:
                    writer.write_value(row_index, column_index, cell)
    return ExportedFile.from_content(
        output.getvalue(), file_name=f"Leads_{today}.xlsx", media_type=XLSX_MEDIA_TYPE
    )
