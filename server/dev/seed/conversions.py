from dataclasses import dataclass
from uuid import UUID

from dev.seed.context import SeedContext
from dev.seed.customers import CustomerProfile
from dev.seed.lead_history import LeadScenario, SeededLead, seed_lead
from dev.seed.lead_scripts import CONVERTED_SCRIPTS
from dev.seed.working_hours import WORKDAY_HOURS
from scrapline.models import Role
from scrapline.workflows.convert_lead import LeadConversion, convert_lead


@dataclass(frozen=True)
class SeededVehicle:
    id: UUID
    lead: SeededLead


async def seed_converted_lead(
    context: SeedContext, customer: CustomerProfile, age_hours: float
) -> SeededVehicle:
    scenario = LeadScenario(
        script=context.random.choice(CONVERTED_SCRIPTS),
        owner=context.choose_user(Role.TELECALLER),
        created_age_hours=age_hours + context.random.uniform(3, 6 * WORKDAY_HOURS),
        last_action_age_hours=age_hours + context.random.uniform(0.1, 0.5),
    )
    lead = await seed_lead(context, customer, scenario)
    conversion = LeadConversion(registration_number=lead.car.registration_number)
    async with context.simulate_request(age_hours) as now:
        vehicle = await convert_lead(
            context.session,
            lead_id=lead.id,
            conversion=conversion,
            user=lead.owner,
            settings=context.settings,
            now=now,
        )
    return SeededVehicle(vehicle.id, lead)
