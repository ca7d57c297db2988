from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import QUOTE_ROLES, require_edit_access
from scrapline.config import Settings
from scrapline.core.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from scrapline.core.phones import parse_phone, require_phone
from scrapline.core.schemas import RequestModel
from scrapline.core.text import compact_identifier
from scrapline.idempotency import claim_write_id
from scrapline.leads.access import build_visible_lead_filter
from scrapline.leads.customers import delete_customer_without_leads, get_or_create_customer_id
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.follow_ups import build_follow_up_task_filter, calculate_first_follow_up
from scrapline.leads.schemas import LeadCreate, LeadFields
from scrapline.leads.search import build_registration_key, build_search_text
from scrapline.leads.shared_interactions import transfer_shared_interactions
from scrapline.models import (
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


def normalize_registration(registration_number: str) -> str | None:
    """Return the form that is stored, or None if `registration_number` has no letter or digit."""
    return " ".join(registration_number.upper().split()) if compact_identifier(registration_number) else None


def build_registration_columns(
    customer_name: str, registration_number: str, *, make: str, model: str
) -> dict[str, str | None]:
    stored_number = normalize_registration(registration_number)
    return {
        "registration_key": build_registration_key(registration_number),
        "registration_number": stored_number,
        "search_text": build_search_text(customer_name, stored_number, make, model),
    }


def set_registration(lead: Lead, registration_number: str) -> None:
    lead.set_values(
        build_registration_columns(lead.customer_name, registration_number, make=lead.make, model=lead.model)
    )


def require_second_phone(text: str, region: str) -> str:
    """Return `text` in E.164. The error names its field, because `phone` has the same error code."""
    if phone := parse_phone(text, region):
        return phone
    message = f"secondPhone is not a phone number for region={region}"
    raise InvalidInputError(ErrorCode.INVALID_PHONE, message, invalid_fields=["secondPhone"])


def read_lead_values(body: RequestModel, user: User, settings: Settings) -> dict[str, Any]:
    """Return the `Lead` columns that `body` sets and `user` may change, in their stored form."""
    values = body.model_dump(include={*LeadFields.model_fields, "is_unregistered"}, by_alias=False)
    if "phone" in values:
        values["phone"] = require_phone(values["phone"], settings.phone_region)
    if values.get("second_phone"):
        values["second_phone"] = require_second_phone(values["second_phone"], settings.phone_region)
    if "registration_number" in values:
        values["registration_number"] = normalize_registration(values["registration_number"])
    if user.role not in QUOTE_ROLES:
        values.pop("quoted_price_paise", None)
    return values


async def apply_lead_values(session: AsyncSession, lead: Lead, values: dict[str, Any], now: datetime) -> None:
    """Set `values` on `lead`, with its search keys and the customer who has its phone."""
    previous_customer_id = lead.customer_id
    if "phone" in values:
        lead.customer_id = await get_or_create_customer_id(
            session,
            phone=values["phone"],
            name=values.get("customer_name", lead.customer_name),
            address=values.get("address", lead.address),
            now=now,
        )
    lead.set_values(values)
    if lead.second_phone == lead.phone:
        lead.second_phone = None
    lead.updated_at = now
    set_registration(lead, lead.registration_number or "")
    if previous_customer_id and lead.customer_id != previous_customer_id:
        await delete_customer_without_leads(session, previous_customer_id)


async def create_lead(
    session: AsyncSession, lead_create: LeadCreate, *, user: User, settings: Settings, now: datetime
) -> None:
    if not await claim_write_id(session, lead_create, "create_lead", target_id=lead_create.id, user=user):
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
    await apply_lead_values(session, lead, read_lead_values(lead_create, user, settings), now)
    session.add(lead)
    await publish_lead_changed(session, lead)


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
    await transfer_shared_interactions(session, lead.id)
    await session.delete(lead)
    if lead.customer_id:
        await delete_customer_without_leads(session, lead.customer_id)
