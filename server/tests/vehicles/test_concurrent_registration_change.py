import asyncio

import pytest
from sqlalchemy import select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import acquire_advisory_lock
from scrapline.leads.search import build_registration_key
from scrapline.leads.service import build_registration_columns
from scrapline.models import Lead
from scrapline.workflows.convert_lead import LeadConversion, convert_lead
from tests.factories.leads import build_lead_fields, create_lead
from tests.factories.orders import post_cancellation, post_hold
from tests.factories.vehicles import create_vehicle
from tests.locks import wait_until_blocked
from tests.polling import wait_until
from tests.times import NOW

IS_WAITING_FOR_ADVISORY_LOCK = text(
    "SELECT count(*) > 0 FROM pg_locks JOIN pg_database ON pg_database.oid = database "
    "WHERE locktype = 'advisory' AND NOT granted AND datname = current_database()"
)


async def test_vehicle_created_during_a_registration_change_inherits_the_hold(session, manager_client):
    held_vehicle = await create_vehicle(session, registration_number="AB12CD3456")
    await post_hold(manager_client, held_vehicle)
    await post_cancellation(manager_client, held_vehicle)
    lead = await create_lead(session, registration_number="AB12CD3465")
    await session.execute(select(Lead).with_for_update())
    conversion = asyncio.create_task(manager_client.post(f"/leads/{lead.id}/convert", json={}))
    await wait_until_blocked(session, connection_count=1)
    fields = build_lead_fields(registrationNumber="AB12CD3456")
    edit = asyncio.create_task(manager_client.patch(f"/leads/{lead.id}", json=fields))
    await wait_until_blocked(session, connection_count=2)

    await session.commit()
    conversion_response, _ = await asyncio.gather(conversion, edit)

    response = await manager_client.get(f"/vehicles/{conversion_response.json()['id']}")
    assert response.json()["holdReason"] == "Open loan"


async def test_conversion_locks_the_registration_that_a_concurrent_edit_gave_its_lead(
    session, manager_client
):
    lead = await create_lead(session, registration_number="AB12CD3465")
    async with AsyncSession(session.bind) as other_conversion, other_conversion.begin():
        await acquire_advisory_lock(other_conversion, f"registration:{build_registration_key('AB12CD3456')}")
        await session.execute(
            update(Lead).values(build_registration_columns("", "AB12CD3456", make="", model=""))
        )
        conversion = asyncio.create_task(manager_client.post(f"/leads/{lead.id}/convert", json={}))
        await wait_until_blocked(session, connection_count=1)

        await session.commit()

        await wait_until(lambda: session.scalar(IS_WAITING_FOR_ADVISORY_LOCK))
    assert (await conversion).json()["subject"]["registrationNumber"] == "AB12CD3456"


@pytest.mark.parametrize(
    ("stored_registration", "changes"),
    [
        ("AB12CD3465", {"registrationNumber": "AB 12 CD 3465"}),
        ("", {"registrationNumber": "AB12CD9999"}),
        ("", {"make": "Tata"}),
    ],
)
async def test_edit_and_second_conversion_do_not_deadlock_after_waiting_for_a_conversion(
    session, manager_client, manager, settings, stored_registration, changes
):
    lead = await create_lead(session, registration_number=stored_registration)
    body = {"registrationNumber": "AB12CD3465"}
    await convert_lead(
        session, lead_id=lead.id, conversion=LeadConversion(**body), user=manager, settings=settings, now=NOW
    )
    conversion = asyncio.create_task(manager_client.post(f"/leads/{lead.id}/convert", json=body))
    await wait_until_blocked(session, connection_count=1)
    edit = asyncio.create_task(manager_client.patch(f"/leads/{lead.id}", json=changes))
    await wait_until_blocked(session, connection_count=2)

    await session.commit()

    conversion_response, edit_response = await asyncio.gather(conversion, edit)
    assert edit_response.status_code == 200
    # The conversion is rejected if the edit replaces the registration first.
    assert conversion_response.json().get("code") in (None, "lead_converted")
