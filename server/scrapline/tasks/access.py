from sqlalchemy import ColumnElement, exists, or_, true

from scrapline.auth.access import MANAGEMENT_ROLES
from scrapline.models import Comment, Mention, Task, User


def build_visible_task_filter(user: User) -> ColumnElement[bool]:
    if user.role in MANAGEMENT_ROLES:
        return true()
    is_mentioned = (
        exists()
        .where(Comment.task_id == Task.id, Mention.comment_id == Comment.id, Mention.user_id == user.id)
        .correlate(Task)
    )
    return or_(Task.assignee_id == user.id, Task.creator_id == user.id, is_mentioned)


def can_manage_task(user: User, task: Task) -> bool:
    return user.role in MANAGEMENT_ROLES or task.creator_id == user.id
