from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.cancellations import service
from scrapline.cancellations.schemas import OrderCancellation
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.vehicles.detail import build_vehicle_detail
from scrapline.vehicles.schemas import VehicleDetail

router = APIRouter(tags=["cancellations"])


@router.post("/vehicles/{vehicle_id}/cancel")
async def cancel_order(
    vehicle_id: UUID,
    cancellation: OrderCancellation,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await service.cancel_order(
        session, vehicle_id=vehicle_id, cancellation=cancellation, user=user, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)
