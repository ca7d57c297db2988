from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.compliance.schemas import (
    IncompleteVehicle,
    IncompleteVehicleCounts,
    IncompleteVehiclePage,
    MissingRecordsQuery,
    MissingRecordsRange,
    RecordGroup,
    RecordGroupCount,
)
from scrapline.core.pagination import fetch_page
from scrapline.leads.queries import LEAD_SUBJECT_COLUMNS
from scrapline.leads.schemas import LeadSubject
from scrapline.models import INCOMPLETE_VEHICLE_FILTER, Lead, MissingRecord, User, Vehicle
from scrapline.reports.periods import DateRange, get_financial_year, get_period_boundaries
from scrapline.vehicles.access import FILE_CORRECTION_ROLES
from scrapline.vehicles.missing_records import PROBLEM_RECORDS

GROUPED_RECORDS = {
    RecordGroup.CERTIFICATES: [
        MissingRecord.DEPOSIT_NUMBER,
        MissingRecord.DEPOSIT_COPY,
        MissingRecord.SCRAPPING_NUMBER,
        MissingRecord.SCRAPPING_COPY,
    ],
    RecordGroup.CUTOUT: [MissingRecord.CUTOUT_PHOTO],
    RecordGroup.CHASSIS: [MissingRecord.CHASSIS_NUMBER],
    RecordGroup.PAPERS: list(PROBLEM_RECORDS.values()),
}


def build_incomplete_filter(
    query: MissingRecordsRange, timezone: ZoneInfo, now: datetime
) -> ColumnElement[bool]:
    """Return a filter for the vehicles with missing records that were in process at any time in the range."""
    date_range = (
        DateRange.model_validate(query)
        if query.start_date
        else get_financial_year(now.astimezone(timezone).date())
    )
    start_time, end_time = get_period_boundaries([date_range], timezone)
    was_unclosed = Vehicle.closed_at.is_(None) | (Vehicle.closed_at >= start_time)
    return and_(INCOMPLETE_VEHICLE_FILTER, Vehicle.created_at < end_time, was_unclosed)


def build_group_filter(group: RecordGroup) -> ColumnElement[bool]:
    has_grouped_record: ColumnElement[bool] = Vehicle.missing_records.overlap(GROUPED_RECORDS[group])
    return has_grouped_record


async def list_incomplete_vehicles(
    session: AsyncSession, query: MissingRecordsQuery, *, user: User, timezone: ZoneInfo, now: datetime
) -> IncompleteVehiclePage:
    statement = (
        select(
            Vehicle.id,
            Vehicle.lead_id,
            Vehicle.stage,
            Vehicle.cover_media_id,
            Vehicle.missing_records,
            Vehicle.created_at,
            *LEAD_SUBJECT_COLUMNS,
        )
        .join_from(Vehicle, Lead)
        .where(build_incomplete_filter(query, timezone, now))
    )
    if query.group:
        statement = statement.where(build_group_filter(query.group))
    rows, next_cursor = await fetch_page(session, statement, sort_column=Vehicle.created_at, page_query=query)
    can_complete_file = user.role in FILE_CORRECTION_ROLES
    items = [
        IncompleteVehicle.from_entity(
            row, subject=LeadSubject.model_validate(row), can_complete_file=can_complete_file
        )
        for row in rows
    ]
    return IncompleteVehiclePage(items=items, next_cursor=next_cursor)


async def count_incomplete_vehicles(
    session: AsyncSession, query: MissingRecordsRange, timezone: ZoneInfo, now: datetime
) -> IncompleteVehicleCounts:
    result = await session.execute(
        select(func.count(), *(func.count().filter(build_group_filter(group)) for group in RecordGroup))
        .select_from(Vehicle)
        .where(build_incomplete_filter(query, timezone, now))
    )
    total_count, *group_counts = result.one()
    return IncompleteVehicleCounts(
        total_count=total_count,
        groups=[
            RecordGroupCount(group=group, vehicle_count=vehicle_count)
            for group, vehicle_count in zip(RecordGroup, group_counts, strict=True)
        ],
    )
