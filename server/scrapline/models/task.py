from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity, build_enum_filter, build_trigram_index
from scrapline.models.lead import Lead
from scrapline.models.pickup import Pickup
from scrapline.models.search_text import fold_column
from scrapline.models.user import User
from scrapline.models.vehicle import Vehicle


class TaskKind(StrEnum):
    MANUAL = auto()
    FOLLOW_UP = auto()
    PICKUP = auto()
    REBOOKING = auto()
    PRICE_REVIEW = auto()


class TaskPriority(StrEnum):
    LOW = auto()
    NORMAL = auto()
    HIGH = auto()


class TaskStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    DONE = auto()
    CANCELLED = auto()


UNFINISHED_TASK_STATUSES = (TaskStatus.OPEN, TaskStatus.IN_PROGRESS)
UNFINISHED_PREDICATE = "status IN ('open', 'in_progress')"


class Task(Entity):
    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (done_at IS NOT NULL)", name="done_has_time"),
        CheckConstraint("lead_id IS NULL OR vehicle_id IS NULL", name="at_most_one_related_item"),
        CheckConstraint("(kind = 'pickup') = (pickup_id IS NOT NULL)", name="pickup_task_has_pickup"),
        Index(
            "uq_tasks_unfinished_follow_up",
            "lead_id",
            unique=True,
            postgresql_where=f"kind = 'follow_up' AND {UNFINISHED_PREDICATE}",
        ),
        Index(None, "due_at", postgresql_include=["status", "done_at", "assignee_id", "reassigned_at"]),
        Index(None, "assignee_id", "due_at", "id"),
        Index(None, "status", "due_at", "id"),
        # Finished tasks accumulate without bound, so Home and the default lists read partial indexes.
        Index("ix_tasks_unfinished", "due_at", "id", postgresql_where=UNFINISHED_PREDICATE),
        Index(
            "ix_tasks_unfinished_by_assignee",
            "assignee_id",
            "due_at",
            "id",
            postgresql_where=UNFINISHED_PREDICATE,
        ),
        Index(
            "ix_tasks_delegated",
            "creator_id",
            "status",
            "due_at",
            "id",
            postgresql_where="creator_id <> assignee_id",
        ),
        build_trigram_index("ix_tasks_title_trigram", fold_column("title").label("folded_title")),
    )

    kind: Mapped[TaskKind]
    # An automatic task is worded from `kind`, and its `title` holds the customer's name or registration.
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # NULL for a follow-up, a rebooking or a price review, which no user assigned.
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("leads.id", ondelete="SET NULL"), index=True)
    # Set when the lead is deleted, so that erasing its customer still finds the task.
    deleted_lead_customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"), index=True)
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"), index=True)
    pickup_id: Mapped[UUID | None] = mapped_column(ForeignKey("pickups.id"), unique=True)
    due_at: Mapped[datetime]
    priority: Mapped[TaskPriority] = mapped_column(default=TaskPriority.NORMAL)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    done_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # When the assignee last received the task, by a reassignment or a reopening. They are not accountable
    # for a `due_at` that had passed by then.
    reassigned_at: Mapped[datetime | None]
    # `revision` counts the reopenings. A pickup task copies the revision of its pickup.
    revision: Mapped[int] = mapped_column(default=0, server_default="0")
    reopened_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    assignee: Mapped[User] = relationship(lazy="raise", viewonly=True, foreign_keys=assignee_id)
    creator: Mapped[User | None] = relationship(lazy="raise", viewonly=True, foreign_keys=creator_id)
    lead: Mapped[Lead | None] = relationship(lazy="raise", viewonly=True)
    vehicle: Mapped[Vehicle | None] = relationship(lazy="raise", viewonly=True)
    pickup: Mapped[Pickup | None] = relationship(lazy="raise", viewonly=True)

    @property
    def is_unfinished(self) -> bool:
        return self.status in UNFINISHED_TASK_STATUSES


UNFINISHED_TASK_FILTER = build_enum_filter(Task.status, UNFINISHED_TASK_STATUSES)
