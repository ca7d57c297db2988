from datetime import datetime
from typing import Any
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import acquire_advisory_lock
from scrapline.intake.vehicle_keys import build_vehicle_key
from scrapline.intake.website_schemas import WebsiteInquiry
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.follow_ups import calculate_first_follow_up
from scrapline.leads.ownership import choose_lead_owner, replace_inactive_owner
from scrapline.leads.search import build_registration_key
from scrapline.leads.service import apply_lead_values, set_registration
from scrapline.models import (
    OPEN_LEAD_FILTER,
    Interaction,
    InteractionType,
    Lead,
    LeadSource,
    LeadStatus,
    NotificationKind,
)
from scrapline.models.lead import UNPARSED_COLUMN_NAMES
from scrapline.notifications.service import notify_user


async def lock_lead_of_vehicle(session: AsyncSession, values: dict[str, Any]) -> Lead | None:
    """Lock and return the customer's open lead for the inquiry's vehicle, or None for another vehicle."""
    statement = select(Lead).where(Lead.phone == values["phone"], OPEN_LEAD_FILTER)
    if registration_key := build_registration_key(values["registration_number"]):
        statement = statement.where(
            (Lead.registration_key == registration_key) | Lead.registration_key.is_(None)
        ).order_by(Lead.registration_key.nulls_last())
    leads = await session.scalars(statement.order_by(Lead.created_at.desc()).with_for_update())
    vehicle_key = build_vehicle_key(values)
    for lead in leads:
        if build_vehicle_key(vars(lead)).is_same_vehicle(vehicle_key):
            return lead
    return None


async def add_lead(session: AsyncSession, values: dict[str, Any], now: datetime) -> Lead:
    lead = Lead(
        id=uuid4(),
        status=LeadStatus.NEW,
        source=LeadSource.WEBSITE,
        owner_id=(await choose_lead_owner(session)).id,
        next_follow_up_at=await calculate_first_follow_up(session, now),
        created_at=now,
        received_at=now,
    )
    column_names = [*WebsiteInquiry.model_fields, *UNPARSED_COLUMN_NAMES]
    await apply_lead_values(session, lead, {name: values[name] for name in column_names}, now)
    session.add(lead)
    return lead


def add_repeat_note(session: AsyncSession, lead: Lead, values: dict[str, Any], now: datetime) -> None:
    detail_names = [
        "registration_number",
        "make",
        "model",
        "year",
        "fuel",
        "second_phone",
        *UNPARSED_COLUMN_NAMES,
    ]
    details = " · ".join(str(values[name]) for name in detail_names if values[name])
    lines = [details, values["address"], values["notes"]]
    session.add(
        Interaction(
            lead_id=lead.id,
            inquirer_name=values["customer_name"],
            type=InteractionType.NOTE,
            note="\n".join(filter(None, lines)),
            occurred_at=now,
            received_at=now,
        )
    )
    lead.updated_at = now


async def record_inquiry(session: AsyncSession, values: dict[str, Any], now: datetime) -> None:
    """Add a lead or a note for `values`, which come from `parse_inquiry`."""
    # Inquiries run one at a time, so that each sees the lead and the workload that the previous one left.
    await acquire_advisory_lock(session, "scrapline.website_inquiries")
    if lead := await lock_lead_of_vehicle(session, values):
        add_repeat_note(session, lead, values, now)
        # A search does not find a registration that is only in a note.
        if values["registration_number"] and lead.registration_key is None:
            set_registration(lead, values["registration_number"])
        await replace_inactive_owner(session, lead, user=None, now=now)
    else:
        lead = await add_lead(session, values, now)
    await notify_user(
        session,
        user_id=lead.owner_id,
        kind=NotificationKind.WEBSITE_INQUIRY,
        actor=None,
        subject=lead.customer_name,
        detail=values["notes"],
        lead_id=lead.id,
        now=now,
    )
    await publish_lead_changed(session, lead)
