from uuid import UUID

from fastapi import APIRouter, Depends

from scrapline.auth.dependencies import CurrentAdmin, get_current_user
from scrapline.dependencies import CurrentTime, DatabaseSession
from scrapline.erasure import service
from scrapline.erasure.schemas import ErasureSummary

router = APIRouter(tags=["erasure"])


@router.post("/customers/{customer_id}/erase", status_code=204)
async def erase_customer(
    customer_id: UUID, session: DatabaseSession, admin: CurrentAdmin, now: CurrentTime
) -> None:
    await service.erase_customer(session, customer_id, user=admin, now=now)


@router.get("/erasures", dependencies=[Depends(get_current_user)])
async def list_recent_erasures(session: DatabaseSession) -> list[ErasureSummary]:
    """Return the latest erasures, so that an app that missed `customer.erased` can clear its cache."""
    return [ErasureSummary.model_validate(erasure) for erasure in await service.list_recent_erasures(session)]
