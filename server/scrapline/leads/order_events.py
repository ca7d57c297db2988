"""The steps of a converted lead's order, which continue the lead's timeline."""

from uuid import UUID

from sqlalchemy import BigInteger, Text, cast, func, literal, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES
from scrapline.leads.schemas import OrderEvent, OrderEventKind
from scrapline.models import OrderRecord, OrderRecordKind, Payment, Pickup, PickupStatus, User, Vehicle

DEPOSIT_CERTIFICATE_TIME = (
    select(func.max(OrderRecord.occurred_at))
    .where(OrderRecord.vehicle_id == Vehicle.id, OrderRecord.kind == OrderRecordKind.DEPOSIT_CERTIFICATE)
    .scalar_subquery()
)
ORDER_EVENTS = union_all(
    select(
        Pickup.vehicle_id,
        literal(OrderEventKind.PICKUP_BOOKED.value).label("kind"),
        Pickup.created_at.label("occurred_at"),
        Pickup.scheduled_at,
        Pickup.slot,
        cast(null(), BigInteger).label("amount_paise"),
        cast(null(), Text).label("reference"),
    ),
    select(
        Pickup.vehicle_id, literal(OrderEventKind.PICKUP_FAILED.value), Pickup.finished_at, *[null()] * 4
    ).where(Pickup.status == PickupStatus.FAILED),
    select(Vehicle.id, literal(OrderEventKind.COLLECTED.value), Vehicle.collected_at, *[null()] * 4),
    select(
        Payment.vehicle_id,
        literal(OrderEventKind.PAYMENT.value),
        Payment.paid_at,
        *[null()] * 2,
        Payment.amount_paise,
        Payment.reference,
    ).where(Payment.voided_at.is_(None)),
    select(
        Vehicle.id,
        literal(OrderEventKind.CERTIFICATE.value),
        func.coalesce(Vehicle.certified_at, DEPOSIT_CERTIFICATE_TIME),
        *[null()] * 3,
        Vehicle.certificate_no,
    ).where(Vehicle.certificate_no.is_not(None)),
).subquery()


async def list_order_events(session: AsyncSession, vehicle_id: UUID, user: User) -> list[OrderEvent]:
    """Return the events that `user` may see, newest first."""
    events = ORDER_EVENTS.c
    statement = select(ORDER_EVENTS).where(events.vehicle_id == vehicle_id, events.occurred_at.is_not(None))
    if user.role not in PAYMENT_VIEWER_ROLES:
        statement = statement.where(events.kind != OrderEventKind.PAYMENT.value)
    rows = await session.execute(statement.order_by(events.occurred_at.desc()))
    return [OrderEvent.model_validate(row) for row in rows]
