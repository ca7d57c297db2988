from datetime import datetime, timedelta

from scrapline.models import Role, Task
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_fields, build_pickup_start
from tests.factories.users import create_user
from tests.responses import get_error
from tests.times import parse_local_time


async def test_rescheduling_moves_the_task_due_time(telecaller_client, session, pickup, agent, locality):
    await telecaller_client.patch(
        f"/pickups/{pickup.id}", json=build_pickup_fields(agent, locality, date="2026-06-17", slot="morning")
    )

    assert (await load_entity(session, Task)).due_at == parse_local_time("2026-06-17 12:00")


async def test_reassignment_gives_the_new_agent_an_unstarted_pickup_and_task(
    telecaller_client, agent_client, session, pickup, locality
):
    new_agent = await create_user(session, role=Role.AGENT)
    await agent_client.post(f"/pickups/{pickup.id}/start", json=build_pickup_start())

    response = await telecaller_client.patch(
        f"/pickups/{pickup.id}", json=build_pickup_fields(new_agent, locality)
    )

    task = await load_entity(session, Task)
    assert (response.json()["agent"]["id"], response.json()["status"]) == (str(new_agent.id), "scheduled")
    assert (task.assignee_id, task.status) == (new_agent.id, "open")


async def test_address_correction_keeps_the_pickup_en_route(
    telecaller_client, agent_client, pickup, agent, locality
):
    await agent_client.post(f"/pickups/{pickup.id}/start", json=build_pickup_start())

    response = await telecaller_client.patch(
        f"/pickups/{pickup.id}", json=build_pickup_fields(agent, locality, street="54 Station Road")
    )

    assert (response.json()["street"], response.json()["status"]) == ("54 Station Road", "en_route")


async def test_late_pickup_can_keep_its_ended_slot(create_client, clock, telecaller, pickup, agent, locality):
    clock.advance_by(timedelta(hours=8))
    client = await create_client(telecaller)

    response = await client.patch(f"/pickups/{pickup.id}", json=build_pickup_fields(agent, locality))

    assert response.status_code == 200
    assert datetime.fromisoformat(response.json()["scheduledAt"]) == pickup.scheduled_at


async def test_agent_cannot_reschedule(agent_client, pickup, agent, locality):
    response = await agent_client.patch(f"/pickups/{pickup.id}", json=build_pickup_fields(agent, locality))

    assert get_error(response) == (403, "forbidden")
