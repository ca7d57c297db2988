"""A saved report is visible only to its owner."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.errors import NotFoundError
from scrapline.core.pagination import PageQuery, fetch_page
from scrapline.idempotency import claim_write_id
from scrapline.models import Department, SavedReport, User
from scrapline.reports.options import validate_definition
from scrapline.reports.schemas import NamedReport, SavedReportCreate, SavedReportDetail, SavedReportPage
from scrapline.reports.service import get_filter_name
from scrapline.statements import cache_statement


@cache_statement
def select_own_reports(user_id: UUID) -> Select[SavedReport]:
    return select(SavedReport).where(SavedReport.owner_id == user_id)


async def list_saved_reports(session: AsyncSession, query: PageQuery, user: User) -> SavedReportPage:
    reports, next_cursor = await fetch_page(
        session, select_own_reports(user.id), sort_column=SavedReport.created_at, page_query=query
    )
    items = [SavedReportDetail.model_validate(report) for report in reports]
    return SavedReportPage(items=items, next_cursor=next_cursor)


async def get_saved_report(
    session: AsyncSession, report_id: UUID, user: User, *, for_update: bool = False
) -> SavedReport:
    statement = select_own_reports(user.id).where(SavedReport.id == report_id)
    report = await session.scalar(statement.with_for_update() if for_update else statement)
    if report is None:
        raise NotFoundError("saved report", report_id)
    return report


async def apply_report_fields(session: AsyncSession, report: SavedReport, fields: NamedReport) -> None:
    validate_definition(fields)
    await get_filter_name(session, User, fields.filters.owner_id)
    await get_filter_name(session, Department, fields.filters.department_id)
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
