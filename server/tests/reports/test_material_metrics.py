import json

import pytest
from openpyxl import load_workbook

from dev.settings import SERVER_DIRECTORY
from scrapline.models import Stage, VehicleCategory
from scrapline.reports.lost_reasons import KNOWN_REASONS_BY_KEY, build_reason_key
from tests.factories.materials import create_entry, post_entry_void
from tests.factories.orders import post_payment, put_price
from tests.factories.reports import build_named_report, create_resolved_leads
from tests.factories.stages import post_correction
from tests.factories.vehicles import create_vehicle
from tests.responses import decode_file
from tests.times import parse_local_time


async def test_recovered_weights_exclude_voids_shipments_and_adjustments(manager_client, fetch_total):
    await create_entry(manager_client, "recovery", {"steel": 500, "tyres": 30.5})
    await post_entry_void(manager_client, await create_entry(manager_client))
    await create_entry(manager_client, "shipment")
    await create_entry(manager_client, "existing_stock")

    assert (await fetch_total("weight_recovered"), await fetch_total("steel_recovered")) == (530.5, 500)


async def test_price_per_kg_divides_the_totals_of_the_vehicles_with_a_price(
    session, manager_client, fetch_total
):
    car, scooter, _unpriced_car = [
        await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD) for _ in range(3)
    ]
    await post_correction(manager_client, scooter, "received_at_yard", weightKg=60)
    await put_price(manager_client, car, 1_700_000)
    await put_price(manager_client, scooter, 300_000)

    assert await fetch_total("price_per_kg") == 2500


async def test_batch_and_vehicle_without_a_category_form_one_group(session, manager_client, post_report):
    car = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD, category=VehicleCategory.CAR)
    await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    await create_entry(manager_client, "recovery", {"steel": 480}, vehicleId=str(car.id))
    await create_entry(manager_client, "recovery", {"steel": 100})

    result = (await post_report(metrics=["weight_recovered", "weight_received"], groupBy="category")).json()

    assert [group["category"] for group in result["groups"][:2]] == ["car", "none"]
    assert [column["values"] for column in result["columns"]] == [
        [480, 100, 0, 0, 0, 0],
        [740, 740, 0, 0, 0, 0],
    ]


@pytest.fixture
async def lost_leads(session):
    reasons = ["Price too low", "कीमत कम लगी", "price too low.", "No RC", "No RC", "no  rc", "NO RC", ""]
    for reason in reasons:
        await create_resolved_leads(session, "2026-06-10 12:00", lost_count=1, lost_reason=reason)


@pytest.mark.usefixtures("lost_leads")
async def test_lost_reasons_are_merged_across_spellings_and_languages(post_report):
    result = (await post_report(metrics=["leads_lost"], groupBy="lost_reason")).json()

    assert [group["lostReason"] or group["name"] for group in result["groups"]] == ["No RC", "price", "none"]
    assert (result["columns"][0]["values"], result["columns"][0]["total"]) == ([4, 3, 1], 8)


@pytest.mark.usefixtures("lost_leads")
async def test_export_words_the_lost_reasons(manager_client):
    report = build_named_report(metrics=["leads_lost"], groupBy="lost_reason")

    sheet = load_workbook(decode_file(await manager_client.post("/reports/export", json=report))).active

    assert list(sheet.values)[-4:] == [("No RC", 4), ("Price too low", 3), ("No reason", 1), ("Total", 8)]


def test_known_lost_reasons_are_the_suggestions_of_every_language():
    paths = list((SERVER_DIRECTORY.parent / "src" / "i18n").glob("*/leads.json"))
    suggestions = [
        item
        for path in paths
        for item in json.loads(path.read_text("utf-8"))["status"]["lostReasons"].items()
    ]

    assert {build_reason_key(text): key for key, text in suggestions} == KNOWN_REASONS_BY_KEY


async def test_dashboard_compares_the_amount_paid_and_the_weight_received(session, manager_client):
    await create_vehicle(
        session, stage=Stage.RECEIVED_AT_YARD, stage_entered_at=parse_local_time("2026-05-10 12:00")
    )
    await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    await post_payment(manager_client, await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD), 1_850_000)

    dashboard = (await manager_client.get("/dashboard")).json()

    assert dashboard["amountPaidPaise"] == {"value": 1_850_000, "previousValue": 0}
    assert dashboard["weightReceivedKg"] == {"value": 1480, "previousValue": 740}
