"""Each route closes its own session before it builds the file, so that it holds no connection meanwhile."""

from uuid import UUID

from fastapi import APIRouter

from scrapline.audit.queries import load_vehicle_record
from scrapline.audit.register_rows import list_register_rows
from scrapline.audit.rendering import render_audit_file, render_receipt_file, render_register_file
from scrapline.audit.schemas import RegisterQuery
from scrapline.auth.access import AUDIT_ROLES, require_role
from scrapline.auth.dependencies import UserWithoutTransaction
from scrapline.core.errors import ErrorCode, ForbiddenError
from scrapline.core.files import ExportedFile
from scrapline.core.vehicle_locks import require_uncancelled_vehicle
from scrapline.dependencies import Context, CurrentTime
from scrapline.vehicles.access import can_share_receipt

router = APIRouter(tags=["audit"])


@router.post("/vehicles/{vehicle_id}/audit-file")
async def export_audit_file(
    vehicle_id: UUID, context: Context, user: UserWithoutTransaction, now: CurrentTime
) -> ExportedFile:
    require_role(user, AUDIT_ROLES)
    async with context.session_factory() as session:
        vehicle = await load_vehicle_record(session, vehicle_id)
    return await context.executor.run_bulk_job(render_audit_file, vehicle, user, context.settings, now)


@router.post("/vehicles/{vehicle_id}/receipt")
async def export_receipt(
    vehicle_id: UUID, context: Context, user: UserWithoutTransaction, now: CurrentTime
) -> ExportedFile:
    async with context.session_factory() as session:
        vehicle = await load_vehicle_record(session, vehicle_id)
    require_uncancelled_vehicle(vehicle)
    if not can_share_receipt(user, vehicle):
        message = f"role={user.role} has no receipt of vehicle id={vehicle_id} with stage={vehicle.stage}"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)
    # The seller is waiting, so the receipt does not queue behind bulk jobs.
    return await context.executor.run_function(render_receipt_file, vehicle, user, context.settings, now)


@router.post("/vehicle-register")
async def export_vehicle_register(
    query: RegisterQuery, context: Context, user: UserWithoutTransaction
) -> ExportedFile:
    require_role(user, AUDIT_ROLES)
    async with context.session_factory() as session:
        rows = await list_register_rows(session, query, context.settings.business_timezone)
    return await context.executor.run_bulk_job(
        render_register_file, query, rows, context.settings.business_name
    )
