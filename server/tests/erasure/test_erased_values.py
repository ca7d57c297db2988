from datetime import timedelta

import pytest
from sqlalchemy import text

from scrapline.leads.follow_up_jobs import assign_due_follow_ups
from scrapline.models import Task
from tests.factories.interactions import create_interaction
from tests.factories.leads import build_status_update, create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import build_task_create, post_comment
from tests.times import NOW

PERSONAL_DATA_PATTERN = "zubin|daruwala|ज़ुबिन|9811122233|7 parsi|zx7788|canada"


async def find_personal_data(session):
    """Return every text, JSON or array column of the database that holds one of the customer's values."""
    columns = await session.execute(
        text(
            "SELECT table_name, column_name FROM information_schema.columns WHERE table_schema = 'public' "
            "AND data_type IN ('text', 'character varying', 'json', 'jsonb', 'ARRAY')"
        )
    )
    return {
        f"{table}.{column}"
        for table, column in columns.all()
        if await session.scalar(
            text(f'SELECT count(*) FROM "{table}" WHERE "{column}"::text ~* :pattern'),
            {"pattern": PERSONAL_DATA_PATTERN},
        )
    }


@pytest.fixture
async def lead_with_history(session, lead, agent, manager_client, job_context):
    other_lead = await create_lead(session, phone=lead.phone, customer_name="ज़ुबिन")
    lost_update = build_status_update(status="lost", lostReason="Zubin sold it")
    await manager_client.post(f"/leads/{other_lead.id}/status", json=lost_update)
    await create_interaction(session, lead, note="Mrs Daruwala answered")
    task_create = build_task_create(
        agent, title="Visit Zubin", description="7 Parsi Colony", relatedType="lead", relatedId=str(lead.id)
    )
    await manager_client.post("/tasks", json=task_create)
    await post_comment(manager_client, await load_entity(session, Task), "@Imran Khan call 9811122233")
    lead.next_follow_up_at = NOW - timedelta(minutes=1)
    await session.commit()
    await assign_due_follow_ups(job_context)
    return lead


async def test_no_column_holds_an_erased_value(session, lead_with_history, erase_customer):
    assert await find_personal_data(session) == {
        *("customers.name", "customers.phone", "customers.address"),
        *("leads.customer_name", "leads.phone", "leads.address", "leads.notes", "leads.lost_reason"),
        *("leads.search_text", "leads.registration_number", "leads.registration_key"),
        *("interactions.note", "lead_status_changes.lost_reason"),
        *("tasks.title", "tasks.description", "comments.text"),
        *("notifications.subject", "notifications.detail"),
    }

    await erase_customer(lead_with_history)

    assert await find_personal_data(session) == set()


async def test_the_tasks_and_notifications_of_a_deleted_lead_are_erased(
    session, lead_with_history, admin_client, erase_customer
):
    (await admin_client.delete(f"/leads/{lead_with_history.id}")).raise_for_status()

    await erase_customer(lead_with_history)

    assert await find_personal_data(session) == set()


async def test_erasing_a_returning_customer_includes_the_tasks_of_all_deleted_leads(
    session, lead_with_history, admin_client, erase_customer
):
    for item in (await admin_client.get("/leads")).json()["items"]:
        (await admin_client.delete(f"/leads/{item['id']}")).raise_for_status()

    await erase_customer(await create_lead(session, phone=lead_with_history.phone))

    assert await find_personal_data(session) == set()


async def test_a_lost_reason_that_arrives_after_the_erasure_is_not_stored(
    session, lead, telecaller_client, erase_customer
):
    await erase_customer(lead)

    response = await telecaller_client.post(
        f"/leads/{lead.id}/status", json=build_status_update(status="lost", lostReason="Zubin sold it")
    )

    assert response.json()["status"] == "lost"
    assert await find_personal_data(session) == set()


async def test_another_customer_with_the_same_name_is_kept(session, lead_with_history, erase_customer):
    expected_columns = await find_personal_data(session)

    await erase_customer(await create_lead(session, customer_name="Zubin Daruwala"))

    assert await find_personal_data(session) == expected_columns
