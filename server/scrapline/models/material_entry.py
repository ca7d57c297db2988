from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.user import User


class Material(StrEnum):
    """Members are declared in display order."""

    STEEL = auto()
    ALUMINIUM = auto()
    COPPER = auto()
    OTHER_METALS = auto()
    PLASTICS = auto()
    RUBBER = auto()
    GLASS = auto()
    TYRES = auto()
    REUSABLE_PARTS = auto()
    BATTERIES = auto()
    CATALYSTS = auto()
    USED_OIL = auto()
    OTHER_FLUIDS = auto()
    REFRIGERANT = auto()
    ELECTRONIC_WASTE = auto()
    LANDFILL_WASTE = auto()


class MaterialEntryKind(StrEnum):
    RECOVERY = auto()
    SHIPMENT = auto()
    EXISTING_STOCK = auto()
    STOCK_COUNT = auto()


ADJUSTMENT_KINDS = (MaterialEntryKind.EXISTING_STOCK, MaterialEntryKind.STOCK_COUNT)


class MaterialWeight(Entity):
    """One material of an entry. A trigger rejects DELETE, and UPDATE of all but `change_grams`."""

    __tablename__ = "material_weights"
    __table_args__ = (
        CheckConstraint("weight_grams >= 0", name="weight_is_not_negative"),
        UniqueConstraint("entry_id", "material"),
    )

    entry_id: Mapped[UUID] = mapped_column(ForeignKey("material_entries.id"))
    material: Mapped[Material]
    # The weight that the user entered.
    weight_grams: Mapped[int] = mapped_column(BigInteger)
    # The effect on the stock: negative for a shipment, and the difference from the book for a stock count.
    change_grams: Mapped[int] = mapped_column(BigInteger)


class MaterialEntry(Entity):
    """A change of the stock. A wrong entry is voided: a trigger rejects every other UPDATE, and DELETE."""

    __tablename__ = "material_entries"
    __table_args__ = (
        CheckConstraint("kind = 'recovery' OR vehicle_id IS NULL", name="only_recovery_has_vehicle"),
        CheckConstraint("(kind = 'shipment') = (recycler_name <> '')", name="shipment_has_recycler"),
        CheckConstraint("kind IN ('recovery', 'shipment') OR note <> ''", name="adjustment_has_reason"),
        CheckConstraint("num_nulls(voided_at, voider_id, void_reason) IN (0, 3)", name="void_is_complete"),
        Index(None, "occurred_at", "id"),
    )

    kind: Mapped[MaterialEntryKind]
    # NULL in the recovery of a batch.
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"), index=True)
    recycler_name: Mapped[str]
    recycler_authorization_no: Mapped[str]
    slip_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    # The reason of an adjustment.
    note: Mapped[str]
    recorder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]
    voided_at: Mapped[datetime | None]
    voider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    void_reason: Mapped[str | None]

    recorder: Mapped[User] = relationship(lazy="raise", foreign_keys=recorder_id)
    voider: Mapped[User | None] = relationship(lazy="raise", foreign_keys=voider_id)
    weights: Mapped[list[MaterialWeight]] = relationship(lazy="raise")


UNVOIDED_ENTRY_FILTER = MaterialEntry.voided_at.is_(None)
