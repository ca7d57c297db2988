from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.auth.access import PAYMENT_VIEWER_ROLES, require_role
from scrapline.core.errors import NotFoundError
from scrapline.models import Payment, User, Vehicle
from scrapline.payments.schemas import PaymentDetail, VehiclePayments
from scrapline.vehicles.access import PAYER_ROLES, can_set_price
from scrapline.vehicles.balance import build_balance


async def get_vehicle_payments(session: AsyncSession, vehicle_id: UUID, user: User) -> VehiclePayments:
    require_role(user, PAYMENT_VIEWER_ROLES)
    vehicles = await session.scalars(
        select(Vehicle)
        .where(Vehicle.id == vehicle_id)
        .options(
            joinedload(Vehicle.lead),
            joinedload(Vehicle.payments).options(joinedload(Payment.recorder), joinedload(Payment.voider)),
        )
    )
    vehicle = vehicles.unique().one_or_none()
    if vehicle is None:
        raise NotFoundError("vehicle", vehicle_id)
    is_payer = user.role in PAYER_ROLES
    balance = build_balance(vehicle)
    return VehiclePayments.from_entity(
        vehicle,
        subject=vehicle.lead,
        balance=balance,
        payments=[
            PaymentDetail.from_entity(payment, can_void=is_payer and payment.voided_at is None)
            for payment in reversed(vehicle.payments)
        ],
        can_set_price=can_set_price(user, vehicle),
        can_record_payment=is_payer and not vehicle.is_cancelled and balance.due_paise != 0,
    )
