"""Validates an upload by its bytes and derives what is stored. CPU-bound, so callers use a thread."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

import av
from PIL import Image, ImageOps, UnidentifiedImageError

from scrapline.errors import ErrorCode, InvalidInputError
from scrapline.media.limits import (
    MAX_DECODED_PIXELS,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_VIDEO_SECONDS,
    THUMBNAIL_EDGE_PIXELS,
)
from scrapline.models import MediaKind

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


@dataclass(frozen=True)
class ProcessedMedia:
    kind: MediaKind
    content: BinaryIO
    thumbnail: BinaryIO


def encode_jpeg(image: Image.Image, max_edge_pixels: int) -> BytesIO:
    resized_image = image.convert("RGB")
    resized_image.thumbnail((max_edge_pixels, max_edge_pixels))
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output


def require_decodable_size(width: int, height: int) -> None:
    if width * height > MAX_DECODED_PIXELS:
        message = f"size={width}x{height} exceeds MAX_DECODED_PIXELS={MAX_DECODED_PIXELS}"
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, message)


def process_photo(image: Image.Image) -> ProcessedMedia:
    """Re-encode upright and without EXIF data, whose GPS position would reveal the customer's address."""
    image.draft("RGB", (MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS))
    require_decodable_size(image.width, image.height)
    ImageOps.exif_transpose(image, in_place=True)
    return ProcessedMedia(
        MediaKind.PHOTO, encode_jpeg(image, MAX_PHOTO_EDGE_PIXELS), encode_jpeg(image, THUMBNAIL_EDGE_PIXELS)
    )


def process_video(file: BinaryIO) -> ProcessedMedia:
    file.seek(0)
    # Naming the demuxer excludes playlist formats, which would make FFmpeg open other files and URLs.
    with av.open(file, "r", format="mp4") as container:
        if not container.streams.video or not container.duration:
            raise ValueError("container has no video stream with a duration")
        # A camera that stops at the limit overshoots it by a few frames.
        duration_seconds = round(container.duration / av.time_base)
        if duration_seconds > MAX_VIDEO_SECONDS:
            message = f"duration_seconds={duration_seconds} exceeds MAX_VIDEO_SECONDS={MAX_VIDEO_SECONDS}"
            raise InvalidInputError(ErrorCode.VIDEO_TOO_LONG, message)
        stream = container.streams.video[0]
        require_decodable_size(stream.width, stream.height)
        first_frame = next(container.decode(stream), None)
        if first_frame is None:
            raise ValueError("video stream has no frame")
        poster = first_frame.to_image().rotate(first_frame.rotation, expand=True)
    return ProcessedMedia(MediaKind.VIDEO, file, encode_jpeg(poster, THUMBNAIL_EDGE_PIXELS))


def open_photo(file: BinaryIO) -> Image.Image | None:
    try:
        return Image.open(file, formats=PHOTO_FORMATS)
    except UnidentifiedImageError:
        return None


def process_upload(file: BinaryIO) -> ProcessedMedia:
    try:
        photo = open_photo(file)
        return process_video(file) if photo is None else process_photo(photo)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, str(error)) from error
    except (av.FFmpegError, OSError, SyntaxError, ValueError) as error:
        message = f"file is not a complete JPEG, PNG, WebP, MP4 or QuickTime file: {error}"
        raise InvalidInputError(ErrorCode.UNSUPPORTED_MEDIA, message) from error
