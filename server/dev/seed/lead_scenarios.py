"""The number, owners and timing of the leads that have no vehicle."""

from collections.abc import Iterator
from itertools import cycle

from dev.seed.context import SeedContext
from dev.seed.lead_history import LeadScenario
from dev.seed.lead_scripts import CALLBACK_SCRIPTS, LOST_SCRIPTS, NEW_SCRIPTS, REACHED_SCRIPTS
from dev.seed.working_hours import HISTORY_HOURS, WORKDAY_HOURS
from scrapline.models import Role

NEW_LEAD_AGES_HOURS = (0.3, 0.8, 0.6, 2.4, 2.9)
CALLBACK_AGES_HOURS = (2.5, 1, -0.8, -1.5, -2, -3, -4, -5, -8, -11, -15, -20, -28, -37)
REACHED_LEAD_OWNER_ROLES = [Role.TELECALLER] * 8 + [Role.AGENT, Role.YARD, Role.COMPLIANCE, Role.MANAGER]
LOST_LEAD_COUNT = 130


def generate_open_duration(context: SeedContext) -> float:
    """Return the working hours between a lead's creation and its last action."""
    return context.random.triangular(3, 18 * WORKDAY_HOURS, WORKDAY_HOURS)


def generate_open_lead_scenarios(context: SeedContext) -> Iterator[LeadScenario]:
    telecallers = cycle(context.get_users(Role.TELECALLER))
    for created_age, script in zip(NEW_LEAD_AGES_HOURS, cycle(NEW_SCRIPTS)):
        yield LeadScenario(script, next(telecallers), created_age, created_age / 2)

    for callback_age, script in zip(CALLBACK_AGES_HOURS, cycle(CALLBACK_SCRIPTS)):
        last_age = context.random.uniform(4, 3 * WORKDAY_HOURS)
        created_age = last_age + generate_open_duration(context)
        yield LeadScenario(script, next(telecallers), created_age, last_age, callback_age)

    owners = [user for role in REACHED_LEAD_OWNER_ROLES for user in context.get_users(role)]
    for owner, script in zip(owners, cycle(REACHED_SCRIPTS)):
        last_age = context.random.uniform(0.5, 2.8 * WORKDAY_HOURS)
        yield LeadScenario(script, owner, last_age + generate_open_duration(context), last_age)


def generate_lost_lead_scenarios(context: SeedContext) -> Iterator[LeadScenario]:
    interval_hours = (HISTORY_HOURS - 2 * WORKDAY_HOURS) / LOST_LEAD_COUNT
    for index in range(LOST_LEAD_COUNT):
        lost_age = (index + context.random.uniform(0.1, 1)) * interval_hours
        created_age = lost_age + generate_open_duration(context)
        if created_age >= HISTORY_HOURS:
            created_age = context.random.uniform(lost_age + 3, HISTORY_HOURS)
        owner = context.choose_user(Role.TELECALLER)
        yield LeadScenario(context.random.choice(LOST_SCRIPTS), owner, created_age, lost_age)
