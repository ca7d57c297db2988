import pytest

from scrapline.models import Pickup
from tests.factories.interactions import build_interaction_create, create_interaction
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_failure, build_pickup_start
from tests.responses import get_error


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [
        ("telecaller", 200),
        ("agent", 404),
        ("yard", 404),
        ("compliance", 200),
        ("manager", 200),
        ("admin", 200),
    ],
)
async def test_pickup_is_hidden_from_yard_and_other_agents(role_client, pickup, expected_status):
    response = await role_client.get(f"/pickups/{pickup.id}")

    assert response.status_code == expected_status
    assert ("phone" in response.json()) == response.is_success


@pytest.mark.parametrize(
    ("action", "body"), [("start", build_pickup_start()), ("failure", build_pickup_failure())]
)
@pytest.mark.parametrize(
    ("role", "expected_status"),
    [
        ("telecaller", 403),
        ("agent", 404),
        ("yard", 404),
        ("compliance", 403),
        ("manager", 200),
        ("admin", 403),
    ],
)
async def test_only_a_manager_acts_for_the_assigned_agent(
    role_client, pickup, action, body, expected_status, session
):
    response = await role_client.post(f"/pickups/{pickup.id}/{action}", json=body)

    assert response.status_code == expected_status
    assert ((await load_entity(session, Pickup)).status != "scheduled") == response.is_success


async def test_agent_logs_onto_the_lead_and_sees_only_their_own_interactions(
    agent_client, session, pickup, vehicle
):
    await create_interaction(session, vehicle.lead)
    interaction_create = build_interaction_create()
    await agent_client.post(f"/leads/{vehicle.lead_id}/interactions", json=interaction_create)

    response = await agent_client.get(f"/pickups/{pickup.id}")

    assert [interaction["id"] for interaction in response.json()["interactions"]] == [
        interaction_create["id"]
    ]


@pytest.mark.usefixtures("pickup")
async def test_pickup_does_not_let_its_agent_open_the_lead(agent_client, vehicle):
    assert get_error(await agent_client.get(f"/leads/{vehicle.lead_id}")) == (404, "not_found")


async def test_failure_reason_is_hidden_from_yard(agent_client, yard_client, pickup, vehicle):
    await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())

    response = await yard_client.get(f"/vehicles/{vehicle.id}")

    [attempt] = response.json()["pickups"]
    assert (attempt["status"], attempt["failureReason"]) == ("failed", None)
