from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.models import Notification, PushStatus, User
from scrapline.notifications.schemas import (
    MAX_PENDING_PUSHES,
    NotificationDetail,
    NotificationPage,
    UnreadSummary,
)
from scrapline.notifications.service import NOTIFICATION_ITEM_ID
from scrapline.pagination import PageQuery, fetch_page


def build_inbox_query(user: User) -> Select[Notification]:
    return select(Notification).where(Notification.user_id == user.id).options(joinedload(Notification.actor))


async def list_notifications(session: AsyncSession, page_query: PageQuery, user: User) -> NotificationPage:
    notifications, next_cursor = await fetch_page(
        session, build_inbox_query(user), sort_column=Notification.created_at, page_query=page_query
    )
    items = [NotificationDetail.model_validate(notification) for notification in notifications]
    return NotificationPage(items=items, next_cursor=next_cursor)


async def get_unread_summary(session: AsyncSession, user: User) -> UnreadSummary:
    result = await session.scalars(
        select(NOTIFICATION_ITEM_ID).where(Notification.user_id == user.id, Notification.read_at.is_(None))
    )
    item_ids = result.all()
    return UnreadSummary(unread_count=len(item_ids), item_ids=sorted(set(filter(None, item_ids))))


async def list_pending_pushes(session: AsyncSession, user: User) -> list[NotificationDetail]:
    """Return the unread notifications that the gateway has finished with and no device has displayed."""
    notifications = await session.scalars(
        build_inbox_query(user)
        .where(
            Notification.read_at.is_(None), Notification.push_status.in_([PushStatus.SENT, PushStatus.FAILED])
        )
        .order_by(Notification.created_at, Notification.id)
        .limit(MAX_PENDING_PUSHES)
    )
    return [NotificationDetail.model_validate(notification) for notification in notifications]
