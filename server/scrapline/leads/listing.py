from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Select, or_
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import force_custom_plans
from scrapline.core.pagination import Columns, PageQuery, fetch_page
from scrapline.leads.queries import select_lead_items
from scrapline.leads.schemas import LeadFilters, LeadListQuery, LeadPage, LeadSort
from scrapline.leads.search import build_lead_search_filter
from scrapline.models import OPEN_LEAD_FILTER, OPEN_LEAD_STATUSES, Lead, User, build_enum_filter

# Marks a cursor among the leads without a follow-up. Base64 has no such character.
UNSCHEDULED_CURSOR_PREFIX = "~"


async def apply_lead_filters(
    session: AsyncSession, statement: Select[*Columns], filters: LeadFilters, now: datetime
) -> Select[*Columns]:
    """Return `statement` restricted to `filters`, and prepare `session` for a search among them."""
    if filters.search:
        await force_custom_plans(session)
        statement = statement.where(build_lead_search_filter(filters.search))
    if filters.status in ("open", *OPEN_LEAD_STATUSES):
        statement = statement.where(OPEN_LEAD_FILTER)
    if filters.status and filters.status != "open":
        statement = statement.where(build_enum_filter(Lead.status, [filters.status]))
    if filters.source:
        statement = statement.where(build_enum_filter(Lead.source, [filters.source]))
    if filters.owner_id:
        statement = statement.where(Lead.owner_id == filters.owner_id)
    if filters.no_contact_days:
        cutoff_time = now - timedelta(days=filters.no_contact_days)
        has_no_later_outcome = or_(Lead.last_outcome_at.is_(None), Lead.last_outcome_at <= cutoff_time)
        statement = statement.where(Lead.created_at <= cutoff_time, has_no_later_outcome)
    return statement


async def fetch_page_by_follow_up(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], query: PageQuery
) -> LeadPage:
    """Return the earliest follow-ups first, and after them the leads without one, newest first."""
    page = LeadPage(items=[], next_cursor=query.cursor)
    if not (query.cursor or "").startswith(UNSCHEDULED_CURSOR_PREFIX):
        rows, next_cursor = await fetch_page(
            session,
            statement.where(Lead.next_follow_up_at.is_not(None)),
            sort_column=Lead.next_follow_up_at,
            page_query=query,
            descending=False,
        )
        page = LeadPage(items=rows, next_cursor=next_cursor or UNSCHEDULED_CURSOR_PREFIX)
        if len(rows) == query.limit:
            return page
    cursor = str(page.next_cursor).removeprefix(UNSCHEDULED_CURSOR_PREFIX)
    rows, next_cursor = await fetch_page(
        session,
        statement.where(Lead.next_follow_up_at.is_(None)),
        sort_column=Lead.created_at,
        page_query=PageQuery(cursor=cursor, limit=query.limit - len(page.items)),
    )
    return LeadPage(
        items=[*page.items, *rows], next_cursor=next_cursor and UNSCHEDULED_CURSOR_PREFIX + next_cursor
    )


async def list_leads(session: AsyncSession, query: LeadListQuery, user: User, now: datetime) -> LeadPage:
    statement = await apply_lead_filters(session, select_lead_items(user), query, now)
    if query.sort == LeadSort.NEXT_FOLLOW_UP:
        return await fetch_page_by_follow_up(session, statement, query)
    rows, next_cursor = await fetch_page(session, statement, sort_column=Lead.created_at, page_query=query)
    return LeadPage(items=rows, next_cursor=next_cursor)
