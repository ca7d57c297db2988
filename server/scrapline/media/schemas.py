from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from scrapline.core.schemas import ApiModel
from scrapline.idempotency import QueueableWrite
from scrapline.media.limits import MAX_FILE_BYTES
from scrapline.models import MediaCategory, MediaKind


class MediaUpload(QueueableWrite):
    vehicle_id: UUID | None = Field(default=None, description="Omitted only for a shipment's slip.")
    category: MediaCategory

    @model_validator(mode="after")
    def validate_vehicle_id(self) -> Self:
        if (self.category == MediaCategory.SHIPMENT_SLIP) != (self.vehicle_id is None):
            raise ValueError("vehicleId is omitted if and only if category=shipment_slip")
        return self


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
    max_pdf_bytes: int | None = Field(default=None, description="Absent from a catalog saved by version 1.0.")
