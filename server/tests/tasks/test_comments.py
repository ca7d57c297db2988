from datetime import timedelta

import pytest

from scrapline.models import Comment, Mention, Notification
from tests.factories.persistence import count_rows, load_entity, save_entity
from tests.factories.tasks import post_comment
from tests.factories.users import create_user
from tests.responses import get_error
from tests.times import NOW


async def get_comments(client, task):
    return (await client.get(f"/tasks/{task.id}")).json()["comments"]


@pytest.fixture
async def comment_id(agent_client, task, yard_operator):
    return (await post_comment(agent_client, task, f"👍 @{yard_operator.name} please check")).json()["id"]


async def test_only_the_named_users_are_notified_once_despite_an_edit(
    agent_client, session, task, list_notified_user_ids
):
    await create_user(session, name="Ravi")
    expected_users = [await create_user(session, name=name) for name in ("Ravi Kumar", "सीता")]
    text = "@Ravi Kumar, @सीता see a@b.example"
    comment_id = (await post_comment(agent_client, task, text)).json()["id"]

    response = await agent_client.put(f"/comments/{comment_id}", json={"text": f"Urgent: {text} @सीता"})

    assert response.status_code == 200
    assert await list_notified_user_ids("mention") == sorted(user.id for user in expected_users)


@pytest.mark.usefixtures("comment_id")
async def test_segments_mark_the_mention(agent_client, task, yard_operator):
    [comment] = await get_comments(agent_client, task)

    assert comment["segments"] == [
        {"text": "👍 ", "userId": None},
        {"text": "@Suresh Pal", "userId": str(yard_operator.id)},
        {"text": " please check", "userId": None},
    ]


async def test_inactive_user_is_not_mentioned(agent_client, session, task):
    await create_user(session, name="Ravi", active=False)

    await post_comment(agent_client, task, "@Ravi please check")

    assert (await get_comments(agent_client, task))[0]["mentions"] == []


async def test_edit_keeps_the_mention_of_a_renamed_user(
    agent_client, session, task, comment_id, yard_operator
):
    yard_operator.name = "S. Pal"
    await save_entity(session, yard_operator)

    await agent_client.put(f"/comments/{comment_id}", json={"text": "@Suresh Pal today"})

    [comment] = await get_comments(agent_client, task)
    assert (comment["text"], comment["mentions"]) == ("@Suresh Pal today", [str(yard_operator.id)])


async def test_removing_a_mention_revokes_access(agent_client, yard_client, task, comment_id):
    await agent_client.put(f"/comments/{comment_id}", json={"text": "Never mind"})

    assert (await yard_client.get(f"/tasks/{task.id}")).status_code == 404


async def test_replay_does_not_restore_a_deleted_comment(agent_client, task):
    comment_id = (await post_comment(agent_client, task, "Replayed")).json()["id"]
    await agent_client.delete(f"/comments/{comment_id}")

    response = await post_comment(agent_client, task, "Replayed", id=comment_id)

    assert (response.status_code, await get_comments(agent_client, task)) == (201, [])


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (2000, 201), (2001, 422)])
async def test_comment_has_1_to_2000_characters(agent_client, task, length, expected_status, session):
    assert (await post_comment(agent_client, task, "क" * length)).status_code == expected_status
    assert await count_rows(session, Comment) == (1 if expected_status == 201 else 0)


async def test_user_without_access_cannot_comment(yard_client, task):
    assert get_error(await post_comment(yard_client, task, "@Suresh Pal")) == (404, "not_found")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
@pytest.mark.parametrize(
    ("editor", "age", "is_allowed"),
    [
        ("author", timedelta(hours=24), True),
        ("author", timedelta(hours=24, seconds=1), False),
        ("task_creator", timedelta(), False),
        ("manager", timedelta(days=30), True),
    ],
)
async def test_authors_edit_for_24_hours_and_managers_at_any_time(
    create_client, clock, comment_id, agent, telecaller, manager, method, editor, age, is_allowed
):
    clock.current_time = NOW + age
    client = await create_client({"author": agent, "task_creator": telecaller, "manager": manager}[editor])

    response = await client.request(method, f"/comments/{comment_id}", json={"text": "Changed"})

    assert response.status_code in ((200, 204) if is_allowed else (403,))


async def test_reading_a_mention_also_reads_its_notification(yard_client, session, comment_id):
    await yard_client.post("/mentions/read", json={"commentIds": [comment_id]})

    assert (await load_entity(session, Mention)).read_at == NOW
    assert (await load_entity(session, Notification)).read_at == NOW


async def test_mention_stays_unread_when_another_user_reads_the_comment(
    agent_client, yard_client, task, comment_id
):
    await agent_client.post("/mentions/read", json={"commentIds": [comment_id]})

    assert (await get_comments(yard_client, task))[0]["hasUnreadMention"]
