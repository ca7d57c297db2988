"""The events and notifications that pickups generate."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import Locality, NotificationKind, Pickup, User, Vehicle
from scrapline.notifications.service import notify_user
from scrapline.pickups.access import CUSTOMER_CONTACT_ROLES
from scrapline.realtime.events import (
    ALL_USERS,
    Audience,
    PickupChangedEvent,
    ScheduleChangedEvent,
    VehicleStageEvent,
    publish_events,
)


async def publish_pickup_changed(
    session: AsyncSession, pickup: Pickup, *, previous_agent_id: UUID | None = None
) -> None:
    agent_ids = [pickup.agent_id, previous_agent_id] if previous_agent_id else [pickup.agent_id]
    await publish_events(
        session,
        (PickupChangedEvent(pickup_id=pickup.id), Audience(user_ids=agent_ids, roles=CUSTOMER_CONTACT_ROLES)),
        (ScheduleChangedEvent(), Audience(user_ids=agent_ids)),
        # A vehicle shows its pickup's time and status to users who cannot open the pickup.
        (VehicleStageEvent(vehicle_id=pickup.vehicle_id), ALL_USERS),
    )


async def notify_agent(
    session: AsyncSession,
    kind: NotificationKind,
    pickup: Pickup,
    vehicle: Vehicle,
    *,
    actor: User,
    now: datetime,
) -> None:
    locality = await session.get_one(Locality, pickup.locality_id)
    await notify_user(
        session,
        user_id=pickup.agent_id,
        kind=kind,
        actor=actor,
        subject=str(vehicle.lead.registration_number),
        detail=str(vehicle.hold_reason) if kind == NotificationKind.PICKUP_HELD else locality.label,
        scheduled_at=pickup.scheduled_at,
        # An unassigned agent can no longer open the pickup.
        pickup_id=None if kind == NotificationKind.PICKUP_UNASSIGNED else pickup.id,
        now=now,
    )
