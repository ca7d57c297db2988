from datetime import timedelta
from uuid import uuid4

from scrapline.models import Task, TaskKind
from tests.factories.persistence import save_entity
from tests.times import NOW


async def create_follow_up_task(session, lead):
    task = Task(
        kind=TaskKind.FOLLOW_UP,
        title=lead.customer_name,
        assignee_id=lead.owner_id,
        lead_id=lead.id,
        due_at=NOW + timedelta(hours=9),
        created_at=NOW,
    )
    return await save_entity(session, task)


async def create_task(session, *, assignee, creator=None, **overrides):
    defaults = {
        "kind": TaskKind.MANUAL,
        "title": "Refuel the tow truck",
        "assignee_id": assignee.id,
        "creator_id": (creator or assignee).id,
        "due_at": NOW + timedelta(hours=7),
        "done_at": NOW if overrides.get("status") == "done" else None,
        "created_at": NOW - timedelta(days=1),
    }
    return await save_entity(session, Task(**defaults | overrides))


def build_task_fields(assignee, **overrides):
    defaults = {
        "title": "Refuel the tow truck",
        "assigneeId": str(assignee.id),
        "dueAt": (NOW + timedelta(hours=7)).isoformat(),
    }
    return defaults | overrides


def build_task_create(assignee, **overrides):
    return build_task_fields(assignee, id=str(uuid4())) | overrides


async def post_comment(client, task, text, **overrides):
    return await client.post(
        f"/tasks/{task.id}/comments", json={"id": str(uuid4()), "text": text} | overrides
    )
