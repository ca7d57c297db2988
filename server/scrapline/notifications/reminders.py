"""Upcoming work that the app schedules as local notifications, since a closed app receives no push."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.models import Lead, NotificationKind, Pickup, PickupStatus, User, Vehicle
from scrapline.notifications.preferences import get_muted_kinds
from scrapline.notifications.schemas import Reminder, ReminderKind

# Android allows an app 50 scheduled notifications, and iOS 64.
MAX_REMINDERS = 40
PICKUP_REMINDER_NOTICE = timedelta(hours=1)


async def list_follow_up_reminders(session: AsyncSession, user: User, now: datetime) -> list[Reminder]:
    rows = await session.execute(
        select(Lead.id, Lead.customer_name, Lead.next_follow_up_at)
        .where(
            Lead.owner_id == user.id,
            Lead.next_follow_up_at > now,
            Lead.next_follow_up_at.is_distinct_from(Lead.notified_follow_up_at),
        )
        .order_by(Lead.next_follow_up_at)
        .limit(MAX_REMINDERS)
    )
    return [
        Reminder(
            kind=ReminderKind.FOLLOW_UP,
            item_id=lead_id,
            subject=customer_name,
            detail="",
            scheduled_at=follow_up_at,
            remind_at=follow_up_at,
        )
        for lead_id, customer_name, follow_up_at in rows
    ]


async def list_pickup_reminders(session: AsyncSession, user: User, now: datetime) -> list[Reminder]:
    rows = await session.execute(
        select(Pickup, Lead.registration_number)
        .join(Vehicle, Vehicle.id == Pickup.vehicle_id)
        .join(Vehicle.lead)
        .where(
            Pickup.agent_id == user.id,
            Pickup.status == PickupStatus.SCHEDULED,
            Pickup.scheduled_at > now,
        )
        .options(joinedload(Pickup.locality))
        .order_by(Pickup.scheduled_at)
        .limit(MAX_REMINDERS)
    )
    return [
        Reminder(
            kind=ReminderKind.PICKUP,
            item_id=pickup.id,
            subject=registration_number,
            detail=pickup.locality.label,
            scheduled_at=pickup.scheduled_at,
            remind_at=pickup.scheduled_at - PICKUP_REMINDER_NOTICE,
        )
        for pickup, registration_number in rows
    ]


async def list_reminders(session: AsyncSession, user: User, now: datetime) -> list[Reminder]:
    muted_kinds = await get_muted_kinds(session, user.id)
    reminders = []
    if NotificationKind.FOLLOW_UP_DUE not in muted_kinds:
        reminders += await list_follow_up_reminders(session, user, now)
    if NotificationKind.PICKUP_BOOKED not in muted_kinds:
        reminders += await list_pickup_reminders(session, user, now)
    return sorted(reminders, key=lambda reminder: reminder.remind_at)[:MAX_REMINDERS]
