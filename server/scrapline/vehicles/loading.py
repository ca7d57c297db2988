from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from scrapline.core.errors import NotFoundError
from scrapline.core.vehicle_locks import lock_vehicle
from scrapline.models import EvidenceAddition, OrderRecord, Pickup, StageRecord, Vehicle


async def load_vehicles(session: AsyncSession, vehicle_filter: ColumnElement[bool]) -> Sequence[Vehicle]:
    """Load the matching vehicles, oldest first, each with its lead, pickups, records and media."""
    # PostgreSQL does not reorder this many joins, so it would evaluate a subquery filter after all of them.
    vehicle_ids = func.array(select(Vehicle.id).where(vehicle_filter).correlate(None).scalar_subquery())
    vehicles = await session.scalars(
        select(Vehicle)
        .where(Vehicle.id == any_(vehicle_ids))
        .options(
            joinedload(Vehicle.lead),
            joinedload(Vehicle.creator),
            joinedload(Vehicle.pickups).options(joinedload(Pickup.agent), joinedload(Pickup.locality)),
            joinedload(Vehicle.evidence_additions).joinedload(EvidenceAddition.user),
            joinedload(Vehicle.order_records).joinedload(OrderRecord.user),
            selectinload(Vehicle.stage_records).joinedload(StageRecord.user),
            selectinload(Vehicle.media),
        )
        .order_by(Vehicle.created_at)
    )
    return vehicles.unique().all()


async def load_vehicle(session: AsyncSession, vehicle_id: UUID) -> Vehicle:
    vehicles = await load_vehicles(session, Vehicle.id == vehicle_id)
    if not vehicles:
        raise NotFoundError("vehicle", vehicle_id)
    return vehicles[0]


async def lock_vehicle_with_records(session: AsyncSession, vehicle_id: UUID) -> Vehicle:
    await lock_vehicle(session, vehicle_id)
    return await load_vehicle(session, vehicle_id)
