from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from scrapline.auth.access import MANAGEMENT_ROLES, QUOTE_ROLES, SALES_ROLES, can_edit
from scrapline.config import Settings
from scrapline.core.errors import NotFoundError
from scrapline.core.phones import format_phone
from scrapline.leads.access import build_loggable_lead_filter, build_visible_lead_filter, can_open_lead
from scrapline.leads.customers import has_vehicle
from scrapline.leads.edit_window import list_fillable_fields
from scrapline.leads.interaction_schemas import InteractionDetail
from scrapline.leads.order_events import list_order_events
from scrapline.leads.papers import build_visible_papers
from scrapline.leads.schemas import LeadDetail, LeadListItem
from scrapline.leads.shared_interactions import list_lead_interactions
from scrapline.leads.status import count_colleague_changes
from scrapline.models import (
    Interaction,
    Lead,
    LeadOwnerChange,
    LeadStatus,
    LeadStatusChange,
    Role,
    SharedInteraction,
    Stage,
    User,
    Vehicle,
)

MAX_OTHER_LEADS = 20

LEAD_SUBJECT_COLUMNS = (
    Lead.customer_name,
    Lead.registration_number,
    Lead.is_unregistered,
    Lead.make,
    Lead.model,
    Lead.year,
    Lead.fuel,
)
LEAD_SUMMARY_COLUMNS = (
    *LEAD_SUBJECT_COLUMNS,
    Lead.id,
    Lead.source,
    Lead.status,
    Lead.next_follow_up_at,
    Lead.resolved_at,
    Lead.erased_at,
    Lead.created_at,
)

LEAD_ITEMS = select(
    *LEAD_SUMMARY_COLUMNS,
    Lead.phone,
    Lead.last_outcome,
    Lead.last_outcome_at,
    Lead.last_contact_at,
    Lead.quoted_price_paise,
    Lead.owner_id,
    # Unlike a join, the subquery runs only for the rows of the page and leaves the list's plan unchanged.
    select(User.name).where(User.id == Lead.owner_id).correlate(Lead).label("owner_name"),
)

OtherLead = aliased(Lead)
# Few leads have other leads, owner changes or shared interactions, so flags say whether those need a query.
LEAD_DETAILS = (
    select(
        Lead,
        exists().where(OtherLead.phone == Lead.phone, OtherLead.id != Lead.id).label("has_other_leads"),
        exists().where(LeadOwnerChange.lead_id == Lead.id).label("has_owner_changes"),
        exists().where(SharedInteraction.lead_id == Lead.id).label("has_shared_interactions"),
        Vehicle.id,
        Vehicle.stage,
        Vehicle.cancelled_at,
        Vehicle.hold_reason,
    )
    .outerjoin(Vehicle)
    .options(
        joinedload(Lead.owner),
        joinedload(Lead.interactions).joinedload(Interaction.user),
        joinedload(Lead.status_changes).joinedload(LeadStatusChange.user),
    )
)


def select_lead_items(user: User) -> Select[*tuple[Any, ...]]:
    """Select the columns that `read_lead_items` reads, from the leads that `user` may open."""
    return LEAD_ITEMS.where(build_visible_lead_filter(user))


def read_lead_items(rows: Sequence[Row[*tuple[Any, ...]]], user: User) -> list[dict[str, Any]]:
    """Return the fields of `LeadListItem` as `user` may see them. A dict validates faster than a row."""
    column_names = rows[0]._fields if rows else ()
    items = [dict(zip(column_names, row, strict=True)) for row in rows]
    for item in items:
        item["owner"] = {"id": item["owner_id"], "name": item["owner_name"]}
        if user.role not in QUOTE_ROLES:
            item["quoted_price_paise"] = None
    return items


async def list_other_leads(session: AsyncSession, lead: Lead, user: User) -> list[LeadListItem]:
    rows = await session.execute(
        select_lead_items(user)
        .where(Lead.phone == lead.phone, Lead.id != lead.id, Lead.erased_at.is_(None))
        .order_by(Lead.resolved_at.is_not(None), Lead.created_at.desc())
        .limit(MAX_OTHER_LEADS)
    )
    return [LeadListItem.model_validate(item) for item in read_lead_items(rows.all(), user)]


async def list_owner_changes(session: AsyncSession, lead: Lead) -> Sequence[LeadOwnerChange]:
    changes = await session.scalars(
        select(LeadOwnerChange)
        .where(LeadOwnerChange.lead_id == lead.id)
        .options(
            joinedload(LeadOwnerChange.user),
            joinedload(LeadOwnerChange.previous_owner),
            joinedload(LeadOwnerChange.owner),
        )
        .order_by(LeadOwnerChange.occurred_at.desc())
    )
    return changes.all()


def build_interaction_detail(interaction: Interaction, user: User, now: datetime) -> InteractionDetail:
    is_editable = can_edit(user, owner_id=interaction.user_id, created_at=interaction.occurred_at, now=now)
    return InteractionDetail.from_entity(interaction, can_edit=is_editable)


async def get_interaction_detail(
    session: AsyncSession, interaction_id: UUID, *, user: User, now: datetime
) -> InteractionDetail:
    interaction = await session.scalar(
        select(Interaction)
        .join(Lead)
        .where(Interaction.id == interaction_id, build_loggable_lead_filter(user))
        # An agent who cannot open the lead sees only their own interactions.
        .where(build_visible_lead_filter(user) | (Interaction.user_id == user.id))
        .options(joinedload(Interaction.user))
    )
    if interaction is None:
        raise NotFoundError("interaction", interaction_id)
    return build_interaction_detail(interaction, user, now)


async def get_lead_detail(
    session: AsyncSession, lead_id: UUID, *, user: User, settings: Settings, now: datetime
) -> LeadDetail:
    result = await session.execute(LEAD_DETAILS.where(Lead.id == lead_id))
    rows = result.unique().all()
    if not rows or not can_open_lead(user, rows[0].Lead):
        raise NotFoundError("lead", lead_id)
    return await build_lead_detail(session, rows, user=user, settings=settings, now=now)


async def list_lead_details(
    session: AsyncSession, lead_ids: Sequence[UUID], *, user: User, settings: Settings, now: datetime
) -> list[LeadDetail]:
    """Return the details of those `lead_ids` that `user` may open, in the same order."""
    result = await session.execute(LEAD_DETAILS.where(Lead.id.in_(lead_ids), build_visible_lead_filter(user)))
    rows_by_lead_id = defaultdict(list)
    for row in result.unique():
        rows_by_lead_id[row.Lead.id].append(row)
    return [
        await build_lead_detail(session, rows_by_lead_id[lead_id], user=user, settings=settings, now=now)
        for lead_id in lead_ids
        if lead_id in rows_by_lead_id
    ]


async def build_lead_detail(
    session: AsyncSession,
    rows: Sequence[Row[*tuple[Any, ...]]],
    *,
    user: User,
    settings: Settings,
    now: datetime,
) -> LeadDetail:
    """Return one lead as `user` may see it. `rows` are its rows of `LEAD_DETAILS`, one for each vehicle."""
    lead = rows[0].Lead
    vehicle_id = next((row.id for row in rows if row.cancelled_at is None), None)
    cancelled_vehicles = sorted((row for row in rows if row.cancelled_at), key=lambda row: row.cancelled_at)

    is_editable = can_edit(user, owner_id=lead.owner_id, created_at=lead.created_at, now=now)
    is_erased = lead.erased_at is not None
    has_shared_interactions = rows[0].has_shared_interactions and not is_erased
    all_interactions = (
        await list_lead_interactions(session, lead.id) if has_shared_interactions else lead.interactions
    )
    interactions = [
        InteractionDetail.from_entity(interaction, can_edit=False)
        if is_erased
        else build_interaction_detail(interaction, user, now)
        for interaction in all_interactions
    ]
    can_erase = user.role == Role.ADMIN and not is_erased and not await has_vehicle(session, lead.phone)
    return LeadDetail.from_entity(
        lead,
        formatted_phone="" if is_erased else format_phone(lead.phone, settings.phone_region),
        quoted_price_paise=lead.quoted_price_paise if user.role in QUOTE_ROLES else None,
        formatted_second_phone=lead.second_phone and format_phone(lead.second_phone, settings.phone_region),
        vehicle_id=vehicle_id,
        order_events=await list_order_events(session, vehicle_id, user) if vehicle_id else [],
        cancelled_vehicles=cancelled_vehicles,
        papers=build_visible_papers(lead, user, is_own_work=True),
        interactions=interactions,
        other_leads=await list_other_leads(session, lead, user) if rows[0].has_other_leads else [],
        owner_changes=await list_owner_changes(session, lead) if rows[0].has_owner_changes else [],
        revision=count_colleague_changes(lead.status_changes, user),
        is_identity_locked=any(row.stage not in (None, Stage.PICKUP_SCHEDULED) for row in rows),
        fillable_fields=[] if is_editable else list_fillable_fields(lead, user),
        can_erase_customer=can_erase,
        can_edit=is_editable and not is_erased,
        can_delete=is_editable and vehicle_id is None and not cancelled_vehicles,
        can_change_status=lead.status != LeadStatus.CONVERTED and not is_erased,
        can_change_owner=user.role in MANAGEMENT_ROLES,
        can_convert=lead.is_open and user.role in SALES_ROLES and not is_erased,
    )
