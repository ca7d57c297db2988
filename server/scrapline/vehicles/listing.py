from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from scrapline.auth.access import PAYMENT_VIEWER_ROLES, require_role
from scrapline.database import force_custom_plans
from scrapline.leads.search import build_name_or_registration_filter
from scrapline.models import IN_PROCESS_STAGES, UNCANCELLED_VEHICLE_FILTER, Stage, User, Vehicle
from scrapline.pagination import fetch_page
from scrapline.vehicles.balance import UNPAID_FILTER, build_balance
from scrapline.vehicles.overdue import build_overdue_filter, is_overdue
from scrapline.vehicles.schemas import (
    VehicleListQuery,
    VehiclePage,
    VehicleSummary,
)


def build_vehicle_summary(vehicle: Vehicle, user: User, now: datetime) -> VehicleSummary:
    return VehicleSummary.from_entity(
        vehicle,
        subject=vehicle.lead,
        is_overdue=is_overdue(vehicle, now),
        pickup_time=vehicle.current_pickup,
        balance=build_balance(vehicle) if user.role in PAYMENT_VIEWER_ROLES else None,
    )


async def list_vehicles(
    session: AsyncSession, query: VehicleListQuery, user: User, now: datetime
) -> VehiclePage:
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
    if query.stage or query.in_process:
        statement = statement.where(UNCANCELLED_VEHICLE_FILTER)
    if query.unpaid:
        require_role(user, PAYMENT_VIEWER_ROLES)
        statement = statement.where(UNPAID_FILTER)
    if query.held:
        statement = statement.where(Vehicle.hold_reason.is_not(None))
    if query.cancelled:
        statement = statement.where(~UNCANCELLED_VEHICLE_FILTER)

    # A work queue starts with the vehicle that has waited longest; other lists with the latest move.
    is_work_queue = query.overdue or query.unpaid or query.stage not in (None, Stage.CLOSED)
    vehicles, next_cursor = await fetch_page(
        session,
        statement,
        sort_column=Vehicle.stage_entered_at,
        page_query=query,
        descending=not is_work_queue,
    )
    items = [build_vehicle_summary(vehicle, user, now) for vehicle in vehicles]
    return VehiclePage(items=items, next_cursor=next_cursor)
