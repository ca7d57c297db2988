from datetime import timedelta

import pytest

from tests.factories.leads import create_lead
from tests.factories.vehicles import create_vehicle
from tests.times import NOW


async def create_recorded_vehicle(session, *, model="Alto", **column_values):
    vehicle = await create_vehicle(session, model=model)
    vehicle.set_values(column_values)
    await session.commit()


async def list_models(client):
    return (await client.get("/vehicle-models")).raise_for_status().json()


async def test_business_without_records_has_no_models(telecaller_client, session):
    await create_lead(session, make="", model="")

    assert await list_models(telecaller_client) == []


async def test_spellings_of_a_model_merge_into_the_most_frequent(telecaller_client, session):
    for model_name in ("Wagon R", "wagon-r", "Wagon R"):
        await create_lead(session, model=model_name, category="car")

    [model] = await list_models(telecaller_client)

    assert (model["model"], model["category"]) == ("Wagon R", "car")
    assert (model["medianWeightKg"], model["weighedCount"], model["lastPricesPaise"]) == (None, 0, [])


async def test_median_weight_covers_the_uncancelled_vehicles_of_one_model(telecaller_client, session):
    for weight_kg in (700, 720, 9500, None):
        await create_recorded_vehicle(session, weight_kg=weight_kg)
    await create_recorded_vehicle(session, weight_kg=100, cancelled_at=NOW)
    await create_recorded_vehicle(session, model="Alto K10", weight_kg=760)

    models = await list_models(telecaller_client)

    assert [(model["model"], model["medianWeightKg"], model["weighedCount"]) for model in models] == [
        ("Alto", 720, 3),
        ("Alto K10", 760, 1),
    ]


async def test_last_prices_are_the_three_newest_that_were_paid_in_full(telecaller_client, session):
    for age_days, price_paise in enumerate((100, 200, 300, 400), start=1):
        await create_recorded_vehicle(
            session,
            created_at=NOW - timedelta(days=age_days),
            agreed_price_paise=price_paise,
            paid_paise=price_paise,
        )
    await create_recorded_vehicle(session, agreed_price_paise=900, paid_paise=500)

    [model] = await list_models(telecaller_client)

    assert model["lastPricesPaise"] == [100, 200, 300]


@pytest.mark.parametrize("role", ["yard", "agent"])
async def test_prices_are_hidden_from_a_role_that_may_not_see_payments(role_client, session):
    await create_recorded_vehicle(session, agreed_price_paise=100, paid_paise=100)

    [model] = await list_models(role_client)

    assert model["lastPricesPaise"] == []
