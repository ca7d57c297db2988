from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES, require_role
from scrapline.core.database import force_custom_plans
from scrapline.core.pagination import fetch_page
from scrapline.leads.schemas import LeadSubject
from scrapline.leads.search import NAME_OR_REGISTRATION_FILTER, build_search_parameters
from scrapline.models import (
    CURRENT_PICKUP_STATUSES,
    HELD_VEHICLE_FILTER,
    IN_PROCESS_VEHICLE_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    Lead,
    Pickup,
    Role,
    Stage,
    User,
    Vehicle,
    build_enum_filter,
)
from scrapline.pickups.schemas import PickupTime
from scrapline.statements import NOW, SchemaBundle, cache_statement
from scrapline.vehicles.balance import BALANCE, UNPAID_FILTER
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import VehicleListQuery, VehiclePage, VehicleSummary

IS_CURRENT_PICKUP = and_(
    Pickup.vehicle_id == Vehicle.id, build_enum_filter(Pickup.status, CURRENT_PICKUP_STATUSES)
)
FILTERS_BY_QUERY_FIELD = {
    # Phones are not searched, because some roles may not see them.
    "search": NAME_OR_REGISTRATION_FILTER,
    "in_process": IN_PROCESS_VEHICLE_FILTER,
    "overdue": build_overdue_filter(NOW),
    "unpaid": UNPAID_FILTER,
    "held": HELD_VEHICLE_FILTER,
    "cancelled": ~UNCANCELLED_VEHICLE_FILTER,
}


def select_vehicle_summaries(role: Role) -> Select[VehicleSummary]:
    summary = SchemaBundle(
        VehicleSummary,
        Vehicle,
        subject=SchemaBundle(LeadSubject, Lead),
        is_overdue=build_overdue_filter(NOW),
        balance=BALANCE if role in PAYMENT_VIEWER_ROLES else null(),
        pickup_time=SchemaBundle(PickupTime, Pickup),
    )
    return select(summary).join_from(Vehicle, Lead).outerjoin_from(Vehicle, Pickup, IS_CURRENT_PICKUP)


@cache_statement
def build_list_statement(
    role: Role, stage: Stage | None, *filters: ColumnElement[bool]
) -> Select[VehicleSummary]:
    statement = select_vehicle_summaries(role).where(*filters)
    if stage:
        statement = statement.where(build_enum_filter(Vehicle.stage, [stage]), UNCANCELLED_VEHICLE_FILTER)
    return statement


async def list_vehicles(
    session: AsyncSession, query: VehicleListQuery, user: User, now: datetime
) -> VehiclePage:
    if query.unpaid:
        require_role(user, PAYMENT_VIEWER_ROLES)
    if query.search:
        await force_custom_plans(session)
    filters = [
        condition for field_name, condition in FILTERS_BY_QUERY_FIELD.items() if getattr(query, field_name)
    ]
    # A work queue starts with the vehicle that has waited longest; other lists with the latest move.
    is_work_queue = query.overdue or query.unpaid or query.stage not in (None, Stage.CLOSED)
    vehicles, next_cursor = await fetch_page(
        session,
        build_list_statement(user.role, query.stage, *filters),
        {"now": now, **build_search_parameters(query.search)},
        sort_column=Vehicle.stage_entered_at,
        page_query=query,
        descending=not is_work_queue,
        reuse_plan=True,
    )
    return VehiclePage(items=vehicles, next_cursor=next_cursor)
