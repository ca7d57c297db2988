from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import OPEN_LEAD_FILTER, UNFINISHED_TASK_FILTER, Grouping, Task, User
from scrapline.reports.aggregation import MetricSeries, aggregate_metrics
from scrapline.reports.dashboard_schemas import (
    Dashboard,
    DashboardQuery,
    MetricComparison,
    OverdueTaskCount,
    WeeklyCount,
)
from scrapline.reports.metrics import METRIC_DEFINITIONS, Metric
from scrapline.reports.periods import (
    ONE_DAY,
    DateRange,
    get_comparison_range,
    get_enclosing_period,
    split_range,
    validate_range_length,
)
from scrapline.users.schemas import UserReference
from scrapline.vehicles.counts import count_vehicles_in_process

MIN_CHART_WEEKS = 8
COMPARED_METRICS = (
    Metric.LEADS_ADDED,
    Metric.CONVERSION_RATE,
    Metric.DAYS_TO_CERTIFICATE,
    Metric.AMOUNT_PAID,
    Metric.WEIGHT_RECEIVED,
)
PREVIOUS_PERIOD_KEY, CURRENT_PERIOD_KEY = "0", "2"


def list_chart_weeks(date_range: DateRange, today: date) -> list[DateRange]:
    """Return the whole weeks that overlap `date_range` up to `today`, extended back to `MIN_CHART_WEEKS`."""
    last_week = get_enclosing_period(min(date_range.end_date, today), Grouping.WEEK)
    start_date = min(
        get_enclosing_period(date_range.start_date, Grouping.WEEK).start_date,
        last_week.start_date - timedelta(weeks=MIN_CHART_WEEKS - 1),
    )
    return split_range(DateRange(start_date=start_date, end_date=last_week.end_date), Grouping.WEEK)


def build_comparison(series: MetricSeries) -> MetricComparison:
    return MetricComparison(
        value=series.get_value(CURRENT_PERIOD_KEY), previous_value=series.get_value(PREVIOUS_PERIOD_KEY)
    )


async def count_overdue_tasks(session: AsyncSession, now: datetime) -> list[OverdueTaskCount]:
    overdue_count = func.count().filter(Task.due_at < now).label("overdue_count")
    rows = await session.execute(
        select(User.id, User.name, overdue_count, func.count().label("unfinished_count"))
        .join(Task, Task.assignee_id == User.id)
        .where(UNFINISHED_TASK_FILTER)
        .group_by(User.id)
        .having(overdue_count > 0)
        .order_by(overdue_count.desc(), User.name, User.id)
    )
    return [OverdueTaskCount.from_entity(row, assignee=UserReference.model_validate(row)) for row in rows]


async def get_dashboard(
    session: AsyncSession, query: DashboardQuery, *, timezone: ZoneInfo, now: datetime
) -> Dashboard:
    today = now.astimezone(timezone).date()
    date_range = (
        DateRange.model_validate(query) if query.start_date else get_enclosing_period(today, Grouping.MONTH)
    )
    validate_range_length(date_range)
    previous_range = get_comparison_range(date_range, today)
    # `aggregate_metrics` needs consecutive periods. The gap is empty unless `previous_range` is clipped.
    gap_range = DateRange(
        start_date=previous_range.end_date + ONE_DAY, end_date=date_range.start_date - ONE_DAY
    )
    weeks = list_chart_weeks(date_range, today)

    added_leads, conversion_rate, days_to_certificate, amount_paid, weight_received = await aggregate_metrics(
        session,
        [METRIC_DEFINITIONS[metric] for metric in COMPARED_METRICS],
        periods=[previous_range, gap_range, date_range],
        timezone=timezone,
        now=now,
    )
    [closed_vehicles] = await aggregate_metrics(
        session, [METRIC_DEFINITIONS[Metric.VEHICLES_CLOSED]], periods=weeks, timezone=timezone, now=now
    )
    open_leads = await session.scalars(select(func.count()).where(OPEN_LEAD_FILTER))
    vehicle_counts = await count_vehicles_in_process(session, now)

    return Dashboard(
        range=date_range,
        previous_range=previous_range,
        open_lead_count=open_leads.one(),
        added_lead_count=added_leads.get_value(CURRENT_PERIOD_KEY),
        conversion_rate=build_comparison(conversion_rate),
        days_to_certificate=build_comparison(days_to_certificate),
        amount_paid_paise=build_comparison(amount_paid),
        weight_received_kg=build_comparison(weight_received),
        in_process_vehicle_count=vehicle_counts.total_count,
        overdue_vehicle_count=vehicle_counts.overdue_count,
        vehicles_by_stage=vehicle_counts.stages,
        closed_per_week=[
            WeeklyCount(week=week, vehicle_count=closed_vehicles.get_value(str(index)))
            for index, week in enumerate(weeks)
        ],
        overdue_tasks=await count_overdue_tasks(session, now),
    )
