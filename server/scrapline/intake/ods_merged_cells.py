"""Finds the cells of an .ods workbook that are merged across rows, which Calamine does not report."""

from collections import defaultdict
from functools import cache
from io import BytesIO
from xml.parsers import expat
from zipfile import ZipFile

from scrapline.intake.limits import MAX_COLUMN_COUNT

# The row and column index of the first cell, and those of the last cell.
CellRange = tuple[tuple[int, int], tuple[int, int]]

CONTENT_ENTRY_NAME = "content.xml"
ROW_SPAN_ATTRIBUTE = "table:number-rows-spanned"


class MergedRangeCollector:
    """Matches tags by their usual prefix, as Calamine does, so that both count the same rows and cells."""

    def __init__(self) -> None:
        self.ranges_by_sheet_name: dict[str, list[CellRange]] = defaultdict(list)
        self.sheet_name = ""
        self.row_index = self.row_count = self.column_count = 0

    def handle_start_tag(self, tag: str, attributes: dict[str, str]) -> None:
        if tag == "table:table":
            self.sheet_name, self.row_count = attributes.get("table:name", ""), 0
        elif tag == "table:table-row":
            self.row_index, self.column_count = self.row_count, 0
            self.row_count += int(attributes.get("table:number-rows-repeated", 1))
        elif tag in ("table:table-cell", "table:covered-table-cell"):
            self.add_cells(attributes)

    def add_cells(self, attributes: dict[str, str]) -> None:
        first_column_index = self.column_count
        self.column_count += int(attributes.get("table:number-columns-repeated", 1))
        last_row_index = self.row_index + int(attributes.get(ROW_SPAN_ATTRIBUTE, 1)) - 1
        if last_row_index > self.row_index:
            self.ranges_by_sheet_name[self.sheet_name] += [
                ((self.row_index, column_index), (last_row_index, column_index))
                for column_index in range(first_column_index, min(self.column_count, MAX_COLUMN_COUNT))
            ]


@cache
def find_merged_ranges(content: bytes) -> dict[str, list[CellRange]]:
    """Return the ranges by sheet name. A zipped workbook of another format has none."""
    with ZipFile(BytesIO(content)) as archive:
        xml = archive.read(CONTENT_ENTRY_NAME) if CONTENT_ENTRY_NAME in archive.namelist() else b""
    collector = MergedRangeCollector()
    if ROW_SPAN_ATTRIBUTE.encode() in xml:
        parser = expat.ParserCreate()
        parser.StartElementHandler = collector.handle_start_tag
        parser.Parse(xml, True)
    return collector.ranges_by_sheet_name
