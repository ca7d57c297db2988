import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from scrapline.models import Erasure, Lead, LeadStatus, Role, Task, Vehicle
from scrapline.reports.metrics import Metric
from tests.factories.interactions import create_interaction
from tests.factories.leads import create_lead
from tests.factories.persistence import count_rows, load_entity
from tests.factories.reports import build_report_definition
from tests.factories.tasks import create_follow_up_task, create_task
from tests.factories.vehicles import create_vehicle
from tests.locks import wait_until_blocked
from tests.responses import get_error
from tests.times import NOW


@pytest.mark.parametrize("role", [role for role in Role if role != Role.ADMIN])
async def test_only_an_admin_can_erase(role_client, lead):
    response = await role_client.post(f"/customers/{lead.customer_id}/erase")

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("role", "can_erase"), [(Role.ADMIN, True), (Role.MANAGER, False)])
async def test_a_lead_offers_erasure_to_admins(role_client, lead, can_erase):
    assert (await role_client.get(f"/leads/{lead.id}")).json()["canEraseCustomer"] is can_erase


@pytest.mark.parametrize("cancelled_at", [None, NOW])
async def test_a_vehicle_on_any_lead_prevents_erasure(
    session, lead, admin_client, erase_customer, cancelled_at
):
    vehicle = await create_vehicle(session, phone=lead.phone)
    vehicle.cancelled_at = cancelled_at
    await session.commit()

    response = await erase_customer(lead)

    detail = (await admin_client.get(f"/leads/{lead.id}")).json()
    assert get_error(response) == (409, "customer_has_vehicle")
    assert (detail["customerName"], detail["canEraseCustomer"]) == ("Zubin Daruwala", False)


async def test_an_unknown_customer_returns_404(admin_client):
    assert get_error(await admin_client.post(f"/customers/{uuid4()}/erase")) == (404, "not_found")


async def test_a_repeated_erasure_succeeds(lead, erase_customer, session):
    await erase_customer(lead)

    assert (await erase_customer(lead)).status_code == 204
    assert await count_rows(session, Erasure) == 1


async def test_a_concurrent_conversion_and_erasure_do_not_both_succeed(
    session, lead, telecaller_client, erase_customer, send_concurrently
):
    requests = [erase_customer(lead), telecaller_client.post(f"/leads/{lead.id}/convert", json={})]

    responses = await send_concurrently(requests, locked_model=Lead)

    is_erased = (await load_entity(session, Lead)).erased_at is not None
    assert [response.status_code for response in responses].count(409) == 1
    assert await count_rows(session, Vehicle) == (0 if is_erased else 1)


async def test_report_totals_stay_the_same(session, lead, telecaller, admin_client, erase_customer):
    await create_lead(session, phone=lead.phone, owner=telecaller, status=LeadStatus.LOST)
    await create_interaction(session, lead)
    await create_task(session, assignee=telecaller, lead_id=lead.id, status="done")
    overdue_task = await create_follow_up_task(session, lead)
    overdue_task.due_at = NOW - timedelta(hours=1)
    await session.commit()

    async def run_reports():
        definitions = [build_report_definition(metrics=[metric], groupBy="owner") for metric in Metric]
        return [
            (await admin_client.post("/reports/run", json=body)).raise_for_status().json()
            for body in definitions
        ]

    expected_results = await run_reports()
    (await erase_customer(lead)).raise_for_status()

    assert await run_reports() == expected_results


@pytest.mark.parametrize("due_in_hours", [-1, 1])
async def test_no_follow_up_remains(session, lead, erase_customer, due_in_hours):
    task = await create_follow_up_task(session, lead)
    task.due_at = NOW + timedelta(hours=due_in_hours)
    await session.commit()

    await erase_customer(lead)

    assert not (await load_entity(session, Task)).is_unfinished
    assert (await load_entity(session, Lead)).next_follow_up_at is None


async def test_any_user_can_list_the_ids_of_erased_items(session, lead, yard_client, erase_customer):
    task = await create_follow_up_task(session, lead)
    await erase_customer(lead)

    response = await yard_client.get("/erasures")

    assert response.json() == [{"id": str(lead.customer_id), "itemIds": [str(lead.id), str(task.id)]}]


async def test_a_concurrent_customer_edit_and_erasure_do_not_deadlock(
    session, lead, manager_client, erase_customer
):
    await session.execute(select(Lead).with_for_update())
    erasure = asyncio.create_task(erase_customer(lead))
    await wait_until_blocked(session, connection_count=1)
    customer_update = {"name": "Zubin", "phone": "9811122244", "address": ""}
    edit = asyncio.create_task(manager_client.patch(f"/customers/{lead.customer_id}", json=customer_update))
    await wait_until_blocked(session, connection_count=2)
    await session.commit()

    assert [response.status_code for response in await asyncio.gather(erasure, edit)] == [204, 404]
