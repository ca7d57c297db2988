from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.user import User


class Stage(StrEnum):
    """Members are declared in process order."""

    PICKUP_SCHEDULED = auto()
    COLLECTED = auto()
    RECEIVED_AT_YARD = auto()
    DOCUMENTS_VERIFIED = auto()
    DEPOLLUTED = auto()
    DISMANTLED = auto()
    CERTIFICATE_ISSUED = auto()
    REGISTRATION_CANCELLED = auto()
    CLOSED = auto()


IN_PROCESS_STAGES = tuple(stage for stage in Stage if stage != Stage.CLOSED)


class StageRecordKind(StrEnum):
    ADVANCE = auto()
    ROLLBACK = auto()
    CORRECTION = auto()


class MissingPart(StrEnum):
    BATTERY = auto()
    CATALYST = auto()
    WHEELS = auto()
    ENGINE = auto()


class HandoverColumns:
    """What the seller confirmed. Only a collection has these values, and `signature` is an SVG path."""

    missing_parts: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    handed_over_by: Mapped[str] = mapped_column(default="", server_default="")
    signature: Mapped[str] = mapped_column(default="", server_default="")


class StageRecord(HandoverColumns, Entity):
    """Append-only: a trigger rejects UPDATE and DELETE. A rollback's `stage` is the stage returned to."""

    __tablename__ = "stage_records"
    __table_args__ = (
        CheckConstraint("kind = 'advance' OR note <> ''", name="amendment_has_reason"),
        Index(None, "vehicle_id", "sequence_number"),
        Index(
            "ix_stage_records_advances",
            "occurred_at",
            postgresql_include=["stage", "vehicle_id", "user_id"],
            postgresql_where="kind = 'advance'",
        ),
    )

    # Orders a vehicle's records. `occurred_at` cannot, because queued records arrive late.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    kind: Mapped[StageRecordKind]
    stage: Mapped[Stage]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    checklist: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    superseded_media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    weight_kg: Mapped[float | None]
    yard_position: Mapped[str | None]
    chassis_no: Mapped[str | None]
    engine_no: Mapped[str | None]
    cutout_location: Mapped[str | None]
    certificate_no: Mapped[str | None]
    scrapping_certificate_no: Mapped[str | None]
    reference_number: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_meters: Mapped[float | None]
    note: Mapped[str]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
