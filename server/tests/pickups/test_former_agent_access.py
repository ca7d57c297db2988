import pytest

from scrapline.models import Role
from tests.factories.interactions import build_interaction_create
from tests.factories.pickups import build_pickup_create, build_pickup_failure
from tests.factories.users import create_user
from tests.responses import get_error


@pytest.fixture
def log_call(agent_client, vehicle):
    return lambda: agent_client.post(
        f"/leads/{vehicle.lead_id}/interactions", json=build_interaction_create()
    )


@pytest.fixture
async def failed_pickup(agent_client, pickup):
    await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())
    return pickup


@pytest.fixture
async def superseded_pickup(session, telecaller_client, vehicle, locality, failed_pickup):
    new_agent = await create_user(session, role=Role.AGENT)
    await telecaller_client.post("/pickups", json=build_pickup_create(vehicle, new_agent, locality))
    return failed_pickup


async def test_agent_logs_a_call_until_another_attempt_is_booked(failed_pickup, vehicle, log_call):
    assert (await log_call()).json()["leadId"] == str(vehicle.lead_id)


async def test_agent_cannot_open_a_superseded_attempt(agent_client, superseded_pickup):
    assert get_error(await agent_client.get(f"/pickups/{superseded_pickup.id}")) == (404, "not_found")


async def test_agent_cannot_log_on_the_lead_of_a_superseded_attempt(superseded_pickup, log_call):
    assert get_error(await log_call()) == (404, "not_found")


async def test_former_agent_in_another_role_cannot_log_on_the_lead(
    admin_client, agent, failed_pickup, log_call
):
    await admin_client.patch(f"/accounts/{agent.id}", json={"role": "yard"})

    assert get_error(await log_call()) == (404, "not_found")
