import pytest

from scrapline.models import Role
from tests.factories.media import upload_media
from tests.factories.media_files import build_image


@pytest.mark.parametrize("category", ["registration_document", "owner_id", "ownership_proof"])
@pytest.mark.parametrize(
    ("role", "expected_status"),
    [
        ("telecaller", 403),
        ("agent", 403),
        ("yard", 403),
        ("compliance", 200),
        ("manager", 200),
        ("admin", 200),
    ],
)
async def test_documents_are_served_only_to_compliance_and_management(
    manager_client, role_client, vehicle, category, expected_status
):
    upload_response = await upload_media(manager_client, vehicle, build_image(), category=category)
    url = f"/media/{upload_response.json()['id']}"

    assert (await role_client.get(url)).status_code == expected_status
    assert (await role_client.get(f"{url}/thumbnail")).status_code == expected_status
    assert (await role_client.get(f"{url}/cover")).status_code == expected_status


async def test_document_is_served_to_its_uploader_without_caching(agent_client, vehicle):
    upload_response = await upload_media(
        agent_client, vehicle, build_image(), category="registration_document"
    )

    response = await agent_client.get(f"/media/{upload_response.json()['id']}")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


@pytest.mark.parametrize("role", Role)
async def test_vehicle_photos_are_served_to_every_role(manager_client, role_client, vehicle):
    upload_response = await upload_media(manager_client, vehicle, build_image())

    response = await role_client.get(f"/media/{upload_response.json()['id']}")

    assert response.headers["Content-Type"] == "image/jpeg"
