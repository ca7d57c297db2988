import pytest

from scrapline.models import Pickup, Stage, Task
from tests.factories.persistence import load_entity
from tests.factories.stages import build_rollback
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error


@pytest.fixture
async def rollback_url(session, agent):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED, agent=agent)
    return f"/vehicles/{vehicle.id}/rollback"


async def test_rollback_withdraws_the_evidence_and_keeps_the_records(manager_client, rollback_url):
    response = await manager_client.post(rollback_url, json=build_rollback(expected_stage="collected"))

    assert response.json()["stage"] == "pickup_scheduled"
    assert response.json()["evidence"] == []
    assert [record["kind"] for record in response.json()["stageRecords"]] == ["advance", "rollback"]


async def test_rollback_from_collected_reopens_the_pickup_and_its_task(manager_client, session, rollback_url):
    await manager_client.post(rollback_url, json=build_rollback(expected_stage="collected"))

    assert (await load_entity(session, Pickup)).status == "scheduled"
    assert (await load_entity(session, Task)).status == "open"


@pytest.mark.parametrize("role", ["telecaller", "agent", "yard", "compliance", "admin"])
async def test_only_a_manager_rolls_back(role_client, rollback_url):
    response = await role_client.post(rollback_url, json=build_rollback(expected_stage="collected"))

    assert get_error(response) == (403, "forbidden")


async def test_rollback_requires_a_reason(manager_client, rollback_url):
    response = await manager_client.post(
        rollback_url, json=build_rollback(expected_stage="collected", reason=" ")
    )

    assert response.json()["invalidFields"] == ["reason"]


async def test_rollback_returns_409_when_expected_stage_is_stale(manager_client, rollback_url):
    response = await manager_client.post(rollback_url, json=build_rollback(expected_stage="depolluted"))

    assert get_error(response) == (409, "stage_conflict")


async def test_first_stage_cannot_be_rolled_back(manager_client, session):
    vehicle = await create_vehicle(session)

    response = await manager_client.post(
        f"/vehicles/{vehicle.id}/rollback", json=build_rollback(expected_stage="pickup_scheduled")
    )

    assert get_error(response) == (409, "stage_conflict")


async def test_replayed_rollback_adds_no_record(manager_client, rollback_url):
    rollback = build_rollback(expected_stage="collected")
    await manager_client.post(rollback_url, json=rollback)

    response = await manager_client.post(rollback_url, json=rollback)

    assert len(response.json()["stageRecords"]) == 2
