import pytest
from sqlalchemy import select

from scrapline.models import Notification, Role
from tests.factories.pickups import (
    build_pickup_create,
    build_pickup_failure,
    build_pickup_fields,
    create_pickup,
)
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle


async def list_notifications(session):
    return set(await session.execute(select(Notification.user_id, Notification.kind, Notification.pickup_id)))


async def test_booking_sent_twice_notifies_the_agent_once(
    telecaller_client, agent_client, vehicle, agent, locality
):
    pickup_create = build_pickup_create(vehicle, agent, locality)

    await telecaller_client.post("/pickups", json=pickup_create)
    await telecaller_client.post("/pickups", json=pickup_create)

    [item] = (await agent_client.get("/notifications")).json()["items"]
    assert (item["kind"], item["pickupId"]) == ("pickup_booked", pickup_create["id"])
    assert (item["subject"], item["detail"], item["actorName"]) == (
        "AB12CD3456",
        locality.label,
        "Priya Nair",
    )


async def test_rejected_booking_leaves_no_notification(telecaller_client, session, vehicle, locality):
    inactive_agent = await create_user(session, role=Role.AGENT, active=False)

    response = await telecaller_client.post(
        "/pickups", json=build_pickup_create(vehicle, inactive_agent, locality)
    )

    assert (response.status_code, await list_notifications(session)) == (422, set())


async def test_rejected_reassignment_leaves_no_notification(telecaller_client, session, pickup, locality):
    inactive_agent = await create_user(session, role=Role.AGENT, active=False)

    response = await telecaller_client.patch(
        f"/pickups/{pickup.id}", json=build_pickup_fields(inactive_agent, locality)
    )

    assert (response.status_code, await list_notifications(session)) == (422, set())


@pytest.mark.parametrize("change", [{"slot": "evening"}, {"street": "9 Mall Road"}])
async def test_new_time_or_address_notifies_the_agent(
    telecaller_client, session, pickup, agent, locality, change
):
    await telecaller_client.patch(
        f"/pickups/{pickup.id}", json=build_pickup_fields(agent, locality, **change)
    )

    assert await list_notifications(session) == {(agent.id, "pickup_rescheduled", pickup.id)}


async def test_unchanged_pickup_notifies_nobody(telecaller_client, session, pickup, agent, locality):
    response = await telecaller_client.patch(
        f"/pickups/{pickup.id}", json=build_pickup_fields(agent, locality)
    )

    assert (response.status_code, await list_notifications(session)) == (200, set())


async def test_reassignment_notifies_both_agents(telecaller_client, session, pickup, agent, locality):
    new_agent = await create_user(session, role=Role.AGENT)

    await telecaller_client.patch(f"/pickups/{pickup.id}", json=build_pickup_fields(new_agent, locality))

    assert await list_notifications(session) == {
        (agent.id, "pickup_unassigned", None),
        (new_agent.id, "pickup_booked", pickup.id),
    }


async def test_user_is_not_notified_of_their_own_action(manager_client, session, manager, agent):
    pickup = await create_pickup(session, await create_vehicle(session, owner=manager), agent=agent)

    response = await manager_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())

    assert (response.status_code, await list_notifications(session)) == (200, set())
