"""The figures of the current day that Home shows to the office, and an agent's finished stops."""

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.compliance.listing import build_incomplete_filter
from scrapline.compliance.schemas import MissingRecordsRange
from scrapline.home.schemas import DayFigures, FinishedPickup, PickupProgress
from scrapline.home.section import SectionContext
from scrapline.models import (
    HELD_VEHICLE_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    Lead,
    Pickup,
    PickupStatus,
    Vehicle,
)
from scrapline.pickups.access import can_open_pickup
from scrapline.pickups.board import UNBOOKED_VEHICLE_FILTER, build_board_filter
from scrapline.vehicles.counts import select_count, select_unpaid_total
from scrapline.vehicles.overdue import build_overdue_filter


async def get_pickup_progress(session: AsyncSession, context: SectionContext) -> PickupProgress:
    result = await session.execute(
        select(
            *(func.count().filter(Pickup.status == status).label(status) for status in PickupStatus),
            select_count(UNBOOKED_VEHICLE_FILTER).label("unbooked"),
        )
        .select_from(Pickup)
        .where(build_board_filter(context.today, context.today, context.timezone))
    )
    return PickupProgress.model_validate(result.one())


async def get_day_figures(session: AsyncSession, context: SectionContext) -> DayFigures:
    day_start, day_end = context.day_start, context.day_end
    is_new_lead = and_(Lead.created_at >= day_start, Lead.created_at < day_end)
    is_received = and_(Vehicle.yard_received_at >= day_start, Vehicle.yard_received_at < day_end)
    is_incomplete = build_incomplete_filter(MissingRecordsRange(), context.timezone, context.now)
    result = await session.execute(
        select(
            select(func.count()).select_from(Lead).where(is_new_lead).label("new_lead_count"),
            select(func.coalesce(func.sum(Vehicle.weight_kg), 0))
            .where(is_received, UNCANCELLED_VEHICLE_FILTER)
            .label("received_weight_kg"),
            select_unpaid_total().label("unpaid_paise"),
            select_count(build_overdue_filter(context.now)).label("overdue_vehicle_count"),
            select_count(HELD_VEHICLE_FILTER, UNCANCELLED_VEHICLE_FILTER).label("held_vehicle_count"),
            select_count(is_incomplete).label("incomplete_vehicle_count"),
        )
    )
    return DayFigures.model_validate(result.one())


async def list_finished_pickups(session: AsyncSession, context: SectionContext) -> list[FinishedPickup]:
    """Return the pickups that the agent collected, or could not collect, today."""
    rows = await session.execute(
        select(Pickup, Lead)
        .join_from(Pickup, Vehicle)
        .join_from(Vehicle, Lead)
        .where(
            Pickup.agent_id == context.user.id,
            Pickup.finished_at >= context.day_start,
            Pickup.status != PickupStatus.CANCELLED,
        )
        .order_by(Pickup.finished_at)
    )
    return [
        FinishedPickup.from_entity(pickup, subject=lead, can_open=can_open_pickup(context.user, pickup))
        for pickup, lead in rows
    ]
