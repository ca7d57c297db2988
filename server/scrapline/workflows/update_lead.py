from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.holds.service import inherit_hold
from scrapline.leads import service as lead_service
from scrapline.leads.schemas import LeadFields
from scrapline.leads.search import build_registration_key
from scrapline.models import UNCANCELLED_VEHICLE_FILTER, Lead, Stage, User, Vehicle
from scrapline.vehicles.detail import load_vehicle

VEHICLE_LOCK_STATEMENT = (
    select(Vehicle.id, Lead.registration_key)
    .join(Vehicle.lead)
    .where(Lead.id == bindparam("lead_id"), UNCANCELLED_VEHICLE_FILTER, Vehicle.stage != Stage.CLOSED)
    .with_for_update(of=Vehicle, key_share=True)
)


async def update_lead(
    session: AsyncSession, *, lead_id: UUID, fields: LeadFields, user: User, settings: Settings, now: datetime
) -> None:
    """Edit a lead. If its registration changes, its vehicle inherits a hold on the new registration."""
    # Cancellation locks a vehicle before its lead. The same order here prevents a deadlock.
    vehicle_row = (await session.execute(VEHICLE_LOCK_STATEMENT, {"lead_id": lead_id})).one_or_none()
    await lead_service.update_lead(
        session, lead_id=lead_id, fields=fields, user=user, settings=settings, now=now
    )
    if vehicle_row and vehicle_row.registration_key != build_registration_key(fields.registration_number):
        vehicle = await load_vehicle(session, vehicle_row.id)
        await inherit_hold(session, vehicle, vehicle.lead, now)
