import json

import pytest

from scrapline.models import Lead
from tests.factories.leads import create_lead
from tests.factories.persistence import count_rows, load_entity
from tests.responses import get_error, get_item_ids

PHONE = "+919876543210"
FIELDS = {"your-name": "आशा Verma", "tel-482": "+91 98765 43210"}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param({"data": FIELDS}, id="form-encoded"),
        pytest.param({"data": FIELDS, "files": {"photo": b"image"}}, id="multipart"),
        pytest.param({"content": json.dumps(FIELDS)}, id="JSON without a content type"),
        pytest.param({"json": {"CUSTOMERNAME": "आशा Verma", "Mobile No.": 9876543210}}, id="letter case"),
        pytest.param(
            {"json": {"data": {"name": {"first": "आशा", "last": "Verma"}, "tel": [PHONE]}}}, id="nested"
        ),
        pytest.param(
            {
                "data": {
                    "form[name]": "Quote",
                    "fields[name][value]": "आशा Verma",
                    "fields[phone][value]": PHONE,
                }
            },
            id="brackets",
        ),
    ],
)
async def test_each_kind_of_body_creates_the_lead(post_website_body, telecaller, session, body):
    response = await post_website_body(**body)

    lead = await load_entity(session, Lead)
    assert (response.status_code, lead.customer_name, lead.phone) == (200, "आशा Verma", PHONE)


@pytest.mark.parametrize(
    ("fields", "expected_values"),
    [
        ({"year": "", "fuel": "", "make": None}, {"year": None, "fuel": None, "make": ""}),
        (
            {"year": 2008, "fuel": "Petrol", "category": "CAR"},
            {"year": 2008, "fuel": "petrol", "category": "car"},
        ),
        ({"year": "very old"}, {"year": None, "unparsed_year": "very old"}),
        ({"secondPhone": "98111 22233"}, {"second_phone": "+919811122233"}),
        ({"message": "Price????"}, {"notes": "Price????"}),
        (
            {"form_name": "Quote", "g-recaptcha-response": "a" * 3000},
            {"customer_name": "Asha Verma", "notes": ""},
        ),
    ],
)
async def test_values_are_read_as_in_an_import(post_inquiry, telecaller, session, fields, expected_values):
    await post_inquiry(**fields)

    lead = await load_entity(session, Lead)
    assert {name: getattr(lead, name) for name in expected_values} == expected_values


async def test_customer_cannot_set_the_source_status_or_price(post_inquiry, telecaller, session):
    await post_inquiry(source="call", status="lost", price="90000")

    lead = await load_entity(session, Lead)
    assert (lead.source, lead.status, lead.quoted_price_paise) == ("website", "new", None)


@pytest.mark.parametrize(
    "content", [b"", b'{"name": ', b"[1]", b'{"a":' * 5000], ids=["empty", "cut", "list", "deep"]
)
async def test_unreadable_body_is_rejected(post_website_body, content):
    assert get_error(await post_website_body(content=content)) == (422, "validation_failed")


@pytest.mark.parametrize("fields", [{"registrationNumber": "HR 26 AB 2222"}, {"model": "Splendor"}])
async def test_another_vehicle_from_a_known_phone_is_another_lead(post_inquiry, session, fields):
    await create_lead(session, phone=PHONE, registration_number="DL 1C AA 1111")

    await post_inquiry(**fields)

    assert await count_rows(session, Lead) == 2


async def test_first_registration_from_a_known_phone_makes_its_lead_searchable(
    post_inquiry, session, manager_client
):
    lead = await create_lead(session, phone=PHONE)

    await post_inquiry(registrationNumber="HR 26 AB 2222")

    assert get_item_ids(await manager_client.get("/leads", params={"search": "hr26ab"})) == [str(lead.id)]
