from uuid import uuid4

import pytest

from scrapline.models import MediaKind, Pickup, Task, Vehicle
from tests.factories.media import create_media, create_media_ids, upload_media
from tests.factories.media_files import build_image
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_location
from tests.factories.stages import build_stage_move
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error


@pytest.fixture
async def vehicle(session, agent):
    return await create_vehicle(session, agent=agent)


@pytest.fixture
def collect_vehicle(agent_client, session, vehicle):
    """Return a function that sends a collection that is complete apart from `vehicle_media_ids`."""

    async def collect_vehicle(vehicle_media_ids):
        document_ids = await create_media_ids(session, vehicle, ["registration_document"])
        stage_move = build_stage_move(
            expected_stage="pickup_scheduled",
            mediaIds=vehicle_media_ids + document_ids,
            location=build_location(),
        )
        return await agent_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)

    return collect_vehicle


async def test_collection_completes_the_pickup_and_its_task(collect_vehicle, session, vehicle):
    await collect_vehicle(await create_media_ids(session, vehicle, ["vehicle"] * 4))

    assert (await load_entity(session, Pickup)).status == "collected"
    assert (await load_entity(session, Task)).status == "done"


async def test_collection_rejects_an_unknown_photo_id(collect_vehicle, session, vehicle):
    photo_ids = await create_media_ids(session, vehicle, ["vehicle"] * 4)

    response = await collect_vehicle([*photo_ids, str(uuid4())])

    assert get_error(response) == (422, "invalid_media_reference")
    assert (await load_entity(session, Vehicle)).stage == "pickup_scheduled"


async def test_collection_rejects_one_photo_id_four_times(collect_vehicle, session, vehicle):
    photo = await create_media(session, vehicle)

    response = await collect_vehicle([str(photo.id)] * 4)

    assert response.json()["unmetRequirements"] == ["media.vehicle"]
    assert (await load_entity(session, Vehicle)).stage == "pickup_scheduled"


async def test_collection_rejects_the_photos_of_another_vehicle(collect_vehicle, session, vehicle):
    other_vehicle = await create_vehicle(session)

    response = await collect_vehicle(await create_media_ids(session, other_vehicle, ["vehicle"] * 4))

    assert get_error(response) == (422, "invalid_media_reference")
    assert (await load_entity(session, Vehicle, id=vehicle.id)).stage == "pickup_scheduled"


async def test_one_photo_uploaded_four_times_counts_once(collect_vehicle, agent_client, vehicle):
    uploads = [await upload_media(agent_client, vehicle, build_image()) for _ in range(4)]

    response = await collect_vehicle([upload.json()["id"] for upload in uploads])

    assert response.json()["unmetRequirements"] == ["media.vehicle"]


async def test_video_and_document_do_not_count_as_the_fourth_photo(collect_vehicle, session, vehicle):
    video = await create_media(session, vehicle, kind=MediaKind.VIDEO)
    photo_ids = await create_media_ids(session, vehicle, ["vehicle"] * 3)

    response = await collect_vehicle([str(video.id), *photo_ids])

    assert response.json()["unmetRequirements"] == ["media.vehicle"]


async def test_cover_is_the_first_photo_even_after_a_video(collect_vehicle, session, vehicle):
    video = await create_media(session, vehicle, kind=MediaKind.VIDEO)
    photo_ids = await create_media_ids(session, vehicle, ["vehicle"] * 4)

    response = await collect_vehicle([str(video.id), *photo_ids])

    assert response.json()["coverMediaId"] == photo_ids[0]
