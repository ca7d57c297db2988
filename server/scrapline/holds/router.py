from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.vehicles import holds
from scrapline.vehicles.detail import build_vehicle_detail
from scrapline.vehicles.schemas import HoldCreate, HoldRelease, VehicleDetail

router = APIRouter(prefix="/vehicles/{vehicle_id}", tags=["holds"])


@router.post("/hold")
async def hold_vehicle(
    vehicle_id: UUID,
    hold: HoldCreate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await holds.hold_vehicle(session, vehicle_id=vehicle_id, hold=hold, user=user, now=now)
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)


@router.post("/release")
async def release_hold(
    vehicle_id: UUID,
    release: HoldRelease,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await holds.release_hold(session, vehicle_id=vehicle_id, release=release, user=user, now=now)
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)
