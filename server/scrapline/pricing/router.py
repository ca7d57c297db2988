from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import CurrentTime, DatabaseSession
from scrapline.models import VehicleCategory
from scrapline.pricing import rates, vehicle_models
from scrapline.pricing.schemas import RateDetail, RateUpdate, VehicleModel

router = APIRouter(tags=["pricing"])


@router.get("/rates")
async def list_rates(session: DatabaseSession, user: CurrentUser) -> list[RateDetail]:
    return await rates.list_rates(session, user)


@router.put("/rates/{vehicle_category}", status_code=204)
async def save_rate(
    vehicle_category: VehicleCategory,
    rate_update: RateUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> None:
    await rates.save_rate(session, vehicle_category, rate_update.paise_per_kg, user=user, now=now)


@router.get("/vehicle-models")
async def list_vehicle_models(session: DatabaseSession, user: CurrentUser) -> list[VehicleModel]:
    return await vehicle_models.list_vehicle_models(session, user)
