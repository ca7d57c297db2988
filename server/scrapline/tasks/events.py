"""The events and notifications that task changes cause."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import MANAGEMENT_ROLES
from scrapline.models import Comment, Mention, NotificationKind, Task, User
from scrapline.notifications.service import notify_user
from scrapline.realtime.events import Audience, TaskChangedEvent, publish_event


async def publish_task_event(session: AsyncSession, task: Task, other_user_ids: Iterable[UUID] = ()) -> None:
    """Publish to the assignee, the creator, management and `other_user_ids`."""
    user_ids = {task.assignee_id, task.creator_id, *other_user_ids}
    audience = Audience(user_ids=[user_id for user_id in user_ids if user_id], roles=MANAGEMENT_ROLES)
    await publish_event(session, TaskChangedEvent(task_id=task.id), audience)


async def publish_task_changed(
    session: AsyncSession, task: Task, previous_user_ids: Iterable[UUID] = ()
) -> None:
    """Publish to the users who can see `task`, and to `previous_user_ids`, who could before the change."""
    await session.flush()
    mentioned_user_ids = await session.scalars(
        select(Mention.user_id).join(Comment).where(Comment.task_id == task.id)
    )
    await publish_task_event(session, task, [*mentioned_user_ids, *previous_user_ids])


async def notify_assignee(
    session: AsyncSession, kind: NotificationKind, task: Task, *, actor: User | None, now: datetime
) -> None:
    await notify_user(
        session,
        user_id=task.assignee_id,
        kind=kind,
        actor=actor,
        subject=task.title,
        scheduled_at=task.due_at,
        task_id=task.id,
        now=now,
    )
