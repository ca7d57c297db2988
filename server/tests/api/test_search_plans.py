import pytest
from sqlalchemy import text

from scrapline.leads.listing import list_leads
from scrapline.leads.schemas import LeadListQuery
from scrapline.vehicles.counts import count_vehicles
from scrapline.vehicles.listing import list_vehicles
from scrapline.vehicles.schemas import VehicleListQuery
from tests.times import NOW

SEARCHES = {
    "leads": lambda session, user: list_leads(session, LeadListQuery(search="ravi"), user, NOW),
    "vehicles": lambda session, user: list_vehicles(session, VehicleListQuery(search="ravi"), user, NOW),
    "vehicle_counts": lambda session, user: count_vehicles(session, "ravi", user, NOW),
}
GENERIC_PLAN_COUNT = text(
    "SELECT sum(generic_plans) FROM pg_prepared_statements WHERE statement LIKE :pattern"
).bindparams(pattern="%search_text LIKE%")


@pytest.mark.parametrize("search_name", SEARCHES)
async def test_search_never_uses_a_generic_plan(session, telecaller, search_name):
    await session.execute(text("SET LOCAL plan_cache_mode = force_generic_plan"))

    await SEARCHES[search_name](session, telecaller)

    assert await session.scalar(GENERIC_PLAN_COUNT) == 0
