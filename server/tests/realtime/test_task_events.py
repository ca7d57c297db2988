import pytest

from scrapline.models import Role, Task
from tests.factories.interactions import build_interaction_create
from tests.factories.leads import create_lead
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_fields, build_pickup_start, create_pickup
from tests.factories.tasks import (
    build_task_create,
    build_task_fields,
    create_follow_up_task,
    create_task,
    post_comment,
)
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.sockets import receive_committed_event_types, receive_event


async def receive_task_id(socket):
    return (await receive_event(socket, "task.changed"))["taskId"]


async def test_new_task_is_delivered_to_its_assignee(connect_user, agent, yard_client):
    socket = await connect_user(agent)

    response = await yard_client.post("/tasks", json=build_task_create(agent))

    assert await receive_task_id(socket) == response.json()["id"]


@pytest.mark.parametrize("action", ["start", "done", "cancel"])
async def test_status_change_is_delivered_to_a_manager(
    connect_user, session, agent, agent_client, manager, action
):
    task = await create_task(session, assignee=agent)
    socket = await connect_user(manager)

    await agent_client.post(f"/tasks/{task.id}/{action}", json=build_write())

    assert await receive_task_id(socket) == str(task.id)


async def test_reassignment_is_delivered_to_the_previous_assignee(
    connect_user, session, agent, manager, manager_client
):
    task = await create_task(session, assignee=agent, creator=manager)
    socket = await connect_user(agent)

    await manager_client.patch(f"/tasks/{task.id}", json=build_task_fields(manager))

    assert await receive_task_id(socket) == str(task.id)


@pytest.mark.parametrize(("text", "is_received"), [("@Suresh please check", True), ("On my way", False)])
async def test_comment_is_delivered_to_another_user_only_if_mentioned(
    connect_user, session, agent, agent_client, yard_operator, text, is_received
):
    socket = await connect_user(yard_operator)

    await post_comment(agent_client, await create_task(session, assignee=agent), text)

    assert ("task.changed" in await receive_committed_event_types(socket, session)) == is_received


async def test_outcome_publishes_the_follow_up_task(connect_user, session, agent, manager_client):
    task = await create_follow_up_task(session, await create_lead(session, owner=agent))
    socket = await connect_user(agent)

    await manager_client.post(f"/leads/{task.lead_id}/interactions", json=build_interaction_create())

    assert await receive_task_id(socket) == str(task.id)


async def test_pickup_start_publishes_the_pickup_task(connect_user, session, agent, agent_client, manager):
    pickup = await create_pickup(session, await create_vehicle(session), agent=agent)
    socket = await connect_user(manager)

    await agent_client.post(f"/pickups/{pickup.id}/start", json=build_pickup_start())

    assert await receive_task_id(socket) == str((await load_entity(session, Task)).id)


@pytest.mark.parametrize("is_mentioned", [True, False])
async def test_automatic_completion_is_delivered_to_only_the_users_mentioned_in_that_task(
    connect_user, session, agent, yard_operator, manager_client, is_mentioned
):
    task = await create_follow_up_task(session, await create_lead(session, owner=agent))
    commented_task = task if is_mentioned else await create_task(session, assignee=agent)
    await post_comment(manager_client, commented_task, "@Suresh please check")
    socket = await connect_user(yard_operator)
    # Discards the comment's own event, which a slow listener delivers after the socket has connected.
    await receive_committed_event_types(socket, session)

    await manager_client.post(f"/leads/{task.lead_id}/interactions", json=build_interaction_create())

    assert ("task.changed" in await receive_committed_event_types(socket, session)) == is_mentioned


async def test_pickup_reassignment_publishes_the_task_to_the_previous_agent(
    connect_user, session, agent, manager_client, locality
):
    pickup = await create_pickup(session, await create_vehicle(session), agent=agent)
    new_agent = await create_user(session, role=Role.AGENT)
    socket = await connect_user(agent)

    await manager_client.patch(f"/pickups/{pickup.id}", json=build_pickup_fields(new_agent, locality))

    assert await receive_task_id(socket) == str((await load_entity(session, Task)).id)
