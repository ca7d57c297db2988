from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity, build_enum_filter
from scrapline.models.locality import Locality, get_area_name
from scrapline.models.user import User


class PickupSlot(StrEnum):
    MORNING = auto()
    AFTERNOON = auto()
    EVENING = auto()


class PickupStatus(StrEnum):
    SCHEDULED = auto()
    EN_ROUTE = auto()
    COLLECTED = auto()
    FAILED = auto()
    CANCELLED = auto()


class TransportMethod(StrEnum):
    """How the vehicle gets to the yard."""

    DRIVE = auto()
    TOW = auto()
    CRANE = auto()


OPEN_PICKUP_STATUSES = (PickupStatus.SCHEDULED, PickupStatus.EN_ROUTE)
# `uq_pickups_current_attempt` allows a vehicle one pickup with any of these.
CURRENT_PICKUP_STATUSES = (*OPEN_PICKUP_STATUSES, PickupStatus.COLLECTED)


class Pickup(Entity):
    """One attempt to collect a vehicle. Booking again after a failure adds a row."""

    __tablename__ = "pickups"
    __table_args__ = (
        CheckConstraint("(status = 'failed') = (failure_reason IS NOT NULL)", name="failed_has_reason"),
        Index("uq_pickups_current_attempt", "vehicle_id", unique=True, postgresql_where="status <> 'failed'"),
        Index(None, "agent_id", "scheduled_at"),
        Index(
            "ix_pickups_open",
            "agent_id",
            "scheduled_at",
            postgresql_where="status IN ('scheduled', 'en_route')",
        ),
        Index(None, "finished_at", postgresql_include=["status", "agent_id", "vehicle_id"]),
    )

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), index=True)
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    scheduled_at: Mapped[datetime] = mapped_column(index=True)
    slot: Mapped[PickupSlot]
    street: Mapped[str]
    locality_id: Mapped[int] = mapped_column(ForeignKey("localities.id"))
    instructions: Mapped[str] = mapped_column(default="", server_default="")
    transport_method: Mapped[TransportMethod | None]
    status: Mapped[PickupStatus]
    started_at: Mapped[datetime | None]
    start_lat: Mapped[float | None]
    start_lng: Mapped[float | None]
    start_accuracy_meters: Mapped[float | None]
    failure_reason: Mapped[str | None]
    # True if a rollback failed the pickup because its agent could no longer perform it.
    is_agent_unavailable: Mapped[bool] = mapped_column(default=False, server_default="false")
    finished_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # `revision` counts the changes of agent, time and address, and the reopenings.
    revision: Mapped[int] = mapped_column(default=0, server_default="0")
    revised_at: Mapped[datetime | None]
    former_agent_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    # True once a later booking or collection of the same lead has replaced this failed or cancelled attempt.
    is_superseded: Mapped[bool] = mapped_column(default=False, server_default="false")

    agent: Mapped[User] = relationship(lazy="raise")
    locality: Mapped[Locality] = relationship(lazy="raise")

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_PICKUP_STATUSES

    @property
    def address(self) -> str:
        return f"{self.street}, {self.locality.label}"

    @property
    def area(self) -> str:
        return get_area_name(self.locality.label)

    def was_assigned_to(self, user: User) -> bool:
        return user.id in (self.agent_id, *self.former_agent_ids)

    def mark_revised(self, now: datetime) -> None:
        self.revision += 1
        self.revised_at = now

    def mark_failed(self, reason: str, failed_at: datetime) -> None:
        self.status = PickupStatus.FAILED
        self.failure_reason = reason
        self.finished_at = failed_at

    def reset_to_scheduled(self) -> None:
        self.status = PickupStatus.SCHEDULED
        self.started_at = self.finished_at = None
        self.start_lat = self.start_lng = self.start_accuracy_meters = None


OPEN_PICKUP_FILTER = build_enum_filter(Pickup.status, OPEN_PICKUP_STATUSES)
