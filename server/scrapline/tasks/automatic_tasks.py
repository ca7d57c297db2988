"""Changes that other features make to the tasks they generate."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.models import UNFINISHED_TASK_FILTER, Comment, Task, TaskKind, TaskStatus, User
from scrapline.tasks.events import MENTIONED_USERS, notify_assignee, publish_task_changed, publish_task_event

MENTIONED_USER_IDS = func.array(
    MENTIONED_USERS.where(Comment.task_id == Task.id).correlate(Task).scalar_subquery()
)
TASK_UPDATE = (
    update(Task)
    .returning(Task, MENTIONED_USER_IDS)
    .execution_options(synchronize_session=False, populate_existing=True)
)


async def add_task(session: AsyncSession, task: Task) -> None:
    """`task` must be new, so that it has no mentioned users."""
    session.add(task)
    await session.flush()
    publish_task_event(session, task)


async def update_tasks(
    session: AsyncSession,
    statement: Executable,
    parameters: Mapping[str, object] | None = None,
    *,
    previous_user_ids: Sequence[UUID] = (),
) -> None:
    """Execute a `statement` built from TASK_UPDATE, and publish each change like `publish_task_changed`."""
    for task, mentioned_user_ids in await session.execute(statement, parameters):
        publish_task_event(session, task, [*mentioned_user_ids, *previous_user_ids])


async def finish_tasks(
    session: AsyncSession, task_filter: ColumnElement[bool], status: TaskStatus, done_at: datetime | None
) -> None:
    statement = TASK_UPDATE.where(task_filter, UNFINISHED_TASK_FILTER).values(status=status, done_at=done_at)
    await update_tasks(session, statement)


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
        await publish_task_changed(session, task, previous_user_ids=[previous_assignee_id])
        await notify_assignee(session, task, assigner=assigner, now=now)
