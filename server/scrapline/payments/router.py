from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.idempotency import WriteReceipt, get_detail_or_receipt
from scrapline.payments import queries, service
from scrapline.payments.schemas import PaymentCreate, PaymentVoid, PriceUpdate, VehiclePayments

router = APIRouter(prefix="/vehicles/{vehicle_id}", tags=["payments"])


@router.put("/price")
async def set_agreed_price(
    vehicle_id: UUID, price_update: PriceUpdate, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> VehiclePayments | WriteReceipt:
    await service.set_agreed_price(
        session, vehicle_id=vehicle_id, price_update=price_update, user=user, now=now
    )
    return await get_detail_or_receipt(price_update, queries.get_vehicle_payments(session, vehicle_id, user))


@router.get("/payments")
async def get_vehicle_payments(
    vehicle_id: UUID, session: DatabaseSession, user: CurrentUser
) -> VehiclePayments:
    return await queries.get_vehicle_payments(session, vehicle_id, user)


@router.post("/payments", status_code=201)
async def record_payment(
    vehicle_id: UUID,
    payment_create: PaymentCreate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehiclePayments | WriteReceipt:
    await service.record_payment(
        session,
        vehicle_id=vehicle_id,
        payment_create=payment_create,
        user=user,
        timezone=settings.business_timezone,
        now=now,
    )
    return await get_detail_or_receipt(
        payment_create, queries.get_vehicle_payments(session, vehicle_id, user)
    )


@router.post("/payments/{payment_id}/void")
async def void_payment(
    vehicle_id: UUID,
    payment_id: UUID,
    payment_void: PaymentVoid,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> VehiclePayments | WriteReceipt:
    await service.void_payment(
        session, vehicle_id=vehicle_id, payment_id=payment_id, payment_void=payment_void, user=user, now=now
    )
    return await get_detail_or_receipt(payment_void, queries.get_vehicle_payments(session, vehicle_id, user))
