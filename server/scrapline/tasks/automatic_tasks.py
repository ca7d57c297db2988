"""Changes that other features make to the tasks they generate."""

from datetime import datetime

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.models import UNFINISHED_TASK_FILTER, Task, TaskKind, TaskStatus, User
from scrapline.tasks.events import notify_assignee, publish_task_change


async def add_task(session: AsyncSession, task: Task) -> None:
    session.add(task)
    await publish_task_change(session, task)


async def finish_tasks(
    session: AsyncSession, task_filter: ColumnElement[bool], status: TaskStatus, done_at: datetime | None
) -> None:
    statement = update(Task).where(task_filter, UNFINISHED_TASK_FILTER).values(status=status, done_at=done_at)
    for task in await session.scalars(statement.returning(Task)):
        await publish_task_change(session, task)


async def complete_tasks(session: AsyncSession, task_filter: ColumnElement[bool], done_at: datetime) -> None:
    await finish_tasks(session, task_filter, TaskStatus.DONE, done_at)


async def cancel_tasks(session: AsyncSession, task_filter: ColumnElement[bool]) -> None:
    await finish_tasks(session, task_filter, TaskStatus.CANCELLED, done_at=None)


async def reassign_tasks(
    session: AsyncSession, task_filter: ColumnElement[bool], *, assignee: User, assigner: User, now: datetime
) -> None:
    """A rebooking task goes to `assigner`, a manager or admin, if `assignee` may not book pickups."""
    tasks = await session.scalars(
        select(Task)
        .where(task_filter, UNFINISHED_TASK_FILTER, Task.assignee_id != assignee.id)
        .with_for_update(key_share=True)
    )
    for task in tasks:
        previous_assignee_id = task.assignee_id
        can_perform_task = task.kind != TaskKind.REBOOKING or assignee.role in SALES_ROLES
        task.assignee_id = assignee.id if can_perform_task else assigner.id
        await publish_task_change(session, task, previous_user_ids=[previous_assignee_id])
        await notify_assignee(session, task, assigner=assigner, now=now)
