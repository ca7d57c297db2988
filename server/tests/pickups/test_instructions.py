import pytest

from tests.factories.notifications import list_notification_kinds
from tests.factories.pickups import build_pickup_create, build_pickup_start
from tests.factories.vehicles import create_vehicle

INSTRUCTIONS = {"instructions": "Basement, no wheels", "transportMethod": "crane"}


@pytest.mark.parametrize("path", ["/pickups/{id}", "/home/pickups"])
async def test_agent_sees_instructions_and_second_phone(
    telecaller_client, agent_client, session, agent, locality, path
):
    vehicle = await create_vehicle(session, second_phone="+919811122233")
    booking = build_pickup_create(vehicle, agent, locality, **INSTRUCTIONS)
    await telecaller_client.post("/pickups", json=booking)

    body = (await agent_client.get(path.format(id=booking["id"]))).json()

    [pickup] = body.get("items", [body])
    assert pickup.items() >= (INSTRUCTIONS | {"secondPhone": "+919811122233"}).items()


async def test_lead_notes_reach_only_the_booker(telecaller_client, agent_client, session):
    path = f"/vehicles/{(await create_vehicle(session, notes='Ask for his son')).id}"

    assert (await telecaller_client.get(path)).json()["leadNotes"] == "Ask for his son"
    assert (await agent_client.get(path)).json()["leadNotes"] == ""


async def test_moving_a_stop_keeps_its_instructions(telecaller_client, pickup):
    await telecaller_client.patch(f"/pickups/{pickup.id}", json=INSTRUCTIONS)

    response = await telecaller_client.patch(f"/pickups/{pickup.id}", json={"slot": "evening"})

    assert response.json().items() >= INSTRUCTIONS.items()


async def test_new_instructions_notify_the_agent(telecaller_client, agent_client, pickup):
    await telecaller_client.patch(f"/pickups/{pickup.id}", json=INSTRUCTIONS)

    assert await list_notification_kinds(agent_client) == ["pickup_rescheduled"]


async def test_new_instructions_do_not_invalidate_a_queued_start(telecaller_client, agent_client, pickup):
    pickup_start = build_pickup_start(expectedRevision=pickup.revision)
    await telecaller_client.patch(f"/pickups/{pickup.id}", json=INSTRUCTIONS)

    response = await agent_client.post(f"/pickups/{pickup.id}/start", json=pickup_start)

    assert response.json()["status"] == "en_route"
