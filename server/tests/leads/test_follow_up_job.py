from datetime import timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from scrapline.leads.follow_up_jobs import assign_due_follow_ups
from scrapline.models import Lead, LeadStatus, Notification, Task
from tests.factories.interactions import build_interaction_create
from tests.factories.leads import create_lead
from tests.factories.persistence import count_rows, load_entity, save_entity
from tests.factories.tasks import create_follow_up_task
from tests.times import NOW, parse_local_time

FOLLOW_UP_TIME = parse_local_time("2026-06-15 14:00")


@pytest.fixture
async def lead(session, telecaller):
    return await create_lead(session, owner=telecaller, next_follow_up_at=FOLLOW_UP_TIME)


@pytest.fixture
def run_job_at(job_context, clock):
    async def run_job_at(time):
        clock.current_time = time
        await assign_due_follow_ups(job_context)

    return run_job_at


async def count_tasks_and_notifications(session):
    return await count_rows(session, Task), await count_rows(session, Notification)


async def test_due_follow_up_gives_the_owner_a_task_due_at_the_end_of_the_workday(session, lead, run_job_at):
    await run_job_at(FOLLOW_UP_TIME)

    task = await load_entity(session, Task)
    assert (task.kind, task.assignee_id, task.lead_id) == ("follow_up", lead.owner_id, lead.id)
    assert task.due_at == parse_local_time("2026-06-15 19:00")


async def test_due_follow_up_notifies_the_owner(session, lead, run_job_at):
    await run_job_at(FOLLOW_UP_TIME)

    notification = await load_entity(session, Notification, user_id=lead.owner_id, lead_id=lead.id)
    assert (notification.kind, notification.scheduled_at) == ("follow_up_due", FOLLOW_UP_TIME)


async def test_follow_up_is_not_assigned_before_its_time(session, lead, run_job_at):
    await run_job_at(FOLLOW_UP_TIME - timedelta(seconds=1))

    assert await count_tasks_and_notifications(session) == (0, 0)


async def test_follow_up_due_during_downtime_is_assigned_once(session, lead, run_job_at):
    for time in ("13:59", "14:10", "14:11"):
        await run_job_at(parse_local_time(f"2026-06-15 {time}"))

    assert await count_tasks_and_notifications(session) == (1, 1)


async def test_three_concurrent_scans_assign_a_follow_up_once(session, lead, run_job_at, send_concurrently):
    await send_concurrently([run_job_at(FOLLOW_UP_TIME) for _ in range(3)], locked_model=Lead)

    assert await count_tasks_and_notifications(session) == (1, 1)


async def test_one_scan_assigns_every_due_follow_up_of_an_open_lead(session, run_job_at):
    for status in LeadStatus:
        await create_lead(session, status=status, registration_number="AB12CD3456")

    await run_job_at(NOW + timedelta(days=1))

    assert await count_tasks_and_notifications(session) == (3, 3)


async def test_lead_keeps_its_late_follow_up(run_job_at, get_follow_up_time):
    await run_job_at(FOLLOW_UP_TIME + timedelta(hours=2))

    assert await get_follow_up_time() == FOLLOW_UP_TIME


async def test_next_follow_up_receives_a_new_task(session, lead, run_job_at, create_client, telecaller):
    await run_job_at(FOLLOW_UP_TIME)
    client = await create_client(telecaller)
    await client.post(f"/leads/{lead.id}/interactions", json=build_interaction_create(outcome="no_answer"))

    await run_job_at(FOLLOW_UP_TIME + timedelta(hours=4))

    assert list(await session.scalars(select(Task.status).order_by(Task.created_at))) == ["done", "open"]


async def test_moved_follow_up_reuses_the_unfinished_task(session, lead, run_job_at):
    await run_job_at(FOLLOW_UP_TIME)
    lead.next_follow_up_at = FOLLOW_UP_TIME + timedelta(days=1)
    await save_entity(session, lead)

    await run_job_at(lead.next_follow_up_at)

    assert (await load_entity(session, Task)).due_at == parse_local_time("2026-06-16 19:00")


async def test_moved_follow_up_keeps_the_missed_due_time_in_reports(
    session, lead, run_job_at, create_client, manager, telecaller
):
    await run_job_at(FOLLOW_UP_TIME)
    lead.next_follow_up_at = FOLLOW_UP_TIME + timedelta(days=1)
    await save_entity(session, lead)

    await run_job_at(lead.next_follow_up_at)

    client = await create_client(manager)
    response = await client.get(
        "/staff-performance", params={"startDate": "2026-06-15", "endDate": "2026-06-15"}
    )
    [row] = (row for row in response.json() if row["user"]["id"] == str(telecaller.id))
    assert (row["onTimeTaskCount"], row["dueTaskCount"]) == (0, 1)


async def test_database_rejects_a_second_unfinished_follow_up_task(session, lead):
    await create_follow_up_task(session, lead)

    with pytest.raises(IntegrityError, match="uq_tasks_unfinished_follow_up"):
        await create_follow_up_task(session, lead)
