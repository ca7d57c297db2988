from datetime import timedelta

import pytest

from scrapline.models import Pickup, Role, Stage
from tests.factories.orders import post_hold, post_payment, put_price
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_failure
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.times import NOW, parse_local_time

YESTERDAY_NIGHT = parse_local_time("2026-06-14 23:59")


async def get_home_field(client, name):
    return (await client.get("/home")).json()[name]


async def test_leads_and_weight_count_from_local_midnight(manager_client, session):
    for time in (YESTERDAY_NIGHT, parse_local_time("2026-06-15 00:00"), NOW):
        await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD, stage_entered_at=time)

    figures = await get_home_field(manager_client, "dayFigures")

    assert (figures["newLeadCount"], figures["receivedWeightKg"]) == (2, 1480)


async def test_unpaid_total_counts_collected_vehicles_less_their_payments(manager_client, session):
    for stage in (Stage.PICKUP_SCHEDULED, Stage.COLLECTED, Stage.RECEIVED_AT_YARD):
        vehicle = await create_vehicle(session, stage=stage, stage_entered_at=YESTERDAY_NIGHT)
        await put_price(manager_client, vehicle, 1_000_000)
        await post_payment(manager_client, vehicle, 300_000)

    assert (await get_home_field(manager_client, "dayFigures"))["unpaidPaise"] == 1_400_000


async def test_figures_count_overdue_and_held_vehicles(manager_client, session):
    await create_vehicle(session, stage=Stage.COLLECTED, stage_entered_at=NOW - timedelta(days=4))
    await post_hold(manager_client, await create_vehicle(session, registration_number="DL1CAA1111"))

    figures = await get_home_field(manager_client, "dayFigures")

    assert (figures["overdueVehicleCount"], figures["heldVehicleCount"]) == (1, 1)


async def test_progress_counts_todays_pickups_by_status(telecaller_client, agent_client, session, agent):
    await create_vehicle(session, agent=agent)
    await agent_client.post(
        f"/pickups/{(await load_entity(session, Pickup)).id}/failure", json=build_pickup_failure()
    )
    for stage in (Stage.PICKUP_SCHEDULED, Stage.COLLECTED, Stage.COLLECTED):
        await create_vehicle(session, stage=stage, agent=agent)

    progress = await get_home_field(telecaller_client, "pickupProgress")

    assert progress == {"scheduled": 1, "enRoute": 0, "collected": 2, "failed": 1, "unbooked": 1}


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD, Role.COMPLIANCE])
async def test_only_management_gets_the_figures(role_client):
    assert await get_home_field(role_client, "dayFigures") is None


async def test_agent_gets_only_their_own_stops_finished_today(agent_client, session, agent):
    await create_vehicle(session, agent=agent)
    await create_vehicle(session, stage=Stage.COLLECTED, agent=agent, stage_entered_at=YESTERDAY_NIGHT)
    await create_vehicle(session, stage=Stage.COLLECTED, agent=await create_user(session, role=Role.AGENT))
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED, agent=agent)

    pickups = await get_home_field(agent_client, "finishedPickups")

    assert [pickup["vehicleId"] for pickup in pickups] == [str(vehicle.id)]
