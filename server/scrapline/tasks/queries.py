from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.auth.access import MANAGEMENT_ROLES, can_edit, require_role
from scrapline.core.errors import NotFoundError
from scrapline.core.pagination import fetch_page
from scrapline.models import (
    UNFINISHED_TASK_FILTER,
    UNFINISHED_TASK_STATUSES,
    Comment,
    Lead,
    Mention,
    Task,
    TaskChange,
    TaskKind,
    TaskStatus,
    User,
    build_enum_filter,
)
from scrapline.tasks.access import build_visible_task_filter, can_manage_task, can_reopen_task
from scrapline.tasks.comment_schemas import CommentDetail
from scrapline.tasks.mention_parser import split_segments
from scrapline.tasks.related import (
    RELATED_TYPE,
    build_visible_subject_filter,
    can_open_task_pickup,
    get_visible_description,
)
from scrapline.tasks.schemas import TaskDetail, TaskListQuery, TaskPage, TaskSummary, TaskView

TASK_SUMMARIES = select(
    Task.id,
    Task.kind,
    Task.title,
    Task.erased_at,
    Task.due_at,
    Task.priority,
    Task.status,
    Task.done_at,
    Task.revision,
    Task.pickup_id,
    Task.assignee_id,
    User.name.label("assignee_name"),
    Lead.customer_name,
    Lead.registration_number,
    RELATED_TYPE.label("related_type"),
    func.coalesce(Task.lead_id, Task.vehicle_id).label("related_id"),
    Lead.id.is_not(None).label("can_open_related"),
).join_from(Task, Task.assignee)
# Most tasks have neither changes nor comments, so these say whether those need a query.
HAS_CHANGES = exists().where(TaskChange.task_id == Task.id).label("has_changes")
HAS_COMMENTS = exists().where(Comment.task_id == Task.id).label("has_comments")


def select_task_summaries(user: User) -> Select[*tuple[Any, ...]]:
    """Select the columns that `build_task_summary` reads."""
    return TASK_SUMMARIES.outerjoin_from(Task, Lead, build_visible_subject_filter(user))


def build_task_summary(row: Row[*tuple[Any, ...]], user: User) -> TaskSummary:
    is_assignee = row.assignee_id == user.id
    return TaskSummary.from_entity(
        row,
        assignee={"id": row.assignee_id, "name": row.assignee_name},
        subject=row if row.can_open_related else None,
        can_start=is_assignee and row.status == TaskStatus.OPEN,
        can_complete=is_assignee and row.status in UNFINISHED_TASK_STATUSES,
    )


async def list_tasks(session: AsyncSession, query: TaskListQuery, user: User, now: datetime) -> TaskPage:
    statement = select_task_summaries(user).where(
        build_enum_filter(Task.status, [query.status]) if query.status else UNFINISHED_TASK_FILTER
    )
    match query.view:
        case TaskView.MINE:
            statement = statement.where(Task.assignee_id == user.id)
        case TaskView.DELEGATED:
            statement = statement.where(Task.creator_id == user.id, Task.creator_id != Task.assignee_id)
        case TaskView.TEAM:
            require_role(user, MANAGEMENT_ROLES)
    if query.assignee_id:
        statement = statement.where(Task.assignee_id == query.assignee_id)
    if query.overdue:
        statement = statement.where(UNFINISHED_TASK_FILTER, Task.due_at < now)
    is_finished = query.status in (TaskStatus.DONE, TaskStatus.CANCELLED)
    rows, next_cursor = await fetch_page(
        session, statement, sort_column=Task.due_at, page_query=query, descending=is_finished
    )
    return TaskPage(items=[build_task_summary(row, user) for row in rows], next_cursor=next_cursor)


async def list_comments(
    session: AsyncSession, task_id: UUID, *, user: User, now: datetime
) -> list[CommentDetail]:
    unread_mention_exists = exists().where(
        Mention.comment_id == Comment.id, Mention.user_id == user.id, Mention.read_at.is_(None)
    )
    rows = await session.execute(
        select(Comment, unread_mention_exists)
        .where(Comment.task_id == task_id)
        .options(joinedload(Comment.user))
        .order_by(Comment.created_at, Comment.id)
    )
    return [
        CommentDetail.from_entity(
            comment,
            segments=split_segments(comment),
            mentions=comment.mentioned_user_ids,
            has_unread_mention=has_unread_mention,
            can_edit=can_edit(user, owner_id=comment.user_id, created_at=comment.created_at, now=now),
        )
        for comment, has_unread_mention in rows
    ]


async def list_task_changes(session: AsyncSession, task_id: UUID) -> Sequence[TaskChange]:
    changes = await session.scalars(
        select(TaskChange)
        .where(TaskChange.task_id == task_id)
        .options(joinedload(TaskChange.user), joinedload(TaskChange.assignee))
        .order_by(TaskChange.sequence_number.desc())
    )
    return changes.all()


async def get_task_detail(session: AsyncSession, task_id: UUID, *, user: User, now: datetime) -> TaskDetail:
    result = await session.execute(
        select_task_summaries(user)
        .add_columns(Task, HAS_CHANGES, HAS_COMMENTS)
        .where(Task.id == task_id, build_visible_task_filter(user))
        .options(joinedload(Task.creator), joinedload(Task.pickup))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("task", task_id)
    task = row.Task
    return TaskDetail.from_entity(
        task,
        **dict(build_task_summary(row, user)),
        description=get_visible_description(task, user),
        is_agent_unavailable=task.kind == TaskKind.REBOOKING and not task.description,
        comments=await list_comments(session, task.id, user=user, now=now) if row.has_comments else [],
        changes=await list_task_changes(session, task.id) if row.has_changes else [],
        can_open_pickup=can_open_task_pickup(user, task),
        can_reopen=task.kind == TaskKind.MANUAL and not task.is_unfinished and can_reopen_task(user, task),
        can_edit=task.kind == TaskKind.MANUAL and task.is_unfinished and can_manage_task(user, task),
    )
