from uuid import uuid4

import pytest

from scrapline.models import LeadSource, Stage
from scrapline.reports.metrics import Metric
from tests.factories.leads import create_lead
from tests.factories.reports import create_department_user, create_resolved_leads
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error
from tests.times import parse_local_time


async def test_several_metrics_form_columns_in_the_requested_order(session, fetch_rows):
    await create_lead(session, source=LeadSource.WEBSITE)
    await create_resolved_leads(session, "2026-06-10 12:00", converted_count=3, lost_count=1)

    rows = await fetch_rows(metrics=["leads_converted", "leads_added", "conversion_rate"])

    assert rows[:3] == [("call", 3, 0, 0.75), ("walk_in", 0, 0, None), ("website", 0, 1, None)]


async def test_days_start_at_local_midnight(session, fetch_rows):
    await create_lead(session, created_at=parse_local_time("2026-06-01 23:59"))
    await create_lead(session, created_at=parse_local_time("2026-06-03 00:00"))

    rows = await fetch_rows(groupBy="day", endDate="2026-06-03")

    assert rows == [("2026-06-01", 1), ("2026-06-02", 0), ("2026-06-03", 1)]


async def test_weeks_start_on_monday_and_are_clipped_to_the_range(session, fetch_rows):
    for local_time in ["2026-06-02 12:00", "2026-06-07 23:59", "2026-06-08 00:00", "2026-06-11 12:00"]:
        await create_lead(session, created_at=parse_local_time(local_time))

    rows = await fetch_rows(groupBy="week", startDate="2026-06-03", endDate="2026-06-10")

    assert rows == [("2026-06-03", 1), ("2026-06-08", 1)]


async def test_users_without_a_department_form_a_group_without_a_name(session, fetch_rows):
    member = await create_department_user(session, "Sales")
    await create_lead(session, owner=member)
    await create_lead(session, owner=member)
    await create_lead(session)

    assert await fetch_rows(groupBy="department") == [("Sales", 2), (None, 1)]


async def test_owners_with_the_same_name_stay_separate(session, fetch_rows):
    await create_lead(session, owner=await create_user(session, name="Ravi Kumar"))
    await create_lead(session, owner=await create_user(session, name="Ravi Kumar"))

    assert await fetch_rows(groupBy="owner") == [("Ravi Kumar", 1), ("Ravi Kumar", 1)]


async def test_each_filter_narrows_the_total(session, fetch_total):
    member = await create_department_user(session, "Sales")
    colleague = await create_user(session, department_id=member.department_id)
    await create_lead(session, owner=member, source=LeadSource.WEBSITE)
    await create_lead(session, owner=member)
    await create_lead(session, owner=colleague)
    await create_lead(session, source=LeadSource.WEBSITE)

    assert await fetch_total("leads_added", filters={"departmentId": str(member.department_id)}) == 3
    assert await fetch_total("leads_added", filters={"ownerId": str(member.id)}) == 2
    assert await fetch_total("leads_added", filters={"ownerId": str(member.id), "source": "website"}) == 1


async def test_a_vehicle_has_the_source_of_its_lead(session, fetch_total):
    await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD, source=LeadSource.REFERRAL)
    await create_vehicle(session, stage=Stage.COLLECTED, source=LeadSource.CALL)

    assert await fetch_total("stage_moves", filters={"source": "referral"}) == 2


async def test_stage_is_the_entered_stage_for_moves_and_the_current_stage_otherwise(session, fetch_rows):
    await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    await create_vehicle(session, stage=Stage.COLLECTED)

    rows = await fetch_rows(
        metrics=["stage_moves", "leads_converted"], groupBy="stage", filters={"stage": "collected"}
    )

    assert rows == [("collected", 2, 1)]


async def test_a_range_without_rows_is_marked_empty(post_report):
    assert (await post_report()).json()["isEmpty"] is True


async def test_a_rate_of_zero_is_not_marked_empty(session, post_report):
    await create_resolved_leads(session, "2026-06-10 12:00", lost_count=1)

    assert (await post_report(metrics=["conversion_rate"])).json()["isEmpty"] is False


async def test_options_list_exactly_the_combinations_that_run(manager_client, post_report):
    for option in (await manager_client.get("/reports/options")).json()["groupings"]:
        responses = {
            metric: await post_report(metrics=[metric], groupBy=option["grouping"]) for metric in Metric
        }

        assert [metric for metric, response in responses.items() if response.is_success] == option["metrics"]


async def test_totals_are_equal_under_every_grouping(
    session, manager_client, post_report, fetch_total, agent
):
    await create_vehicle(session, stage=Stage.CLOSED, agent=agent)
    await create_vehicle(session, stage=Stage.DEPOLLUTED, source=LeadSource.WEBSITE)
    expected_totals = {metric: await fetch_total(metric) for metric in Metric}

    for option in (await manager_client.get("/reports/options")).json()["groupings"]:
        response = await post_report(metrics=option["metrics"], groupBy=option["grouping"])

        totals = [column["total"] for column in response.json()["columns"]]
        assert totals == [expected_totals[metric] for metric in option["metrics"]]


async def test_a_filter_unsupported_by_one_metric_is_rejected_with_the_reason(post_report):
    response = await post_report(
        metrics=["leads_added", "on_time_share"], groupBy="owner", filters={"source": "call"}
    )

    assert get_error(response) == (422, "unsupported_combination")
    assert (
        response.json()["message"] == "metric=on_time_share cannot be grouped or filtered by dimension=source"
    )


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"metrics": []}, "validation_failed"),
        ({"metrics": ["leads_added", "leads_added"]}, "validation_failed"),
        ({"endDate": "2026-05-31"}, "validation_failed"),
        ({"filters": {"fuel": "petrol"}}, "validation_failed"),
        ({"filters": {"ownerId": str(uuid4())}}, "unknown_filter_value"),
        ({"startDate": "2020-01-01", "endDate": "2025-01-01"}, "range_too_long"),
        ({"startDate": "2024-01-01", "endDate": "2025-01-01", "groupBy": "day"}, "too_many_groups"),
    ],
)
async def test_an_invalid_definition_is_rejected(post_report, overrides, expected_code):
    assert get_error(await post_report(**overrides)) == (422, expected_code)


@pytest.mark.parametrize(
    ("grouping", "start_date", "expected_row_count"),
    [("day", "2024-01-01", 366), ("month", "2020-01-01", 60)],
)
async def test_the_longest_allowed_range_runs(fetch_rows, grouping, start_date, expected_row_count):
    rows = await fetch_rows(groupBy=grouping, startDate=start_date, endDate="2024-12-31")

    assert len(rows) == expected_row_count
