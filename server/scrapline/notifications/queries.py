from sqlalchemy import select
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
from scrapline.statements import USER_ID, SchemaBundle

ACTOR_NAME = select(User.name).where(User.id == Notification.actor_id).label("actor_name")
INBOX_STATEMENT = select(SchemaBundle(NotificationDetail, Notification, actor_name=ACTOR_NAME)).where(
    Notification.user_id == USER_ID
)
UNREAD_ITEM_IDS_STATEMENT = select(NOTIFICATION_ITEM_ID).where(
    Notification.user_id == USER_ID, Notification.read_at.is_(None)
)
PENDING_PUSHES_STATEMENT = (
    INBOX_STATEMENT.where(Notification.read_at.is_(None))
    .where(build_enum_filter(Notification.push_status, [PushStatus.SENT, PushStatus.FAILED]))
    .order_by(Notification.created_at, Notification.id)
    .limit(MAX_PENDING_PUSHES)
)


async def list_notifications(session: AsyncSession, page_query: PageQuery, user: User) -> NotificationPage:
    notifications, next_cursor = await fetch_page(
        session,
        INBOX_STATEMENT,
        {"user_id": user.id},
        sort_column=Notification.created_at,
        page_query=page_query,
    )
    return NotificationPage(items=notifications, next_cursor=next_cursor)


async def get_unread_summary(session: AsyncSession, user: User) -> UnreadSummary:
    item_ids = (await session.scalars(UNREAD_ITEM_IDS_STATEMENT, {"user_id": user.id})).all()
    return UnreadSummary(unread_count=len(item_ids), item_ids=sorted(set(filter(None, item_ids))))


async def list_pending_pushes(session: AsyncSession, user: User) -> list[NotificationDetail]:
    """Return the unread notifications with push_status sent or failed, which no device has acknowledged."""
    return list(await session.scalars(PENDING_PUSHES_STATEMENT, {"user_id": user.id}))
