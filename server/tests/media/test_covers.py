from io import BytesIO

import pytest
from PIL import Image

from dev.settings import APP_DEV_DIRECTORY
from tests.factories.media import upload_media
from tests.factories.media_files import build_image

PAGE_ROW_COUNT = 30
MAX_PAGE_COVER_BYTES = 100_000


async def download_cover(client, vehicle, content):
    upload_response = await upload_media(client, vehicle, content)
    return await client.get(f"/media/{upload_response.json()['id']}/cover")


@pytest.mark.parametrize("size", [(1600, 1200), (1200, 1600), (80, 60)])
async def test_cover_is_a_small_square_jpeg(manager_client, vehicle, size):
    response = await download_cover(manager_client, vehicle, build_image(size=size))

    cover = Image.open(BytesIO(response.content))
    assert (cover.format, cover.size) == ("JPEG", (112, 112))


async def test_covers_of_a_page_fit_in_100_kilobytes(manager_client, vehicle):
    content = (APP_DEV_DIRECTORY / "samples" / "vehicle-red-side.jpg").read_bytes()

    response = await download_cover(manager_client, vehicle, content)

    assert len(response.content) * PAGE_ROW_COUNT <= MAX_PAGE_COVER_BYTES


async def test_cover_may_be_cached_permanently(manager_client, vehicle):
    response = await download_cover(manager_client, vehicle, build_image())

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"
