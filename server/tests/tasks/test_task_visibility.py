import pytest

from scrapline.models import Role
from tests.factories.leads import create_lead
from tests.factories.tasks import create_task, post_comment
from tests.responses import get_error, get_item_ids
from tests.times import NOW


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [
        (Role.TELECALLER, 404),
        (Role.AGENT, 404),
        (Role.YARD, 404),
        (Role.COMPLIANCE, 404),
        (Role.MANAGER, 200),
        (Role.ADMIN, 200),
    ],
)
async def test_only_management_opens_the_tasks_of_others(role_client, task, expected_status):
    assert (await role_client.get(f"/tasks/{task.id}")).status_code == expected_status
    assert (task.title in (await role_client.get(f"/tasks/{task.id}")).text) == (expected_status == 200)


async def test_mention_grants_access_to_its_own_task_only(agent_client, yard_client, session, task, agent):
    other_task = await create_task(session, assignee=agent)

    await post_comment(agent_client, task, "@Suresh Pal please check")

    assert (await yard_client.get(f"/tasks/{task.id}")).status_code == 200
    assert (await yard_client.get(f"/tasks/{other_task.id}")).status_code == 404


async def test_task_hides_a_lead_that_its_assignee_may_not_open(agent_client, session, agent):
    task = await create_task(session, assignee=agent, lead_id=(await create_lead(session)).id)

    body = (await agent_client.get(f"/tasks/{task.id}")).json()

    assert (body["relatedType"], body["canOpenRelated"], body["subject"]) == ("lead", False, None)


async def test_team_view_requires_management(telecaller_client):
    assert get_error(await telecaller_client.get("/tasks?view=team")) == (403, "forbidden")


async def test_assignee_filter_does_not_widen_the_own_view(yard_client, task):
    assert get_item_ids(await yard_client.get(f"/tasks?assigneeId={task.assignee_id}")) == []


async def test_team_view_filters_by_assignee(manager_client, session, task, yard_operator):
    await create_task(session, assignee=yard_operator)

    response = await manager_client.get(f"/tasks?view=team&assigneeId={task.assignee_id}")

    assert get_item_ids(response) == [str(task.id)]


async def test_delegated_view_omits_self_assigned_tasks(telecaller_client, session, task, telecaller):
    await create_task(session, assignee=telecaller)

    assert get_item_ids(await telecaller_client.get("/tasks?view=delegated")) == [str(task.id)]


async def test_default_list_has_unfinished_tasks_earliest_first(agent_client, session, task, agent):
    await create_task(session, assignee=agent, status="done")
    earlier_task = await create_task(session, assignee=agent, status="in_progress", due_at=NOW)

    assert get_item_ids(await agent_client.get("/tasks")) == [str(earlier_task.id), str(task.id)]


async def test_done_tasks_are_listed_latest_first(agent_client, session, agent):
    earlier_task = await create_task(session, assignee=agent, status="done", due_at=NOW)
    later_task = await create_task(session, assignee=agent, status="done")

    assert get_item_ids(await agent_client.get("/tasks?status=done")) == [
        str(later_task.id),
        str(earlier_task.id),
    ]
