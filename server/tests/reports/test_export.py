from datetime import date

import pytest
from openpyxl import load_workbook

from tests.factories.leads import create_lead
from tests.factories.reports import build_named_report, create_resolved_leads
from tests.factories.users import create_user
from tests.responses import decode_file


async def export_report(client, **overrides):
    return await client.post("/reports/export", json=build_named_report(**overrides))


async def export_sheet(client, **overrides):
    return load_workbook(decode_file(await export_report(client, **overrides))).active


async def test_the_sheet_holds_the_table_and_its_totals_as_numbers(session, manager_client):
    await create_resolved_leads(session, "2026-06-10 12:00", converted_count=3, lost_count=1)

    sheet = await export_sheet(manager_client, metrics=["leads_converted", "conversion_rate"])

    assert list(sheet.values)[4:] == [
        ("Source", "Leads converted", "Conversion rate"),
        ("Call", 3, 0.75),
        ("Walk-in", 0, "—"),
        ("Website", 0, "—"),
        ("Referral", 0, "—"),
        ("Other", 0, "—"),
        ("Total", 3, 0.75),
    ]
    assert sheet["C11"].number_format == "0%"


@pytest.mark.parametrize("text", ["=1+1", "+919876543210", "{=1+1}", "https://example.com", "सीता"])
async def test_user_text_is_exported_as_text(session, manager_client, text):
    await create_lead(session, owner=await create_user(session, name=text))

    sheet = await export_sheet(manager_client, name=text, groupBy="owner")

    for cell in (sheet["B1"], sheet["A6"]):
        assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


async def test_the_sheet_names_its_filters(manager_client, telecaller):
    sheet = await export_sheet(manager_client, filters={"ownerId": str(telecaller.id), "source": "walk_in"})

    assert list(sheet.values)[3:5] == [("Owner", "Priya Nair"), ("Source", "Walk-in")]


async def test_periods_are_exported_as_dates(manager_client):
    sheet = await export_sheet(manager_client, groupBy="week")

    assert sheet["A7"].value.date() == date(2026, 6, 8)


@pytest.mark.parametrize(
    ("name", "expected_stem"),
    [
        ("Leads by source", "Leads-by-source"),
        ("../FY 2026/27: Q1?", "FY-2026-27-Q1"),
        ("मासिक रिपोर्ट", "मासिक-रिपोर्ट"),
        ("***", "Report"),
    ],
)
async def test_the_file_name_keeps_only_the_words_of_the_report_name(manager_client, name, expected_stem):
    response = await export_report(manager_client, name=name)

    assert response.json()["fileName"] == f"{expected_stem}_2026-06-01_2026-06-30.xlsx"


async def test_export_returns_the_figures_of_its_file(session, manager_client):
    await create_lead(session)

    response = await manager_client.post("/reports/export", json=build_named_report())

    *_, total_row = load_workbook(decode_file(response)).active.values
    assert (total_row[1], response.json()["result"]["columns"][0]["total"]) == (1, 1)
