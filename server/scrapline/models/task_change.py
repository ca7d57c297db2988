from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.user import User


class TaskChangeKind(StrEnum):
    REASSIGNED = auto()
    RESCHEDULED = auto()
    CANCELLED = auto()
    REOPENED = auto()


class TaskChange(Entity):
    """An entry in a task's timeline."""

    __tablename__ = "task_changes"
    __table_args__ = (Index(None, "passed_due_at", postgresql_where="passed_due_at IS NOT NULL"),)

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), index=True)
    kind: Mapped[TaskChangeKind]
    # NULL when the server made the change.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    occurred_at: Mapped[datetime]
    # The task's values after the change.
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    due_at: Mapped[datetime]
    previous_assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A due time that had passed before the change, and the completion that a reopening withdrew. Both stay
    # in the on-time share of the previous assignee.
    passed_due_at: Mapped[datetime | None]
    previous_done_at: Mapped[datetime | None]

    user: Mapped[User | None] = relationship(lazy="raise", foreign_keys=user_id)
    assignee: Mapped[User] = relationship(lazy="raise", foreign_keys=assignee_id)
