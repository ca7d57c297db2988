from datetime import timedelta

import pytest
from sqlalchemy import select

from scrapline.models import LeadStatus, Notification, Pickup, Role, Stage, Task
from tests.factories.accounts import (
    deactivate_user,
    get_open_work,
    issue_code,
    log_in,
    redeem_code,
)
from tests.factories.leads import create_lead
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error

NO_WORK = {"leadCount": 0, "taskCount": 0, "pickupCount": 0}
AGENT_WORK = {"leadCount": 1, "taskCount": 1, "pickupCount": 1}


def build_reassignment(successor):
    return {"successorId": str(successor.id), "pickupAgentId": str(successor.id)}


async def test_tokens_and_codes_stay_revoked_after_reactivation(admin_client, agent, agent_client):
    code = await issue_code(admin_client, agent.id)
    await deactivate_user(admin_client, agent)

    await admin_client.post(f"/accounts/{agent.id}/activate")

    assert (await agent_client.get("/me")).status_code == 401
    assert (await redeem_code(agent_client, code)).status_code == 422


async def test_reactivated_user_logs_in_with_their_previous_password(admin_client, anonymous_client, agent):
    await deactivate_user(admin_client, agent)

    await admin_client.post(f"/accounts/{agent.id}/activate")

    assert (await log_in(anonymous_client, agent)).json()["userId"] == str(agent.id)


async def test_deactivated_user_receives_no_code(admin_client, agent):
    await deactivate_user(admin_client, agent)

    assert get_error(await admin_client.post(f"/accounts/{agent.id}/code")) == (409, "user_deactivated")


async def test_deactivation_moves_the_open_work(admin_client, agent_with_work, successor, session):
    await deactivate_user(admin_client, agent_with_work, **build_reassignment(successor))

    assert await get_open_work(admin_client, agent_with_work) == NO_WORK
    assert await get_open_work(admin_client, successor) == AGENT_WORK
    assert set(await session.scalars(select(Task.assignee_id))) == {successor.id}


async def test_each_person_gets_one_notification_for_the_leads_tasks_and_pickups(
    admin_client, agent_with_work, successor, session
):
    await deactivate_user(admin_client, agent_with_work, **build_reassignment(successor))

    rows = await session.execute(select(Notification.user_id, Notification.kind))
    assert sorted(rows) == sorted((user.id, "leads_transferred") for user in (agent_with_work, successor))


async def test_overdue_pickup_moves_and_keeps_its_slot(
    create_client, admin, agent_with_work, successor, session, clock
):
    scheduled_at = await session.scalar(select(Pickup.scheduled_at))
    clock.advance_by(timedelta(days=3))

    await deactivate_user(await create_client(admin), agent_with_work, **build_reassignment(successor))

    assert (await session.execute(select(Pickup.agent_id, Pickup.scheduled_at))).one() == (
        successor.id,
        scheduled_at,
    )


async def test_finished_work_keeps_its_user(admin_client, agent, successor, session):
    lead = await create_lead(session, owner=agent, status=LeadStatus.LOST)
    await create_vehicle(session, stage=Stage.COLLECTED, agent=agent)

    await deactivate_user(admin_client, agent, **build_reassignment(successor))

    await session.refresh(lead)
    assert lead.owner_id == await session.scalar(select(Pickup.agent_id)) == agent.id


async def test_converted_lead_moves_while_it_awaits_collection(admin_client, telecaller, successor, session):
    vehicle = await create_vehicle(session, owner=telecaller)

    await deactivate_user(admin_client, telecaller, successorId=str(successor.id))

    assert (await admin_client.get(f"/leads/{vehicle.lead_id}")).json()["owner"]["id"] == str(successor.id)


@pytest.mark.parametrize("overrides", [{"role": Role.MANAGER}, {"role": Role.AGENT, "active": False}])
async def test_nothing_changes_unless_pickups_go_to_an_active_agent(
    admin_client, agent_with_work, agent_client, session, overrides
):
    recipient = await create_user(session, **overrides)

    response = await deactivate_user(admin_client, agent_with_work, **build_reassignment(recipient))

    assert get_error(response) == (422, "user_unavailable")
    assert await get_open_work(admin_client, agent_with_work) == AGENT_WORK
    assert (await agent_client.get("/me")).status_code == 200


async def test_user_cannot_receive_their_own_work(admin_client, agent):
    assert get_error(await deactivate_user(admin_client, agent, **build_reassignment(agent))) == (
        422,
        "user_unavailable",
    )


async def test_work_can_be_reassigned_after_the_deactivation(admin_client, agent_with_work, successor):
    await deactivate_user(admin_client, agent_with_work)

    await admin_client.post(
        f"/accounts/{agent_with_work.id}/reassign-work", json=build_reassignment(successor)
    )

    assert await get_open_work(admin_client, successor) == AGENT_WORK


async def test_unbooked_vehicle_appears_on_the_home_of_the_successor(
    admin_client, telecaller_client, telecaller, session
):
    previous_owner = await create_user(session, role=Role.TELECALLER)
    vehicle = await create_vehicle(session, owner=previous_owner)

    await deactivate_user(admin_client, previous_owner, successorId=str(telecaller.id))

    home = (await telecaller_client.get("/home")).json()
    assert [item["id"] for item in home["vehicles"]] == [str(vehicle.id)]
