"""Shared by the XLSX exports."""

from datetime import date

from xlsxwriter import Workbook

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class SheetWriter:
    def __init__(self, workbook: Workbook, sheet_name: str) -> None:
        self.sheet = workbook.add_worksheet(sheet_name)
        self.label_format = workbook.add_format({"bold": True})
        self.date_format = workbook.add_format({"num_format": "d mmm yyyy", "align": "left"})
        self.text_format = workbook.add_format({"num_format": "@"})

    def write_label(self, row_index: int, label: str) -> None:
        self.sheet.write_string(row_index, 0, label, self.label_format)

    def write_value(self, row_index: int, column_index: int, value: str | date) -> None:
        if isinstance(value, date):
            self.sheet.write_datetime(row_index, column_index, value, self.date_format)
        else:
            # Unlike write(), write_string() never turns users' text into a formula or a link.
            self.sheet.write_string(row_index, column_index, value, self.text_format)

    def write_parameters(self, parameters: list[tuple[str, str | date]]) -> int:
        """Fill the first rows, and return the row index of the table heading below them."""
        for row_index, (label, value) in enumerate(parameters):
            self.write_label(row_index, label)
            self.write_value(row_index, 1, value)
        return len(parameters) + 1
