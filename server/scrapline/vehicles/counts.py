from collections.abc import Iterable
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES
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
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import StageCount, StageCounts, VehicleCounts
from scrapline.vehicles.search import build_vehicle_search_filter

# Closed vehicles accumulate, so counting every match of a common name would grow with the history.
MAX_CLOSED_MATCH_COUNT = 200


def select_in_process_counts(now: datetime) -> Select[*tuple[Any, ...]]:
    return (
        select(
            *(func.count().filter(Vehicle.stage == stage).label(stage) for stage in IN_PROCESS_STAGES),
            func.count().filter(build_overdue_filter(now)).label("overdue"),
        )
        .select_from(Vehicle)
        .where(IN_PROCESS_VEHICLE_FILTER)
    )


def select_count(*conditions: SQLColumnExpression[bool]) -> Select[int]:
    """Return an uncorrelated subquery, which reads only the partial index that matches `conditions`."""
    return select(func.count()).select_from(Vehicle).where(*conditions).correlate(None)


def select_unpaid_total(*conditions: ColumnElement[bool]) -> Select[int | None]:
    """Return an uncorrelated subquery for the paise that are due on the matching unpaid vehicles."""
    total_paise = func.coalesce(func.sum(Vehicle.agreed_price_paise - Vehicle.paid_paise), 0)
    return select(total_paise).where(Vehicle.is_unpaid, *conditions).correlate(None)


def select_all_counts(now: datetime) -> Select[*tuple[Any, ...]]:
    return select_in_process_counts(now).add_columns(
        select(VehicleTotals.closed_count).label(Stage.CLOSED),
        select(VehicleTotals.cancelled_count).label("cancelled"),
        select_count(HELD_VEHICLE_FILTER, UNCANCELLED_VEHICLE_FILTER).label("held"),
        select_count(Vehicle.is_unpaid).label("unpaid"),
        select_unpaid_total().label("unpaid_paise"),
    )


def select_search_counts(search: str, user: User, now: datetime) -> Select[*tuple[Any, ...]]:
    search_filter = build_vehicle_search_filter(search, user)
    closed_matches = (
        select(Vehicle.id)
        .join(Vehicle.lead)
        .where(build_enum_filter(Vehicle.stage, [Stage.CLOSED]), UNCANCELLED_VEHICLE_FILTER)
        # The status follows from the stage, and selects the smaller trigram index.
        .where(build_enum_filter(Lead.status, [LeadStatus.CONVERTED]), search_filter)
        .limit(MAX_CLOSED_MATCH_COUNT)
        .correlate(None)
        .subquery()
    )
    # Few vehicles are held or unpaid, and a join could read every matching lead first.
    lead_matches = (
        select(search_filter).where(Lead.id == Vehicle.lead_id).correlate(Vehicle).scalar_subquery()
    )
    return (
        select_in_process_counts(now)
        .join(Vehicle.lead)
        .where(search_filter)
        .add_columns(
            select(func.count()).select_from(closed_matches).label(Stage.CLOSED),
            select_count(~UNCANCELLED_VEHICLE_FILTER, search_filter).join(Vehicle.lead).label("cancelled"),
            select_count(HELD_VEHICLE_FILTER, UNCANCELLED_VEHICLE_FILTER, lead_matches).label("held"),
            select_count(Vehicle.is_unpaid, lead_matches).label("unpaid"),
            select_unpaid_total(lead_matches).label("unpaid_paise"),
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
    result = await session.execute(select_in_process_counts(now))
    return build_stage_counts(result.mappings().one(), IN_PROCESS_STAGES)


async def count_vehicles(session: AsyncSession, search: str, user: User, now: datetime) -> VehicleCounts:
    result = await session.execute(
        select_search_counts(search, user, now) if search else select_all_counts(now)
    )
    counts = result.mappings().one()
    stage_counts = build_stage_counts(counts, Stage)
    return VehicleCounts.from_entity(
        stage_counts,
        total_count=stage_counts.total_count + counts["cancelled"],
        is_closed_count_partial=bool(search) and counts[Stage.CLOSED] == MAX_CLOSED_MATCH_COUNT,
        cancelled_count=counts["cancelled"],
        held_count=counts["held"],
        unpaid_count=counts["unpaid"] if user.role in PAYMENT_VIEWER_ROLES else None,
        unpaid_paise=counts["unpaid_paise"] if user.role in PAYMENT_VIEWER_ROLES else None,
    )
