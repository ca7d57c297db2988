from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import require_edit_access
from scrapline.core.errors import ConflictError, ErrorCode, NotFoundError
from scrapline.idempotency import claim_write_id
from scrapline.models import Comment, Notification, Task, User
from scrapline.notifications.service import update_notification_details
from scrapline.tasks.access import build_visible_task_filter
from scrapline.tasks.comment_schemas import CommentCreate, CommentFields
from scrapline.tasks.events import publish_task_changed
from scrapline.tasks.mention_parser import build_name_index, find_mention_spans, index_existing_mentions
from scrapline.tasks.mentions import add_mention, delete_mentions
from scrapline.tasks.service import get_task_for_update


async def save_comment(
    session: AsyncSession, comment: Comment, task: Task, fields: CommentFields, *, user: User, now: datetime
) -> None:
    """Store `fields`, and notify only the users whom `comment` did not mention before."""
    active_users = await session.execute(select(User.id, User.name).where(User.active))
    name_index = build_name_index({row.id: row.name for row in active_users})
    # An edit keeps a mention whose user has since been renamed or deactivated.
    name_index |= index_existing_mentions(comment)
    previous_user_ids = comment.mentioned_user_ids
    comment.text, comment.erased_at = fields.text, None
    comment.mention_spans = find_mention_spans(fields.text, name_index, fields.mentions)
    session.add(comment)

    if removed_user_ids := set(previous_user_ids) - set(comment.mentioned_user_ids):
        await delete_mentions(session, comment.id, removed_user_ids)
    for user_id in set(comment.mentioned_user_ids) - {*previous_user_ids, user.id}:
        await add_mention(session, comment, task, user_id=user_id, author=user, now=now)
    await publish_task_changed(session, task, previous_user_ids=removed_user_ids)


def require_no_later_erasure(task: Task, occurred_at: datetime) -> None:
    """Raise ConflictError for a comment that was queued before an erasure, since it may name the customer."""
    if task.erased_at and task.erased_at > occurred_at:
        message = f"task id={task.id} was erased after occurred_at={occurred_at}"
        raise ConflictError(ErrorCode.CUSTOMER_ERASED, message)


async def add_comment(
    session: AsyncSession, *, task_id: UUID, comment_create: CommentCreate, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, comment_create, "add_comment", target_id=task_id, user=user):
        return
    task = await get_task_for_update(session, task_id, user)
    occurred_at = comment_create.get_occurred_at(now)
    require_no_later_erasure(task, occurred_at)
    comment = Comment(
        id=comment_create.id,
        task_id=task.id,
        user_id=user.id,
        mention_spans=[],
        created_at=max(occurred_at, task.created_at),
        received_at=now,
    )
    await save_comment(session, comment, task, comment_create, user=user, now=now)


async def get_comment_for_edit(
    session: AsyncSession, comment_id: UUID, *, user: User, now: datetime
) -> tuple[Comment, Task]:
    result = await session.execute(
        select(Comment, Task)
        .join(Task)
        .where(Comment.id == comment_id, build_visible_task_filter(user))
        .with_for_update(of=Comment)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("comment", comment_id)
    comment, task = row
    require_edit_access(user, owner_id=comment.user_id, created_at=comment.created_at, now=now)
    return comment, task


async def update_comment(
    session: AsyncSession, *, comment_id: UUID, fields: CommentFields, user: User, now: datetime
) -> None:
    comment, task = await get_comment_for_edit(session, comment_id, user=user, now=now)
    if fields.text != comment.text:
        comment.edited_at = now
    await save_comment(session, comment, task, fields, user=user, now=now)
    await update_notification_details(session, Notification.comment_id == comment.id, comment.text)


async def delete_comment(session: AsyncSession, *, comment_id: UUID, user: User, now: datetime) -> None:
    comment, task = await get_comment_for_edit(session, comment_id, user=user, now=now)
    await delete_mentions(session, comment.id, comment.mentioned_user_ids)
    await session.delete(comment)
    await publish_task_changed(session, task, previous_user_ids=comment.mentioned_user_ids)
