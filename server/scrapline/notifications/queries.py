from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.pagination import PageQuery, fetch_page
from scrapline.core.task_names import TaskName
from scrapline.models import Notification, PushStatus, Task, User, build_enum_filter
from scrapline.notifications.schemas import (
    MAX_PENDING_PUSHES,
    NotificationDetail,
    NotificationPage,
    UnreadSummary,
)
from scrapline.notifications.service import NOTIFICATION_ITEM_ID

NOTIFICATIONS_STATEMENT = (
    select(
        Notification.__table__, User.name.label("actor_name"), Task.kind.label("task_kind"), Task.erased_at
    )
    .outerjoin(User, User.id == Notification.actor_id)
    .outerjoin(Task, Task.id == Notification.task_id)
)


def build_notification_detail(row: Row[*tuple[Any, ...]]) -> NotificationDetail:
    task = TaskName(kind=row.task_kind, title=row.subject, erased_at=row.erased_at) if row.task_id else None
    return NotificationDetail.from_entity(row, task=task)


async def get_notification_detail(session: AsyncSession, notification_id: UUID) -> NotificationDetail:
    result = await session.execute(NOTIFICATIONS_STATEMENT.where(Notification.id == notification_id))
    return build_notification_detail(result.one())


async def list_notifications(session: AsyncSession, page_query: PageQuery, user: User) -> NotificationPage:
    rows, next_cursor = await fetch_page(
        session,
        NOTIFICATIONS_STATEMENT.where(Notification.user_id == user.id),
        sort_column=Notification.created_at,
        page_query=page_query,
    )
    return NotificationPage(items=[build_notification_detail(row) for row in rows], next_cursor=next_cursor)


async def get_unread_summary(session: AsyncSession, user: User) -> UnreadSummary:
    statement = select(NOTIFICATION_ITEM_ID).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    item_ids = (await session.scalars(statement)).all()
    return UnreadSummary(unread_count=len(item_ids), item_ids=sorted(set(filter(None, item_ids))))


async def list_pending_pushes(session: AsyncSession, user: User) -> list[NotificationDetail]:
    """Return the unread notifications with push_status sent or failed, which no device has acknowledged."""
    rows = await session.execute(
        NOTIFICATIONS_STATEMENT.where(Notification.user_id == user.id)
        .where(Notification.read_at.is_(None))
        .where(build_enum_filter(Notification.push_status, [PushStatus.SENT, PushStatus.FAILED]))
        .order_by(Notification.created_at, Notification.id)
        .limit(MAX_PENDING_PUSHES)
    )
    return [build_notification_detail(row) for row in rows]
