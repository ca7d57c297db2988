import pytest

from scrapline.core.phones import parse_phone
from scrapline.intake.values import parse_single_phone
from scrapline.models import Lead
from tests.factories.lead_imports import HEADER, ROW, build_one_row, get_preview, import_rows
from tests.factories.persistence import load_entity

PHONE = "+919876543210"
BOTH_PHONES = {"phone": PHONE, "second_phone": "+919811122233", "unparsed_phone": ""}


@pytest.mark.parametrize("country_code", ["", "+91 "])
def test_plain_mobile_of_each_series_is_read_as_by_the_phone_library(country_code):
    texts = [f"{country_code}{series}5 43210" for series in range(6000, 10_000)]

    assert [text for text in texts if parse_single_phone(text, "IN") != parse_phone(text, "IN")] == []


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
        ({"Phone": "98765432100"}, {"phone": "invalid_phone"}),
        ({"Phone": "0000000000"}, {"phone": "invalid_phone"}),
        ({"Name": "???? ????"}, {"customer_name": "lost_characters"}),
        ({"Name": "Raju ????"}, {"customer_name": "lost_characters"}),
        (
            {"Address": "??????? ???, ??????", "Remarks": "?? ??? ???"},
            {"address": "lost_characters", "notes": "lost_characters"},
        ),
        ({"Name": "a" * 101}, {"customer_name": "too_long"}),
        ({"Registration": "A1" * 11}, {"registration_number": "too_long"}),
        ({"Fuel": "a" * 2001}, {"fuel": "too_long"}),
    ],
)
async def test_invalid_row_lists_each_of_its_errors(manager_client, cells, expected_errors):
    [row] = (await get_preview(manager_client, build_one_row(cells)))["invalidRows"]

    assert {error["field"]: error["code"] for error in row["errors"]} == expected_errors


@pytest.mark.parametrize(
    ("cells", "expected_values"),
    [
        ({"Phone": "+91 98765-43210"}, {"phone": PHONE}),
        ({"Phone": "९८७६५४३२१०"}, {"phone": PHONE}),
        ({"Phone": "9876543210.0"}, {"phone": PHONE}),
        ({"Phone": "9,87,65,43,210.00"}, {"phone": PHONE, "notes": "", "unparsed_phone": ""}),
        ({"Phone": "\u202a+91 98765 43210\u202c"}, {"phone": PHONE}),
        ({"Phone": "p:+919876543210"}, {"phone": PHONE, "unparsed_phone": ""}),
        ({"Phone": "9876543210/9811122233"}, BOTH_PHONES),
        ({"Phone": "9876543210,9811122233"}, BOTH_PHONES),
        ({"Phone": "9876543210 9811122233"}, BOTH_PHONES),
        (
            {"Phone": "98765 43210 or 98111 22233"},
            BOTH_PHONES | {"unparsed_phone": "98765 43210 or 98111 22233"},
        ),
        ({"Alternate No.": "9811122233"}, BOTH_PHONES),
        ({"Mobile": "+91 98765 43210"}, {"phone": PHONE, "second_phone": None, "unparsed_phone": ""}),
        ({"Phone": "9876543210 (son)"}, {"phone": PHONE, "unparsed_phone": "9876543210 (son)"}),
        ({"Phone": "9876543210/11"}, {"phone": PHONE, "unparsed_phone": "9876543210/11"}),
        ({"Fuel": "PETROL/CNG", "Source": "Walk-In"}, {"fuel": "cng", "source": "walk_in"}),
        ({"Fuel": "डीज़ल", "Year": "03/2008"}, {"fuel": "diesel", "year": 2008}),
        (
            {"Source": "JustDial", "Remarks": "Urgent"},
            {"source": "other", "notes": "Urgent", "unparsed_source": "JustDial"},
        ),
        ({"Remarks": "What price???"}, {"notes": "What price???"}),
        ({"Name": "\x1bAsha\u200b\xa0Rao"}, {"customer_name": "Asha Rao"}),
        ({"Surname": "Rao"}, {"customer_name": "Asha Rao"}),
        ({"Address": "4 Neem Lane, Delhi", "City": "Delhi"}, {"address": "4 Neem Lane, Delhi"}),
        ({"Address": "Rohtak Road", "City": "Rohtak"}, {"address": "Rohtak Road, Rohtak"}),
        ({"Model": "800.0", "PIN": "110018.0"}, {"model": "800", "address": "110018"}),
        ({"Year": "08"}, {"year": None, "unparsed_year": "08"}),
        (
            {"Registration": "not known"},
            {"registration_number": None, "unparsed_registration_number": "not known"},
        ),
        ({"Vehicle Type": "2-Wheeler"}, {"category": "two_wheeler"}),
        ({"Vehicle Type": "Tractor"}, {"category": None, "notes": "Vehicle Type: Tractor"}),
        ({"Quote": "Rs. 1,18,500/-"}, {"quoted_price_paise": 11_850_000}),
        ({"Quote": "₹18500.50"}, {"quoted_price_paise": 1_850_050}),
        ({"Quote": "18.5k"}, {"quoted_price_paise": 1_850_000}),
        ({"Quote": "1.2 lakh"}, {"quoted_price_paise": 12_000_000}),
    ],
)
async def test_cell_is_parsed_or_kept_as_text(manager_client, manager, session, cells, expected_values):
    await import_rows(manager_client, build_one_row(cells), manager)

    lead = await load_entity(session, Lead)
    assert {name: getattr(lead, name) for name in expected_values} == expected_values


@pytest.mark.parametrize("price", ["18.500", "185,50", "18-20k", "32", "9876543210"])
async def test_doubtful_price_is_reported_and_not_guessed(manager_client, price):
    preview = await get_preview(manager_client, build_one_row({"Quoted price": price}))

    assert preview["newRows"][0]["quotedPricePaise"] is None
    assert preview["unrecognizedCells"] == [
        {"field": "quoted_price_paise", "rowCount": 1, "sampleValues": [price]}
    ]


@pytest.mark.parametrize(("first_cell", "expected_count"), [("7", 0), ("7,Asha,9876543210", 1)])
async def test_row_outside_the_matched_columns_is_listed_only_if_it_has_a_phone(
    manager_client, first_cell, expected_count
):
    preview = await get_preview(manager_client, [["S. No.", *HEADER], [first_cell]])

    assert len(preview["invalidRows"]) == expected_count


async def test_corrected_row_is_imported(manager_client, manager, session):
    corrections = [{"rowNumber": 2, "field": "phone", "value": "98765 43210"}]

    await import_rows(manager_client, build_one_row({"Phone": "98765"}), manager, corrections=corrections)

    assert (await load_entity(session, Lead)).phone == PHONE


async def test_invalid_correction_is_listed_with_its_own_value(manager_client):
    corrections = [{"rowNumber": 2, "field": "phone", "value": "123"}]

    preview = await get_preview(manager_client, build_one_row({"Phone": ""}), corrections=corrections)

    assert preview["invalidRows"][0]["errors"] == [
        {"field": "phone", "code": "invalid_phone", "value": "123"}
    ]


async def test_empty_correction_clears_an_optional_field(manager_client):
    corrections = [{"rowNumber": 2, "field": "address", "value": ""}]

    preview = await get_preview(manager_client, build_one_row({"Address": "????"}), corrections=corrections)

    assert preview["newRows"][0]["address"] == ""
