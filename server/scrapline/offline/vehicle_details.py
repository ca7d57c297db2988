"""Builds the vehicle details that a phone lacks. One is up to 20 kB, and a backlog has hundreds."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.home.section import SectionContext
from scrapline.models import Vehicle
from scrapline.vehicles.detail import build_vehicle_detail
from scrapline.vehicles.loading import load_vehicles
from scrapline.vehicles.schemas import VehicleDetail

# The event loop serves other requests between two batches.
BATCH_SIZE = 25


async def list_vehicle_details(
    session: AsyncSession, vehicle_ids: Sequence[UUID], context: SectionContext, settings: Settings
) -> list[VehicleDetail]:
    details = []
    for start_index in range(0, len(vehicle_ids), BATCH_SIZE):
        batch_ids = vehicle_ids[start_index : start_index + BATCH_SIZE]
        for vehicle in await load_vehicles(session, Vehicle.id.in_(batch_ids)):
            details.append(
                build_vehicle_detail(vehicle, user=context.user, settings=settings, now=context.now)
            )
    return details
