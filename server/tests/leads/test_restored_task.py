from datetime import timedelta

import pytest

from scrapline.leads.follow_up_jobs import assign_due_follow_ups
from scrapline.models import Task, User
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_task
from tests.times import NOW


@pytest.fixture
async def late_task(session, lead):
    return await create_task(
        session,
        assignee=await session.get(User, lead.owner_id),
        kind="follow_up",
        lead_id=lead.id,
        due_at=NOW - timedelta(days=6),
    )


async def test_deleting_the_outcome_reopens_its_task_with_the_original_due_time(
    session, job_context, telecaller_client, log_interaction, late_task
):
    await telecaller_client.delete(f"/interactions/{await log_interaction(outcome='reached')}")
    await assign_due_follow_ups(job_context)

    task = await load_entity(session, Task)
    assert (task.status, task.due_at) == ("open", NOW - timedelta(days=6))


async def test_editing_the_outcome_into_a_note_reopens_its_task(
    session, telecaller_client, log_interaction, late_task
):
    changes = {"type": "note", "outcome": None, "note": "Wrong lead"}

    await telecaller_client.patch(f"/interactions/{await log_interaction()}", json=changes)

    assert (await load_entity(session, Task)).status == "open"


async def test_later_outcome_completes_the_task_in_place_of_the_deleted_one(
    session, telecaller_client, log_interaction, late_task
):
    mistaken_id = await log_interaction(ageMs=3_600_000)
    await log_interaction()

    await telecaller_client.delete(f"/interactions/{mistaken_id}")

    assert (await load_entity(session, Task)).done_at == NOW
