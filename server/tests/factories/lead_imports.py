import csv
import json
from io import BytesIO, StringIO

from xlsxwriter import Workbook

HEADER = ["Name", "Phone", "Registration"]
ROW = ["Ramesh Gupta", "9876543210", "DL 1C AA 1111"]


def build_csv(rows, *, delimiter=",", encoding="utf-8"):
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def build_xlsx(*sheets):
    output = BytesIO()
    with Workbook(output, {"in_memory": True, "default_date_format": "dd/mm/yyyy"}) as workbook:
        for rows in sheets:
            worksheet = workbook.add_worksheet()
            for row_index, row in enumerate(rows):
                worksheet.write_row(row_index, 0, row)
    return output.getvalue()


def build_rows(row_count, first_phone=9_100_000_000):
    return [HEADER, *([f"Customer {index}", first_phone + index] for index in range(row_count))]


async def post_preview(client, content, **options):
    return await client.post(
        "/lead-imports/preview", files={"file": content}, data={"options": json.dumps(options)}
    )


async def get_preview(client, rows, **options):
    return (await post_preview(client, build_csv(rows), **options)).json()


async def post_import(client, content, *owners, **options):
    options_json = json.dumps({"ownerIds": [str(owner.id) for owner in owners]} | options)
    return await client.post("/lead-imports", files={"file": content}, data={"options": options_json})


def build_one_row(cells_by_header):
    cells = {"Name": "Asha", "Phone": "9876543210"} | cells_by_header
    return [list(cells), list(cells.values())]


async def import_rows(client, rows, *owners, **options):
    return (await post_import(client, build_csv(rows), *owners, **options)).raise_for_status().json()


def list_importable_rows(preview):
    """Return the rows that an import without `duplicateChoices` would add."""
    duplicates = preview["duplicateRows"]
    return preview["newRows"] + [
        duplicate["row"] for duplicate in duplicates if not duplicate["isSameVehicle"]
    ]
