from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Row, Select, or_
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.pagination import Columns, PageQuery, fetch_page
from scrapline.leads.queries import read_lead_items, select_lead_items
from scrapline.leads.schemas import LeadFilters, LeadListQuery, LeadPage, LeadSort
from scrapline.leads.search import build_lead_search_filter
from scrapline.models import OPEN_LEAD_FILTER, OPEN_LEAD_STATUSES, Lead, User, build_enum_filter

# Marks a cursor among the leads without a follow-up. Base64 has no such character.
UNSCHEDULED_CURSOR_PREFIX = "~"


def apply_lead_filters(statement: Select[*Columns], filters: LeadFilters, now: datetime) -> Select[*Columns]:
    if filters.search:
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
        has_no_later_contact = or_(Lead.last_contact_at.is_(None), Lead.last_contact_at <= cutoff_time)
        statement = statement.where(Lead.created_at <= cutoff_time, has_no_later_contact)
    return statement


async def fetch_page_by_follow_up(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], query: PageQuery
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return a page as `fetch_page` does: the earliest follow-ups, then the newest leads without one."""
    scheduled_rows: Sequence[Row[*tuple[Any, ...]]] = []
    cursor = query.cursor or ""
    if not cursor.startswith(UNSCHEDULED_CURSOR_PREFIX):
        scheduled_rows, next_cursor = await fetch_page(
            session,
            statement.where(Lead.next_follow_up_at.is_not(None)),
            sort_column=Lead.next_follow_up_at,
            page_query=query,
            descending=False,
        )
        cursor = next_cursor or UNSCHEDULED_CURSOR_PREFIX
        if len(scheduled_rows) == query.limit:
            return scheduled_rows, cursor
    rows, next_cursor = await fetch_page(
        session,
        statement.where(Lead.next_follow_up_at.is_(None)),
        sort_column=Lead.created_at,
        page_query=PageQuery(
            cursor=cursor.removeprefix(UNSCHEDULED_CURSOR_PREFIX), limit=query.limit - len(scheduled_rows)
        ),
    )
    return [*scheduled_rows, *rows], next_cursor and UNSCHEDULED_CURSOR_PREFIX + next_cursor


async def list_leads(session: AsyncSession, query: LeadListQuery, user: User, now: datetime) -> LeadPage:
    statement = apply_lead_filters(select_lead_items(user), query, now)
    if query.sort == LeadSort.NEXT_FOLLOW_UP:
        rows, next_cursor = await fetch_page_by_follow_up(session, statement, query)
    else:
        rows, next_cursor = await fetch_page(
            session, statement, sort_column=Lead.created_at, page_query=query
        )
    return LeadPage(items=read_lead_items(rows, user), next_cursor=next_cursor)
