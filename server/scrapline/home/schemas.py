from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from scrapline.core.pagination import Page
from scrapline.core.schemas import ApiModel
from scrapline.core.task_names import TaskName
from scrapline.leads.schemas import LeadSubject, LeadSummary
from scrapline.models import PickupStatus, Role, TransportMethod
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


class AgentStop(PickupTime):
    id: UUID
    vehicle_id: UUID
    subject: LeadSubject
    status: PickupStatus
    created_at: datetime = Field(description="Orders the stops of one slot, as on the pickup board.")


class FinishedPickup(AgentStop):
    finished_at: datetime
    can_open: bool


class AssignedPickup(AgentStop):
    lead_id: UUID
    phone: str
    address: str
    second_phone: str | None
    area: str
    instructions: str
    transport_method: TransportMethod | None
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


class PickupProgress(ApiModel):
    """The number of today's pickups in each status, and of the vehicles that need a booking."""

    scheduled: int
    en_route: int
    collected: int
    failed: int
    unbooked: int


class DayFigures(ApiModel):
    new_lead_count: int
    received_weight_kg: float
    unpaid_paise: int = Field(description="Due on all collected vehicles, whenever they were collected.")
    overdue_vehicle_count: int
    held_vehicle_count: int
    incomplete_vehicle_count: int = Field(description="With missing records, in this financial year.")


class SetupProgress(ApiModel):
    missing_roles: list[Role] = Field(description="The working roles without an active or invited user.")
    has_rates: bool
    has_leads: bool


class Home(ApiModel):
    """Each list holds the first items of its section, and `counts` holds the totals."""

    section_order: list[SectionName] = Field(description="The role's sections, main work first.")
    counts: HomeCounts
    vehicle_queue: VehicleQueue
    day_figures: DayFigures | None = Field(description="null unless the user is a manager or an admin.")
    pickup_progress: PickupProgress | None = Field(description="null unless the user may book pickups.")
    setup_progress: SetupProgress | None = Field(
        default=None, description="null unless the user is the admin of a new installation."
    )
    pickups: list[AssignedPickup]
    finished_pickups: list[FinishedPickup] = Field(description="All that the user has finished today.")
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
