from datetime import timedelta

import pytest
from sqlalchemy import select

from scrapline.models import Lead, Task
from tests.factories.leads import build_lead_fields, create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_follow_up_task
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error
from tests.times import NOW


@pytest.mark.parametrize(("method", "expected_notes"), [("PATCH", ["Urgent"]), ("DELETE", [])])
async def test_owner_edits_and_deletes_within_24_hours(
    telecaller_client, telecaller, session, method, expected_notes
):
    lead = await create_lead(session, owner=telecaller, created_at=NOW - timedelta(hours=24))

    await telecaller_client.request(method, f"/leads/{lead.id}", json={"notes": "Urgent"})

    assert list(await session.scalars(select(Lead.notes))) == expected_notes


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_owner_cannot_edit_or_delete_after_24_hours(telecaller_client, telecaller, session, method):
    lead = await create_lead(session, owner=telecaller, created_at=NOW - timedelta(hours=24, seconds=1))

    response = await telecaller_client.request(method, f"/leads/{lead.id}", json=build_lead_fields())

    assert get_error(response) == (403, "edit_window_expired")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_telecaller_cannot_edit_or_delete_the_lead_of_another(telecaller_client, session, method):
    lead = await create_lead(session)

    response = await telecaller_client.request(method, f"/leads/{lead.id}", json=build_lead_fields())

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("role", ["manager", "admin"])
async def test_management_edits_any_lead_at_any_time(role_client, session):
    lead = await create_lead(session, created_at=NOW - timedelta(days=90))
    fields = {
        "customerName": "Sita",
        "source": "referral",
        "registrationNumber": "MPJ 123",
        "make": "Tata",
        "model": "Indica",
        "year": 2004,
        "fuel": "diesel",
        "address": "7 Mall Road",
        "notes": "No battery",
    }

    response = await role_client.patch(f"/leads/{lead.id}", json=build_lead_fields(**fields))

    assert {name: response.json()[name] for name in fields} == fields


async def test_lead_with_a_vehicle_cannot_be_deleted(manager_client, session):
    vehicle = await create_vehicle(session)

    assert get_error(await manager_client.delete(f"/leads/{vehicle.lead_id}")) == (409, "lead_converted")


async def test_lead_with_a_vehicle_must_keep_a_registration(manager_client, session):
    vehicle = await create_vehicle(session)

    response = await manager_client.patch(
        f"/leads/{vehicle.lead_id}", json=build_lead_fields(registrationNumber="")
    )

    assert get_error(response) == (422, "registration_required")


async def test_deletion_cancels_the_follow_up_task(manager_client, session):
    lead = await create_lead(session)
    await create_follow_up_task(session, lead)

    await manager_client.delete(f"/leads/{lead.id}")

    assert (await load_entity(session, Task)).status == "cancelled"
