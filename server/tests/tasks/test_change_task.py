from datetime import timedelta

import pytest

from scrapline.models import Task
from tests.factories.persistence import load_entity
from tests.factories.tasks import build_task_fields, create_task
from tests.factories.writes import build_write
from tests.responses import get_error
from tests.times import NOW


async def test_start_sets_in_progress(agent_client, session, task):
    await agent_client.post(f"/tasks/{task.id}/start", json=build_write())

    assert (await load_entity(session, Task)).status == "in_progress"


async def test_queued_done_keeps_the_time_of_the_action(agent_client, session, task):
    await agent_client.post(f"/tasks/{task.id}/done", json=build_write(ageMs=3_600_000))

    await session.refresh(task)
    assert (task.status, task.done_at) == ("done", NOW - timedelta(hours=1))


async def test_late_start_does_not_reopen_a_done_task(agent_client, session, task):
    await agent_client.post(f"/tasks/{task.id}/done", json=build_write())

    response = await agent_client.post(f"/tasks/{task.id}/start", json=build_write())

    assert (response.status_code, (await load_entity(session, Task)).status) == (200, "done")


@pytest.mark.parametrize("action", ["start", "done"])
async def test_only_the_assignee_starts_and_completes(manager_client, task, action):
    response = await manager_client.post(f"/tasks/{task.id}/{action}", json=build_write())

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("action", ["start", "done"])
async def test_cancelled_task_cannot_progress(telecaller_client, agent_client, task, action):
    await telecaller_client.post(f"/tasks/{task.id}/cancel")

    response = await agent_client.post(f"/tasks/{task.id}/{action}", json=build_write())

    assert get_error(response) == (409, "task_finished")


async def test_replayed_start_succeeds_after_reassignment(agent_client, manager_client, task, yard_operator):
    transition = build_write()
    await agent_client.post(f"/tasks/{task.id}/start", json=transition)
    await manager_client.patch(f"/tasks/{task.id}", json=build_task_fields(yard_operator))

    response = await agent_client.post(f"/tasks/{task.id}/start", json=transition)

    assert response.status_code == 200
    assert response.json() == {"id": transition["id"]}


async def test_reassignment_notifies_the_new_assignee(
    telecaller_client, task, yard_operator, list_notified_user_ids
):
    await telecaller_client.patch(f"/tasks/{task.id}", json=build_task_fields(yard_operator))

    assert await list_notified_user_ids("task_assigned") == [yard_operator.id]


async def test_overdue_task_keeps_its_due_time_through_an_edit(agent_client, session, agent):
    task = await create_task(session, assignee=agent, due_at=NOW - timedelta(hours=1))

    response = await agent_client.patch(
        f"/tasks/{task.id}",
        json=build_task_fields(agent, title="Wash the truck", dueAt=task.due_at.isoformat()),
    )

    assert response.json()["title"] == "Wash the truck"


async def test_assignee_cannot_cancel_the_task_of_another_creator(agent_client, task):
    assert get_error(await agent_client.post(f"/tasks/{task.id}/cancel")) == (403, "forbidden")


async def test_concurrent_done_and_cancel_apply_only_one(
    agent_client, telecaller_client, task, send_concurrently
):
    requests = [
        agent_client.post(f"/tasks/{task.id}/done", json=build_write()),
        telecaller_client.post(f"/tasks/{task.id}/cancel"),
    ]

    responses = await send_concurrently(requests, locked_model=Task)

    assert sorted(response.status_code for response in responses) == [200, 409]
