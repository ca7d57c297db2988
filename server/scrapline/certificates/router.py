from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.certificates import service
from scrapline.certificates.schemas import DepositCertificateUpdate
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.vehicles.detail import build_vehicle_detail
from scrapline.vehicles.schemas import VehicleDetail

router = APIRouter(tags=["certificates"])


@router.put("/vehicles/{vehicle_id}/deposit-certificate")
async def record_deposit_certificate(
    vehicle_id: UUID,
    certificate: DepositCertificateUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await service.record_deposit_certificate(
        session, vehicle_id=vehicle_id, certificate=certificate, user=user, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)
