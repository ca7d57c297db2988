from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from scrapline.auth.access import MATERIAL_RECORDER_ROLES, MATERIAL_VIEWER_ROLES, require_role
from scrapline.core.database import acquire_advisory_lock
from scrapline.core.dates import require_past_date
from scrapline.core.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from scrapline.core.vehicle_locks import require_uncancelled_vehicle
from scrapline.idempotency import claim_write_id
from scrapline.materials.access import can_void_entry, get_recorder_roles
from scrapline.materials.schemas import MaterialEntryCreate, MaterialEntryVoid
from scrapline.models import (
    UNVOIDED_ENTRY_FILTER,
    Material,
    MaterialEntry,
    MaterialEntryKind,
    MaterialWeight,
    Media,
    MediaCategory,
    User,
    Vehicle,
)
from scrapline.realtime.events import Audience, MaterialsChangedEvent, publish_event

# Every write takes this lock, so that a stock count sees all earlier entries.
STOCK_LOCK_NAME = "material_stock"


async def publish_materials_changed(session: AsyncSession) -> None:
    await publish_event(session, MaterialsChangedEvent(), Audience(roles=MATERIAL_VIEWER_ROLES))


def get_entry_time(entry_create: MaterialEntryCreate, timezone: ZoneInfo, now: datetime) -> datetime:
    """Return the time of the action, or the end of `entry_create.date` if that is another day."""
    action_time = entry_create.get_occurred_at(now)
    if entry_create.date is None or entry_create.date == action_time.astimezone(timezone).date():
        return action_time
    require_past_date(entry_create.date, timezone, now)
    return min(datetime.combine(entry_create.date, datetime.max.time(), timezone), now)


async def require_vehicle_at_yard(session: AsyncSession, vehicle_id: UUID) -> None:
    vehicle = await session.get(Vehicle, vehicle_id)
    if vehicle is None:
        raise NotFoundError("vehicle", vehicle_id)
    require_uncancelled_vehicle(vehicle)
    if vehicle.yard_received_at is None:
        message = f"vehicle id={vehicle_id} has stage={vehicle.stage}, which precedes received_at_yard"
        raise ConflictError(ErrorCode.VEHICLE_NOT_AT_YARD, message)


async def require_slip(session: AsyncSession, media_id: UUID) -> None:
    media = await session.get(Media, media_id)
    if media is None or media.category != MediaCategory.SHIPMENT_SLIP:
        message = f"slipMediaId={media_id} is not an upload with category=shipment_slip"
        raise InvalidInputError(ErrorCode.INVALID_MEDIA_REFERENCE, message)


async def get_stock_grams(session: AsyncSession, stock_time: datetime) -> dict[Material, int]:
    """Return the stock of each material that has an entry up to and including `stock_time`."""
    rows = await session.execute(
        select(MaterialWeight.material, func.sum(MaterialWeight.change_grams))
        .join(MaterialEntry)
        .where(UNVOIDED_ENTRY_FILTER, MaterialEntry.occurred_at <= stock_time)
        .group_by(MaterialWeight.material)
    )
    return {material: int(stock_grams) for material, stock_grams in rows}


async def build_weights(
    session: AsyncSession, entry_create: MaterialEntryCreate, occurred_at: datetime
) -> list[MaterialWeight]:
    sign = -1 if entry_create.kind == MaterialEntryKind.SHIPMENT else 1
    is_stock_count = entry_create.kind == MaterialEntryKind.STOCK_COUNT
    replaced_grams = await get_stock_grams(session, occurred_at) if is_stock_count else {}
    return [
        MaterialWeight(
            material=weight.material,
            weight_grams=weight.weight_grams,
            change_grams=sign * weight.weight_grams - replaced_grams.get(weight.material, 0),
        )
        for weight in entry_create.weights
    ]


async def offset_next_count(
    session: AsyncSession, material: Material, entry_time: datetime, change_grams: int
) -> None:
    """Subtract `change_grams` from the next stock count's difference, so that the counted stock stands."""
    counted_weight = await session.scalar(
        select(MaterialWeight)
        .join(MaterialEntry)
        .where(MaterialWeight.material == material, MaterialEntry.kind == MaterialEntryKind.STOCK_COUNT)
        .where(UNVOIDED_ENTRY_FILTER, MaterialEntry.occurred_at > entry_time)
        .order_by(MaterialEntry.occurred_at, MaterialEntry.received_at)
        .limit(1)
    )
    if counted_weight:
        counted_weight.change_grams -= change_grams


async def create_material_entry(
    session: AsyncSession, entry_create: MaterialEntryCreate, *, user: User, timezone: ZoneInfo, now: datetime
) -> None:
    """Store the entry, even if it sends out more than is in stock: the summary reports that."""
    if not await claim_write_id(
        session, entry_create, "create_material_entry", target_id=entry_create.id, user=user
    ):
        return
    require_role(user, get_recorder_roles(entry_create.kind))
    occurred_at = get_entry_time(entry_create, timezone, now)
    if entry_create.vehicle_id:
        await require_vehicle_at_yard(session, entry_create.vehicle_id)
    if entry_create.slip_media_id:
        await require_slip(session, entry_create.slip_media_id)

    await acquire_advisory_lock(session, STOCK_LOCK_NAME)
    weights = await build_weights(session, entry_create, occurred_at)
    for weight in weights:
        await offset_next_count(session, weight.material, occurred_at, weight.change_grams)
    session.add(
        MaterialEntry(
            **entry_create.model_dump(exclude={"age_ms", "date", "weights"}, by_alias=False),
            weights=weights,
            recorder_id=user.id,
            occurred_at=occurred_at,
            received_at=now,
        )
    )
    await publish_materials_changed(session)


async def void_material_entry(
    session: AsyncSession, *, entry_id: UUID, entry_void: MaterialEntryVoid, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, entry_void, "void_material_entry", target_id=entry_id, user=user):
        return
    require_role(user, MATERIAL_RECORDER_ROLES)
    await acquire_advisory_lock(session, STOCK_LOCK_NAME)
    entry = await session.get(MaterialEntry, entry_id, options=[selectinload(MaterialEntry.weights)])
    if entry is None:
        raise NotFoundError("material entry", entry_id)
    if not can_void_entry(
        user, kind=entry.kind, recorder_id=entry.recorder_id, received_at=entry.received_at, now=now
    ):
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user id={user.id} may not void entry id={entry_id}")
    if entry.voided_at:
        raise ConflictError(ErrorCode.ENTRY_VOIDED, f"material entry id={entry_id} is already voided")

    entry.voided_at, entry.voider_id, entry.void_reason = now, user.id, entry_void.reason
    for weight in entry.weights:
        await offset_next_count(session, weight.material, entry.occurred_at, -weight.change_grams)
    await publish_materials_changed(session)
