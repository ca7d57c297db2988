import struct
from math import ceil

from PIL import ExifTags, Image

TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def request_reduced_decoding(image: Image.Image, max_edge_pixels: int) -> None:
    """Make a JPEG decode at the smallest scale whose longer edge still has `max_edge_pixels`."""
    # `draft` keeps both edges at or above the requested size, so that size needs the image's aspect ratio.
    scale = max_edge_pixels / max(image.size)
    image.draft("RGB", (ceil(image.width * scale), ceil(image.height * scale)))


def get_upright_transposition(image: Image.Image) -> Image.Transpose | None:
    """Return the transposition that the EXIF orientation requires.

    `ImageOps.exif_transpose` also rewrites the other EXIF tags, and fails if any of them is corrupt.
    """
    try:
        return TRANSPOSITIONS_BY_ORIENTATION[image.getexif()[ExifTags.Base.Orientation]]
    except (LookupError, SyntaxError, struct.error):
        return None


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return the image in RGB.

    `Image.convert` alone clips 16-bit gray to white, and usually makes transparent pixels black.
    """
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("RGB")
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    if image.mode != "RGBA":
        image = image.convert("RGBA")
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    return opaque_image
