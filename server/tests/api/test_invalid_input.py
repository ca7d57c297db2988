import json
from base64 import urlsafe_b64encode
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.interactions import build_interaction_create
from tests.factories.leads import build_lead_create
from tests.factories.pickups import build_location, build_pickup_start
from tests.factories.users import build_credentials
from tests.responses import get_error, get_time
from tests.times import NOW

JSON_HEADERS = {"Content-Type": "application/json"}


def build_cursor(timestamp):
    return urlsafe_b64encode(json.dumps([timestamp, str(uuid4())]).encode()).decode()


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "truncated", "array", "null", "binary", "deeply nested"],
)
async def test_malformed_json_is_rejected(telecaller_client, content):
    response = await telecaller_client.post("/leads", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] == "validation_failed"


@pytest.mark.parametrize(
    "overrides",
    [
        {"customerName": "a\x00b"},
        {"notes": "\ud83d"},
        {"\ud83d": 1},
        {"notes": "x" * 2001},
        {"ownerId": "other"},
    ],
    ids=["NUL", "lone surrogate", "lone surrogate in key", "too long", "unknown field"],
)
async def test_unstorable_text_and_unknown_fields_are_rejected(telecaller_client, overrides):
    content = json.dumps(build_lead_create() | overrides)

    response = await telecaller_client.post("/leads", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("field", ["email", "password", "deviceId"])
async def test_nul_in_credentials_is_rejected(anonymous_client, agent, field):
    response = await anonymous_client.post("/auth/login", json=build_credentials(agent) | {field: "a\x00b"})

    assert response.json()["invalidFields"] == [field]


@pytest.mark.parametrize(
    "url",
    [
        "/leads?search=%00",
        "/leads?limit=0",
        "/leads?limit=101",
        "/leads?cursor=abc",
        "/leads?cursor=é",
        "/leads/not-a-uuid",
        "/leads/duplicates?phone=%00",
        "/vehicles?stage=sold",
        "/vehicles/counts?search=%00",
        "/pickups/agents?slot=morning&date=0001-01-01",
    ],
)
async def test_invalid_parameter_is_rejected(manager_client, url):
    assert get_error(await manager_client.get(url)) == (422, "validation_failed")


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00+05:30", "9999-12-31T23:59:59-05:00"])
async def test_cursor_with_an_out_of_range_time_is_rejected(manager_client, timestamp):
    response = await manager_client.get("/leads", params={"cursor": build_cursor(timestamp)})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("callback_at", ["9999-12-31T23:59:59-05:00", "2026-06-20T10:00:00"])
async def test_callback_time_out_of_range_or_without_offset_is_rejected(manager_client, callback_at):
    interaction_create = build_interaction_create(outcome="callback", callbackAt=callback_at)

    response = await manager_client.post(f"/leads/{uuid4()}/interactions", json=interaction_create)

    assert response.json()["invalidFields"] == ["callbackAt"]


@pytest.mark.parametrize("latitude", [91, float("nan"), float("inf")])
async def test_impossible_latitude_is_rejected(agent_client, latitude):
    content = json.dumps(build_pickup_start(location=build_location(lat=latitude)))

    response = await agent_client.post(f"/pickups/{uuid4()}/start", content=content, headers=JSON_HEADERS)

    assert response.json()["invalidFields"] == ["location.lat"]


async def test_implausible_age_is_clamped_to_one_year(telecaller_client):
    response = await telecaller_client.post("/leads", json=build_lead_create(ageMs=10**30))

    assert get_time(response, "createdAt") == NOW - timedelta(days=365)
