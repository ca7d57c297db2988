import pytest

from scrapline.models import Notification, Pickup, Role, Stage, Task
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_create, build_pickup_failure
from tests.factories.stages import build_rollback
from tests.factories.users import create_user
from tests.factories.vehicles import advance_vehicle, create_vehicle


@pytest.fixture
async def collected_vehicle(session, agent, telecaller):
    return await create_vehicle(session, stage=Stage.COLLECTED, agent=agent, owner=telecaller)


async def roll_back_collection(client, vehicle):
    await client.post(f"/vehicles/{vehicle.id}/rollback", json=build_rollback(expected_stage="collected"))


async def test_agent_is_notified_of_the_reopened_pickup(manager_client, session, collected_vehicle, agent):
    await roll_back_collection(manager_client, collected_vehicle)

    assert (await load_entity(session, Notification, user_id=agent.id)).kind == "pickup_booked"


@pytest.mark.parametrize(("role", "is_active"), [(Role.AGENT, False), (Role.YARD, True)])
async def test_lead_owner_rebooks_when_the_agent_is_unavailable(
    manager_client, session, collected_vehicle, agent, telecaller, role, is_active
):
    agent.role, agent.active = role, is_active
    await session.commit()

    await roll_back_collection(manager_client, collected_vehicle)

    task = await load_entity(session, Task, status="open")
    assert (task.kind, task.assignee_id) == ("rebooking", telecaller.id)
    assert (await load_entity(session, Notification, kind="task_assigned")).user_id == telecaller.id


async def test_pickup_of_an_unavailable_agent_can_be_booked_again(
    manager_client, session, collected_vehicle, agent, locality
):
    agent.active = False
    other_agent = await create_user(session, role=Role.AGENT)
    await roll_back_collection(manager_client, collected_vehicle)

    response = await manager_client.post(
        "/pickups", json=build_pickup_create(collected_vehicle, other_agent, locality)
    )

    assert response.status_code == 201
    assert response.json()["agent"]["id"] == str(other_agent.id)


async def test_rollback_restores_the_rebooking_task_of_a_failed_pickup(
    manager_client, session, manager, agent, telecaller
):
    vehicle = await create_vehicle(session, agent=agent, owner=telecaller)
    pickup = await load_entity(session, Pickup)
    await manager_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())
    await advance_vehicle(session, vehicle, user=manager)

    await roll_back_collection(manager_client, vehicle)

    task = await load_entity(session, Task, status="open")
    assert (task.kind, task.assignee_id) == ("rebooking", telecaller.id)
