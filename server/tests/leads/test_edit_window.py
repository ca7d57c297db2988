"""`lead` is seven days old, and the telecaller owns it."""

import pytest

from tests.factories.leads import create_lead
from tests.responses import get_error


async def test_owner_quotes_again_after_24_hours(telecaller_client, lead):
    await telecaller_client.patch(f"/leads/{lead.id}", json={"quotedPricePaise": 1_500_000})

    response = await telecaller_client.patch(f"/leads/{lead.id}", json={"quotedPricePaise": 1_600_000})

    assert response.json()["quotedPricePaise"] == 1_600_000


async def test_owner_fills_empty_fields_after_24_hours(telecaller_client, lead):
    changes = {"registrationNumber": "DL1C1111", "category": "car", "year": 2008, "notes": "No battery"}

    response = await telecaller_client.patch(f"/leads/{lead.id}", json=changes)

    assert {name: response.json()[name] for name in changes} == changes


async def test_retry_of_a_filled_field_succeeds(telecaller_client, lead):
    await telecaller_client.patch(f"/leads/{lead.id}", json={"secondPhone": "98111 22233"})

    response = await telecaller_client.patch(f"/leads/{lead.id}", json={"secondPhone": "98111 22233"})

    assert response.status_code == 200


@pytest.mark.parametrize("changes", [{"make": "Tata"}, {"address": ""}, {"customerName": "Sita"}], ids=str)
async def test_filled_field_is_locked_after_24_hours(telecaller_client, lead, changes):
    response = await telecaller_client.patch(f"/leads/{lead.id}", json=changes | {"year": 2008})

    assert get_error(response) == (403, "edit_window_expired")


async def test_colleague_cannot_quote(telecaller_client, session):
    lead = await create_lead(session)

    response = await telecaller_client.patch(f"/leads/{lead.id}", json={"quotedPricePaise": 100})

    assert get_error(response) == (403, "forbidden")


async def test_detail_lists_the_fillable_fields(telecaller_client, lead):
    response = await telecaller_client.get(f"/leads/{lead.id}")

    assert set(response.json()["fillableFields"]) == {
        *("second_phone", "category", "registration_number", "year", "fuel", "quoted_price_paise", "notes")
    }
