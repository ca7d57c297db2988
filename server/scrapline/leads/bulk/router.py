from typing import Annotated

from fastapi import APIRouter, Query

from scrapline.auth.access import MANAGEMENT_ROLES, require_role
from scrapline.auth.dependencies import CurrentUser, UserWithoutTransaction
from scrapline.core.files import ExportedFile
from scrapline.dependencies import Context, CurrentTime, DatabaseSession
from scrapline.leads.bulk import service
from scrapline.leads.bulk.export_rows import list_export_rows, render_export_file
from scrapline.leads.bulk.schemas import BulkAssignment, BulkLoss, BulkResult, LeadSelection, MatchingLeadIds
from scrapline.leads.schemas import LeadFilters

router = APIRouter(prefix="/leads/bulk", tags=["leads"])


@router.get("/ids")
async def list_matching_lead_ids(
    filters: Annotated[LeadFilters, Query()], session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> MatchingLeadIds:
    """A bulk action takes ids instead of filters, so that it cannot include a lead that was added since."""
    return await service.list_matching_lead_ids(session, filters, user, now)


@router.post("/assign")
async def assign_leads(
    assignment: BulkAssignment, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> BulkResult:
    return BulkResult(changed_count=await service.assign_leads(session, assignment, user=user, now=now))


@router.post("/mark-lost")
async def mark_leads_lost(
    loss: BulkLoss, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> BulkResult:
    return BulkResult(changed_count=await service.mark_leads_lost(session, loss, user=user, now=now))


@router.post("/export")
async def export_leads(
    selection: LeadSelection, context: Context, user: UserWithoutTransaction, now: CurrentTime
) -> ExportedFile:
    require_role(user, MANAGEMENT_ROLES)
    # The session closes before the file is built, so that the route holds no connection meanwhile.
    async with context.session_factory() as session:
        rows = await list_export_rows(session, selection.lead_ids)
    today = now.astimezone(context.settings.business_timezone).date()
    return await context.executor.run_bulk_job(render_export_file, rows, context.settings, today)
