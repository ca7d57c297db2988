from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from scrapline.auth.access import MANAGEMENT_ROLES, require_role
from scrapline.auth.dependencies import CurrentUser
from scrapline.core.pagination import PageQuery
from scrapline.dependencies import READ_ONLY, AppSettings, Context, CurrentTime, DatabaseSession
from scrapline.idempotency import WriteReceipt, get_detail_or_receipt
from scrapline.reports import dashboard, options, records, saved_reports, service, staff
from scrapline.reports.dashboard_schemas import Dashboard, DashboardQuery
from scrapline.reports.record_schemas import FigureRecordPage, FigureRecordQuery
from scrapline.reports.rendering import render_report_file
from scrapline.reports.schemas import (
    NamedReport,
    ReportDefinition,
    ReportExport,
    ReportOptions,
    ReportResult,
    SavedReportCreate,
    SavedReportDetail,
    SavedReportPage,
)
from scrapline.reports.staff import StaffPerformance, StaffPerformanceQuery


async def require_management_role(user: CurrentUser) -> None:
    require_role(user, MANAGEMENT_ROLES)


router = APIRouter(tags=["reports"], dependencies=[Depends(require_management_role)])


@router.get("/dashboard")
async def get_dashboard(
    query: Annotated[DashboardQuery, Query()],
    session: DatabaseSession,
    settings: AppSettings,
    now: CurrentTime,
) -> Dashboard:
    return await dashboard.get_dashboard(session, query, timezone=settings.business_timezone, now=now)


@router.get("/staff-performance")
async def list_staff_performance(
    query: Annotated[StaffPerformanceQuery, Query()],
    session: DatabaseSession,
    settings: AppSettings,
    now: CurrentTime,
) -> list[StaffPerformance]:
    return await staff.list_staff_performance(session, query, timezone=settings.business_timezone, now=now)


@router.get("/reports/records")
async def list_figure_records(
    query: Annotated[FigureRecordQuery, Query()],
    session: DatabaseSession,
    settings: AppSettings,
    now: CurrentTime,
) -> FigureRecordPage:
    return await records.list_figure_records(session, query, timezone=settings.business_timezone, now=now)


@router.get("/reports/options")
async def get_report_options() -> ReportOptions:
    return options.build_report_options()


@router.post("/reports/run", openapi_extra=READ_ONLY)
async def run_report(
    definition: ReportDefinition, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> ReportResult:
    return await service.run_report(session, definition, timezone=settings.business_timezone, now=now)


@router.post("/reports/export")
async def export_report(
    report: NamedReport, session: DatabaseSession, context: Context, now: CurrentTime
) -> ReportExport:
    result = await service.run_report(session, report, timezone=context.settings.business_timezone, now=now)
    file = await context.executor.run_function(render_report_file, report, result)
    return ReportExport.from_entity(file, result=result)


@router.get("/saved-reports")
async def list_saved_reports(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> SavedReportPage:
    return await saved_reports.list_saved_reports(session, query, user)


@router.post("/saved-reports", status_code=201)
async def create_saved_report(
    report_create: SavedReportCreate, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> SavedReportDetail | WriteReceipt:
    await saved_reports.create_saved_report(session, report_create, user=user, now=now)
    return await get_detail_or_receipt(report_create, get_saved_report(report_create.id, session, user))


@router.get("/saved-reports/{report_id}")
async def get_saved_report(report_id: UUID, session: DatabaseSession, user: CurrentUser) -> SavedReportDetail:
    return SavedReportDetail.model_validate(await saved_reports.get_saved_report(session, report_id, user))


@router.put("/saved-reports/{report_id}")
async def update_saved_report(
    report_id: UUID, fields: NamedReport, session: DatabaseSession, user: CurrentUser
) -> SavedReportDetail:
    await saved_reports.update_saved_report(session, report_id, fields, user)
    return await get_saved_report(report_id, session, user)


@router.delete("/saved-reports/{report_id}", status_code=204)
async def delete_saved_report(report_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await saved_reports.delete_saved_report(session, report_id, user)
