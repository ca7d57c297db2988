from datetime import timedelta
from uuid import uuid4

import pytest

from scrapline.models import LeadStatus, Stage
from scrapline.offline import work_ids
from scrapline.offline.schemas import MAX_SAVED_ITEMS
from tests.factories.leads import create_lead
from tests.factories.tasks import create_task, post_comment
from tests.factories.vehicles import create_vehicle
from tests.times import NOW


async def load_work(client, **query):
    return (await client.post("/offline/work", json=query)).json()


def list_ids(details):
    return [detail["id"] for detail in details]


async def test_work_has_only_the_users_open_leads(telecaller_client, session, telecaller):
    lead = await create_lead(session, owner=telecaller)
    await create_lead(session, owner=telecaller, status=LeadStatus.LOST)
    await create_lead(session)

    work = await load_work(telecaller_client)

    assert work["leads"] == [(await telecaller_client.get(f"/leads/{lead.id}")).json()]


async def test_lead_limit_keeps_those_due_soonest(telecaller_client, session, telecaller, monkeypatch):
    monkeypatch.setattr(work_ids, "MAX_WORK_LEADS", 2)
    _unscheduled_lead, _last_lead, second_lead, first_lead = [
        await create_lead(session, owner=telecaller, next_follow_up_at=time)
        for time in (None, NOW + timedelta(days=3), NOW + timedelta(days=1), NOW - timedelta(days=1))
    ]

    assert (await load_work(telecaller_client))["workIds"] == [str(first_lead.id), str(second_lead.id)]


async def test_work_has_a_future_task_with_its_comments(agent_client, session, agent):
    task = await create_task(session, assignee=agent, due_at=NOW + timedelta(days=5))
    await create_task(session, assignee=agent, status="done")
    await post_comment(agent_client, task, "Gate is locked")

    [detail] = (await load_work(agent_client))["tasks"]

    assert [comment["text"] for comment in detail["comments"]] == ["Gate is locked"]


async def test_work_has_a_delegated_task(agent_client, session, agent, manager):
    task = await create_task(session, assignee=manager, creator=agent)

    assert list_ids((await load_work(agent_client))["tasks"]) == [str(task.id)]


async def test_work_has_the_task_of_an_unread_mention(agent_client, manager_client, session, agent, manager):
    task = await create_task(session, assignee=manager)
    await post_comment(manager_client, task, f"@{agent.name} please check")

    assert list_ids((await load_work(agent_client))["tasks"]) == [str(task.id)]


async def test_agent_gets_only_their_pickups_and_vehicles(agent_client, session, agent):
    vehicle = await create_vehicle(session, agent=agent)
    await create_vehicle(session, registration_number="HR26AK7310")

    work = await load_work(agent_client)

    assert [pickup["vehicleId"] for pickup in work["pickups"]] == [str(vehicle.id)]
    assert list_ids(work["vehicles"]) == [str(vehicle.id)]


async def test_yard_gets_waiting_vehicles_as_its_role_sees_them(yard_client, session):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD, registration_number="HR26AK7310")

    work = await load_work(yard_client)

    assert work["vehicles"] == [(await yard_client.get(f"/vehicles/{vehicle.id}")).json()]


async def test_work_has_every_vehicle_of_a_backlog_above_the_page_limit(yard_client, session, agent):
    vehicles = [
        await create_vehicle(
            session, agent=agent, stage=Stage.COLLECTED, registration_number=f"HR26AK{7000 + index}"
        )
        for index in range(101)
    ]

    work = await load_work(yard_client)

    assert set(list_ids(work["vehicles"])) == {str(vehicle.id) for vehicle in vehicles}


async def test_work_has_every_pickup_above_the_page_limit(agent_client, session, agent):
    for index in range(101):
        await create_vehicle(session, agent=agent, registration_number=f"HR26AK{7000 + index}")

    work = await load_work(agent_client)

    assert (len(work["pickups"]), len(work["assignedPickupPage"]["items"])) == (101, 101)


async def test_current_item_is_listed_without_its_details(telecaller_client, session, telecaller):
    lead = await create_lead(session, owner=telecaller)

    work = await load_work(telecaller_client, currentIds=[str(lead.id)])

    assert (work["workIds"], work["leads"]) == ([str(lead.id)], [])


async def test_stale_item_is_refreshed_after_it_left_the_work(telecaller_client, session, telecaller):
    lead = await create_lead(session, owner=telecaller, status=LeadStatus.LOST)

    work = await load_work(telecaller_client, staleLeadIds=[str(lead.id)])

    assert (work["workIds"], list_ids(work["leads"])) == ([], [str(lead.id)])


async def test_stale_items_that_the_user_may_not_open_are_absent(yard_client, agent_client, session, agent):
    vehicle = await create_vehicle(session, agent=agent)
    agent_work = await load_work(agent_client)

    work = await load_work(
        yard_client,
        staleLeadIds=[str(vehicle.lead_id)],
        staleTaskIds=list_ids(agent_work["tasks"]),
        stalePickupIds=list_ids(agent_work["pickups"]),
        staleVehicleIds=[str(uuid4())],
    )

    assert [work[name] for name in ("leads", "tasks", "pickups", "vehicles")] == [[], [], [], []]


async def test_too_many_stale_ids_are_rejected(telecaller_client):
    query = {"staleLeadIds": [str(uuid4()) for _ in range(MAX_SAVED_ITEMS + 1)]}

    assert (await telecaller_client.post("/offline/work", json=query)).status_code == 422


@pytest.mark.parametrize(
    ("field_name", "path"),
    [
        ("stageCatalog", "/stages"),
        ("followUpRules", "/follow-up-rules"),
        ("users", "/users"),
        ("leadPage", "/leads"),
        ("taskPage", "/tasks"),
        ("vehiclePage", "/vehicles"),
        ("vehicleCounts", "/vehicles/counts"),
    ],
)
async def test_reference_equals_the_response_of_its_route(agent_client, session, agent, field_name, path):
    await create_vehicle(session, agent=agent, owner=agent)

    reference = (await agent_client.get("/offline/reference")).json()

    assert reference[field_name] == (await agent_client.get(path)).json()


async def test_current_inbox_is_omitted(telecaller_client):
    work = await load_work(telecaller_client, isInboxCurrent=True)

    assert (work["notificationPage"], work["notificationSettings"]) == (None, None)
