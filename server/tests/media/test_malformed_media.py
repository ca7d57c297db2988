import struct
import zlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from scrapline.models import Media
from tests.factories.media import upload_media
from tests.factories.media_files import build_image, build_video
from tests.factories.persistence import load_entity
from tests.responses import get_error

pytestmark = pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")


def build_jpeg_header(width, height, *, progressive=False):
    """Return a few hundred bytes that declare this size. The decoder fills in the missing pixels."""
    output = BytesIO()
    Image.new("RGB", (16, 16)).save(output, "JPEG", progressive=progressive)
    return output.getvalue().replace(struct.pack(">BHH", 8, 16, 16), struct.pack(">BHH", 8, height, width))


def build_multi_scan_jpeg(width, height):
    """Return a baseline JPEG that has one scan for each of its three components."""
    header = build_jpeg_header(width, height).partition(b"\xff\xda")[0]
    scans = (struct.pack(">HH7B", 0xFFDA, 8, 1, component_id, 0, 0, 63, 0, 0) for component_id in (1, 2, 3))
    return header + b"".join(scans) + b"\xff\xd9"


def build_png_header(width, height):
    content = build_image(image_format="PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + content[33:]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_png_header(2**31 - 1, 2**31 - 1), id="largest PNG"),
        pytest.param(build_png_header(10_000, 10_000), id="100-megapixel PNG"),
        pytest.param(build_png_header(1, 16_000_000), id="PNG of one column"),
        pytest.param(build_jpeg_header(65_500, 65_500), id="largest JPEG"),
        pytest.param(build_jpeg_header(9_000, 9_000, progressive=True), id="progressive JPEG"),
        pytest.param(build_multi_scan_jpeg(12_000, 12_000), id="JPEG with one scan per component"),
    ],
)
async def test_image_with_huge_dimensions_is_rejected(manager_client, vehicle, content):
    assert get_error(await upload_media(manager_client, vehicle, content)) == (422, "media_too_large")


async def test_baseline_jpeg_of_a_108_megapixel_camera_is_accepted(manager_client, vehicle, session):
    response = await upload_media(manager_client, vehicle, build_jpeg_header(12_000, 9_000))

    assert response.status_code == 201
    assert (await load_entity(session, Media)).kind == "photo"


async def test_small_jpeg_with_one_scan_per_component_is_accepted(manager_client, vehicle):
    response = await upload_media(manager_client, vehicle, build_multi_scan_jpeg(800, 600))

    assert response.json()["kind"] == "photo"


async def test_photo_with_a_corrupt_exif_tag_is_stored_upright(manager_client, vehicle):
    content = build_image(
        size=(80, 60), exif_tags={ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"}
    )
    # Gives the text value to a tag that requires a number. 2 is the TIFF type of text.
    content = content.replace(
        struct.pack(">HH", ExifTags.Base.Make, 2), struct.pack(">HH", ExifTags.Base.XResolution, 2)
    )

    upload_response = await upload_media(manager_client, vehicle, content)

    response = await manager_client.get(f"/media/{upload_response.json()['id']}")
    assert Image.open(BytesIO(response.content)).size == (60, 80)


async def test_video_with_an_unknown_codec_is_rejected(manager_client, vehicle):
    response = await upload_media(manager_client, vehicle, build_video().replace(b"avc1", b"zzzz"))

    assert get_error(response) == (422, "unsupported_media")
