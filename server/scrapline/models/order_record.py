from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.user import User


class OrderRecordKind(StrEnum):
    HOLD = auto()
    # Copies the reason and the user of an unreleased hold on an earlier order for the same registration.
    INHERITED_HOLD = auto()
    RELEASE = auto()
    CANCELLATION = auto()
    DEPOSIT_CERTIFICATE = auto()
    AGREED_PRICE = auto()


HOLD_KINDS = (OrderRecordKind.HOLD, OrderRecordKind.INHERITED_HOLD)


class OrderRecord(Entity):
    """A change to a vehicle that is not a stage record. Append-only: a trigger refuses UPDATE and DELETE."""

    __tablename__ = "order_records"
    __table_args__ = (
        CheckConstraint(
            "kind IN ('deposit_certificate', 'agreed_price') OR reason <> ''", name="decision_has_reason"
        ),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), index=True)
    kind: Mapped[OrderRecordKind]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str] = mapped_column(default="")
    # In a record of the matching kind, NULL removes the value.
    certificate_no: Mapped[str | None]
    price_paise: Mapped[int | None] = mapped_column(BigInteger)
    occurred_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
