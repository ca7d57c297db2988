from datetime import timedelta
from itertools import count
from uuid import uuid4

from scrapline.leads.customers import get_or_create_customer_id
from scrapline.leads.service import set_registration
from scrapline.models import Lead, LeadSource, LeadStatus
from tests.factories.persistence import save_entity
from tests.factories.users import create_user
from tests.times import NOW

phone_sequence = count(9_000_000_001)


async def create_lead(
    session,
    *,
    owner=None,
    status=LeadStatus.NEW,
    phone=None,
    registration_number="",
    created_at=NOW,
    **overrides,
):
    """`phone` is in E.164. Without it, the lead has a customer of its own."""
    owner = owner or await create_user(session)
    is_resolved = status in (LeadStatus.CONVERTED, LeadStatus.LOST)
    defaults = {
        "customer_name": "Ramesh Gupta",
        "phone": phone or f"+91{next(phone_sequence)}",
        "address": "12 Rajouri Garden",
        "source": LeadSource.CALL,
        "status": status,
        "owner_id": owner.id,
        "make": "Maruti Suzuki",
        "model": "Alto",
        "notes": "",
        "next_follow_up_at": None if is_resolved else created_at + timedelta(hours=1),
        "lost_reason": "Sold elsewhere" if status == LeadStatus.LOST else None,
        "resolved_at": created_at if is_resolved else None,
        "created_at": created_at,
        "received_at": created_at,
        "updated_at": created_at,
    }
    lead = Lead(**defaults | overrides)
    set_registration(lead, registration_number)
    lead.customer_id = await get_or_create_customer_id(
        session, phone=lead.phone, name=lead.customer_name, address=lead.address, now=created_at
    )
    return await save_entity(session, lead)


def build_lead_fields(**overrides):
    return {"customerName": "Ramesh Gupta", "phone": "9876543210", "source": "call"} | overrides


def build_lead_create(**overrides):
    return build_lead_fields(id=str(uuid4())) | overrides


def build_status_update(**overrides):
    return {"id": str(uuid4()), "status": "interested"} | overrides
