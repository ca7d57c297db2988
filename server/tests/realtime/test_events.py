from uuid import uuid4

import pytest

from scrapline.auth.access import SALES_ROLES
from scrapline.models import Notification, Role, Stage
from scrapline.realtime.events import ALL_USERS, TaskChangedEvent, publish_event
from tests.factories.interactions import build_interaction_create
from tests.factories.leads import build_lead_create, build_lead_fields, build_status_update, create_lead
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_create
from tests.factories.stages import create_stage_move
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.sockets import receive_committed_event_types, receive_event


@pytest.fixture
async def pickup_create(session, agent, locality):
    return build_pickup_create(await create_vehicle(session), agent, locality)


async def test_stage_move_is_delivered_to_another_instance_as_an_id(
    connect_user, session, telecaller, yard_client
):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    socket = await connect_user(telecaller)

    await yard_client.post(f"/vehicles/{vehicle.id}/stage", json=await create_stage_move(session, vehicle))

    assert await receive_event(socket, "vehicle.stage") == {
        "type": "vehicle.stage",
        "vehicleId": str(vehicle.id),
    }


async def test_lead_event_is_delivered_to_only_the_roles_that_see_all_leads(
    connect_user, session, agent_client
):
    sockets = {role: await connect_user(await create_user(session, role=role)) for role in Role}

    await agent_client.post("/leads", json=build_lead_create())

    event_types = {role: await receive_committed_event_types(sockets[role], session) for role in Role}
    assert {role for role in Role if "lead.changed" in event_types[role]} == set(SALES_ROLES)


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", build_lead_fields()),
        ("DELETE", "", None),
        ("POST", "/status", build_status_update()),
        ("POST", "/interactions", build_interaction_create()),
        ("POST", "/convert", {"registrationNumber": "AB12CD3456"}),
    ],
)
async def test_lead_change_is_delivered_to_the_owner(
    connect_user, session, agent, manager_client, method, path_suffix, body
):
    lead = await create_lead(session, owner=agent)
    socket = await connect_user(agent)

    await manager_client.request(method, f"/leads/{lead.id}{path_suffix}", json=body)

    assert (await receive_event(socket, "lead.changed"))["leadId"] == str(lead.id)


async def test_owner_change_is_delivered_to_both_owners(
    connect_user, session, agent, yard_operator, manager_client
):
    lead = await create_lead(session, owner=agent)
    sockets = [await connect_user(agent), await connect_user(yard_operator)]

    await manager_client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(yard_operator.id)})

    for socket in sockets:
        assert (await receive_event(socket, "lead.changed"))["leadId"] == str(lead.id)


async def test_lead_change_alters_only_its_owners_schedule(
    connect_user, session, agent, telecaller, manager_client
):
    lead = await create_lead(session, owner=agent)
    owner_socket, colleague_socket = await connect_user(agent), await connect_user(telecaller)

    await manager_client.delete(f"/leads/{lead.id}")

    assert await receive_event(owner_socket, "schedule.changed")
    assert await receive_committed_event_types(colleague_socket, session) == {"lead.changed"}


async def test_booking_is_delivered_to_the_yard_only_as_a_vehicle_event(
    connect_user, session, yard_operator, telecaller_client, pickup_create
):
    socket = await connect_user(yard_operator)

    await telecaller_client.post("/pickups", json=pickup_create)

    assert await receive_committed_event_types(socket, session) == {"vehicle.stage"}


async def test_booking_is_pushed_without_waiting_for_the_scheduler(
    connect_user, session, agent, telecaller_client, pickup_create
):
    socket = await connect_user(agent)

    await telecaller_client.post("/pickups", json=pickup_create)

    event = await receive_event(socket, "push.sent")
    assert event["notificationId"] == str((await load_entity(session, Notification)).id)


async def test_dashboard_tick_is_delivered_to_only_managers_and_admins(
    connect_user, session, manager, admin, telecaller, telecaller_client
):
    manager_socket, admin_socket, socket = [await connect_user(user) for user in (manager, admin, telecaller)]

    await telecaller_client.post("/leads", json=build_lead_create())

    assert await receive_event(manager_socket, "dashboard.tick")
    assert await receive_event(admin_socket, "dashboard.tick")
    assert await receive_committed_event_types(socket, session) == {"lead.changed", "schedule.changed"}


async def test_rollback_discards_the_event(connect_user, session, agent):
    socket = await connect_user(agent)

    await publish_event(session, TaskChangedEvent(task_id=uuid4()), ALL_USERS)
    await session.rollback()

    assert await receive_committed_event_types(socket, session) == set()
