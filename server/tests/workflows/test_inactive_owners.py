import pytest
from sqlalchemy import select

from scrapline.leads.follow_up_jobs import assign_due_follow_ups
from scrapline.models import Lead, LeadStatus, Notification, Role, Task
from tests.factories.accounts import deactivate_user
from tests.factories.leads import build_status_update, create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_task
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_item_ids
from tests.times import NOW


@pytest.fixture
async def inactive_user(session):
    return await create_user(session, active=False)


async def test_reopened_lead_goes_to_the_user_who_reopens_it(
    session, telecaller_client, telecaller, inactive_user
):
    lead = await create_lead(session, owner=inactive_user, status=LeadStatus.LOST)

    response = await telecaller_client.post(f"/leads/{lead.id}/status", json=build_status_update())

    assert response.json()["owner"]["name"] == telecaller.name


async def test_due_follow_up_moves_the_lead_to_an_active_telecaller(
    session, job_context, telecaller, inactive_user
):
    await create_lead(session, owner=inactive_user, next_follow_up_at=NOW)

    await assign_due_follow_ups(job_context)

    lead, task = await load_entity(session, Lead), await load_entity(session, Task)
    assert (lead.owner_id, task.assignee_id) == (telecaller.id, telecaller.id)


@pytest.mark.parametrize("successor_role", [Role.MANAGER, Role.YARD, None])
async def test_unbooked_vehicle_of_a_deactivated_user_is_on_the_managers_home(
    session, admin_client, manager_client, telecaller, manager, yard_operator, successor_role
):
    vehicle = await create_vehicle(session, owner=telecaller)
    successor_ids = {Role.MANAGER: str(manager.id), Role.YARD: str(yard_operator.id)}

    await deactivate_user(admin_client, telecaller, successorId=successor_ids.get(successor_role))

    assert get_item_ids(await manager_client.get("/home/vehicles")) == [str(vehicle.id)]


async def test_future_task_of_a_deactivated_user_is_on_the_managers_home(
    session, manager_client, inactive_user
):
    task = await create_task(session, assignee=inactive_user)

    home = (await manager_client.get("/home")).json()

    assert [item["id"] for item in home["teamTasks"]] == [str(task.id)]


async def test_new_due_time_for_a_deactivated_assignee_is_rejected(session, agent, admin_client):
    task = await create_task(session, assignee=agent)
    await deactivate_user(admin_client, agent)

    response = await admin_client.patch(f"/tasks/{task.id}", json={"dueAt": "2026-06-18T10:00:00Z"})

    assert get_error(response) == (422, "user_unavailable")


async def test_reassigning_work_notifies_the_previous_assignee(session, agent, manager, admin_client):
    await create_task(session, assignee=agent)

    await admin_client.post(f"/accounts/{agent.id}/reassign-work", json={"successorId": str(manager.id)})

    assert await session.scalar(select(Notification.kind).filter_by(user_id=agent.id)) == "leads_transferred"
