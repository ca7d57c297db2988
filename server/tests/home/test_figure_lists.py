"""Each count on a manager's Home equals the list that it opens."""

from datetime import timedelta

import pytest

from scrapline.models import Role, Stage
from tests.factories.orders import post_cancellation, post_hold, post_payment, put_price
from tests.factories.reports import create_due_task
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_item_ids
from tests.times import NOW, parse_local_time


async def fetch_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


@pytest.mark.parametrize(
    ("field_name", "filter_name"), [("heldVehicleCount", "held"), ("overdueVehicleCount", "overdue")]
)
async def test_vehicle_count_and_its_list_omit_cancelled_orders(
    manager_client, session, field_name, filter_name
):
    for registration_number in ("DL1CAA1111", "DL1CAA2222"):
        vehicle = await create_vehicle(
            session, registration_number=registration_number, stage_entered_at=NOW - timedelta(days=4)
        )
        await post_hold(manager_client, vehicle)
    (await post_cancellation(manager_client, vehicle)).raise_for_status()

    figures = (await fetch_json(manager_client, "/home"))["dayFigures"]
    page = await fetch_json(manager_client, "/vehicles", **{filter_name: True})
    counts = await fetch_json(manager_client, "/vehicles/counts")

    assert figures[field_name] == len(page["items"]) == counts[f"{filter_name}Count"] == 1


async def test_unpaid_total_is_the_sum_of_its_list(manager_client, session):
    for stage in (Stage.PICKUP_SCHEDULED, Stage.COLLECTED):
        vehicle = await create_vehicle(session, stage=stage)
        await put_price(manager_client, vehicle, 1_000_000)
        await post_payment(manager_client, vehicle, 300_000)

    figures = (await fetch_json(manager_client, "/home"))["dayFigures"]
    [item] = (await fetch_json(manager_client, "/vehicles", unpaid=True))["items"]

    assert figures["unpaidPaise"] == item["balance"]["duePaise"] == 700_000


async def test_incomplete_vehicle_count_equals_the_length_of_its_list(manager_client, session):
    await create_vehicle(session, stage=Stage.DISMANTLED)
    await create_vehicle(session)

    figures = (await fetch_json(manager_client, "/home"))["dayFigures"]
    page = await fetch_json(manager_client, "/missing-records")

    assert figures["incompleteVehicleCount"] == len(page["items"]) == 1


async def test_team_task_count_equals_the_length_of_its_list(manager_client, session, manager, agent):
    await create_due_task(session, manager, "2026-06-10 19:00")
    await create_due_task(session, agent, "2026-06-10 19:00")
    await create_due_task(session, agent, "2026-06-20 19:00")
    await create_due_task(session, await create_user(session, active=False), "2026-06-20 19:00")

    counts = (await fetch_json(manager_client, "/home"))["counts"]

    assert counts["teamTasks"] == len(get_item_ids(await manager_client.get("/home/team-tasks"))) == 2


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD, Role.COMPLIANCE])
async def test_only_management_lists_team_tasks(role_client):
    assert get_error(await role_client.get("/home/team-tasks")) == (403, "forbidden")


async def test_pickup_counts_equal_the_board_with_a_late_stop(create_client, manager, clock, session, agent):
    await create_vehicle(session, agent=agent)
    await create_vehicle(session)
    clock.current_time = parse_local_time("2026-06-16 00:05")
    client = await create_client(manager)

    progress = (await fetch_json(client, "/home"))["pickupProgress"]
    board = await fetch_json(client, "/pickup-board", date="2026-06-16")

    assert progress["scheduled"] == len(board["agents"][0]["stops"]) == board["days"][0]["stopCount"] == 1
    assert progress["unbooked"] == len(board["unbookedVehicles"]) == 1
