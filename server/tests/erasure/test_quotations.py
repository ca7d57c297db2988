import pytest
from sqlalchemy import text

from scrapline.erasure.masking import FREE_TEXT_COLUMNS, select_rows_with_phone
from scrapline.models import Task
from tests.factories.leads import create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import build_task_create, create_task


@pytest.mark.parametrize("phone", ["9811122233", "+91 98111-22233", "098111 22233"])
async def test_an_unlinked_task_that_contains_the_phone_is_masked(
    session, lead, agent, erase_customer, phone
):
    await create_task(session, assignee=agent, title=f"Call zubin daruwala on {phone} today")

    await erase_customer(lead)

    task = await load_entity(session, Task)
    assert task.title == f"Call ************** on {'*' * len(phone)} today"


@pytest.mark.parametrize("title", ["Call Zubin Daruwala on 9811122234", "Check UTR 5598111222331"])
async def test_an_unlinked_task_without_the_phone_is_unchanged(session, lead, agent, erase_customer, title):
    await create_task(session, assignee=agent, title=title)

    await erase_customer(lead)

    assert (await load_entity(session, Task)).title == title


async def test_the_notification_of_an_unlinked_task_is_masked(
    lead, agent, agent_client, manager_client, erase_customer
):
    await manager_client.post("/tasks", json=build_task_create(agent, title="Call 9811122233"))

    await erase_customer(lead)

    response = await agent_client.get("/notifications")
    assert [item["subject"] for item in response.json()["items"]] == ["Call **********"]


async def test_the_notes_of_another_customer_are_masked(session, lead, manager_client, erase_customer):
    other_lead = await create_lead(session, notes="Referred by Zubin Daruwala, 9811122233")

    await erase_customer(lead)

    response = await manager_client.get(f"/leads/{other_lead.id}")
    assert response.json()["notes"] == "Referred by **************, **********"


async def test_a_phone_between_other_numbers_is_masked(session, lead, agent, erase_customer):
    await create_task(session, assignee=agent, title="Gate 4", description="98111.22233, after 5 pm")

    await erase_customer(lead)

    assert (await load_entity(session, Task)).description == "***********, after 5 pm"


@pytest.mark.parametrize("model", FREE_TEXT_COLUMNS)
async def test_the_phone_search_can_use_the_digits_index(session, model):
    statement = select_rows_with_phone(model, "+919811122233")
    sql = statement.compile(session.bind, compile_kwargs={"literal_binds": True})
    await session.execute(text("SET LOCAL enable_seqscan = off"))

    plan_lines = await session.scalars(text(f"EXPLAIN {sql}"))

    assert f"ix_{model.__tablename__}_digits" in "".join(plan_lines)
