from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.auth.access import MANAGEMENT_ROLES, QUOTE_ROLES, SALES_ROLES, can_edit
from scrapline.config import Settings
from scrapline.customers.phones import format_phone
from scrapline.customers.service import has_vehicle
from scrapline.database import force_custom_plans
from scrapline.errors import NotFoundError
from scrapline.leads.access import build_visible_lead_filter, can_open_lead
from scrapline.leads.interaction_schemas import InteractionDetail
from scrapline.leads.schemas import LeadDetail, LeadListQuery, LeadPage, LeadSummary
from scrapline.leads.search import build_name_or_registration_filter, build_phone_filter
from scrapline.models import (
    OPEN_LEAD_STATUSES,
    Interaction,
    Lead,
    LeadStatus,
    LeadStatusChange,
    Role,
    User,
    Vehicle,
)
from scrapline.pagination import fetch_page

MAX_OTHER_LEADS = 20

# Built once, so that no request constructs the loader options and their cache key.
LEAD_STATEMENT = (
    select(Lead, Vehicle.id, Vehicle.cancelled_at, Vehicle.hold_reason)
    .outerjoin(Vehicle)
    .where(Lead.id == bindparam("lead_id"))
    .options(
        joinedload(Lead.owner),
        joinedload(Lead.interactions).joinedload(Interaction.user),
        joinedload(Lead.status_changes).joinedload(LeadStatusChange.user),
    )
)


async def list_leads(session: AsyncSession, query: LeadListQuery, user: User) -> LeadPage:
    statement = select(Lead).where(build_visible_lead_filter(user))
    if query.search:
        await force_custom_plans(session)
        statement = statement.where(
            or_(build_name_or_registration_filter(query.search), build_phone_filter(query.search))
        )
    if query.status == "open":
        statement = statement.where(Lead.status.in_(OPEN_LEAD_STATUSES))
    elif query.status:
        statement = statement.where(Lead.status == query.status)
    if query.source:
        statement = statement.where(Lead.source == query.source)
    if query.owner_id:
        statement = statement.where(Lead.owner_id == query.owner_id)
    leads, next_cursor = await fetch_page(session, statement, sort_column=Lead.created_at, page_query=query)
    return LeadPage(items=[LeadSummary.model_validate(lead) for lead in leads], next_cursor=next_cursor)


def build_interaction_detail(interaction: Interaction, user: User, now: datetime) -> InteractionDetail:
    is_editable = can_edit(user, owner_id=interaction.user_id, created_at=interaction.occurred_at, now=now)
    return InteractionDetail.from_entity(interaction, can_edit=is_editable)


async def get_interaction_detail(
    session: AsyncSession, interaction_id: UUID, *, user: User, now: datetime
) -> InteractionDetail:
    interaction = await session.scalar(
        select(Interaction).where(Interaction.id == interaction_id).options(joinedload(Interaction.user))
    )
    if interaction is None:
        raise NotFoundError("interaction", interaction_id)
    return build_interaction_detail(interaction, user, now)


async def get_lead_detail(
    session: AsyncSession, lead_id: UUID, *, user: User, settings: Settings, now: datetime
) -> LeadDetail:
    result = await session.execute(LEAD_STATEMENT, {"lead_id": lead_id})
    rows = result.unique().all()
    if not rows or not can_open_lead(user, rows[0].Lead):
        raise NotFoundError("lead", lead_id)
    lead = rows[0].Lead
    vehicle_id = next((row.id for row in rows if row.cancelled_at is None), None)
    cancelled_vehicles = sorted((row for row in rows if row.cancelled_at), key=lambda row: row.cancelled_at)

    other_leads = await session.scalars(
        select(Lead)
        .where(Lead.phone == lead.phone, Lead.id != lead.id, build_visible_lead_filter(user))
        .where(Lead.erased_at.is_(None))
        .order_by(Lead.created_at.desc())
        .limit(MAX_OTHER_LEADS)
    )
    is_editable = can_edit(user, owner_id=lead.owner_id, created_at=lead.created_at, now=now)
    is_erased = lead.erased_at is not None
    interactions = [
        InteractionDetail.from_entity(interaction, can_edit=False)
        if is_erased
        else build_interaction_detail(interaction, user, now)
        for interaction in lead.interactions
    ]
    can_erase = user.role == Role.ADMIN and not is_erased and not await has_vehicle(session, lead.phone)
    return LeadDetail.from_entity(
        lead,
        formatted_phone="" if is_erased else format_phone(lead.phone, settings.phone_region),
        quoted_price_paise=lead.quoted_price_paise if user.role in QUOTE_ROLES else None,
        vehicle_id=vehicle_id,
        cancelled_vehicles=cancelled_vehicles,
        interactions=interactions,
        other_leads=other_leads.all(),
        can_erase_customer=can_erase,
        can_edit=is_editable and not is_erased,
        can_delete=is_editable and vehicle_id is None and not cancelled_vehicles,
        can_change_status=lead.status != LeadStatus.CONVERTED and not is_erased,
        can_change_owner=user.role in MANAGEMENT_ROLES,
        can_convert=lead.is_open and user.role in SALES_ROLES and not is_erased,
    )
