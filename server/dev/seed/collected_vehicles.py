"""The vehicles in `collected` and every later stage."""

from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

from dev.seed.context import SeedContext
from dev.seed.conversions import seed_converted_lead
from dev.seed.customers import CustomerProfile
from dev.seed.pickup_history import generate_past_attempt, seed_pickup
from dev.seed.stage_history import seed_advance, seed_rollback, seed_weight_correction
from dev.seed.working_hours import WORKDAY_HOURS, generate_growth_ages
from scrapline.models import Role, Stage
from scrapline.vehicles.stages import PREVIOUS_STAGES, STAGE_DEFINITIONS

CLOSED_VEHICLE_COUNT = 82
# The remainder of `HISTORY_HOURS` holds the lead and the stages of the oldest vehicle.
MAX_CLOSED_AGE_HOURS = 63 * WORKDAY_HOURS
WAITING_AGE_RANGES_HOURS = ((0.5, 5), (5, 13), (13, 22))
REBOOKING_INTERVAL = 20


@dataclass(frozen=True)
class VehicleScenario:
    stage: Stage
    stage_age_hours: float
    has_failed_pickup: bool = False
    has_weight_correction: bool = False
    # The manager rolls this stage back, and staff then enter it again.
    repeated_stage: Stage | None = None


OVERDUE_SCENARIOS = [
    VehicleScenario(Stage.RECEIVED_AT_YARD, 4.2 * WORKDAY_HOURS),
    VehicleScenario(Stage.DEPOLLUTED, 3.5 * WORKDAY_HOURS),
    VehicleScenario(Stage.CERTIFICATE_ISSUED, 6.3 * WORKDAY_HOURS),
]
AMENDED_SCENARIOS = [
    VehicleScenario(Stage.RECEIVED_AT_YARD, 7, has_weight_correction=True, has_failed_pickup=True),
    VehicleScenario(Stage.DISMANTLED, 3, repeated_stage=Stage.DEPOLLUTED),
    VehicleScenario(Stage.CERTIFICATE_ISSUED, 11, repeated_stage=Stage.DOCUMENTS_VERIFIED),
    VehicleScenario(Stage.CLOSED, 30, has_weight_correction=True),
]


def generate_vehicle_scenarios(random: Random) -> Iterator[VehicleScenario]:
    for stage in list(Stage)[1:-1]:
        for age_range in WAITING_AGE_RANGES_HOURS:
            yield VehicleScenario(stage, random.uniform(*age_range))
    yield from OVERDUE_SCENARIOS
    yield from AMENDED_SCENARIOS
    for index, age_hours in enumerate(
        generate_growth_ages(random, CLOSED_VEHICLE_COUNT, MAX_CLOSED_AGE_HOURS)
    ):
        yield VehicleScenario(Stage.CLOSED, age_hours, has_failed_pickup=index % REBOOKING_INTERVAL == 0)


def generate_stage_ages(random: Random, scenario: VehicleScenario) -> dict[Stage, float]:
    """Return the age of each advance up to `scenario.stage`, in process order."""
    stage_ages = {}
    stage, age_hours = scenario.stage, scenario.stage_age_hours
    while stage in PREVIOUS_STAGES:
        stage_ages[stage] = age_hours
        stage = PREVIOUS_STAGES[stage]
        age_hours += random.uniform(1, 10) if stage == Stage.COLLECTED else random.uniform(7, 26)
    return dict(reversed(stage_ages.items()))


async def seed_collected_vehicle(
    context: SeedContext, customer: CustomerProfile, scenario: VehicleScenario
) -> None:
    stage_ages = generate_stage_ages(context.random, scenario)
    attempts = [generate_past_attempt(context, stage_ages[Stage.COLLECTED])]
    if scenario.has_failed_pickup:
        attempts.insert(0, generate_past_attempt(context, attempts[0].booked_age_hours + 1, is_failed=True))

    vehicle = await seed_converted_lead(context, customer, attempts[0].booked_age_hours + 0.05)
    for attempt in attempts:
        await seed_pickup(context, vehicle, attempt)

    for stage, age_hours in stage_ages.items():
        role = STAGE_DEFINITIONS[stage].roles[0]
        user = attempts[-1].agent if role == Role.AGENT else context.choose_user(role)
        if stage == scenario.repeated_stage:
            await seed_advance(context, vehicle, stage, user, age_hours + 4.3)
            await seed_rollback(context, vehicle, stage, age_hours + 2.6)
        await seed_advance(context, vehicle, stage, user, age_hours)
        if stage == Stage.RECEIVED_AT_YARD and scenario.has_weight_correction:
            await seed_weight_correction(context, vehicle, user, age_hours - 0.7)
