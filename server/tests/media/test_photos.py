from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from scrapline.media.images import get_upright_transposition
from tests.factories.media import upload_media
from tests.factories.media_files import build_image, build_video
from tests.responses import get_error


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


async def download_image(client, upload_response, path=""):
    response = await client.get(f"/media/{upload_response.json()['id']}{path}")
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize("path", ["", "/thumbnail"])
async def test_photo_with_exif_orientation_6_is_served_upright(manager_client, vehicle, path):
    content = build_image(size=(80, 60), exif_tags={ExifTags.Base.Orientation: 6})

    response = await upload_media(manager_client, vehicle, content)

    assert (await download_image(manager_client, response, path)).size == (60, 80)


@pytest.mark.parametrize("orientation", range(2, 9))
def test_every_exif_orientation_is_undone_as_pillow_does(orientation):
    image = Image.frombytes("L", (3, 2), bytes(range(6)))
    image.getexif()[ExifTags.Base.Orientation] = orientation

    upright_image = image.transpose(get_upright_transposition(image))

    assert upright_image.tobytes() == ImageOps.exif_transpose(image).tobytes()


@pytest.mark.parametrize(("path", "expected_size"), [("", (1600, 800)), ("/thumbnail", (320, 160))])
async def test_large_photo_is_reduced(manager_client, vehicle, path, expected_size):
    response = await upload_media(manager_client, vehicle, build_image(size=(2000, 1000)))

    assert (await download_image(manager_client, response, path)).size == expected_size


async def test_photo_is_served_without_its_gps_position(manager_client, vehicle):
    content = build_image(exif_tags={ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSLatitude: (28, 38, 24)}})

    response = await upload_media(manager_client, vehicle, content)

    assert dict((await download_image(manager_client, response)).getexif()) == {}


@pytest.mark.parametrize("path", ["", "/thumbnail"])
async def test_photo_is_served_without_its_jpeg_comment(manager_client, vehicle, path):
    content = encode_image(Image.new("RGB", (80, 60)), "JPEG", comment="Lat 28.64 Long 77.12")

    response = await upload_media(manager_client, vehicle, content)

    assert "comment" not in (await download_image(manager_client, response, path)).info


@pytest.mark.parametrize(("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})])
async def test_transparent_background_becomes_white(manager_client, vehicle, mode, options):
    content = encode_image(Image.new(mode, (80, 60)), "PNG", **options)

    response = await upload_media(manager_client, vehicle, content)

    assert (await download_image(manager_client, response)).getpixel((0, 0)) == (255, 255, 255)


async def test_16_bit_grayscale_scan_keeps_its_brightness(manager_client, vehicle):
    content = encode_image(Image.new("I;16", (80, 60), 64 * 256), "PNG")

    response = await upload_media(manager_client, vehicle, content)

    assert (await download_image(manager_client, response)).getpixel((0, 0)) == (64, 64, 64)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_image_bytes_are_accepted_under_any_filename(manager_client, vehicle, image_format):
    response = await upload_media(
        manager_client, vehicle, build_image(image_format=image_format), filename="a.heic"
    )

    assert response.json()["kind"] == "photo"


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"", build_image()[:-40], build_video()[:100]],
    ids=["text", "empty", "truncated photo", "truncated video"],
)
async def test_other_bytes_are_rejected_despite_an_image_filename(manager_client, vehicle, content):
    response = await upload_media(manager_client, vehicle, content, filename="b.jpg")

    assert get_error(response) == (422, "unsupported_media")


async def test_image_with_too_many_pixels_is_rejected(manager_client, vehicle):
    response = await upload_media(manager_client, vehicle, build_image(size=(4001, 4000), image_format="PNG"))

    assert get_error(response) == (422, "media_too_large")


async def test_photo_decoded_at_half_scale_is_served_upright_at_full_size(manager_client, vehicle):
    content = build_image(size=(4000, 3000), exif_tags={ExifTags.Base.Orientation: 6})

    response = await upload_media(manager_client, vehicle, content)

    assert (await download_image(manager_client, response)).size == (1200, 1600)
