from datetime import timedelta

from dev.seed.context import SeedContext
from scrapline.auth.access import MANAGEMENT_ROLES
from scrapline.models import Grouping
from scrapline.reports.metrics import Metric
from scrapline.reports.periods import DateRange, get_enclosing_period, get_month_start
from scrapline.reports.saved_reports import create_saved_report
from scrapline.reports.schemas import SavedReportCreate

LEAD_METRICS = [Metric.LEADS_ADDED, Metric.LEADS_CONVERTED, Metric.CONVERSION_RATE]
PICKUP_METRICS = [Metric.PICKUPS_COLLECTED, Metric.PICKUPS_FAILED]
YARD_METRICS = [Metric.WEIGHT_RECEIVED, Metric.VEHICLES_CLOSED, Metric.DAYS_TO_CERTIFICATE]


async def seed_saved_reports(context: SeedContext) -> None:
    today = context.now.astimezone(context.settings.business_timezone).date()
    last_month = get_enclosing_period(get_month_start(today, -1), Grouping.MONTH)
    this_week = get_enclosing_period(today, Grouping.WEEK)
    ten_weeks = DateRange(start_date=this_week.start_date - timedelta(weeks=9), end_date=this_week.end_date)
    reports = [
        ("Leads by source", LEAD_METRICS, Grouping.SOURCE, last_month),
        ("Weekly yard output", YARD_METRICS, Grouping.WEEK, ten_weeks),
        ("Pickups by agent", PICKUP_METRICS, Grouping.OWNER, last_month),
    ]
    for user in (user for role in MANAGEMENT_ROLES for user in context.get_users(role)):
        for age_hours, (name, metrics, grouping, date_range) in enumerate(reports, start=1):
            report_create = SavedReportCreate(
                id=context.generate_id(), name=name, metrics=metrics, group_by=grouping, **dict(date_range)
            )
            async with context.simulate_request(age_hours) as now:
                await create_saved_report(context.session, report_create, user=user, now=now)
