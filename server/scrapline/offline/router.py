from typing import Annotated

from fastapi import APIRouter, Query

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import READ_ONLY, AppSettings, CurrentTime, DatabaseSession
from scrapline.home.section import SectionContext
from scrapline.offline import service
from scrapline.offline.schemas import DigestQuery, OfflineReference, OfflineWork, OfflineWorkQuery

router = APIRouter(prefix="/offline", tags=["offline"])


@router.post("/work", openapi_extra=READ_ONLY)
async def load_offline_work(
    query: OfflineWorkQuery,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> OfflineWork:
    """Return the user's current work. It changes nothing, and is a POST because its ids exceed a URL."""
    context = SectionContext(user, now, settings.business_timezone)
    return await service.load_offline_work(session, query, context, settings)


@router.get("/reference")
async def get_offline_reference(
    query: Annotated[DigestQuery, Query()], session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> OfflineReference:
    return await service.get_offline_reference(session, query, user, now)
