"""Changes that users make to tasks directly."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from scrapline.idempotency import claim_write_id
from scrapline.models import Task, TaskKind, TaskStatus, User
from scrapline.tasks.access import build_visible_task_filter, can_manage_task
from scrapline.tasks.automatic_tasks import add_task
from scrapline.tasks.events import notify_assignee, publish_task_changed
from scrapline.tasks.related import link_related_item
from scrapline.tasks.schemas import TaskCreate, TaskFields, TaskTransition
from scrapline.users.service import get_assignable_user


class AutomaticTaskError(ConflictError):
    def __init__(self, task: Task) -> None:
        message = f"task id={task.id} has kind={task.kind} and changes only with its lead or pickup"
        super().__init__(ErrorCode.TASK_AUTOMATIC, message)


def require_unfinished_task(task: Task) -> None:
    if not task.is_unfinished:
        raise ConflictError(ErrorCode.TASK_FINISHED, f"task id={task.id} has status={task.status}")


async def get_task_for_update(session: AsyncSession, task_id: UUID, user: User) -> Task:
    task = await session.scalar(
        select(Task)
        .where(Task.id == task_id, build_visible_task_filter(user))
        .with_for_update(key_share=True)
    )
    if task is None:
        raise NotFoundError("task", task_id)
    return task


async def get_editable_task(session: AsyncSession, task_id: UUID, user: User) -> Task:
    task = await get_task_for_update(session, task_id, user)
    if not can_manage_task(user, task):
        message = f"user id={user.id} with role={user.role} is not creator_id={task.creator_id}"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)
    if task.kind != TaskKind.MANUAL:
        raise AutomaticTaskError(task)
    require_unfinished_task(task)
    return task


async def get_assigned_task(session: AsyncSession, task_id: UUID, user: User) -> Task:
    task = await get_task_for_update(session, task_id, user)
    if task.assignee_id != user.id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user id={user.id} is not assignee_id={task.assignee_id}")
    return task


def apply_task_fields(task: Task, fields: TaskFields, changed_at: datetime) -> None:
    # An overdue task keeps its due time when only its other fields change.
    if fields.due_at != task.due_at and fields.due_at <= changed_at:
        message = f"dueAt={fields.due_at} is not after changed_at={changed_at}"
        raise InvalidInputError(ErrorCode.DUE_TIME_IN_PAST, message)
    task.title = fields.title
    task.description = fields.description
    task.assignee_id = fields.assignee_id
    task.due_at = fields.due_at
    task.priority = fields.priority


async def create_task(session: AsyncSession, task_create: TaskCreate, *, user: User, now: datetime) -> None:
    if not await claim_write_id(session, task_create, target_id=task_create.id, user=user):
        return
    # An automatic task has no write id for claim_write_id to conflict with.
    if await session.get(Task, task_create.id):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={task_create.id} belongs to a different task")
    await get_assignable_user(session, task_create.assignee_id)
    task = Task(
        id=task_create.id,
        kind=TaskKind.MANUAL,
        creator_id=user.id,
        created_at=task_create.get_occurred_at(now),
    )
    apply_task_fields(task, task_create, task.created_at)
    await link_related_item(session, task, task_create, user)
    await add_task(session, task)
    await notify_assignee(session, task, assigner=user, now=now)


async def update_task(
    session: AsyncSession, *, task_id: UUID, fields: TaskFields, user: User, now: datetime
) -> None:
    # Deactivation locks the user before their tasks. The same order here prevents a deadlock.
    await get_assignable_user(session, fields.assignee_id)
    task = await get_editable_task(session, task_id, user)
    previous_assignee_id = task.assignee_id
    apply_task_fields(task, fields, now)
    await publish_task_changed(session, task, previous_user_ids=[previous_assignee_id])
    if task.assignee_id != previous_assignee_id:
        await notify_assignee(session, task, assigner=user, now=now)


async def cancel_task(session: AsyncSession, *, task_id: UUID, user: User) -> None:
    task = await get_editable_task(session, task_id, user)
    task.status = TaskStatus.CANCELLED
    await publish_task_changed(session, task)


async def start_task(session: AsyncSession, *, task_id: UUID, transition: TaskTransition, user: User) -> None:
    if not await claim_write_id(session, transition, target_id=task_id, user=user):
        return
    task = await get_assigned_task(session, task_id, user)
    if task.kind == TaskKind.PICKUP:
        raise AutomaticTaskError(task)
    # A queued Start can arrive after the interaction or booking that completed the task.
    if task.status in (TaskStatus.IN_PROGRESS, TaskStatus.DONE):
        return
    require_unfinished_task(task)
    task.status = TaskStatus.IN_PROGRESS
    await publish_task_changed(session, task)


async def complete_task(
    session: AsyncSession, *, task_id: UUID, transition: TaskTransition, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, transition, target_id=task_id, user=user):
        return
    task = await get_assigned_task(session, task_id, user)
    if task.kind != TaskKind.MANUAL:
        raise AutomaticTaskError(task)
    if task.status == TaskStatus.DONE:
        return
    require_unfinished_task(task)
    task.status = TaskStatus.DONE
    task.done_at = max(transition.get_occurred_at(now), task.created_at)
    await publish_task_changed(session, task)
