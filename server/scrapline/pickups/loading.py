"""Row locks. The vehicle's row lock serializes every change to its pickups and its stage."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.core.errors import ConflictError, ErrorCode, NotFoundError
from scrapline.models import Pickup, Role, User, Vehicle
from scrapline.statements import USER_ID

AGENT_LOCK_STATEMENT = (
    select(User).where(User.id == USER_ID, User.active, User.role == Role.AGENT).with_for_update(read=True)
)
VEHICLE_LOCK = select(Vehicle.id).with_for_update(of=Vehicle, key_share=True)
VEHICLE_LOCK_STATEMENT = VEHICLE_LOCK.where(Vehicle.id == bindparam("vehicle_id"))
PICKUP_VEHICLE_LOCK_STATEMENT = VEHICLE_LOCK.join(Pickup).where(Pickup.id == bindparam("pickup_id"))
VEHICLE_WITH_PICKUPS_STATEMENT = (
    select(Vehicle)
    .where(Vehicle.id == bindparam("vehicle_id"))
    .options(
        joinedload(Vehicle.lead),
        joinedload(Vehicle.pickups).options(joinedload(Pickup.agent), joinedload(Pickup.locality)),
    )
)


async def lock_active_agent(session: AsyncSession, user_id: UUID) -> User | None:
    """The shared row lock delays a concurrent deactivation or role change until the commit."""
    return (await session.scalars(AGENT_LOCK_STATEMENT, {"user_id": user_id})).one_or_none()


async def lock_vehicle(session: AsyncSession, vehicle_id: UUID) -> None:
    """Load the vehicle afterwards: only a later statement sees the rows that the previous holder added."""
    if await session.scalar(VEHICLE_LOCK_STATEMENT, {"vehicle_id": vehicle_id}) is None:
        raise NotFoundError("vehicle", vehicle_id)


async def lock_vehicles(session: AsyncSession, vehicle_filter: ColumnElement[bool]) -> None:
    """Lock the matching vehicles in the order of their ids, so that two callers cannot deadlock."""
    await session.execute(VEHICLE_LOCK.where(vehicle_filter).order_by(Vehicle.id))


async def load_vehicle_with_pickups(session: AsyncSession, vehicle_id: UUID) -> Vehicle:
    return (await session.scalars(VEHICLE_WITH_PICKUPS_STATEMENT, {"vehicle_id": vehicle_id})).unique().one()


async def get_vehicle_for_update(session: AsyncSession, vehicle_id: UUID) -> Vehicle:
    await lock_vehicle(session, vehicle_id)
    return await load_vehicle_with_pickups(session, vehicle_id)


def require_uncancelled_vehicle(vehicle: Vehicle) -> None:
    if vehicle.is_cancelled:
        raise ConflictError(ErrorCode.VEHICLE_CANCELLED, f"vehicle id={vehicle.id} is cancelled")


def require_no_hold(vehicle: Vehicle) -> None:
    if vehicle.is_held:
        raise ConflictError(ErrorCode.VEHICLE_HELD, f"vehicle id={vehicle.id} has an active hold")


async def get_pickup_for_update(session: AsyncSession, pickup_id: UUID) -> tuple[Pickup, Vehicle]:
    vehicle_id = await session.scalar(PICKUP_VEHICLE_LOCK_STATEMENT, {"pickup_id": pickup_id})
    if vehicle_id is None:
        raise NotFoundError("pickup", pickup_id)
    vehicle = await load_vehicle_with_pickups(session, vehicle_id)
    return next(pickup for pickup in vehicle.pickups if pickup.id == pickup_id), vehicle


def require_open_pickup(pickup: Pickup, vehicle: Vehicle) -> None:
    require_uncancelled_vehicle(vehicle)
    if not pickup.is_open:
        raise ConflictError(ErrorCode.PICKUP_FINISHED, f"pickup id={pickup.id} has status={pickup.status}")
