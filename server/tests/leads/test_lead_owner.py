import pytest

from scrapline.models import Task
from tests.factories.leads import create_lead
from tests.factories.notifications import list_notification_kinds
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_follow_up_task
from tests.factories.users import create_user
from tests.responses import get_error


async def change_owner(client, lead, owner):
    return await client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(owner.id)})


@pytest.mark.parametrize("role", ["manager", "admin"])
async def test_new_owner_receives_the_lead_and_its_follow_up_task(role_client, session, telecaller):
    lead = await create_lead(session)
    await create_follow_up_task(session, lead)

    response = await change_owner(role_client, lead, telecaller)

    assert response.json()["owner"]["id"] == str(telecaller.id)
    assert (await load_entity(session, Task)).assignee_id == telecaller.id


async def test_telecaller_cannot_change_the_owner(telecaller_client, session, telecaller):
    response = await change_owner(telecaller_client, await create_lead(session), telecaller)

    assert get_error(response) == (403, "forbidden")


async def test_inactive_user_cannot_become_the_owner(manager_client, session):
    inactive_user = await create_user(session, active=False)

    response = await change_owner(manager_client, await create_lead(session), inactive_user)

    assert get_error(response) == (422, "user_unavailable")


async def test_owner_change_notifies_both_owners(
    session, manager_client, telecaller_client, agent_client, telecaller, agent
):
    lead = await create_lead(session, owner=telecaller)

    await manager_client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(agent.id)})

    assert await list_notification_kinds(telecaller_client) == ["lead_unassigned"]
    assert await list_notification_kinds(agent_client) == ["lead_assigned"]


async def test_repeated_owner_change_is_in_the_timeline_once(session, manager_client, telecaller, agent):
    lead = await create_lead(session, owner=telecaller)
    await manager_client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(agent.id)})

    response = await manager_client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(agent.id)})

    [change] = response.json()["ownerChanges"]
    assert [change[key]["name"] for key in ("user", "previousOwner", "owner")] == [
        "Vikram Sethi",
        "Priya Nair",
        "Imran Khan",
    ]
