from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES
from scrapline.database import force_custom_plans
from scrapline.leads.search import NAME_OR_REGISTRATION_FILTER, build_search_parameters
from scrapline.models import UNCANCELLED_VEHICLE_FILTER, Stage, User, Vehicle
from scrapline.vehicles.balance import UNPAID_FILTER
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import (
    StageCount,
    StageCounts,
    VehicleCounts,
)


def build_count_statement(search: str) -> Select[int]:
    statement = select(func.count()).select_from(Vehicle)
    return statement.join(Vehicle.lead).where(NAME_OR_REGISTRATION_FILTER) if search else statement


async def count_by_stage(
    session: AsyncSession, search: str, now: datetime, *, stages: Sequence[Stage] = tuple(Stage)
) -> StageCounts:
    count_statement = build_count_statement(search).where(
        UNCANCELLED_VEHICLE_FILTER, Vehicle.stage.in_(stages)
    )
    if search:
        await force_custom_plans(session)
    # Counting the overdue vehicles separately lets the count by stage read only the index on `stage`.
    overdue_count = count_statement.where(build_overdue_filter(now)).correlate(None).label("overdue_count")
    statement = count_statement.with_only_columns(
        Vehicle.stage, func.count().label("vehicle_count"), overdue_count
    )
    rows = (await session.execute(statement.group_by(Vehicle.stage), build_search_parameters(search))).all()
    counts_by_stage = {row.stage: row.vehicle_count for row in rows}
    return StageCounts(
        total_count=sum(counts_by_stage.values()),
        overdue_count=rows[0].overdue_count if rows else 0,
        stages=[StageCount(stage=stage, vehicle_count=counts_by_stage.get(stage, 0)) for stage in stages],
    )


async def count_vehicles(session: AsyncSession, search: str, user: User, now: datetime) -> VehicleCounts:
    stage_counts = await count_by_stage(session, search, now)
    count_statement = build_count_statement(search)
    # Separate subqueries let each count read only its partial index.
    result = await session.execute(
        select(
            count_statement.where(~UNCANCELLED_VEHICLE_FILTER).scalar_subquery(),
            count_statement.where(Vehicle.hold_reason.is_not(None)).scalar_subquery(),
            count_statement.where(UNPAID_FILTER).scalar_subquery(),
        ),
        build_search_parameters(search),
    )
    cancelled_count, held_count, unpaid_count = result.one()
    return VehicleCounts.from_entity(
        stage_counts,
        total_count=stage_counts.total_count + cancelled_count,
        cancelled_count=cancelled_count,
        held_count=held_count,
        unpaid_count=unpaid_count if user.role in PAYMENT_VIEWER_ROLES else None,
    )
