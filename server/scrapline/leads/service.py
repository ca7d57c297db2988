from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import QUOTE_ROLES, require_edit_access
from scrapline.config import Settings
from scrapline.customers.phones import require_phone
from scrapline.customers.service import delete_customer_without_leads, get_or_create_customer_id
from scrapline.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from scrapline.follow_ups.service import build_follow_up_task_filter, calculate_first_follow_up
from scrapline.idempotency import claim_write_id
from scrapline.leads.access import build_visible_lead_filter
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.schemas import LeadCreate, LeadFields
from scrapline.leads.search import build_registration_key, build_search_text
from scrapline.models import (
    HELD_VEHICLE_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    Lead,
    LeadStatus,
    Task,
    User,
    Vehicle,
)
from scrapline.tasks.automatic_tasks import cancel_tasks


def require_unerased_lead(lead: Lead) -> None:
    if lead.erased_at:
        raise ConflictError(ErrorCode.CUSTOMER_ERASED, f"lead id={lead.id} has erased_at={lead.erased_at}")


async def get_lead_for_update(
    session: AsyncSession, lead_id: UUID, access_filter: ColumnElement[bool], *, allow_erased: bool = False
) -> Lead:
    lead = await session.scalar(select(Lead).where(Lead.id == lead_id, access_filter).with_for_update())
    if lead is None:
        raise NotFoundError("lead", lead_id)
    if not allow_erased:
        require_unerased_lead(lead)
    return lead


def require_unconverted_lead(lead: Lead) -> None:
    if lead.status == LeadStatus.CONVERTED:
        raise ConflictError(ErrorCode.LEAD_CONVERTED, f"lead id={lead.id} has status=converted")


def require_registration(registration_number: str | None) -> None:
    if build_registration_key(registration_number) is None:
        raise InvalidInputError(ErrorCode.REGISTRATION_REQUIRED, "a vehicle requires registrationNumber")


async def require_unlocked_registration(session: AsyncSession, lead: Lead, registration_number: str) -> None:
    """A change would rewrite a cancelled vehicle's record, or detach a hold from its registration."""
    if build_registration_key(registration_number) == lead.registration_key:
        return
    is_cancelled_or_held = ~UNCANCELLED_VEHICLE_FILTER | HELD_VEHICLE_FILTER
    if await session.scalar(select(exists().where(Vehicle.lead_id == lead.id, is_cancelled_or_held))):
        message = f"registrationNumber is locked: lead id={lead.id} has a cancelled or held vehicle"
        raise ConflictError(ErrorCode.REGISTRATION_LOCKED, message)


def apply_quoted_price(lead: Lead, fields: LeadFields, user: User) -> None:
    if user.role in QUOTE_ROLES:
        lead.quoted_price_paise = fields.quoted_price_paise


def build_registration_columns(customer_name: str, registration_number: str) -> dict[str, str | None]:
    key = build_registration_key(registration_number)
    stored_number = " ".join(registration_number.upper().split()) if key else None
    return {
        "registration_key": key,
        "registration_number": stored_number,
        "search_text": build_search_text(customer_name, stored_number),
    }


def set_registration(lead: Lead, registration_number: str) -> None:
    for column_name, value in build_registration_columns(lead.customer_name, registration_number).items():
        setattr(lead, column_name, value)


async def apply_lead_fields(
    session: AsyncSession, lead: Lead, fields: LeadFields, *, settings: Settings, now: datetime
) -> None:
    phone = require_phone(fields.phone, settings.phone_region)
    lead.customer_id = await get_or_create_customer_id(
        session, phone=phone, name=fields.customer_name, address=fields.address, now=now
    )
    lead.phone = phone
    lead.customer_name = fields.customer_name
    lead.address = fields.address
    lead.source = fields.source
    lead.make = fields.make
    lead.model = fields.model
    lead.year = fields.year
    lead.fuel = fields.fuel
    lead.notes = fields.notes
    lead.updated_at = now
    set_registration(lead, fields.registration_number)


async def create_lead(
    session: AsyncSession, lead_create: LeadCreate, *, user: User, settings: Settings, now: datetime
) -> None:
    if not await claim_write_id(session, lead_create, target_id=lead_create.id, user=user):
        return
    created_at = lead_create.get_occurred_at(now)
    lead = Lead(
        id=lead_create.id,
        status=LeadStatus.NEW,
        owner_id=user.id,
        next_follow_up_at=await calculate_first_follow_up(session, created_at),
        created_at=created_at,
        received_at=now,
    )
    await apply_lead_fields(session, lead, lead_create, settings=settings, now=now)
    apply_quoted_price(lead, lead_create, user)
    session.add(lead)
    await publish_lead_changed(session, lead)


async def update_lead(
    session: AsyncSession, *, lead_id: UUID, fields: LeadFields, user: User, settings: Settings, now: datetime
) -> bool:
    """Return True if `registration_key` changed."""
    lead = await get_lead_for_update(session, lead_id, build_visible_lead_filter(user))
    require_edit_access(user, owner_id=lead.owner_id, created_at=lead.created_at, now=now)
    if lead.status == LeadStatus.CONVERTED:
        require_registration(fields.registration_number)
    await require_unlocked_registration(session, lead, fields.registration_number)
    apply_quoted_price(lead, fields, user)
    previous_customer_id, previous_registration_key = lead.customer_id, lead.registration_key
    await apply_lead_fields(session, lead, fields, settings=settings, now=now)
    if previous_customer_id and lead.customer_id != previous_customer_id:
        await delete_customer_without_leads(session, previous_customer_id)
    await publish_lead_changed(session, lead)
    return lead.registration_key != previous_registration_key


async def delete_lead(session: AsyncSession, *, lead_id: UUID, user: User, now: datetime) -> None:
    lead = await get_lead_for_update(session, lead_id, build_visible_lead_filter(user), allow_erased=True)
    require_edit_access(user, owner_id=lead.owner_id, created_at=lead.created_at, now=now)
    require_unconverted_lead(lead)
    if await session.scalar(select(exists().where(Vehicle.lead_id == lead.id))):
        raise ConflictError(ErrorCode.LEAD_HAS_VEHICLE, f"lead id={lead.id} has a cancelled vehicle")
    await cancel_tasks(session, build_follow_up_task_filter(lead.id))
    await publish_lead_changed(session, lead)
    await session.execute(
        update(Task).where(Task.lead_id == lead.id).values(deleted_lead_customer_id=lead.customer_id)
    )
    await session.delete(lead)
    if lead.customer_id:
        await delete_customer_without_leads(session, lead.customer_id)
