"""The date, status and owner that an old register records for each inquiry."""

from datetime import date

import pytest
from sqlalchemy import select

from scrapline.models import Lead, LeadStatus, Role
from tests.factories.lead_imports import (
    build_csv,
    build_one_row,
    build_xlsx,
    get_preview,
    import_rows,
    post_import,
)
from tests.factories.leads import build_status_update, create_lead
from tests.factories.persistence import load_entity
from tests.factories.reports import build_report_definition
from tests.factories.users import create_user
from tests.responses import get_error
from tests.times import parse_local_time


async def get_metric_total(client, metric):
    response = await client.post("/reports/run", json=build_report_definition(metrics=[metric]))
    return response.json()["columns"][0]["total"]


@pytest.mark.parametrize(
    "cell",
    [
        "03/04/2026",
        "3-4-26",
        "03.04.2026 5:30 pm",
        "०३/०४/२०२६",
        "2026-04-03",
        "2026/04/03 11:02:00 AM GMT+5:30",
        "2026-04-02T20:00:00Z",
        "3rd April 2026",
        "03-Apr-26",
        "Apr 3, 2026",
        "46115",
    ],
)
async def test_date_is_read_with_the_day_first(manager_client, cell):
    [row] = (await get_preview(manager_client, build_one_row({"Date": cell})))["newRows"]

    assert row["inquiryDate"] == "2026-04-03"


async def test_date_is_read_with_the_month_first_on_request(manager_client):
    preview = await get_preview(manager_client, build_one_row({"Date": "03/04/2026"}), isMonthFirst=True)

    assert preview["newRows"][0]["inquiryDate"] == "2026-03-04"


@pytest.mark.parametrize(
    "cell", ["01/25/2026", "16/06/2026", "31/02/2026", "3 April", "12", "01/01/1970", "kal"]
)
async def test_doubtful_or_future_date_is_listed_to_fix(manager_client, cell):
    [row] = (await get_preview(manager_client, build_one_row({"Date": cell})))["invalidRows"]

    assert row["errors"] == [{"field": "inquiry_date", "code": "invalid_date", "value": cell}]


async def test_lead_is_created_on_the_day_of_its_inquiry(manager_client, manager, session):
    await post_import(manager_client, build_xlsx(build_one_row({"Date": date(2025, 4, 3)})), manager)

    assert (await load_entity(session, Lead)).created_at == parse_local_time("2025-04-03 10:00")


@pytest.mark.parametrize(
    ("cell", "expected_status"),
    [
        ("Open - Not Contacted", "new"),
        ("Working - Contacted", "contacted"),
        ("Interested", "interested"),
        ("NOT INTERESTED", "lost"),
        ("Junk Lead", "lost"),
        ("Closed - Not Converted", "lost"),
    ],
)
async def test_status_is_read(manager_client, cell, expected_status):
    preview = await get_preview(manager_client, build_one_row({"Status": cell}))

    assert (preview["newRows"][0]["status"], preview["unknownStatuses"]) == (expected_status, [])


async def test_unknown_status_is_listed_for_the_user_to_choose(manager_client):
    preview = await get_preview(manager_client, build_one_row({"Status": "CLOSED"}))

    assert (preview["newRows"][0]["status"], preview["unknownStatuses"]) == ("new", ["CLOSED"])


async def test_unknown_status_takes_the_chosen_meaning(manager_client):
    choices = [{"text": "Closed", "status": "lost"}]

    preview = await get_preview(manager_client, build_one_row({"Status": "CLOSED"}), statusChoices=choices)

    assert preview["newRows"][0]["status"] == "lost"


async def test_lost_row_has_a_reason_and_no_follow_up(manager_client, manager, session):
    await import_rows(manager_client, build_one_row({"Status": "Junk Lead"}), manager)

    lead = await load_entity(session, Lead)
    assert (lead.status, lead.lost_reason, lead.next_follow_up_at) == ("lost", "Junk Lead", None)


@pytest.mark.parametrize("status", ["Closed Won", "converted"])
async def test_won_row_is_listed_as_not_imported(manager_client, status):
    preview = await get_preview(manager_client, build_one_row({"Status": status}))

    assert (preview["wonRows"], preview["newCount"]) == ([{"rowNumber": 2, "customerName": "Asha"}], 0)


@pytest.mark.parametrize(("metric", "expected_total"), [("conversion_rate", 1), ("leads_lost", 0)])
async def test_lead_imported_as_lost_counts_in_no_conversion_figure(
    manager_client, manager, session, metric, expected_total
):
    await create_lead(session, status=LeadStatus.CONVERTED, registration_number="MPJ 123")

    await import_rows(manager_client, build_one_row({"Status": "Lost"}), manager)

    assert await get_metric_total(manager_client, metric) == expected_total


async def test_imported_lead_that_is_reopened_and_lost_again_counts(manager_client, manager, session):
    await import_rows(manager_client, build_one_row({"Status": "Lost"}), manager)
    url = f"/leads/{(await load_entity(session, Lead)).id}/status"

    await manager_client.post(url, json=build_status_update())
    await manager_client.post(url, json=build_status_update(status="lost", lostReason="Sold"))

    assert await get_metric_total(manager_client, "leads_lost") == 1


@pytest.mark.parametrize("cell", ["neha  KAPOOR", "Neha", "neha@example.com"])
async def test_named_owner_takes_the_lead(manager_client, session, cell):
    owner = await create_user(session, name="Neha Kapoor", email="neha@example.com")

    await import_rows(manager_client, build_one_row({"Assigned To": cell}))

    assert (await load_entity(session, Lead)).owner_id == owner.id


@pytest.mark.parametrize(
    "users",
    [
        pytest.param([{"name": "Neha Kapoor", "active": False}], id="inactive"),
        pytest.param([{"name": "Neha Kapoor"}, {"name": "Neha Rao"}], id="ambiguous"),
        pytest.param([{"name": "Neha Kapoor", "role": Role.YARD}], id="yard"),
    ],
)
async def test_doubtful_owner_is_reported_and_not_guessed(manager_client, session, users):
    for user_fields in users:
        await create_user(session, **user_fields)

    preview = await get_preview(manager_client, build_one_row({"Assigned To": "Neha"}))

    assert preview["ownerlessCount"] == 1
    assert preview["unrecognizedCells"] == [{"field": "owner", "rowCount": 1, "sampleValues": ["Neha"]}]


async def test_row_without_an_owner_goes_to_the_owner_of_its_customer(
    manager_client, manager, telecaller, session
):
    rows = [["A", "9876543210", "Alto", ""], ["A", "9876543210", "Zen", telecaller.name]]

    await import_rows(manager_client, [["Name", "Phone", "Model", "Lead Owner"], *rows], manager)

    assert (await session.scalars(select(Lead.owner_id))).all() == [telecaller.id] * 2


async def test_row_without_any_owner_is_rejected(manager_client):
    response = await post_import(manager_client, build_csv(build_one_row({})))

    assert get_error(response) == (422, "user_unavailable")
