from collections.abc import Callable
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import MANAGEMENT_ROLES, SALES_ROLES
from scrapline.home import sections
from scrapline.home.schemas import Home, SectionName
from scrapline.home.section import Section, SectionContext
from scrapline.home.setup import get_setup_progress
from scrapline.home.today import get_day_figures, get_pickup_progress, list_finished_pickups
from scrapline.models import HELD_VEHICLE_FILTER, Role, Vehicle

SECTION_ORDERS: dict[Role, list[SectionName]] = {
    Role.TELECALLER: ["followUps", "tasks", "mentions", "vehicles"],
    Role.AGENT: ["pickups", "tasks", "mentions", "followUps"],
    Role.YARD: ["vehicles", "tasks", "mentions", "followUps"],
    Role.COMPLIANCE: ["vehicles", "tasks", "mentions", "followUps"],
    Role.MANAGER: ["tasks", "teamTasks", "mentions", "vehicles", "followUps"],
    Role.ADMIN: ["tasks", "teamTasks", "mentions", "vehicles", "followUps"],
}

HOLD_REASONS_SUBQUERY = (
    select(func.jsonb_object_agg(Vehicle.id, Vehicle.hold_reason, type_=JSONB))
    .where(HELD_VEHICLE_FILTER)
    .scalar_subquery()
)


SECTION_BUILDERS: dict[SectionName, Callable[[SectionContext], Section[Any]]] = {
    "pickups": sections.build_pickup_section,
    "followUps": sections.build_follow_up_section,
    "vehicles": sections.build_vehicle_section,
    "tasks": sections.build_task_section,
    "teamTasks": sections.build_team_task_section,
    "mentions": sections.build_mention_section,
}


async def get_home(session: AsyncSession, context: SectionContext) -> Home:
    """Count all of the role's sections in one query, then load only those that have rows."""
    role = context.user.role
    section_order = SECTION_ORDERS[role]
    sections_by_name = {name: SECTION_BUILDERS[name](context) for name in section_order}
    count_subqueries = [section.build_count_subquery() for section in sections_by_name.values()]
    result = await session.execute(select(HOLD_REASONS_SUBQUERY, *count_subqueries))
    hold_reasons, *section_counts = result.one()
    counts = dict.fromkeys(SECTION_BUILDERS, 0) | dict(zip(section_order, section_counts, strict=True))
    previews = {
        name: await sections_by_name[name].fetch_preview(session) if count else []
        for name, count in counts.items()
    }
    return Home.model_validate(
        {
            "sectionOrder": section_order,
            "counts": counts,
            "vehicleQueue": sections.get_vehicle_queue(role),
            "dayFigures": await get_day_figures(session, context) if role in MANAGEMENT_ROLES else None,
            "pickupProgress": await get_pickup_progress(session, context) if role in SALES_ROLES else None,
            "setupProgress": await get_setup_progress(session) if role == Role.ADMIN else None,
            "finishedPickups": await list_finished_pickups(session, context) if role == Role.AGENT else [],
            "holdReasons": hold_reasons or {},
            **previews,
        },
        by_alias=True,
    )
