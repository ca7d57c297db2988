from typing import get_args
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.models import MutedNotificationKind, NotificationKind, Role, User
from scrapline.notifications.schemas import NotificationSetting, SettingKind
from scrapline.notifications.service import publish_inbox_changed

AGENT_ONLY_KINDS = (
    NotificationKind.PICKUP_BOOKED,
    NotificationKind.PICKUP_RESCHEDULED,
    NotificationKind.PICKUP_UNASSIGNED,
    NotificationKind.PICKUP_CANCELLED,
)
SETTING_KINDS = get_args(SettingKind)
# Each key follows the setting of its value. A kind with no setting, such as a hold, cannot be muted.
SHARED_SETTINGS = {
    NotificationKind.LEAD_UNASSIGNED: NotificationKind.LEAD_ASSIGNED,
    NotificationKind.LEADS_ASSIGNED: NotificationKind.LEAD_ASSIGNED,
    NotificationKind.LEADS_UNASSIGNED: NotificationKind.LEAD_ASSIGNED,
    NotificationKind.LEADS_EXCHANGED: NotificationKind.LEAD_ASSIGNED,
    NotificationKind.LEADS_LOST: NotificationKind.LEAD_ASSIGNED,
    NotificationKind.LEADS_TRANSFERRED: NotificationKind.LEAD_ASSIGNED,
    NotificationKind.TASK_UNASSIGNED: NotificationKind.TASK_ASSIGNED,
    NotificationKind.TASK_RESCHEDULED: NotificationKind.TASK_ASSIGNED,
    NotificationKind.TASK_CANCELLED: NotificationKind.TASK_ASSIGNED,
    NotificationKind.TASK_REOPENED: NotificationKind.TASK_ASSIGNED,
}


async def get_muted_kinds(session: AsyncSession, user_id: UUID) -> set[NotificationKind]:
    return set(await session.scalars(select(MutedNotificationKind.kind).filter_by(user_id=user_id)))


async def is_muted(session: AsyncSession, user_id: UUID, kind: NotificationKind) -> bool:
    setting_kind = SHARED_SETTINGS.get(kind, kind)
    return setting_kind in SETTING_KINDS and setting_kind in await get_muted_kinds(session, user_id)


async def list_notification_settings(session: AsyncSession, user: User) -> list[NotificationSetting]:
    """Return a setting for each kind that the user's role can receive."""
    muted_kinds = await get_muted_kinds(session, user.id)
    return [
        NotificationSetting(kind=kind, is_enabled=kind not in muted_kinds)
        for kind in SETTING_KINDS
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
    await publish_inbox_changed(session, user.id)
