from sqlalchemy import select

from scrapline.models import Notification, Stage, Task
from tests.factories.leads import create_lead
from tests.factories.orders import post_cancellation, post_conversion, post_hold, reopen_and_convert
from tests.factories.stages import create_stage_move
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.responses import get_error

NEW_REGISTRATION = {"registrationNumber": "HR26XY9999"}


async def test_collection_of_the_previous_registration_is_rejected(
    session, agent, agent_client, manager_client
):
    vehicle = await create_vehicle(session, agent=agent, registration_number="DL3CA1111")
    stage_move = await create_stage_move(session, vehicle, expectedRegistration="DL3CA1111")
    await manager_client.patch(f"/leads/{vehicle.lead_id}", json=NEW_REGISTRATION)

    response = await agent_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)

    assert get_error(response) == (409, "registration_changed")
    assert response.json()["registrationNumber"] == "HR26XY9999"


async def test_conversion_of_the_previous_registration_is_rejected(session, manager_client):
    lead = await create_lead(session, registration_number="HR26XY9999")

    response = await post_conversion(manager_client, lead, expectedRegistration="DL3CA1111")

    assert get_error(response) == (409, "registration_changed")


async def test_new_registration_is_delivered_to_the_agents_task_and_inbox(session, agent, manager_client):
    vehicle = await create_vehicle(session, agent=agent)

    await manager_client.patch(f"/leads/{vehicle.lead_id}", json=NEW_REGISTRATION)

    assert await session.scalar(select(Task.title)) == "HR26XY9999"
    assert await session.scalar(select(Notification.subject).filter_by(user_id=agent.id)) == "HR26XY9999"


async def test_edit_cannot_respell_the_registration_of_a_closed_vehicle(session, manager_client):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED, registration_number="MH 12 345")

    response = await manager_client.patch(
        f"/leads/{vehicle.lead_id}", json={"registrationNumber": "MH 01 2345"}
    )

    assert get_error(response) == (409, "identity_locked")


async def test_correcting_a_mistyped_registration_returns_its_hold(session, manager_client):
    stolen_vehicle = await create_vehicle(session, registration_number="DL3CA1111")
    await post_hold(manager_client, stolen_vehicle, reason="Stolen")
    await post_cancellation(manager_client, stolen_vehicle)
    mistyped_lead = await create_lead(session, registration_number="DL3CA1111")
    vehicle_id = (await post_conversion(manager_client, mistyped_lead)).json()["id"]

    correction = await manager_client.post(
        f"/vehicles/{vehicle_id}/identity-corrections",
        json=build_write(reason="Typing error", **NEW_REGISTRATION),
    )

    assert correction.json()["holdReason"] is None
    assert (await reopen_and_convert(manager_client, stolen_vehicle.lead_id)).json()["holdReason"] == "Stolen"
