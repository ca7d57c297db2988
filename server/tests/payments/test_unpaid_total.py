import pytest

from tests.factories.orders import post_payment


@pytest.mark.parametrize(("search", "expected_paise"), [("", 1_850_000), ("ramesh", 1_850_000), ("meena", 0)])
async def test_total_covers_the_matching_unpaid_vehicles(manager_client, vehicle, search, expected_paise):
    await post_payment(manager_client, vehicle, 50)

    response = await manager_client.get("/vehicles/counts", params={"search": search})

    assert response.json()["unpaidPaise"] == expected_paise


async def test_yard_operator_gets_no_total(yard_client, vehicle):
    assert (await yard_client.get("/vehicles/counts")).json()["unpaidPaise"] is None
