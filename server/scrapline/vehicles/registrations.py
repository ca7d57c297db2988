"""Keeps each registration to one order in process.

A lock enforces this in place of a unique index, because an upgraded database can hold two such orders.
The lock order is: registrations, then vehicles, then their lead.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import acquire_advisory_lock
from scrapline.core.errors import ConflictError, ErrorCode, NotFoundError
from scrapline.core.vehicle_locks import lock_vehicles
from scrapline.leads.search import build_registration_key
from scrapline.leads.service import get_lead_for_update
from scrapline.models import UNCANCELLED_VEHICLE_FILTER, Lead, Stage, Vehicle
from scrapline.vehicles.loading import load_vehicles


def build_same_registration_filter(lead_id: UUID, *registration_keys: str | None) -> ColumnElement[bool]:
    """Return a filter for the vehicles of `lead_id` and of every lead with one of `registration_keys`."""
    lead_ids = select(Lead.id).where(or_(Lead.id == lead_id, Lead.registration_key.in_(registration_keys)))
    return Vehicle.lead_id.in_(lead_ids)


async def lock_registration(session: AsyncSession, lead_id: UUID, new_key: str | None = None) -> str | None:
    """Lock the lead's registration, the `new_key` that it may get, and the vehicles of both.

    Return the lead's key.
    """
    locked_keys: set[str] = set()
    # The key is read again after each wait, because the previous lock holder may have changed it.
    while True:
        current_key = await session.scalar(select(Lead.registration_key).where(Lead.id == lead_id))
        unlocked_keys = {key for key in (current_key, new_key) if key} - locked_keys
        if not unlocked_keys:
            break
        for key in sorted(unlocked_keys):
            await acquire_advisory_lock(session, f"registration:{key}")
        locked_keys |= unlocked_keys
    await lock_vehicles(session, build_same_registration_filter(lead_id, *locked_keys))
    return current_key


async def lock_lead_with_registration(
    session: AsyncSession, lead_id: UUID, new_key: str | None, access_filter: ColumnElement[bool]
) -> Lead:
    """Lock the registration, then the lead, and return the lead. Call it before changing any entity."""
    # Unlike the session's savepoint, that of the connection expires no entity when it is rolled back.
    connection = await session.connection()
    while True:
        async with connection.begin_nested() as savepoint:
            locked_key = await lock_registration(session, lead_id, new_key)
            lead = await get_lead_for_update(session, lead_id, access_filter)
            if lead.registration_key == locked_key:
                return lead
            # The key changed during the wait. Its lock must precede the lead's, so all locks are released.
            await savepoint.rollback()
        session.expunge(lead)


async def get_lead_id(session: AsyncSession, vehicle_id: UUID) -> UUID:
    lead_id = await session.scalar(select(Vehicle.lead_id).where(Vehicle.id == vehicle_id))
    if lead_id is None:
        raise NotFoundError("vehicle", vehicle_id)
    return lead_id


async def load_registration_vehicles(session: AsyncSession, lead: Lead) -> Sequence[Vehicle]:
    return await load_vehicles(session, build_same_registration_filter(lead.id, lead.registration_key))


async def require_available_registration(
    session: AsyncSession, lead_id: UUID, registration_key: str | None, *, confirms_closed_order: bool
) -> None:
    """Raise ConflictError if another lead has an order with the locked `registration_key`.

    A cancelled order never counts, and a closed one does not if `confirms_closed_order`.
    """
    if registration_key is None:
        return
    other_vehicle = await session.scalar(
        select(Vehicle)
        .join(Lead)
        .where(Lead.registration_key == registration_key, Lead.id != lead_id, UNCANCELLED_VEHICLE_FILTER)
        .order_by(Vehicle.stage == Stage.CLOSED, Vehicle.created_at)
        .limit(1)
    )
    if other_vehicle and (other_vehicle.is_in_process or not confirms_closed_order):
        raise ConflictError(
            ErrorCode.REGISTRATION_IN_PROCESS
            if other_vehicle.is_in_process
            else ErrorCode.REGISTRATION_CLOSED,
            f"vehicle id={other_vehicle.id} with stage={other_vehicle.stage} has the same registration",
            vehicle_id=other_vehicle.id,
        )


def require_expected_registration(lead: Lead, expected_registration: str) -> None:
    """Raise ConflictError if `expected_registration` is given and `lead` now has another one."""
    if expected_registration and build_registration_key(expected_registration) != lead.registration_key:
        raise ConflictError(
            ErrorCode.REGISTRATION_CHANGED,
            f"expectedRegistration differs from the registration of lead id={lead.id}",
            registration_number=lead.registration_number,
        )
