"""The headers imitate those that each program exports."""

import pytest

from tests.factories.lead_imports import build_csv, get_preview, post_preview

META_ROWS = [
    ["id", "created_time", "ad_name", "form_name", "platform", "full_name", "phone_number", "city"],
    ["l:1", "2026-06-01T23:40:00-07:00", "Old car", "Scrap", "fb", "Asha Verma", "p:+919876543210", "Delhi"],
    ["l:2", "2026-06-03T12:40:00+05:30", "Old car", "Scrap", "ig", "ओम राव", "p:+919876543211", "Noida"],
]
ZOHO_ROWS = [
    ["Lead Owner", "First Name", "Last Name", "Company", "Phone", "Mobile", "Street", "City", "Zip Code"],
    [
        "Priya",
        "Asha",
        "Verma",
        "Verma Mills",
        "011 2345 6702",
        "9876543210",
        "4 Neem Lane",
        "Delhi",
        "110018",
    ],
    ["Priya", "Om", "Rao", "Rao Travels", "9876543211", "", "", "Noida", ""],
    ["Priya", "", "Sethi", "Self", "", "9876543212", "", "", ""],
]
GOOGLE_CONTACTS_ROWS = [
    ["First Name", "Middle Name", "Last Name", "Phone 1 - Label", "Phone 1 - Value", "Phone 2 - Value"],
    ["Asha", "", "Verma", "Mobile", "+91 98765 43210", ""],
    ["Om", "Prakash", "Rao", "Mobile", "+91 98765 43211 ::: +91 98765 43212", ""],
    ["Ira", "", "Sethi", "Mobile", "098765 43213", "011 2345 6701"],
]


def list_values(preview, *names):
    return [tuple(row[name] for name in names) for row in preview["newRows"]]


async def test_meta_lead_ads_export_gives_names_phones_and_local_dates(manager_client):
    content = build_csv(META_ROWS, delimiter="\t", encoding="utf-16")

    preview = (await post_preview(manager_client, content)).json()

    assert list_values(preview, "customerName", "phones", "inquiryDate") == [
        ("Asha Verma", ["98765 43210"], "2026-06-02"),
        ("ओम राव", ["98765 43211"], "2026-06-03"),
    ]


async def test_zoho_export_joins_columns_and_has_no_make(manager_client):
    preview = await get_preview(manager_client, ZOHO_ROWS)

    assert list_values(preview, "customerName", "phones", "address", "make") == [
        ("Asha Verma", ["98765 43210", "011 2345 6702"], "4 Neem Lane, Delhi, 110018", ""),
        ("Om Rao", ["98765 43211"], "Noida", ""),
        ("Sethi", ["98765 43212"], "", ""),
    ]


async def test_google_contacts_export_gives_full_names_and_both_phones(manager_client):
    preview = await get_preview(manager_client, GOOGLE_CONTACTS_ROWS)

    assert list_values(preview, "customerName", "phones") == [
        ("Asha Verma", ["98765 43210"]),
        ("Om Prakash Rao", ["98765 43211", "98765 43212"]),
        ("Ira Sethi", ["98765 43213", "011 2345 6701"]),
    ]


@pytest.mark.parametrize(
    ("expected_headers", "unmatched_headers"),
    [
        pytest.param(
            {
                "customer_name": ["First Name", "Last Name"],
                "phone": ["Mobile Phone Number", "Phone Number"],
                "inquiry_date": ["Create Date"],
                "status": ["Lead Status"],
                "owner": ["Contact owner"],
                "address": ["Street Address", "City", "State/Region", "Postal Code"],
            },
            ["Record ID", "Company Name", "Last Activity Date", "Marketing contact status"],
            id="HubSpot",
        ),
        pytest.param(
            {
                "customer_name": ["FirstName", "LastName"],
                "phone": ["MobilePhone", "Phone"],
                "source": ["LeadSource"],
                "inquiry_date": ["CreatedDate"],
                "address": ["Street", "State/Province", "Zip/Postal Code"],
            },
            ["Name", "OwnerId", "Fax", "Company", "ConvertedDate", "CreatedById", "NumberOfEmployees"],
            id="Salesforce",
        ),
        pytest.param(
            {
                "customer_name": ["First Name", "Middle Name", "Last Name"],
                "phone": ["Mobile Phone", "Home Phone", "Home Phone 2"],
                "address": ["Home Street", "Home City"],
            },
            ["Assistant's Name", "Assistant's Phone", "Car Phone", "Business Fax", "E-mail Address"],
            id="Outlook",
        ),
        pytest.param(
            {
                "customer_name": ["SENDER_NAME"],
                "phone": ["SENDER_MOBILE", "SENDER_MOBILE_ALT"],
                "inquiry_date": ["QUERY_TIME"],
                "address": ["SENDER_ADDRESS", "SENDER_CITY", "SENDER_PINCODE"],
                "notes": ["QUERY_MESSAGE"],
            },
            ["QUERY_TYPE", "SENDER_COMPANY", "QUERY_PRODUCT_NAME", "RECEIVER_MOBILE"],
            id="IndiaMART",
        ),
        pytest.param(
            {
                "customer_name": ["What is your name?"],
                "phone": ["Please enter your mobile number"],
                "model": ["Make and model of your car"],
                "inquiry_date": ["Timestamp"],
            },
            ["Email Address", "Expected price", "Preferred pickup date"],
            id="Google Forms",
        ),
        pytest.param(
            {
                "customer_name": ["Name (First)", "Name (Last)"],
                "phone": ["Phone"],
                "inquiry_date": ["Entry Date"],
                "address": ["Address (Street Address)", "Address (Address Line 2)", "Address (City)"],
            },
            ["Name (Prefix)", "Address (Country)", "Source Url", "Payment Status", "Payment Amount"],
            id="Gravity Forms",
        ),
        pytest.param(
            {
                "customer_name": ["Owner Name"],
                "phone": ["Contact No."],
                "registration_number": ["R.C. No."],
                "category": ["Vehicle Class"],
                "make": ["Maker"],
                "model": ["Maker Model"],
                "year": ["Month/Year of Mfg"],
            },
            ["Chassis No", "Registration Date", "RC Status", "Name (Father)", "Rate/kg", "Follow-up Date"],
            id="register",
        ),
    ],
)
async def test_export_has_exactly_the_expected_matches(manager_client, expected_headers, unmatched_headers):
    headers = unmatched_headers + sorted(header for names in expected_headers.values() for header in names)

    preview = await get_preview(manager_client, [headers, ["text"] * len(headers)])

    assert [(match["field"], headers[match["columnIndex"]]) for match in preview["matches"]] == [
        (field, header) for field, names in expected_headers.items() for header in names
    ]
