"""Upcoming work that the app schedules as local notifications, since a closed app receives no push."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import (
    HELD_VEHICLE_FILTER,
    Lead,
    Locality,
    NotificationKind,
    Pickup,
    PickupStatus,
    User,
    Vehicle,
    build_enum_filter,
)
from scrapline.notifications.preferences import get_muted_kinds
from scrapline.notifications.schemas import Reminder, ReminderKind

# Android allows an app 50 scheduled notifications, and iOS 64.
MAX_REMINDERS = 40
PICKUP_NOTICE_PERIOD = timedelta(hours=1)


async def list_follow_up_reminders(session: AsyncSession, user: User, now: datetime) -> list[Reminder]:
    rows = await session.execute(
        select(Lead.id, Lead.customer_name, Lead.next_follow_up_at)
        .where(
            Lead.owner_id == user.id,
            Lead.next_follow_up_at > now,
            Lead.next_follow_up_at.is_distinct_from(Lead.notified_follow_up_at),
        )
        .order_by(Lead.next_follow_up_at, Lead.id)
        .limit(MAX_REMINDERS)
    )
    return [
        Reminder(
            kind=ReminderKind.FOLLOW_UP,
            item_id=lead_id,
            subject=name,
            detail="",
            scheduled_at=time,
            remind_at=time,
        )
        for lead_id, name, time in rows
    ]


async def list_pickup_reminders(session: AsyncSession, user: User, now: datetime) -> list[Reminder]:
    rows = await session.execute(
        select(Pickup.id, Lead.registration_number, Locality.label, Pickup.scheduled_at)
        .join_from(Pickup, Vehicle)
        .join(Vehicle.lead)
        .join(Pickup.locality)
        .where(
            Pickup.agent_id == user.id,
            build_enum_filter(Pickup.status, [PickupStatus.SCHEDULED]),
            Pickup.scheduled_at > now,
            ~HELD_VEHICLE_FILTER,
        )
        .order_by(Pickup.scheduled_at)
        .limit(MAX_REMINDERS)
    )
    return [
        Reminder(
            kind=ReminderKind.PICKUP,
            item_id=pickup_id,
            subject=registration_number,
            detail=locality,
            scheduled_at=time,
            remind_at=time - PICKUP_NOTICE_PERIOD,
        )
        for pickup_id, registration_number, locality, time in rows
    ]


async def list_reminders(session: AsyncSession, user: User, now: datetime) -> list[Reminder]:
    muted_kinds = await get_muted_kinds(session, user.id)
    reminders = []
    if NotificationKind.FOLLOW_UP_DUE not in muted_kinds:
        reminders += await list_follow_up_reminders(session, user, now)
    if NotificationKind.PICKUP_BOOKED not in muted_kinds:
        reminders += await list_pickup_reminders(session, user, now)
    return sorted(reminders, key=lambda reminder: reminder.remind_at)[:MAX_REMINDERS]
