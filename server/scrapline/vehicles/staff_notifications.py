"""Notifications about a vehicle. They hold no price or reason, so a later change of role reveals none."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import QUOTE_ROLES
from scrapline.models import CAN_LOG_IN_FILTER, Notification, NotificationKind, Role, Stage, User, Vehicle
from scrapline.notifications.service import publish_inbox_changed
from scrapline.vehicles.stages import NEXT_STAGES, STAGE_DEFINITIONS

OWNER_NOTIFICATION_STAGES = (Stage.COLLECTED, Stage.CERTIFICATE_ISSUED)


async def notify_staff(
    session: AsyncSession,
    recipient_filter: ColumnElement[bool],
    kind: NotificationKind,
    vehicle: Vehicle,
    *,
    actor: User,
    now: datetime,
) -> None:
    """Notify the matching users except `actor`, with a number of statements that does not grow with them."""
    user_ids = set(
        await session.scalars(select(User.id).where(CAN_LOG_IN_FILTER, User.id != actor.id, recipient_filter))
    )
    session.add_all(
        Notification(
            user_id=user_id,
            kind=kind,
            actor_id=actor.id,
            subject=vehicle.lead.registration_number,
            detail="",
            vehicle_id=vehicle.id,
            stage=vehicle.stage,
            created_at=now,
            next_push_at=now,
        )
        for user_id in user_ids
    )
    await publish_inbox_changed(session, *user_ids)


async def mark_hand_offs_read(session: AsyncSession, vehicle: Vehicle, now: datetime) -> None:
    """Mark the vehicle's earlier hand-offs as read, because their work is done. The owner's are news."""
    user_ids = await session.scalars(
        update(Notification)
        .where(
            Notification.vehicle_id == vehicle.id,
            Notification.kind == NotificationKind.HAND_OFF,
            Notification.user_id != vehicle.lead.owner_id,
            Notification.read_at.is_(None),
        )
        .values(read_at=now)
        .returning(Notification.user_id)
    )
    await publish_inbox_changed(session, *user_ids)


async def notify_hand_off(session: AsyncSession, vehicle: Vehicle, *, actor: User, now: datetime) -> None:
    """Notify the role of the next stage, unless `actor` has it, and at some stages the lead's owner."""
    await mark_hand_offs_read(session, vehicle, now)
    recipient_filters = []
    next_role = get_next_role(vehicle)
    if next_role not in (None, actor.role):
        recipient_filters.append(User.role == next_role)
    if vehicle.stage in OWNER_NOTIFICATION_STAGES:
        recipient_filters.append(User.id == vehicle.lead.owner_id)
    if recipient_filters:
        await notify_staff(
            session, or_(*recipient_filters), NotificationKind.HAND_OFF, vehicle, actor=actor, now=now
        )


def get_next_role(vehicle: Vehicle) -> Role | None:
    """Return the role whose regular work the next stage is. A stage's definition lists that role first."""
    if vehicle.stage == Stage.PICKUP_SCHEDULED and vehicle.is_drop_off:
        return Role.YARD
    return STAGE_DEFINITIONS[NEXT_STAGES[vehicle.stage]].roles[0] if vehicle.stage in NEXT_STAGES else None


async def notify_price_reduction(
    session: AsyncSession, vehicle: Vehicle, *, actor: User, now: datetime
) -> None:
    is_informed_owner = and_(User.id == vehicle.lead.owner_id, User.role.in_(QUOTE_ROLES))
    recipient_filter = or_(User.role == Role.MANAGER, is_informed_owner)
    await notify_staff(
        session, recipient_filter, NotificationKind.PRICE_LOWERED, vehicle, actor=actor, now=now
    )
