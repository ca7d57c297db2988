from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.user import User


class PaymentMethod(StrEnum):
    BANK_TRANSFER = auto()
    UPI = auto()
    CHEQUE = auto()


class Payment(Entity):
    """Money paid to a vehicle's owner. A wrong payment is voided: a trigger rejects DELETE."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_paise > 0", name="amount_is_positive"),
        CheckConstraint("num_nulls(voided_at, voider_id, void_reason) IN (0, 3)", name="void_is_complete"),
    )

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), index=True)
    amount_paise: Mapped[int] = mapped_column(BigInteger)
    method: Mapped[PaymentMethod]
    reference: Mapped[str]
    recorder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    # Noon of the day on which the payment was made, if that day precedes `created_at`.
    backdated_to: Mapped[datetime | None]
    paid_at: Mapped[datetime] = mapped_column(
        Computed("coalesce(backdated_to, created_at)", persisted=True), index=True
    )
    voided_at: Mapped[datetime | None]
    voider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    void_reason: Mapped[str | None]

    recorder: Mapped[User] = relationship(lazy="raise", foreign_keys=recorder_id)
    voider: Mapped[User | None] = relationship(lazy="raise", foreign_keys=voider_id)
