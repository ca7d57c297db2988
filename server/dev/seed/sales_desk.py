"""Rates, and a fleet owner whose three vehicles share one call."""

from dev.seed.cars import RUPEES_PER_KG
from dev.seed.context import SeedContext
from scrapline.core.schemas import PAISE_PER_RUPEE
from scrapline.leads.interaction_schemas import InteractionCreate
from scrapline.leads.interactions import log_interaction
from scrapline.leads.schemas import LeadCreate
from scrapline.leads.service import create_lead
from scrapline.models import Fuel, InteractionType, LeadSource, MessageKind, Outcome, Role, VehicleCategory
from scrapline.pricing.rates import save_rate

RUPEES_PER_KG_BY_CATEGORY = {
    VehicleCategory.TWO_WHEELER: 30,
    VehicleCategory.THREE_WHEELER: 27,
    VehicleCategory.CAR: RUPEES_PER_KG,
    VehicleCategory.LIGHT_GOODS: 28,
}
# Each tuple is a make, a model, a registration and a quote in rupees.
FLEET_VEHICLES = [
    ("Tata", "Ace", "DL 1L K 4417", 22_400),
    ("Tata", "Ace", "DL 1L K 4418", 22_400),
    ("Mahindra", "Maxximo", "DL 1L M 9052", 26_600),
]


async def seed_rates(context: SeedContext) -> None:
    manager = context.get_users(Role.MANAGER)[0]
    for category, rupees_per_kg in RUPEES_PER_KG_BY_CATEGORY.items():
        async with context.simulate_request(30) as now:
            await save_rate(context.session, category, rupees_per_kg * PAISE_PER_RUPEE, user=manager, now=now)


async def seed_fleet_owner(context: SeedContext) -> None:
    owner = context.get_users(Role.TELECALLER)[0]
    lead_creates = [
        LeadCreate(
            id=context.generate_id(),
            customer_name="Baljeet Singh Gill",
            phone="98104 55120",
            second_phone="99583 20417",
            source=LeadSource.REFERRAL,
            category=VehicleCategory.LIGHT_GOODS,
            registration_number=registration_number,
            make=make,
            model=model,
            year=2011,
            fuel=Fuel.DIESEL,
            address="Gill Tempo Service, Naraina Industrial Area, Delhi 110028",
            quoted_price_paise=quote_rupees * PAISE_PER_RUPEE,
        )
        for make, model, registration_number, quote_rupees in FLEET_VEHICLES
    ]
    for lead_create in lead_creates:
        async with context.simulate_request(6) as now:
            await create_lead(context.session, lead_create, user=owner, settings=context.settings, now=now)

    call = InteractionCreate(
        id=context.generate_id(),
        type=InteractionType.CALL,
        outcome=Outcome.REACHED,
        note="Wants all three collected on one day.",
        covers_other_leads=True,
    )
    message = InteractionCreate(
        id=context.generate_id(), type=InteractionType.MESSAGE, message_kind=MessageKind.QUOTE
    )
    for interaction, age_hours in ((call, 5.5), (message, 5.4)):
        async with context.simulate_request(age_hours) as now:
            await log_interaction(
                context.session,
                lead_id=lead_creates[0].id,
                interaction_create=interaction,
                user=owner,
                now=now,
            )
