import asyncio

from sqlalchemy import select

from scrapline.models import Lead
from tests.factories.leads import build_lead_fields, create_lead
from tests.factories.orders import post_cancellation, post_hold
from tests.factories.vehicles import create_vehicle
from tests.locks import wait_until_blocked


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
