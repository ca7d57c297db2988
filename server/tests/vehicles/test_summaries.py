"""A list computes a vehicle's summary in SQL, and the detail computes it in Python."""

from datetime import timedelta

import pytest

from scrapline.models import Role, Stage
from tests.factories.orders import post_cancellation, post_payment, put_price
from tests.factories.pickups import build_pickup_create
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.times import NOW


async def assert_list_matches_detail(client, vehicle):
    [summary] = (await client.get("/vehicles")).json()["items"]
    detail = (await client.get(f"/vehicles/{vehicle.id}")).json()
    assert summary == {name: detail[name] for name in summary}


@pytest.mark.parametrize("role", [Role.MANAGER, Role.YARD])
async def test_list_matches_the_detail_of_a_partly_paid_overdue_vehicle(
    role_client, manager_client, session, agent
):
    vehicle = await create_vehicle(
        session, agent=agent, stage=Stage.COLLECTED, stage_entered_at=NOW - timedelta(days=4)
    )
    await put_price(manager_client, vehicle, 500_000)
    (await post_payment(manager_client, vehicle, 200_000)).raise_for_status()

    await assert_list_matches_detail(role_client, vehicle)


@pytest.mark.parametrize("stage", [Stage.PICKUP_SCHEDULED, Stage.COLLECTED, Stage.CLOSED])
async def test_list_matches_the_detail_of_a_vehicle_without_a_price(manager_client, session, stage):
    await assert_list_matches_detail(manager_client, await create_vehicle(session, stage=stage))


async def test_list_matches_the_detail_of_a_cancelled_vehicle(manager_client, session, agent):
    vehicle = await create_vehicle(session, agent=agent, stage_entered_at=NOW - timedelta(days=4))
    await put_price(manager_client, vehicle, 500_000)
    (await post_cancellation(manager_client, vehicle)).raise_for_status()

    await assert_list_matches_detail(manager_client, vehicle)


async def test_list_matches_the_detail_of_a_rebooked_vehicle(manager_client, session, agent, locality):
    vehicle = await create_vehicle(session)
    booking = build_pickup_create(vehicle, agent, locality)
    await manager_client.post("/pickups", json=booking)
    await manager_client.post(f"/pickups/{booking['id']}/failure", json=build_write(reason="Not at home"))
    rebooking = build_pickup_create(vehicle, agent, locality, slot="evening")
    (await manager_client.post("/pickups", json=rebooking)).raise_for_status()

    await assert_list_matches_detail(manager_client, vehicle)


@pytest.mark.parametrize(
    ("role", "can_view_area"), [(Role.TELECALLER, True), (Role.AGENT, False), (Role.YARD, False)]
)
async def test_booked_vehicle_shows_its_area_only_to_users_who_see_the_address(
    role_client, session, agent, locality, can_view_area
):
    vehicle = await create_vehicle(session, agent=agent)

    [summary] = (await role_client.get("/vehicles")).json()["items"]

    expected_area = locality.label.rpartition(", ")[0] if can_view_area else None
    assert summary["pickupAssignment"] == {"agentName": agent.name, "area": expected_area}
    await assert_list_matches_detail(role_client, vehicle)


async def test_booked_vehicle_shows_its_area_to_its_agent(agent_client, session, agent):
    vehicle = await create_vehicle(session, agent=agent)

    [summary] = (await agent_client.get("/vehicles")).json()["items"]

    assert summary["pickupAssignment"]["area"] is not None
    await assert_list_matches_detail(agent_client, vehicle)
