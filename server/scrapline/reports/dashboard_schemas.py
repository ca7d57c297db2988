from pydantic import Field

from scrapline.core.schemas import ApiModel
from scrapline.reports.periods import DateRange, OptionalRange
from scrapline.users.schemas import UserReference
from scrapline.vehicles.schemas import StageCount


class DashboardQuery(OptionalRange):
    """Without dates, the range is the current month."""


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
    amount_paid_paise: MetricComparison
    weight_received_kg: MetricComparison
    in_process_vehicle_count: int
    overdue_vehicle_count: int
    vehicles_by_stage: list[StageCount] = Field(description="The stages before `closed`.")
    closed_per_week: list[WeeklyCount]
    overdue_tasks: list[OverdueTaskCount]
