from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES, require_role
from scrapline.errors import ConflictError, ErrorCode
from scrapline.leads.access import build_visible_lead_filter
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.schemas import RegistrationNumber
from scrapline.leads.service import get_lead_for_update, require_registration, set_registration
from scrapline.leads.status import apply_status_change
from scrapline.models import LeadStatus, LeadStatusChange, Stage, User, Vehicle
from scrapline.schemas import RequestModel


class LeadConversion(RequestModel):
    registration_number: RegistrationNumber = Field(default="", description="Required if the lead has none.")


async def convert_lead(
    session: AsyncSession, *, lead_id: UUID, conversion: LeadConversion, user: User, now: datetime
) -> UUID:
    """Return the id of the lead's vehicle, creating the vehicle unless the lead is already converted."""
    require_role(user, SALES_ROLES)
    lead = await get_lead_for_update(session, lead_id, build_visible_lead_filter(user))
    if lead.status == LeadStatus.CONVERTED:
        return (await session.scalars(select(Vehicle.id).where(Vehicle.lead_id == lead.id))).one()
    if lead.status == LeadStatus.LOST:
        raise ConflictError(ErrorCode.LEAD_LOST, f"lead id={lead.id} has status=lost")
    if conversion.registration_number:
        set_registration(lead, conversion.registration_number)
    require_registration(lead.registration_number)

    status_change = LeadStatusChange(
        lead_id=lead.id, user_id=user.id, status=LeadStatus.CONVERTED, occurred_at=now, received_at=now
    )
    await apply_status_change(session, lead, status_change)
    vehicle = Vehicle(
        id=uuid4(),
        lead_id=lead.id,
        stage=Stage.PICKUP_SCHEDULED,
        stage_entered_at=now,
        creator_id=user.id,
        created_at=now,
    )
    session.add_all([status_change, vehicle])
    await publish_lead_changed(session, lead)
    return vehicle.id
