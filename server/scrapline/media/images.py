from math import ceil

from PIL import Image


def request_reduced_decoding(image: Image.Image, max_edge_pixels: int) -> None:
    """Make a JPEG decode at the smallest scale whose longer edge still has `max_edge_pixels`."""
    # `draft` keeps both edges at or above the requested size, so that size needs the image's aspect ratio.
    scale = max_edge_pixels / max(image.size)
    image.draft("RGB", (ceil(image.width * scale), ceil(image.height * scale)))
