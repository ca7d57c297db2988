from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.core.errors import ConflictError, ErrorCode, NotFoundError
from scrapline.core.vehicle_locks import lock_vehicle, require_uncancelled_vehicle
from scrapline.models import Pickup, Vehicle


async def lock_vehicle_with_pickups(session: AsyncSession, vehicle_id: UUID) -> Vehicle:
    """Return the locked vehicle with its lead and pickups, but without its records."""
    await lock_vehicle(session, vehicle_id)
    vehicles = await session.scalars(
        select(Vehicle)
        .where(Vehicle.id == vehicle_id)
        .options(
            joinedload(Vehicle.lead),
            joinedload(Vehicle.pickups).options(joinedload(Pickup.agent), joinedload(Pickup.locality)),
        )
    )
    return vehicles.unique().one()


async def get_pickup_for_update(session: AsyncSession, pickup_id: UUID) -> tuple[Pickup, Vehicle]:
    vehicle_id = await session.scalar(select(Pickup.vehicle_id).where(Pickup.id == pickup_id))
    if vehicle_id is None:
        raise NotFoundError("pickup", pickup_id)
    vehicle = await lock_vehicle_with_pickups(session, vehicle_id)
    return next(pickup for pickup in vehicle.pickups if pickup.id == pickup_id), vehicle


def require_open_pickup(pickup: Pickup, vehicle: Vehicle) -> None:
    require_uncancelled_vehicle(vehicle)
    if not pickup.is_open:
        raise ConflictError(ErrorCode.PICKUP_FINISHED, f"pickup id={pickup.id} has status={pickup.status}")
