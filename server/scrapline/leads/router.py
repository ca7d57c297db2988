from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.idempotency import WriteReceipt, get_detail_or_receipt
from scrapline.leads import duplicates, interactions, listing, ownership, queries, service, status
from scrapline.leads.interaction_schemas import (
    InteractionChanges,
    InteractionCreate,
    InteractionDetail,
)
from scrapline.leads.schemas import (
    DuplicateMatch,
    DuplicateQuery,
    KnownCustomer,
    LeadCreate,
    LeadDetail,
    LeadListQuery,
    LeadOwnerUpdate,
    LeadPage,
    LeadStatusUpdate,
    PhoneQuery,
)

router = APIRouter(tags=["leads"])


@router.get("/leads")
async def list_leads(
    query: Annotated[LeadListQuery, Query()], session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> LeadPage:
    return await listing.list_leads(session, query, user, now)


@router.get("/leads/duplicates")
async def find_duplicate_leads(
    query: Annotated[DuplicateQuery, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
) -> list[DuplicateMatch]:
    return await duplicates.find_duplicates(session, query, user=user, settings=settings)


@router.get("/leads/known-customer")
async def find_known_customer(
    query: Annotated[PhoneQuery, Query()], session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> KnownCustomer | None:
    return await duplicates.find_known_customer(session, query.phone, user=user, settings=settings)


@router.post("/leads", status_code=201)
async def create_lead(
    lead_create: LeadCreate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> LeadDetail | WriteReceipt:
    await service.create_lead(session, lead_create, user=user, settings=settings, now=now)
    return await get_detail_or_receipt(
        lead_create, queries.get_lead_detail(session, lead_create.id, user=user, settings=settings, now=now)
    )


@router.get("/leads/{lead_id}")
async def get_lead(
    lead_id: UUID, session: DatabaseSession, user: CurrentUser, settings: AppSettings, now: CurrentTime
) -> LeadDetail:
    return await queries.get_lead_detail(session, lead_id, user=user, settings=settings, now=now)


@router.delete("/leads/{lead_id}", status_code=204)
async def delete_lead(lead_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime) -> None:
    await service.delete_lead(session, lead_id=lead_id, user=user, now=now)


@router.post("/leads/{lead_id}/status")
async def change_lead_status(
    lead_id: UUID,
    status_update: LeadStatusUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> LeadDetail | WriteReceipt:
    await status.change_lead_status(session, lead_id=lead_id, status_update=status_update, user=user, now=now)
    return await get_detail_or_receipt(
        status_update, queries.get_lead_detail(session, lead_id, user=user, settings=settings, now=now)
    )


@router.put("/leads/{lead_id}/owner")
async def change_lead_owner(
    lead_id: UUID,
    owner_update: LeadOwnerUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> LeadDetail:
    await ownership.change_lead_owner(
        session, lead_id=lead_id, owner_id=owner_update.owner_id, user=user, now=now
    )
    return await queries.get_lead_detail(session, lead_id, user=user, settings=settings, now=now)


@router.post("/leads/{lead_id}/interactions", status_code=201)
async def log_interaction(
    lead_id: UUID,
    interaction_create: InteractionCreate,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> InteractionDetail | WriteReceipt:
    interaction = await interactions.log_interaction(
        session, lead_id=lead_id, interaction_create=interaction_create, user=user, now=now
    )
    if interaction:
        return queries.build_interaction_detail(interaction, user, now)
    return await get_detail_or_receipt(
        interaction_create, queries.get_interaction_detail(session, interaction_create.id, user=user, now=now)
    )


@router.get("/interactions/{interaction_id}")
async def get_interaction(
    interaction_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> InteractionDetail:
    return await queries.get_interaction_detail(session, interaction_id, user=user, now=now)


@router.patch("/interactions/{interaction_id}")
async def update_interaction(
    interaction_id: UUID,
    changes: InteractionChanges,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> InteractionDetail:
    await interactions.update_interaction(
        session, interaction_id=interaction_id, changes=changes, user=user, now=now
    )
    return await queries.get_interaction_detail(session, interaction_id, user=user, now=now)


@router.delete("/interactions/{interaction_id}", status_code=204)
async def delete_interaction(
    interaction_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await interactions.delete_interaction(session, interaction_id=interaction_id, user=user, now=now)
