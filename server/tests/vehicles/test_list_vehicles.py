from datetime import timedelta

import pytest

from scrapline.models import Stage
from tests.factories.vehicles import create_vehicle
from tests.responses import get_item_ids
from tests.times import NOW


@pytest.mark.parametrize(
    ("stage", "time_in_stage", "is_overdue"),
    [
        ("received_at_yard", timedelta(hours=72), False),
        ("received_at_yard", timedelta(hours=72, seconds=1), True),
        ("closed", timedelta(days=30), False),
    ],
)
async def test_open_vehicle_is_overdue_after_72_hours(yard_client, session, stage, time_in_stage, is_overdue):
    await create_vehicle(session, stage=stage, stage_entered_at=NOW - time_in_stage)

    list_response = await yard_client.get("/vehicles")
    counts_response = await yard_client.get("/vehicles/counts")

    assert list_response.json()["items"][0]["isOverdue"] is is_overdue
    assert counts_response.json()["overdueCount"] == int(is_overdue)


@pytest.mark.parametrize("query", [{"stage": "collected"}, {"overdue": True}], ids=str)
async def test_filtered_list_starts_with_the_longest_wait(yard_client, session, query):
    await create_vehicle(session)
    newer_vehicle = await create_vehicle(
        session, stage=Stage.COLLECTED, stage_entered_at=NOW - timedelta(days=4)
    )
    older_vehicle = await create_vehicle(
        session, stage=Stage.COLLECTED, stage_entered_at=NOW - timedelta(days=5)
    )

    response = await yard_client.get("/vehicles", params=query)

    assert get_item_ids(response) == [str(older_vehicle.id), str(newer_vehicle.id)]


async def test_counts_group_the_search_results_by_stage(yard_client, session):
    await create_vehicle(session, customer_name="Sita Devi")
    await create_vehicle(session, customer_name="Sita Devi", stage=Stage.COLLECTED)
    await create_vehicle(session, customer_name="Mohan Lal")

    response = await yard_client.get("/vehicles/counts", params={"search": "sita"})

    assert response.json()["totalCount"] == 2
    assert [stage["vehicleCount"] for stage in response.json()["stages"]] == [1, 1, 0, 0, 0, 0, 0, 0, 0]


@pytest.mark.parametrize("search", ["1111", "dl01caa", "DL-1C", "SITA"])
async def test_search_matches_part_of_the_registration_or_name(yard_client, session, search):
    vehicle = await create_vehicle(session, registration_number="DL 1C AA 1111", customer_name="Sita Devi")
    await create_vehicle(session)

    response = await yard_client.get("/vehicles", params={"search": search})

    assert get_item_ids(response) == [str(vehicle.id)]


@pytest.mark.parametrize("search", ["9876543210", "%", "_"])
async def test_search_matches_neither_phones_nor_wildcards(yard_client, session, search):
    await create_vehicle(session, phone="+919876543210")

    response = await yard_client.get("/vehicles", params={"search": search})

    assert get_item_ids(response) == []
