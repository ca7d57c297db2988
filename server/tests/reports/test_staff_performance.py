from scrapline.models import Stage, TaskStatus
from tests.factories.interactions import create_interaction
from tests.factories.leads import create_lead
from tests.factories.reports import JUNE, create_department_user, create_due_task, create_stage_record
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle


async def fetch_performance_by_name(client, **params):
    response = await client.get("/staff-performance", params=JUNE | params)
    return {row["user"]["name"]: row for row in response.raise_for_status().json()}


async def test_on_time_share_leaves_out_cancelled_tasks_and_unfinished_tasks_not_yet_due(
    session, agent, fetch_total
):
    await create_due_task(session, agent, "2026-06-10 19:00", done_time="2026-06-10 19:00")
    await create_due_task(session, agent, "2026-06-20 19:00", done_time="2026-06-14 12:00")
    await create_due_task(session, agent, "2026-06-10 19:00", done_time="2026-06-10 19:01")
    await create_due_task(session, agent, "2026-06-10 19:00", status=TaskStatus.OPEN)
    await create_due_task(session, agent, "2026-06-10 19:00", status=TaskStatus.IN_PROGRESS)
    await create_due_task(session, agent, "2026-06-10 19:00", status=TaskStatus.CANCELLED)
    await create_due_task(session, agent, "2026-06-20 19:00", status=TaskStatus.OPEN)
    await create_due_task(session, agent, "2026-05-31 19:00", done_time="2026-06-01 10:00")

    assert await fetch_total("on_time_share") == 2 / 5


async def test_on_time_share_comes_with_its_counts(session, manager_client, agent):
    await create_due_task(session, agent, "2026-06-10 19:00", done_time="2026-06-10 12:00")
    await create_due_task(session, agent, "2026-06-10 19:00")

    row = (await fetch_performance_by_name(manager_client))[agent.name]

    assert (row["onTimeShare"], row["onTimeTaskCount"], row["dueTaskCount"]) == (0.5, 1, 2)


async def test_a_user_without_due_tasks_has_no_share(manager_client, agent):
    row = (await fetch_performance_by_name(manager_client))[agent.name]

    assert (row["onTimeShare"], row["dueTaskCount"]) == (None, 0)


async def test_stage_moves_and_interactions_are_counted_per_user(session, manager_client, agent):
    vehicle = await create_vehicle(session)
    await create_stage_record(session, vehicle, Stage.COLLECTED, "2026-06-10 10:00", user_id=agent.id)
    await create_stage_record(session, vehicle, Stage.RECEIVED_AT_YARD, "2026-06-10 15:00")
    await create_interaction(session, vehicle.lead, user_id=agent.id)
    await create_interaction(session, vehicle.lead, user_id=agent.id)

    row = (await fetch_performance_by_name(manager_client))[agent.name]

    assert (row["stageMoveCount"], row["interactionCount"]) == (1, 2)


async def test_a_conversion_is_credited_to_the_converter_and_not_the_owner(
    session, manager_client, manager, telecaller
):
    lead = await create_lead(session, owner=telecaller, registration_number="AB12CD3456")
    await manager_client.post(f"/leads/{lead.id}/convert", json={})

    rows = await fetch_performance_by_name(manager_client)

    assert (rows[manager.name]["conversionCount"], rows[telecaller.name]["conversionCount"]) == (1, 0)


async def test_department_filter_lists_only_its_members(session, manager_client):
    member = await create_department_user(session, "Sales", name="Priya Nair")
    await create_department_user(session, "Yard", name="Suresh Pal")

    rows = await fetch_performance_by_name(manager_client, departmentId=str(member.department_id))

    assert list(rows) == ["Priya Nair"]


async def test_an_inactive_user_is_listed_only_with_work_in_the_range(session, manager_client, manager):
    former_agent = await create_user(session, name="Arjun Das", active=False)
    await create_user(session, name="Meena Iyer", active=False)
    await create_due_task(session, former_agent, "2026-06-10 19:00")

    assert list(await fetch_performance_by_name(manager_client)) == ["Arjun Das", manager.name]


async def test_users_are_ordered_by_on_time_share(session, manager_client, manager, agent, telecaller):
    await create_due_task(session, manager, "2026-06-10 19:00", done_time="2026-06-10 12:00")
    await create_due_task(session, telecaller, "2026-06-10 19:00")

    assert list(await fetch_performance_by_name(manager_client)) == [
        manager.name,
        telecaller.name,
        agent.name,
    ]
