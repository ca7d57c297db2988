import pytest

from scrapline.models import Stage, Vehicle
from tests.factories.leads import build_lead_create, create_lead
from tests.factories.orders import post_payment, put_price
from tests.factories.persistence import load_entity
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_item_ids


@pytest.mark.parametrize(
    ("conversion", "expected_paise"),
    [({}, 1_800_000), ({"agreedPricePaise": 1_850_000}, 1_850_000), ({"agreedPricePaise": None}, None)],
)
async def test_agreed_price_defaults_to_the_quote(telecaller_client, session, conversion, expected_paise):
    lead = await create_lead(session, registration_number="AB12CD3456", quoted_price_paise=1_800_000)

    response = await telecaller_client.post(f"/leads/{lead.id}/convert", json=conversion)

    assert response.json()["agreedPricePaise"] == expected_paise


async def test_lead_stores_its_quote(telecaller_client):
    response = await telecaller_client.post("/leads", json=build_lead_create(quotedPricePaise=1_850_050))

    assert response.json()["quotedPricePaise"] == 1_850_050


@pytest.mark.parametrize(
    ("stage", "expected_status"), [(Stage.PICKUP_SCHEDULED, 200), (Stage.COLLECTED, 403)]
)
async def test_telecaller_sets_the_price_until_collection(telecaller_client, session, stage, expected_status):
    vehicle = await create_vehicle(session, stage=stage)

    assert (await put_price(telecaller_client, vehicle, 100)).status_code == expected_status
    assert (await load_entity(session, Vehicle)).agreed_price_paise == (
        100 if expected_status == 200 else None
    )


async def test_price_cannot_be_less_than_the_amount_paid(manager_client, session):
    vehicle = await create_vehicle(session)
    await post_payment(manager_client, vehicle, 500)

    assert get_error(await put_price(manager_client, vehicle, 499)) == (409, "price_below_paid")


async def test_price_changes_are_in_the_history(manager_client, session):
    vehicle = await create_vehicle(session)
    for price_paise in (500, 500, 700):
        await put_price(manager_client, vehicle, price_paise)

    response = await manager_client.get(f"/vehicles/{vehicle.id}")

    assert [record["pricePaise"] for record in response.json()["orderRecords"]] == [500, 700]


@pytest.mark.parametrize(
    ("stage", "price_paise", "paid_paise", "is_unpaid"),
    [
        (Stage.PICKUP_SCHEDULED, 500, 0, False),
        (Stage.COLLECTED, 500, 499, True),
        (Stage.COLLECTED, 500, 500, False),
        (Stage.COLLECTED, 0, 0, False),
        (Stage.COLLECTED, None, 0, True),
        (Stage.COLLECTED, None, 500, True),
        (Stage.CLOSED, 500, 0, True),
        (Stage.CLOSED, None, 0, False),
    ],
)
async def test_unpaid_filter_count_and_flag_agree(
    manager_client, session, stage, price_paise, paid_paise, is_unpaid
):
    vehicle = await create_vehicle(session, stage=stage)
    await put_price(manager_client, vehicle, price_paise)
    if paid_paise:
        await post_payment(manager_client, vehicle, paid_paise)

    assert len(get_item_ids(await manager_client.get("/vehicles?unpaid=true"))) == int(is_unpaid)
    assert (await manager_client.get("/vehicles/counts?search=3456")).json()["unpaidCount"] == int(is_unpaid)
    assert (await manager_client.get(f"/vehicles/{vehicle.id}")).json()["balance"]["isUnpaid"] == is_unpaid
