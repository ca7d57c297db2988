from datetime import timedelta

from scrapline.models import Task, TaskKind
from tests.factories.persistence import save_entity
from tests.times import NOW


async def create_follow_up_task(session, lead):
    task = Task(
        kind=TaskKind.FOLLOW_UP,
        title=f"Follow up with {lead.customer_name}",
        assignee_id=lead.owner_id,
        lead_id=lead.id,
        due_at=NOW + timedelta(hours=9),
        created_at=NOW,
    )
    return await save_entity(session, task)
