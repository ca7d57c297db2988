from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Boolean, CheckConstraint, Computed, ForeignKey, Index, Text, literal_column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity, build_enum_filter, build_trigram_index
from scrapline.models.evidence_addition import EvidenceAddition
from scrapline.models.lead import Fuel, Lead
from scrapline.models.material_entry import MaterialEntry
from scrapline.models.media import Media
from scrapline.models.order_record import HOLD_END_KINDS, HOLD_KINDS, OrderRecord, OrderRecordKind
from scrapline.models.payment import Payment
from scrapline.models.pickup import CURRENT_PICKUP_STATUSES, Pickup
from scrapline.models.stage_record import IN_PROCESS_STAGES, Stage, StageRecord, StageRecordKind
from scrapline.models.user import User
from scrapline.models.vehicle_file import MissingRecord

# A vehicle without a price is unpaid until it is closed.
UNPAID_PREDICATE = (
    "cancelled_at IS NULL AND stage <> 'pickup_scheduled'"
    " AND coalesce(paid_paise < agreed_price_paise, stage <> 'closed')"
)

INCOMPLETE_PREDICATE = "missing_records <> '{}'"


# The column of `Vehicle` with the time at which it reached each stage.
STAGE_TIME_NAMES = {
    Stage.COLLECTED: "collected_at",
    Stage.RECEIVED_AT_YARD: "yard_received_at",
    Stage.DOCUMENTS_VERIFIED: "verified_at",
    Stage.DEPOLLUTED: "depolluted_at",
    Stage.DISMANTLED: "dismantled_at",
    Stage.CERTIFICATE_ISSUED: "certified_at",
    Stage.REGISTRATION_CANCELLED: "deregistered_at",
    Stage.CLOSED: "closed_at",
}


class Vehicle(Entity):
    """A scrap order. Its registration, make, model and customer are stored once, on its lead."""

    __tablename__ = "vehicles"
    # Each UPDATE then returns `is_unpaid`.
    __mapper_args__ = {"eager_defaults": True}
    __table_args__ = (
        CheckConstraint("paid_paise BETWEEN 0 AND agreed_price_paise", name="paid_within_price"),
        Index(
            "uq_vehicles_uncancelled_lead", "lead_id", unique=True, postgresql_where="cancelled_at IS NULL"
        ),
        Index("ix_vehicles_cancelled", "stage_entered_at", "id", postgresql_where="cancelled_at IS NOT NULL"),
        Index("ix_vehicles_held", "stage_entered_at", "id", postgresql_where="hold_reason IS NOT NULL"),
        Index("ix_vehicles_unpaid", "stage_entered_at", "id", postgresql_where="is_unpaid"),
        Index(None, "created_at", postgresql_include=["creator_id"]),
        Index(None, "stage_entered_at", "id"),
        build_trigram_index("ix_vehicles_search_text_trigram", "search_text"),
        # Closed vehicles accumulate without bound, so the work queues and their counts read this index.
        Index(
            "ix_vehicles_in_process",
            "stage_entered_at",
            "id",
            postgresql_where="cancelled_at IS NULL AND stage <> 'closed'",
        ),
        Index(None, "stage", "stage_entered_at", "id", postgresql_where="cancelled_at IS NULL"),
        Index(
            None,
            "yard_received_at",
            postgresql_include=["yard_receiver_id", "lead_id", "weight_kg"],
            postgresql_where="cancelled_at IS NULL",
        ),
        Index("ix_vehicles_incomplete", "created_at", "id", postgresql_where=INCOMPLETE_PREDICATE),
        Index(None, "dismantled_at", postgresql_include=["lead_id", "weight_kg"]),
        Index(None, "certified_at", postgresql_include=["certifier_id", "lead_id", "collected_at"]),
        Index(None, "closed_at", postgresql_include=["closer_id", "lead_id"]),
    )

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), index=True)
    stage: Mapped[Stage]
    stage_entered_at: Mapped[datetime]
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    # True if the customer brings the vehicle, so that the yard records its collection without a pickup.
    is_drop_off: Mapped[bool] = mapped_column(default=False, server_default="false")

    # `update_derived_columns` computes these and the stage from the records, for constraints and lists.
    certificate_key: Mapped[str | None] = mapped_column(unique=True)
    scrapping_certificate_key: Mapped[str | None] = mapped_column(unique=True)
    chassis_no: Mapped[str | None]
    engine_no: Mapped[str | None]
    certificate_no: Mapped[str | None]
    scrapping_certificate_no: Mapped[str | None]
    reference_number: Mapped[str | None]
    search_text: Mapped[str] = mapped_column(default="", server_default="")
    cover_media_id: Mapped[UUID | None]
    collected_at: Mapped[datetime | None]
    yard_received_at: Mapped[datetime | None]
    yard_receiver_id: Mapped[UUID | None]
    weight_kg: Mapped[float | None]
    yard_position: Mapped[str | None]
    verified_at: Mapped[datetime | None]
    depolluted_at: Mapped[datetime | None]
    dismantled_at: Mapped[datetime | None]
    certified_at: Mapped[datetime | None]
    certifier_id: Mapped[UUID | None]
    deregistered_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    closer_id: Mapped[UUID | None]
    missing_records: Mapped[list[MissingRecord]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )

    hold_reason: Mapped[str | None]
    cancelled_at: Mapped[datetime | None]
    deposit_certificate_no: Mapped[str | None]
    agreed_price_paise: Mapped[int | None] = mapped_column(BigInteger)
    reported_collector_name: Mapped[str | None]
    # The sum of the payments that are not voided.
    paid_paise: Mapped[int] = mapped_column(BigInteger, default=0, server_default="0")
    # Stored so that it has statistics. PostgreSQL estimates UNPAID_PREDICATE at a third of all rows.
    is_unpaid: Mapped[bool] = mapped_column(Computed(UNPAID_PREDICATE, persisted=True))

    lead: Mapped[Lead] = relationship(lazy="raise", innerjoin=True)
    creator: Mapped[User] = relationship(lazy="raise", innerjoin=True)
    evidence_additions: Mapped[list[EvidenceAddition]] = relationship(
        lazy="raise", order_by=EvidenceAddition.received_at
    )
    material_entries: Mapped[list[MaterialEntry]] = relationship(
        lazy="raise", viewonly=True, order_by=MaterialEntry.received_at
    )
    media: Mapped[list[Media]] = relationship(lazy="raise", viewonly=True)
    order_records: Mapped[list[OrderRecord]] = relationship(
        lazy="raise", order_by=OrderRecord.sequence_number
    )
    payments: Mapped[list[Payment]] = relationship(lazy="raise", viewonly=True, order_by=Payment.created_at)
    pickups: Mapped[list[Pickup]] = relationship(lazy="raise", order_by=Pickup.created_at)
    stage_records: Mapped[list[StageRecord]] = relationship(
        lazy="raise", order_by=StageRecord.sequence_number
    )

    @property
    def current_pickup(self) -> Pickup | None:
        return next((pickup for pickup in self.pickups if pickup.status in CURRENT_PICKUP_STATUSES), None)

    @property
    def is_held(self) -> bool:
        return self.hold_reason is not None

    def find_last_order_record(self, *kinds: OrderRecordKind) -> OrderRecord | None:
        return next((record for record in reversed(self.order_records) if record.kind in kinds), None)

    @property
    def active_hold(self) -> OrderRecord | None:
        record = self.find_last_order_record(*HOLD_KINDS, *HOLD_END_KINDS)
        return record if record and record.kind in HOLD_KINDS else None

    @property
    def active_hold_id(self) -> UUID | None:
        return self.active_hold.id if self.active_hold else None

    @property
    def last_move(self) -> StageRecord | None:
        moves = (
            record for record in reversed(self.stage_records) if record.kind != StageRecordKind.CORRECTION
        )
        return next(moves, None)

    @property
    def rollbacks(self) -> list[StageRecord]:
        return [record for record in self.stage_records if record.kind == StageRecordKind.ROLLBACK]

    @property
    def revision(self) -> int:
        return len(self.rollbacks)

    @property
    def has_gas_cylinder(self) -> bool:
        return self.lead.fuel in (Fuel.CNG, Fuel.LPG)

    def find_strike(self, addition: EvidenceAddition) -> OrderRecord | None:
        strikes = (record for record in self.order_records if record.evidence_addition_id == addition.id)
        return next(strikes, None)

    @property
    def is_cancelled(self) -> bool:
        return self.cancelled_at is not None

    @property
    def is_in_process(self) -> bool:
        return self.stage in IN_PROCESS_STAGES and not self.is_cancelled

    @property
    def customer_address(self) -> str:
        return self.current_pickup.address if self.current_pickup else self.lead.address


INCOMPLETE_VEHICLE_FILTER = literal_column(INCOMPLETE_PREDICATE, Boolean)
HELD_VEHICLE_FILTER = Vehicle.hold_reason.is_not(None)
UNCANCELLED_VEHICLE_FILTER = Vehicle.cancelled_at.is_(None)
IN_PROCESS_VEHICLE_FILTER = UNCANCELLED_VEHICLE_FILTER & build_enum_filter(Vehicle.stage, IN_PROCESS_STAGES)
