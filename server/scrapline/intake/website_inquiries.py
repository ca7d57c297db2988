from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.database import acquire_advisory_lock
from scrapline.core.phones import require_phone
from scrapline.intake.website_schemas import WebsiteInquiry
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.follow_ups import calculate_first_follow_up
from scrapline.leads.ownership import choose_lead_owner, replace_inactive_owner
from scrapline.leads.search import build_registration_key
from scrapline.leads.service import apply_lead_values
from scrapline.models import (
    OPEN_LEAD_FILTER,
    Interaction,
    InteractionType,
    Lead,
    LeadSource,
    LeadStatus,
    NotificationKind,
)
from scrapline.notifications.service import notify_user


async def lock_open_lead(session: AsyncSession, phone: str, registration_number: str) -> Lead | None:
    """Lock and return an open lead of `phone`: the one with `registration_number`, or else the newest."""
    is_other_vehicle = Lead.registration_key.is_distinct_from(build_registration_key(registration_number))
    leads = await session.scalars(
        select(Lead)
        .where(Lead.phone == phone, OPEN_LEAD_FILTER)
        .order_by(is_other_vehicle, Lead.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    return leads.first()


async def add_lead(session: AsyncSession, inquiry: WebsiteInquiry, phone: str, now: datetime) -> Lead:
    lead = Lead(
        id=uuid4(),
        status=LeadStatus.NEW,
        source=LeadSource.WEBSITE,
        owner_id=(await choose_lead_owner(session)).id,
        next_follow_up_at=await calculate_first_follow_up(session, now),
        created_at=now,
        received_at=now,
    )
    await apply_lead_values(session, lead, inquiry.model_dump(by_alias=False) | {"phone": phone}, now)
    session.add(lead)
    return lead


def add_repeat_note(session: AsyncSession, lead: Lead, inquiry: WebsiteInquiry, now: datetime) -> None:
    vehicle_details = [inquiry.registration_number, inquiry.make, inquiry.model, inquiry.year, inquiry.fuel]
    lines = [
        " · ".join(str(detail) for detail in vehicle_details if detail),
        inquiry.address,
        inquiry.notes,
    ]
    session.add(
        Interaction(
            lead_id=lead.id,
            inquirer_name=inquiry.customer_name,
            type=InteractionType.NOTE,
            note="\n".join(filter(None, lines)),
            occurred_at=now,
            received_at=now,
        )
    )
    lead.updated_at = now


async def record_inquiry(
    session: AsyncSession, inquiry: WebsiteInquiry, *, settings: Settings, now: datetime
) -> None:
    phone = require_phone(inquiry.phone, settings.phone_region)
    # Inquiries run one at a time, so that each sees the lead and the workload that the previous one left.
    await acquire_advisory_lock(session, "scrapline.website_inquiries")
    if lead := await lock_open_lead(session, phone, inquiry.registration_number):
        add_repeat_note(session, lead, inquiry, now)
        await replace_inactive_owner(session, lead, user=None, now=now)
    else:
        lead = await add_lead(session, inquiry, phone, now)
    await notify_user(
        session,
        user_id=lead.owner_id,
        kind=NotificationKind.WEBSITE_INQUIRY,
        actor=None,
        subject=lead.customer_name,
        detail=inquiry.notes,
        lead_id=lead.id,
        now=now,
    )
    await publish_lead_changed(session, lead)
