import pytest

from tests.factories.lead_imports import HEADER, ROW, get_preview

NAME_AND_PHONE = [{"field": "customer_name", "columnIndex": 0}, {"field": "phone", "columnIndex": 1}]


@pytest.mark.parametrize(
    "header",
    [
        ["Party Name", "Mobile No.", "Vehicle No"],
        ["CUSTOMER_NAME", " contact number ", "Regn. No."],
        ["Name *", "Mob. No (10 digits)", "Gaadi No"],
        ["ग्राहक का नाम", "मोबाइल नं.", "गाड़ी नंबर"],
        ["नाम", "फ़ोन", "वाहन संख्या"],
        ["Name / नाम", "Mobile/WhatsApp No", "Vehicle No / गाड़ी नंबर"],
    ],
)
async def test_common_header_variants_match(manager_client, header):
    preview = await get_preview(manager_client, [header, ROW])

    assert preview["matches"] == [*NAME_AND_PHONE, {"field": "registration_number", "columnIndex": 2}]


async def test_similar_headers_do_not_match(manager_client):
    header = ["Party Name", "Mobile", "S. No.", "Father Name", "पिता", "Owner", "Driver Mobile"]
    row = ["Asha", "9876543210", "1", "Om", "ओम", "Neha", "9811122233"]

    assert (await get_preview(manager_client, [header, row]))["matches"] == NAME_AND_PHONE


async def test_unknown_headers_are_listed_for_the_user_to_match(manager_client):
    preview = await get_preview(manager_client, [["June"], ["Who", "", "Dial"], ["Asha", "", "9876543210"]])

    assert preview["columns"] == [
        {"index": 0, "letter": "A", "header": "Who", "sampleValue": "Asha"},
        {"index": 2, "letter": "C", "header": "Dial", "sampleValue": "9876543210"},
    ]


async def test_chosen_matches_replace_the_automatic_ones(manager_client):
    rows = [["Seller", "Dial", "Name", "Vehicle No"], ["Asha", "9876543210", "Broker", "MPJ 123"]]

    [row] = (await get_preview(manager_client, rows, matches=NAME_AND_PHONE))["newRows"]

    assert (row["customerName"], row["registrationNumber"]) == ("Asha", None)


async def test_file_without_a_header_keeps_its_first_row(manager_client):
    preview = await get_preview(manager_client, [ROW, ["Asha", "9876543211"]], matches=NAME_AND_PHONE)

    assert [row["rowNumber"] for row in preview["newRows"]] == [1, 2]


@pytest.mark.parametrize("matches", [NAME_AND_PHONE * 2, [{"field": "phone", "columnIndex": -1}], "text"])
async def test_invalid_matches_are_rejected(manager_client, matches):
    assert (await get_preview(manager_client, [HEADER, ROW], matches=matches))["code"] == "validation_failed"


@pytest.mark.parametrize(
    ("header", "cell", "expected_fields"),
    [
        ("Model", "2004", ["year"]),
        ("Model", "800", ["model"]),
        ("Vehicle", "DL 1C AA 1111", ["registration_number"]),
        ("Vehicle", "Santro 2006", ["model"]),
        ("Type", "Scooter", ["category"]),
        ("Type", "Hot", []),
        ("Rate", "18000", ["quoted_price_paise"]),
        ("Rate", "18.500,5", ["quoted_price_paise"]),
        ("Rate", "32", []),
        ("WhatsApp", "9811122233", ["phone"]),
        ("WhatsApp", "Yes", []),
        ("Company", "Das Traders", []),
    ],
)
async def test_header_with_several_meanings_is_matched_by_its_cells(
    manager_client, header, cell, expected_fields
):
    preview = await get_preview(manager_client, [["Name", "Mobile", header], ["Asha", "9876543210", cell]])

    assert [match["field"] for match in preview["matches"] if match["columnIndex"] == 2] == expected_fields


async def test_more_specific_header_is_preferred(manager_client):
    rows = [["Name", "Customer Name", "Mobile"], ["Broker", "Asha", "9876543210"]]

    [row] = (await get_preview(manager_client, rows))["newRows"]

    assert row["customerName"] == "Asha"


async def test_filled_column_is_preferred_to_an_empty_one(manager_client):
    rows = [[*HEADER, "Business Street", "Home Street"], [*ROW, "", "4 Neem Lane"]]

    [row] = (await get_preview(manager_client, rows))["newRows"]

    assert row["address"] == "4 Neem Lane"


async def test_data_row_with_header_words_is_not_the_header(manager_client):
    rows = [ROW, ["Asha", "9876543211", "Car", "Phone"]]

    assert (await get_preview(manager_client, rows, matches=NAME_AND_PHONE))["newCount"] == 2


async def test_several_columns_for_a_single_value_are_rejected(manager_client):
    matches = [{"field": "year", "columnIndex": index} for index in (0, 1)]

    assert (await get_preview(manager_client, [HEADER, ROW], matches=matches))["code"] == "validation_failed"
