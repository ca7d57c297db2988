import pytest

from scrapline.notifications.jobs import deliver_due_pushes
from tests.factories.notifications import list_notification_kinds
from tests.factories.orders import post_hold, post_release
from tests.factories.pickups import build_pickup_start
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error


@pytest.fixture
async def vehicle(session, agent):
    return await create_vehicle(session, agent=agent)


async def test_hold_notifies_the_agent_with_its_reason(compliance_client, agent_client, vehicle):
    await post_hold(compliance_client, vehicle)

    [notification] = (await agent_client.get("/notifications")).json()["items"]
    assert (notification["kind"], notification["detail"]) == ("pickup_held", "Open loan")


async def test_hold_push_says_do_not_collect_and_cannot_be_muted(
    compliance_client, agent_client, job_context, vehicle
):
    await agent_client.put("/notification-settings/pickup_held", json={"isEnabled": False})
    await post_hold(compliance_client, vehicle)

    await deliver_due_pushes(job_context)

    assert [push.title for push in job_context.push_gateway.pushes] == ["Do not collect"]


async def test_start_of_a_held_pickup_is_rejected(compliance_client, agent_client, vehicle):
    pickup_id = (await post_hold(compliance_client, vehicle)).json()["pickupId"]

    response = await agent_client.post(f"/pickups/{pickup_id}/start", json=build_pickup_start())

    assert get_error(response) == (409, "vehicle_held")


async def test_held_pickup_has_no_reminder(compliance_client, agent_client, vehicle):
    await post_hold(compliance_client, vehicle)

    assert (await agent_client.get("/reminders")).json() == []


async def test_release_notifies_the_agent(compliance_client, agent_client, vehicle):
    await post_release(compliance_client, (await post_hold(compliance_client, vehicle)).json())

    assert await list_notification_kinds(agent_client) == ["pickup_held", "pickup_released"]
