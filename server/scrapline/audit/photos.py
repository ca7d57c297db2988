"""Prints photos and video stills in a grid, each with the SHA-256 of its stored file."""

from dataclasses import replace
from io import BytesIO
from pathlib import Path
from uuid import UUID

from PIL import Image

from scrapline.audit import styles
from scrapline.audit.document import COLUMN_GAP, Document
from scrapline.audit.formatting import format_term, join_details
from scrapline.media.images import request_reduced_decoding
from scrapline.media.storage import calculate_sha256, get_content_path, get_thumbnail_path
from scrapline.models import Media, MediaCategory, MediaKind, Vehicle

COLUMN_COUNT = 3
IMAGE_HEIGHT = 43
ROW_HEIGHT = IMAGE_HEIGHT + 15
DIGEST_LINE_LENGTH = 32
JPEG_QUALITY = 60
MAX_EDGE_PIXELS = 800
# Shared by all images, so the file stays at a few megabytes however many there are.
MAX_TOTAL_PIXELS = 30 * MAX_EDGE_PIXELS**2


class DigestMismatchError(Exception):
    pass


def load_preview(media: Media, media_directory: Path, edge_pixels: int) -> BytesIO:
    content_path = get_content_path(media_directory, media.sha256, media.kind)
    with content_path.open("rb") as content:
        if calculate_sha256(content) != media.sha256:
            raise DigestMismatchError(f"content of media id={media.id} does not match sha256={media.sha256}")
    is_photo = media.kind == MediaKind.PHOTO
    preview = BytesIO()
    with Image.open(content_path if is_photo else get_thumbnail_path(media_directory, media.sha256)) as image:
        request_reduced_decoding(image, edge_pixels)
        image.thumbnail((edge_pixels, edge_pixels))
        image.save(preview, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return preview


class PhotoWriter:
    """Numbers the media of a vehicle, so that a correction can name what it supersedes."""

    def __init__(self, document: Document, vehicle: Vehicle, media_directory: Path) -> None:
        self.document = document
        self.media_directory = media_directory
        self.is_unregistered = vehicle.lead.is_unregistered
        self.media_by_id = {media.id: media for media in vehicle.media}
        media_ids = [media_id for record in vehicle.stage_records for media_id in record.media_ids]
        media_ids += [media_id for addition in vehicle.evidence_additions for media_id in addition.media_ids]
        media_ids += [record.copy_media_id for record in vehicle.order_records if record.copy_media_id]
        self.numbers_by_media_id = {
            media_id: number for number, media_id in enumerate(dict.fromkeys(media_ids), start=1)
        }
        self.edge_pixels = min(
            MAX_EDGE_PIXELS, int((MAX_TOTAL_PIXELS / max(len(self.numbers_by_media_id), 1)) ** 0.5)
        )

    def format_name(self, media_id: UUID) -> str:
        return f"{format_term(self.media_by_id[media_id].kind)} {self.numbers_by_media_id[media_id]}"

    def write_grid(self, media_ids: list[UUID]) -> None:
        document = self.document
        width = (document.epw - (COLUMN_COUNT - 1) * COLUMN_GAP) / COLUMN_COUNT
        for start_index in range(0, len(media_ids), COLUMN_COUNT):
            document.ln(COLUMN_GAP)
            document.reserve_height(ROW_HEIGHT)
            top = document.y
            for column_index, media_id in enumerate(media_ids[start_index : start_index + COLUMN_COUNT]):
                x = document.l_margin + column_index * (width + COLUMN_GAP)
                self.draw_image(self.media_by_id[media_id], x, top, width)
                document.set_y(top + IMAGE_HEIGHT + 1)
                self.write_caption(self.media_by_id[media_id], x, width)

    def draw_image(self, media: Media, x: float, y: float, width: float) -> None:
        document = self.document
        document.fill_rectangle(styles.BACKGROUND_COLOR, x, y, width, IMAGE_HEIGHT)
        try:
            preview = load_preview(media, self.media_directory, self.edge_pixels)
        except (FileNotFoundError, DigestMismatchError) as error:
            problem = "is missing" if isinstance(error, FileNotFoundError) else "has changed"
            style = replace(styles.CAPTION, color=styles.DANGER.text_color)
            document.set_y(y + (IMAGE_HEIGHT - style.line_height) / 2)
            document.write_text(f"The stored file {problem}", style, x=x, width=width, align="C")
        else:
            document.image(preview, x, y, width, IMAGE_HEIGHT, keep_aspect_ratio=True)

    def write_caption(self, media: Media, x: float, width: float) -> None:
        category = None if media.category == MediaCategory.OTHER else format_term(media.category)
        if self.is_unregistered and media.category == MediaCategory.REGISTRATION_DOCUMENT:
            category = "Invoice or sale order"
        caption = join_details(self.format_name(media.id), category)
        self.document.write_text(caption, styles.CAPTION, x=x, width=width)
        digest = f"{media.sha256[:DIGEST_LINE_LENGTH]}\n{media.sha256[DIGEST_LINE_LENGTH:]}"
        self.document.write_text(digest, styles.FOOTNOTE, x=x, width=width)
