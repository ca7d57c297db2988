from datetime import timedelta

import pytest

from scrapline.models import LeadStatus, Stage, TaskStatus
from tests.factories.leads import create_lead
from tests.factories.orders import post_cancellation
from tests.factories.reports import JULY, create_due_task, create_resolved_leads, create_stage_record
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_item_ids
from tests.times import NOW, parse_local_time


async def fetch_dashboard(client, **params):
    return (await client.get("/dashboard", params=params)).raise_for_status().json()


async def test_default_range_is_the_month_in_the_business_time_zone(clock, create_client, manager):
    clock.current_time = parse_local_time("2026-07-01 00:10")

    assert (await fetch_dashboard(await create_client(manager)))["range"] == JULY


async def test_unfinished_month_is_compared_with_the_same_days_of_the_previous_one(session, manager_client):
    await create_resolved_leads(session, "2026-06-01 00:00", converted_count=3, lost_count=1)
    await create_resolved_leads(session, "2026-05-15 23:59", converted_count=1, lost_count=1)
    await create_resolved_leads(session, "2026-05-16 00:00", converted_count=0, lost_count=1)

    assert (await fetch_dashboard(manager_client))["conversionRate"] == {"value": 0.75, "previousValue": 0.5}


async def test_finished_month_is_compared_with_the_whole_previous_one(session, manager_client):
    await create_resolved_leads(session, "2026-05-01 00:00", converted_count=3, lost_count=1)
    await create_resolved_leads(session, "2026-04-30 23:59", converted_count=1, lost_count=1)

    dashboard = await fetch_dashboard(manager_client, startDate="2026-05-01", endDate="2026-05-31")

    assert dashboard["conversionRate"] == {"value": 0.75, "previousValue": 0.5}


async def test_previous_range_ends_with_a_shorter_previous_month(clock, create_client, manager):
    clock.current_time = parse_local_time("2026-03-30 10:00")

    dashboard = await fetch_dashboard(await create_client(manager))

    assert dashboard["previousRange"] == {"startDate": "2026-02-01", "endDate": "2026-02-28"}


async def test_days_to_certificate_has_no_previous_value_after_an_empty_month(session, manager_client):
    vehicle = await create_vehicle(session)
    await create_stage_record(session, vehicle, Stage.COLLECTED, "2026-05-30 10:00")
    await create_stage_record(session, vehicle, Stage.CERTIFICATE_ISSUED, "2026-06-04 10:00")

    assert (await fetch_dashboard(manager_client))["daysToCertificate"] == {"value": 5, "previousValue": None}


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_start_date", "expected_end_date"),
    [
        ("2026-06-08", "2026-06-14", "2026-06-01", "2026-06-07"),
        ("2026-06-15", "2026-06-21", "2026-06-08", "2026-06-08"),
        ("2026-03-01", "2026-03-31", "2026-02-01", "2026-02-28"),
        ("2024-04-01", "2025-03-31", "2023-04-01", "2024-03-31"),
        ("2026-06-01", "2026-06-10", "2026-05-22", "2026-05-31"),
    ],
)
async def test_previous_range_has_as_many_elapsed_months_or_days(
    manager_client, start_date, end_date, expected_start_date, expected_end_date
):
    dashboard = await fetch_dashboard(manager_client, startDate=start_date, endDate=end_date)

    assert dashboard["previousRange"] == {"startDate": expected_start_date, "endDate": expected_end_date}


async def test_open_lead_count_equals_the_length_of_the_open_list(session, manager_client):
    for status in LeadStatus:
        await create_lead(
            session, status=status, registration_number="AB12CD3456", created_at=NOW - timedelta(days=90)
        )

    dashboard = await fetch_dashboard(manager_client)
    response = await manager_client.get("/leads", params={"status": "open"})

    assert dashboard["openLeadCount"] == len(get_item_ids(response)) == 3


async def test_added_lead_count_covers_only_the_range(session, manager_client):
    await create_lead(session)
    await create_lead(session, created_at=parse_local_time("2026-05-20 10:00"))

    assert (await fetch_dashboard(manager_client))["addedLeadCount"] == 1


async def test_vehicle_counts_equal_the_lengths_of_their_lists(session, manager_client):
    await create_vehicle(session)
    await create_vehicle(session, stage=Stage.COLLECTED, stage_entered_at=NOW - timedelta(days=4))
    await create_vehicle(session, stage=Stage.CLOSED, stage_entered_at=NOW - timedelta(days=4))

    dashboard = await fetch_dashboard(manager_client)
    in_process_response = await manager_client.get("/vehicles", params={"inProcess": True})
    overdue_response = await manager_client.get("/vehicles", params={"overdue": True})

    assert dashboard["inProcessVehicleCount"] == len(get_item_ids(in_process_response)) == 2
    assert dashboard["overdueVehicleCount"] == len(get_item_ids(overdue_response)) == 1
    assert [count["vehicleCount"] for count in dashboard["vehiclesByStage"]] == [1, 1, 0, 0, 0, 0, 0, 0]


async def test_stage_counts_equal_the_lengths_of_their_lists(session, manager_client):
    await create_vehicle(session, stage=Stage.COLLECTED)
    await post_cancellation(manager_client, await create_vehicle(session))

    for count in (await fetch_dashboard(manager_client))["vehiclesByStage"]:
        response = await manager_client.get("/vehicles", params={"stage": count["stage"]})

        assert count["vehicleCount"] == len(get_item_ids(response))


async def test_overdue_task_count_equals_the_length_of_its_list(session, manager_client, agent, telecaller):
    overdue_task = await create_due_task(session, agent, "2026-06-15 09:59")
    await create_due_task(session, agent, "2026-06-15 10:00")
    await create_due_task(session, agent, "2026-06-10 19:00", done_time="2026-06-12 10:00")
    await create_due_task(session, telecaller, "2026-06-10 19:00")

    count, _ = (await fetch_dashboard(manager_client))["overdueTasks"]
    params = {"view": "team", "assigneeId": count["assignee"]["id"], "overdue": True}

    assert count["overdueCount"] == 1
    assert get_item_ids(await manager_client.get("/tasks", params=params)) == [str(overdue_task.id)]


async def test_closed_per_week_plots_eight_weeks_from_monday_with_zero_for_an_empty_week(
    session, manager_client
):
    for local_time in ["2026-05-31 23:50", "2026-06-01 00:10", "2026-06-07 12:00", "2026-06-15 09:00"]:
        await create_stage_record(session, await create_vehicle(session), Stage.CLOSED, local_time)

    counts = (await fetch_dashboard(manager_client))["closedPerWeek"]

    assert [count["vehicleCount"] for count in counts] == [0, 0, 0, 0, 1, 2, 0, 1]
    assert counts[-1]["week"] == {"startDate": "2026-06-15", "endDate": "2026-06-21"}


async def test_closed_per_week_covers_a_long_range_up_to_this_week(manager_client):
    dashboard = await fetch_dashboard(manager_client, startDate="2026-04-01", endDate="2027-03-31")

    first_count, *_, last_count = dashboard["closedPerWeek"]
    assert (first_count["week"]["startDate"], last_count["week"]["startDate"]) == ("2026-03-30", "2026-06-15")


async def test_overdue_tasks_are_counted_per_assignee_in_descending_order(
    session, manager_client, agent, telecaller
):
    await create_due_task(session, agent, "2026-06-15 09:59")
    await create_due_task(session, agent, "2026-06-15 10:01")
    await create_due_task(session, agent, "2026-06-10 19:00", done_time="2026-06-12 10:00")
    await create_due_task(session, agent, "2026-06-10 19:00", status=TaskStatus.CANCELLED)
    await create_due_task(session, telecaller, "2026-04-10 19:00")
    await create_due_task(session, telecaller, "2026-06-10 19:00", status=TaskStatus.IN_PROGRESS)

    counts = (await fetch_dashboard(manager_client))["overdueTasks"]

    assert [
        (count["assignee"]["name"], count["overdueCount"], count["unfinishedCount"]) for count in counts
    ] == [
        ("Priya Nair", 2, 2),
        ("Imran Khan", 1, 2),
    ]


@pytest.mark.parametrize(
    ("params", "expected_code"),
    [
        ({"startDate": "2026-06-01"}, "validation_failed"),
        ({"startDate": "2026-06-02", "endDate": "2026-06-01"}, "validation_failed"),
        ({"startDate": "2020-01-01", "endDate": "2026-06-01"}, "range_too_long"),
    ],
)
@pytest.mark.parametrize("path", ["/dashboard", "/staff-performance"])
async def test_an_invalid_range_is_rejected(manager_client, path, params, expected_code):
    assert get_error(await manager_client.get(path, params=params)) == (422, expected_code)
