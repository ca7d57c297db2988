from tests.factories.writes import build_write

QUARTER = {"startDate": "2026-04-01", "endDate": "2026-06-30"}
REQUIRED_FIELDS = {
    "shipment": {"recyclerName": "Bharat Steel", "recyclerAuthorizationNo": "HSPCB/1048"},
    "existing_stock": {"note": "From the paper register"},
    "stock_count": {"note": "Monthly count"},
}


def build_entry(kind="recovery", kg_by_material=None, **overrides):
    weights = [
        {"material": material, "weightGrams": round(weight_kg * 1000)}
        for material, weight_kg in (kg_by_material or {"steel": 500}).items()
    ]
    return build_write(kind=kind, weights=weights) | REQUIRED_FIELDS.get(kind, {}) | overrides


async def post_entry(client, kind="recovery", kg_by_material=None, **overrides):
    return await client.post("/materials/entries", json=build_entry(kind, kg_by_material, **overrides))


async def create_entry(client, kind="recovery", kg_by_material=None, **overrides):
    """Return the id of the new entry."""
    return (await post_entry(client, kind, kg_by_material, **overrides)).raise_for_status().json()["id"]


async def post_entry_void(client, entry_id, **overrides):
    return await client.post(
        f"/materials/entries/{entry_id}/void", json=build_write(reason="Wrong weight") | overrides
    )


async def fetch_entries(client, **params):
    return (await client.get("/materials/entries", params=params)).raise_for_status().json()["items"]


async def fetch_summary(client, date_range=QUARTER):
    return (await client.get("/materials/summary", params=date_range)).raise_for_status().json()


def get_grams_by_material(summary, field_name):
    """Return the non-zero values of `field_name`."""
    return {flow["material"]: flow[field_name] for flow in summary["materials"] if flow[field_name]}
