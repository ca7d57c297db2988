"""Handing work over leaves the figures of a past period as they were."""

from itertools import product

import pytest

from tests.factories.accounts import deactivate_user
from tests.factories.reports import create_due_task, create_resolved_leads
from tests.factories.tasks import create_task
from tests.factories.writes import build_write
from tests.times import parse_local_time

MAY = {"startDate": "2026-05-01", "endDate": "2026-05-31", "groupBy": "owner"}
MAY_SHARES = [("Suresh Pal", 1.0), ("Priya Nair", 0.5)]


@pytest.fixture
async def overdue_task(session, telecaller, yard_operator):
    await create_due_task(session, yard_operator, "2026-05-10 19:00", done_time="2026-05-10 12:00")
    await create_due_task(session, telecaller, "2026-05-10 19:00", done_time="2026-05-10 12:00")
    return await create_task(session, assignee=telecaller, due_at=parse_local_time("2026-05-20 19:00"))


async def test_overdue_task_stays_late_for_the_deactivated_user(
    admin_client, telecaller, yard_operator, overdue_task, fetch_rows
):
    await deactivate_user(admin_client, telecaller, successorId=str(yard_operator.id))

    assert await fetch_rows(metrics=["on_time_share"], **MAY) == MAY_SHARES


async def test_second_reassignment_adds_no_late_task(
    manager_client, agent, yard_operator, overdue_task, fetch_rows
):
    for assignee in (agent, yard_operator):
        await manager_client.patch(f"/tasks/{overdue_task.id}", json={"assigneeId": str(assignee.id)})

    assert await fetch_rows(metrics=["on_time_share"], **MAY) == MAY_SHARES


async def test_new_due_time_counts_for_the_successor_only(
    manager_client, yard_client, yard_operator, overdue_task, fetch_rows
):
    changes = {"assigneeId": str(yard_operator.id), "dueAt": "2026-06-16T10:00:00Z"}
    await manager_client.patch(f"/tasks/{overdue_task.id}", json=changes)
    await yard_client.post(f"/tasks/{overdue_task.id}/done", json=build_write())

    assert await fetch_rows(metrics=["on_time_share"], **MAY) == MAY_SHARES
    assert await fetch_rows(metrics=["on_time_share"], groupBy="owner") == [("Suresh Pal", 1.0)]


async def test_resolved_leads_stay_with_their_owner_at_the_time(
    session, manager_client, telecaller, agent, manager, fetch_rows
):
    leads = await create_resolved_leads(
        session, "2026-05-10 12:00", converted_count=1, lost_count=1, owner=telecaller
    )
    for lead, owner in product(leads, [agent, manager]):
        await manager_client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(owner.id)})

    assert await fetch_rows(metrics=["leads_converted", "leads_lost"], **MAY) == [("Priya Nair", 1, 1)]
