from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, insert, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import Notification, NotificationKind, PushStatus, User
from scrapline.notifications.schemas import ReadSelection
from scrapline.realtime.events import Audience, InboxChangedEvent, publish_events

MAX_DETAIL_LENGTH = 200
NOTIFICATION_ITEM_ID = func.coalesce(
    Notification.lead_id, Notification.pickup_id, Notification.task_id, Notification.vehicle_id
)


def truncate_detail(detail: str) -> str:
    return detail if len(detail) <= MAX_DETAIL_LENGTH else f"{detail[: MAX_DETAIL_LENGTH - 1]}…"


async def publish_inbox_changed(session: AsyncSession, *user_ids: UUID) -> None:
    # Each user gets their own event, because PostgreSQL limits the size of a payload.
    if events := [(InboxChangedEvent(), Audience(user_ids=[user_id])) for user_id in user_ids]:
        await publish_events(session, *events)


async def notify_user(
    session: AsyncSession,
    *,
    user_id: UUID,
    kind: NotificationKind,
    actor: User | None,
    subject: str,
    now: datetime,
    detail: str = "",
    scheduled_at: datetime | None = None,
    lead_id: UUID | None = None,
    pickup_id: UUID | None = None,
    task_id: UUID | None = None,
    comment_id: UUID | None = None,
) -> None:
    """Add an inbox item, which is pushed after the commit. Do nothing if `actor` is the recipient.

    `NotificationDetail` describes `subject` and `detail`. `scheduled_at` is a task's due time, or the time of
    a follow-up or pickup. A tap opens whichever of `lead_id`, `pickup_id` and `task_id` is set.
    """
    if actor and actor.id == user_id:
        return
    # The foreign keys require the rows that the caller has added.
    await session.flush()
    await session.execute(
        insert(Notification).values(
            user_id=user_id,
            kind=kind,
            actor_id=actor.id if actor else None,
            subject=subject,
            detail=truncate_detail(detail),
            scheduled_at=scheduled_at,
            lead_id=lead_id,
            pickup_id=pickup_id,
            task_id=task_id,
            comment_id=comment_id,
            created_at=now,
            next_push_at=now,
        )
    )
    await publish_inbox_changed(session, user_id)


async def update_notification_details(
    session: AsyncSession, notification_filter: ColumnElement[bool], detail: str
) -> None:
    statement = update(Notification).where(notification_filter).values(detail=truncate_detail(detail))
    user_ids = await session.scalars(statement.returning(Notification.user_id))
    await publish_inbox_changed(session, *set(user_ids))


async def delete_notifications(session: AsyncSession, notification_filter: ColumnElement[bool]) -> None:
    statement = delete(Notification).where(notification_filter)
    user_ids = await session.scalars(statement.returning(Notification.user_id))
    await publish_inbox_changed(session, *set(user_ids))


def build_selection_filter(selection: ReadSelection) -> ColumnElement[bool]:
    selection_filter: ColumnElement[bool] = true()
    if selection.notification_id:
        selection_filter &= Notification.id == selection.notification_id
    if selection.item_id:
        selection_filter &= NOTIFICATION_ITEM_ID.in_([selection.item_id])
    return selection_filter


async def mark_notifications_read(
    session: AsyncSession, notification_filter: ColumnElement[bool], *, user: User, now: datetime
) -> None:
    updated_id = await session.scalar(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.read_at.is_(None), notification_filter)
        .values(read_at=now)
        .returning(Notification.id)
    )
    if updated_id:
        await publish_inbox_changed(session, user.id)


async def acknowledge_pushes(session: AsyncSession, notification_ids: list[UUID], user: User) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.id.in_(notification_ids))
        .values(push_status=PushStatus.ACKNOWLEDGED, next_push_at=None)
    )
