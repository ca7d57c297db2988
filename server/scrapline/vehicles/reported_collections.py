"""A collection that an agent made offline, while the office gave the pickup to someone else."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import (
    CAN_LOG_IN_FILTER,
    NotificationKind,
    OrderRecord,
    OrderRecordKind,
    Role,
    Stage,
    User,
)
from scrapline.notifications.service import notify_user
from scrapline.pickups.events import publish_pickup_changed
from scrapline.pickups.rebooking_tasks import choose_rebooking_assignee
from scrapline.vehicles.loading import lock_vehicle_with_records
from scrapline.vehicles.records import append_order_record


async def report_collection(
    session: AsyncSession, *, vehicle_id: UUID, agent_id: UUID, now: datetime
) -> None:
    """Record the agent's report once, and notify the current agent and the staff who book pickups."""
    vehicle = await lock_vehicle_with_records(session, vehicle_id)
    agent = await session.get_one(User, agent_id)
    if vehicle.stage != Stage.PICKUP_SCHEDULED or vehicle.reported_collector_name == agent.name:
        return
    record = OrderRecord(kind=OrderRecordKind.REPORTED_COLLECTION, user=agent, occurred_at=now)
    await append_order_record(session, vehicle, record)

    pickup = vehicle.current_pickup or vehicle.pickups[-1]
    booker = await choose_rebooking_assignee(session, vehicle.id)
    manager_ids = await session.scalars(select(User.id).where(CAN_LOG_IN_FILTER, User.role == Role.MANAGER))
    for user_id in {pickup.agent_id, booker.id, *manager_ids}:
        await notify_user(
            session,
            user_id=user_id,
            kind=NotificationKind.COLLECTION_REPORTED,
            actor=agent,
            subject=str(vehicle.lead.registration_number),
            pickup_id=pickup.id,
            now=now,
        )
    await publish_pickup_changed(session, pickup)
