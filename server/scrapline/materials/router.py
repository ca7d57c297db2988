from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from scrapline.auth.access import MATERIAL_VIEWER_ROLES, require_role
from scrapline.auth.dependencies import CurrentUser, UserWithoutTransaction
from scrapline.core.files import ExportedFile
from scrapline.dependencies import AppSettings, Context, CurrentTime, DatabaseSession
from scrapline.idempotency import WriteReceipt
from scrapline.materials import entries, service, summary
from scrapline.materials.export import load_mass_flow, render_mass_flow_file
from scrapline.materials.schemas import (
    MaterialEntryCreate,
    MaterialEntryPage,
    MaterialEntryQuery,
    MaterialEntryVoid,
    MaterialSummary,
    Recycler,
)
from scrapline.reports.periods import RequestedRange

router = APIRouter(prefix="/materials", tags=["materials"])


@router.get("/summary")
async def get_material_summary(
    date_range: Annotated[RequestedRange, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
) -> MaterialSummary:
    require_role(user, MATERIAL_VIEWER_ROLES)
    return await summary.get_material_summary(session, date_range, settings.business_timezone)


@router.post("/export")
async def export_mass_flow(
    date_range: RequestedRange, context: Context, user: UserWithoutTransaction, now: CurrentTime
) -> ExportedFile:
    require_role(user, MATERIAL_VIEWER_ROLES)
    timezone = context.settings.business_timezone
    async with context.session_factory() as session:
        mass_flow = await load_mass_flow(session, date_range, user=user, timezone=timezone, now=now)
    return await context.executor.run_bulk_job(
        render_mass_flow_file, mass_flow, context.settings.business_name, timezone
    )


@router.get("/recyclers")
async def list_recyclers(session: DatabaseSession, user: CurrentUser) -> list[Recycler]:
    require_role(user, MATERIAL_VIEWER_ROLES)
    return await entries.list_recent_recyclers(session)


@router.get("/entries")
async def list_material_entries(
    query: Annotated[MaterialEntryQuery, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> MaterialEntryPage:
    require_role(user, MATERIAL_VIEWER_ROLES)
    return await entries.list_entries(session, query, user=user, timezone=settings.business_timezone, now=now)


@router.post("/entries", status_code=201)
async def create_material_entry(
    entry_create: MaterialEntryCreate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> WriteReceipt:
    await service.create_material_entry(
        session, entry_create, user=user, timezone=settings.business_timezone, now=now
    )
    return WriteReceipt(id=entry_create.id)


@router.post("/entries/{entry_id}/void")
async def void_material_entry(
    entry_id: UUID,
    entry_void: MaterialEntryVoid,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> WriteReceipt:
    await service.void_material_entry(session, entry_id=entry_id, entry_void=entry_void, user=user, now=now)
    return WriteReceipt(id=entry_void.id)
