from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Base, Entity
from scrapline.models.stage_record import Stage


class NotificationKind(StrEnum):
    PICKUP_BOOKED = auto()
    PICKUP_RESCHEDULED = auto()
    PICKUP_UNASSIGNED = auto()
    PICKUP_CANCELLED = auto()
    PICKUP_HELD = auto()
    PICKUP_RELEASED = auto()
    COLLECTION_REPORTED = auto()
    PRICE_LOWERED = auto()
    HAND_OFF = auto()
    PAPERS_PROBLEM = auto()
    FOLLOW_UP_DUE = auto()
    LEAD_ASSIGNED = auto()
    LEAD_UNASSIGNED = auto()
    LEADS_ASSIGNED = auto()
    LEADS_UNASSIGNED = auto()
    LEADS_EXCHANGED = auto()
    LEADS_LOST = auto()
    LEADS_TRANSFERRED = auto()
    MENTION = auto()
    TASK_ASSIGNED = auto()
    TASK_UNASSIGNED = auto()
    TASK_RESCHEDULED = auto()
    TASK_CANCELLED = auto()
    TASK_REOPENED = auto()
    WEBSITE_INQUIRY = auto()


class PushStatus(StrEnum):
    PENDING = auto()
    MUTED = auto()
    FAILED = auto()
    SENT = auto()
    ACKNOWLEDGED = auto()


class Notification(Entity):
    """An inbox item, and the delivery state of its push."""

    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("(push_status = 'pending') = (next_push_at IS NOT NULL)", name="pending_has_time"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where="read_at IS NULL"),
        Index("ix_notifications_pending", "next_push_at", postgresql_where="next_push_at IS NOT NULL"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    subject: Mapped[str]
    detail: Mapped[str]
    scheduled_at: Mapped[datetime | None]
    lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"), index=True)
    pickup_id: Mapped[UUID | None] = mapped_column(ForeignKey("pickups.id"))
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"), index=True)
    # The stage that the vehicle had reached.
    stage: Mapped[Stage | None]
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"), index=True)
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id"), index=True)
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    push_status: Mapped[PushStatus] = mapped_column(default=PushStatus.PENDING)
    push_attempt_count: Mapped[int] = mapped_column(default=0)
    next_push_at: Mapped[datetime | None]


class MutedNotificationKind(Base):
    """A kind that the user receives in the inbox only."""

    __tablename__ = "muted_notification_kinds"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
