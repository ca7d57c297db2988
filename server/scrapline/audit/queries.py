from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from scrapline.models import MaterialEntry, Payment, Vehicle
from scrapline.vehicles.loading import load_vehicle


async def load_vehicle_record(session: AsyncSession, vehicle_id: UUID) -> Vehicle:
    """Load everything that the audit file prints. `session` must not have begun a transaction."""
    # The vehicle and its records are read by several statements, which must see one snapshot.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    vehicle = await load_vehicle(session, vehicle_id)
    result = await session.scalars(
        select(Vehicle)
        .where(Vehicle.id == vehicle.id)
        .options(
            selectinload(Vehicle.payments).options(joinedload(Payment.recorder), joinedload(Payment.voider)),
            selectinload(Vehicle.material_entries).options(
                joinedload(MaterialEntry.recorder),
                joinedload(MaterialEntry.voider),
                joinedload(MaterialEntry.weights),
            ),
        )
    )
    return result.one()
