"""A vehicle's row lock, which serializes every change to its pickups, records and payments."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.errors import ConflictError, ErrorCode, NotFoundError
from scrapline.models import Vehicle


async def lock_vehicles(session: AsyncSession, vehicle_filter: ColumnElement[bool]) -> Sequence[UUID]:
    """Lock the matching vehicles and return their ids. Locking in id order prevents deadlocks.

    Load the vehicles afterwards: only a later statement sees the rows that the previous lock holder added.
    """
    statement = select(Vehicle.id).where(vehicle_filter).order_by(Vehicle.id)
    return (await session.scalars(statement.with_for_update(of=Vehicle, key_share=True))).all()


async def lock_vehicle(session: AsyncSession, vehicle_id: UUID) -> None:
    if not await lock_vehicles(session, Vehicle.id == vehicle_id):
        raise NotFoundError("vehicle", vehicle_id)


def require_uncancelled_vehicle(vehicle: Vehicle) -> None:
    if vehicle.is_cancelled:
        raise ConflictError(ErrorCode.VEHICLE_CANCELLED, f"vehicle id={vehicle.id} is cancelled")


def require_no_hold(vehicle: Vehicle) -> None:
    if vehicle.is_held:
        raise ConflictError(ErrorCode.VEHICLE_HELD, f"vehicle id={vehicle.id} has an active hold")
