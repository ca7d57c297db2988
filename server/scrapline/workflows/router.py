from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.access import SALES_ROLES, require_role
from scrapline.auth.dependencies import CurrentAdmin, CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.leads.customer_schemas import CustomerChanges, CustomerDetail
from scrapline.leads.queries import get_lead_detail
from scrapline.leads.schemas import LeadChanges, LeadDetail
from scrapline.users.account_queries import get_account_detail
from scrapline.users.account_schemas import AccountChanges, AccountDetail
from scrapline.vehicles import identity
from scrapline.vehicles.detail import build_vehicle_detail
from scrapline.vehicles.schemas import VehicleDetail
from scrapline.workflows import convert_lead as conversion_workflow
from scrapline.workflows import deactivate_user as deactivation_workflow
from scrapline.workflows import reassign_work as reassignment_workflow
from scrapline.workflows import update_account as account_update_workflow
from scrapline.workflows import update_customer as customer_update_workflow
from scrapline.workflows.convert_lead import LeadConversion
from scrapline.workflows.reassign_work import OpenWork, WorkReassignment

router = APIRouter()


@router.patch("/customers/{customer_id}", tags=["customers"])
async def update_customer(
    customer_id: UUID,
    changes: CustomerChanges,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> CustomerDetail:
    require_role(user, SALES_ROLES)
    customer = await customer_update_workflow.update_customer(
        session, customer_id=customer_id, changes=changes, user=user, settings=settings, now=now
    )
    return CustomerDetail.model_validate(customer)


@router.patch("/leads/{lead_id}", tags=["leads"])
async def update_lead(
    lead_id: UUID,
    changes: LeadChanges,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> LeadDetail:
    await identity.update_lead(
        session, lead_id=lead_id, changes=changes, user=user, settings=settings, now=now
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
        session, lead_id=lead_id, conversion=conversion, user=user, settings=settings, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)


@router.patch("/accounts/{user_id}", tags=["accounts"])
async def update_account(
    user_id: UUID,
    changes: AccountChanges,
    session: DatabaseSession,
    admin: CurrentAdmin,
    settings: AppSettings,
    now: CurrentTime,
) -> AccountDetail:
    await account_update_workflow.update_account(
        session, user_id, changes, admin=admin, settings=settings, now=now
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
