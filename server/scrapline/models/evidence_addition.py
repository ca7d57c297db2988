from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.stage_record import HandoverColumns, Stage
from scrapline.models.user import User


class EvidenceAddition(HandoverColumns, Entity):
    """Media of a rejected move or correction of `stage`. Append-only, and counts toward no requirement."""

    __tablename__ = "evidence_additions"

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), index=True)
    stage: Mapped[Stage]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    note: Mapped[str]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
