from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.auth.access import MANAGEMENT_ROLES, can_edit, require_role
from scrapline.errors import NotFoundError
from scrapline.models import (
    UNFINISHED_TASK_FILTER,
    Comment,
    Lead,
    Mention,
    Task,
    TaskKind,
    TaskStatus,
    User,
    Vehicle,
)
from scrapline.pagination import fetch_page
from scrapline.tasks.access import build_visible_task_filter, can_manage_task
from scrapline.tasks.comment_schemas import CommentDetail
from scrapline.tasks.mention_parser import split_segments
from scrapline.tasks.related import (
    can_open_task_pickup,
    get_related_type,
    get_visible_description,
    get_visible_subject,
)
from scrapline.tasks.schemas import TaskDetail, TaskListQuery, TaskPage, TaskSummary, TaskView


def select_task_summaries() -> Select[Task]:
    subject_columns = (Lead.customer_name, Lead.registration_number, Lead.owner_id)
    return select(Task).options(
        joinedload(Task.assignee).load_only(User.name),
        joinedload(Task.lead).load_only(*subject_columns),
        joinedload(Task.vehicle).joinedload(Vehicle.lead, innerjoin=False).load_only(*subject_columns),
    )


def build_task_summary(task: Task, user: User) -> TaskSummary:
    subject = get_visible_subject(task, user)
    is_assignee = task.assignee_id == user.id
    return TaskSummary.from_entity(
        task,
        related_type=get_related_type(task),
        related_id=task.lead_id or task.vehicle_id,
        subject=subject,
        can_open_related=subject is not None,
        can_start=is_assignee and task.status == TaskStatus.OPEN,
        can_complete=is_assignee and task.is_unfinished,
    )


def build_view_filter(view: TaskView, user: User) -> ColumnElement[bool]:
    if view == TaskView.MINE:
        return Task.assignee_id == user.id
    if view == TaskView.DELEGATED:
        return and_(Task.creator_id == user.id, Task.creator_id != Task.assignee_id)
    require_role(user, MANAGEMENT_ROLES)
    return true()


async def list_tasks(session: AsyncSession, query: TaskListQuery, user: User) -> TaskPage:
    statement = select_task_summaries().where(
        build_view_filter(query.view, user),
        Task.status == query.status if query.status else UNFINISHED_TASK_FILTER,
    )
    if query.assignee_id:
        statement = statement.where(Task.assignee_id == query.assignee_id)
    tasks, next_cursor = await fetch_page(
        session,
        statement,
        sort_column=Task.due_at,
        page_query=query,
        descending=query.status in (TaskStatus.DONE, TaskStatus.CANCELLED),
    )
    return TaskPage(items=[build_task_summary(task, user) for task in tasks], next_cursor=next_cursor)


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


async def get_task_detail(session: AsyncSession, task_id: UUID, *, user: User, now: datetime) -> TaskDetail:
    task = await session.scalar(
        select_task_summaries()
        .where(Task.id == task_id, build_visible_task_filter(user))
        .options(joinedload(Task.creator), joinedload(Task.pickup))
    )
    if task is None:
        raise NotFoundError("task", task_id)
    return TaskDetail.from_entity(
        task,
        **dict(build_task_summary(task, user)),
        description=get_visible_description(task, user),
        comments=await list_comments(session, task.id, user=user, now=now),
        can_open_pickup=can_open_task_pickup(user, task),
        can_edit=task.kind == TaskKind.MANUAL and task.is_unfinished and can_manage_task(user, task),
    )
