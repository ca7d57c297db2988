"""Status transitions of a booked pickup."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from scrapline.core.vehicle_locks import require_no_hold
from scrapline.idempotency import ConditionalWrite, claim_write_id
from scrapline.models import NotificationKind, Pickup, PickupStatus, User, Vehicle
from scrapline.pickups.access import can_open_pickup, can_perform_pickup
from scrapline.pickups.events import notify_agent, publish_pickup_changed
from scrapline.pickups.loading import get_pickup_for_update, require_open_pickup
from scrapline.pickups.pickup_tasks import sync_pickup_task
from scrapline.pickups.rebooking_tasks import add_rebooking_task, build_rebooking_task_filter
from scrapline.pickups.schemas import PickupFailure, PickupStart
from scrapline.tasks.automatic_tasks import cancel_tasks
from scrapline.users.service import lock_active_agent


class FormerAgentError(ConflictError):
    """The user acted on a pickup that was theirs, but has since been reassigned or marked as failed."""

    def __init__(self, user: User, vehicle: Vehicle) -> None:
        message = f"user id={user.id} is no longer the agent of vehicle id={vehicle.id}"
        pickup = vehicle.current_pickup
        if pickup and pickup.agent_id != user.id:
            super().__init__(ErrorCode.PICKUP_REASSIGNED, message, assignee_name=pickup.agent.name)
        else:
            super().__init__(ErrorCode.PICKUP_FINISHED, message)


async def get_pickup_to_perform(
    session: AsyncSession, pickup_id: UUID, write: ConditionalWrite, *, user: User, now: datetime
) -> tuple[Pickup, Vehicle]:
    """Return the open pickup and its locked vehicle, if `user` may perform the booking that they saw."""
    pickup, vehicle = await get_pickup_for_update(session, pickup_id)
    if not can_perform_pickup(user, pickup):
        if pickup.was_assigned_to(user):
            raise FormerAgentError(user, vehicle)
        if not can_open_pickup(user, pickup):
            raise NotFoundError("pickup", pickup_id)
        message = f"user id={user.id} is neither a manager nor agent_id={pickup.agent_id}"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)
    require_open_pickup(pickup, vehicle)
    if write.predates_revision(pickup.revision, pickup.revised_at, now):
        raise ConflictError(ErrorCode.PICKUP_CHANGED, f"pickup id={pickup.id} has revision={pickup.revision}")
    return pickup, vehicle


async def supersede_pickups(session: AsyncSession, lead_id: UUID) -> None:
    """Mark the lead's existing pickups as superseded, which ends their agents' access to the customer."""
    vehicle_ids = select(Vehicle.id).where(Vehicle.lead_id == lead_id)
    await session.execute(update(Pickup).where(Pickup.vehicle_id.in_(vehicle_ids)).values(is_superseded=True))


async def start_pickup(
    session: AsyncSession, *, pickup_id: UUID, pickup_start: PickupStart, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, pickup_start, "start_pickup", target_id=pickup_id, user=user):
        return
    pickup, vehicle = await get_pickup_to_perform(session, pickup_id, pickup_start, user=user, now=now)
    require_no_hold(vehicle)
    if pickup.status == PickupStatus.EN_ROUTE:
        return
    pickup.status = PickupStatus.EN_ROUTE
    pickup.started_at = max(pickup_start.get_occurred_at(now), pickup.created_at)
    pickup.start_lat = pickup_start.location.lat
    pickup.start_lng = pickup_start.location.lng
    pickup.start_accuracy_meters = pickup_start.location.accuracy_meters
    await sync_pickup_task(session, pickup)
    await publish_pickup_changed(session, pickup)


async def fail_pickup(
    session: AsyncSession,
    *,
    pickup_id: UUID,
    failure: PickupFailure,
    user: User,
    settings: Settings,
    now: datetime,
) -> None:
    if not await claim_write_id(session, failure, "fail_pickup", target_id=pickup_id, user=user):
        return
    pickup, vehicle = await get_pickup_to_perform(session, pickup_id, failure, user=user, now=now)
    pickup.mark_failed(failure.reason, max(failure.get_occurred_at(now), pickup.created_at))
    await sync_pickup_task(session, pickup)
    await publish_pickup_changed(session, pickup)
    await add_rebooking_task(session, pickup, vehicle, user=user, settings=settings, now=now)


async def complete_current_pickup(session: AsyncSession, vehicle: Vehicle, collected_at: datetime) -> None:
    await cancel_tasks(session, build_rebooking_task_filter(vehicle.id))
    # A vehicle that was brought to the yard has no booking.
    if pickup := vehicle.current_pickup:
        pickup.status = PickupStatus.COLLECTED
        pickup.finished_at = collected_at
        await sync_pickup_task(session, pickup)
        await publish_pickup_changed(session, pickup)
    else:
        await supersede_pickups(session, vehicle.lead_id)


async def reopen_current_pickup(
    session: AsyncSession, vehicle: Vehicle, *, user: User, settings: Settings, now: datetime
) -> None:
    """Return the pickup to its agent. If no agent can perform it, add a rebooking task."""
    if not vehicle.pickups or vehicle.is_drop_off:
        return
    pickup = vehicle.current_pickup or vehicle.pickups[-1]
    if pickup.status == PickupStatus.COLLECTED:
        if await lock_active_agent(session, pickup.agent_id):
            pickup.reset_to_scheduled()
            pickup.mark_revised(now)
        else:
            pickup.mark_failed(reason="", failed_at=now)
            pickup.is_agent_unavailable = True
        await sync_pickup_task(session, pickup)
        await publish_pickup_changed(session, pickup)

    if pickup.is_open:
        await notify_agent(session, NotificationKind.PICKUP_BOOKED, pickup, vehicle, actor=user, now=now)
    else:
        await add_rebooking_task(session, pickup, vehicle, user=user, settings=settings, now=now)
