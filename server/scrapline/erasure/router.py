from uuid import UUID

from fastapi import APIRouter, Depends

from scrapline.auth.dependencies import CurrentAdmin, get_current_user
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.erasure import service
from scrapline.erasure.schemas import ErasureDetail, ErasureSummary

router = APIRouter(tags=["erasure"])


@router.post("/customers/{customer_id}/erase", status_code=204)
async def erase_customer(
    customer_id: UUID, session: DatabaseSession, admin: CurrentAdmin, settings: AppSettings, now: CurrentTime
) -> None:
    await service.erase_customer(
        session, customer_id, user=admin, phone_region=settings.phone_region, now=now
    )


@router.get("/leads/{lead_id}/erasure")
async def get_lead_erasure(lead_id: UUID, session: DatabaseSession, _admin: CurrentAdmin) -> ErasureDetail:
    """Return what the erasure of the lead's customer masked, and what it had to keep."""
    return await service.get_erasure_detail(session, lead_id)


@router.get("/erasures", dependencies=[Depends(get_current_user)])
async def list_recent_erasures(session: DatabaseSession) -> list[ErasureSummary]:
    """Return the latest erasures, so that an app that missed `customer.erased` can clear its cache."""
    return await service.list_recent_erasures(session)
