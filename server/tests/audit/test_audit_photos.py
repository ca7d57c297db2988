from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from scrapline.media.storage import get_content_path
from scrapline.models import Media, Stage
from tests.factories.media import create_media_ids, upload_media
from tests.factories.media_files import build_image, build_video
from tests.factories.persistence import load_entity
from tests.factories.vehicles import create_vehicle


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session, stage=Stage.COLLECTED)


@pytest.fixture
def add_evidence(session, vehicle, manager_client):
    async def add_evidence(content, other_media_ids=()):
        media_id = (await upload_media(manager_client, vehicle, content)).json()["id"]
        addition = {"id": str(uuid4()), "stage": "collected", "mediaIds": [media_id, *other_media_ids]}
        (await manager_client.post(f"/vehicles/{vehicle.id}/evidence", json=addition)).raise_for_status()
        return await load_entity(session, Media, id=media_id)

    return add_evidence


def list_image_sizes(pdf):
    return [Image.open(BytesIO(image.data)).size for page in pdf.pages for image in page.images]


async def test_a_photo_is_printed_with_its_digest(vehicle, add_evidence, export_text):
    media = await add_evidence(build_image())

    _, additions = (await export_text(vehicle)).split("Additional evidence")

    assert f"Photo 6 · Vehicle {media.sha256[:32]} {media.sha256[32:]}" in additions


async def test_a_video_is_printed_as_its_thumbnail(vehicle, add_evidence, export_pdf):
    await add_evidence(build_video())

    assert list_image_sizes(await export_pdf(vehicle)) == [(64, 48)]


@pytest.mark.parametrize(("other_photo_count", "expected_width"), [(0, 800), (94, 438)])
async def test_photos_are_reduced_further_when_there_are_many(
    session, vehicle, manager, add_evidence, export_pdf, other_photo_count, expected_width
):
    other_media_ids = await create_media_ids(
        session, vehicle, ["vehicle"] * other_photo_count, uploader_id=manager.id
    )
    await add_evidence(build_image(size=(1600, 1200)), other_media_ids)

    assert [width for width, _ in list_image_sizes(await export_pdf(vehicle))] == [expected_width]


async def test_a_missing_file_is_reported(vehicle, export_text):
    assert (await export_text(vehicle)).count("The stored file is missing") == 5


async def test_a_changed_file_is_reported(vehicle, add_evidence, settings, export_text):
    media = await add_evidence(build_image(size=(33, 33)))
    get_content_path(settings.media_directory, media.sha256, media.kind).write_bytes(build_image())

    assert "The stored file has changed" in await export_text(vehicle)
