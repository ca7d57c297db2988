import pytest

from tests.factories.lead_imports import HEADER, ROW, get_preview


async def preview_cells(client, cells_by_header):
    cells = {"Name": "Asha", "Phone": "9876543210"} | cells_by_header
    return await get_preview(client, [cells.keys(), cells.values()])


async def test_phone_in_scientific_notation_is_rejected_with_its_row_and_cause(manager_client):
    preview = await get_preview(manager_client, [HEADER, ROW, ["Asha", "9.87654E+09"]])

    expected_error = {"field": "phone", "code": "scientific_notation", "value": "9.87654E+09"}
    assert preview["invalidRows"] == [{"rowNumber": 3, "customerName": "Asha", "errors": [expected_error]}]
    assert preview["newCount"] == 1


@pytest.mark.parametrize(
    ("cells", "expected_errors"),
    [
        ({"Name": "", "Phone": "98765"}, {"customer_name": "missing", "phone": "invalid_phone"}),
        ({"Phone": "N/A"}, {"phone": "missing"}),
        ({"Name": "???? ????"}, {"customer_name": "lost_characters"}),
        ({"Name": "a" * 101}, {"customer_name": "too_long"}),
        ({"Registration": "A1" * 11}, {"registration_number": "too_long"}),
    ],
)
async def test_invalid_row_lists_each_of_its_errors(manager_client, cells, expected_errors):
    [row] = (await preview_cells(manager_client, cells))["invalidRows"]

    assert {error["field"]: error["code"] for error in row["errors"]} == expected_errors


@pytest.mark.parametrize(
    ("cells", "expected_values"),
    [
        ({"Phone": "+91 98765-43210"}, {"phone": "98765 43210"}),
        ({"Phone": "९८७६५४३२१०"}, {"phone": "98765 43210"}),
        ({"Phone": "9876543210.0"}, {"phone": "98765 43210"}),
        ({"Phone": "9,87,65,43,210.00"}, {"phone": "98765 43210", "notes": ""}),
        (
            {"Phone": "9876543210/9811122233"},
            {"phone": "98765 43210", "unparsedPhone": "9876543210/9811122233"},
        ),
        ({"Fuel": "PETROL/CNG", "Source": "Walk-In"}, {"fuel": "cng", "source": "walk_in"}),
        ({"Fuel": "डीज़ल", "Year": "03/2008"}, {"fuel": "diesel", "year": 2008}),
        (
            {"Source": "JustDial", "Remarks": "Urgent"},
            {"source": "other", "notes": "Urgent", "unparsedSource": "JustDial"},
        ),
        ({"Name": "\x1bAsha\u200b\xa0Rao"}, {"customerName": "Asha Rao"}),
        ({"Phone": "\u202a+91 98765 43210\u202c"}, {"phone": "98765 43210"}),
        ({"Year": "08"}, {"year": None, "unparsedYear": "08"}),
        (
            {"Registration": "not known"},
            {"registrationNumber": "", "unparsedRegistrationNumber": "not known"},
        ),
    ],
)
async def test_cell_is_parsed_or_kept_in_the_notes(manager_client, cells, expected_values):
    [row] = (await preview_cells(manager_client, cells))["newRows"]

    assert {name: row[name] for name in expected_values} == expected_values
