from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import require_edit_access
from scrapline.errors import NotFoundError
from scrapline.idempotency import claim_write_id
from scrapline.models import Comment, Mention, Notification, NotificationKind, Task, User
from scrapline.notifications.service import mark_notifications_read
from scrapline.tasks.access import build_visible_task_filter
from scrapline.tasks.comment_schemas import CommentCreate, CommentFields
from scrapline.tasks.events import notify_mentioned_user, publish_task_change
from scrapline.tasks.mention_parser import build_name_index, find_mention_spans, index_existing_mentions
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
    comment.text = fields.text
    comment.mention_spans = find_mention_spans(fields.text, name_index, fields.mentions)
    session.add(comment)

    if removed_user_ids := set(previous_user_ids) - set(comment.mentioned_user_ids):
        await session.execute(
            delete(Mention).where(Mention.comment_id == comment.id, Mention.user_id.in_(removed_user_ids))
        )
    for user_id in set(comment.mentioned_user_ids) - {*previous_user_ids, user.id}:
        session.add(Mention(comment=comment, user_id=user_id, created_at=now))
        await notify_mentioned_user(session, comment, task, user_id=user_id, author=user, now=now)
    await publish_task_change(session, task, previous_user_ids=removed_user_ids)


async def add_comment(
    session: AsyncSession, *, task_id: UUID, comment_create: CommentCreate, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, comment_create, target_id=task_id, user=user):
        return
    task = await get_task_for_update(session, task_id, user)
    comment = Comment(
        id=comment_create.id,
        task_id=task.id,
        user_id=user.id,
        mention_spans=[],
        created_at=max(comment_create.get_occurred_at(now), task.created_at),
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


async def delete_comment(session: AsyncSession, *, comment_id: UUID, user: User, now: datetime) -> None:
    comment, task = await get_comment_for_edit(session, comment_id, user=user, now=now)
    await session.delete(comment)
    await publish_task_change(session, task, previous_user_ids=comment.mentioned_user_ids)


async def mark_mentions_read(
    session: AsyncSession, comment_ids: list[UUID], *, user: User, now: datetime
) -> None:
    await session.execute(
        update(Mention)
        .where(Mention.user_id == user.id, Mention.comment_id.in_(comment_ids), Mention.read_at.is_(None))
        .values(read_at=now)
    )
    task_ids = select(Comment.task_id).where(Comment.id.in_(comment_ids))
    is_mention_in_tasks = and_(
        Notification.kind == NotificationKind.MENTION, Notification.task_id.in_(task_ids)
    )
    await mark_notifications_read(session, is_mention_in_tasks, user=user, now=now)
