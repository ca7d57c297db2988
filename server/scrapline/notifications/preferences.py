from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.models import MutedNotificationKind, NotificationKind, Role, User
from scrapline.notifications.schemas import NotificationSetting
from scrapline.notifications.service import publish_inbox_changed

AGENT_ONLY_KINDS = (
    NotificationKind.PICKUP_BOOKED,
    NotificationKind.PICKUP_RESCHEDULED,
    NotificationKind.PICKUP_UNASSIGNED,
    NotificationKind.PICKUP_CANCELLED,
)


async def get_muted_kinds(session: AsyncSession, user_id: UUID) -> set[NotificationKind]:
    return set(await session.scalars(select(MutedNotificationKind.kind).filter_by(user_id=user_id)))


async def list_notification_settings(session: AsyncSession, user: User) -> list[NotificationSetting]:
    """Return a setting for each kind that the user's role can receive."""
    muted_kinds = await get_muted_kinds(session, user.id)
    return [
        NotificationSetting(kind=kind, is_enabled=kind not in muted_kinds)
        for kind in NotificationKind
        if user.role == Role.AGENT or kind not in AGENT_ONLY_KINDS
        if user.role in SALES_ROLES or kind != NotificationKind.WEBSITE_INQUIRY
    ]


async def update_notification_setting(
    session: AsyncSession, *, kind: NotificationKind, is_enabled: bool, user: User
) -> None:
    key = {"user_id": user.id, "kind": kind}
    if is_enabled:
        await session.execute(delete(MutedNotificationKind).filter_by(**key))
    else:
        await session.execute(insert(MutedNotificationKind).values(key).on_conflict_do_nothing())
    # The user's apps reschedule their reminders on this event.
    publish_inbox_changed(session, user.id)
