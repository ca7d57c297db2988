from datetime import timedelta

import pytest

from scrapline.models import LeadStatus, Task
from tests.factories.leads import build_status_update, create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_follow_up_task
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_time
from tests.times import NOW


@pytest.fixture
async def lead(session):
    return await create_lead(session, created_at=NOW - timedelta(days=7))


async def change_status(client, lead, **fields):
    return await client.post(f"/leads/{lead.id}/status", json=build_status_update(**fields))


async def test_lost_lead_is_resolved_and_has_no_follow_up(telecaller_client, session, lead):
    await create_follow_up_task(session, lead)

    response = await change_status(telecaller_client, lead, status="lost", lostReason="Price too low")

    assert get_time(response, "resolvedAt") == NOW
    assert response.json()["nextFollowUpAt"] is None
    assert (await load_entity(session, Task)).status == "cancelled"


@pytest.mark.parametrize("lost_reason", [None, "  "])
async def test_lost_requires_a_reason(telecaller_client, lead, lost_reason):
    response = await change_status(telecaller_client, lead, status="lost", lostReason=lost_reason)

    assert get_error(response) == (422, "validation_failed")


async def test_status_change_cannot_set_converted(telecaller_client, lead):
    response = await change_status(telecaller_client, lead, status="converted")

    assert get_error(response) == (422, "validation_failed")


async def test_reopened_lead_is_unresolved_and_has_a_follow_up(telecaller_client, session):
    lead = await create_lead(session, status=LeadStatus.LOST, created_at=NOW - timedelta(days=7))

    response = await change_status(telecaller_client, lead, status="interested")

    assert (response.json()["resolvedAt"], response.json()["lostReason"]) == (None, None)
    assert get_time(response, "nextFollowUpAt") == NOW + timedelta(hours=1)


async def test_converted_lead_keeps_its_status(telecaller_client, session):
    vehicle = await create_vehicle(session)

    assert get_error(await change_status(telecaller_client, vehicle.lead)) == (409, "lead_converted")


async def test_queued_change_is_rejected_with_a_newer_status(telecaller_client, lead):
    await change_status(telecaller_client, lead, status="interested")

    response = await change_status(telecaller_client, lead, status="contacted", ageMs=60_000)

    assert (response.status_code, response.json()["currentLeadStatus"]) == (409, "interested")


async def test_change_made_without_seeing_a_colleagues_change_is_rejected(
    telecaller_client, manager_client, manager, lead
):
    await change_status(manager_client, lead, status="lost", lostReason="Sold elsewhere")

    response = await change_status(telecaller_client, lead, expectedRevision=0)

    assert (response.json()["code"], response.json()["changedByName"]) == (
        "lead_status_conflict",
        manager.name,
    )


async def test_two_queued_changes_of_one_user_both_apply(telecaller_client, lead):
    await change_status(telecaller_client, lead, status="contacted", expectedRevision=0)

    response = await change_status(telecaller_client, lead, status="interested", expectedRevision=0)

    assert response.json()["status"] == "interested"


async def test_replayed_change_appears_once_in_the_timeline(telecaller_client, lead):
    status_update = build_status_update()
    await change_status(telecaller_client, lead, **status_update)

    response = await change_status(telecaller_client, lead, **status_update)

    assert len(response.json()["statusChanges"]) == 1
