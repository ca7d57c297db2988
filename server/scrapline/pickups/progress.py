"""Status transitions of a booked pickup."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.errors import ErrorCode, ForbiddenError
from scrapline.idempotency import claim_write_id
from scrapline.models import NotificationKind, Pickup, PickupStatus, TextCode, User, Vehicle
from scrapline.pickups.access import can_perform_pickup
from scrapline.pickups.events import notify_agent, publish_pickup_changed
from scrapline.pickups.locks import get_open_pickup_for_update, lock_active_agent
from scrapline.pickups.pickup_tasks import sync_pickup_task
from scrapline.pickups.rebooking_tasks import add_rebooking_task, build_rebooking_task_filter
from scrapline.pickups.schemas import PickupFailure, PickupStart
from scrapline.tasks.automatic_tasks import cancel_tasks


def require_performer(user: User, pickup: Pickup) -> None:
    if not can_perform_pickup(user, pickup):
        message = f"user id={user.id} is neither a manager nor agent_id={pickup.agent_id}"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)


async def start_pickup(
    session: AsyncSession, *, pickup_id: UUID, pickup_start: PickupStart, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, pickup_start, target_id=pickup_id, user=user):
        return
    pickup, _vehicle = await get_open_pickup_for_update(session, pickup_id, user)
    require_performer(user, pickup)
    if pickup.status == PickupStatus.EN_ROUTE:
        return
    pickup.status = PickupStatus.EN_ROUTE
    pickup.started_at = max(pickup_start.get_occurred_at(now), pickup.created_at)
    pickup.start_lat = pickup_start.location.lat
    pickup.start_lng = pickup_start.location.lng
    pickup.start_accuracy_meters = pickup_start.location.accuracy_meters
    await sync_pickup_task(session, pickup)
    publish_pickup_changed(session, pickup)


async def fail_pickup(
    session: AsyncSession,
    *,
    pickup_id: UUID,
    failure: PickupFailure,
    user: User,
    settings: Settings,
    now: datetime,
) -> None:
    if not await claim_write_id(session, failure, target_id=pickup_id, user=user):
        return
    pickup, vehicle = await get_open_pickup_for_update(session, pickup_id, user)
    require_performer(user, pickup)
    pickup.mark_failed(failure.reason, max(failure.get_occurred_at(now), pickup.created_at))
    await sync_pickup_task(session, pickup)
    publish_pickup_changed(session, pickup)
    await add_rebooking_task(session, pickup, vehicle, user=user, settings=settings, now=now)


async def complete_current_pickup(session: AsyncSession, vehicle: Vehicle, collected_at: datetime) -> None:
    await cancel_tasks(session, build_rebooking_task_filter(vehicle.id))
    # A manager may record the collection of a vehicle that was brought in without a booking.
    if pickup := vehicle.current_pickup:
        pickup.status = PickupStatus.COLLECTED
        pickup.finished_at = collected_at
        await sync_pickup_task(session, pickup)
        publish_pickup_changed(session, pickup)


async def reopen_current_pickup(
    session: AsyncSession, vehicle: Vehicle, *, user: User, settings: Settings, now: datetime
) -> None:
    """Return the pickup to its agent. If no agent can perform it, add a rebooking task."""
    if not vehicle.pickups:
        return
    pickup = vehicle.current_pickup or vehicle.pickups[-1]
    if pickup.status == PickupStatus.COLLECTED:
        if await lock_active_agent(session, pickup.agent_id):
            pickup.reset_to_scheduled()
        else:
            pickup.mark_failed(TextCode.AGENT_UNAVAILABLE.build_text(), now)
        await sync_pickup_task(session, pickup)
        publish_pickup_changed(session, pickup)

    if pickup.is_open:
        await notify_agent(session, NotificationKind.PICKUP_BOOKED, pickup, vehicle, actor=user, now=now)
    else:
        await add_rebooking_task(session, pickup, vehicle, user=user, settings=settings, now=now)
