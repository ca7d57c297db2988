from datetime import datetime
from typing import Any

from sqlalchemy import Row, Select, and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES, require_role
from scrapline.core.pagination import fetch_page
from scrapline.leads.queries import LEAD_SUBJECT_COLUMNS
from scrapline.leads.schemas import LeadSubject
from scrapline.models import (
    CURRENT_PICKUP_STATUSES,
    HELD_VEHICLE_FILTER,
    IN_PROCESS_VEHICLE_FILTER,
    OPEN_PICKUP_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    Lead,
    Locality,
    Pickup,
    Role,
    Stage,
    User,
    Vehicle,
    build_enum_filter,
)
from scrapline.models.locality import get_area_name
from scrapline.pickups.access import CUSTOMER_CONTACT_ROLES
from scrapline.pickups.schemas import PickupTime
from scrapline.vehicles.balance import BALANCE_COLUMNS
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import (
    Balance,
    PickupAssignment,
    VehicleListQuery,
    VehiclePage,
    VehicleSummary,
)
from scrapline.vehicles.search import build_vehicle_search_filter


def select_vehicle_summaries(now: datetime) -> Select[*tuple[Any, ...]]:
    """Select the columns that `build_vehicle_summary` reads."""
    is_current_pickup = and_(
        Pickup.vehicle_id == Vehicle.id, build_enum_filter(Pickup.status, CURRENT_PICKUP_STATUSES)
    )
    agent_name = select(User.name).where(User.id == Pickup.agent_id).scalar_subquery()
    locality_label = select(Locality.label).where(Locality.id == Pickup.locality_id).scalar_subquery()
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
            Pickup.agent_id,
            case((OPEN_PICKUP_FILTER, agent_name)).label("agent_name"),
            case((OPEN_PICKUP_FILTER, locality_label)).label("locality_label"),
            *LEAD_SUBJECT_COLUMNS,
            *BALANCE_COLUMNS,
        )
        .join_from(Vehicle, Lead)
        .outerjoin_from(Vehicle, Pickup, is_current_pickup)
    )


def build_pickup_assignment(row: Row[*tuple[Any, ...]], user: User) -> PickupAssignment | None:
    if row.agent_name is None:
        return None
    can_view_area = user.role in CUSTOMER_CONTACT_ROLES or (
        user.role == Role.AGENT and user.id == row.agent_id
    )
    area = get_area_name(row.locality_label) if can_view_area else None
    return PickupAssignment(agent_name=row.agent_name, area=area)


def build_vehicle_summary(row: Row[*tuple[Any, ...]], user: User) -> VehicleSummary:
    return VehicleSummary.from_entity(
        row,
        subject=LeadSubject.model_validate(row),
        balance=Balance.model_validate(row) if user.role in PAYMENT_VIEWER_ROLES else None,
        pickup_time=PickupTime.model_validate(row) if row.scheduled_at else None,
        pickup_assignment=build_pickup_assignment(row, user),
    )


async def list_vehicles(
    session: AsyncSession, query: VehicleListQuery, user: User, now: datetime
) -> VehiclePage:
    statement = select_vehicle_summaries(now)
    if query.search:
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
        statement = statement.where(Vehicle.is_unpaid)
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
