import sys
from pathlib import Path

import pytest

from tests.factories.lead_imports import HEADER, ROW, build_xlsx, list_importable_rows, post_preview
from tests.factories.workbooks import (
    MergedCell,
    build_edited_xlsx,
    build_ods,
    build_zip,
    convert_to_strict_xlsx,
)
from tests.responses import get_error

XLS_CONTENT = Path(__file__).with_name("register.xls").read_bytes()
LONG_TEXT = "a" * 31_999 + " "
TOO_LARGE = (422, "import_workbook_too_large")

requires_memory_limit = pytest.mark.skipif(sys.platform != "linux", reason="RLIMIT_AS needs Linux")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(XLS_CONTENT, id="xls"),
        pytest.param(build_ods([HEADER, ROW]), id="ods"),
        pytest.param(convert_to_strict_xlsx(build_xlsx([HEADER, ROW])), id="strict"),
    ],
)
async def test_each_workbook_format_is_read(manager_client, content):
    [row] = (await post_preview(manager_client, content)).json()["newRows"]

    assert (row["customerName"], row["phones"]) == ("Ramesh Gupta", ["98765 43210"])


async def test_customer_in_merged_cells_has_each_of_their_vehicles(manager_client):
    def merge_customer_cells(worksheet):
        worksheet.merge_range("A2:A4", "Gupta Transport")
        worksheet.merge_range("B2:B4", 9876543210)

    rows = [HEADER, *(["", "", f"HR55A000{number}"] for number in (1, 2, 3))]

    preview = (await post_preview(manager_client, build_edited_xlsx(rows, merge_customer_cells))).json()

    assert [row["customerName"] for row in list_importable_rows(preview)] == ["Gupta Transport"] * 3


async def test_merged_ods_cells_apply_to_each_of_their_rows(manager_client):
    rows = [
        [*HEADER, "Status"],
        [MergedCell("Gupta Transport", 2), MergedCell("9876543210", 2), "HR55A0001", MergedCell("Lost", 2)],
        [None, None, "HR55A0002", None],
        ["Asha Rani", "9811104401", "HR55A0003", ""],
    ]

    preview = (await post_preview(manager_client, build_ods(rows))).json()

    assert sorted((row["customerName"], row["status"]) for row in list_importable_rows(preview)) == [
        ("Asha Rani", "new"),
        ("Gupta Transport", "lost"),
        ("Gupta Transport", "lost"),
    ]


def build_merged_price_ods():
    customer_cells = ["Gupta Transport", "9876543210"]
    return build_ods(
        [
            [*HEADER, "Price"],
            [*customer_cells, "HR55A0001", MergedCell("90000", 2)],
            [*customer_cells, "HR55A0002", None],
        ]
    )


def build_merged_price_xlsx():
    rows = [
        [*HEADER, "Price"],
        *(["Gupta Transport", "9876543210", f"HR55A000{number}"] for number in (1, 2)),
    ]
    return build_edited_xlsx(rows, lambda worksheet: worksheet.merge_range("D2:D3", 90000))


@pytest.mark.parametrize("build_workbook", [build_merged_price_xlsx, build_merged_price_ods])
async def test_price_merged_across_rows_is_an_error_of_each_row(manager_client, build_workbook):
    preview = (await post_preview(manager_client, build_workbook())).json()

    expected_error = {"field": "quoted_price_paise", "code": "merged_price", "value": "90000"}
    assert [row["errors"] for row in preview["invalidRows"]] == [[expected_error]] * 2


async def test_correction_replaces_or_removes_a_merged_price(manager_client):
    corrections = [
        {"rowNumber": row_number, "field": "quoted_price_paise", "value": value}
        for row_number, value in [(2, "40000"), (3, "")]
    ]

    preview = (await post_preview(manager_client, build_merged_price_xlsx(), corrections=corrections)).json()

    assert [row["quotedPricePaise"] for row in list_importable_rows(preview)] == [4_000_000, None]


async def test_columns_keep_their_letters_after_empty_columns(manager_client):
    response = await post_preview(manager_client, build_xlsx([["", *HEADER], ["", *ROW]]))

    assert [column["letter"] for column in response.json()["columns"]] == ["B", "C", "D"]


async def test_long_shared_string_in_many_cells_is_rejected_before_it_is_copied(manager_client):
    response = await post_preview(manager_client, build_xlsx([HEADER, *[[LONG_TEXT] * 10] * 10_000]))

    assert get_error(response) == TOO_LARGE
    assert "MAX_EXPANDED_BYTES" in response.json()["message"]


@requires_memory_limit
async def test_long_text_in_a_repeated_ods_row_is_rejected(manager_client):
    content = build_ods([[LONG_TEXT] * 10], repeat_count=10_000)

    assert get_error(await post_preview(manager_client, content)) == TOO_LARGE


@requires_memory_limit
@pytest.mark.parametrize("cell_name", ["Z1048576", "XFD1048576"])
async def test_sheet_with_a_distant_cell_is_rejected(manager_client, cell_name):
    content = build_edited_xlsx([HEADER, ROW], lambda worksheet: worksheet.write(cell_name, "x"))

    assert get_error(await post_preview(manager_client, content)) == TOO_LARGE


@pytest.mark.parametrize(
    "content", [XLS_CONTENT[:2000], build_zip({"leads.csv": "Name"})], ids=["xls", "zip"]
)
async def test_damaged_or_unrelated_container_is_unreadable(manager_client, content):
    assert get_error(await post_preview(manager_client, content)) == (422, "import_unreadable")
