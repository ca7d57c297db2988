from typing import Annotated

from fastapi import APIRouter, Depends, Query

from scrapline.auth.dependencies import get_current_user
from scrapline.dependencies import AppSettings, DatabaseSession
from scrapline.localities import service
from scrapline.localities.distance import Point
from scrapline.localities.schemas import LocalityQuery, LocalitySummary

router = APIRouter(prefix="/localities", tags=["localities"], dependencies=[Depends(get_current_user)])


@router.get("")
async def search_localities(
    locality_query: Annotated[LocalityQuery, Query()], session: DatabaseSession, settings: AppSettings
) -> list[LocalitySummary]:
    yard = Point(settings.yard_latitude, settings.yard_longitude)
    return await service.search_localities(session, search=locality_query.search, yard=yard)
