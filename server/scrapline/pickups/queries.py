from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.auth.access import SALES_ROLES
from scrapline.config import Settings
from scrapline.core.errors import NotFoundError
from scrapline.core.phones import format_phone
from scrapline.leads.access import can_open_lead
from scrapline.leads.papers import build_visible_papers
from scrapline.leads.queries import build_interaction_detail
from scrapline.localities.address_matching import match_address
from scrapline.localities.distance import Point
from scrapline.models import OPEN_PICKUP_FILTER, Interaction, Lead, Pickup, Role, User, Vehicle
from scrapline.pickups.access import can_open_pickup, can_perform_pickup, is_assigned_agent
from scrapline.pickups.schemas import (
    AgentAvailability,
    CustomerPhones,
    LocalitySuggestion,
    PickupDetail,
    PickupSummary,
    SlotSelection,
)
from scrapline.pickups.slots import get_slot_start


async def list_agent_availability(
    session: AsyncSession, selection: SlotSelection, settings: Settings
) -> list[AgentAvailability]:
    slot_start = get_slot_start(selection.date, selection.slot, settings.business_timezone)
    is_open_in_slot = and_(Pickup.agent_id == User.id, Pickup.scheduled_at == slot_start, OPEN_PICKUP_FILTER)
    rows = await session.execute(
        select(User.id, User.name, func.count(Pickup.id).label("pickup_count"))
        .outerjoin_from(User, Pickup, is_open_in_slot)
        .where(User.role == Role.AGENT, User.active)
        .group_by(User.id)
        .order_by(User.name)
    )
    return [AgentAvailability.model_validate(row) for row in rows]


async def suggest_locality(session: AsyncSession, vehicle_id: UUID, settings: Settings) -> LocalitySuggestion:
    address = await session.scalar(select(Lead.address).join(Vehicle).where(Vehicle.id == vehicle_id))
    if address is None:
        raise NotFoundError("vehicle", vehicle_id)
    yard = Point(settings.yard_latitude, settings.yard_longitude)
    return LocalitySuggestion(locality=await match_address(session, address, yard))


def build_customer_phones(lead: Lead, settings: Settings) -> CustomerPhones:
    return CustomerPhones.from_entity(
        lead,
        formatted_phone=format_phone(lead.phone, settings.phone_region),
        formatted_second_phone=lead.second_phone and format_phone(lead.second_phone, settings.phone_region),
    )


def build_pickup_summary(pickup: Pickup, user: User) -> PickupSummary:
    can_open = can_open_pickup(user, pickup)
    # A failure reason is free text that often quotes the customer's address or phone.
    failure_reason = pickup.failure_reason if can_open else None
    return PickupSummary.from_entity(pickup, can_open=can_open, failure_reason=failure_reason)


async def get_pickup_detail(
    session: AsyncSession, pickup_id: UUID, *, user: User, settings: Settings, now: datetime
) -> PickupDetail:
    result = await session.execute(
        select(Pickup, Vehicle)
        .join(Vehicle)
        .where(Pickup.id == pickup_id)
        .options(
            joinedload(Pickup.agent),
            joinedload(Pickup.locality),
            joinedload(Vehicle.lead),
            joinedload(Vehicle.pickups).joinedload(Pickup.agent),
        )
    )
    row = result.unique().one_or_none()
    if row is None or not can_open_pickup(user, row.Pickup):
        raise NotFoundError("pickup", pickup_id)
    pickup, vehicle = row
    lead = vehicle.lead

    interactions = await session.scalars(
        select(Interaction)
        .where(Interaction.lead_id == lead.id, Interaction.occurred_at >= pickup.created_at)
        .options(joinedload(Interaction.user))
        .order_by(Interaction.occurred_at.desc())
    )
    return PickupDetail.from_entity(
        pickup,
        lead_id=lead.id,
        subject=lead,
        **dict(build_customer_phones(lead, settings)),
        hold_reason=vehicle.hold_reason,
        reported_collector_name=vehicle.reported_collector_name,
        agreed_price_paise=vehicle.agreed_price_paise if pickup is vehicle.current_pickup else None,
        papers=build_visible_papers(lead, user, is_own_work=True),
        other_attempts=[
            build_pickup_summary(other, user) for other in vehicle.pickups if other is not pickup
        ],
        interactions=[
            build_interaction_detail(interaction, user, now)
            for interaction in interactions
            if can_open_lead(user, lead) or interaction.user_id == user.id
        ],
        can_reschedule=pickup.is_open and user.role in SALES_ROLES,
        can_perform=pickup.is_open and can_perform_pickup(user, pickup),
        can_log_interaction=can_open_lead(user, lead) or is_assigned_agent(user, pickup),
    )
