from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.pagination import PageQuery, fetch_page
from scrapline.models import Notification, PushStatus, User, build_enum_filter
from scrapline.notifications.schemas import (
    MAX_PENDING_PUSHES,
    NotificationDetail,
    NotificationPage,
    UnreadSummary,
)
from scrapline.notifications.service import NOTIFICATION_ITEM_ID


def select_notifications(user: User) -> Select[*tuple[Any, ...]]:
    return (
        select(Notification.__table__, User.name.label("actor_name"))
        .outerjoin(User, User.id == Notification.actor_id)
        .where(Notification.user_id == user.id)
    )


async def list_notifications(session: AsyncSession, page_query: PageQuery, user: User) -> NotificationPage:
    rows, next_cursor = await fetch_page(
        session, select_notifications(user), sort_column=Notification.created_at, page_query=page_query
    )
    return NotificationPage(items=rows, next_cursor=next_cursor)


async def get_unread_summary(session: AsyncSession, user: User) -> UnreadSummary:
    statement = select(NOTIFICATION_ITEM_ID).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    item_ids = (await session.scalars(statement)).all()
    return UnreadSummary(unread_count=len(item_ids), item_ids=sorted(set(filter(None, item_ids))))


async def list_pending_pushes(session: AsyncSession, user: User) -> list[NotificationDetail]:
    """Return the unread notifications with push_status sent or failed, which no device has acknowledged."""
    rows = await session.execute(
        select_notifications(user)
        .where(Notification.read_at.is_(None))
        .where(build_enum_filter(Notification.push_status, [PushStatus.SENT, PushStatus.FAILED]))
        .order_by(Notification.created_at, Notification.id)
        .limit(MAX_PENDING_PUSHES)
    )
    return [NotificationDetail.model_validate(row) for row in rows]
