from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.vehicles import cancellations, certificates, drop_offs, holds, yard_positions
from scrapline.vehicles.detail import build_vehicle_detail
from scrapline.vehicles.schemas import (
    DepositCertificateUpdate,
    DropOffCreate,
    HoldCreate,
    HoldRelease,
    OrderCancellation,
    VehicleDetail,
    YardPositionUpdate,
)

router = APIRouter(prefix="/vehicles/{vehicle_id}", tags=["vehicles"])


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


@router.post("/cancel")
async def cancel_order(
    vehicle_id: UUID,
    cancellation: OrderCancellation,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await cancellations.cancel_order(
        session, vehicle_id=vehicle_id, cancellation=cancellation, user=user, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)


@router.put("/deposit-certificate")
async def record_deposit_certificate(
    vehicle_id: UUID,
    certificate: DepositCertificateUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await certificates.record_deposit_certificate(
        session, vehicle_id=vehicle_id, certificate=certificate, user=user, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)


@router.post("/drop-off")
async def arrange_drop_off(
    vehicle_id: UUID,
    drop_off: DropOffCreate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await drop_offs.arrange_drop_off(
        session, vehicle_id=vehicle_id, drop_off=drop_off, user=user, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)


@router.put("/yard-position")
async def set_yard_position(
    vehicle_id: UUID,
    position_update: YardPositionUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await yard_positions.set_yard_position(
        session, vehicle_id=vehicle_id, position_update=position_update, user=user, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)
