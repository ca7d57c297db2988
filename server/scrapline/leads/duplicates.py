from typing import Literal

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.config import Settings
from scrapline.core.phones import parse_phone
from scrapline.leads.access import build_visible_lead_filter, can_open_lead
from scrapline.leads.schemas import DuplicateMatch, DuplicateQuery, KnownCustomer, LeadSummary
from scrapline.leads.search import build_registration_key
from scrapline.models import OPEN_LEAD_FILTER, UNCANCELLED_VEHICLE_FILTER, Lead, LeadStatus, User, Vehicle


def build_either_phone_filter(phone: str) -> ColumnElement[bool]:
    return (Lead.phone == phone) | (Lead.second_phone == phone)


async def find_known_customer(
    session: AsyncSession, phone_text: str, *, user: User, settings: Settings
) -> KnownCustomer | None:
    """Return the name and address of a lead with this phone that `user` may open, or None."""
    phone = parse_phone(phone_text, settings.phone_region)
    if phone is None:
        return None
    result = await session.execute(
        select(Lead.customer_name, Lead.address)
        .where(build_either_phone_filter(phone), build_visible_lead_filter(user))
        .order_by(Lead.phone != phone, Lead.address == "", Lead.created_at.desc())
        .limit(1)
    )
    row = result.first()
    return KnownCustomer.model_validate(row) if row else None


async def find_duplicates(
    session: AsyncSession, query: DuplicateQuery, *, user: User, settings: Settings
) -> list[DuplicateMatch]:
    """Return the newest match per field. Incomplete input matches nothing, since the user is typing."""
    filters: dict[Literal["phone", "registrationNumber"], ColumnElement[bool]] = {}
    if phone := parse_phone(query.phone, settings.phone_region):
        filters["phone"] = and_(build_either_phone_filter(phone), OPEN_LEAD_FILTER)
    if registration_key := build_registration_key(query.registration_number):
        filters["registrationNumber"] = and_(
            Lead.registration_key == registration_key, Lead.status != LeadStatus.LOST
        )

    newest_lead = (
        select(Lead, Vehicle.id)
        .outerjoin(Vehicle, and_(Vehicle.lead_id == Lead.id, UNCANCELLED_VEHICLE_FILTER))
        .where(Lead.id != query.exclude_lead_id)
        .options(joinedload(Lead.owner))
        .order_by(Lead.created_at.desc())
        .limit(1)
    )
    return [
        DuplicateMatch(
            matched_field=matched_field,
            owner_name=lead.owner.name,
            lead=LeadSummary.model_validate(lead) if can_open_lead(user, lead) else None,
            vehicle_id=vehicle_id,
        )
        for matched_field, field_filter in filters.items()
        for lead, vehicle_id in await session.execute(newest_lead.where(field_filter))
    ]
