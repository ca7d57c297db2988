from typing import Annotated

from fastapi import APIRouter, Query

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.search import service
from scrapline.search.schemas import SearchQuery, SearchResults

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_records(
    query: Annotated[SearchQuery, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> SearchResults:
    return await service.search_records(session, query.search, user=user, settings=settings, now=now)
