import pytest

from scrapline.models import Lead, Task, User
from tests.factories.interactions import build_interaction_create
from tests.factories.leads import create_lead
from tests.factories.persistence import load_entity, save_entity
from tests.factories.pickups import build_pickup_failure, create_pickup
from tests.factories.tasks import build_task_fields, create_follow_up_task, post_comment
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.responses import get_error


@pytest.fixture
async def pickup(session, agent, yard_operator):
    """The lead's owner may not book pickups. A manager booked this one."""
    return await create_pickup(session, await create_vehicle(session, owner=yard_operator), agent=agent)


@pytest.fixture
async def booker(session, pickup):
    return await load_entity(session, User, id=(await load_entity(session, Task)).creator_id)


async def fail_pickup(client, session, pickup):
    await client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())
    return await load_entity(session, Task, kind="rebooking")


@pytest.mark.parametrize("action", ["start", "done"])
async def test_pickup_task_progresses_only_through_its_pickup(agent_client, session, pickup, action):
    task = await load_entity(session, Task, pickup_id=pickup.id)

    response = await agent_client.post(f"/tasks/{task.id}/{action}", json=build_write())

    assert get_error(response) == (409, "task_automatic")


async def test_automatic_task_cannot_be_edited_or_reassigned(manager_client, session, pickup, manager):
    task = await load_entity(session, Task, pickup_id=pickup.id)

    response = await manager_client.patch(f"/tasks/{task.id}", json=build_task_fields(manager))

    assert get_error(response) == (409, "task_automatic")


@pytest.mark.parametrize("action", ["done", "cancel"])
async def test_follow_up_task_cannot_be_finished_directly(manager_client, session, manager, action):
    task = await create_follow_up_task(session, await create_lead(session, owner=manager))

    response = await manager_client.post(f"/tasks/{task.id}/{action}", json=build_write())

    assert get_error(response) == (409, "task_automatic")


async def test_outcome_completes_a_started_follow_up_task(telecaller_client, session, telecaller):
    task = await create_follow_up_task(session, await create_lead(session, owner=telecaller))
    (await telecaller_client.post(f"/tasks/{task.id}/start", json=build_write())).raise_for_status()

    await telecaller_client.post(f"/leads/{task.lead_id}/interactions", json=build_interaction_create())

    assert (await load_entity(session, Task)).status == "done"


async def test_booker_rebooks_when_the_lead_owner_may_not(
    agent_client, session, pickup, booker, list_notified_user_ids
):
    task = await fail_pickup(agent_client, session, pickup)

    assert task.assignee_id == booker.id
    assert await list_notified_user_ids("task_assigned") == [booker.id]


@pytest.mark.usefixtures("telecaller")
async def test_manager_rebooks_when_the_booker_is_inactive(agent_client, session, pickup, booker, manager):
    booker.active = False
    await save_entity(session, booker)

    task = await fail_pickup(agent_client, session, pickup)

    assert task.assignee_id == manager.id


async def test_invited_manager_receives_no_rebooking_task(agent_client, session, pickup, booker, telecaller):
    booker.active = False
    await create_user(session, role="manager", password_hash=None)

    task = await fail_pickup(agent_client, session, pickup)

    assert task.assignee_id == telecaller.id


async def test_rebooking_task_stays_when_the_new_lead_owner_may_not_book(
    agent_client, manager_client, session, pickup, booker, agent
):
    task = await fail_pickup(agent_client, session, pickup)
    lead = await load_entity(session, Lead)

    response = await manager_client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(agent.id)})

    await session.refresh(task)
    assert (response.status_code, task.assignee_id) == (200, booker.id)


async def test_failure_reason_is_hidden_from_a_mentioned_yard_operator(
    agent_client, manager_client, yard_client, session, pickup
):
    task = await fail_pickup(agent_client, session, pickup)

    await post_comment(manager_client, task, "@Suresh this one arrives later")

    assert (await yard_client.get(f"/tasks/{task.id}")).json()["description"] == ""


async def test_admin_rebooks_when_the_successor_may_not(
    agent_client, admin_client, session, pickup, booker, agent, admin
):
    task = await fail_pickup(agent_client, session, pickup)

    await admin_client.post(f"/accounts/{booker.id}/deactivate", json={"successorId": str(agent.id)})

    await session.refresh(task)
    assert task.assignee_id == admin.id
