from datetime import timedelta

from tests.factories.leads import create_lead
from tests.factories.notifications import create_notification
from tests.times import NOW


async def list_unread_subjects(client):
    items = (await client.get("/notifications")).json()["items"]
    return [item["subject"] for item in items if item["readAt"] is None]


async def test_inbox_lists_only_own_notifications_newest_first(session, agent, admin, admin_client):
    await create_notification(session, admin, subject="Older", created_at=NOW - timedelta(hours=1))
    await create_notification(session, admin, subject="Newer")
    await create_notification(session, agent, subject="Another user's")

    assert await list_unread_subjects(admin_client) == ["Newer", "Older"]


async def test_unread_summary_counts_notifications_and_lists_their_items(session, agent, agent_client):
    lead = await create_lead(session, owner=agent)
    await create_notification(session, agent, lead_id=lead.id)
    await create_notification(session, agent)
    await create_notification(session, agent, read_at=NOW)

    response = await agent_client.get("/notifications/unread")

    assert response.json() == {"unreadCount": 2, "itemIds": [str(lead.id)]}


async def test_reading_a_notification_leaves_the_others_unread(session, agent, agent_client):
    notification = await create_notification(session, agent)
    await create_notification(session, agent, subject="Other")

    await agent_client.post("/notifications/read", json={"notificationId": str(notification.id)})

    assert await list_unread_subjects(agent_client) == ["Other"]


async def test_reading_an_item_marks_all_its_notifications(session, agent, agent_client):
    lead = await create_lead(session, owner=agent)
    await create_notification(session, agent, lead_id=lead.id)
    await create_notification(session, agent, lead_id=lead.id)
    await create_notification(session, agent, subject="Other")

    await agent_client.post("/notifications/read", json={"itemId": str(lead.id)})

    assert await list_unread_subjects(agent_client) == ["Other"]


async def test_reading_the_inbox_affects_no_other_user(session, agent, agent_client, admin, admin_client):
    await create_notification(session, admin)
    await create_notification(session, agent)

    await admin_client.post("/notifications/read", json={})

    assert await list_unread_subjects(admin_client) == []
    assert await list_unread_subjects(agent_client) == ["Ramesh Gupta"]


async def test_deleting_a_lead_removes_its_notifications(session, agent, agent_client):
    lead = await create_lead(session, owner=agent)
    await create_notification(session, agent, lead_id=lead.id)

    await agent_client.delete(f"/leads/{lead.id}")

    assert await list_unread_subjects(agent_client) == []
