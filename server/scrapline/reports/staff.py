from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.schemas import ApiModel
from scrapline.models import Department, Grouping
from scrapline.reports.aggregation import aggregate_metrics
from scrapline.reports.metrics import CONVERSIONS_MADE, METRIC_DEFINITIONS, Metric
from scrapline.reports.periods import RequestedRange, validate_range_length
from scrapline.reports.schemas import ReportFilters
from scrapline.reports.service import get_filter_name
from scrapline.users.schemas import UserSummary
from scrapline.users.service import list_users

STAFF_METRIC_DEFINITIONS = (
    METRIC_DEFINITIONS[Metric.ON_TIME_SHARE],
    METRIC_DEFINITIONS[Metric.STAGE_MOVES],
    METRIC_DEFINITIONS[Metric.INTERACTIONS],
    CONVERSIONS_MADE,
)


class StaffPerformanceQuery(RequestedRange):
    department_id: UUID | None = None


class StaffPerformance(ApiModel):
    user: UserSummary
    on_time_share: float | None
    on_time_task_count: int
    due_task_count: int = Field(description="The denominator of `onTimeShare`.")
    stage_move_count: int
    interaction_count: int
    conversion_count: int


async def list_staff_performance(
    session: AsyncSession, query: StaffPerformanceQuery, *, timezone: ZoneInfo, now: datetime
) -> list[StaffPerformance]:
    """Return the users who are active or have a value in the range, by descending `on_time_share`."""
    validate_range_length(query)
    await get_filter_name(session, Department, query.department_id)
    series_list = await aggregate_metrics(
        session,
        STAFF_METRIC_DEFINITIONS,
        periods=[query],
        dimension=Grouping.OWNER,
        filters=ReportFilters(department_id=query.department_id),
        timezone=timezone,
        now=now,
    )
    tasks, stage_moves, interactions, conversions = series_list
    used_keys = {key for series in series_list for key in series.aggregates}
    users_by_key = {str(user.id): user for user in await list_users(session)}
    performances = [
        StaffPerformance(
            user=UserSummary.model_validate(user),
            on_time_share=tasks.get_value(key),
            on_time_task_count=tasks.get_aggregate(key).numerator,
            due_task_count=tasks.get_aggregate(key).denominator,
            stage_move_count=stage_moves.get_value(key),
            interaction_count=interactions.get_value(key),
            conversion_count=conversions.get_value(key),
        )
        for key, user in users_by_key.items()
        if (user.active or key in used_keys) and query.department_id in (None, user.department_id)
    ]
    return sorted(performances, key=lambda row: (row.on_time_share or 0, row.due_task_count), reverse=True)
