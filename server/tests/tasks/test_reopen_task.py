import pytest

from scrapline.models import Task
from tests.factories.notifications import list_notification_kinds
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_task, post_comment
from tests.factories.users import create_user
from tests.factories.writes import build_write
from tests.responses import get_error


@pytest.fixture
async def task(session, agent, telecaller):
    return await create_task(session, assignee=agent, creator=telecaller, status="done")


async def post_reopening(client, task):
    return await client.post(f"/tasks/{task.id}/reopen", json=build_write())


@pytest.mark.parametrize("user_index", range(3), ids=["assignee", "creator", "manager"])
async def test_done_task_is_reopened(session, create_client, agent, telecaller, manager, task, user_index):
    await post_reopening(await create_client([agent, telecaller, manager][user_index]), task)

    reopened_task = await load_entity(session, Task)
    assert (reopened_task.status, reopened_task.done_at) == ("open", None)


async def test_reopening_notifies_the_assignee(manager_client, agent_client, task):
    await post_reopening(manager_client, task)

    assert await list_notification_kinds(agent_client) == ["task_reopened"]


async def test_mentioned_user_cannot_reopen(agent_client, yard_client, task):
    await post_comment(agent_client, task, "@Suresh see this")

    assert get_error(await post_reopening(yard_client, task)) == (403, "forbidden")


async def test_automatic_task_cannot_be_reopened(session, manager_client, agent):
    task = await create_task(session, assignee=agent, kind="follow_up", status="done")

    assert get_error(await post_reopening(manager_client, task)) == (409, "task_automatic")


async def test_task_of_a_deactivated_user_goes_to_the_user_who_reopens_it(session, manager_client, manager):
    task = await create_task(session, assignee=await create_user(session, active=False), status="done")

    await post_reopening(manager_client, task)

    assert (await load_entity(session, Task)).assignee_id == manager.id


async def test_done_queued_before_the_reopening_is_rejected(manager_client, agent_client, task):
    await post_reopening(manager_client, task)

    response = await agent_client.post(f"/tasks/{task.id}/done", json=build_write(expectedRevision=0))

    assert get_error(response) == (409, "task_reopened")
