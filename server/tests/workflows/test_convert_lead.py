from datetime import timedelta

import pytest

from scrapline.models import LeadStatus, Task, Vehicle
from tests.factories.leads import create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_follow_up_task
from tests.responses import get_error
from tests.times import NOW


@pytest.fixture
async def lead(session):
    return await create_lead(session, registration_number="AB12CD3456", created_at=NOW - timedelta(days=7))


@pytest.mark.parametrize("role", ["telecaller", "manager", "admin"])
async def test_conversion_creates_a_vehicle_without_a_pickup(role_client, lead):
    response = await role_client.post(f"/leads/{lead.id}/convert", json={})

    assert response.json()["stage"] == "pickup_scheduled"
    assert (response.json()["pickupId"], response.json()["canBookPickup"]) == (None, True)


@pytest.mark.parametrize("role", ["agent", "yard", "compliance"])
async def test_other_roles_cannot_convert(role_client, lead):
    response = await role_client.post(f"/leads/{lead.id}/convert", json={})

    assert get_error(response) == (403, "forbidden")


async def test_conversion_resolves_the_lead_and_ends_its_follow_up(telecaller_client, session, lead):
    await create_follow_up_task(session, lead)

    await telecaller_client.post(f"/leads/{lead.id}/convert", json={})

    await session.refresh(lead)
    assert (lead.status, lead.resolved_at, lead.next_follow_up_at) == ("converted", NOW, None)
    assert (await load_entity(session, Task)).status == "done"


async def test_concurrent_conversions_create_one_vehicle(
    telecaller_client, manager_client, session, lead, send_concurrently
):
    requests = [
        client.post(f"/leads/{lead.id}/convert", json={}) for client in (telecaller_client, manager_client)
    ]

    responses = await send_concurrently(requests, locked_model=Vehicle)

    vehicle = await load_entity(session, Vehicle)
    assert [response.json()["id"] for response in responses] == [str(vehicle.id)] * 2


async def test_conversion_requires_a_registration(telecaller_client, session):
    lead = await create_lead(session, registration_number="")

    response = await telecaller_client.post(f"/leads/{lead.id}/convert", json={})

    assert get_error(response) == (422, "registration_required")


async def test_conversion_stores_a_missing_registration(telecaller_client, session):
    lead = await create_lead(session, registration_number="")

    response = await telecaller_client.post(
        f"/leads/{lead.id}/convert", json={"registrationNumber": "mpj 123"}
    )

    assert response.json()["subject"]["registrationNumber"] == "MPJ 123"


async def test_lost_lead_cannot_be_converted(telecaller_client, session):
    lead = await create_lead(session, status=LeadStatus.LOST, registration_number="MPJ 123")

    response = await telecaller_client.post(f"/leads/{lead.id}/convert", json={})

    assert get_error(response) == (409, "lead_lost")
