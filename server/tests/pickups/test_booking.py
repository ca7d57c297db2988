from uuid import uuid4

import pytest

from scrapline.models import Pickup, Role, Stage, Task
from tests.factories.persistence import count_rows, load_entity
from tests.factories.pickups import build_pickup_create
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error
from tests.times import parse_local_time


@pytest.fixture
def pickup_create(vehicle, agent, locality):
    return build_pickup_create(vehicle, agent, locality)


@pytest.mark.parametrize(
    ("slot", "slot_end"), [("morning", "12:00"), ("afternoon", "15:00"), ("evening", "18:00")]
)
async def test_booking_gives_the_agent_a_task_due_at_the_slot_end(
    telecaller_client, session, agent, pickup_create, slot, slot_end
):
    await telecaller_client.post("/pickups", json=pickup_create | {"slot": slot})

    task = await load_entity(session, Task)
    assert (task.assignee_id, task.due_at) == (agent.id, parse_local_time(f"2026-06-15 {slot_end}"))


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [
        ("telecaller", 201),
        ("agent", 403),
        ("yard", 403),
        ("compliance", 403),
        ("manager", 201),
        ("admin", 201),
    ],
)
async def test_only_sales_roles_book(role_client, pickup_create, expected_status, session):
    response = await role_client.post("/pickups", json=pickup_create)

    assert response.status_code == expected_status
    assert await count_rows(session, Pickup) == (1 if response.is_success else 0)


@pytest.mark.parametrize("user_fields", [{"role": "agent", "active": False}, {"role": "yard"}], ids=str)
async def test_booking_without_an_active_agent_leaves_no_pickup_or_task(
    telecaller_client, session, pickup_create, user_fields
):
    user = await create_user(session, **user_fields)

    response = await telecaller_client.post("/pickups", json=pickup_create | {"agentId": str(user.id)})

    assert get_error(response) == (422, "user_unavailable")
    assert await count_rows(session, Pickup) == 0
    assert await count_rows(session, Task) == 0


async def test_ended_slot_is_rejected(telecaller_client, pickup_create):
    response = await telecaller_client.post("/pickups", json=pickup_create | {"date": "2026-06-14"})

    assert get_error(response) == (422, "slot_in_past")


@pytest.mark.parametrize("locality_id", [2**31 - 1, 2**31])
async def test_unknown_locality_is_rejected(telecaller_client, pickup_create, locality_id):
    response = await telecaller_client.post("/pickups", json=pickup_create | {"localityId": locality_id})

    assert get_error(response) == (422, "validation_failed")


async def test_concurrent_bookings_give_one_success_and_one_conflict(
    telecaller_client, pickup_create, send_concurrently
):
    requests = [
        telecaller_client.post("/pickups", json=pickup_create | {"id": str(uuid4())}) for _ in range(2)
    ]

    responses = await send_concurrently(requests, locked_model=Pickup)

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_collected_vehicle_cannot_be_booked(telecaller_client, session, agent, locality):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)

    response = await telecaller_client.post("/pickups", json=build_pickup_create(vehicle, agent, locality))

    assert get_error(response) == (409, "pickup_finished")


async def test_replayed_booking_creates_one_task(telecaller_client, session, pickup_create):
    await telecaller_client.post("/pickups", json=pickup_create)

    response = await telecaller_client.post("/pickups", json=pickup_create)

    assert response.status_code == 201
    assert await count_rows(session, Task) == 1


@pytest.mark.usefixtures("pickup")
@pytest.mark.parametrize(("slot", "expected_count"), [("afternoon", 1), ("evening", 0)])
async def test_agent_list_counts_the_pickups_of_active_agents(
    telecaller_client, session, agent, slot, expected_count
):
    await create_user(session, role=Role.AGENT, active=False)

    response = await telecaller_client.get("/pickups/agents", params={"date": "2026-06-15", "slot": slot})

    assert response.json() == [{"id": str(agent.id), "name": agent.name, "pickupCount": expected_count}]
