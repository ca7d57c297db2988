from sqlalchemy import select

from scrapline.models import Pickup, Role, TaskChange
from tests.factories.accounts import deactivate_user
from tests.factories.media import create_media_ids
from tests.factories.stages import post_evidence
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error


async def patch_only_pickup(client, session, **changes):
    return await client.patch(f"/pickups/{await session.scalar(select(Pickup.id))}", json=changes)


async def test_rescheduling_for_a_deactivated_agent_is_rejected(session, agent, admin_client):
    await create_vehicle(session, agent=agent)
    await deactivate_user(admin_client, agent)

    assert get_error(await patch_only_pickup(admin_client, session, date="2026-06-18")) == (
        422,
        "user_unavailable",
    )


async def test_rescheduling_is_on_the_timeline_of_the_task(session, agent, manager_client):
    await create_vehicle(session, agent=agent)

    await patch_only_pickup(manager_client, session, date="2026-06-18")

    assert list(await session.scalars(select(TaskChange.kind))) == ["rescheduled"]


async def test_evidence_from_the_previous_agent_reports_a_collection(
    session, agent, agent_client, manager_client
):
    vehicle = await create_vehicle(session, agent=agent)
    await patch_only_pickup(
        manager_client, session, agentId=str((await create_user(session, role=Role.AGENT)).id)
    )
    media_ids = await create_media_ids(session, vehicle, ["vehicle"], uploader_id=agent.id)

    response = await post_evidence(agent_client, vehicle, media_ids)

    assert response.json()["reportedCollectorName"] == agent.name
