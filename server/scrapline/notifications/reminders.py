"""Upcoming work that the app schedules as local notifications, since a closed app receives no push."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Executable, Integer, exists, literal, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import (
    HELD_VEHICLE_FILTER,
    Lead,
    Locality,
    MutedNotificationKind,
    NotificationKind,
    Pickup,
    PickupStatus,
    User,
    Vehicle,
    build_enum_filter,
)
from scrapline.notifications.schemas import Reminder, ReminderKind
from scrapline.statements import NOW, USER_ID

# Android allows an app 50 scheduled notifications, and iOS 64.
MAX_REMINDERS = 40
# With a bound limit, PostgreSQL would plan the joins again for each request.
ROW_LIMIT = literal_column(str(MAX_REMINDERS), Integer)
NOTICE_PERIODS = {ReminderKind.FOLLOW_UP: timedelta(), ReminderKind.PICKUP: timedelta(hours=1)}


def build_unmuted_filter(kind: NotificationKind) -> ColumnElement[bool]:
    return ~exists().where(MutedNotificationKind.user_id == USER_ID, MutedNotificationKind.kind == kind)


FOLLOW_UPS_STATEMENT = (
    select(
        literal(ReminderKind.FOLLOW_UP.value),
        Lead.id,
        Lead.customer_name,
        literal(""),
        Lead.next_follow_up_at,
    )
    .where(
        Lead.owner_id == USER_ID,
        Lead.next_follow_up_at > NOW,
        Lead.next_follow_up_at.is_distinct_from(Lead.notified_follow_up_at),
        build_unmuted_filter(NotificationKind.FOLLOW_UP_DUE),
    )
    .order_by(Lead.next_follow_up_at, Lead.id)
    .limit(ROW_LIMIT)
)
PICKUPS_STATEMENT = (
    select(
        literal(ReminderKind.PICKUP.value),
        Pickup.id,
        Lead.registration_number,
        Locality.label,
        Pickup.scheduled_at,
    )
    .join_from(Pickup, Vehicle)
    .join(Vehicle.lead)
    .join(Pickup.locality)
    .where(
        Pickup.agent_id == USER_ID,
        build_enum_filter(Pickup.status, [PickupStatus.SCHEDULED]),
        Pickup.scheduled_at > NOW,
        ~HELD_VEHICLE_FILTER,
        build_unmuted_filter(NotificationKind.PICKUP_BOOKED),
    )
    .order_by(Pickup.scheduled_at)
    .limit(ROW_LIMIT)
)
REMINDERS_STATEMENT: Executable = FOLLOW_UPS_STATEMENT.union_all(PICKUPS_STATEMENT)


async def list_reminders(session: AsyncSession, user: User, now: datetime) -> list[Reminder]:
    rows = await session.execute(REMINDERS_STATEMENT, {"user_id": user.id, "now": now})
    reminders = [
        Reminder(
            kind=kind,
            item_id=item_id,
            subject=subject,
            detail=detail,
            scheduled_at=scheduled_at,
            remind_at=scheduled_at - NOTICE_PERIODS[kind],
        )
        for kind, item_id, subject, detail, scheduled_at in rows
    ]
    return sorted(reminders, key=lambda reminder: reminder.remind_at)[:MAX_REMINDERS]
