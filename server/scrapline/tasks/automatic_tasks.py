"""Changes that other features make to the tasks they generate."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import (
    UNFINISHED_TASK_FILTER,
    NotificationKind,
    Task,
    TaskKind,
    TaskStatus,
    User,
)
from scrapline.tasks.events import notify_assignee, publish_task_changed, publish_task_event
from scrapline.tasks.timeline import change_assignee


async def add_task(session: AsyncSession, task: Task) -> None:
    """Insert the new `task` and publish its event."""
    session.add(task)
    await session.flush()
    await publish_task_event(session, task)


async def lock_unfinished_tasks(session: AsyncSession, task_filter: ColumnElement[bool]) -> Sequence[Task]:
    statement = select(Task).where(task_filter, UNFINISHED_TASK_FILTER).with_for_update(key_share=True)
    return (await session.scalars(statement)).all()


async def finish_tasks(
    session: AsyncSession, task_filter: ColumnElement[bool], status: TaskStatus, done_at: datetime | None
) -> None:
    for task in await lock_unfinished_tasks(session, task_filter):
        task.status, task.done_at = status, done_at
        await publish_task_changed(session, task)


async def complete_tasks(session: AsyncSession, task_filter: ColumnElement[bool], done_at: datetime) -> None:
    await finish_tasks(session, task_filter, TaskStatus.DONE, done_at)


async def cancel_tasks(session: AsyncSession, task_filter: ColumnElement[bool]) -> None:
    await finish_tasks(session, task_filter, TaskStatus.CANCELLED, done_at=None)


async def reassign_tasks(
    session: AsyncSession,
    task_filter: ColumnElement[bool],
    *,
    assignee: User,
    assigner: User | None,
    now: datetime,
) -> None:
    for task in await lock_unfinished_tasks(session, task_filter & (Task.assignee_id != assignee.id)):
        previous_assignee_id = task.assignee_id
        # A follow-up task moves with its lead, whose previous owner has a notification of their own.
        if task.kind != TaskKind.FOLLOW_UP:
            await notify_assignee(session, NotificationKind.TASK_UNASSIGNED, task, actor=assigner, now=now)
        change_assignee(session, task, assignee.id, user=assigner, now=now)
        await publish_task_changed(session, task, previous_user_ids=[previous_assignee_id])
        await notify_assignee(session, NotificationKind.TASK_ASSIGNED, task, actor=assigner, now=now)


async def reassign_tasks_silently(
    session: AsyncSession, task_filter: ColumnElement[bool], *, assignee: User, assigner: User, now: datetime
) -> None:
    """Reassign without an event or a notification for each task. The caller sends one for all of them."""
    for task in await lock_unfinished_tasks(session, task_filter & (Task.assignee_id != assignee.id)):
        change_assignee(session, task, assignee.id, user=assigner, now=now)
