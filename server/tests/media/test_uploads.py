from uuid import uuid4

import pytest

from scrapline.models import Media
from tests.factories.media import upload_media
from tests.factories.media_files import build_image
from tests.factories.persistence import count_rows
from tests.responses import get_error


async def test_replayed_upload_is_stored_once(manager_client, session, vehicle):
    first_response = await upload_media(manager_client, vehicle, build_image())

    response = await upload_media(manager_client, vehicle, build_image(), id=first_response.json()["id"])

    assert response.json() == first_response.json()
    assert await count_rows(session, Media) == 1


@pytest.mark.parametrize("role", ["telecaller", "admin"])
async def test_role_without_a_stage_cannot_upload(role_client, vehicle):
    assert get_error(await upload_media(role_client, vehicle, build_image())) == (403, "forbidden")


async def test_upload_for_an_unknown_vehicle_returns_404(manager_client, vehicle):
    response = await upload_media(manager_client, vehicle, build_image(), vehicleId=str(uuid4()))

    assert get_error(response) == (404, "not_found")


async def test_upload_names_its_invalid_field(manager_client, vehicle):
    response = await upload_media(manager_client, vehicle, build_image(), category="selfie")

    assert response.json()["invalidFields"] == ["category"]


@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=x"]
)
async def test_malformed_upload_body_is_rejected(manager_client, content_type):
    response = await manager_client.post("/media", content=b"{}", headers={"Content-Type": content_type})

    assert response.json()["code"] == "validation_failed"
