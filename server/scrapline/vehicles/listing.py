from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from scrapline.database import force_custom_plans
from scrapline.leads.search import build_name_or_registration_filter
from scrapline.models import IN_PROCESS_STAGES, Stage, Vehicle
from scrapline.pagination import fetch_page
from scrapline.vehicles.overdue import build_overdue_filter, is_overdue
from scrapline.vehicles.schemas import (
    StageCount,
    VehicleCounts,
    VehicleListQuery,
    VehiclePage,
    VehicleSummary,
)


def build_vehicle_summary(vehicle: Vehicle, now: datetime) -> VehicleSummary:
    return VehicleSummary.from_entity(
        vehicle, subject=vehicle.lead, is_overdue=is_overdue(vehicle, now), pickup_time=vehicle.current_pickup
    )


async def list_vehicles(session: AsyncSession, query: VehicleListQuery, now: datetime) -> VehiclePage:
    statement = (
        select(Vehicle)
        .join(Vehicle.lead)
        .options(contains_eager(Vehicle.lead), selectinload(Vehicle.pickups))
    )
    if query.search:
        await force_custom_plans(session)
        # Phones are not searched, because some roles may not see them.
        statement = statement.where(build_name_or_registration_filter(query.search))
    if query.stage:
        statement = statement.where(Vehicle.stage == query.stage)
    if query.in_process:
        statement = statement.where(Vehicle.stage.in_(IN_PROCESS_STAGES))
    if query.overdue:
        statement = statement.where(build_overdue_filter(now))

    # A work queue starts with the vehicle that has waited longest; other lists with the latest move.
    is_work_queue = query.overdue or query.stage not in (None, Stage.CLOSED)
    vehicles, next_cursor = await fetch_page(
        session,
        statement,
        sort_column=Vehicle.stage_entered_at,
        page_query=query,
        descending=not is_work_queue,
    )
    items = [build_vehicle_summary(vehicle, now) for vehicle in vehicles]
    return VehiclePage(items=items, next_cursor=next_cursor)


async def count_vehicles(
    session: AsyncSession, search: str, now: datetime, *, stages: Sequence[Stage] = tuple(Stage)
) -> VehicleCounts:
    count_statement = select(func.count()).select_from(Vehicle).where(Vehicle.stage.in_(stages))
    if search:
        await force_custom_plans(session)
        count_statement = count_statement.join(Vehicle.lead).where(build_name_or_registration_filter(search))
    # Counting the overdue vehicles separately lets the count by stage read only the index on `stage`.
    overdue_count = count_statement.where(build_overdue_filter(now)).correlate(None).label("overdue_count")
    statement = count_statement.with_only_columns(
        Vehicle.stage, func.count().label("vehicle_count"), overdue_count
    )
    rows = (await session.execute(statement.group_by(Vehicle.stage))).all()
    counts_by_stage = {row.stage: row.vehicle_count for row in rows}
    return VehicleCounts(
        total_count=sum(counts_by_stage.values()),
        overdue_count=rows[0].overdue_count if rows else 0,
        stages=[StageCount(stage=stage, vehicle_count=counts_by_stage.get(stage, 0)) for stage in stages],
    )
