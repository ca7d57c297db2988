"""Validates an upload by its bytes and derives what is stored. CPU-bound, so it needs an `Executor`."""

import errno
from io import BytesIO
from typing import BinaryIO

import av
from av.container import InputContainer
from PIL import Image, UnidentifiedImageError

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.media.images import (
    convert_to_rgb,
    get_upright_transposition,
    is_multi_scan_jpeg,
    request_reduced_decoding,
)
from scrapline.media.limits import (
    MAX_DECODED_EDGE_PIXELS,
    MAX_DECODED_PIXELS,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_VIDEO_SECONDS,
    THUMBNAIL_EDGE_PIXELS,
)
from scrapline.media.pdf_files import copy_pdf, is_pdf
from scrapline.models import MediaKind

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # Pillow omits the source's EXIF and XMP data by default, but copies its comment.
    image.save(output, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    """Reduce `image` in place, and return it encoded as a thumbnail."""
    # The minimum `reducing_gap` leaves most of the reduction to the fast box filter.
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS), reducing_gap=1)
    return encode_jpeg(image)


def require_decodable_size(width: int, height: int) -> None:
    if width * height > MAX_DECODED_PIXELS:
        message = f"size={width}x{height} exceeds MAX_DECODED_PIXELS={MAX_DECODED_PIXELS}"
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, message)
    if max(width, height) > MAX_DECODED_EDGE_PIXELS:
        message = f"size={width}x{height} exceeds MAX_DECODED_EDGE_PIXELS={MAX_DECODED_EDGE_PIXELS}"
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, message)


def process_photo(image: Image.Image, file: BinaryIO, output: BinaryIO) -> bytes:
    """Re-encode upright and without EXIF data, whose GPS position would reveal the customer's address."""
    # The decoder buffers a JPEG with several scans at its full size, whatever the scale of its output.
    if is_multi_scan_jpeg(image, file):
        require_decodable_size(image.width, image.height)
    request_reduced_decoding(image, MAX_PHOTO_EDGE_PIXELS)
    require_decodable_size(image.width, image.height)
    transposition = get_upright_transposition(image)
    image = convert_to_rgb(image)
    image.thumbnail((MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS))
    if transposition is not None:
        image = image.transpose(transposition)
    output.write(encode_jpeg(image))
    return encode_thumbnail(image)


def open_video(file: BinaryIO) -> InputContainer:
    file.seek(0)
    # Naming the demuxer excludes playlist formats, which would make FFmpeg open other files and URLs.
    return av.open(file, "r", format="mp4")


def remove_video_metadata(file: BinaryIO, output: BinaryIO) -> None:
    """Copy the packets to a new container, without the GPS position that a phone's camera records."""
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


def process_video(file: BinaryIO, output: BinaryIO) -> bytes:
    with open_video(file) as container:
        if not container.streams.video or not container.duration:
            raise ValueError("container has no video stream with a duration")
        # Round the duration, because a camera that stops at the limit exceeds it by a few frames.
        duration_seconds = round(container.duration / av.time_base)
        if duration_seconds > MAX_VIDEO_SECONDS:
            message = f"duration_seconds={duration_seconds} exceeds MAX_VIDEO_SECONDS={MAX_VIDEO_SECONDS}"
            raise InvalidInputError(ErrorCode.VIDEO_TOO_LONG, message)
        stream = container.streams.video[0]
        if any(kept_stream.cctx is None for kept_stream in (stream, *container.streams.audio[:1])):
            raise ValueError("a stream has an unknown codec")
        require_decodable_size(stream.cctx.width, stream.cctx.height)
        first_frame = next(container.decode(stream), None)
        if first_frame is None:
            raise ValueError("video stream has no frame")
        poster = first_frame.to_image().rotate(first_frame.rotation, expand=True)
    remove_video_metadata(file, output)
    return encode_thumbnail(poster)


def open_photo(file: BinaryIO) -> Image.Image | None:
    try:
        return Image.open(file, formats=PHOTO_FORMATS)
    except UnidentifiedImageError:
        return None


def is_storage_error(error: Exception) -> bool:
    """Return whether the disk caused `error`.

    Decoders raise `OSError` too: without an errno, or with EINVAL for a seek to a corrupt offset.
    """
    is_system_error = isinstance(error, OSError) and error.errno not in (None, errno.EINVAL)
    return is_system_error and not isinstance(error, av.FFmpegError)


def process_upload(file: BinaryIO, output: BinaryIO) -> tuple[MediaKind, bytes]:
    """Write the content to store to `output`, and return its kind and its thumbnail."""
    try:
        if is_pdf(file):
            return MediaKind.PDF, encode_jpeg(copy_pdf(file, output))
        photo = open_photo(file)
        if photo is None:
            return MediaKind.VIDEO, process_video(file, output)
        return MediaKind.PHOTO, process_photo(photo, file, output)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, str(error)) from error
    except (av.FFmpegError, OSError, SyntaxError, ValueError) as error:
        if is_storage_error(error):
            raise
        message = f"file is not a complete JPEG, PNG, WebP, PDF, MP4 or QuickTime file: {error}"
        raise InvalidInputError(ErrorCode.UNSUPPORTED_MEDIA, message) from error
