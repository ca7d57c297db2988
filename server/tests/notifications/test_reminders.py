from datetime import datetime, timedelta

from tests.factories.leads import create_lead
from tests.factories.vehicles import create_vehicle
from tests.times import NOW, parse_local_time


async def list_reminders(client):
    reminders = (await client.get("/reminders")).json()
    return [(reminder["kind"], datetime.fromisoformat(reminder["remindAt"])) for reminder in reminders]


async def test_reminders_are_at_the_follow_up_time_and_an_hour_before_the_slot(session, agent, agent_client):
    await create_lead(session, owner=agent, next_follow_up_at=parse_local_time("2026-06-15 14:00"))
    await create_vehicle(session, agent=agent)

    assert await list_reminders(agent_client) == [
        ("pickup", parse_local_time("2026-06-15 11:00")),
        ("follow_up", parse_local_time("2026-06-15 14:00")),
    ]


async def test_work_of_another_user_has_no_reminder(session, agent, manager_client):
    await create_lead(session, owner=agent)
    await create_vehicle(session, agent=agent)

    assert await list_reminders(manager_client) == []


async def test_past_follow_up_has_no_reminder(session, agent, agent_client):
    await create_lead(session, owner=agent, next_follow_up_at=NOW - timedelta(minutes=1))

    assert await list_reminders(agent_client) == []


async def test_disabled_kind_has_no_reminder(session, agent, agent_client):
    await create_lead(session, owner=agent)
    await create_vehicle(session, agent=agent)

    await agent_client.put("/notification-settings/pickup_booked", json={"isEnabled": False})

    assert [kind for kind, _time in await list_reminders(agent_client)] == ["follow_up"]
