from datetime import date, datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.user import User
from scrapline.models.vehicle_file import CertificateKind, MissingRecord, PaperChange


class OrderRecordKind(StrEnum):
    HOLD = auto()
    # Copies the reason and the user of an unreleased hold on another order for the same registration.
    INHERITED_HOLD = auto()
    # HOLD_TRANSFER ends an order's hold after another order has inherited it.
    HOLD_TRANSFER = auto()
    RELEASE = auto()
    CANCELLATION = auto()
    DEPOSIT_CERTIFICATE = auto()
    AGREED_PRICE = auto()
    # A lower price that the collector agreed with the seller.
    HANDOVER_PRICE = auto()
    # The same, but the office's price stands: it had changed it or paid more, or the collection was rejected.
    UNAPPLIED_HANDOVER_PRICE = auto()
    DROP_OFF = auto()
    YARD_POSITION = auto()
    DETAILS_CHANGE = auto()
    IDENTITY_CORRECTION = auto()
    EVIDENCE_STRIKE = auto()
    PAPERS_CHANGE = auto()
    # Holds both the issue date and the copy that are in effect for `certificate_kind`.
    CERTIFICATE_DETAILS = auto()
    WAIVER = auto()
    WAIVER_WITHDRAWAL = auto()
    # An agent sent a collection after their pickup had been given to another agent or marked as failed.
    REPORTED_COLLECTION = auto()


HOLD_KINDS = (OrderRecordKind.HOLD, OrderRecordKind.INHERITED_HOLD)
HOLD_END_KINDS = (OrderRecordKind.RELEASE, OrderRecordKind.HOLD_TRANSFER)
APPLIED_PRICE_KINDS = (OrderRecordKind.AGREED_PRICE, OrderRecordKind.HANDOVER_PRICE)
PRICE_RECORD_KINDS = (*APPLIED_PRICE_KINDS, OrderRecordKind.UNAPPLIED_HANDOVER_PRICE)


class RecordedField(StrEnum):
    """A detail whose changes are in a vehicle's history. All but `pickup_address` are columns of `Lead`."""

    REGISTRATION_NUMBER = auto()
    IS_UNREGISTERED = auto()
    CUSTOMER_NAME = auto()
    MAKE = auto()
    MODEL = auto()
    YEAR = auto()
    FUEL = auto()
    CATEGORY = auto()
    PHONE = auto()
    SECOND_PHONE = auto()
    ADDRESS = auto()
    PICKUP_ADDRESS = auto()


CONTACT_FIELDS = (
    RecordedField.PHONE,
    RecordedField.SECOND_PHONE,
    RecordedField.ADDRESS,
    RecordedField.PICKUP_ADDRESS,
)
IDENTITY_FIELDS = tuple(
    field for field in RecordedField if field not in (*CONTACT_FIELDS, RecordedField.CATEGORY)
)


class FieldChange(TypedDict):
    field: RecordedField
    old_value: str | int | bool | None
    new_value: str | int | bool | None


class OrderRecord(Entity):
    """A change to a vehicle that is not a stage record. Append-only: a trigger rejects UPDATE and DELETE."""

    __tablename__ = "order_records"
    __table_args__ = (
        CheckConstraint(
            "kind NOT IN ('hold', 'inherited_hold', 'release', 'cancellation', 'identity_correction',"
            " 'evidence_strike') OR reason <> ''",
            name="decision_has_reason",
        ),
        CheckConstraint("missing_record IS NULL OR reason <> ''", name="waiver_has_reason"),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), index=True)
    kind: Mapped[OrderRecordKind]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str] = mapped_column(default="")
    # In a record of the matching kind, NULL removes the value.
    certificate_no: Mapped[str | None]
    yard_position: Mapped[str | None]
    price_paise: Mapped[int | None] = mapped_column(BigInteger)
    changes: Mapped[list[FieldChange]] = mapped_column(JSONB, default=list, server_default="[]")
    evidence_addition_id: Mapped[UUID | None] = mapped_column(ForeignKey("evidence_additions.id"))
    paper_changes: Mapped[list[PaperChange]] = mapped_column(JSONB, default=list, server_default="[]")
    certificate_kind: Mapped[CertificateKind | None]
    issue_date: Mapped[date | None]
    copy_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    missing_record: Mapped[MissingRecord | None]
    occurred_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
