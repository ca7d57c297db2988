import pytest

from scrapline.models import Role
from tests.factories.stages import create_stage_move
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error

# Current stage, next stage, and the roles that may enter the next stage.
TRANSITIONS = [
    ("pickup_scheduled", "collected", {"agent", "manager"}),
    ("collected", "received_at_yard", {"yard", "manager"}),
    ("received_at_yard", "documents_verified", {"compliance"}),
    ("documents_verified", "depolluted", {"yard"}),
    ("depolluted", "dismantled", {"yard"}),
    ("dismantled", "certificate_issued", {"compliance"}),
    ("certificate_issued", "registration_cancelled", {"compliance"}),
    ("registration_cancelled", "closed", {"compliance", "manager"}),
]
ALLOWED_MOVES = [
    (role, stage, next_stage) for stage, next_stage, roles in TRANSITIONS for role in Role if role in roles
]
FORBIDDEN_MOVES = [(role, stage) for stage, _, roles in TRANSITIONS for role in Role if role not in roles]


@pytest.mark.parametrize(("role", "stage", "next_stage"), ALLOWED_MOVES)
async def test_allowed_role_advances_one_stage(create_client, session, role, stage, next_stage):
    user = await create_user(session, role=role)
    client = await create_client(user)
    vehicle = await create_vehicle(session, stage=stage, agent=user if role == Role.AGENT else None)

    response = await client.post(
        f"/vehicles/{vehicle.id}/stage", json=await create_stage_move(session, vehicle)
    )

    assert response.json()["stage"] == next_stage


@pytest.mark.parametrize(("role", "stage"), FORBIDDEN_MOVES)
async def test_other_roles_cannot_advance(create_client, session, role, stage):
    user = await create_user(session, role=role)
    client = await create_client(user)
    vehicle = await create_vehicle(session, stage=stage, agent=user if role == Role.AGENT else None)

    response = await client.post(
        f"/vehicles/{vehicle.id}/stage", json=await create_stage_move(session, vehicle)
    )

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("role", Role)
async def test_detail_lists_the_stages_that_the_role_may_enter(create_client, session, role):
    user = await create_user(session, role=role)
    client = await create_client(user)
    vehicle = await create_vehicle(session, agent=user if role == Role.AGENT else None)

    response = await client.get(f"/vehicles/{vehicle.id}")

    assert response.json()["allowedStages"] == [stage for _, stage, roles in TRANSITIONS if role in roles]


async def test_agent_cannot_collect_the_pickup_of_another_agent(agent_client, session):
    vehicle = await create_vehicle(session, agent=await create_user(session, role=Role.AGENT))

    response = await agent_client.post(
        f"/vehicles/{vehicle.id}/stage", json=await create_stage_move(session, vehicle)
    )

    assert get_error(response) == (403, "forbidden")
