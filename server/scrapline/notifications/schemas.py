from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from scrapline.core.pagination import Page
from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.core.task_names import TaskName
from scrapline.models import NotificationKind, Stage

MAX_PENDING_PUSHES = 100


class NotificationDetail(ApiModel):
    id: UUID
    kind: NotificationKind
    actor_name: str | None
    subject: str = Field(description="A task's title, a customer's name or a registration.")
    detail: str = Field(
        description="A comment's text, a pickup's locality, a hold's reason or a user's name."
    )
    scheduled_at: datetime | None
    lead_id: UUID | None
    pickup_id: UUID | None
    vehicle_id: UUID | None
    stage: Stage | None = Field(description="The stage that the vehicle had reached.")
    task_id: UUID | None
    task: TaskName | None = Field(description="Its `title` equals `subject`.")
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationDetail]):
    pass


class UnreadSummary(ApiModel):
    unread_count: int
    item_ids: list[UUID] = Field(description="The items that have an unread notification.")


class ReadSelection(RequestModel):
    """Each field narrows the selection. Without any, it is the whole inbox."""

    notification_id: UUID | None = None
    item_id: UUID | None = Field(default=None, description="A lead, pickup, vehicle or task.")


class PushAcknowledgement(RequestModel):
    notification_ids: list[UUID] = Field(max_length=MAX_PENDING_PUSHES)


class PushRegistration(RequestModel):
    token: str = Field(min_length=1, max_length=1000)


SettingKind = Literal[
    NotificationKind.PICKUP_BOOKED,
    NotificationKind.PICKUP_RESCHEDULED,
    NotificationKind.PICKUP_UNASSIGNED,
    NotificationKind.PICKUP_CANCELLED,
    NotificationKind.HAND_OFF,
    NotificationKind.FOLLOW_UP_DUE,
    NotificationKind.LEAD_ASSIGNED,
    NotificationKind.MENTION,
    NotificationKind.TASK_ASSIGNED,
    NotificationKind.WEBSITE_INQUIRY,
]


class NotificationSetting(ApiModel):
    kind: SettingKind
    is_enabled: bool


class NotificationSettingUpdate(RequestModel):
    is_enabled: bool


class ReminderKind(StrEnum):
    FOLLOW_UP = auto()
    PICKUP = auto()


class Reminder(ApiModel):
    kind: ReminderKind
    item_id: UUID = Field(description="The lead or the pickup.")
    subject: str
    detail: str
    scheduled_at: datetime
    remind_at: datetime
