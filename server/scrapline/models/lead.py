from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity, build_enum_filter, build_trigram_index
from scrapline.models.interaction import Interaction, Outcome
from scrapline.models.user import User
from scrapline.models.vehicle_file import StoredPapers


class LeadSource(StrEnum):
    CALL = auto()
    WALK_IN = auto()
    WEBSITE = auto()
    REFERRAL = auto()
    OTHER = auto()


class LeadStatus(StrEnum):
    NEW = auto()
    CONTACTED = auto()
    INTERESTED = auto()
    CONVERTED = auto()
    LOST = auto()


OPEN_LEAD_STATUSES = (LeadStatus.NEW, LeadStatus.CONTACTED, LeadStatus.INTERESTED)
OPEN_PREDICATE = "status IN ('new', 'contacted', 'interested') AND erased_at IS NULL"


UNPARSED_COLUMN_NAMES = (
    "unparsed_phone",
    "unparsed_registration_number",
    "unparsed_year",
    "unparsed_fuel",
    "unparsed_source",
)


class Fuel(StrEnum):
    PETROL = auto()
    DIESEL = auto()
    CNG = auto()
    LPG = auto()
    ELECTRIC = auto()
    HYBRID = auto()


class VehicleCategory(StrEnum):
    TWO_WHEELER = auto()
    THREE_WHEELER = auto()
    CAR = auto()
    LIGHT_GOODS = auto()
    TRUCK_OR_BUS = auto()


class LeadStatusChange(Entity):
    __tablename__ = "lead_status_changes"

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[LeadStatus]
    lost_reason: Mapped[str | None]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")


class LeadOwnerChange(Entity):
    __tablename__ = "lead_owner_changes"

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"), index=True)
    # NULL when the server moved the lead of a deactivated owner.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    previous_owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    occurred_at: Mapped[datetime]

    user: Mapped[User | None] = relationship(lazy="raise", foreign_keys=user_id)
    previous_owner: Mapped[User] = relationship(lazy="raise", foreign_keys=previous_owner_id)
    owner: Mapped[User] = relationship(lazy="raise", foreign_keys=owner_id)


class Lead(Entity):
    __tablename__ = "leads"
    __table_args__ = (
        # `phone` is copied from the customer so that search reads one table. The cascade keeps them equal.
        ForeignKeyConstraint(
            ["customer_id", "phone"], ["customers.id", "customers.phone"], onupdate="CASCADE"
        ),
        CheckConstraint("(status = 'lost') = (lost_reason IS NOT NULL)", name="lost_has_reason"),
        CheckConstraint(
            "(status IN ('converted', 'lost')) = (resolved_at IS NOT NULL)", name="resolved_has_time"
        ),
        CheckConstraint("resolved_at IS NULL OR next_follow_up_at IS NULL", name="resolved_has_no_follow_up"),
        CheckConstraint(
            "status <> 'converted' OR registration_number IS NOT NULL", name="converted_has_registration"
        ),
        CheckConstraint("(erased_at IS NULL) = (customer_id IS NOT NULL)", name="only_erased_lacks_customer"),
        CheckConstraint(
            "erased_at IS NULL OR (phone = '' AND next_follow_up_at IS NULL)", name="erased_has_no_contact"
        ),
        Index(None, "created_at", "id"),
        Index(None, "owner_id", "next_follow_up_at", "id", postgresql_where="next_follow_up_at IS NOT NULL"),
        Index(None, "next_follow_up_at", "id", postgresql_where="next_follow_up_at IS NOT NULL"),
        Index(None, "status", "created_at", "id"),
        Index(None, "owner_id", "created_at", "id"),
        # Most leads are lost, so PostgreSQL would otherwise filter by date and read every open lead first.
        Index("ix_leads_lost", "created_at", "id", postgresql_where="status = 'lost'"),
        Index("ix_leads_open", "created_at", "id", postgresql_where=OPEN_PREDICATE),
        Index("ix_leads_open_by_owner", "owner_id", "created_at", "id", postgresql_where=OPEN_PREDICATE),
        Index(
            "ix_leads_unnotified_follow_up",
            "next_follow_up_at",
            postgresql_where="next_follow_up_at IS DISTINCT FROM notified_follow_up_at",
        ),
        Index(None, "created_at", postgresql_include=["source", "owner_id"]),
        Index(
            None,
            "resolved_at",
            postgresql_include=["status", "source", "owner_id", "resolving_owner_id", "is_imported_as_lost"],
        ),
        Index(None, "import_digest", postgresql_where="import_digest IS NOT NULL"),
        build_trigram_index("ix_leads_search_text_trigram", "search_text"),
        build_trigram_index("ix_leads_converted_trigram", "search_text", predicate="status = 'converted'"),
        build_trigram_index("ix_leads_phone_trigram", "phone"),
        Index(None, "second_phone", postgresql_where="second_phone IS NOT NULL"),
        build_trigram_index(
            "ix_leads_second_phone_trigram", "second_phone", predicate="second_phone IS NOT NULL"
        ),
    )

    customer_id: Mapped[UUID | None]
    phone: Mapped[str] = mapped_column(index=True)
    # In E.164. Unlike `phone`, it identifies no customer.
    second_phone: Mapped[str | None]
    customer_name: Mapped[str]
    address: Mapped[str]
    source: Mapped[LeadSource]
    status: Mapped[LeadStatus]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The owner at `resolved_at`, who keeps the win or loss in reports. NULL while that is still `owner_id`.
    resolving_owner_id: Mapped[UUID | None]
    # Holds the chassis number if `is_unregistered`.
    registration_number: Mapped[str | None]
    is_unregistered: Mapped[bool] = mapped_column(default=False, server_default="false")
    registration_key: Mapped[str | None] = mapped_column(index=True)
    category: Mapped[VehicleCategory | None]
    make: Mapped[str]
    model: Mapped[str]
    year: Mapped[int | None]
    fuel: Mapped[Fuel | None]
    notes: Mapped[str]
    # These hold the imported cells that could not be stored, or stored in full, in their own columns.
    unparsed_phone: Mapped[str] = mapped_column(default="", server_default="")
    unparsed_registration_number: Mapped[str] = mapped_column(default="", server_default="")
    unparsed_year: Mapped[str] = mapped_column(default="", server_default="")
    unparsed_fuel: Mapped[str] = mapped_column(default="", server_default="")
    unparsed_source: Mapped[str] = mapped_column(default="", server_default="")
    quoted_price_paise: Mapped[int | None] = mapped_column(BigInteger)
    # NULL while untouched. SQLAlchemy detects only the assignment of a new value, not a mutation.
    papers: Mapped[StoredPapers | None] = mapped_column(JSONB(none_as_null=True))
    search_text: Mapped[str]
    # These repeat the newest interaction that has an outcome, so that the list reads one table.
    last_outcome: Mapped[Outcome | None]
    last_outcome_at: Mapped[datetime | None]
    # The time of the newest outcome other than No answer.
    last_contact_at: Mapped[datetime | None]
    next_follow_up_at: Mapped[datetime | None]
    # The last value of `next_follow_up_at` for which the owner got a task and a notification.
    notified_follow_up_at: Mapped[datetime | None]
    lost_reason: Mapped[str | None]
    resolved_at: Mapped[datetime | None]
    # Won rows are not imported, so counting the lost ones would lower the conversion rate.
    is_imported_as_lost: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Identifies the imported row. An edit or erasure keeps it, so that no later import adds the row again.
    import_digest: Mapped[bytes | None]
    erased_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    owner: Mapped[User] = relationship(lazy="raise", innerjoin=True)
    interactions: Mapped[list[Interaction]] = relationship(
        lazy="raise", viewonly=True, order_by=Interaction.occurred_at.desc()
    )
    status_changes: Mapped[list[LeadStatusChange]] = relationship(
        lazy="raise",
        viewonly=True,
        order_by=(LeadStatusChange.occurred_at.desc(), LeadStatusChange.received_at.desc()),
    )

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_LEAD_STATUSES


# An erased lead keeps its status, so that report totals stay the same, but nobody can work on it.
OPEN_LEAD_FILTER = build_enum_filter(Lead.status, OPEN_LEAD_STATUSES) & Lead.erased_at.is_(None)
