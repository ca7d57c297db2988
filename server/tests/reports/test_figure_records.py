"""Each figure of a date range equals the records that `/reports/records` lists for it."""

from statistics import mean

import pytest

from scrapline.models import Stage, TaskStatus
from scrapline.reports.record_schemas import Figure
from tests.factories.interactions import create_interaction
from tests.factories.leads import create_lead
from tests.factories.orders import post_cancellation, post_payment, post_void, put_price
from tests.factories.reports import JUNE, create_due_task, create_resolved_leads, create_stage_record
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error
from tests.times import parse_local_time

TODAY = {"startDate": "2026-06-15", "endDate": "2026-06-15"}
TIMES = ("2026-05-31 23:59", "2026-06-01 00:00", "2026-06-15 00:00", "2026-06-15 00:00")


@pytest.fixture(autouse=True)
async def history(session, manager_client, agent, telecaller):
    """Create each kind of record before and within June, and records that no figure counts."""
    for local_time, user in zip(TIMES, (agent, agent, agent, telecaller), strict=True):
        time = parse_local_time(local_time)
        await create_interaction(
            session, await create_lead(session, created_at=time, owner=user), occurred_at=time
        )
        await create_resolved_leads(session, local_time, lost_count=1, owner=user)
        await create_due_task(session, user, local_time, done_time=local_time)
        await create_due_task(session, user, local_time)
        vehicle = await create_vehicle(session)
        vehicle.creator_id = user.id
        await put_price(manager_client, vehicle, 1_000_000)
        await post_payment(manager_client, vehicle, 300_000, paidOn=local_time[:10])
        await create_stage_record(session, vehicle, Stage.COLLECTED, "2026-05-20 10:00")
        for stage in (Stage.RECEIVED_AT_YARD, Stage.CERTIFICATE_ISSUED, Stage.CLOSED):
            await create_stage_record(session, vehicle, stage, local_time)
    voided_payment_id = "00000000-0000-4000-8000-000000000001"
    await post_payment(manager_client, vehicle, 100, id=voided_payment_id)
    (await post_void(manager_client, vehicle, voided_payment_id)).raise_for_status()
    await post_cancellation(manager_client, await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD))
    await create_resolved_leads(session, "2026-06-10 10:00", lost_count=1, is_imported_as_lost=True)
    await create_due_task(session, agent, "2026-06-10 19:00", status=TaskStatus.CANCELLED)
    await create_due_task(session, agent, "2026-06-20 19:00")


@pytest.fixture
def fetch_records(manager_client):
    """Return a function that fetches every page of a figure's records, by default for June."""

    async def fetch_records(figure, **params):
        records, cursor = [], ""
        while cursor is not None:
            query = JUNE | {"figure": figure, "limit": 2, "cursor": cursor} | params
            page = (await manager_client.get("/reports/records", params=query)).raise_for_status().json()
            records += page["items"]
            cursor = page["nextCursor"]
        assert records, f"figure={figure} has no records for params={params}"
        return records

    return fetch_records


@pytest.fixture
async def dashboard(manager_client):
    return (await manager_client.get("/dashboard")).json()


@pytest.fixture
async def agent_performance(manager_client, agent):
    rows = (await manager_client.get("/staff-performance", params=JUNE)).json()
    return next(row for row in rows if row["user"]["id"] == str(agent.id))


async def test_added_lead_count_equals_its_records(dashboard, fetch_records):
    assert dashboard["addedLeadCount"] == len(await fetch_records("leads_added"))


async def test_conversion_rate_is_the_converted_share_of_its_records(dashboard, fetch_records):
    records = await fetch_records("conversion_rate")

    converted_share = mean(record["lead"]["status"] == "converted" for record in records)
    assert dashboard["conversionRate"]["value"] == pytest.approx(converted_share)


@pytest.mark.parametrize(
    ("field_name", "figure", "aggregate"),
    [
        ("daysToCertificate", "days_to_certificate", mean),
        ("amountPaidPaise", "amount_paid", sum),
        ("weightReceivedKg", "weight_received", sum),
    ],
)
async def test_dashboard_value_aggregates_its_records(
    dashboard, fetch_records, field_name, figure, aggregate
):
    values = [record["value"] for record in await fetch_records(figure)]

    assert dashboard[field_name]["value"] == pytest.approx(aggregate(values))


async def test_weekly_closed_count_equals_its_records(dashboard, fetch_records):
    weekly_count = dashboard["closedPerWeek"][-1]

    records = await fetch_records("vehicles_closed", **weekly_count["week"])

    assert weekly_count["vehicleCount"] == len(records) == 2


async def test_day_figures_of_home_equal_their_records(manager_client, fetch_records):
    figures = (await manager_client.get("/home")).json()["dayFigures"]

    leads = await fetch_records("leads_added", **TODAY)
    weights = [record["value"] for record in await fetch_records("weight_received", **TODAY)]
    assert (figures["newLeadCount"], figures["receivedWeightKg"]) == (len(leads), sum(weights))


@pytest.mark.parametrize(
    ("field_name", "figure"),
    [
        ("dueTaskCount", "on_time_share"),
        ("stageMoveCount", "stage_moves"),
        ("interactionCount", "interactions"),
        ("conversionCount", "conversions_made"),
    ],
)
async def test_staff_count_equals_its_records(agent, agent_performance, fetch_records, field_name, figure):
    assert agent_performance[field_name] == len(await fetch_records(figure, userId=str(agent.id)))


async def test_on_time_count_equals_the_records_marked_on_time(agent, agent_performance, fetch_records):
    records = await fetch_records("on_time_share", userId=str(agent.id))

    assert agent_performance["onTimeTaskCount"] == sum(record["isOnTime"] for record in records) == 2


async def test_page_has_the_total_of_all_pages(manager_client):
    params = JUNE | {"figure": "amount_paid", "limit": 1}

    page = (await manager_client.get("/reports/records", params=params)).json()

    assert (page["total"], page["unit"]) == (900_000, "paise")


async def test_records_of_every_figure_are_listed_latest_first(fetch_records):
    for figure in Figure:
        times = [record["occurredAt"] for record in await fetch_records(figure)]

        assert times == sorted(times, reverse=True)


async def test_too_long_a_range_is_rejected(manager_client):
    params = {"figure": "leads_added", "startDate": "2020-01-01", "endDate": "2026-06-01"}

    assert get_error(await manager_client.get("/reports/records", params=params)) == (422, "range_too_long")
