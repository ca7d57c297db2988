from datetime import datetime
from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel
from scrapline.idempotency import QueueableWrite
from scrapline.media.limits import MAX_FILE_BYTES
from scrapline.models import MediaCategory, MediaKind


class MediaUpload(QueueableWrite):
    vehicle_id: UUID
    category: MediaCategory


class MediaForm(MediaUpload):
    file: bytes = Field(max_length=MAX_FILE_BYTES)


class HashedMediaUpload(MediaUpload):
    """Makes the file part of the content that `claim_write_id` compares."""

    file_sha256: str


class MediaDetail(ApiModel):
    id: UUID
    category: MediaCategory
    kind: MediaKind
    size_bytes: int
    created_at: datetime
    can_view: bool


class MediaLimits(ApiModel):
    max_file_bytes: int
    max_video_seconds: int
    max_photo_edge_pixels: int
