import pytest

from scrapline.core.phones import parse_phone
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


@pytest.mark.parametrize(
    "spelling",
    [
        "98111 - 22233",
        "(+91) 98111 22233",
        "0091 98111 22233",
        "+91 (0) 98111 22233",
        "919811122233",
        "98111\u201322233",
        "98111\u00a022233",
        "98/11/12/22/33",
        "98111  -  -  22233",
        "9 8 1 1 1 2 2 2 3 3",
        "९८१११ २२२३३",
        "৯৮১১১-২২২৩৩",
        "+९१ 98111 २२२३३",
        "".join(chr(0xFF10 + int(digit)) for digit in "9811122233"),
        "".join(chr(0x1D7CE + int(digit)) for digit in "9811122233"),
    ],
)
async def test_every_spelling_that_the_duplicate_check_accepts_is_masked(
    session, lead, agent, erase_customer, spelling
):
    assert parse_phone(spelling, "IN") == lead.phone
    await create_task(session, assignee=agent, title=f"Call {spelling} today")

    await erase_customer(lead)

    assert (await load_entity(session, Task)).title == f"Call {'*' * len(spelling)} today"


@pytest.mark.parametrize(
    "template", ["Gate 4 {} 5 pm", "98765 43210 {}", "{}/9876543210", "{}@upi", "फ़ोन{}पर"]
)
async def test_a_phone_that_adjoins_other_text_is_masked(session, lead, agent, erase_customer, template):
    await create_task(session, assignee=agent, title=template.format("98111 22233"))

    await erase_customer(lead)

    assert (await load_entity(session, Task)).title == template.format("*" * 11)


@pytest.mark.parametrize(
    ("other_phone", "expected_title"),
    [("+919000011111", "Call **********"), ("+919822233344", "Call 9822233344")],
)
async def test_a_second_phone_is_masked_unless_another_customer_has_it(
    session, agent, erase_customer, other_phone, expected_title
):
    await create_lead(session, phone=other_phone)
    await create_task(session, assignee=agent, title="Call 9822233344")

    await erase_customer(await create_lead(session, second_phone="+919822233344"))

    assert (await load_entity(session, Task)).title == expected_title


async def test_a_namesake_at_the_same_address_keeps_their_own_details(
    session, lead, manager_client, erase_customer
):
    namesake = await create_lead(
        session, customer_name=lead.customer_name, address=lead.address, notes=lead.phone
    )

    await erase_customer(lead)

    detail = (await manager_client.get(f"/leads/{namesake.id}")).json()
    assert (detail["customerName"], detail["address"]) == ("Zubin Daruwala", "7 Parsi Colony")
