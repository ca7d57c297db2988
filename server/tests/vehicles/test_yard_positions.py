from datetime import timedelta

import pytest

from scrapline.models import Role, Stage
from tests.factories.handovers import post_next_stage
from tests.factories.stages import post_rollback
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.responses import get_error
from tests.times import NOW


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(
        session, stage=Stage.RECEIVED_AT_YARD, stage_entered_at=NOW - timedelta(days=1)
    )


async def put_position(client, vehicle, yard_position, **overrides):
    return await client.put(
        f"/vehicles/{vehicle.id}/yard-position", json=build_write(yardPosition=yard_position, **overrides)
    )


async def test_receiving_records_the_weight_and_the_position(yard_client, session):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)

    detail = (await post_next_stage(yard_client, session, vehicle, yardPosition="Bay 3")).json()

    assert (detail["weightKg"], detail["yardPosition"]) == (740, "Bay 3")


async def test_position_survives_the_next_stage(yard_client, compliance_client, session, vehicle):
    await put_position(yard_client, vehicle, "Bay 7")

    assert (await post_next_stage(compliance_client, session, vehicle)).json()["yardPosition"] == "Bay 7"


async def test_empty_text_removes_the_position(yard_client, vehicle):
    await put_position(yard_client, vehicle, "Bay 7")

    assert (await put_position(yard_client, vehicle, "")).json()["yardPosition"] is None


async def test_queued_position_does_not_replace_a_newer_one(yard_client, manager_client, vehicle):
    await put_position(manager_client, vehicle, "Bay 7")

    assert (await put_position(yard_client, vehicle, "Bay 2", ageMs=3_600_000)).json()[
        "yardPosition"
    ] == "Bay 7"


async def test_retry_does_not_replace_a_newer_position(yard_client, manager_client, vehicle):
    write = build_write()
    await put_position(yard_client, vehicle, "Bay 2", **write)
    await put_position(manager_client, vehicle, "Bay 7")

    assert (await put_position(yard_client, vehicle, "Bay 2", **write)).json()["yardPosition"] == "Bay 7"


async def test_rollback_of_the_receipt_removes_the_position(yard_client, manager_client, vehicle):
    await put_position(yard_client, vehicle, "Bay 7")

    assert (await post_rollback(manager_client, vehicle, "received_at_yard")).json()["yardPosition"] is None


@pytest.mark.parametrize("stage", [Stage.COLLECTED, Stage.CLOSED])
async def test_vehicle_outside_the_yard_has_no_position(yard_client, session, stage):
    response = await put_position(yard_client, await create_vehicle(session, stage=stage), "Bay 7")

    assert get_error(response) == (409, "stage_conflict")


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.COMPLIANCE])
async def test_other_roles_may_not_set_the_position(role_client, vehicle):
    assert (await put_position(role_client, vehicle, "Bay 7")).status_code == 403
