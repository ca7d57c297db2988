"""A response depends on no value of an earlier request by another user of the same role."""

from datetime import timedelta

import pytest

from scrapline.models import Role
from tests.factories.leads import create_lead
from tests.factories.tasks import create_task
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_item_ids
from tests.times import NOW


@pytest.fixture
async def other_agent(session):
    return await create_user(session, role=Role.AGENT)


@pytest.mark.parametrize("path", ["/leads", "/tasks", "/home/pickups", "/home/follow-ups"])
async def test_list_omits_the_rows_of_the_previous_user(
    agent_client, create_client, session, agent, other_agent, path
):
    await create_lead(session, owner=agent)
    await create_vehicle(session, agent=agent)
    other_client = await create_client(other_agent)

    assert len(get_item_ids(await agent_client.get(path))) == 1
    assert get_item_ids(await other_client.get(path)) == []


async def test_task_permissions_are_those_of_the_current_user(
    agent_client, create_client, session, agent, other_agent
):
    lead = await create_lead(session, owner=agent)
    task = await create_task(session, assignee=agent, creator=other_agent, lead_id=lead.id)
    clients = [agent_client, await create_client(other_agent)]

    details = [(await client.get(f"/tasks/{task.id}")).json() for client in clients]

    assert [detail["canComplete"] for detail in details] == [True, False]
    assert [detail["subject"] is not None for detail in details] == [True, False]


@pytest.mark.parametrize("path", ["/vehicles?overdue=true", "/home/vehicles"])
async def test_overdue_list_uses_the_current_time(manager_client, session, clock, path):
    vehicle = await create_vehicle(session, stage_entered_at=NOW - timedelta(hours=72))
    assert get_item_ids(await manager_client.get(path)) == []

    clock.advance_by(timedelta(seconds=1))

    assert get_item_ids(await manager_client.get(path)) == [str(vehicle.id)]
