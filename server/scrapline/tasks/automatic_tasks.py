"""Changes that other features make to the tasks they generate."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Update, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import UNFINISHED_TASK_STATUSES, Task, TaskStatus


def build_unfinished_task_update(task_filter: ColumnElement[bool]) -> Update:
    return update(Task).where(task_filter, Task.status.in_(UNFINISHED_TASK_STATUSES))


async def complete_tasks(session: AsyncSession, task_filter: ColumnElement[bool], done_at: datetime) -> None:
    await session.execute(
        build_unfinished_task_update(task_filter).values(status=TaskStatus.DONE, done_at=done_at)
    )


async def cancel_tasks(session: AsyncSession, task_filter: ColumnElement[bool]) -> None:
    await session.execute(build_unfinished_task_update(task_filter).values(status=TaskStatus.CANCELLED))


async def reassign_tasks(session: AsyncSession, task_filter: ColumnElement[bool], assignee_id: UUID) -> None:
    await session.execute(build_unfinished_task_update(task_filter).values(assignee_id=assignee_id))
