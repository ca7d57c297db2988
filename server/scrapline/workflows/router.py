from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.vehicles.detail import get_vehicle_detail
from scrapline.vehicles.schemas import VehicleDetail
from scrapline.workflows import convert_lead as conversion_workflow
from scrapline.workflows.convert_lead import LeadConversion

router = APIRouter()


@router.post("/leads/{lead_id}/convert", tags=["leads"])
async def convert_lead(
    lead_id: UUID,
    conversion: LeadConversion,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle_id = await conversion_workflow.convert_lead(
        session, lead_id=lead_id, conversion=conversion, user=user, now=now
    )
    return await get_vehicle_detail(session, vehicle_id, user=user, settings=settings, now=now)
