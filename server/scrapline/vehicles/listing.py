from datetime import datetime
from typing import Any

from sqlalchemy import Row, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES, require_role
from scrapline.core.database import force_custom_plans
from scrapline.core.pagination import fetch_page
from scrapline.leads.queries import LEAD_SUBJECT_COLUMNS
from scrapline.leads.schemas import LeadSubject
from scrapline.models import (
    CURRENT_PICKUP_STATUSES,
    HELD_VEHICLE_FILTER,
    IN_PROCESS_VEHICLE_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    Lead,
    Pickup,
    Stage,
    User,
    Vehicle,
    build_enum_filter,
)
from scrapline.pickups.schemas import PickupTime
from scrapline.vehicles.balance import BALANCE_COLUMNS, UNPAID_FILTER
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import Balance, VehicleListQuery, VehiclePage, VehicleSummary
from scrapline.vehicles.search import build_vehicle_search_filter


def select_vehicle_summaries(now: datetime) -> Select[*tuple[Any, ...]]:
    """Select the columns that `build_vehicle_summary` reads."""
    is_current_pickup = and_(
        Pickup.vehicle_id == Vehicle.id, build_enum_filter(Pickup.status, CURRENT_PICKUP_STATUSES)
    )
    return (
        select(
            Vehicle.id,
            Vehicle.stage,
            Vehicle.stage_entered_at,
            Vehicle.hold_reason,
            Vehicle.cancelled_at,
            Vehicle.cover_media_id,
            Vehicle.is_drop_off,
            build_overdue_filter(now).label("is_overdue"),
            Pickup.scheduled_at,
            Pickup.slot,
            *LEAD_SUBJECT_COLUMNS,
            *BALANCE_COLUMNS,
        )
        .join_from(Vehicle, Lead)
        .outerjoin_from(Vehicle, Pickup, is_current_pickup)
    )


def build_vehicle_summary(row: Row[*tuple[Any, ...]], user: User) -> VehicleSummary:
    return VehicleSummary.from_entity(
        row,
        subject=LeadSubject.model_validate(row),
        balance=Balance.model_validate(row) if user.role in PAYMENT_VIEWER_ROLES else None,
        pickup_time=PickupTime.model_validate(row) if row.scheduled_at else None,
    )


async def list_vehicles(
    session: AsyncSession, query: VehicleListQuery, user: User, now: datetime
) -> VehiclePage:
    statement = select_vehicle_summaries(now)
    if query.search:
        await force_custom_plans(session)
        statement = statement.where(build_vehicle_search_filter(query.search, user))
    if query.stage:
        statement = statement.where(
            build_enum_filter(Vehicle.stage, [query.stage]), UNCANCELLED_VEHICLE_FILTER
        )
    if query.in_process:
        statement = statement.where(IN_PROCESS_VEHICLE_FILTER)
    if query.overdue:
        statement = statement.where(build_overdue_filter(now))
    if query.unpaid:
        require_role(user, PAYMENT_VIEWER_ROLES)
        statement = statement.where(UNPAID_FILTER)
    if query.held:
        statement = statement.where(HELD_VEHICLE_FILTER, UNCANCELLED_VEHICLE_FILTER)
    if query.cancelled:
        statement = statement.where(~UNCANCELLED_VEHICLE_FILTER)

    # A work queue starts with the vehicle that has waited longest; other lists with the latest move.
    is_work_queue = query.overdue or query.unpaid or query.stage not in (None, Stage.CLOSED)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        sort_column=Vehicle.stage_entered_at,
        page_query=query,
        descending=not is_work_queue,
    )
    return VehiclePage(items=[build_vehicle_summary(row, user) for row in rows], next_cursor=next_cursor)
