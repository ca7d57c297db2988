import pytest

from tests.factories.tasks import post_comment


@pytest.fixture
async def comment_id(agent_client, task, yard_operator):
    """The id of the second of two comments that mention `yard_operator`."""
    await post_comment(agent_client, task, f"@{yard_operator.name} first")
    return (await post_comment(agent_client, task, f"@{yard_operator.name} second")).json()["id"]


async def list_unread_details(client):
    notifications = (await client.get("/notifications")).json()["items"]
    return sorted(notification["detail"] for notification in notifications if not notification["readAt"])


async def test_edit_updates_the_text_in_the_inbox(agent_client, yard_client, comment_id):
    await agent_client.put(f"/comments/{comment_id}", json={"text": "@Suresh Pal revised"})

    assert await list_unread_details(yard_client) == ["@Suresh Pal first", "@Suresh Pal revised"]


async def test_removing_a_mention_deletes_its_notification(agent_client, yard_client, comment_id):
    await agent_client.put(f"/comments/{comment_id}", json={"text": "Never mind"})

    assert await list_unread_details(yard_client) == ["@Suresh Pal first"]


async def test_deleting_a_comment_deletes_its_notification(agent_client, yard_client, comment_id):
    await agent_client.delete(f"/comments/{comment_id}")

    assert await list_unread_details(yard_client) == ["@Suresh Pal first"]


async def test_reading_a_mention_leaves_another_in_the_task_unread(yard_client, comment_id):
    await yard_client.post("/mentions/read", json={"commentIds": [comment_id]})

    assert await list_unread_details(yard_client) == ["@Suresh Pal first"]
