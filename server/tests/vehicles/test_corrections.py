from datetime import timedelta

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from scrapline.models import Media, Stage, StageRecord
from tests.factories.media import create_media
from tests.factories.persistence import load_entity
from tests.factories.stages import build_correction
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_time
from tests.times import NOW

YESTERDAY = NOW - timedelta(days=1)


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD, stage_entered_at=YESTERDAY)


async def correct_stage(client, vehicle, **fields):
    return await client.post(f"/vehicles/{vehicle.id}/corrections", json=build_correction(**fields))


async def test_correction_replaces_a_value_and_keeps_the_original_record(yard_client, vehicle):
    response = await correct_stage(yard_client, vehicle, stage="received_at_yard", weightKg=470)

    assert response.json()["evidence"][-1]["values"]["weightKg"] == 470
    assert [record["values"]["weightKg"] for record in response.json()["stageRecords"][1:]] == [740, 470]


async def test_correction_leaves_the_stage_and_its_time_unchanged(manager_client, session, vehicle):
    photo = await create_media(session, vehicle)

    response = await correct_stage(manager_client, vehicle, stage="collected", mediaIds=[str(photo.id)])

    assert response.json()["stage"] == "received_at_yard"
    assert get_time(response, "stageEnteredAt") == YESTERDAY


async def test_correction_supersedes_a_photo(manager_client, session, vehicle):
    old_photo = await load_entity(session, Media, category="registration_document")
    new_photo = await create_media(session, vehicle, category="registration_document")

    response = await correct_stage(
        manager_client,
        vehicle,
        stage="collected",
        mediaIds=[str(new_photo.id)],
        supersededMediaIds=[str(old_photo.id)],
    )

    media_ids = [media["id"] for media in response.json()["evidence"][0]["media"]]
    assert str(new_photo.id) in media_ids
    assert str(old_photo.id) not in media_ids


async def test_correction_cannot_remove_required_evidence(manager_client, session, vehicle):
    photo = await load_entity(session, Media, category="registration_document")

    response = await correct_stage(
        manager_client, vehicle, stage="collected", supersededMediaIds=[str(photo.id)]
    )

    assert response.json()["unmetRequirements"] == ["media.registration_document"]


async def test_correction_requires_a_role_that_may_enter_the_stage(compliance_client, vehicle):
    response = await correct_stage(compliance_client, vehicle, stage="received_at_yard", weightKg=470)

    assert get_error(response) == (403, "forbidden")


async def test_unreached_stage_cannot_be_corrected(yard_client, vehicle):
    response = await correct_stage(yard_client, vehicle, stage="depolluted")

    assert get_error(response) == (409, "stage_conflict")


async def test_replayed_correction_adds_no_record(yard_client, vehicle):
    correction = build_correction(stage="received_at_yard", weightKg=470)
    await correct_stage(yard_client, vehicle, **correction)

    response = await correct_stage(yard_client, vehicle, **correction)

    assert len(response.json()["stageRecords"]) == 3


@pytest.mark.usefixtures("vehicle")
@pytest.mark.parametrize(
    "statement", [update(StageRecord).values(note="Edited"), delete(StageRecord)], ids=["update", "delete"]
)
async def test_database_rejects_to_modify_stage_records(session, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        await session.execute(statement)
