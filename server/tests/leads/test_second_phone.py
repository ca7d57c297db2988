import pytest

from scrapline.models import Lead
from tests.factories.leads import build_lead_create, create_lead
from tests.factories.persistence import load_entity
from tests.factories.vehicles import create_vehicle

PHONE = "+919811122233"


async def test_lead_stores_its_category_and_second_phone(telecaller_client):
    lead_create = build_lead_create(category="light_goods", secondPhone="098111-22233")

    lead = (await telecaller_client.post("/leads", json=lead_create)).json()

    assert lead["category"] == "light_goods"
    assert (lead["secondPhone"], lead["formattedSecondPhone"]) == (PHONE, "98111 22233")


async def test_error_names_an_invalid_second_phone(telecaller_client):
    response = await telecaller_client.post("/leads", json=build_lead_create(secondPhone="98111"))

    assert (response.json()["code"], response.json()["invalidFields"]) == ("invalid_phone", ["secondPhone"])


@pytest.mark.parametrize("second_phone", [None, "98765 43210"])
async def test_null_or_the_first_phone_clears_the_second_phone(manager_client, session, second_phone):
    lead = await create_lead(session, phone="+919876543210", second_phone=PHONE)

    response = await manager_client.patch(f"/leads/{lead.id}", json={"secondPhone": second_phone})

    assert response.json()["secondPhone"] is None


async def test_second_phone_of_an_open_lead_is_a_duplicate(telecaller_client, session):
    lead = await create_lead(session, second_phone=PHONE)

    [match] = (await telecaller_client.get("/leads/duplicates", params={"phone": "9811122233"})).json()

    assert match["lead"]["id"] == str(lead.id)


async def test_known_phone_returns_the_name_and_a_stored_address(telecaller_client, session):
    await create_lead(session, phone=PHONE, customer_name="Sita Devi", address="7 Mall Road")
    await create_lead(session, phone=PHONE, customer_name="Sita", address="")

    response = await telecaller_client.get("/leads/known-customer", params={"phone": "98111 22233"})

    assert response.json() == {"customerName": "Sita Devi", "address": "7 Mall Road"}


@pytest.mark.parametrize("role", ["yard", "agent", "compliance"])
async def test_known_phone_reveals_nothing_of_an_inaccessible_lead(role_client, session):
    await create_lead(session, phone=PHONE)

    response = await role_client.get("/leads/known-customer", params={"phone": PHONE})

    assert response.json() is None


async def test_erasure_removes_the_second_phone(admin_client, session):
    lead = await create_lead(session, second_phone=PHONE)

    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    assert (await load_entity(session, Lead)).second_phone is None


async def test_erasure_removes_the_phone_from_the_lead_of_another_customer(admin_client, session):
    lead = await create_lead(session, phone=PHONE)
    other_lead = await create_lead(session, second_phone=PHONE)

    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    assert (await load_entity(session, Lead, id=other_lead.id)).second_phone is None


async def test_erasure_lists_the_lead_whose_second_phone_it_removed(admin_client, session):
    lead = await create_lead(session, phone=PHONE)
    other_lead = await create_lead(session, second_phone=PHONE)

    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    [erasure] = (await admin_client.get("/erasures")).json()
    assert erasure["itemIds"] == [str(lead.id), str(other_lead.id)]


@pytest.mark.parametrize(
    ("role", "expected_fields"), [("compliance", ["category", "second_phone"]), ("yard", ["category"])]
)
async def test_change_after_collection_is_in_the_vehicle_history(
    role_client, manager_client, session, expected_fields
):
    vehicle = await create_vehicle(session, stage="collected")
    await manager_client.patch(f"/leads/{vehicle.lead_id}", json={"category": "car", "secondPhone": PHONE})

    [record] = (await role_client.get(f"/vehicles/{vehicle.id}")).json()["orderRecords"]

    assert [change["field"] for change in record["changes"]] == expected_fields
