"""Every write holds the vehicle's row lock, which keeps `Vehicle.paid_paise` equal to its payments' sum."""

from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES, require_role
from scrapline.core.dates import require_past_date
from scrapline.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from scrapline.core.text import compact_identifier
from scrapline.core.vehicle_locks import require_uncancelled_vehicle
from scrapline.idempotency import claim_write_id
from scrapline.models import OrderRecord, OrderRecordKind, Payment, User, Vehicle
from scrapline.payments.schemas import PaymentCreate, PaymentVoid, PriceUpdate
from scrapline.pickups.loading import lock_vehicle_with_pickups
from scrapline.realtime.events import Audience, VehicleStageEvent, publish_event
from scrapline.tasks.automatic_tasks import complete_tasks
from scrapline.vehicles.access import PAYER_ROLES, can_set_price
from scrapline.vehicles.balance import get_due_paise
from scrapline.vehicles.derived_columns import update_derived_columns
from scrapline.vehicles.handovers import build_price_review_filter
from scrapline.vehicles.loading import lock_vehicle_with_records


async def publish_balance_changed(session: AsyncSession, vehicle: Vehicle) -> None:
    agent_ids = [vehicle.current_pickup.agent_id] if vehicle.current_pickup else []
    audience = Audience(user_ids=agent_ids, roles=PAYMENT_VIEWER_ROLES)
    await publish_event(session, VehicleStageEvent(vehicle_id=vehicle.id), audience)


async def set_agreed_price(
    session: AsyncSession, *, vehicle_id: UUID, price_update: PriceUpdate, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, price_update, "set_agreed_price", target_id=vehicle_id, user=user):
        return
    require_role(user, PAYMENT_VIEWER_ROLES)
    vehicle = await lock_vehicle_with_records(session, vehicle_id)
    require_uncancelled_vehicle(vehicle)
    if not can_set_price(user, vehicle):
        message = f"role={user.role} may not change the price after collection or payment"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)
    await complete_tasks(session, build_price_review_filter(vehicle_id), now)
    price_paise = price_update.agreed_price_paise
    if price_paise == vehicle.agreed_price_paise:
        return
    if price_paise is not None and price_paise < vehicle.paid_paise:
        message = f"agreedPricePaise={price_paise} is less than paid_paise={vehicle.paid_paise}"
        raise ConflictError(ErrorCode.PRICE_BELOW_PAID, message)

    vehicle.order_records.append(
        OrderRecord(kind=OrderRecordKind.AGREED_PRICE, user=user, price_paise=price_paise, occurred_at=now)
    )
    update_derived_columns(vehicle)
    await publish_balance_changed(session, vehicle)


async def require_unused_reference(session: AsyncSession, vehicle_id: UUID, reference: str) -> None:
    used_references = await session.scalars(
        select(Payment.reference).where(Payment.vehicle_id == vehicle_id, Payment.voided_at.is_(None))
    )
    reference_key = compact_identifier(reference)
    if reference_key and reference_key in map(compact_identifier, used_references):
        message = f"vehicle id={vehicle_id} already has a payment with reference={reference}"
        raise ConflictError(ErrorCode.PAYMENT_ALREADY_RECORDED, message)


def get_backdated_time(paid_on: date | None, timezone: ZoneInfo, now: datetime) -> datetime | None:
    """Return noon of `paid_on`, or None for today. Raise InvalidInputError for a later day."""
    if paid_on is None or paid_on == now.astimezone(timezone).date():
        return None
    require_past_date(paid_on, timezone, now)
    return datetime.combine(paid_on, time(12), timezone)


async def record_payment(
    session: AsyncSession,
    *,
    vehicle_id: UUID,
    payment_create: PaymentCreate,
    user: User,
    timezone: ZoneInfo,
    now: datetime,
) -> None:
    if not await claim_write_id(session, payment_create, "record_payment", target_id=vehicle_id, user=user):
        return
    require_role(user, PAYER_ROLES)
    vehicle = await lock_vehicle_with_pickups(session, vehicle_id)
    require_uncancelled_vehicle(vehicle)
    await require_unused_reference(session, vehicle_id, payment_create.reference)
    due_paise = get_due_paise(vehicle)
    if due_paise is not None and payment_create.amount_paise > due_paise:
        message = f"amountPaise={payment_create.amount_paise} exceeds due_paise={due_paise}"
        raise ConflictError(ErrorCode.AMOUNT_EXCEEDS_BALANCE, message)

    vehicle.paid_paise += payment_create.amount_paise
    values = dict(payment_create)
    backdated_to = get_backdated_time(values.pop("paid_on"), timezone, now)
    session.add(
        Payment(
            **values, vehicle_id=vehicle_id, recorder_id=user.id, created_at=now, backdated_to=backdated_to
        )
    )
    await publish_balance_changed(session, vehicle)


async def void_payment(
    session: AsyncSession,
    *,
    vehicle_id: UUID,
    payment_id: UUID,
    payment_void: PaymentVoid,
    user: User,
    now: datetime,
) -> None:
    if not await claim_write_id(session, payment_void, "void_payment", target_id=payment_id, user=user):
        return
    require_role(user, PAYER_ROLES)
    vehicle = await lock_vehicle_with_pickups(session, vehicle_id)
    payment = await session.get(Payment, payment_id)
    if payment is None or payment.vehicle_id != vehicle_id:
        raise NotFoundError("payment", payment_id)
    if payment.voided_at:
        raise ConflictError(ErrorCode.PAYMENT_VOIDED, f"payment id={payment_id} is already voided")

    payment.voided_at, payment.voider_id, payment.void_reason = now, user.id, payment_void.reason
    vehicle.paid_paise -= payment.amount_paise
    await publish_balance_changed(session, vehicle)
