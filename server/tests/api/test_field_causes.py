import pytest

from tests.factories.accounts import invite_user
from tests.factories.leads import build_lead_create


@pytest.mark.parametrize(
    ("field", "value", "expected_cause"),
    [
        ("email", "ravi@example.invalid", "invalid_email"),
        ("name", "Ravi\x1b", "invalid_characters"),
        ("name", "-", "missing"),
        ("name", "a" * 101, "too_long"),
    ],
)
async def test_rejected_text_has_its_cause(admin_client, field, value, expected_cause):
    response = await invite_user(admin_client, **{field: value})

    assert response.json()["fieldCauses"] == {field: expected_cause}


@pytest.mark.parametrize(("year", "expected_cause"), [(1000, "too_small"), (9999, "too_large")])
async def test_rejected_number_has_its_cause(telecaller_client, year, expected_cause):
    response = await telecaller_client.post("/leads", json=build_lead_create(year=year))

    assert response.json()["fieldCauses"] == {"year": expected_cause}
