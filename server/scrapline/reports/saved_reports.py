"""A saved report is visible only to its owner."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.errors import NotFoundError
from scrapline.core.pagination import PageQuery, fetch_page
from scrapline.idempotency import claim_write_id
from scrapline.models import SavedReport, User
from scrapline.reports.options import validate_definition
from scrapline.reports.schemas import NamedReport, SavedReportCreate, SavedReportPage
from scrapline.reports.service import get_filter_name


async def list_saved_reports(session: AsyncSession, query: PageQuery, user: User) -> SavedReportPage:
    statement = select(SavedReport.__table__).where(SavedReport.owner_id == user.id)
    rows, next_cursor = await fetch_page(
        session, statement, sort_column=SavedReport.created_at, page_query=query
    )
    return SavedReportPage(items=rows, next_cursor=next_cursor)


async def get_saved_report(
    session: AsyncSession, report_id: UUID, user: User, *, for_update: bool = False
) -> SavedReport:
    statement = select(SavedReport).where(SavedReport.owner_id == user.id, SavedReport.id == report_id)
    report = await session.scalar(statement.with_for_update() if for_update else statement)
    if report is None:
        raise NotFoundError("saved report", report_id)
    return report


async def apply_report_fields(session: AsyncSession, report: SavedReport, fields: NamedReport) -> None:
    validate_definition(fields)
    await get_filter_name(session, User, fields.filters.owner_id)
    report.name = fields.name
    report.metrics = [metric.value for metric in fields.metrics]
    report.start_date = fields.start_date
    report.end_date = fields.end_date
    report.filters = fields.filters.model_dump(mode="json", exclude_none=True)
    report.group_by = fields.group_by


async def create_saved_report(
    session: AsyncSession, report_create: SavedReportCreate, *, user: User, now: datetime
) -> None:
    if not await claim_write_id(
        session, report_create, "create_saved_report", target_id=report_create.id, user=user
    ):
        return
    report = SavedReport(id=report_create.id, owner_id=user.id, created_at=now)
    await apply_report_fields(session, report, report_create)
    session.add(report)


async def update_saved_report(
    session: AsyncSession, report_id: UUID, fields: NamedReport, user: User
) -> None:
    report = await get_saved_report(session, report_id, user, for_update=True)
    await apply_report_fields(session, report, fields)


async def delete_saved_report(session: AsyncSession, report_id: UUID, user: User) -> None:
    await session.delete(await get_saved_report(session, report_id, user, for_update=True))
