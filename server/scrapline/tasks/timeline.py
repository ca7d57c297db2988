"""Records who reassigned, rescheduled, cancelled or reopened a task."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import Task, TaskChange, TaskChangeKind, User


def record_task_change(
    session: AsyncSession, kind: TaskChangeKind, task: Task, *, user: User | None, now: datetime
) -> TaskChange:
    """Add a timeline entry for a change that has been applied to `task`, and return the entry."""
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


def change_assignee(
    session: AsyncSession, task: Task, assignee_id: UUID, *, user: User | None, now: datetime
) -> None:
    """Reassign the unfinished `task`. Call it before changing `due_at`, so that a missed one is recorded."""
    previous_assignee_id = task.assignee_id
    was_assigned_in_time = task.reassigned_at is None or task.reassigned_at <= task.due_at
    task.assignee_id, task.reassigned_at = assignee_id, now
    change = record_task_change(session, TaskChangeKind.REASSIGNED, task, user=user, now=now)
    change.previous_assignee_id = previous_assignee_id
    if was_assigned_in_time and task.due_at < now:
        change.missed_due_at = task.due_at
