"""Payments, holds, a cancellation and early certificate numbers for the seeded vehicles."""

from collections.abc import Iterator
from datetime import timedelta

from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.conversions import seed_converted_lead
from dev.seed.customers import CustomerProfile
from dev.seed.pickup_history import PickupAttempt, get_nearest_slot, seed_pickup
from scrapline.models import Payment, PaymentMethod, Role, Stage, Vehicle
from scrapline.vehicles.cancellations import cancel_order
from scrapline.vehicles.certificates import record_deposit_certificate
from scrapline.vehicles.holds import hold_vehicle
from scrapline.vehicles.schemas import DepositCertificateUpdate, HoldCreate, OrderCancellation

UNPAID_STAGES = (Stage.PICKUP_SCHEDULED, Stage.COLLECTED, Stage.RECEIVED_AT_YARD)
MAX_PAYMENT_DELAY = timedelta(days=5)


def build_payment(context: SeedContext, vehicle: Vehicle) -> Payment:
    method = context.random.choice(list(PaymentMethod))
    digit_count = 6 if method == PaymentMethod.CHEQUE else 12
    return Payment(
        id=context.generate_id(),
        vehicle_id=vehicle.id,
        amount_paise=vehicle.paid_paise,
        method=method,
        reference=str(context.random.randrange(10 ** (digit_count - 1), 10**digit_count)),
        recorder_id=context.choose_user(Role.COMPLIANCE).id,
        created_at=min(vehicle.created_at + MAX_PAYMENT_DELAY, vehicle.stage_entered_at),
    )


async def seed_payments(context: SeedContext) -> None:
    """Write the rows in one flush, because a service call per vehicle would slow the seed."""
    async with context.simulate_request(age_hours=0):
        for vehicle in await context.session.scalars(
            select(Vehicle).where(Vehicle.stage.not_in(UNPAID_STAGES)).order_by(Vehicle.created_at)
        ):
            if price_paise := vehicle.agreed_price_paise:
                is_part_paid = vehicle.stage == Stage.DOCUMENTS_VERIFIED
                vehicle.paid_paise = price_paise // 2 if is_part_paid else price_paise
                context.session.add(build_payment(context, vehicle))


async def seed_hold_and_certificate(context: SeedContext) -> None:
    officer = context.choose_user(Role.COMPLIANCE)
    _overdue_id, held_id, certified_id, *_ = await context.session.scalars(
        select(Vehicle.id).where(Vehicle.stage == Stage.RECEIVED_AT_YARD).order_by(Vehicle.stage_entered_at)
    )
    hold = HoldCreate(id=context.generate_id(), reason="Open loan on the RC. Waiting for the bank's NOC.")
    async with context.simulate_request(age_hours=4) as now:
        await hold_vehicle(context.session, vehicle_id=held_id, hold=hold, user=officer, now=now)
    certificate = DepositCertificateUpdate(id=context.generate_id(), certificate_no="COD-DL-0418276")
    async with context.simulate_request(age_hours=3) as now:
        await record_deposit_certificate(
            context.session, vehicle_id=certified_id, certificate=certificate, user=officer, now=now
        )


async def seed_orders(context: SeedContext, customers: Iterator[CustomerProfile]) -> None:
    vehicle = await seed_converted_lead(context, next(customers), age_hours=16)
    attempt = PickupAttempt(
        context.choose_user(Role.AGENT), get_nearest_slot(context, context.now), booked_age_hours=15.9
    )
    await seed_pickup(context, vehicle, attempt)
    await seed_payments(context)
    await seed_hold_and_certificate(context)
    cancellation = OrderCancellation(id=context.generate_id(), reason="Customer changed their mind")
    async with context.simulate_request(age_hours=6) as now:
        await cancel_order(
            context.session,
            vehicle_id=vehicle.id,
            cancellation=cancellation,
            user=vehicle.lead.owner,
            now=now,
        )
