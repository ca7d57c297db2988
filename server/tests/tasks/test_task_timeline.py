from datetime import timedelta

import pytest

from tests.factories.notifications import list_notification_kinds
from tests.factories.orders import post_cancellation
from tests.factories.tasks import create_task
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.times import NOW


@pytest.fixture
async def task(session, agent, telecaller):
    return await create_task(session, assignee=agent, creator=telecaller)


async def list_timeline(client, task):
    changes = (await client.get(f"/tasks/{task.id}")).json()["changes"]
    return [(change["kind"], change["user"]["name"], change["assignee"]["name"]) for change in changes]


async def test_reassignment_notifies_both_assignees(
    manager_client, agent_client, yard_client, yard_operator, task
):
    await manager_client.patch(f"/tasks/{task.id}", json={"assigneeId": str(yard_operator.id)})

    assert await list_notification_kinds(agent_client) == ["task_unassigned"]
    assert await list_notification_kinds(yard_client) == ["task_assigned"]


async def test_new_due_time_notifies_the_assignee(manager_client, agent_client, task):
    await manager_client.patch(f"/tasks/{task.id}", json={"dueAt": (NOW + timedelta(hours=1)).isoformat()})

    assert await list_notification_kinds(agent_client) == ["task_rescheduled"]


async def test_repeated_cancellation_succeeds_and_notifies_once(manager_client, agent_client, task):
    await manager_client.post(f"/tasks/{task.id}/cancel")

    (await manager_client.post(f"/tasks/{task.id}/cancel")).raise_for_status()

    assert await list_notification_kinds(agent_client) == ["task_cancelled"]


async def test_order_cancellation_notifies_the_assignee_of_its_task(
    session, manager_client, agent_client, agent
):
    vehicle = await create_vehicle(session)
    await create_task(session, assignee=agent, vehicle_id=vehicle.id)

    await post_cancellation(manager_client, vehicle)

    assert await list_notification_kinds(agent_client) == ["task_cancelled"]


async def test_timeline_lists_each_change_newest_first(
    manager_client, telecaller_client, yard_operator, task
):
    await manager_client.patch(f"/tasks/{task.id}", json={"dueAt": (NOW + timedelta(hours=1)).isoformat()})
    await manager_client.patch(f"/tasks/{task.id}", json={"assigneeId": str(yard_operator.id)})
    await telecaller_client.post(f"/tasks/{task.id}/cancel")

    assert await list_timeline(manager_client, task) == [
        ("cancelled", "Priya Nair", "Suresh Pal"),
        ("reassigned", "Vikram Sethi", "Suresh Pal"),
        ("rescheduled", "Vikram Sethi", "Imran Khan"),
    ]


async def test_queued_done_after_a_reassignment_names_the_new_assignee(
    manager_client, agent_client, yard_operator, task
):
    await manager_client.patch(f"/tasks/{task.id}", json={"assigneeId": str(yard_operator.id)})

    error = (await agent_client.post(f"/tasks/{task.id}/done", json=build_write())).json()

    assert (error["code"], error["assigneeName"]) == ("task_reassigned", "Suresh Pal")
