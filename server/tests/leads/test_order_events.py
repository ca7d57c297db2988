from datetime import timedelta

from scrapline.models import Stage
from tests.factories.orders import post_payment, post_void, put_deposit_certificate
from tests.factories.vehicles import create_vehicle


async def get_events_by_kind(client, vehicle):
    response = await client.get(f"/leads/{vehicle.lead_id}")
    return {event["kind"]: event for event in response.json()["orderEvents"]}


async def test_timeline_continues_through_booking_collection_payment_and_certificate(
    telecaller_client, compliance_client, session, agent, clock
):
    vehicle = await create_vehicle(session, agent=agent, stage=Stage.COLLECTED)
    await post_payment(compliance_client, vehicle, 500_000)
    clock.advance_by(timedelta(minutes=1))
    await put_deposit_certificate(compliance_client, vehicle, "COD-7")

    events = await get_events_by_kind(telecaller_client, vehicle)

    assert set(events) == {"pickup_booked", "collected", "payment", "certificate"}
    assert (events["payment"]["amountPaise"], events["certificate"]["reference"]) == (500_000, "COD-7")


async def test_timeline_dates_a_payment_by_the_day_it_was_made(manager_client, session):
    vehicle = await create_vehicle(session)
    await post_payment(manager_client, vehicle, 500_000, paidOn="2026-06-10")

    events = await get_events_by_kind(manager_client, vehicle)

    assert events["payment"]["occurredAt"].startswith("2026-06-10")


async def test_timeline_omits_a_voided_payment(manager_client, session):
    vehicle = await create_vehicle(session)
    [payment] = (await post_payment(manager_client, vehicle, 500_000)).json()["payments"]
    await post_void(manager_client, vehicle, payment["id"])

    assert await get_events_by_kind(manager_client, vehicle) == {}


async def test_timeline_hides_payments_from_a_yard_owner(yard_client, yard_operator, manager_client, session):
    vehicle = await create_vehicle(session, owner=yard_operator, stage=Stage.COLLECTED)
    (await post_payment(manager_client, vehicle, 500_000)).raise_for_status()

    assert set(await get_events_by_kind(yard_client, vehicle)) == {"collected"}
