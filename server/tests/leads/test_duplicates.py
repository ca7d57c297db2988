import pytest

from scrapline.models import LeadStatus
from tests.factories.leads import build_lead_create, create_lead
from tests.factories.vehicles import create_vehicle


async def find_duplicates(client, **query):
    return (await client.get("/leads/duplicates", params=query)).json()


@pytest.mark.parametrize(
    ("field", "text"),
    [("phone", "+91 98765-43210"), ("phone", "09876543210"), ("registrationNumber", "ab 12 cd 3456")],
)
async def test_open_lead_matches_however_the_value_is_typed(telecaller_client, session, field, text):
    lead = await create_lead(session, phone="+919876543210", registration_number="AB12CD3456")

    [match] = await find_duplicates(telecaller_client, **{field: text})

    assert (match["matchedField"], match["lead"]["id"]) == (field, str(lead.id))


@pytest.mark.parametrize("text", ["", " - "])
async def test_empty_registrations_never_match(telecaller_client, session, text):
    await create_lead(session, registration_number="")

    assert await find_duplicates(telecaller_client, registrationNumber=text) == []


async def test_registration_of_a_vehicle_matches(telecaller_client, session):
    vehicle = await create_vehicle(session, registration_number="DL 1C AA 1111")

    [match] = await find_duplicates(telecaller_client, registrationNumber="DL01CAA1111")

    assert match["vehicleId"] == str(vehicle.id)


async def test_lost_lead_does_not_match(telecaller_client, session):
    lead = await create_lead(session, status=LeadStatus.LOST, registration_number="MPJ 123")

    assert await find_duplicates(telecaller_client, phone=lead.phone, registrationNumber="MPJ 123") == []


async def test_edited_lead_does_not_match_itself(telecaller_client, session):
    lead = await create_lead(session)

    assert await find_duplicates(telecaller_client, phone=lead.phone, excludeLeadId=str(lead.id)) == []


async def test_match_names_only_the_owner_of_an_inaccessible_lead(yard_client, session, telecaller):
    lead = await create_lead(session, owner=telecaller)

    [match] = await find_duplicates(yard_client, phone=lead.phone)

    assert (match["ownerName"], match["lead"]) == (telecaller.name, None)


async def test_duplicate_is_saved_and_linked_to_the_other_lead(telecaller_client, session):
    lead = await create_lead(session)

    response = await telecaller_client.post("/leads", json=build_lead_create(phone=lead.phone))

    assert [other["id"] for other in response.json()["otherLeads"]] == [str(lead.id)]
