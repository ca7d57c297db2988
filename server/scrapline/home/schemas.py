from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from scrapline.core.pagination import Page
from scrapline.core.schemas import ApiModel
from scrapline.core.task_names import TaskName
from scrapline.leads.schemas import LeadSubject, LeadSummary
from scrapline.models import PickupStatus
from scrapline.pickups.schemas import PickupTime
from scrapline.tasks.comment_schemas import CommentSummary
from scrapline.tasks.schemas import TaskSummary
from scrapline.vehicles.schemas import VehicleSummary

SectionName = Literal["pickups", "followUps", "vehicles", "tasks", "teamTasks", "mentions"]


class VehicleQueue(StrEnum):
    WAITING = auto()
    UNBOOKED = auto()
    # Overdue vehicles, and those that the user must book.
    ATTENTION = auto()


class AssignedPickup(PickupTime):
    id: UUID
    vehicle_id: UUID
    lead_id: UUID
    subject: LeadSubject
    status: PickupStatus
    phone: str
    address: str
    revision: int
    hold_reason: str | None
    reported_collector_name: str | None


class DueFollowUp(LeadSummary):
    phone: str


class UnreadMention(CommentSummary):
    task: TaskName


class AssignedPickupPage(Page[AssignedPickup]):
    pass


class DueFollowUpPage(Page[DueFollowUp]):
    pass


class UnreadMentionPage(Page[UnreadMention]):
    pass


class HomeCounts(ApiModel):
    pickups: int
    follow_ups: int
    vehicles: int
    tasks: int
    team_tasks: int
    mentions: int


class Home(ApiModel):
    """Each list holds the first items of its section, and `counts` holds the totals."""

    section_order: list[SectionName] = Field(description="The role's sections, main work first.")
    counts: HomeCounts
    vehicle_queue: VehicleQueue
    pickups: list[AssignedPickup]
    follow_ups: list[DueFollowUp]
    vehicles: list[VehicleSummary]
    tasks: list[TaskSummary]
    team_tasks: list[TaskSummary] = Field(
        description="Other users' overdue tasks, and those of inactive users."
    )
    mentions: list[UnreadMention]
    hold_reasons: dict[UUID, str] = Field(
        description="Every active hold by vehicle id, for an offline app to mark vehicles cached earlier."
    )
