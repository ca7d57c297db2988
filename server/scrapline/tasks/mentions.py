"""Mentions and their notifications. To avoid deadlocks, each function changes the mentions first."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import Comment, Mention, Notification, NotificationKind, Task, User
from scrapline.notifications.service import delete_notifications, mark_notifications_read, notify_user


async def add_mention(
    session: AsyncSession, comment: Comment, task: Task, *, user_id: UUID, author: User, now: datetime
) -> None:
    session.add(Mention(comment=comment, user_id=user_id, created_at=now))
    await notify_user(
        session,
        user_id=user_id,
        kind=NotificationKind.MENTION,
        actor=author,
        subject=task.title,
        detail=comment.text,
        task_id=task.id,
        comment_id=comment.id,
        now=now,
    )


async def delete_mentions(session: AsyncSession, comment_id: UUID, user_ids: Collection[UUID]) -> None:
    await session.execute(
        delete(Mention).where(Mention.comment_id == comment_id, Mention.user_id.in_(user_ids))
    )
    await delete_notifications(
        session, and_(Notification.comment_id == comment_id, Notification.user_id.in_(user_ids))
    )


async def mark_mentions_read(
    session: AsyncSession, comment_ids: list[UUID], *, user: User, now: datetime
) -> None:
    await session.execute(
        update(Mention)
        .where(Mention.user_id == user.id, Mention.comment_id.in_(comment_ids), Mention.read_at.is_(None))
        .values(read_at=now)
    )
    await mark_notifications_read(session, Notification.comment_id.in_(comment_ids), user=user, now=now)
