"""Changes that users make to tasks directly."""

from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import violates_constraint
from scrapline.core.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from scrapline.idempotency import claim_write_id
from scrapline.models import NotificationKind, Task, TaskChange, TaskChangeKind, TaskKind, TaskStatus, User
from scrapline.tasks.access import build_visible_task_filter, can_manage_task, can_reopen_task
from scrapline.tasks.automatic_tasks import add_task
from scrapline.tasks.events import notify_assignee, publish_task_changed
from scrapline.tasks.related import link_related_item
from scrapline.tasks.schemas import TaskChanges, TaskCreate, TaskReopening, TaskTransition
from scrapline.tasks.timeline import change_assignee, change_due_time, mark_reopened, record_task_change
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
    return task


async def get_task_for_transition(
    session: AsyncSession, task_id: UUID, transition: TaskTransition, *, user: User, now: datetime
) -> Task:
    """Return the locked task if it is assigned to `user` and has not been reopened since they saw it."""
    was_assignee = exists().where(TaskChange.task_id == task_id, TaskChange.previous_assignee_id == user.id)
    task = await session.scalar(
        select(Task)
        .where(Task.id == task_id, build_visible_task_filter(user) | was_assignee)
        .with_for_update(key_share=True)
    )
    if task is None:
        raise NotFoundError("task", task_id)
    if task.assignee_id != user.id:
        message = f"user id={user.id} is not assignee_id={task.assignee_id}"
        if not await session.scalar(select(was_assignee)):
            raise ForbiddenError(ErrorCode.FORBIDDEN, message)
        assignee = await session.get_one(User, task.assignee_id)
        raise ConflictError(ErrorCode.TASK_REASSIGNED, message, assignee_name=assignee.name)
    if transition.predates_revision(task.revision, task.reopened_at, now):
        raise ConflictError(ErrorCode.TASK_REOPENED, f"task id={task.id} has revision={task.revision}")
    return task


def require_future_due_time(due_at: datetime, changed_at: datetime) -> None:
    if due_at <= changed_at:
        message = f"dueAt={due_at} is not after changed_at={changed_at}"
        raise InvalidInputError(ErrorCode.DUE_TIME_IN_PAST, message)


async def create_task(session: AsyncSession, task_create: TaskCreate, *, user: User, now: datetime) -> None:
    if not await claim_write_id(session, task_create, "create_task", target_id=task_create.id, user=user):
        return
    await get_assignable_user(session, task_create.assignee_id)
    task = Task(
        id=task_create.id,
        kind=TaskKind.MANUAL,
        title=task_create.title,
        description=task_create.description,
        assignee_id=task_create.assignee_id,
        creator_id=user.id,
        due_at=task_create.due_at,
        priority=task_create.priority,
        created_at=task_create.get_occurred_at(now),
    )
    require_future_due_time(task.due_at, task.created_at)
    await link_related_item(session, task, task_create, user)
    try:
        await add_task(session, task)
    except IntegrityError as error:
        # `claim_write_id` misses a clash with the id of an automatic task, which no write created.
        if violates_constraint(error, "pk_tasks"):
            message = f"id={task_create.id} belongs to a different task"
            raise ConflictError(ErrorCode.ID_CONFLICT, message) from error
        raise
    await notify_assignee(session, NotificationKind.TASK_ASSIGNED, task, actor=user, now=now)


async def update_task(
    session: AsyncSession, *, task_id: UUID, changes: TaskChanges, user: User, now: datetime
) -> None:
    if changes.assignee_id is not MISSING:
        # Deactivation locks the user before their tasks. The same order here prevents a deadlock.
        await get_assignable_user(session, changes.assignee_id)
    task = await get_editable_task(session, task_id, user)
    require_unfinished_task(task)
    previous_assignee_id, previous_due_at = task.assignee_id, task.due_at

    if changes.assignee_id is not MISSING and changes.assignee_id != previous_assignee_id:
        await notify_assignee(session, NotificationKind.TASK_UNASSIGNED, task, actor=user, now=now)
        change_assignee(session, task, changes.assignee_id, user=user, now=now)
    if changes.due_at is not MISSING and changes.due_at != previous_due_at:
        require_future_due_time(changes.due_at, now)
        if not (await session.get_one(User, task.assignee_id)).active:
            raise InvalidInputError(ErrorCode.USER_UNAVAILABLE, f"assignee id={task.assignee_id} is inactive")
        change_due_time(session, task, changes.due_at, user=user, now=now)
    task.set_values(changes.get_sent_values())

    await publish_task_changed(session, task, previous_user_ids=[previous_assignee_id])
    if task.assignee_id != previous_assignee_id:
        await notify_assignee(session, NotificationKind.TASK_ASSIGNED, task, actor=user, now=now)
    elif task.due_at != previous_due_at:
        await notify_assignee(session, NotificationKind.TASK_RESCHEDULED, task, actor=user, now=now)


async def cancel_manual_task(session: AsyncSession, task: Task, *, user: User, now: datetime) -> None:
    """Cancel the locked `task`, record that in its timeline and notify its assignee."""
    task.status = TaskStatus.CANCELLED
    record_task_change(session, TaskChangeKind.CANCELLED, task, user=user, now=now)
    await publish_task_changed(session, task)
    await notify_assignee(session, NotificationKind.TASK_CANCELLED, task, actor=user, now=now)


async def cancel_task(session: AsyncSession, *, task_id: UUID, user: User, now: datetime) -> None:
    task = await get_editable_task(session, task_id, user)
    if task.status != TaskStatus.CANCELLED:
        require_unfinished_task(task)
        await cancel_manual_task(session, task, user=user, now=now)


async def reopen_task(
    session: AsyncSession, *, task_id: UUID, reopening: TaskReopening, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, reopening, "reopen_task", target_id=task_id, user=user):
        return
    task = await get_task_for_update(session, task_id, user)
    if not can_reopen_task(user, task):
        message = f"user id={user.id} with role={user.role} is neither the assignee nor the creator"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)
    if task.kind != TaskKind.MANUAL:
        raise AutomaticTaskError(task)
    if task.is_unfinished:
        return

    mark_reopened(session, task, user=user, now=now)
    assignee = await session.get_one(User, task.assignee_id)
    if not assignee.active:
        change_assignee(session, task, user.id, user=user, now=now)
    await publish_task_changed(session, task)
    await notify_assignee(session, NotificationKind.TASK_REOPENED, task, actor=user, now=now)


async def start_task(
    session: AsyncSession, *, task_id: UUID, transition: TaskTransition, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, transition, "start_task", target_id=task_id, user=user):
        return
    task = await get_task_for_transition(session, task_id, transition, user=user, now=now)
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
    if not await claim_write_id(session, transition, "complete_task", target_id=task_id, user=user):
        return
    task = await get_task_for_transition(session, task_id, transition, user=user, now=now)
    # A manager who keeps the office's price has no other action that would complete the review.
    if task.kind not in (TaskKind.MANUAL, TaskKind.PRICE_REVIEW):
        raise AutomaticTaskError(task)
    if task.status == TaskStatus.DONE:
        return
    require_unfinished_task(task)
    task.status = TaskStatus.DONE
    task.done_at = max(transition.get_occurred_at(now), task.created_at)
    await publish_task_changed(session, task)
