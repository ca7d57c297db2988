from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from scrapline.core.pagination import Page, PageQuery
from scrapline.core.schemas import ApiModel
from scrapline.core.task_names import TaskName
from scrapline.leads.schemas import LeadSummary
from scrapline.models import InteractionType, Outcome, Stage
from scrapline.reports.metrics import MetricUnit
from scrapline.reports.periods import RequestedRange


class Figure(StrEnum):
    """A figure of the dashboard, Home or staff performance that covers a date range."""

    LEADS_ADDED = auto()
    CONVERSION_RATE = auto()
    CONVERSIONS_MADE = auto()
    INTERACTIONS = auto()
    STAGE_MOVES = auto()
    VEHICLES_CLOSED = auto()
    WEIGHT_RECEIVED = auto()
    AMOUNT_PAID = auto()
    DAYS_TO_CERTIFICATE = auto()
    ON_TIME_SHARE = auto()


class FigureRecordQuery(RequestedRange, PageQuery):
    figure: Figure
    user_id: UUID | None = Field(default=None, description="The user for whom the records count.")


class RecordTask(TaskName):
    id: UUID


class FigureRecord(ApiModel):
    """Either `lead` or `task` is set. The other optional fields depend on the figure."""

    id: UUID
    occurred_at: datetime
    user_name: str | None
    lead: LeadSummary | None = None
    vehicle_id: UUID | None = None
    task: RecordTask | None = None
    value: float | None = Field(default=None, description="The record's part of a sum or an average.")
    entered_stage: Stage | None = None
    interaction_type: InteractionType | None = None
    outcome: Outcome | None = None
    is_on_time: bool | None = None


class FigureRecordPage(Page[FigureRecord]):
    unit: MetricUnit
    total: float | None = Field(description="The figure over all pages. Null is an empty rate or average.")
