from typing import Annotated

from fastapi import APIRouter, Query

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.home import sections, service
from scrapline.home.schemas import AssignedPickupPage, DueFollowUpPage, Home, UnreadMentionPage
from scrapline.pagination import PageQuery
from scrapline.vehicles.schemas import VehiclePage

router = APIRouter(prefix="/home", tags=["home"])

PageParameters = Annotated[PageQuery, Query()]


@router.get("")
async def get_home(
    session: DatabaseSession, user: CurrentUser, settings: AppSettings, now: CurrentTime
) -> Home:
    return await service.get_home(session, user=user, settings=settings, now=now)


@router.get("/pickups")
async def list_assigned_pickups(
    query: PageParameters, session: DatabaseSession, user: CurrentUser
) -> AssignedPickupPage:
    section = sections.build_pickup_section(user)
    return AssignedPickupPage.from_entity(await section.fetch_page(session, query))


@router.get("/follow-ups")
async def list_due_follow_ups(
    query: PageParameters,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> DueFollowUpPage:
    section = sections.build_follow_up_section(user, sections.get_day_end(now, settings.business_timezone))
    return DueFollowUpPage.from_entity(await section.fetch_page(session, query))


@router.get("/vehicles")
async def list_queued_vehicles(
    query: PageParameters, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> VehiclePage:
    section = sections.build_vehicle_section(user, now)
    return VehiclePage.from_entity(await section.fetch_page(session, query))


@router.get("/mentions")
async def list_unread_mentions(
    query: PageParameters, session: DatabaseSession, user: CurrentUser
) -> UnreadMentionPage:
    section = sections.build_mention_section(user)
    return UnreadMentionPage.from_entity(await section.fetch_page(session, query))
