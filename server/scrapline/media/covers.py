"""Derives the small square picture of a list row from a stored thumbnail."""

from io import BytesIO
from pathlib import Path

# A row displays its cover at 56 points. With these values, a cluttered photo takes about 3.3 kB.
COVER_EDGE_PIXELS = 112
COVER_JPEG_QUALITY = 60


def encode_cover(thumbnail_path: Path) -> bytes:
    """Return the cover as a JPEG. The import is local, so that only an `Executor` process loads Pillow."""
    from PIL import Image, ImageOps

    output = BytesIO()
    with Image.open(thumbnail_path) as thumbnail:
        cover = ImageOps.fit(thumbnail, (COVER_EDGE_PIXELS, COVER_EDGE_PIXELS))
    cover.save(output, "JPEG", quality=COVER_JPEG_QUALITY, optimize=True)
    return output.getvalue()
