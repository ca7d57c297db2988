"""Writes the vehicle register as an XLSX workbook."""

from io import BytesIO

from xlsxwriter import Workbook

from scrapline.audit import styles
from scrapline.audit.formatting import format_term
from scrapline.audit.register_rows import HEADINGS, PAID_HEADING, PRICE_HEADING, WEIGHT_HEADING, RegisterRow
from scrapline.audit.schemas import RegisterQuery
from scrapline.core.files import ExportedFile
from scrapline.core.spreadsheets import XLSX_MEDIA_TYPE, SheetWriter

COLUMN_WIDTH = 22
HEADING_HEIGHT_POINTS = 32
HEADING_STYLE = {
    "bold": True,
    "font_color": styles.WHITE,
    "bg_color": styles.NAVY,
    "text_wrap": True,
    "valign": "top",
}
NUMBER_FORMATS = {WEIGHT_HEADING: "#,##0.0", PRICE_HEADING: "#,##0.00", PAID_HEADING: "#,##0.00"}


def build_register_file(query: RegisterQuery, rows: list[RegisterRow], business_name: str) -> ExportedFile:
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        writer = SheetWriter(workbook, "Vehicle register")
        sheet = writer.sheet
        heading_index = writer.write_parameters(
            [
                ("Vehicle register", business_name),
                ("Date used", format_term(query.date_field)),
                ("From", query.start_date),
                ("To", query.end_date),
            ]
        )
        sheet.set_column(0, len(HEADINGS) - 1, COLUMN_WIDTH)
        sheet.set_row(heading_index, HEADING_HEIGHT_POINTS)
        sheet.write_row(heading_index, 0, HEADINGS, workbook.add_format(HEADING_STYLE))
        sheet.freeze_panes(heading_index + 1, 1)
        sheet.autofilter(heading_index, 0, heading_index + len(rows), len(HEADINGS) - 1)

        number_formats = [
            workbook.add_format({"num_format": NUMBER_FORMATS.get(heading, "0")}) for heading in HEADINGS
        ]
        for row_index, row in enumerate(rows, start=heading_index + 1):
            for column_index, value in enumerate(row):
                if isinstance(value, int | float):
                    sheet.write_number(row_index, column_index, value, number_formats[column_index])
                elif value:
                    writer.write_value(row_index, column_index, value)
    return ExportedFile.from_content(
        output.getvalue(),
        file_name=f"Vehicle-register_{query.start_date}_{query.end_date}.xlsx",
        media_type=XLSX_MEDIA_TYPE,
    )
