"""Writes a report's result as an XLSX workbook."""

import unicodedata
from base64 import b64encode
from datetime import date
from io import BytesIO

from xlsxwriter import Workbook

from scrapline.models import Grouping, LeadSource
from scrapline.reports.metrics import Metric, MetricUnit
from scrapline.reports.schemas import NamedReport, ReportFile, ReportGroup, ReportResult

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# At 4 bytes a character, the name and its dates stay under the file systems' limit of 255 bytes.
MAX_FILE_STEM_LENGTH = 50
COLUMN_WIDTH = 22
EMPTY_VALUE_TEXT = "—"
PAISE_PER_RUPEE = 100

NUMBER_FORMATS = {
    MetricUnit.ITEMS: "#,##0",
    MetricUnit.RATIO: "0%",
    MetricUnit.KILOGRAMS: "#,##0.0",
    MetricUnit.DAYS: "0.0",
    MetricUnit.PAISE: "#,##0.00",
}
IRREGULAR_LABELS: dict[str, str] = {
    Grouping.WEEK: "Week from",
    Grouping.MONTH: "Month from",
    LeadSource.WALK_IN: "Walk-in",
    Metric.AMOUNT_PAID: "Amount paid (₹)",
    Metric.ON_TIME_SHARE: "Tasks on time",
    Metric.WEIGHT_RECEIVED: "Weight received (kg)",
}


def format_label(enum_value: str) -> str:
    return IRREGULAR_LABELS.get(enum_value, enum_value.replace("_", " ").capitalize())


def get_group_label(group: ReportGroup) -> str | date:
    if group.period:
        return group.period.start_date
    if enum_value := group.source or group.stage:
        return format_label(enum_value)
    return group.name or "No department"


def get_cell_value(value: float | None, unit: MetricUnit) -> float | str:
    if value is None:
        return EMPTY_VALUE_TEXT
    return value / PAISE_PER_RUPEE if unit == MetricUnit.PAISE else value


def list_parameters(report: NamedReport, result: ReportResult) -> list[tuple[str, str | date]]:
    filters = report.filters
    parameters: dict[str, str | date | None] = {
        "Report": report.name,
        "From": report.start_date,
        "To": report.end_date,
        "Owner": result.owner_name,
        "Department": result.department_name,
        "Source": filters.source and format_label(filters.source),
        "Stage": filters.stage and format_label(filters.stage),
    }
    return [(label, value) for label, value in parameters.items() if value]


def build_workbook(report: NamedReport, result: ReportResult) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet("Report")
        sheet.set_column(0, len(result.columns), COLUMN_WIDTH)
        label_format = workbook.add_format({"bold": True})
        heading_format = workbook.add_format({"bold": True, "align": "right"})
        date_format = workbook.add_format({"num_format": "d mmm yyyy", "align": "left"})
        text_format = workbook.add_format({"num_format": "@"})

        def write_label(row_index: int, column_index: int, label: str | date) -> None:
            if isinstance(label, date):
                sheet.write_datetime(row_index, column_index, label, date_format)
            else:
                # Unlike write(), write_string() never turns users' text into a formula or a link.
                sheet.write_string(row_index, column_index, label, text_format)

        parameters = list_parameters(report, result)
        for row_index, (label, value) in enumerate(parameters):
            sheet.write_string(row_index, 0, label, label_format)
            write_label(row_index, 1, value)

        heading_index = len(parameters) + 1
        total_index = heading_index + len(result.groups) + 1
        sheet.write_string(heading_index, 0, format_label(report.group_by), label_format)
        for row_index, group in enumerate(result.groups, start=heading_index + 1):
            write_label(row_index, 0, get_group_label(group))
        sheet.write_string(total_index, 0, "Total", label_format)

        for column_index, column in enumerate(result.columns, start=1):
            style = {"num_format": NUMBER_FORMATS[column.unit], "align": "right"}
            *cells, total_cell = (
                get_cell_value(value, column.unit) for value in [*column.values, column.total]
            )
            sheet.write_string(heading_index, column_index, format_label(column.metric), heading_format)
            sheet.write_column(heading_index + 1, column_index, cells, workbook.add_format(style))
            sheet.write(total_index, column_index, total_cell, workbook.add_format({**style, "bold": True}))
    return output.getvalue()


def build_file_name(report: NamedReport) -> str:
    # Combining marks (M) are the vowel signs of Indian scripts.
    characters = (
        character if unicodedata.category(character)[0] in "LMN" else " " for character in report.name
    )
    words = "".join(characters)[:MAX_FILE_STEM_LENGTH].split() or ["Report"]
    return f"{'-'.join(words)}_{report.start_date}_{report.end_date}.xlsx"


def build_report_file(report: NamedReport, result: ReportResult) -> ReportFile:
    return ReportFile(
        file_name=build_file_name(report),
        media_type=XLSX_MEDIA_TYPE,
        content_base64=b64encode(build_workbook(report, result)).decode(),
    )
