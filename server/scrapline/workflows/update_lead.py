from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.holds.service import inherit_hold
from scrapline.leads import service as lead_service
from scrapline.leads.schemas import LeadFields
from scrapline.models import UNCANCELLED_VEHICLE_FILTER, Stage, User, Vehicle
from scrapline.vehicles.loading import load_vehicle

VEHICLE_LOCK_STATEMENT = (
    select(Vehicle.id)
    .where(Vehicle.lead_id == bindparam("lead_id"), UNCANCELLED_VEHICLE_FILTER, Vehicle.stage != Stage.CLOSED)
    .with_for_update(of=Vehicle, key_share=True)
)


async def update_lead(
    session: AsyncSession, *, lead_id: UUID, fields: LeadFields, user: User, settings: Settings, now: datetime
) -> None:
    """Edit a lead. If its registration changes, its vehicle inherits a hold on the new registration."""
    # Cancellation locks a vehicle before its lead. The same order here prevents a deadlock.
    await session.execute(VEHICLE_LOCK_STATEMENT, {"lead_id": lead_id})
    has_new_registration = await lead_service.update_lead(
        session, lead_id=lead_id, fields=fields, user=user, settings=settings, now=now
    )
    if not has_new_registration:
        return
    # A conversion may have created the vehicle while this transaction waited for the lead's lock.
    if vehicle_id := await session.scalar(VEHICLE_LOCK_STATEMENT, {"lead_id": lead_id}):
        vehicle = await load_vehicle(session, vehicle_id)
        await inherit_hold(session, vehicle, vehicle.lead, now)
