from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, field_validator

from scrapline.core.files import ExportedFile
from scrapline.core.pagination import Page
from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.idempotency import IdempotentWrite
from scrapline.models import Grouping, LeadSource, Stage, VehicleCategory
from scrapline.reports.lost_reasons import KnownLostReason
from scrapline.reports.metrics import Metric, MetricUnit
from scrapline.reports.periods import DateRange, RequestedRange


class ReportFilters(RequestModel):
    owner_id: UUID | None = None
    department_id: UUID | None = None
    source: LeadSource | None = None
    stage: Stage | None = None

    def get_values(self) -> dict[Grouping, object]:
        values = {
            Grouping.OWNER: self.owner_id,
            Grouping.DEPARTMENT: self.department_id,
            Grouping.SOURCE: self.source,
            Grouping.STAGE: self.stage,
        }
        return {dimension: value for dimension, value in values.items() if value is not None}


class ReportDefinition(RequestedRange):
    metrics: list[Metric] = Field(min_length=1)
    filters: ReportFilters = Field(default_factory=ReportFilters)
    group_by: Grouping

    @field_validator("metrics")
    @classmethod
    def reject_duplicate_metrics(cls, metrics: list[Metric]) -> list[Metric]:
        if len(set(metrics)) < len(metrics):
            raise ValueError("metrics must be distinct")
        return metrics


class NamedReport(ReportDefinition):
    name: str = Field(min_length=1, max_length=80)


class SavedReportCreate(NamedReport, IdempotentWrite):
    pass


class SavedReportDetail(DateRange):
    id: UUID
    owner_id: UUID
    name: str
    metrics: list[Metric]
    filters: ReportFilters
    group_by: Grouping
    created_at: datetime


class SavedReportPage(Page[SavedReportDetail]):
    pass


class ReportGroup(ApiModel):
    """Only the field that matches `groupBy` is set. None is set for the staff without a department."""

    source: LeadSource | None = None
    stage: Stage | None = None
    category: VehicleCategory | Literal["none"] | None = None
    lost_reason: KnownLostReason | Literal["none"] | None = None
    name: str | None = Field(default=None, description="An owner, a department or a typed lost reason.")
    period: DateRange | None = None


class ReportColumn(ApiModel):
    metric: Metric
    unit: MetricUnit
    values: list[float | None] = Field(description="One per group. Null is an empty rate or average.")
    total: float | None


class ReportResult(ApiModel):
    groups: list[ReportGroup]
    columns: list[ReportColumn]
    is_empty: bool = Field(description="No row matched the range and the filters.")
    owner_name: str | None = Field(description="Name of `filters.ownerId`.")
    department_name: str | None = Field(
        description="Name of `filters.departmentId`. Null for a deleted department, whose filter is ignored."
    )


class ReportExport(ExportedFile):
    result: ReportResult = Field(description="The figures in the file, for the app to display the same.")


class GroupingOption(ApiModel):
    grouping: Grouping
    metrics: list[Metric] = Field(description="Those that support the grouping and its filter.")
    max_range_days: int


class ReportOptions(ApiModel):
    groupings: list[GroupingOption]
    max_range_days: int
