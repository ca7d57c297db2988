from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class MediaKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    PDF = auto()


class MediaCategory(StrEnum):
    VEHICLE = auto()
    REGISTRATION_DOCUMENT = auto()
    OWNER_ID = auto()
    OWNERSHIP_PROOF = auto()
    CHASSIS_NUMBER = auto()
    DEPOLLUTION = auto()
    DISMANTLING = auto()
    CHASSIS_CUTOUT = auto()
    CERTIFICATE = auto()
    SHIPMENT_SLIP = auto()
    OTHER = auto()


class Media(Entity):
    """An uploaded file. It becomes evidence when a record or a shipment refers to its id."""

    __tablename__ = "media"
    __table_args__ = (
        CheckConstraint(
            "(category = 'shipment_slip') = (vehicle_id IS NULL)", name="only_slip_lacks_vehicle"
        ),
    )

    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"), index=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[MediaCategory]
    kind: Mapped[MediaKind]
    size_bytes: Mapped[int]
    # Digest of the stored file, and its name on disk.
    sha256: Mapped[str]
    created_at: Mapped[datetime]
