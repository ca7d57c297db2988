import asyncio

from scrapline.models import Pickup, Role, Task
from scrapline.users.accounts import lock_account
from scrapline.workflows.deactivate_user import deactivate_user
from scrapline.workflows.reassign_work import WorkReassignment
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_failure, build_pickup_fields
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.locks import wait_until_blocked
from tests.responses import get_error
from tests.times import NOW


async def test_rescheduling_during_the_agents_deactivation_is_rejected_without_a_deadlock(
    job_context, session, settings, telecaller_client, admin, agent, locality
):
    await create_vehicle(session, agent=agent)
    pickup = await load_entity(session, Pickup)
    reassignment = WorkReassignment(pickup_agent_id=(await create_user(session, role=Role.AGENT)).id)
    fields = build_pickup_fields(agent, locality, slot="evening")

    async with job_context.session_factory.begin() as admin_session:
        await lock_account(admin_session, agent.id)
        request = asyncio.create_task(telecaller_client.patch(f"/pickups/{pickup.id}", json=fields))
        await wait_until_blocked(session, connection_count=1)
        await deactivate_user(admin_session, agent.id, reassignment, admin=admin, settings=settings, now=NOW)

    assert get_error(await request) == (422, "user_unavailable")


async def test_rebooking_task_skips_a_lead_owner_whose_role_changes_concurrently(
    job_context, session, agent_client, agent, telecaller
):
    vehicle = await create_vehicle(session, agent=agent, owner=telecaller)
    failure_url = f"/pickups/{(await load_entity(session, Pickup)).id}/failure"

    async with job_context.session_factory.begin() as admin_session:
        locked_owner = await lock_account(admin_session, telecaller.id)
        locked_owner.role = Role.YARD
        request = asyncio.create_task(agent_client.post(failure_url, json=build_pickup_failure()))
        await wait_until_blocked(session, connection_count=1)
    await request

    assert (await load_entity(session, Task, kind="rebooking")).assignee_id == vehicle.creator_id
