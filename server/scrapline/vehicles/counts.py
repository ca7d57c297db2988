from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import ColumnElement, RowMapping, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES
from scrapline.core.database import force_custom_plans
from scrapline.leads.search import NAME_OR_REGISTRATION_FILTER, build_search_parameters
from scrapline.models import (
    HELD_VEHICLE_FILTER,
    IN_PROCESS_STAGES,
    IN_PROCESS_VEHICLE_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    Lead,
    LeadStatus,
    Stage,
    User,
    Vehicle,
    VehicleTotals,
    build_enum_filter,
)
from scrapline.statements import NOW
from scrapline.vehicles.balance import UNPAID_FILTER
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import StageCount, StageCounts, VehicleCounts

IN_PROCESS_COUNTS_STATEMENT = (
    select(
        *(func.count().filter(Vehicle.stage == stage).label(stage) for stage in IN_PROCESS_STAGES),
        func.count().filter(build_overdue_filter(NOW)).label("overdue"),
    )
    .select_from(Vehicle)
    .where(IN_PROCESS_VEHICLE_FILTER)
)


def build_count_statement(condition: ColumnElement[bool]) -> Select[int]:
    return select(func.count()).select_from(Vehicle).where(condition).correlate(None)


# Each count is a separate subquery, so that it reads only its partial index.
CANCELLED_COUNT = build_count_statement(~UNCANCELLED_VEHICLE_FILTER)
HELD_COUNT = build_count_statement(HELD_VEHICLE_FILTER)
UNPAID_COUNT = build_count_statement(UNPAID_FILTER)
COUNTS_STATEMENT = IN_PROCESS_COUNTS_STATEMENT.add_columns(
    select(VehicleTotals.closed_count).label(Stage.CLOSED),
    select(VehicleTotals.cancelled_count).label("cancelled"),
    HELD_COUNT.label("held"),
    UNPAID_COUNT.label("unpaid"),
)

# A lead is converted if and only if it has an uncancelled vehicle, so this count needs no join.
MATCHING_UNCANCELLED_COUNT = (
    select(func.count())
    .where(build_enum_filter(Lead.status, [LeadStatus.CONVERTED]), NAME_OR_REGISTRATION_FILTER)
    .correlate(None)
    .scalar_subquery()
)
# PostgreSQL estimates that a third of all vehicles are unpaid, so a join would read every matching lead.
LEAD_MATCHES = (
    select(NAME_OR_REGISTRATION_FILTER).where(Lead.id == Vehicle.lead_id).correlate(Vehicle).scalar_subquery()
)
SEARCH_COUNTS_STATEMENT = (
    IN_PROCESS_COUNTS_STATEMENT.join(Vehicle.lead)
    .where(NAME_OR_REGISTRATION_FILTER)
    .add_columns(
        (MATCHING_UNCANCELLED_COUNT - func.count()).label(Stage.CLOSED),
        CANCELLED_COUNT.join(Vehicle.lead).where(NAME_OR_REGISTRATION_FILTER).label("cancelled"),
        HELD_COUNT.where(LEAD_MATCHES).label("held"),
        UNPAID_COUNT.where(LEAD_MATCHES).label("unpaid"),
    )
)


def build_stage_counts(counts: RowMapping, stages: Iterable[Stage]) -> StageCounts:
    stage_counts = [StageCount(stage=stage, vehicle_count=counts[stage]) for stage in stages]
    return StageCounts(
        total_count=sum(stage_count.vehicle_count for stage_count in stage_counts),
        overdue_count=counts["overdue"],
        stages=stage_counts,
    )


async def count_vehicles_in_process(session: AsyncSession, now: datetime) -> StageCounts:
    result = await session.execute(IN_PROCESS_COUNTS_STATEMENT, {"now": now})
    return build_stage_counts(result.mappings().one(), IN_PROCESS_STAGES)


async def count_vehicles(session: AsyncSession, search: str, user: User, now: datetime) -> VehicleCounts:
    if search:
        await force_custom_plans(session)
    result = await session.execute(
        SEARCH_COUNTS_STATEMENT if search else COUNTS_STATEMENT,
        {"now": now, **build_search_parameters(search)},
    )
    counts = result.mappings().one()
    stage_counts = build_stage_counts(counts, Stage)
    return VehicleCounts.from_entity(
        stage_counts,
        total_count=stage_counts.total_count + counts["cancelled"],
        cancelled_count=counts["cancelled"],
        held_count=counts["held"],
        unpaid_count=counts["unpaid"] if user.role in PAYMENT_VIEWER_ROLES else None,
    )
