"""Workbooks that XlsxWriter's rows alone cannot describe."""

from io import BytesIO
from typing import NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile

from xlsxwriter import Workbook

STRICT_NAMESPACES = {
    b"schemas.openxmlformats.org/spreadsheetml/2006/main": b"purl.oclc.org/ooxml/spreadsheetml/main",
    b"schemas.openxmlformats.org/officeDocument/2006": b"purl.oclc.org/ooxml/officeDocument",
}


def build_zip(contents_by_name):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_edited_xlsx(rows, edit_worksheet):
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        worksheet = workbook.add_worksheet()
        for row_index, row in enumerate(rows):
            worksheet.write_row(row_index, 0, row)
        edit_worksheet(worksheet)
    return output.getvalue()


def convert_to_strict_xlsx(content):
    with ZipFile(BytesIO(content)) as archive:
        parts = {name: archive.read(name) for name in archive.namelist()}
    for namespace, strict_namespace in STRICT_NAMESPACES.items():
        parts = {name: part.replace(namespace, strict_namespace) for name, part in parts.items()}
    return build_zip(parts)


class MergedCell(NamedTuple):
    text: str
    row_count: int


def build_ods_cell(cell):
    """Return the XML of a text, of a `MergedCell`, or of None as a cell that a merged cell covers."""
    if cell is None:
        return "<table:covered-table-cell/>"
    is_merged = isinstance(cell, MergedCell)
    span = f' table:number-rows-spanned="{cell.row_count}"' if is_merged else ""
    text = cell.text if is_merged else cell
    return f'<table:table-cell office:value-type="string"{span}><text:p>{text}</text:p></table:table-cell>'


def build_ods(rows, repeat_count=1):
    rows_xml = "".join(
        f'<table:table-row table:number-rows-repeated="{repeat_count}">'
        + "".join(map(build_ods_cell, row))
        + "</table:table-row>"
        for row in rows
    )
    return build_zip(
        {
            "mimetype": "application/vnd.oasis.opendocument.spreadsheet",
            "META-INF/manifest.xml": "<manifest:manifest/>",
            "content.xml": "<office:document-content><office:body><office:spreadsheet>"
            f'<table:table table:name="Leads">{rows_xml}</table:table>'
            "</office:spreadsheet></office:body></office:document-content>",
        }
    )
