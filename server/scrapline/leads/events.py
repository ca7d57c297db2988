from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.models import Lead, LeadStatus, Vehicle
from scrapline.realtime.events import (
    ALL_USERS,
    Audience,
    LeadChangedEvent,
    ScheduleChangedEvent,
    VehicleStageEvent,
    WorkChangedEvent,
    publish_event,
    publish_events,
)


async def publish_lead_changed(
    session: AsyncSession, lead: Lead, *, previous_owner_id: UUID | None = None
) -> None:
    owner_ids = [lead.owner_id, previous_owner_id] if previous_owner_id else [lead.owner_id]
    await publish_events(
        session,
        (LeadChangedEvent(lead_id=lead.id), Audience(user_ids=owner_ids, roles=SALES_ROLES)),
        (ScheduleChangedEvent(), Audience(user_ids=owner_ids)),
    )
    if lead.status == LeadStatus.CONVERTED:
        # A vehicle and its pickups show details of the lead to users who cannot open it.
        for vehicle_id in await session.scalars(select(Vehicle.id).where(Vehicle.lead_id == lead.id)):
            await publish_event(session, VehicleStageEvent(vehicle_id=vehicle_id), ALL_USERS)


async def publish_work_changed(session: AsyncSession) -> None:
    await publish_events(session, (WorkChangedEvent(), ALL_USERS), (ScheduleChangedEvent(), ALL_USERS))
