"""One day's pickups by agent, and the vehicles that still need one."""

from collections import Counter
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


def build_stop_filter(first_day: date, timezone: ZoneInfo, day_count: int = 1) -> ColumnElement[bool]:
    """Return a filter for the uncancelled pickups of `day_count` days."""
    return and_(
        Pickup.scheduled_at >= get_day_start(first_day, timezone),
        Pickup.scheduled_at < get_day_start(first_day + timedelta(days=day_count), timezone),
        Pickup.status != PickupStatus.CANCELLED,
    )


async def list_board_days(
    session: AsyncSession, day: date, today: date, timezone: ZoneInfo
) -> list[BoardDay]:
    """Return the days around `day`. They are paged from `today`, so that selecting one does not move them."""
    first_day = day - timedelta(days=(day - today).days % DISPLAYED_DAY_COUNT)
    slot_starts = await session.scalars(
        select(Pickup.scheduled_at).where(build_stop_filter(first_day, timezone, DISPLAYED_DAY_COUNT))
    )
    stop_counts = Counter(slot_start.astimezone(timezone).date() for slot_start in slot_starts)
    days = [first_day + timedelta(days=offset) for offset in range(DISPLAYED_DAY_COUNT)]
    return [BoardDay(date=board_day, stop_count=stop_counts[board_day]) for board_day in days]


async def list_board_stops(
    session: AsyncSession, day: date, today: date, timezone: ZoneInfo
) -> list[BoardStop]:
    day_start = get_day_start(day, timezone)
    stop_filter = build_stop_filter(day, timezone)
    if day == today:
        stop_filter |= and_(OPEN_PICKUP_FILTER, Pickup.scheduled_at < day_start)
    rows = await session.execute(
        select(Pickup, Vehicle)
        .join_from(Pickup, Vehicle)
        .where(stop_filter)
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
