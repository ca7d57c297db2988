from uuid import uuid4

import pytest

from scrapline.models import Role
from tests.factories.leads import build_lead_fields
from tests.factories.orders import post_hold, post_release
from tests.factories.pickups import build_pickup_create
from tests.factories.stages import create_stage_move
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD, Role.ADMIN])
async def test_only_compliance_and_managers_hold_or_release(role_client, manager_client, vehicle):
    held_vehicle = (await post_hold(manager_client, vehicle)).json()

    assert get_error(await post_hold(role_client, vehicle)) == (403, "forbidden")
    assert get_error(await post_release(role_client, held_vehicle)) == (403, "forbidden")


async def test_move_rejected_by_a_hold_succeeds_after_the_release(
    compliance_client, yard_client, session, vehicle
):
    stage_move = await create_stage_move(session, vehicle)
    held_vehicle = (await post_hold(compliance_client, vehicle)).json()

    rejected_response = await yard_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)
    await post_release(compliance_client, held_vehicle)
    retry_response = await yard_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)

    assert get_error(rejected_response) == (409, "vehicle_held")
    assert retry_response.json()["stage"] == "depolluted"


async def test_home_excludes_held_vehicles(compliance_client, yard_client, vehicle):
    await post_hold(compliance_client, vehicle)

    home = (await yard_client.get("/home")).json()

    assert (home["vehicles"], home["holdReasons"]) == ([], {str(vehicle.id): "Open loan"})


async def test_held_filter_lists_the_reason(compliance_client, yard_client, session, vehicle):
    await create_vehicle(session, registration_number="HR26AK7310")
    await post_hold(compliance_client, vehicle)

    response = await yard_client.get("/vehicles?held=true")

    assert [item["holdReason"] for item in response.json()["items"]] == ["Open loan"]


async def test_history_has_each_hold_and_release_once(compliance_client, manager_client, vehicle):
    hold_id = str(uuid4())
    await post_release(manager_client, (await post_hold(compliance_client, vehicle, id=hold_id)).json())

    replay_response = await post_hold(compliance_client, vehicle, id=hold_id)

    assert [
        (record["kind"], record["user"]["name"]) for record in replay_response.json()["orderRecords"]
    ] == [("hold", "Kavita Rao"), ("release", "Vikram Sethi")]


async def test_second_hold_does_not_replace_the_first(manager_client, vehicle):
    await post_hold(manager_client, vehicle)

    assert get_error(await post_hold(manager_client, vehicle, reason="Theft flag")) == (409, "hold_conflict")


async def test_stale_release_does_not_end_a_newer_hold(manager_client, vehicle):
    held_vehicle = (await post_hold(manager_client, vehicle)).json()
    await post_release(manager_client, held_vehicle)
    await post_hold(manager_client, vehicle, reason="Theft flag")

    assert get_error(await post_release(manager_client, held_vehicle)) == (409, "hold_conflict")


async def test_held_vehicle_cannot_be_booked(manager_client, session, agent, locality):
    vehicle = await create_vehicle(session)
    await post_hold(manager_client, vehicle)

    response = await manager_client.post("/pickups", json=build_pickup_create(vehicle, agent, locality))

    assert get_error(response) == (409, "vehicle_held")


async def test_registration_cannot_change_during_a_hold(manager_client, vehicle):
    await post_hold(manager_client, vehicle)

    fields = build_lead_fields(registrationNumber="XY99Z0001")
    response = await manager_client.patch(f"/leads/{vehicle.lead_id}", json=fields)

    assert get_error(response) == (409, "registration_locked")


async def test_hold_that_names_the_active_hold_replaces_its_reason(compliance_client, vehicle):
    hold_id = (await post_hold(compliance_client, vehicle)).json()["activeHoldId"]

    response = await post_hold(compliance_client, vehicle, reason="Theft flag", replacedHoldId=hold_id)

    assert response.json()["holdReason"] == "Theft flag"
