from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete
from sqlalchemy.exc import DBAPIError

from scrapline.models import EvidenceAddition, Stage
from tests.factories.media import create_media
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error
from tests.times import NOW


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session, stage=Stage.COLLECTED)


@pytest.fixture
async def photo(session, vehicle, agent):
    return await create_media(session, vehicle, uploader_id=agent.id)


async def add_evidence(client, vehicle, media_rows, **overrides):
    body = {"id": str(uuid4()), "stage": "collected", "mediaIds": [str(media.id) for media in media_rows]}
    return await client.post(f"/vehicles/{vehicle.id}/evidence", json=body | overrides)


async def test_agent_without_the_pickup_adds_own_photos(agent_client, agent, vehicle, photo):
    response = await add_evidence(agent_client, vehicle, [photo])

    [addition] = response.json()["evidenceAdditions"]
    assert response.json()["allowedStages"] == []
    assert [media["id"] for media in addition["media"]] == [str(photo.id)]
    assert addition["user"]["id"] == str(agent.id)


async def test_queued_addition_is_dated_by_its_age(agent_client, vehicle, photo):
    response = await add_evidence(agent_client, vehicle, [photo], ageMs=3_600_000)

    [addition] = response.json()["evidenceAdditions"]
    assert datetime.fromisoformat(addition["occurredAt"]) == NOW - timedelta(hours=1)


async def test_addition_changes_nothing_else_on_the_vehicle(agent_client, vehicle, photo):
    original_detail = (await agent_client.get(f"/vehicles/{vehicle.id}")).json()

    response = await add_evidence(agent_client, vehicle, [photo])

    assert response.json() | {"evidenceAdditions": []} == original_detail


async def test_replayed_addition_is_stored_once(agent_client, vehicle, photo):
    write_id = str(uuid4())
    await add_evidence(agent_client, vehicle, [photo], id=write_id)

    response = await add_evidence(agent_client, vehicle, [photo], id=write_id)

    assert [addition["id"] for addition in response.json()["evidenceAdditions"]] == [write_id]


async def test_upload_of_another_user_is_refused(yard_client, vehicle, photo):
    response = await add_evidence(yard_client, vehicle, [photo])

    assert get_error(response) == (422, "invalid_media_reference")


async def test_upload_for_another_vehicle_is_refused(agent_client, session, photo):
    response = await add_evidence(agent_client, await create_vehicle(session), [photo])

    assert get_error(response) == (422, "invalid_media_reference")


async def test_addition_without_media_is_refused(agent_client, vehicle):
    response = await add_evidence(agent_client, vehicle, [])

    assert get_error(response) == (422, "validation_failed")


async def test_added_document_stays_restricted(agent_client, yard_client, agent, session, vehicle):
    document = await create_media(session, vehicle, uploader_id=agent.id, category="registration_document")
    await add_evidence(agent_client, vehicle, [document])

    response = await yard_client.get(f"/vehicles/{vehicle.id}")

    assert response.json()["evidenceAdditions"][0]["media"][0]["canView"] is False


async def test_database_refuses_to_delete_an_addition(agent_client, session, vehicle, photo):
    await add_evidence(agent_client, vehicle, [photo])

    with pytest.raises(DBAPIError, match="append-only"):
        await session.execute(delete(EvidenceAddition))
