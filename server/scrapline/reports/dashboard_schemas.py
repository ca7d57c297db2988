from typing import Self

from pydantic import Field, model_validator

from scrapline.core.schemas import ApiModel, CalendarDate, RequestModel
from scrapline.reports.periods import DateRange, require_ordered_dates
from scrapline.users.schemas import UserReference
from scrapline.vehicles.schemas import StageCount


class DashboardQuery(RequestModel):
    """Without dates, the range is the current month."""

    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @model_validator(mode="after")
    def validate_dates(self) -> Self:
        if (self.start_date is None) != (self.end_date is None):
            raise ValueError("start_date and end_date must be given together")
        if self.start_date and self.end_date:
            require_ordered_dates(self.start_date, self.end_date)
        return self


class MetricComparison(ApiModel):
    value: float | None
    previous_value: float | None


class WeeklyCount(ApiModel):
    week: DateRange
    vehicle_count: int


class OverdueTaskCount(ApiModel):
    assignee: UserReference
    overdue_count: int
    unfinished_count: int = Field(description="Includes the overdue tasks.")


class Dashboard(ApiModel):
    range: DateRange
    previous_range: DateRange
    open_lead_count: int
    added_lead_count: int
    conversion_rate: MetricComparison
    days_to_certificate: MetricComparison
    in_process_vehicle_count: int
    overdue_vehicle_count: int
    vehicles_by_stage: list[StageCount] = Field(description="The stages before `closed`.")
    closed_per_week: list[WeeklyCount]
    overdue_tasks: list[OverdueTaskCount]
