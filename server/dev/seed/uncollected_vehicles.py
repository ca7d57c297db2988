"""The vehicles in `pickup_scheduled`: booked, en route, failed and not booked."""

from collections.abc import Iterator
from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.conversions import seed_converted_lead
from dev.seed.customers import CustomerProfile
from dev.seed.pickup_history import PickupAttempt, generate_past_attempt, get_nearest_slot, seed_pickup
from dev.seed.working_hours import WORKDAY_HOURS
from scrapline.models import PickupSlot, Role
from scrapline.pickups.schemas import SlotSelection
from scrapline.vehicles.drop_offs import arrange_drop_off
from scrapline.vehicles.schemas import DropOffCreate

UNBOOKED_VEHICLE_AGES_HOURS = (0.7, 5)


def generate_pending_attempts(context: SeedContext) -> Iterator[PickupAttempt]:
    current_slot = get_nearest_slot(context, context.now)
    tomorrow = current_slot.date + timedelta(days=1)
    for agent_index, agent in enumerate(context.get_users(Role.AGENT)):
        slot_selections = [
            current_slot,
            SlotSelection(date=current_slot.date, slot=PickupSlot.EVENING),
            SlotSelection(date=tomorrow, slot=context.random.choice(list(PickupSlot))),
        ]
        for slot_index, slot_selection in enumerate(slot_selections):
            # Booking precedes today, because today's slots may have ended by `now`.
            booked_age_hours = context.random.uniform(1.1, 2.5) * WORKDAY_HOURS
            is_en_route = agent_index == slot_index == 0
            yield PickupAttempt(
                agent, slot_selection, booked_age_hours, started_age_hours=0.2 if is_en_route else None
            )
    yield generate_past_attempt(context, arrival_age_hours=1.5, is_failed=True)


async def seed_uncollected_vehicles(context: SeedContext, customers: Iterator[CustomerProfile]) -> None:
    for attempt in generate_pending_attempts(context):
        vehicle = await seed_converted_lead(context, next(customers), attempt.booked_age_hours + 0.05)
        await seed_pickup(context, vehicle, attempt)
    for age_hours in UNBOOKED_VEHICLE_AGES_HOURS:
        await seed_converted_lead(context, next(customers), age_hours)


async def seed_drop_off(context: SeedContext, customer: CustomerProfile) -> None:
    vehicle = await seed_converted_lead(context, customer, age_hours=3)
    drop_off = DropOffCreate(id=context.generate_id())
    async with context.simulate_request(age_hours=2.9) as now:
        await arrange_drop_off(
            context.session, vehicle_id=vehicle.id, drop_off=drop_off, user=vehicle.lead.owner, now=now
        )
