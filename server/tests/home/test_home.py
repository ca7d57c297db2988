from datetime import timedelta

import pytest

from scrapline.models import Role, Stage
from tests.factories.leads import create_lead
from tests.factories.persistence import save_entity
from tests.factories.pickups import build_pickup_create, build_pickup_start
from tests.factories.tasks import create_follow_up_task, create_task, post_comment
from tests.factories.vehicles import create_vehicle
from tests.responses import get_item_ids
from tests.times import NOW, parse_local_time


async def get_home(client):
    return (await client.get("/home")).json()


async def get_section_ids(client, section_name):
    return [item["id"] for item in (await get_home(client))[section_name]]


def get_ids(*entities):
    return [str(entity.id) for entity in entities]


@pytest.mark.parametrize(
    ("role", "expected_section"),
    [
        (Role.TELECALLER, "followUps"),
        (Role.AGENT, "pickups"),
        (Role.YARD, "vehicles"),
        (Role.COMPLIANCE, "vehicles"),
        (Role.MANAGER, "tasks"),
        (Role.ADMIN, "tasks"),
    ],
)
async def test_main_work_of_the_role_is_first(role_client, expected_section):
    assert (await get_home(role_client))["sectionOrder"][0] == expected_section


async def test_tasks_end_at_local_midnight(agent_client, session, agent):
    overdue_task, todays_task, _tomorrows_task = [
        await create_task(session, assignee=agent, due_at=parse_local_time(time))
        for time in ("2026-06-01 10:00", "2026-06-15 23:59", "2026-06-16 00:00")
    ]
    await create_task(session, assignee=agent, status="done")

    assert await get_section_ids(agent_client, "tasks") == get_ids(overdue_task, todays_task)


async def test_pickup_replaces_its_task(agent_client, session, agent):
    await create_vehicle(session, agent=agent)

    counts = (await get_home(agent_client))["counts"]

    assert (counts["pickups"], counts["tasks"]) == (1, 0)


async def test_started_pickup_precedes_an_earlier_one(agent_client, manager_client, session, agent, locality):
    await create_vehicle(session, agent=agent)
    booking = build_pickup_create(await create_vehicle(session), agent, locality, slot="evening")
    await manager_client.post("/pickups", json=booking)

    await agent_client.post(f"/pickups/{booking['id']}/start", json=build_pickup_start())

    assert (await get_section_ids(agent_client, "pickups"))[0] == booking["id"]


async def test_former_agent_receives_no_pickup_address(agent_client, session, agent):
    await create_vehicle(session, agent=agent)
    agent.role = Role.YARD
    await save_entity(session, agent)

    assert get_item_ids(await agent_client.get("/home/pickups")) == []


async def test_follow_up_replaces_only_the_automatic_task_of_its_lead(telecaller_client, session, telecaller):
    lead = await create_lead(session, owner=telecaller)
    await create_follow_up_task(session, lead)
    manual_task = await create_task(session, assignee=telecaller, lead_id=lead.id)

    assert await get_section_ids(telecaller_client, "followUps") == get_ids(lead)
    assert await get_section_ids(telecaller_client, "tasks") == get_ids(manual_task)


async def test_follow_up_task_is_listed_when_its_lead_is_not_due(telecaller_client, session, telecaller):
    task = await create_follow_up_task(
        session, await create_lead(session, owner=telecaller, next_follow_up_at=None)
    )

    assert await get_section_ids(telecaller_client, "tasks") == get_ids(task)


async def test_follow_ups_exclude_other_owners_and_later_days(telecaller_client, session, telecaller):
    await create_lead(session)
    await create_lead(session, owner=telecaller, next_follow_up_at=parse_local_time("2026-06-16 00:00"))

    assert await get_section_ids(telecaller_client, "followUps") == []


async def test_vehicle_waits_for_the_role_of_its_next_stage(yard_client, compliance_client, session):
    collected_vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    received_vehicle = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)

    assert await get_section_ids(yard_client, "vehicles") == get_ids(collected_vehicle)
    assert await get_section_ids(compliance_client, "vehicles") == get_ids(received_vehicle)


async def test_manager_sees_only_overdue_vehicles(manager_client, session):
    await create_vehicle(session)
    overdue_vehicle = await create_vehicle(session, stage_entered_at=NOW - timedelta(days=4))

    assert await get_section_ids(manager_client, "vehicles") == get_ids(overdue_vehicle)


async def test_team_tasks_are_the_overdue_tasks_of_others(manager_client, session, manager, agent):
    await create_task(session, assignee=agent)
    await create_task(session, assignee=manager, due_at=NOW - timedelta(hours=1))
    overdue_task = await create_task(session, assignee=agent, due_at=NOW - timedelta(hours=1))

    assert await get_section_ids(manager_client, "teamTasks") == get_ids(overdue_task)


async def test_yard_operator_has_no_team_tasks(yard_client, session, agent):
    await create_task(session, assignee=agent, due_at=NOW - timedelta(hours=1))

    assert await get_section_ids(yard_client, "teamTasks") == []


async def test_mention_is_listed_until_it_is_read(agent_client, yard_client, session, agent):
    response = await post_comment(
        agent_client, await create_task(session, assignee=agent), "@Suresh please check"
    )
    comment_ids = [response.json()["id"]]
    assert await get_section_ids(yard_client, "mentions") == comment_ids

    await yard_client.post("/mentions/read", json={"commentIds": comment_ids})

    assert await get_section_ids(yard_client, "mentions") == []


async def test_section_previews_four_items_of_its_count(telecaller_client, session, telecaller):
    for _ in range(7):
        await create_lead(session, owner=telecaller)

    home = await get_home(telecaller_client)

    assert (len(home["followUps"]), home["counts"]["followUps"]) == (4, 7)


async def test_pages_of_a_section_hold_every_item(telecaller_client, session, telecaller):
    leads = [await create_lead(session, owner=telecaller) for _ in range(7)]

    first_page = await telecaller_client.get("/home/follow-ups?limit=5")
    second_page = await telecaller_client.get(
        "/home/follow-ups", params={"cursor": first_page.json()["nextCursor"]}
    )

    assert get_item_ids(first_page) + get_item_ids(second_page) == sorted(get_ids(*leads))
