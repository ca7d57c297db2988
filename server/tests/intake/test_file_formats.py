from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from scrapline.intake.limits import MAX_EXPANDED_BYTES, MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.factories.lead_imports import HEADER, ROW, build_csv, build_rows, build_xlsx, post_preview
from tests.responses import get_error

COMPOUND_FILE = bytes.fromhex("d0cf11e0a1b11ae1") + bytes(504)


async def list_new_values(client, content, field_name, **options):
    return [row[field_name] for row in (await post_preview(client, content, **options)).json()["newRows"]]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
async def test_each_of_excels_encodings_gives_the_same_name(manager_client, encoding):
    content = build_csv([HEADER, ["José", "9876543210"]], encoding=encoding)

    assert await list_new_values(manager_client, content, "customerName") == ["José"]


@pytest.mark.parametrize("delimiter", ",;\t|")
async def test_each_delimiter_gives_the_same_address(manager_client, delimiter):
    rows = [["Leads, June"], [*HEADER, "Address"], [*ROW, "B-42, Phase 1; Mayapuri, Delhi"]]

    addresses = await list_new_values(manager_client, build_csv(rows, delimiter=delimiter), "address")

    assert addresses == ["B-42, Phase 1; Mayapuri, Delhi"]


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
async def test_row_numbers_count_titles_and_empty_rows_but_not_line_breaks(manager_client, build_file):
    rows = [
        [],
        ["Gupta Motors", "9811100000"],
        [],
        HEADER,
        ["A\nB", "9876543211"],
        [],
        ["", " "],
        HEADER,
        ROW,
    ]

    assert await list_new_values(manager_client, build_file(rows), "rowNumber") == [5, 9]


async def test_separator_directive_has_no_row_number(manager_client):
    content = b"sep=;\r\n" + build_csv([HEADER, ROW], delimiter=";")

    assert await list_new_values(manager_client, content, "rowNumber") == [2]


@pytest.mark.parametrize("phone", [9876543210, 919876543210, 9876543210.0])
async def test_phone_stored_as_a_number_keeps_its_digits(manager_client, phone):
    assert await list_new_values(manager_client, build_xlsx([HEADER, ["A", phone]]), "phones") == [
        ["98765 43210"]
    ]


async def test_date_cell_gives_its_year(manager_client):
    content = build_xlsx([[*HEADER, "Mfg. Date"], [*ROW, date(2008, 3, 1)]])

    assert await list_new_values(manager_client, content, "year") == [2008]


@pytest.mark.parametrize(("sheet_index", "expected_names"), [(None, ["May"]), (2, ["June"]), (3, [])])
async def test_first_sheet_with_a_header_is_read_unless_another_is_chosen(
    manager_client, sheet_index, expected_names
):
    content = build_xlsx([["Summary"]], [HEADER, ["May", 9876543210]], [HEADER, ["June", 9876543211]], [])

    assert (
        await list_new_values(manager_client, content, "customerName", sheetIndex=sheet_index)
        == expected_names
    )


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "import_empty", id="empty"),
        pytest.param(build_csv([HEADER]), "import_empty", id="header only"),
        pytest.param(COMPOUND_FILE + "Workbook".encode("utf-16-le"), "import_unreadable", id="damaged xls"),
        pytest.param(
            COMPOUND_FILE + "EncryptedPackage".encode("utf-16-le"),
            "import_password_protected",
            id="encrypted",
        ),
        pytest.param(build_xlsx([HEADER, ROW])[:2000], "import_unreadable", id="truncated"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "import_unreadable", id="image"),
    ],
)
async def test_unusable_file_is_rejected_with_its_cause(manager_client, content, expected_code):
    assert get_error(await post_preview(manager_client, content)) == (422, expected_code)


@pytest.mark.parametrize(
    ("content", "expected_format_name"),
    [
        (b"BEGIN:VCARD\nVERSION:3.0\nN:Verma;Asha;;;\nTEL:+919876543210\nEND:VCARD\n", "vCard"),
        ("BEGIN:VCARD\nEND:VCARD\n".encode("utf-16"), "vCard"),
        (b"%PDF-1.7\n", "PDF"),
        (b"\n<table><tr><td>Name</td></tr></table>", "HTML"),
        (b'[{"name": "Asha", "phone": "9876543210"}]', "JSON"),
    ],
)
async def test_file_that_is_no_spreadsheet_is_rejected_with_its_format(
    manager_client, content, expected_format_name
):
    error = (await post_preview(manager_client, content)).json()

    assert (error["code"], error["formatName"]) == ("import_unsupported_format", expected_format_name)


async def test_unclosed_quote_is_rejected_with_its_row_number(manager_client):
    response = await post_preview(manager_client, b'Name,Phone\nA,9876543210\n"B,9876543211\nC,9876543212\n')

    assert (response.json()["code"], response.json()["rowNumber"]) == ("import_malformed_row", 3)


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
async def test_one_row_over_the_limit_is_rejected(manager_client, build_file):
    response = await post_preview(manager_client, build_file(build_rows(MAX_ROW_COUNT + 1)))

    assert get_error(response) == (422, "import_too_many_rows")


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
async def test_file_over_the_size_limit_is_rejected(manager_client, size_bytes):
    assert (await post_preview(manager_client, b"a" * size_bytes)).json()["code"] == "request_too_large"


async def test_workbook_that_expands_past_the_limit_is_rejected(manager_client):
    output = BytesIO(build_xlsx([HEADER, ROW]))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", b" " * MAX_EXPANDED_BYTES)

    assert get_error(await post_preview(manager_client, output.getvalue())) == (
        422,
        "import_workbook_too_large",
    )
