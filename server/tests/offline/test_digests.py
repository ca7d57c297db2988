from tests.factories.leads import create_lead
from tests.factories.orders import put_price
from tests.factories.tasks import create_task, post_comment
from tests.factories.vehicles import create_vehicle

STALE_ID_FIELDS = {
    "leads": "staleLeadIds",
    "tasks": "staleTaskIds",
    "pickups": "stalePickupIds",
    "vehicles": "staleVehicleIds",
}


async def build_reconnect_query(client):
    """Load the work, and return the query that its phone sends after a reconnect."""
    work = (await client.post("/offline/work", json={})).json()
    stale_ids = {field: [detail["id"] for detail in work[name]] for name, field in STALE_ID_FIELDS.items()}
    return {**stale_ids, "digests": list(work["digests"].values())}


async def load_work(client, query):
    return (await client.post("/offline/work", json=query)).json()


def list_present_fields(response):
    return [name for name, value in response.items() if value]


async def test_unchanged_work_has_only_its_ids(agent_client, session, agent):
    await create_vehicle(session, agent=agent)
    await create_lead(session, owner=agent)
    await post_comment(agent_client, await create_task(session, assignee=agent), "Gate is locked")
    query = await build_reconnect_query(agent_client)

    work = await load_work(agent_client, query)

    assert all(query.values())
    assert list_present_fields(work) == ["workIds"]


async def test_unchanged_reference_is_empty(manager_client, session):
    await create_vehicle(session)
    digests = (await manager_client.get("/offline/reference")).json()["digests"]

    response = await manager_client.get("/offline/reference", params={"digests": list(digests.values())})

    assert response.json() == dict.fromkeys(digests) | {"digests": {}}


async def test_saved_empty_page_does_not_omit_another(telecaller_client):
    digests = (await load_work(telecaller_client, {}))["digests"]

    work = await load_work(telecaller_client, {"digests": [digests["assignedPickupPage"]]})

    assert (work["assignedPickupPage"], work["queuedVehiclePage"]["items"]) == (None, [])


async def test_only_the_changed_vehicle_is_sent(manager_client, agent_client, session, agent):
    vehicle = await create_vehicle(session, agent=agent)
    await create_vehicle(session, agent=agent, registration_number="HR26AK7310")
    query = await build_reconnect_query(agent_client)
    await put_price(manager_client, vehicle, 1_800_000)

    work = await load_work(agent_client, query)

    assert [detail["agreedPricePaise"] for detail in work["vehicles"]] == [1_800_000]


async def test_reassigned_lead_is_lost_to_an_agent(manager_client, agent_client, session, agent, telecaller):
    lead = await create_lead(session, owner=agent)
    query = await build_reconnect_query(agent_client)
    await manager_client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(telecaller.id)})

    work = await load_work(agent_client, query)

    assert str(lead.id) in work["lostIds"]


async def test_erased_lead_replaces_its_saved_detail(admin_client, telecaller_client, session, telecaller):
    lead = await create_lead(session, owner=telecaller)
    query = await build_reconnect_query(telecaller_client)
    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    [detail] = (await load_work(telecaller_client, query))["leads"]

    assert detail["erasedAt"] is not None
