from uuid import UUID

from fastapi import APIRouter

from scrapline.accounts.queries import get_account_detail
from scrapline.accounts.schemas import AccountDetail
from scrapline.auth.dependencies import CurrentAdmin, CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.leads.queries import get_lead_detail
from scrapline.leads.schemas import LeadDetail, LeadFields
from scrapline.vehicles.detail import build_vehicle_detail
from scrapline.vehicles.schemas import VehicleDetail
from scrapline.workflows import convert_lead as conversion_workflow
from scrapline.workflows import deactivate_user as deactivation_workflow
from scrapline.workflows import reassign_work as reassignment_workflow
from scrapline.workflows import update_account as account_update_workflow
from scrapline.workflows import update_lead as lead_update_workflow
from scrapline.workflows.convert_lead import LeadConversion
from scrapline.workflows.reassign_work import OpenWork, WorkReassignment
from scrapline.workflows.update_account import AccountUpdate

router = APIRouter()


@router.put("/leads/{lead_id}", tags=["leads"])
async def update_lead(
    lead_id: UUID,
    fields: LeadFields,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> LeadDetail:
    await lead_update_workflow.update_lead(
        session, lead_id=lead_id, fields=fields, user=user, settings=settings, now=now
    )
    return await get_lead_detail(session, lead_id, user=user, settings=settings, now=now)


@router.post("/leads/{lead_id}/convert", tags=["leads"])
async def convert_lead(
    lead_id: UUID,
    conversion: LeadConversion,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await conversion_workflow.convert_lead(
        session, lead_id=lead_id, conversion=conversion, user=user, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)


@router.put("/accounts/{user_id}", tags=["accounts"])
async def update_account(
    user_id: UUID,
    account_update: AccountUpdate,
    session: DatabaseSession,
    admin: CurrentAdmin,
    settings: AppSettings,
    now: CurrentTime,
) -> AccountDetail:
    await account_update_workflow.update_account(
        session, user_id, account_update, admin=admin, settings=settings, now=now
    )
    return await get_account_detail(session, user_id, settings)


@router.get("/accounts/{user_id}/open-work", tags=["accounts"])
async def count_open_work(user_id: UUID, session: DatabaseSession, _admin: CurrentAdmin) -> OpenWork:
    return await reassignment_workflow.count_open_work(session, user_id)


@router.post("/accounts/{user_id}/reassign-work", tags=["accounts"], status_code=204)
async def reassign_work(
    user_id: UUID,
    reassignment: WorkReassignment,
    session: DatabaseSession,
    admin: CurrentAdmin,
    settings: AppSettings,
    now: CurrentTime,
) -> None:
    await reassignment_workflow.reassign_work(
        session, user_id, reassignment, admin=admin, settings=settings, now=now
    )


@router.post("/accounts/{user_id}/deactivate", tags=["accounts"])
async def deactivate_user(
    user_id: UUID,
    reassignment: WorkReassignment,
    session: DatabaseSession,
    admin: CurrentAdmin,
    settings: AppSettings,
    now: CurrentTime,
) -> AccountDetail:
    await deactivation_workflow.deactivate_user(
        session, user_id, reassignment, admin=admin, settings=settings, now=now
    )
    return await get_account_detail(session, user_id, settings)
