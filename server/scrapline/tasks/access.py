from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, true

from scrapline.auth.access import MANAGEMENT_ROLES
from scrapline.models import Comment, Mention, Task, User


def build_participant_filter(user_id: UUID) -> ColumnElement[bool]:
    is_mentioned = (
        exists()
        .where(Comment.task_id == Task.id, Mention.comment_id == Comment.id, Mention.user_id == user_id)
        .correlate(Task)
    )
    return or_(Task.assignee_id == user_id, Task.creator_id == user_id, is_mentioned)


def build_visible_task_filter(user: User) -> ColumnElement[bool]:
    return true() if user.role in MANAGEMENT_ROLES else build_participant_filter(user.id)


def can_manage_task(user: User, task: Task) -> bool:
    return user.role in MANAGEMENT_ROLES or task.creator_id == user.id


def can_reopen_task(user: User, task: Task) -> bool:
    return can_manage_task(user, task) or task.assignee_id == user.id
