from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.evidence_addition import EvidenceAddition
from scrapline.models.lead import Lead
from scrapline.models.media import Media
from scrapline.models.pickup import Pickup, PickupStatus
from scrapline.models.stage_record import Stage, StageRecord
from scrapline.models.user import User


class Vehicle(Entity):
    """A scrap order. Its registration, make, model and customer are stored once, on its lead."""

    __tablename__ = "vehicles"
    __table_args__ = (
        Index(None, "created_at", postgresql_include=["creator_id"]),
        Index(None, "stage_entered_at", "id"),
        Index(None, "stage", "stage_entered_at", "id"),
    )

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), unique=True)
    stage: Mapped[Stage]
    stage_entered_at: Mapped[datetime]
    # The next two columns are derived from the stage records, for the unique constraint and for lists.
    certificate_key: Mapped[str | None] = mapped_column(unique=True)
    cover_media_id: Mapped[UUID | None]
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]

    lead: Mapped[Lead] = relationship(lazy="raise", innerjoin=True)
    creator: Mapped[User] = relationship(lazy="raise", innerjoin=True)
    evidence_additions: Mapped[list[EvidenceAddition]] = relationship(
        lazy="raise", viewonly=True, order_by=EvidenceAddition.occurred_at
    )
    media: Mapped[list[Media]] = relationship(lazy="raise", viewonly=True)
    pickups: Mapped[list[Pickup]] = relationship(lazy="raise", order_by=Pickup.created_at)
    stage_records: Mapped[list[StageRecord]] = relationship(
        lazy="raise", order_by=StageRecord.sequence_number
    )

    @property
    def current_pickup(self) -> Pickup | None:
        return next((pickup for pickup in self.pickups if pickup.status != PickupStatus.FAILED), None)
