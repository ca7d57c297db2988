from datetime import timedelta

from scrapline.models import Stage, Vehicle
from tests.factories.stages import build_stage_move, create_stage_move
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_time
from tests.times import NOW


async def test_advance_records_the_user_and_the_time_of_the_action(yard_client, yard_operator, session):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED, stage_entered_at=NOW - timedelta(days=1))
    stage_move = build_stage_move(expected_stage="collected", weightKg=812.5, ageMs=60_000)

    response = await yard_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)

    assert response.json()["evidence"][-1]["user"]["id"] == str(yard_operator.id)
    assert get_time(response, "stageEnteredAt") == NOW - timedelta(minutes=1)


async def test_stale_move_returns_409_with_the_current_stage_and_its_user(manager_client, agent, session):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED, agent=agent)

    response = await manager_client.post(
        f"/vehicles/{vehicle.id}/stage", json=build_stage_move(expected_stage="pickup_scheduled")
    )

    assert get_error(response) == (409, "stage_conflict")
    assert response.json()["currentStage"] == "collected"
    assert response.json()["movedByName"] == agent.name


async def test_concurrent_moves_give_one_success_and_one_conflict(
    yard_client, manager_client, session, send_concurrently
):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    requests = [
        client.post(f"/vehicles/{vehicle.id}/stage", json=await create_stage_move(session, vehicle))
        for client in (yard_client, manager_client)
    ]

    responses = await send_concurrently(requests, locked_model=Vehicle)

    success, conflict = sorted(responses, key=lambda response: response.status_code)
    assert (success.status_code, conflict.status_code) == (200, 409)
    assert conflict.json()["currentStage"] == "received_at_yard"


async def test_replayed_move_returns_the_first_result(yard_client, session):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    stage_move = await create_stage_move(session, vehicle)
    first_response = await yard_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)

    response = await yard_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)

    assert response.status_code == 200
    assert response.json() == first_response.json()


async def test_closed_vehicle_cannot_advance(manager_client, session):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED)

    response = await manager_client.post(
        f"/vehicles/{vehicle.id}/stage", json=build_stage_move(expected_stage="closed")
    )

    assert get_error(response) == (409, "stage_conflict")
