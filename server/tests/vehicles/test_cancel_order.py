from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from scrapline.models import Role, Stage, Task, Vehicle
from tests.factories.orders import post_cancellation
from tests.factories.pickups import build_pickup_create, build_pickup_start
from tests.factories.stages import build_correction, build_rollback, build_stage_move, create_stage_move
from tests.factories.tasks import create_task
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_time
from tests.times import NOW


@pytest.fixture
async def vehicle(session, telecaller, agent):
    return await create_vehicle(session, owner=telecaller, agent=agent)


@pytest.mark.parametrize(
    ("stage", "expected_result"),
    [(Stage.PICKUP_SCHEDULED, (200, None)), (Stage.COLLECTED, (409, "too_late_to_cancel"))],
)
async def test_owner_cancels_before_collection(
    telecaller_client, telecaller, session, stage, expected_result
):
    vehicle = await create_vehicle(session, stage=stage, owner=telecaller)

    assert get_error(await post_cancellation(telecaller_client, vehicle)) == expected_result


@pytest.mark.parametrize(
    ("stage", "expected_result"),
    [(Stage.DOCUMENTS_VERIFIED, (200, None)), (Stage.DEPOLLUTED, (409, "too_late_to_cancel"))],
)
async def test_manager_cancels_before_depollution(manager_client, session, stage, expected_result):
    vehicle = await create_vehicle(session, stage=stage)

    assert get_error(await post_cancellation(manager_client, vehicle)) == expected_result


@pytest.mark.parametrize("role", [role for role in Role if role != Role.MANAGER])
async def test_other_users_cannot_cancel(role_client, vehicle):
    assert get_error(await post_cancellation(role_client, vehicle)) == (403, "forbidden")


async def test_pickup_tasks_and_reminder_are_cancelled(
    telecaller_client, agent_client, agent, session, vehicle
):
    await create_task(session, assignee=agent, vehicle_id=vehicle.id)

    response = await post_cancellation(telecaller_client, vehicle)

    assert [pickup["status"] for pickup in response.json()["pickups"]] == ["cancelled"]
    assert list(await session.scalars(select(Task.status))) == ["cancelled", "cancelled"]
    assert (await agent_client.get("/reminders")).json() == []


async def test_a_task_of_the_lead_is_cancelled(telecaller_client, agent_client, agent, session, vehicle):
    task = await create_task(session, assignee=agent, lead_id=vehicle.lead_id)

    await post_cancellation(telecaller_client, vehicle)

    assert (await agent_client.get(f"/tasks/{task.id}")).json()["status"] == "cancelled"


async def test_agent_is_notified_once_despite_a_retry(telecaller_client, agent_client, vehicle):
    cancellation_id = str(uuid4())
    for _ in range(2):
        (await post_cancellation(telecaller_client, vehicle, id=cancellation_id)).raise_for_status()

    response = await agent_client.get("/notifications")

    assert [item["kind"] for item in response.json()["items"]] == ["pickup_cancelled"]


async def test_lead_is_lost_at_the_time_of_cancellation(manager_client, session):
    vehicle = await create_vehicle(session, stage_entered_at=NOW - timedelta(days=20))
    await post_cancellation(manager_client, vehicle)

    response = await manager_client.get(f"/leads/{vehicle.lead_id}")

    assert (response.json()["status"], response.json()["lostReason"]) == ("lost", "Sold elsewhere")
    assert get_time(response, "resolvedAt") == NOW


async def test_cancelled_vehicle_cannot_be_booked_or_started(manager_client, vehicle, agent, locality):
    [pickup] = (await post_cancellation(manager_client, vehicle)).json()["pickups"]

    responses = [
        await manager_client.post("/pickups", json=build_pickup_create(vehicle, agent, locality)),
        await manager_client.post(f"/pickups/{pickup['id']}/start", json=build_pickup_start()),
    ]

    assert {get_error(response) for response in responses} == {(409, "vehicle_cancelled")}


@pytest.mark.parametrize(
    ("action", "body"),
    [
        ("stage", build_stage_move(expected_stage="collected", weightKg=700)),
        ("rollback", build_rollback(expected_stage="collected")),
        ("corrections", build_correction(stage="collected")),
    ],
)
async def test_cancelled_vehicle_takes_no_stage_record(manager_client, session, action, body):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    await post_cancellation(manager_client, vehicle)

    response = await manager_client.post(f"/vehicles/{vehicle.id}/{action}", json=body)

    assert get_error(response) == (409, "vehicle_cancelled")


async def test_concurrent_cancellation_and_collection_have_one_success(
    telecaller_client, agent_client, session, vehicle, send_concurrently
):
    stage_move = await create_stage_move(session, vehicle)
    requests = [
        post_cancellation(telecaller_client, vehicle),
        agent_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move),
    ]

    responses = await send_concurrently(requests, locked_model=Vehicle)

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_open_work_count_excludes_cancelled_orders(
    telecaller_client, admin_client, telecaller, session
):
    await post_cancellation(telecaller_client, await create_vehicle(session, owner=telecaller))

    assert (await telecaller_client.get("/home")).json()["vehicles"] == []
    assert (await admin_client.get(f"/accounts/{telecaller.id}/open-work")).json()["leadCount"] == 0
