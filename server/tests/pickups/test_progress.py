from scrapline.models import Task
from tests.factories.persistence import count_rows, load_entity
from tests.factories.pickups import (
    build_location,
    build_pickup_create,
    build_pickup_failure,
    build_pickup_start,
)
from tests.responses import get_error
from tests.times import NOW


async def test_start_records_the_location_and_starts_the_task(agent_client, session, pickup):
    await agent_client.post(
        f"/pickups/{pickup.id}/start", json=build_pickup_start(location=build_location(lat=28.5))
    )

    await session.refresh(pickup)
    assert (pickup.status, pickup.started_at, pickup.start_lat) == ("en_route", NOW, 28.5)
    assert (await load_entity(session, Task)).status == "in_progress"


async def test_failure_replaces_the_pickup_task_with_a_rebooking_task(agent_client, session, pickup, vehicle):
    response = await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())

    assert response.json()["status"] == "failed"
    assert (await load_entity(session, Task, kind="pickup")).status == "cancelled"
    assert (await load_entity(session, Task, kind="rebooking")).assignee_id == vehicle.lead.owner_id


async def test_rebooking_completes_its_task_and_keeps_the_failed_attempt(
    agent_client, telecaller_client, session, pickup, vehicle, agent, locality
):
    await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())

    response = await telecaller_client.post("/pickups", json=build_pickup_create(vehicle, agent, locality))

    assert [attempt["id"] for attempt in response.json()["otherAttempts"]] == [str(pickup.id)]
    assert (await load_entity(session, Task, kind="rebooking")).status == "done"


async def test_rebooking_task_moves_to_the_new_lead_owner(
    agent_client, manager_client, session, pickup, vehicle, telecaller
):
    await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())

    await manager_client.put(f"/leads/{vehicle.lead_id}/owner", json={"ownerId": str(telecaller.id)})

    assert (await load_entity(session, Task, kind="rebooking")).assignee_id == telecaller.id


async def test_failed_pickup_cannot_be_started(agent_client, pickup):
    await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())

    response = await agent_client.post(f"/pickups/{pickup.id}/start", json=build_pickup_start())

    assert get_error(response) == (409, "pickup_finished")


async def test_replayed_start_succeeds_after_the_pickup_failed(agent_client, pickup):
    pickup_start = build_pickup_start()
    await agent_client.post(f"/pickups/{pickup.id}/start", json=pickup_start)
    await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())

    response = await agent_client.post(f"/pickups/{pickup.id}/start", json=pickup_start)

    assert response.json()["status"] == "failed"


async def test_replayed_failure_adds_no_task(agent_client, session, pickup):
    failure = build_pickup_failure()
    await agent_client.post(f"/pickups/{pickup.id}/failure", json=failure)

    response = await agent_client.post(f"/pickups/{pickup.id}/failure", json=failure)

    assert response.status_code == 200
    assert await count_rows(session, Task) == 2
