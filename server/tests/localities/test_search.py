import pytest

from scrapline.localities.distance import Point, compute_distance_km

MAYAPURI = "Mayapuri, Delhi 110064"
HINJEWADI = "Hinjewadi, Pune 411057"


async def search_labels(client, search):
    response = await client.get("/localities", params={"search": search})
    assert response.status_code == 200
    return [locality["label"] for locality in response.json()]


async def test_search_returns_401_without_a_token(anonymous_client):
    response = await anonymous_client.get("/localities")

    assert response.status_code == 401


@pytest.mark.parametrize("search", ["a" * 101, "maya\x00puri"])
async def test_invalid_search_returns_422(agent_client, search):
    response = await agent_client.get("/localities", params={"search": search})

    assert response.status_code == 422


async def test_empty_search_returns_20_localities_by_distance_from_the_yard(agent_client, settings):
    yard = Point(settings.yard_latitude, settings.yard_longitude)

    response = await agent_client.get("/localities")

    distances_km = [compute_distance_km(yard, Point(item["lat"], item["lng"])) for item in response.json()]
    assert len(distances_km) == 20
    assert distances_km == sorted(distances_km)
    assert distances_km[-1] < 5


@pytest.mark.parametrize(
    ("search", "expected_label"), [("Maya Puri", MAYAPURI), ("karolbagh", "Karol Bagh, Delhi 110005")]
)
async def test_search_ignores_spaces(agent_client, search, expected_label):
    assert (await search_labels(agent_client, search))[0] == expected_label


@pytest.mark.parametrize(
    ("search", "expected_label"),
    [("Hinjawadi", HINJEWADI), ("hinjawadi pune", HINJEWADI), ("mayapoori", MAYAPURI)],
)
async def test_search_tolerates_misspelling(agent_client, search, expected_label):
    assert (await search_labels(agent_client, search))[0] == expected_label


@pytest.mark.parametrize(
    ("search", "expected_prefix"), [("4", "4"), ("4110", "4110"), ("110 064", "110064"), ("११००६४", "110064")]
)
async def test_digits_match_a_pin_code_prefix(agent_client, search, expected_prefix):
    labels = await search_labels(agent_client, search)

    assert {label.split()[-1][: len(expected_prefix)] for label in labels} == {expected_prefix}


@pytest.mark.parametrize(
    "search", ["Mayapuri, Delhi", "mayapuri new delhi", "mayapuri 110064", "mayapuri phase 2", MAYAPURI]
)
async def test_search_accepts_other_address_parts(agent_client, search):
    assert (await search_labels(agent_client, search))[0] == MAYAPURI


@pytest.mark.parametrize("search", ["rohini sector 7", "Rohini Sec-7", "sector 7 rohini"])
async def test_search_accepts_each_form_of_a_sector(agent_client, search):
    assert (await search_labels(agent_client, search))[0] == "Rohini Sector 7, Delhi 110085"


@pytest.mark.parametrize(
    ("search", "expected_label"),
    [
        ("gurgaon", "Gurgaon, Gurugram 122001"),
        ("noida", "Noida, Gautam Buddha Nagar 201301"),
        ("pune", "Pune, Pune 411001"),
    ],
)
async def test_city_name_returns_the_city_first(agent_client, search, expected_label):
    assert (await search_labels(agent_client, search))[0] == expected_label


async def test_pasted_label_outranks_nearer_localities_of_the_same_name(agent_client):
    assert (await search_labels(agent_client, "Rampur, Patna 801305"))[0] == "Rampur, Patna 801305"


async def test_unknown_name_with_a_pin_code_returns_that_pin_code(agent_client):
    assert MAYAPURI in await search_labels(agent_client, "qqzzxx 110064")


@pytest.mark.parametrize("search", ["%", "_", "maya%", "m_yapuri", "\\"])
async def test_like_metacharacters_are_literal(agent_client, search):
    assert await search_labels(agent_client, search) == []


async def test_ranking_uses_the_configured_yard(agent_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "yard_latitude", 18.59)
    monkeypatch.setattr(settings, "yard_longitude", 73.74)

    assert (await search_labels(agent_client, "hi"))[0] == HINJEWADI


async def test_nearby_partial_match_ranks_first(agent_client):
    assert (await search_labels(agent_client, "rohini"))[0] == "Rohini Courts, Delhi 110085"


async def test_distant_exact_match_is_among_the_first_three(agent_client):
    assert "Rohini, Nagaur 341002" in (await search_labels(agent_client, "rohini"))[:3]
