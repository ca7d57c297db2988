"""Writes the mass-flow worksheet as an XLSX workbook. Every weight is in kg."""

from collections.abc import Iterator, Sequence
from datetime import date
from io import BytesIO
from zoneinfo import ZoneInfo

from xlsxwriter import Workbook

from scrapline.core.files import ExportedFile
from scrapline.core.schemas import GRAMS_PER_KG
from scrapline.core.spreadsheets import XLSX_MEDIA_TYPE, SheetWriter
from scrapline.materials.schemas import MaterialEntryDetail, MaterialSummary, StockFlow
from scrapline.reports.labels import format_label

DISCLAIMER = "The business's own record. It is not an official form."
LABEL_COLUMN_WIDTH = 30
COLUMN_WIDTH = 20
KG_FORMAT = "#,##0.000;[Red]-#,##0.000"
FLOW_HEADINGS = {
    "opening_grams": "Opening stock (kg)",
    "recovered_grams": "Recovered (kg)",
    "adjusted_grams": "Adjusted (kg)",
    "sent_grams": "Sent (kg)",
    "closing_grams": "Closing stock (kg)",
}
ENTRY_HEADINGS = [
    "Date",
    "Entry",
    "Vehicle",
    "Recycler",
    "Authorisation no.",
    "Slip photo",
    "Material",
    "Entered weight (kg)",
    "Change in stock (kg)",
    "Note or reason",
    "Recorded by",
    "Recorded on",
    "Voided by",
    "Voided on",
    "Void reason",
]

# A float is a weight, and an int is a count.
Cell = str | date | int | float | None


class TableWriter(SheetWriter):
    """Appends rows to a sheet."""

    def __init__(self, workbook: Workbook, sheet_name: str) -> None:
        super().__init__(workbook, sheet_name)
        self.row_count = 0
        self.kg_format = workbook.add_format({"num_format": KG_FORMAT})
        self.heading_format = workbook.add_format({"bold": True, "bottom": 1})

    def append_headings(self, headings: Sequence[str]) -> None:
        self.sheet.write_row(self.row_count, 0, headings, self.heading_format)
        self.row_count += 1

    def append_row(self, *cells: Cell) -> None:
        for column_index, cell in enumerate(cells):
            if isinstance(cell, float):
                self.sheet.write_number(self.row_count, column_index, cell, self.kg_format)
            elif isinstance(cell, int):
                self.sheet.write_number(self.row_count, column_index, cell)
            elif cell:
                self.write_value(self.row_count, column_index, cell)
        self.row_count += 1


def list_warnings(summary: MaterialSummary) -> Iterator[str]:
    if summary.unaccounted_grams < 0:
        yield "More was recovered than the dismantled vehicles weighed."
    for material in summary.overdrawn_materials:
        yield f"{format_label(material)}: more was sent out than was in stock."


def list_flow_cells(flow: StockFlow) -> list[float]:
    return [getattr(flow, field_name) / GRAMS_PER_KG for field_name in FLOW_HEADINGS]


def write_summary_sheet(workbook: Workbook, summary: MaterialSummary, business_name: str) -> None:
    writer = TableWriter(workbook, "Mass flow")
    writer.sheet.set_column(0, 0, LABEL_COLUMN_WIDTH)
    writer.sheet.set_column(1, len(FLOW_HEADINGS), COLUMN_WIDTH)
    writer.row_count = writer.write_parameters(
        [
            ("Mass-flow worksheet", business_name),
            ("From", summary.range.start_date),
            ("To", summary.range.end_date),
            ("Note", DISCLAIMER),
            *(("Warning", warning) for warning in list_warnings(summary)),
        ]
    )

    writer.append_headings(["Category", "Vehicles dismantled", "Input weight (kg)"])
    for row in summary.categories:
        writer.append_row(format_label(row.category or "no_category"), row.vehicle_count, row.input_weight_kg)
    writer.append_row("All vehicles", summary.vehicle_count, summary.input_weight_kg)
    writer.append_row()

    writer.append_headings(["Balance", "Weight (kg)"])
    writer.append_row("Input", summary.input_weight_kg)
    writer.append_row("Recovered", summary.totals.recovered_grams / GRAMS_PER_KG)
    writer.append_row("Not accounted for", summary.unaccounted_grams / GRAMS_PER_KG)
    writer.append_row()

    writer.append_headings(["Material", *FLOW_HEADINGS.values()])
    for flow in summary.materials:
        writer.append_row(format_label(flow.material), *list_flow_cells(flow))
    writer.append_row("All materials", *list_flow_cells(summary.totals))


def write_entries_sheet(workbook: Workbook, entries: list[MaterialEntryDetail], timezone: ZoneInfo) -> None:
    """Write a row per entry and material. A voided entry is listed, with no change in stock."""
    writer = TableWriter(workbook, "Entries")
    writer.sheet.set_column(0, len(ENTRY_HEADINGS) - 1, COLUMN_WIDTH)
    writer.sheet.freeze_panes(1, 1)
    writer.append_headings(ENTRY_HEADINGS)
    for entry in entries:
        for weight in entry.weights:
            writer.append_row(
                entry.occurred_at.astimezone(timezone).date(),
                format_label(entry.kind),
                entry.registration_number,
                entry.recycler_name,
                entry.recycler_authorization_no,
                "Yes" if entry.slip_media_id else None,
                format_label(weight.material),
                weight.weight_grams / GRAMS_PER_KG,
                0.0 if entry.voided_at else weight.change_grams / GRAMS_PER_KG,
                entry.note,
                entry.recorder_name,
                entry.received_at.astimezone(timezone).date(),
                entry.voider_name,
                entry.voided_at and entry.voided_at.astimezone(timezone).date(),
                entry.void_reason,
            )
    writer.sheet.autofilter(0, 0, writer.row_count - 1, len(ENTRY_HEADINGS) - 1)


def build_mass_flow_file(
    summary: MaterialSummary, entries: list[MaterialEntryDetail], business_name: str, timezone: ZoneInfo
) -> ExportedFile:
    output = BytesIO()
    # Five years have over 100,000 rows, so each row is flushed to a temporary file once it is complete.
    with Workbook(output, {"constant_memory": True}) as workbook:
        write_summary_sheet(workbook, summary, business_name)
        write_entries_sheet(workbook, entries, timezone)
    return ExportedFile.from_content(
        output.getvalue(),
        file_name=f"Mass-flow-worksheet_{summary.range.start_date}_{summary.range.end_date}.xlsx",
        media_type=XLSX_MEDIA_TYPE,
    )
