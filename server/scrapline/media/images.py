import struct
from io import SEEK_CUR
from math import ceil
from typing import BinaryIO

from PIL import ExifTags, Image
from PIL.JpegImagePlugin import JpegImageFile

START_OF_SCAN_MARKER = 0xDA
# The markers that are followed by the length of their segment.
SEGMENT_MARKERS = {*range(0xC0, 0xD0), *range(0xDB, 0xFF)}

TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def count_first_scan_components(jpeg_file: BinaryIO) -> int:
    """Return the number of colour components in the first scan, or 0 if the segments are malformed."""
    jpeg_file.seek(2)
    while len(header := jpeg_file.read(5)) == 5 and header[0] == 0xFF:
        marker, length, component_count = struct.unpack(">xBHB", header)
        if marker == START_OF_SCAN_MARKER:
            return int(component_count)
        is_fill_byte = marker == 0xFF
        if not is_fill_byte and marker not in SEGMENT_MARKERS:
            break
        jpeg_file.seek((1 if is_fill_byte else 2 + length) - len(header), SEEK_CUR)
    return 0


def is_multi_scan_jpeg(image: Image.Image, file: BinaryIO) -> bool:
    if not isinstance(image, JpegImageFile):
        return False
    return bool(image.info.get("progressive")) or count_first_scan_components(file) < len(image.getbands())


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
