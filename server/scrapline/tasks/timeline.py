"""Records who reassigned, rescheduled, cancelled or reopened a task."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import Task, TaskChange, TaskChangeKind, TaskStatus, User


def record_task_change(
    session: AsyncSession, kind: TaskChangeKind, task: Task, *, user: User | None, now: datetime
) -> TaskChange:
    """Add a timeline entry with the current assignee and due time of `task`, and return the entry."""
    change = TaskChange(
        task_id=task.id,
        kind=kind,
        user_id=user.id if user else None,
        assignee_id=task.assignee_id,
        due_at=task.due_at,
        occurred_at=now,
    )
    session.add(change)
    return change


def record_passed_due_time(change: TaskChange, task: Task) -> None:
    """Copy a passed due time and its result to `change`. Call it before `change` is applied to `task`."""
    change.previous_assignee_id = task.assignee_id
    was_assigned_in_time = task.reassigned_at is None or task.reassigned_at <= task.due_at
    if was_assigned_in_time and task.due_at < change.occurred_at and task.status != TaskStatus.CANCELLED:
        change.passed_due_at, change.previous_done_at = task.due_at, task.done_at


def change_assignee(
    session: AsyncSession, task: Task, assignee_id: UUID, *, user: User | None, now: datetime
) -> None:
    """Reassign the unfinished `task`. Call it before changing `due_at`, so that a missed one is recorded."""
    change = record_task_change(session, TaskChangeKind.REASSIGNED, task, user=user, now=now)
    record_passed_due_time(change, task)
    task.assignee_id = change.assignee_id = assignee_id
    task.reassigned_at = now


def change_due_time(
    session: AsyncSession, task: Task, due_at: datetime, *, user: User | None, now: datetime
) -> None:
    change = record_task_change(session, TaskChangeKind.RESCHEDULED, task, user=user, now=now)
    record_passed_due_time(change, task)
    task.due_at = change.due_at = due_at


def mark_reopened(session: AsyncSession, task: Task, *, user: User, now: datetime) -> None:
    change = record_task_change(session, TaskChangeKind.REOPENED, task, user=user, now=now)
    record_passed_due_time(change, task)
    task.status, task.done_at = TaskStatus.OPEN, None
    task.reopened_at = task.reassigned_at = now
    task.revision += 1
