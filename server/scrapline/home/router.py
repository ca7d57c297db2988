from typing import Annotated

from fastapi import APIRouter, Depends, Query

from scrapline.auth.access import MANAGEMENT_ROLES, require_role
from scrapline.auth.dependencies import CurrentUser
from scrapline.core.pagination import PageQuery
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.home import sections, service
from scrapline.home.schemas import AssignedPickupPage, DueFollowUpPage, Home, UnreadMentionPage
from scrapline.home.section import SectionContext
from scrapline.tasks.schemas import TaskPage
from scrapline.vehicles.schemas import VehiclePage

router = APIRouter(prefix="/home", tags=["home"])


async def get_section_context(user: CurrentUser, settings: AppSettings, now: CurrentTime) -> SectionContext:
    return SectionContext(user, now, settings.business_timezone)


CurrentSectionContext = Annotated[SectionContext, Depends(get_section_context, scope="function")]
PageParameters = Annotated[PageQuery, Query()]


@router.get("")
async def get_home(session: DatabaseSession, context: CurrentSectionContext) -> Home:
    return await service.get_home(session, context)


@router.get("/pickups")
async def list_assigned_pickups(
    query: PageParameters, session: DatabaseSession, context: CurrentSectionContext
) -> AssignedPickupPage:
    section = sections.build_pickup_section(context)
    return AssignedPickupPage.from_entity(await section.fetch_page(session, query))


@router.get("/follow-ups")
async def list_due_follow_ups(
    query: PageParameters, session: DatabaseSession, context: CurrentSectionContext
) -> DueFollowUpPage:
    return DueFollowUpPage.from_entity(
        await sections.build_follow_up_section(context).fetch_page(session, query)
    )


@router.get("/vehicles")
async def list_queued_vehicles(
    query: PageParameters, session: DatabaseSession, context: CurrentSectionContext
) -> VehiclePage:
    section = sections.build_vehicle_section(context)
    return VehiclePage.from_entity(await section.fetch_page(session, query))


@router.get("/team-tasks")
async def list_team_tasks(
    query: PageParameters, session: DatabaseSession, context: CurrentSectionContext
) -> TaskPage:
    require_role(context.user, MANAGEMENT_ROLES)
    return TaskPage.from_entity(await sections.build_team_task_section(context).fetch_page(session, query))


@router.get("/mentions")
async def list_unread_mentions(
    query: PageParameters, session: DatabaseSession, context: CurrentSectionContext
) -> UnreadMentionPage:
    return UnreadMentionPage.from_entity(
        await sections.build_mention_section(context).fetch_page(session, query)
    )
