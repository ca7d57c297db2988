"""Twelve weeks of demo data, written through the service functions at simulated times."""

from datetime import datetime
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import create_accounts
from dev.seed.collected_vehicles import generate_vehicle_scenarios, seed_collected_vehicle
from dev.seed.context import SeedContext
from dev.seed.customers import generate_customers
from dev.seed.inbox import seed_due_follow_ups, seed_inbox_state
from dev.seed.lead_history import seed_lead
from dev.seed.lead_scenarios import generate_lost_lead_scenarios, generate_open_lead_scenarios
from dev.seed.locations import list_nearest_localities
from dev.seed.materials import seed_materials
from dev.seed.media import store_sample_files
from dev.seed.orders import seed_orders
from dev.seed.sales_desk import seed_fleet_owner, seed_rates
from dev.seed.saved_reports import seed_saved_reports
from dev.seed.task_history import seed_task_history
from dev.seed.uncollected_vehicles import seed_drop_off, seed_uncollected_vehicles
from dev.seed.unfinished_tasks import seed_unfinished_tasks
from dev.seed.vehicle_files import seed_vehicle_files
from scrapline.config import Settings

RANDOM_SEED = 1


async def seed_demo_data(session: AsyncSession, *, settings: Settings, now: datetime) -> None:
    context = SeedContext(
        session=session,
        settings=settings,
        now=now,
        random=Random(RANDOM_SEED),
        users=await create_accounts(session),
        localities=await list_nearest_localities(session, settings),
        sample_files=await store_sample_files(settings.media_directory),
    )
    customers = generate_customers(context.random, context.localities)

    for lead_scenario in generate_open_lead_scenarios(context):
        await seed_lead(context, next(customers), lead_scenario)
    await seed_uncollected_vehicles(context, customers)
    for vehicle_scenario in generate_vehicle_scenarios(context.random):
        await seed_collected_vehicle(context, next(customers), vehicle_scenario)
    for lead_scenario in generate_lost_lead_scenarios(context):
        await seed_lead(context, next(customers), lead_scenario)
    await seed_saved_reports(context)
    await seed_task_history(context)
    await seed_unfinished_tasks(context)
    await seed_orders(context, customers)
    await seed_rates(context)
    await seed_fleet_owner(context)
    await seed_vehicle_files(context)
    await seed_materials(context)
    await seed_drop_off(context, next(customers))
    await seed_due_follow_ups(context)
    await seed_inbox_state(context)
