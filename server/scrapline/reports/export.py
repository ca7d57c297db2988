"""Writes a report's result as an XLSX workbook."""

from datetime import date
from io import BytesIO

from xlsxwriter import Workbook

from scrapline.core.files import ExportedFile, build_file_stem
from scrapline.core.schemas import PAISE_PER_RUPEE
from scrapline.core.spreadsheets import XLSX_MEDIA_TYPE, SheetWriter
from scrapline.reports.labels import format_label
from scrapline.reports.lost_reasons import SUGGESTION_TEXTS
from scrapline.reports.metrics import MetricUnit
from scrapline.reports.schemas import NamedReport, ReportGroup, ReportResult

COLUMN_WIDTH = 22
EMPTY_VALUE_TEXT = "—"

NUMBER_FORMATS = {
    MetricUnit.ITEMS: "#,##0",
    MetricUnit.RATIO: "0%",
    MetricUnit.KILOGRAMS: "#,##0.0",
    MetricUnit.DAYS: "0.0",
    MetricUnit.PAISE: "#,##0.00",
}


def get_group_label(group: ReportGroup) -> str | date:
    if group.period:
        return group.period.start_date
    if group.lost_reason:
        return "No reason" if group.lost_reason == "none" else SUGGESTION_TEXTS[group.lost_reason][0]
    if group.category == "none":
        return "No category"
    if enum_value := group.source or group.stage or group.category:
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
        writer = SheetWriter(workbook, "Report")
        sheet = writer.sheet
        sheet.set_column(0, len(result.columns), COLUMN_WIDTH)
        heading_format = workbook.add_format({"bold": True, "align": "right"})

        heading_index = writer.write_parameters(list_parameters(report, result))
        total_index = heading_index + len(result.groups) + 1
        writer.write_label(heading_index, format_label(report.group_by))
        for row_index, group in enumerate(result.groups, start=heading_index + 1):
            writer.write_value(row_index, 0, get_group_label(group))
        writer.write_label(total_index, "Total")

        for column_index, column in enumerate(result.columns, start=1):
            style = {"num_format": NUMBER_FORMATS[column.unit], "align": "right"}
            *cells, total_cell = (
                get_cell_value(value, column.unit) for value in [*column.values, column.total]
            )
            sheet.write_string(heading_index, column_index, format_label(column.metric), heading_format)
            sheet.write_column(heading_index + 1, column_index, cells, workbook.add_format(style))
            sheet.write(total_index, column_index, total_cell, workbook.add_format({**style, "bold": True}))
    return output.getvalue()


def build_report_file(report: NamedReport, result: ReportResult) -> ExportedFile:
    file_stem = build_file_stem(report.name, default="Report")
    return ExportedFile.from_content(
        build_workbook(report, result),
        file_name=f"{file_stem}_{report.start_date}_{report.end_date}.xlsx",
        media_type=XLSX_MEDIA_TYPE,
    )
