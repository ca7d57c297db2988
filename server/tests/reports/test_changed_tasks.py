"""Reopening or rescheduling a task leaves the result of a passed due time as it was."""

import pytest

from scrapline.models import Pickup, Task, TaskStatus
from tests.factories.persistence import load_entity
from tests.factories.reports import create_due_task
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.times import parse_local_time

MAY = {"startDate": "2026-05-01", "endDate": "2026-05-31"}
NEW_DUE_TIME = {"dueAt": "2026-06-16T10:00:00Z"}


@pytest.fixture
def reopen_task(manager_client):
    async def reopen_task(task):
        (await manager_client.post(f"/tasks/{task.id}/reopen", json=build_write())).raise_for_status()

    return reopen_task


@pytest.fixture
def fetch_may_counts(manager_client, agent):
    """Return a function that fetches the agent's on-time and due task counts for May."""

    async def fetch_may_counts():
        rows = (await manager_client.get("/staff-performance", params=MAY)).json()
        [row] = (row for row in rows if row["user"]["id"] == str(agent.id))
        return row["onTimeTaskCount"], row["dueTaskCount"]

    return fetch_may_counts


@pytest.fixture
async def on_time_task(session, agent):
    return await create_due_task(session, agent, "2026-05-10 19:00", done_time="2026-05-10 12:00")


@pytest.mark.parametrize(
    ("fields", "expected_counts"),
    [
        ({"done_time": "2026-05-10 12:00"}, (1, 1)),
        ({"done_time": "2026-05-11 12:00"}, (0, 1)),
        ({"status": TaskStatus.CANCELLED}, (0, 0)),
    ],
)
async def test_reopening_keeps_the_past_result(
    session, agent, reopen_task, fetch_may_counts, fields, expected_counts
):
    await reopen_task(await create_due_task(session, agent, "2026-05-10 19:00", **fields))

    assert await fetch_may_counts() == expected_counts


async def test_second_reopening_counts_the_task_once(
    agent_client, on_time_task, reopen_task, fetch_may_counts
):
    await reopen_task(on_time_task)
    response = await agent_client.post(f"/tasks/{on_time_task.id}/done", json=build_write(expectedRevision=1))
    response.raise_for_status()

    await reopen_task(on_time_task)

    assert await fetch_may_counts() == (1, 1)


async def test_cancelling_a_reopened_task_keeps_the_past_result(
    manager_client, on_time_task, reopen_task, fetch_may_counts
):
    await reopen_task(on_time_task)

    (await manager_client.post(f"/tasks/{on_time_task.id}/cancel")).raise_for_status()

    assert await fetch_may_counts() == (1, 1)


async def test_new_due_time_of_a_reopened_task_counts_in_its_own_period(
    manager_client, agent_client, on_time_task, reopen_task, fetch_may_counts, fetch_total
):
    await reopen_task(on_time_task)

    await manager_client.patch(f"/tasks/{on_time_task.id}", json=NEW_DUE_TIME)
    await agent_client.post(f"/tasks/{on_time_task.id}/done", json=build_write(expectedRevision=1))

    assert (await fetch_may_counts(), await fetch_total("on_time_share")) == ((1, 1), 1)


async def test_reopening_before_the_due_time_withdraws_the_completion(
    session, agent, reopen_task, fetch_total
):
    await reopen_task(await create_due_task(session, agent, "2026-06-20 19:00", done_time="2026-06-14 12:00"))

    assert await fetch_total("on_time_share") is None


async def test_new_due_time_keeps_the_missed_one(session, manager_client, agent, fetch_may_counts):
    task = await create_due_task(session, agent, "2026-05-10 19:00")

    (await manager_client.patch(f"/tasks/{task.id}", json=NEW_DUE_TIME)).raise_for_status()

    assert await fetch_may_counts() == (0, 1)


async def test_rescheduling_a_late_pickup_keeps_the_missed_due_time(
    session, manager_client, agent, fetch_may_counts
):
    await create_vehicle(session, agent=agent)
    pickup, task = await load_entity(session, Pickup), await load_entity(session, Task)
    pickup.scheduled_at, task.due_at = map(parse_local_time, ["2026-05-10 12:00", "2026-05-10 15:00"])
    await session.commit()

    (await manager_client.patch(f"/pickups/{pickup.id}", json={"date": "2026-06-18"})).raise_for_status()

    assert await fetch_may_counts() == (0, 1)
