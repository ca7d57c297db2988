"""Validates an upload by its bytes and derives what is stored. CPU-bound, so callers use a thread."""

import errno
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

import av
from av.container import InputContainer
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


def open_video(file: BinaryIO) -> InputContainer:
    file.seek(0)
    # Naming the demuxer excludes playlist formats, which would make FFmpeg open other files and URLs.
    return av.open(file, "r", format="mp4")


def remove_video_metadata(file: BinaryIO) -> BytesIO:
    """Copy the packets to a new container, without the GPS position that a phone's camera records."""
    output = BytesIO()
    with open_video(file) as source, av.open(output, "w", format="mp4") as target:
        source_streams: list[av.VideoStream | av.AudioStream] = [
            source.streams.video[0],
            *source.streams.audio[:1],
        ]
        target_streams = {stream.index: target.add_stream_from_template(stream) for stream in source_streams}
        for stream in source_streams:
            # iOS plays HEVC only with the tag hvc1, and FFmpeg's default is hev1.
            if stream.cctx.name == "hevc":
                target_streams[stream.index].cctx.codec_tag = "hvc1"
        for packet in source.demux(*source_streams):
            # The demuxer ends each stream with an empty packet.
            if packet.size:
                packet.stream = target_streams[packet.stream_index]
                target.mux(packet)
    return output


def process_video(file: BinaryIO) -> ProcessedMedia:
    with open_video(file) as container:
        if not container.streams.video or not container.duration:
            raise ValueError("container has no video stream with a duration")
        # A camera that stops at the limit overshoots it by a few frames.
        duration_seconds = round(container.duration / av.time_base)
        if duration_seconds > MAX_VIDEO_SECONDS:
            message = f"duration_seconds={duration_seconds} exceeds MAX_VIDEO_SECONDS={MAX_VIDEO_SECONDS}"
            raise InvalidInputError(ErrorCode.VIDEO_TOO_LONG, message)
        stream = container.streams.video[0]
        require_decodable_size(stream.cctx.width, stream.cctx.height)
        first_frame = next(container.decode(stream), None)
        if first_frame is None:
            raise ValueError("video stream has no frame")
        poster = first_frame.to_image().rotate(first_frame.rotation, expand=True)
    return ProcessedMedia(
        MediaKind.VIDEO, remove_video_metadata(file), encode_jpeg(poster, THUMBNAIL_EDGE_PIXELS)
    )


def open_photo(file: BinaryIO) -> Image.Image | None:
    try:
        return Image.open(file, formats=PHOTO_FORMATS)
    except UnidentifiedImageError:
        return None


def is_storage_error(error: Exception) -> bool:
    """Decoders raise `OSError` too: without an errno, or with EINVAL for a seek to a corrupt offset."""
    is_system_error = isinstance(error, OSError) and error.errno not in (None, errno.EINVAL)
    return is_system_error and not isinstance(error, av.FFmpegError)


def process_upload(file: BinaryIO) -> ProcessedMedia:
    try:
        photo = open_photo(file)
        return process_video(file) if photo is None else process_photo(photo)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, str(error)) from error
    except (av.FFmpegError, OSError, SyntaxError, ValueError) as error:
        if is_storage_error(error):
            raise
        message = f"file is not a complete JPEG, PNG, WebP, MP4 or QuickTime file: {error}"
        raise InvalidInputError(ErrorCode.UNSUPPORTED_MEDIA, message) from error
