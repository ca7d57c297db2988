from io import BytesIO

import av
import pytest
from PIL import Image

from tests.factories.media import upload_media
from tests.factories.media_files import build_video, pad_video
from tests.responses import get_error

FIFTY_MEGABYTES = 50 * 1024 * 1024


async def download_video(client, upload_response):
    response = await client.get(f"/media/{upload_response.json()['id']}")
    return av.open(BytesIO(response.content))


async def test_video_of_60_seconds_and_50_megabytes_is_accepted(manager_client, vehicle):
    content = pad_video(build_video(duration_seconds=60), size_bytes=FIFTY_MEGABYTES)

    response = await upload_media(manager_client, vehicle, content)

    assert response.json()["kind"] == "video"


async def test_video_of_61_seconds_is_rejected(manager_client, vehicle):
    response = await upload_media(manager_client, vehicle, build_video(duration_seconds=61))

    assert get_error(response) == (422, "video_too_long")


@pytest.mark.parametrize(
    ("excess_bytes", "expected_error"),
    [(1, (422, "media_too_large")), (1_000_000, (413, "request_too_large"))],
)
async def test_video_over_50_megabytes_is_rejected(manager_client, vehicle, excess_bytes, expected_error):
    content = pad_video(build_video(), size_bytes=FIFTY_MEGABYTES + excess_bytes)

    response = await upload_media(manager_client, vehicle, content)

    assert get_error(response) == expected_error


async def test_video_thumbnail_is_a_jpeg_frame(manager_client, vehicle):
    upload_response = await upload_media(manager_client, vehicle, build_video())

    response = await manager_client.get(f"/media/{upload_response.json()['id']}/thumbnail")

    assert Image.open(BytesIO(response.content), formats=["JPEG"]).size == (64, 48)


async def test_video_supports_range_requests(manager_client, vehicle):
    upload_response = await upload_media(manager_client, vehicle, build_video())

    response = await manager_client.get(
        f"/media/{upload_response.json()['id']}", headers={"Range": "bytes=0-99"}
    )

    assert (response.status_code, len(response.content)) == (206, 100)


async def test_video_is_served_without_its_gps_position(manager_client, vehicle):
    content = build_video(metadata={"location": "+28.6400+077.1200/"})

    response = await upload_media(manager_client, vehicle, content)

    with await download_video(manager_client, response) as container:
        assert "location" not in container.metadata


@pytest.mark.parametrize(("codec", "expected_tag"), [("h264", "avc1"), ("hevc", "hvc1")])
async def test_video_keeps_its_codec_frames_and_rotation(manager_client, vehicle, codec, expected_tag):
    content = build_video(duration_seconds=3, codec=codec, rotation_degrees=90)

    response = await upload_media(manager_client, vehicle, content)

    with await download_video(manager_client, response) as container:
        assert container.streams.video[0].cctx.codec_tag == expected_tag
        assert [frame.rotation for frame in container.decode(video=0)] == [90, 90, 90]
