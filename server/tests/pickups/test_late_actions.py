"""An agent acts offline while the office changes the pickup."""

import pytest
from sqlalchemy import select

from scrapline.models import Notification, Role
from tests.factories.pickups import build_pickup_failure, build_pickup_start
from tests.factories.stages import create_stage_move
from tests.factories.users import create_user
from tests.responses import get_error

ONE_HOUR_MS = 3_600_000


@pytest.fixture
async def new_agent(session):
    return await create_user(session, role=Role.AGENT, name="Deepak Verma")


@pytest.fixture
async def collect_after_reassignment(session, vehicle, pickup, new_agent, agent_client, telecaller_client):
    await telecaller_client.patch(f"/pickups/{pickup.id}", json={"agentId": str(new_agent.id)})
    stage_move = await create_stage_move(session, vehicle, ageMs=ONE_HOUR_MS)
    return lambda: agent_client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)


@pytest.mark.parametrize("seen_state", [{"expectedRevision": 0}, {"ageMs": ONE_HOUR_MS}])
async def test_failure_after_a_reschedule_is_rejected(agent_client, telecaller_client, pickup, seen_state):
    await telecaller_client.patch(f"/pickups/{pickup.id}", json={"date": "2026-06-17"})

    response = await agent_client.post(
        f"/pickups/{pickup.id}/failure", json=build_pickup_failure(**seen_state)
    )

    assert get_error(response) == (409, "pickup_changed")


async def test_failure_of_the_current_revision_is_applied(agent_client, telecaller_client, pickup):
    booking = (await telecaller_client.patch(f"/pickups/{pickup.id}", json={"date": "2026-06-17"})).json()
    failure = build_pickup_failure(expectedRevision=booking["revision"])

    assert (await agent_client.post(f"/pickups/{pickup.id}/failure", json=failure)).json()[
        "status"
    ] == "failed"


async def test_pickup_task_has_the_revision_of_its_pickup(agent_client, telecaller_client, pickup):
    await telecaller_client.patch(f"/pickups/{pickup.id}", json={"street": "46 Station Road"})

    assert [task["revision"] for task in (await agent_client.get("/tasks")).json()["items"]] == [1]


async def test_start_after_a_reassignment_names_the_new_agent(
    agent_client, telecaller_client, pickup, new_agent
):
    await telecaller_client.patch(f"/pickups/{pickup.id}", json={"agentId": str(new_agent.id)})

    error = (await agent_client.post(f"/pickups/{pickup.id}/start", json=build_pickup_start())).json()

    assert (error["code"], error["assigneeName"]) == ("pickup_reassigned", "Deepak Verma")


async def test_collection_after_a_reassignment_names_the_new_agent(collect_after_reassignment):
    error = (await collect_after_reassignment()).json()

    assert (error["code"], error["assigneeName"]) == ("pickup_reassigned", "Deepak Verma")


async def test_repeated_collection_notifies_the_office_and_the_new_agent_once(
    session, vehicle, new_agent, collect_after_reassignment
):
    await collect_after_reassignment()
    await collect_after_reassignment()

    user_ids = await session.scalars(select(Notification.user_id).filter_by(kind="collection_reported"))
    assert sorted(user_ids) == sorted([new_agent.id, vehicle.lead.owner_id, vehicle.creator_id])


async def test_new_agents_home_names_the_reported_collector(
    create_client, new_agent, agent, collect_after_reassignment
):
    await collect_after_reassignment()

    home = (await (await create_client(new_agent)).get("/home")).json()

    assert [pickup["reportedCollectorName"] for pickup in home["pickups"]] == [agent.name]


async def test_collection_is_accepted_once_the_pickup_is_given_back(
    telecaller_client, pickup, agent, collect_after_reassignment
):
    await collect_after_reassignment()
    await telecaller_client.patch(f"/pickups/{pickup.id}", json={"agentId": str(agent.id)})

    detail = (await collect_after_reassignment()).json()

    assert (detail["stage"], detail["reportedCollectorName"]) == ("collected", None)
