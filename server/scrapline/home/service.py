from datetime import datetime
from typing import Any, get_args

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.home import sections
from scrapline.home.schemas import Home, SectionName
from scrapline.home.section import Section
from scrapline.models import Role, User, Vehicle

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
    .where(Vehicle.hold_reason.is_not(None))
    .scalar_subquery()
)


def build_section(name: SectionName, *, user: User, now: datetime, day_end: datetime) -> Section[Any, Any]:
    match name:
        case "pickups":
            return sections.build_pickup_section(user)
        case "followUps":
            return sections.build_follow_up_section(user, day_end)
        case "vehicles":
            return sections.build_vehicle_section(user, now)
        case "tasks":
            return sections.build_task_section(user, day_end)
        case "teamTasks":
            return sections.build_team_task_section(user, now)
        case "mentions":
            return sections.build_mention_section(user)


async def get_home(session: AsyncSession, *, user: User, settings: Settings, now: datetime) -> Home:
    """Count all of the role's sections in one query, then load only those that have rows."""
    day_end = sections.get_day_end(now, settings.business_timezone)
    role_sections = {
        name: build_section(name, user=user, now=now, day_end=day_end) for name in SECTION_ORDERS[user.role]
    }
    result = await session.execute(
        select(HOLD_REASONS_SUBQUERY, *(section.build_count_subquery() for section in role_sections.values()))
    )
    hold_reasons, *section_counts = result.one()
    counts = dict.fromkeys(get_args(SectionName), 0) | dict(zip(role_sections, section_counts, strict=True))
    previews = {
        name: await role_sections[name].fetch_preview(session) if count else []
        for name, count in counts.items()
    }
    return Home.model_validate(
        {
            "sectionOrder": list(role_sections),
            "counts": counts,
            "vehicleQueue": sections.get_vehicle_queue(user),
            "holdReasons": hold_reasons or {},
            **previews,
        }
    )
