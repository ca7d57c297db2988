"""One day's pickups by agent, and the vehicles that still need one."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.leads.papers import get_papers_warning
from scrapline.models import (
    HELD_VEHICLE_FILTER,
    OPEN_PICKUP_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    Pickup,
    PickupSlot,
    PickupStatus,
    Role,
    Stage,
    User,
    Vehicle,
    build_enum_filter,
)
from scrapline.pickups.board_schemas import BoardAgent, BoardDay, BoardStop, PickupBoard, UnbookedVehicle
from scrapline.pickups.slots import SLOT_DURATION, get_day_start, get_slot_start

DISPLAYED_DAY_COUNT = 5
MAX_UNBOOKED_VEHICLE_COUNT = 100

UNBOOKED_VEHICLE_FILTER = and_(
    build_enum_filter(Vehicle.stage, [Stage.PICKUP_SCHEDULED]),
    UNCANCELLED_VEHICLE_FILTER,
    ~HELD_VEHICLE_FILTER,
    ~Vehicle.is_drop_off,
    ~Vehicle.pickups.any(OPEN_PICKUP_FILTER),
)


def build_board_filter(day: date, today: date, timezone: ZoneInfo) -> ColumnElement[bool]:
    """Return a filter for the uncancelled pickups of `day`. Today also has the open ones of earlier days."""
    day_start = get_day_start(day, timezone)
    is_scheduled = and_(
        Pickup.scheduled_at >= day_start,
        Pickup.scheduled_at < get_day_start(day + timedelta(days=1), timezone),
        Pickup.status != PickupStatus.CANCELLED,
    )
    is_late = and_(OPEN_PICKUP_FILTER, Pickup.scheduled_at < day_start)
    return or_(is_scheduled, is_late) if day == today else is_scheduled


async def list_board_days(
    session: AsyncSession, day: date, today: date, timezone: ZoneInfo
) -> list[BoardDay]:
    """Return the days around `day`. They are paged from `today`, so that selecting one does not move them."""
    first_day = day - timedelta(days=(day - today).days % DISPLAYED_DAY_COUNT)
    days = [first_day + timedelta(days=offset) for offset in range(DISPLAYED_DAY_COUNT)]
    day_filters = [build_board_filter(board_day, today, timezone) for board_day in days]
    result = await session.execute(
        select(*(func.count().filter(day_filter) for day_filter in day_filters)).where(or_(*day_filters))
    )
    return [
        BoardDay(date=board_day, stop_count=stop_count)
        for board_day, stop_count in zip(days, result.one(), strict=True)
    ]


async def list_board_stops(
    session: AsyncSession, day: date, today: date, timezone: ZoneInfo
) -> list[BoardStop]:
    day_start = get_day_start(day, timezone)
    rows = await session.execute(
        select(Pickup, Vehicle)
        .join_from(Pickup, Vehicle)
        .where(build_board_filter(day, today, timezone))
        .options(joinedload(Pickup.locality), joinedload(Vehicle.lead))
        .order_by(Pickup.scheduled_at, Pickup.created_at, Pickup.id)
    )
    return [
        BoardStop.from_entity(
            pickup,
            subject=vehicle.lead,
            papers_warning=get_papers_warning(vehicle.lead),
            hold_reason=vehicle.hold_reason,
            is_late=pickup.scheduled_at < day_start,
        )
        for pickup, vehicle in rows
    ]


async def list_board_agents(session: AsyncSession, stops: list[BoardStop]) -> list[BoardAgent]:
    is_bookable = and_(User.role == Role.AGENT, User.active)
    agents = await session.execute(
        select(User.id, User.name, is_bookable.label("is_bookable"))
        .where(or_(is_bookable, User.id.in_({stop.agent_id for stop in stops})))
        .order_by(User.name, User.id)
    )
    return [
        BoardAgent.from_entity(agent, stops=[stop for stop in stops if stop.agent_id == agent.id])
        for agent in agents
    ]


async def list_unbooked_vehicles(session: AsyncSession) -> tuple[list[UnbookedVehicle], int]:
    """Return the unbooked vehicles that have waited longest, and the number of all unbooked vehicles."""
    result = await session.execute(
        select(Vehicle, Vehicle.pickups.any(), func.count().over().label("total_count"))
        .where(UNBOOKED_VEHICLE_FILTER)
        .options(joinedload(Vehicle.lead))
        .order_by(Vehicle.stage_entered_at, Vehicle.id)
        .limit(MAX_UNBOOKED_VEHICLE_COUNT)
    )
    rows = result.all()
    vehicles = [
        UnbookedVehicle.from_entity(
            vehicle,
            subject=vehicle.lead,
            papers_warning=get_papers_warning(vehicle.lead),
            address=vehicle.lead.address,
            has_failed_pickup=has_pickup,
        )
        for vehicle, has_pickup, _total_count in rows
    ]
    return vehicles, rows[0].total_count if rows else 0


async def get_pickup_board(
    session: AsyncSession, day: date, *, timezone: ZoneInfo, now: datetime
) -> PickupBoard:
    today = now.astimezone(timezone).date()
    unbooked_vehicles, unbooked_count = await list_unbooked_vehicles(session)
    return PickupBoard(
        date=day,
        days=await list_board_days(session, day, today, timezone),
        bookable_slots=[
            slot for slot in PickupSlot if get_slot_start(day, slot, timezone) + SLOT_DURATION > now
        ],
        agents=await list_board_agents(session, await list_board_stops(session, day, today, timezone)),
        unbooked_count=unbooked_count,
        unbooked_vehicles=unbooked_vehicles,
    )
