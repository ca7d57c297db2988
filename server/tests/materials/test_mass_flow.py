from datetime import timedelta
from itertools import pairwise
from random import Random

import pytest
from openpyxl import load_workbook

from scrapline.models import Material, MaterialEntryKind, Stage, VehicleCategory
from tests.factories.materials import (
    QUARTER,
    create_entry,
    fetch_summary,
    get_grams_by_material,
    post_entry_void,
)
from tests.factories.stages import post_correction, post_rollback
from tests.factories.vehicles import create_vehicle
from tests.responses import decode_file, get_error
from tests.times import NOW, parse_local_time

FLOW_FIELDS = ["openingGrams", "recoveredGrams", "adjustedGrams", "sentGrams", "closingGrams"]
# Opening stock, recovered, adjusted, sent and closing stock in kg, calculated from `quarter_client`.
EXPECTED_STEEL = (1000 + 300, 500 + 420 + 60, -50, 1500, 730)
EXPECTED_TYRES = (0, 30.5 + 25, 0, 20, 35.5)
EXPECTED_REFRIGERANT = (0, 0.45, 0, 0, 0.45)
EXPECTED_TOTALS = (1300, 1035.95, -50, 1520, 765.95)


@pytest.fixture
async def quarter_client(session, manager, create_client, clock):
    """A manager's client after April to June, with an entry and a vehicle on each side of both midnights."""

    async def set_time(local_time):
        clock.current_time = parse_local_time(local_time)
        return await create_client(manager)

    async def dismantle_vehicle(local_time, **overrides):
        return await create_vehicle(
            session, stage=Stage.DISMANTLED, stage_entered_at=parse_local_time(local_time), **overrides
        )

    # Each vehicle was received with 740 kg.
    await dismantle_vehicle("2026-03-31 23:59:59", category=VehicleCategory.CAR)
    await dismantle_vehicle("2026-04-01 00:00", category=VehicleCategory.CAR)
    scooter = await dismantle_vehicle("2026-05-10 12:00", category=VehicleCategory.TWO_WHEELER)
    moved_back_car = await dismantle_vehicle("2026-05-11 12:00", category=VehicleCategory.CAR)
    await dismantle_vehicle("2026-06-30 23:59:59")
    await dismantle_vehicle("2026-07-01 00:00", category=VehicleCategory.CAR)

    await create_entry(await set_time("2026-03-01 10:00"), "existing_stock", {"steel": 1000})
    await create_entry(await set_time("2026-03-31 23:59:59"), "recovery", {"steel": 300})
    await create_entry(await set_time("2026-04-01 00:00"), "recovery", {"steel": 500, "tyres": 30.5})
    client = await set_time("2026-05-12 10:00")
    (await post_correction(client, scooter, "received_at_yard", weightKg=104.5)).raise_for_status()
    (await post_rollback(client, moved_back_car, "dismantled")).raise_for_status()
    await create_entry(client, "recovery", {"steel": 60}, vehicleId=str(scooter.id))
    await post_entry_void(client, await create_entry(client, "recovery", {"steel": 9000}))
    await create_entry(client, "shipment", {"steel": 1500, "tyres": 20}, date="2026-05-02")
    # The stock is 1300 + 500 + 60 - 1500 = 360 kg.
    await create_entry(await set_time("2026-05-31 17:00"), "stock_count", {"steel": 310})
    last_weights = {"steel": 420, "tyres": 25, "refrigerant": 0.45}
    await create_entry(await set_time("2026-06-30 23:59:59"), "recovery", last_weights)
    client = await set_time("2026-07-01 00:00")
    await create_entry(client, "shipment", {"steel": 700})
    return client


async def export_rows(client, sheet_name):
    """Return the rows of the sheet without their empty cells."""
    workbook = load_workbook(decode_file(await client.post("/materials/export", json=QUARTER)))
    return [tuple(cell for cell in row if cell is not None) for row in workbook[sheet_name].values]


async def test_summary_has_the_calculated_input_of_the_quarter(quarter_client):
    summary = await fetch_summary(quarter_client)

    assert [tuple(row.values()) for row in summary["categories"]] == [
        ("car", 1, 740),
        (None, 1, 740),
        ("two_wheeler", 1, 104.5),
    ]
    assert (summary["vehicleCount"], summary["inputWeightKg"], summary["unaccountedGrams"]) == (
        3,
        1584.5,
        548_550,
    )


async def test_summary_has_the_calculated_stock_of_the_quarter(quarter_client):
    summary = await fetch_summary(quarter_client)

    flows = {
        flow.get("material", "total"): tuple(flow[field] / 1000 for field in FLOW_FIELDS)
        for flow in [*summary["materials"], summary["totals"]]
    }
    assert flows == dict.fromkeys(Material, (0,) * 5) | {
        "steel": EXPECTED_STEEL,
        "tyres": EXPECTED_TYRES,
        "refrigerant": EXPECTED_REFRIGERANT,
        "total": EXPECTED_TOTALS,
    }


async def test_workbook_has_the_calculated_figures_of_the_quarter(quarter_client):
    rows = await export_rows(quarter_client, "Mass flow")

    assert rows[0][0] == "Mass-flow worksheet"
    assert set(rows) >= {
        ("Car", 1, 740),
        ("No category", 1, 740),
        ("Two-wheeler", 1, 104.5),
        ("All vehicles", 3, 1584.5),
        ("Recovered", 1035.95),
        ("Not accounted for", 548.55),
        ("Steel and iron", *EXPECTED_STEEL),
        ("Tyres", *EXPECTED_TYRES),
        ("Refrigerant", *EXPECTED_REFRIGERANT),
        ("All materials", *EXPECTED_TOTALS),
    }


async def test_workbook_lists_the_entries_of_the_quarter(quarter_client):
    workbook = load_workbook(decode_file(await quarter_client.post("/materials/export", json=QUARTER)))

    rows = workbook["Entries"].iter_rows(min_row=2, values_only=True)
    assert sorted((f"{row[0]:%m-%d}", row[1], *row[6:9], row[-1] or "") for row in rows) == [
        ("04-01", "Recovery", "Steel and iron", 500, 500, ""),
        ("04-01", "Recovery", "Tyres", 30.5, 30.5, ""),
        ("05-02", "Shipment", "Steel and iron", 1500, -1500, ""),
        ("05-02", "Shipment", "Tyres", 20, -20, ""),
        ("05-12", "Recovery", "Steel and iron", 60, 60, ""),
        ("05-12", "Recovery", "Steel and iron", 9000, 0, "Wrong weight"),
        ("05-31", "Stock count", "Steel and iron", 310, -50, ""),
        ("06-30", "Recovery", "Refrigerant", 0.45, 0.45, ""),
        ("06-30", "Recovery", "Steel and iron", 420, 420, ""),
        ("06-30", "Recovery", "Tyres", 25, 25, ""),
    ]


async def test_recycler_name_is_text_in_the_workbook(yard_client):
    await create_entry(yard_client, "shipment", recyclerName="=1+1")

    workbook = load_workbook(decode_file(await yard_client.post("/materials/export", json=QUARTER)))

    assert (workbook["Entries"]["D2"].value, workbook["Entries"]["D2"].data_type) == ("=1+1", "s")


async def test_more_out_than_in_is_reported_with_negative_figures(yard_client):
    await create_entry(yard_client, "recovery", {"steel": 100})
    await create_entry(yard_client, "shipment", {"steel": 130})

    summary = await fetch_summary(yard_client)

    assert (summary["unaccountedGrams"], summary["overdrawnMaterials"]) == (-100_000, ["steel"])
    assert get_grams_by_material(summary, "closingGrams") == {"steel": -30_000}


async def test_workbook_warns_of_more_out_than_in(yard_client):
    await create_entry(yard_client, "recovery", {"steel": 100})
    await create_entry(yard_client, "shipment", {"steel": 130})

    rows = await export_rows(yard_client, "Mass flow")

    assert [row[1] for row in rows if row[:1] == ("Warning",)] == [
        "More was recovered than the dismantled vehicles weighed.",
        "Steel and iron: more was sent out than was in stock.",
    ]


async def test_range_of_over_five_years_is_rejected(yard_client):
    response = await yard_client.get("/materials/summary", params=QUARTER | {"startDate": "2020-01-01"})

    assert get_error(response) == (422, "range_too_long")


async def record_random_entries(client, random, days):
    """Record entries out of order, on random `days` or within a millisecond of their midnights."""
    for _ in range(30):
        day = random.choice(days)
        midnight_age_ms = (NOW - parse_local_time(f"{day} 00:00")) // timedelta(milliseconds=1)
        timing = random.choice([{"date": str(day)}, {"ageMs": midnight_age_ms + random.randint(-1, 1)}])
        weights = {material: random.randint(1, 10**9) / 1000 for material in random.sample(list(Material), 4)}
        entry_id = await create_entry(client, random.choice(list(MaterialEntryKind)), weights, **timing)
        if random.random() < 0.2:
            (await post_entry_void(client, entry_id)).raise_for_status()


@pytest.mark.parametrize("seed", range(6))
async def test_closing_stock_of_each_period_is_the_opening_stock_of_the_next(manager_client, seed):
    random, days = Random(seed), [NOW.date() - timedelta(days=offset) for offset in range(12, -1, -1)]
    await record_random_entries(manager_client, random, days)

    summaries = [
        await fetch_summary(
            manager_client, {"startDate": str(start), "endDate": str(next_start - timedelta(days=1))}
        )
        for start, next_start in pairwise(sorted(random.sample(days, 8)))
    ]

    assert get_grams_by_material(summaries[-1], "openingGrams")
    for summary, next_summary in pairwise(summaries):
        assert get_grams_by_material(summary, "closingGrams") == get_grams_by_material(
            next_summary, "openingGrams"
        )
    for flow in (flow for summary in summaries for flow in summary["materials"]):
        opening, recovered, adjusted, sent, closing = (flow[field] for field in FLOW_FIELDS)
        assert opening + recovered + adjusted - sent == closing
