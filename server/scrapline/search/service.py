from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.database import build_array_filter
from scrapline.core.search import fold_text, match_all_words
from scrapline.leads.queries import read_lead_items, select_lead_items
from scrapline.leads.search import build_lead_search_filter
from scrapline.models import UNFINISHED_TASK_FILTER, Lead, LeadStatus, Task, TaskKind, User, Vehicle
from scrapline.models.search_text import fold_column
from scrapline.search.matched_numbers import find_matched_number
from scrapline.search.schemas import LeadResult, SearchResults, VehicleResult
from scrapline.tasks.access import build_visible_task_filter
from scrapline.tasks.queries import build_task_summary, select_task_summaries
from scrapline.tasks.schemas import TaskSummary
from scrapline.vehicles.listing import build_vehicle_summary, select_vehicle_summaries
from scrapline.vehicles.search import build_vehicle_search_filter, build_visible_phone_filter

MAX_RESULTS_PER_KIND = 10
# The additional row shows whether more matches exist.
ROW_LIMIT = MAX_RESULTS_PER_KIND + 1
TRIGRAM_LENGTH = 3


async def search_vehicles(
    session: AsyncSession, search: str, *, user: User, phone_region: str, now: datetime
) -> list[VehicleResult]:
    rows = await session.execute(
        select_vehicle_summaries(now)
        .add_columns(
            Vehicle.certificate_no,
            Vehicle.scrapping_certificate_no,
            Vehicle.chassis_no,
            Vehicle.engine_no,
            Lead.phone,
            Lead.second_phone,
            build_visible_phone_filter(user).label("can_view_phones"),
        )
        .where(build_vehicle_search_filter(search, user))
        .order_by(Vehicle.stage_entered_at.desc(), Vehicle.id.desc())
        .limit(ROW_LIMIT)
    )
    return [
        VehicleResult.from_entity(
            build_vehicle_summary(row, user),
            certificate_no=row.certificate_no,
            matched_number=find_matched_number(
                row._asdict(), search, can_view_phones=row.can_view_phones, phone_region=phone_region
            ),
        )
        for row in rows
    ]


async def search_leads(
    session: AsyncSession, search: str, *, user: User, phone_region: str
) -> list[LeadResult]:
    rows = await session.execute(
        select_lead_items(user)
        .add_columns(Lead.second_phone)
        .where(build_lead_search_filter(search), Lead.status != LeadStatus.CONVERTED)
        .order_by(Lead.created_at.desc(), Lead.id.desc())
        .limit(ROW_LIMIT)
    )
    return [
        LeadResult(
            **item,
            matched_number=find_matched_number(item, search, can_view_phones=True, phone_region=phone_region),
        )
        for item in read_lead_items(rows.all(), user)
    ]


def build_title_filter(search: str) -> ColumnElement[bool]:
    """Return false if every word is too short for the index, because PostgreSQL would fold every title."""
    if all(len(word) < TRIGRAM_LENGTH for word in fold_text(search).split()):
        return false()
    return match_all_words(search, lambda word: fold_column("title").contains(word, autoescape=True))


async def search_tasks(
    session: AsyncSession, search: str, *, lead_ids: list[UUID], vehicle_ids: list[UUID], user: User
) -> list[TaskSummary]:
    """Return the manual tasks whose title matches, and the tasks about `lead_ids` or `vehicle_ids`."""
    is_related = or_(
        build_array_filter(Task.lead_id, lead_ids), build_array_filter(Task.vehicle_id, vehicle_ids)
    )
    is_manual, is_visible = Task.kind == TaskKind.MANUAL, build_visible_task_filter(user)
    rows = await session.execute(
        select_task_summaries(user)
        .where(
            or_(
                # Folding a title is slow, so it comes last. PostgreSQL keeps this order inside an OR.
                and_(is_manual, is_visible, build_title_filter(search)),
                # A finished automatic task only repeats a timeline. IS TRUE keeps `is_visible` inside the OR.
                and_(is_related, UNFINISHED_TASK_FILTER | is_manual, is_visible.is_(True)),
            )
        )
        .order_by(Task.due_at.desc())
        .limit(ROW_LIMIT)
    )
    return [build_task_summary(row, user) for row in rows]


async def search_records(
    session: AsyncSession, search: str, *, user: User, settings: Settings, now: datetime
) -> SearchResults:
    vehicles = await search_vehicles(session, search, user=user, phone_region=settings.phone_region, now=now)
    leads = await search_leads(session, search, user=user, phone_region=settings.phone_region)
    tasks = await search_tasks(
        session,
        search,
        lead_ids=[lead.id for lead in leads],
        vehicle_ids=[vehicle.id for vehicle in vehicles],
        user=user,
    )
    return SearchResults(
        vehicles=vehicles[:MAX_RESULTS_PER_KIND],
        leads=leads[:MAX_RESULTS_PER_KIND],
        tasks=tasks[:MAX_RESULTS_PER_KIND],
        is_truncated=ROW_LIMIT in (len(vehicles), len(leads), len(tasks)),
    )
