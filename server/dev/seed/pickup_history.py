"""Books one pickup attempt and replays its progress."""

from dataclasses import dataclass
from datetime import datetime

from dev.seed.context import SeedContext
from dev.seed.conversions import SeededVehicle
from dev.seed.handovers import INSTRUCTIONS, choose_transport_method
from dev.seed.locations import generate_device_location
from scrapline.models import PickupSlot, Role, User
from scrapline.pickups.booking import book_pickup
from scrapline.pickups.progress import fail_pickup, start_pickup
from scrapline.pickups.schemas import PickupCreate, PickupFailure, PickupStart, SlotSelection
from scrapline.pickups.slots import SLOT_START_TIMES

FAILURE_REASONS = [
    "Customer was not at home",
    "Customer could not find the original RC",
    "Lane was blocked and the tow truck could not get in",
    "Society guard wanted a gate pass",
]


@dataclass(frozen=True)
class PickupAttempt:
    agent: User
    slot_selection: SlotSelection
    booked_age_hours: float
    started_age_hours: float | None = None
    failed_age_hours: float | None = None


def get_nearest_slot(context: SeedContext, time: datetime) -> SlotSelection:
    """Return the slot that contains `time`, or else the nearest slot of the same day."""
    local_time = time.astimezone(context.settings.business_timezone)
    started_slots = [slot for slot, start_time in SLOT_START_TIMES.items() if start_time <= local_time.time()]
    return SlotSelection(
        date=local_time.date(), slot=started_slots[-1] if started_slots else PickupSlot.MORNING
    )


def generate_past_attempt(
    context: SeedContext, arrival_age_hours: float, *, is_failed: bool = False
) -> PickupAttempt:
    # The slot is that of the departure, so some arrivals are after the slot's end.
    started_age_hours = arrival_age_hours + context.random.uniform(0.3, 0.7)
    return PickupAttempt(
        agent=context.choose_user(Role.AGENT),
        slot_selection=get_nearest_slot(context, context.get_time(started_age_hours)),
        booked_age_hours=arrival_age_hours + context.random.uniform(6, 20),
        started_age_hours=started_age_hours,
        failed_age_hours=arrival_age_hours if is_failed else None,
    )


async def seed_pickup(context: SeedContext, vehicle: SeededVehicle, attempt: PickupAttempt) -> None:
    session, settings, agent = context.session, context.settings, attempt.agent
    transport_method = choose_transport_method(vehicle.lead.car)
    booking = PickupCreate(
        id=context.generate_id(),
        vehicle_id=vehicle.id,
        agent_id=agent.id,
        date=attempt.slot_selection.date,
        slot=attempt.slot_selection.slot,
        locality_id=vehicle.lead.customer.locality.id,
        street=vehicle.lead.customer.street,
        instructions=INSTRUCTIONS[transport_method],
        transport_method=transport_method,
    )
    async with context.simulate_request(attempt.booked_age_hours) as now:
        await book_pickup(session, booking, user=vehicle.lead.owner, settings=settings, now=now)

    if attempt.started_age_hours is not None:
        location = generate_device_location(context.random, settings.yard_latitude, settings.yard_longitude)
        start = PickupStart(id=context.generate_id(), location=location)
        async with context.simulate_request(attempt.started_age_hours) as now:
            await start_pickup(session, pickup_id=booking.id, pickup_start=start, user=agent, now=now)

    if attempt.failed_age_hours is not None:
        failure = PickupFailure(id=context.generate_id(), reason=context.random.choice(FAILURE_REASONS))
        async with context.simulate_request(attempt.failed_age_hours) as now:
            await fail_pickup(
                session, pickup_id=booking.id, failure=failure, user=agent, settings=settings, now=now
            )
