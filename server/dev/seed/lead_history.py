"""Creates one lead and replays its script."""

from dataclasses import dataclass
from uuid import UUID

from dev.seed.cars import Car, generate_car
from dev.seed.context import SeedContext
from dev.seed.customers import CustomerProfile
from dev.seed.lead_scripts import LeadScript, ScriptStep
from scrapline.leads.interaction_schemas import InteractionCreate
from scrapline.leads.interactions import log_interaction
from scrapline.leads.schemas import LeadCreate, LeadStatusUpdate
from scrapline.leads.service import create_lead
from scrapline.leads.status import change_lead_status
from scrapline.models import LeadSource, User, VehicleCategory

MISSING_REGISTRATION_SHARE = 0.07
SOURCE_WEIGHTS = {
    LeadSource.CALL: 38,
    LeadSource.WEBSITE: 27,
    LeadSource.REFERRAL: 18,
    LeadSource.WALK_IN: 12,
    LeadSource.OTHER: 5,
}
LEAD_NOTES = [
    "",
    "",
    "Has not started in two years. Needs the tow truck.",
    "Parked in the society basement, low roof.",
    "Buying a new car and wants the certificate for the discount.",
    "Got a notice that the car is over the age limit.",
    "Water got into the engine last monsoon.",
    "Narrow lane. Send the small truck.",
    "Prefers to speak in Hindi.",
]


@dataclass(frozen=True)
class LeadScenario:
    script: LeadScript
    owner: User
    created_age_hours: float
    last_action_age_hours: float
    # Applies to the script's last step. Negative for a callback after `now`.
    callback_age_hours: float | None = None


@dataclass(frozen=True)
class SeededLead:
    id: UUID
    owner: User
    customer: CustomerProfile
    car: Car


def build_lead_create(context: SeedContext, lead: SeededLead, script: LeadScript) -> LeadCreate:
    has_registration = context.random.random() > MISSING_REGISTRATION_SHARE
    return LeadCreate(
        id=lead.id,
        customer_name=lead.customer.name,
        phone=lead.customer.phone,
        source=context.random.choices(list(SOURCE_WEIGHTS), list(SOURCE_WEIGHTS.values()))[0],
        registration_number=lead.car.registration_number if has_registration else "",
        category=VehicleCategory.CAR,
        make=lead.car.model.make,
        model=lead.car.model.name,
        year=lead.car.year,
        fuel=lead.car.fuel,
        address=f"{lead.customer.street}, {lead.customer.locality.label}",
        notes=context.random.choice(LEAD_NOTES),
        quoted_price_paise=lead.car.price_rupees * 100 if script.has_quote else None,
    )


async def seed_interaction(
    context: SeedContext,
    lead: SeededLead,
    step: ScriptStep,
    age_hours: float,
    callback_age_hours: float | None,
) -> None:
    interaction = InteractionCreate(
        id=context.generate_id(),
        type=step.type,
        outcome=step.outcome,
        note=step.note.format(quote=f"₹{lead.car.price_rupees:,}"),
        callback_at=None if callback_age_hours is None else context.get_rounded_time(callback_age_hours),
    )
    async with context.simulate_request(age_hours) as now:
        await log_interaction(
            context.session, lead_id=lead.id, interaction_create=interaction, user=lead.owner, now=now
        )


def generate_step_ages(context: SeedContext, scenario: LeadScenario) -> list[float]:
    """The first step follows the creation within an hour, and the last is at `last_action_age_hours`."""
    step_count = len(scenario.script.steps)
    last_age = scenario.last_action_age_hours
    if step_count < 2:
        return [last_age] * step_count
    first_age = scenario.created_age_hours - context.random.uniform(0.1, 1)
    interval = (first_age - last_age) / (step_count - 1)
    middle_ages = [
        first_age - interval * (index + context.random.uniform(-0.3, 0.3))
        for index in range(1, step_count - 1)
    ]
    return [first_age, *middle_ages, last_age]


async def seed_lead(context: SeedContext, customer: CustomerProfile, scenario: LeadScenario) -> SeededLead:
    lead = SeededLead(context.generate_id(), scenario.owner, customer, generate_car(context.random))
    lead_create = build_lead_create(context, lead, scenario.script)
    async with context.simulate_request(scenario.created_age_hours) as now:
        await create_lead(context.session, lead_create, user=lead.owner, settings=context.settings, now=now)

    script = scenario.script
    for step, age_hours in zip(script.steps, generate_step_ages(context, scenario), strict=True):
        callback_age_hours = scenario.callback_age_hours if step is script.steps[-1] else None
        await seed_interaction(context, lead, step, age_hours, callback_age_hours)

    if script.final_status:
        update = LeadStatusUpdate(
            id=context.generate_id(), status=script.final_status, lost_reason=script.lost_reason
        )
        async with context.simulate_request(scenario.last_action_age_hours - 1 / 60) as now:
            await change_lead_status(
                context.session, lead_id=lead.id, status_update=update, user=lead.owner, now=now
            )
    return lead
