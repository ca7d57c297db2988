from datetime import datetime
from typing import Any, get_args

from sqlalchemy import Executable, func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.home import sections
from scrapline.home.schemas import Home, SectionName
from scrapline.home.section import Section, SectionContext
from scrapline.models import HELD_VEHICLE_FILTER, Role, User, Vehicle
from scrapline.statements import cache_statement

SECTION_ORDERS: dict[Role, list[SectionName]] = {
    Role.TELECALLER: ["followUps", "tasks", "mentions", "vehicles"],
    Role.AGENT: ["pickups", "tasks", "mentions", "followUps"],
    Role.YARD: ["vehicles", "tasks", "mentions", "followUps"],
    Role.COMPLIANCE: ["vehicles", "tasks", "mentions", "followUps"],
    Role.MANAGER: ["teamTasks", "tasks", "mentions", "vehicles", "followUps"],
    Role.ADMIN: ["tasks", "teamTasks", "mentions", "vehicles", "followUps"],
}

HOLD_REASONS_SUBQUERY = (
    select(func.jsonb_object_agg(Vehicle.id, Vehicle.hold_reason, type_=JSONB))
    .where(HELD_VEHICLE_FILTER)
    .scalar_subquery()
)


def build_section(name: SectionName, role: Role) -> Section[Any, Any]:
    match name:
        case "pickups":
            return sections.build_pickup_section(role)
        case "followUps":
            return sections.build_follow_up_section()
        case "vehicles":
            return sections.build_vehicle_section(role)
        case "tasks":
            return sections.build_task_section(role)
        case "teamTasks":
            return sections.build_team_task_section(role)
        case "mentions":
            return sections.build_mention_section()


@cache_statement
def build_counts_statement(role: Role) -> Executable:
    counts = [build_section(name, role).build_count_subquery() for name in SECTION_ORDERS[role]]
    return select(HOLD_REASONS_SUBQUERY, *counts)


async def get_home(session: AsyncSession, *, user: User, settings: Settings, now: datetime) -> Home:
    """Count all of the role's sections in one query, then load only those that have rows."""
    context = SectionContext(session, user, now, settings.business_timezone)
    section_order = SECTION_ORDERS[user.role]
    result = await session.execute(build_counts_statement(user.role), context.parameters)
    hold_reasons, *section_counts = result.one()
    counts = dict.fromkeys(get_args(SectionName), 0) | dict(zip(section_order, section_counts, strict=True))
    previews = {
        name: await build_section(name, user.role).fetch_preview(context) if count else []
        for name, count in counts.items()
    }
    return Home.model_validate(
        {
            "sectionOrder": section_order,
            "counts": counts,
            "vehicleQueue": sections.get_vehicle_queue(user.role),
            "holdReasons": hold_reasons or {},
            **previews,
        }
    )
