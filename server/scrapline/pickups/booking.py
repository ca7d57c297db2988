from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES, require_role
from scrapline.config import Settings
from scrapline.core.errors import ConflictError, ErrorCode, InvalidInputError
from scrapline.core.vehicle_locks import require_no_hold, require_uncancelled_vehicle
from scrapline.idempotency import claim_write_id
from scrapline.models import (
    Customer,
    FieldChange,
    Locality,
    NotificationKind,
    OrderRecord,
    OrderRecordKind,
    Pickup,
    PickupStatus,
    RecordedField,
    Stage,
    User,
    Vehicle,
)
from scrapline.pickups.events import notify_agent, publish_pickup_changed
from scrapline.pickups.loading import get_pickup_for_update, lock_vehicle_with_pickups, require_open_pickup
from scrapline.pickups.pickup_tasks import (
    build_pickup_task,
    reassign_pickup_task,
    reschedule_pickup_task,
    sync_pickup_task,
)
from scrapline.pickups.progress import supersede_pickups
from scrapline.pickups.rebooking_tasks import build_rebooking_task_filter
from scrapline.pickups.schemas import PickupChanges, PickupCreate, PickupFields
from scrapline.pickups.slots import SLOT_DURATION, get_slot_start
from scrapline.tasks.automatic_tasks import add_task, complete_tasks
from scrapline.users.service import lock_active_agent


async def require_active_agent(session: AsyncSession, agent_id: UUID) -> None:
    """Call before locking the vehicle. Deactivation locks in that order, and the reverse would deadlock."""
    if not await lock_active_agent(session, agent_id):
        message = f"agentId={agent_id} is not an active agent"
        raise InvalidInputError(ErrorCode.USER_UNAVAILABLE, message, invalid_fields=["agentId"])


def require_unbooked_vehicle(vehicle: Vehicle) -> None:
    """Raise ConflictError unless `vehicle` can be collected and has no pickup."""
    require_uncancelled_vehicle(vehicle)
    require_no_hold(vehicle)
    if vehicle.stage != Stage.PICKUP_SCHEDULED:
        raise ConflictError(ErrorCode.PICKUP_FINISHED, f"vehicle id={vehicle.id} has stage={vehicle.stage}")
    if vehicle.current_pickup:
        message = f"vehicle id={vehicle.id} already has pickup id={vehicle.current_pickup.id}"
        raise ConflictError(ErrorCode.PICKUP_ALREADY_BOOKED, message)


async def apply_pickup_fields(
    session: AsyncSession, pickup: Pickup, fields: PickupFields, *, settings: Settings, now: datetime
) -> None:
    locality = await session.get(Locality, fields.locality_id)
    if locality is None:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, f"localityId={fields.locality_id} is unknown")
    scheduled_at = get_slot_start(fields.date, fields.slot, settings.business_timezone)
    # A late pickup keeps its slot when only its agent or address changes.
    if scheduled_at != pickup.scheduled_at and scheduled_at + SLOT_DURATION <= now:
        raise InvalidInputError(ErrorCode.SLOT_IN_PAST, f"slot={fields.slot} on date={fields.date} has ended")

    pickup.agent_id = fields.agent_id
    pickup.locality = locality
    pickup.street = fields.street
    pickup.instructions = fields.instructions
    pickup.transport_method = fields.transport_method
    pickup.slot = fields.slot
    pickup.scheduled_at = scheduled_at


async def book_pickup(
    session: AsyncSession, pickup_create: PickupCreate, *, user: User, settings: Settings, now: datetime
) -> None:
    if not await claim_write_id(
        session, pickup_create, "book_pickup", target_id=pickup_create.vehicle_id, user=user
    ):
        return
    require_role(user, SALES_ROLES)
    await require_active_agent(session, pickup_create.agent_id)
    vehicle = await lock_vehicle_with_pickups(session, pickup_create.vehicle_id)
    require_unbooked_vehicle(vehicle)

    vehicle.is_drop_off = False
    is_rebooking = bool(vehicle.pickups)
    await supersede_pickups(session, vehicle.lead_id)
    pickup = Pickup(id=pickup_create.id, status=PickupStatus.SCHEDULED, created_at=now)
    await apply_pickup_fields(session, pickup, pickup_create, settings=settings, now=now)
    vehicle.pickups.append(pickup)
    # The task's foreign key requires the pickup's row.
    await session.flush()
    await add_task(session, build_pickup_task(pickup, vehicle, creator=user))
    if is_rebooking:
        await complete_tasks(session, build_rebooking_task_filter(vehicle.id), now)
    await session.execute(
        update(Customer)
        .where(Customer.id == vehicle.lead.customer_id, Customer.lat.is_(None))
        .values(lat=pickup.locality.lat, lng=pickup.locality.lng)
    )
    await notify_agent(session, NotificationKind.PICKUP_BOOKED, pickup, vehicle, actor=user, now=now)
    await publish_pickup_changed(session, pickup)


def record_address_change(
    session: AsyncSession, pickup: Pickup, old_address: str, *, user: User, now: datetime
) -> None:
    change = FieldChange(field=RecordedField.PICKUP_ADDRESS, old_value=old_address, new_value=pickup.address)
    session.add(
        OrderRecord(
            vehicle_id=pickup.vehicle_id,
            kind=OrderRecordKind.DETAILS_CHANGE,
            user=user,
            changes=[change],
            occurred_at=now,
        )
    )


async def update_pickup(
    session: AsyncSession,
    *,
    pickup_id: UUID,
    changes: PickupChanges,
    notifies_agents: bool = True,
    user: User,
    settings: Settings,
    now: datetime,
) -> None:
    require_role(user, SALES_ROLES)
    if changes.agent_id is not MISSING:
        await require_active_agent(session, changes.agent_id)
    pickup, vehicle = await get_pickup_for_update(session, pickup_id)
    require_open_pickup(pickup, vehicle)
    previous_agent_id, previous_scheduled_at, previous_address = (
        pickup.agent_id,
        pickup.scheduled_at,
        pickup.address,
    )
    stored_date = pickup.scheduled_at.astimezone(settings.business_timezone).date()
    fields = PickupFields.from_entity(pickup, **{"date": stored_date} | changes.get_sent_values())
    is_reassigned = fields.agent_id != previous_agent_id
    has_new_instructions = (
        fields.instructions != pickup.instructions or fields.transport_method != pickup.transport_method
    )
    if is_reassigned and notifies_agents:
        await notify_agent(session, NotificationKind.PICKUP_UNASSIGNED, pickup, vehicle, actor=user, now=now)

    await apply_pickup_fields(session, pickup, fields, settings=settings, now=now)
    is_rescheduled = pickup.scheduled_at != previous_scheduled_at
    has_new_address = pickup.address != previous_address
    is_revised = is_reassigned or is_rescheduled or has_new_address
    if not (is_revised or has_new_instructions):
        return
    if is_rescheduled and not is_reassigned and not pickup.agent.active:
        raise InvalidInputError(ErrorCode.USER_UNAVAILABLE, f"agent id={pickup.agent_id} is inactive")

    # New instructions alone must not invalidate what the agent has queued offline.
    if is_revised:
        pickup.mark_revised(now)
    if is_reassigned or is_rescheduled:
        pickup.reset_to_scheduled()
    if is_reassigned:
        pickup.former_agent_ids = [*pickup.former_agent_ids, previous_agent_id]
        await reassign_pickup_task(session, pickup, user=user, now=now)
    if has_new_address:
        record_address_change(session, pickup, previous_address, user=user, now=now)
    if is_rescheduled:
        await reschedule_pickup_task(session, pickup, user=user, now=now)
    await sync_pickup_task(session, pickup)
    kind = NotificationKind.PICKUP_BOOKED if is_reassigned else NotificationKind.PICKUP_RESCHEDULED
    if notifies_agents:
        await notify_agent(session, kind, pickup, vehicle, actor=user, now=now)
    await publish_pickup_changed(session, pickup, previous_agent_id=previous_agent_id)
