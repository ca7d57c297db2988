"""Two users edit different fields of one record. Each request names only its own fields."""

from tests.factories.interactions import create_interaction
from tests.factories.leads import create_lead
from tests.factories.pickups import create_pickup
from tests.factories.tasks import create_task
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_time
from tests.times import parse_local_time


async def test_lead_keeps_both_edits(session, telecaller, telecaller_client, manager_client):
    url = f"/leads/{(await create_lead(session, owner=telecaller)).id}"
    await manager_client.patch(url, json={"phone": "9811122333", "quotedPricePaise": 1_800_000})

    lead = (await telecaller_client.patch(url, json={"notes": "Call after 5"})).json()

    assert (lead["phone"], lead["quotedPricePaise"], lead["notes"]) == (
        "+919811122333",
        1_800_000,
        "Call after 5",
    )


async def test_task_keeps_both_edits(session, agent, telecaller, telecaller_client, manager_client):
    url = f"/tasks/{(await create_task(session, assignee=telecaller)).id}"
    await manager_client.patch(url, json={"assigneeId": str(agent.id)})

    task = (await telecaller_client.patch(url, json={"priority": "high"})).json()

    assert (task["assignee"]["name"], task["priority"]) == (agent.name, "high")


async def test_account_edit_keeps_a_demotion(admin_client, manager):
    await admin_client.patch(f"/accounts/{manager.id}", json={"role": "yard"})

    account = (await admin_client.patch(f"/accounts/{manager.id}", json={"name": "Vikram S"})).json()

    assert (account["role"], account["name"]) == ("yard", "Vikram S")


async def test_profile_edit_keeps_the_admins_edit(admin_client, agent_client, agent):
    await admin_client.patch(f"/accounts/{agent.id}", json={"name": "Imran A Khan"})

    account = (await agent_client.patch("/me/account", json={"phone": "9811122333"})).json()

    assert (account["name"], account["phone"]) == ("Imran A Khan", "+919811122333")


async def test_pickup_keeps_both_edits(session, agent, telecaller_client, manager_client):
    pickup = await create_pickup(session, await create_vehicle(session), agent=agent)
    await manager_client.patch(f"/pickups/{pickup.id}", json={"date": "2026-06-17"})

    response = await telecaller_client.patch(f"/pickups/{pickup.id}", json={"slot": "morning"})

    assert get_time(response, "scheduledAt") == parse_local_time("2026-06-17 09:00")


async def test_interaction_keeps_both_edits(session, telecaller, telecaller_client, manager_client):
    interaction = await create_interaction(session, await create_lead(session, owner=telecaller))
    await manager_client.patch(f"/interactions/{interaction.id}", json={"outcome": "reached"})

    response = await telecaller_client.patch(f"/interactions/{interaction.id}", json={"note": "Wants more"})

    assert (response.json()["outcome"], response.json()["note"]) == ("reached", "Wants more")


async def test_null_clears_an_optional_field(session, manager_client):
    lead = await create_lead(session, year=2004)

    assert (await manager_client.patch(f"/leads/{lead.id}", json={"year": None})).json()["year"] is None


async def test_null_for_a_required_field_is_rejected(session, manager_client):
    lead = await create_lead(session)

    response = await manager_client.patch(f"/leads/{lead.id}", json={"customerName": None})

    assert (response.status_code, response.json()["invalidFields"]) == (422, ["customerName"])


async def test_edit_that_makes_an_interaction_invalid_is_rejected(session, manager_client):
    interaction = await create_interaction(session, await create_lead(session))

    response = await manager_client.patch(f"/interactions/{interaction.id}", json={"outcome": None})

    assert get_error(response) == (422, "validation_failed")
