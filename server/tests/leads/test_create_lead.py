from datetime import timedelta

import pytest

from scrapline.models import Lead, Role
from tests.factories.leads import build_lead_create
from tests.factories.persistence import count_rows
from tests.responses import get_error, get_time
from tests.times import NOW


async def test_lead_starts_as_new_with_a_follow_up_in_one_hour(telecaller_client):
    response = await telecaller_client.post("/leads", json=build_lead_create())

    assert response.json()["status"] == "new"
    assert get_time(response, "nextFollowUpAt") == NOW + timedelta(hours=1)


@pytest.mark.parametrize("role", Role)
async def test_every_role_adds_leads(role_client, session):
    response = await role_client.post("/leads", json=build_lead_create())

    assert response.status_code == 201
    assert await count_rows(session, Lead) == 1


async def test_queued_lead_is_dated_by_its_age(telecaller_client):
    response = await telecaller_client.post("/leads", json=build_lead_create(ageMs=30 * 60_000))

    assert get_time(response, "createdAt") == NOW - timedelta(minutes=30)


@pytest.mark.parametrize(
    ("text", "expected_registration"),
    [
        ("ab12cd3456", "AB12CD3456"),
        (" 21  bh 0001 aa", "21 BH 0001 AA"),
        ("MPJ 123", "MPJ 123"),
        ("--", None),
    ],
)
async def test_registration_of_any_pattern_is_accepted(telecaller_client, text, expected_registration):
    response = await telecaller_client.post("/leads", json=build_lead_create(registrationNumber=text))

    assert response.json()["registrationNumber"] == expected_registration


async def test_invalid_phone_is_rejected(telecaller_client):
    response = await telecaller_client.post("/leads", json=build_lead_create(phone="98765"))

    assert get_error(response) == (422, "invalid_phone")


async def test_rejected_lead_can_be_resent_with_the_same_id(telecaller_client, session):
    lead_create = build_lead_create()
    await telecaller_client.post("/leads", json=lead_create | {"phone": "98765"})

    response = await telecaller_client.post("/leads", json=lead_create)

    assert response.status_code == 201
    assert await count_rows(session, Lead) == 1


async def test_concurrent_replays_create_one_lead(telecaller_client, session, send_concurrently):
    lead_create = build_lead_create()
    requests = [telecaller_client.post("/leads", json=lead_create) for _ in range(3)]

    responses = await send_concurrently(requests, locked_model=Lead)

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert await count_rows(session, Lead) == 1


async def test_replay_does_not_restore_a_deleted_lead(telecaller_client, session):
    lead_create = build_lead_create()
    await telecaller_client.post("/leads", json=lead_create)
    (await telecaller_client.delete(f"/leads/{lead_create['id']}")).raise_for_status()

    await telecaller_client.post("/leads", json=lead_create)

    assert await count_rows(session, Lead) == 0


async def test_id_of_another_users_write_is_rejected(telecaller_client, yard_client):
    lead_create = build_lead_create()
    await telecaller_client.post("/leads", json=lead_create)

    response = await yard_client.post("/leads", json=lead_create)

    assert get_error(response) == (409, "id_conflict")
