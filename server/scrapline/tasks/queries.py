from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.auth.access import MANAGEMENT_ROLES, can_edit, require_role
from scrapline.core.errors import NotFoundError
from scrapline.core.pagination import fetch_page
from scrapline.models import (
    UNFINISHED_TASK_FILTER,
    Comment,
    Lead,
    Mention,
    Role,
    Task,
    TaskChange,
    TaskKind,
    TaskStatus,
    User,
    build_enum_filter,
)
from scrapline.statements import USER_ID, SchemaBundle, cache_statement
from scrapline.tasks.access import build_visible_task_filter, can_manage_task, can_reopen_task
from scrapline.tasks.comment_schemas import CommentDetail
from scrapline.tasks.mention_parser import split_segments
from scrapline.tasks.related import (
    RELATED_TYPE,
    build_visible_subject_filter,
    can_open_task_pickup,
    get_visible_description,
)
from scrapline.tasks.schemas import TaskDetail, TaskListQuery, TaskPage, TaskSubject, TaskSummary, TaskView
from scrapline.users.schemas import UserReference

IS_ASSIGNEE = Task.assignee_id == USER_ID
TASK_SUMMARY = SchemaBundle(
    TaskSummary,
    Task,
    assignee=SchemaBundle(UserReference, User),
    related_type=RELATED_TYPE,
    related_id=func.coalesce(Task.lead_id, Task.vehicle_id),
    subject=SchemaBundle(TaskSubject, Lead),
    can_open_related=Lead.id.is_not(None),
    can_start=IS_ASSIGNEE & (Task.status == TaskStatus.OPEN),
    can_complete=IS_ASSIGNEE & UNFINISHED_TASK_FILTER,
)
UNREAD_MENTION_EXISTS = exists().where(
    Mention.comment_id == Comment.id, Mention.user_id == USER_ID, Mention.read_at.is_(None)
)
COMMENTS_STATEMENT = (
    select(Comment, UNREAD_MENTION_EXISTS)
    .where(Comment.task_id == bindparam("task_id"))
    .options(joinedload(Comment.user))
    .order_by(Comment.created_at, Comment.id)
)


def select_task_summaries(role: Role) -> Select[TaskSummary]:
    """Select each task as it appears to the user with `role` and `USER_ID`."""
    return (
        select(TASK_SUMMARY)
        .join_from(Task, Task.assignee)
        .outerjoin_from(Task, Lead, build_visible_subject_filter(role))
    )


def build_view_filter(view: TaskView) -> ColumnElement[bool]:
    if view == TaskView.MINE:
        return IS_ASSIGNEE
    if view == TaskView.DELEGATED:
        return and_(Task.creator_id == USER_ID, Task.creator_id != Task.assignee_id)
    return true()


@cache_statement
def build_list_statement(
    role: Role, view: TaskView, status: TaskStatus | None, *, has_assignee: bool
) -> Select[TaskSummary]:
    return select_task_summaries(role).where(
        build_view_filter(view),
        build_enum_filter(Task.status, [status]) if status else UNFINISHED_TASK_FILTER,
        Task.assignee_id == bindparam("assignee_id") if has_assignee else true(),
    )


@cache_statement
def build_detail_statement(role: Role, visible_filter: ColumnElement[bool]) -> Select[TaskSummary, Task]:
    return (
        select_task_summaries(role)
        .add_columns(Task)
        .where(Task.id == bindparam("task_id"), visible_filter)
        .options(joinedload(Task.creator), joinedload(Task.pickup))
    )


async def list_tasks(session: AsyncSession, query: TaskListQuery, user: User) -> TaskPage:
    if query.view == TaskView.TEAM:
        require_role(user, MANAGEMENT_ROLES)
    statement = build_list_statement(
        user.role, query.view, query.status, has_assignee=query.assignee_id is not None
    )
    tasks, next_cursor = await fetch_page(
        session,
        statement,
        {"user_id": user.id, "assignee_id": query.assignee_id},
        sort_column=Task.due_at,
        page_query=query,
        descending=query.status in (TaskStatus.DONE, TaskStatus.CANCELLED),
        reuse_plan=query.view == TaskView.TEAM and query.assignee_id is None,
    )
    return TaskPage(items=tasks, next_cursor=next_cursor)


async def list_comments(
    session: AsyncSession, task_id: UUID, *, user: User, now: datetime
) -> list[CommentDetail]:
    rows = await session.execute(COMMENTS_STATEMENT, {"task_id": task_id, "user_id": user.id})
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


async def get_task_detail(session: AsyncSession, task_id: UUID, *, user: User, now: datetime) -> TaskDetail:
    statement = build_detail_statement(user.role, build_visible_task_filter(user))
    row = (await session.execute(statement, {"task_id": task_id, "user_id": user.id})).one_or_none()
    if row is None:
        raise NotFoundError("task", task_id)
    summary, task = row
    changes = await session.scalars(
        select(TaskChange)
        .where(TaskChange.task_id == task.id)
        .options(joinedload(TaskChange.user), joinedload(TaskChange.assignee))
        .order_by(TaskChange.sequence_number.desc())
    )
    return TaskDetail.from_entity(
        task,
        **dict(summary),
        description=get_visible_description(task, user),
        comments=await list_comments(session, task.id, user=user, now=now),
        changes=changes.all(),
        can_open_pickup=can_open_task_pickup(user, task),
        can_reopen=task.kind == TaskKind.MANUAL and not task.is_unfinished and can_reopen_task(user, task),
        can_edit=task.kind == TaskKind.MANUAL and task.is_unfinished and can_manage_task(user, task),
    )
