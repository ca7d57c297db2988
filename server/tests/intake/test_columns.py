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
    header = ["Party Name", "Mobile", "S. No.", "Father Name", "पिता", "Owner", "Alternate Mobile"]

    assert (await get_preview(manager_client, [header, ROW]))["matches"] == NAME_AND_PHONE


async def test_unknown_headers_are_listed_for_the_user_to_match(manager_client):
    preview = await get_preview(manager_client, [["June"], ["Who", "", "Dial"], ["Asha", "", "9876543210"]])

    assert preview["columns"] == [
        {"index": 0, "letter": "A", "header": "Who", "sampleValue": "Asha"},
        {"index": 2, "letter": "C", "header": "Dial", "sampleValue": "9876543210"},
    ]


async def test_chosen_matches_replace_the_automatic_ones(manager_client):
    rows = [["Seller", "Dial", "Name", "Vehicle No"], ["Asha", "9876543210", "Broker", "MPJ 123"]]

    [row] = (await get_preview(manager_client, rows, matches=NAME_AND_PHONE))["newRows"]

    assert (row["customerName"], row["registrationNumber"]) == ("Asha", "")


async def test_file_without_a_header_keeps_its_first_row(manager_client):
    preview = await get_preview(manager_client, [ROW, ["Asha", "9876543211"]], matches=NAME_AND_PHONE)

    assert [row["rowNumber"] for row in preview["newRows"]] == [1, 2]


@pytest.mark.parametrize("matches", [NAME_AND_PHONE * 2, [{"field": "phone", "columnIndex": -1}], "text"])
async def test_invalid_matches_are_rejected(manager_client, matches):
    assert (await get_preview(manager_client, [HEADER, ROW], matches=matches))["code"] == "validation_failed"
