"""Leads and Vehicles match a search in the same way."""

import pytest

from tests.factories.vehicles import create_vehicle
from tests.responses import get_item_ids

pytestmark = pytest.mark.parametrize("path", ["/leads", "/vehicles"])


@pytest.fixture
def count_matches(telecaller_client, session, path):
    async def count_matches(search, **lead_fields):
        await create_vehicle(session, **lead_fields)
        return len(get_item_ids(await telecaller_client.get(path, params={"search": search})))

    return count_matches


@pytest.mark.parametrize(
    ("customer_name", "search"),
    [
        ("Rakesh Kumar Talwalkar", "Rakesh Talwalkar"),
        ("Rakesh Kumar Talwalkar", "Talwalkar, Rakesh"),
        ("R.K. Dhondiyal", "RK Dhondiyal"),
        ("R.K. Dhondiyal", "R.K.Dhondiyal"),
        ("R.K. Dhondiyal", "R K Dhondiyal"),
        ("R. K. Dhondiyal", "R.K. Dhondiyal"),
        ("Ivan D'Mellow", "D\u2019Mellow"),
        ("Ivan D\u2019Mellow", "D'Mellow"),
        ("José", "Jose"),
        ("Jose", "José"),
        ("फ़िरोज़ ख़ान", "फिरोज"),
        ("फ़िरोज़ ख़ान", "खान"),
        ("लक्\u200dष्मी", "लक्ष्मी"),
    ],
)
async def test_name_matches_another_spelling(count_matches, customer_name, search):
    assert await count_matches(search, customer_name=customer_name) == 1


@pytest.mark.parametrize(
    "search",
    [
        "\u202a+91 98765 43210\u202c",
        "98111 22233",
        "2233",
        "wagonr",
        "wagon-r maruti",
        "ramesh 3210",
        "DL 01 C AA 1111",
    ],
)
async def test_phones_make_model_and_registration_match(count_matches, search):
    lead_fields = {"phone": "+919876543210", "second_phone": "+919811122233", "model": "Wagon R"}

    assert await count_matches(search, registration_number="DL1CAA1111", **lead_fields) == 1


@pytest.mark.parametrize("search", ["Ramesh Verma", "Ramesh 7777", "रामा", "...", "\u200b"])
async def test_every_word_must_match(count_matches, search):
    assert await count_matches(search, customer_name="Ramesh Gupta रीमा") == 0
