"""What the collector and the seller settle at a collection: missing parts, a signature and a lower price."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import MANAGEMENT_ROLES
from scrapline.core.errors import ErrorCode, ForbiddenError, InvalidInputError
from scrapline.models import (
    APPLIED_PRICE_KINDS,
    CAN_LOG_IN_FILTER,
    EvidenceAddition,
    MissingPart,
    NotificationKind,
    OrderRecord,
    OrderRecordKind,
    Role,
    Stage,
    StageRecord,
    Task,
    TaskKind,
    TaskPriority,
    User,
    Vehicle,
)
from scrapline.tasks.automatic_tasks import add_task
from scrapline.tasks.due_times import calculate_due_at
from scrapline.tasks.events import notify_assignee
from scrapline.vehicles.access import can_view_signature
from scrapline.vehicles.handover_schemas import Handover, HandoverDetail, PriceReduction
from scrapline.vehicles.records import append_order_record
from scrapline.vehicles.staff_notifications import notify_price_reduction


def require_permitted_handover(
    handover: Handover, stage: Stage, user: User, *, can_lower_price: bool
) -> None:
    """Raise an ApiError unless `stage` takes a handover, and a lower price has `can_lower_price`."""
    if stage != Stage.COLLECTED:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, f"stage={stage} does not take handover")
    if handover.price_reduction and not can_lower_price:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={user.role} may not send handover.priceReduction")


def read_handover_columns(handover: Handover) -> dict[str, object]:
    """Return the `HandoverColumns` of `handover`. Its price is an order record, which fewer roles see."""
    return {
        "missing_parts": [part for part in MissingPart if part in handover.missing_parts],
        "handed_over_by": handover.handed_over_by,
        "signature": handover.signature,
    }


def build_handover_detail(record: StageRecord | EvidenceAddition, user: User) -> HandoverDetail | None:
    if not (record.missing_parts or record.handed_over_by or record.signature):
        return None
    signature = record.signature if can_view_signature(user, record) else ""
    return HandoverDetail.from_entity(record, is_signed=bool(record.signature), signature=signature)


def build_price_review_filter(vehicle_id: UUID) -> ColumnElement[bool]:
    return and_(Task.kind == TaskKind.PRICE_REVIEW, Task.vehicle_id == vehicle_id)


async def add_price_review_task(
    session: AsyncSession, vehicle: Vehicle, reason: str, *, timezone: ZoneInfo, now: datetime
) -> None:
    """Assign the task to a manager, or else to an admin, of whom one always exists."""
    reviewer_id = await session.scalar(
        select(User.id)
        .where(CAN_LOG_IN_FILTER, User.role.in_(MANAGEMENT_ROLES))
        .order_by(User.role != Role.MANAGER, User.name)
        .limit(1)
        .with_for_update(read=True)
    )
    task = Task(
        kind=TaskKind.PRICE_REVIEW,
        title=vehicle.lead.registration_number,
        description=reason,
        assignee_id=reviewer_id,
        vehicle_id=vehicle.id,
        priority=TaskPriority.HIGH,
        due_at=calculate_due_at(now, timezone),
        created_at=now,
    )
    await add_task(session, task)
    await notify_assignee(session, NotificationKind.TASK_ASSIGNED, task, actor=None, now=now)


async def record_price_reduction(
    session: AsyncSession,
    vehicle: Vehicle,
    reduction: PriceReduction,
    *,
    user: User,
    timezone: ZoneInfo,
    now: datetime,
) -> None:
    """Make the lower price the agreed one, unless the office has changed the price or has paid more."""
    is_applied = (
        vehicle.agreed_price_paise in (reduction.previous_price_paise, reduction.price_paise)
        and vehicle.paid_paise <= reduction.price_paise
    )
    record = OrderRecord(
        kind=OrderRecordKind.HANDOVER_PRICE if is_applied else OrderRecordKind.UNAPPLIED_HANDOVER_PRICE,
        user=user,
        price_paise=reduction.price_paise,
        reason=reduction.reason,
        occurred_at=vehicle.collected_at,
    )
    await append_order_record(session, vehicle, record)
    if is_applied:
        await notify_price_reduction(session, vehicle, actor=user, now=now)
    else:
        await add_price_review_task(session, vehicle, reduction.reason, timezone=timezone, now=now)


async def propose_price_reduction(
    session: AsyncSession,
    vehicle: Vehicle,
    reduction: PriceReduction,
    *,
    user: User,
    timezone: ZoneInfo,
    now: datetime,
) -> None:
    """Record the lower price of a rejected collection without applying it, and ask a manager to settle it."""
    record = OrderRecord(
        kind=OrderRecordKind.UNAPPLIED_HANDOVER_PRICE,
        user=user,
        price_paise=reduction.price_paise,
        reason=reduction.reason,
        occurred_at=now,
    )
    await append_order_record(session, vehicle, record)
    if not vehicle.is_cancelled and vehicle.agreed_price_paise != reduction.price_paise:
        await add_price_review_task(session, vehicle, reduction.reason, timezone=timezone, now=now)


async def undo_price_reduction(
    session: AsyncSession, vehicle: Vehicle, reason: str, *, user: User, now: datetime
) -> None:
    """Restore the price from before the handover, unless the lower one has been replaced or paid in full."""
    prices = [record for record in vehicle.order_records if record.kind in APPLIED_PRICE_KINDS]
    is_lowered = bool(prices) and prices[-1].kind == OrderRecordKind.HANDOVER_PRICE
    is_paid = vehicle.paid_paise > 0 and vehicle.paid_paise == vehicle.agreed_price_paise
    if is_lowered and not is_paid:
        record = OrderRecord(
            kind=OrderRecordKind.AGREED_PRICE,
            user=user,
            price_paise=prices[-2].price_paise,
            reason=reason,
            occurred_at=now,
        )
        await append_order_record(session, vehicle, record)
