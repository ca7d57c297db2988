import pytest

from scrapline.models import Role, Stage
from tests.factories.handovers import post_drop_off
from tests.factories.orders import post_cancellation, post_hold
from tests.factories.persistence import save_entity
from tests.factories.pickups import build_pickup_failure
from tests.factories.vehicles import create_vehicle
from tests.times import parse_local_time


async def get_board(client, date="2026-06-15"):
    return (await client.get("/pickup-board", params={"date": date})).raise_for_status().json()


async def list_stops(client, date="2026-06-15"):
    return [stop for agent in (await get_board(client, date))["agents"] for stop in agent["stops"]]


async def list_unbooked_ids(client):
    return [vehicle["id"] for vehicle in (await get_board(client))["unbookedVehicles"]]


@pytest.mark.parametrize("role", Role)
async def test_only_roles_that_book_may_open_the_board(role_client, role):
    response = await role_client.get("/pickup-board?date=2026-06-15")

    assert response.status_code == (200 if role in (Role.TELECALLER, Role.MANAGER, Role.ADMIN) else 403)


async def test_stop_has_its_plate_area_slot_and_status(telecaller_client, pickup, locality):
    [stop] = await list_stops(telecaller_client)

    assert stop["subject"]["registrationNumber"] == "AB12CD3456"
    assert (stop["area"], stop["slot"], stop["status"]) == (
        locality.label.split(",")[0],
        "afternoon",
        "scheduled",
    )


async def test_agent_without_stops_is_listed(telecaller_client, agent):
    board = await get_board(telecaller_client)

    assert board["agents"] == [{"id": str(agent.id), "name": agent.name, "isBookable": True, "stops": []}]


async def test_deactivated_agent_with_a_stop_is_not_bookable(telecaller_client, session, agent, pickup):
    agent.active = False
    await save_entity(session, agent)

    assert [row["isBookable"] for row in (await get_board(telecaller_client))["agents"]] == [False]


async def test_moved_stop_is_counted_on_its_new_day(telecaller_client, pickup):
    await telecaller_client.patch(f"/pickups/{pickup.id}", json={"date": "2026-06-17"})

    board = await get_board(telecaller_client, "2026-06-16")

    assert board["days"][0]["date"] == "2026-06-15"
    assert [day["stopCount"] for day in board["days"]] == [0, 0, 1, 0, 0]


async def test_cancelled_order_has_no_stop(manager_client, vehicle, pickup):
    await post_cancellation(manager_client, vehicle)

    assert await list_stops(manager_client) == []


async def test_open_stop_of_an_earlier_day_is_late_today(create_client, telecaller, clock, pickup):
    clock.current_time = parse_local_time("2026-06-16 00:05")

    stops = await list_stops(await create_client(telecaller), "2026-06-16")

    assert [stop["isLate"] for stop in stops] == [True]


async def test_ended_slot_is_not_bookable(create_client, telecaller, clock):
    clock.current_time = parse_local_time("2026-06-15 12:00")

    assert (await get_board(await create_client(telecaller)))["bookableSlots"] == ["afternoon", "evening"]


async def test_vehicle_is_unbooked_again_after_a_failed_pickup(
    telecaller_client, agent_client, vehicle, pickup
):
    assert await list_unbooked_ids(telecaller_client) == []

    await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())

    assert await list_unbooked_ids(telecaller_client) == [str(vehicle.id)]


async def test_only_a_bookable_vehicle_is_unbooked(manager_client, session, vehicle):
    await create_vehicle(session, stage=Stage.COLLECTED)
    for index, post_write in enumerate([post_hold, post_cancellation, post_drop_off]):
        other_vehicle = await create_vehicle(session, registration_number=f"DL1CAA111{index}")
        (await post_write(manager_client, other_vehicle)).raise_for_status()

    assert await list_unbooked_ids(manager_client) == [str(vehicle.id)]
