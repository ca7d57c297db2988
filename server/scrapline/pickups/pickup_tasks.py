"""The agent's task for a pickup."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import Pickup, PickupStatus, Task, TaskKind, TaskStatus, User, Vehicle
from scrapline.pickups.slots import SLOT_DURATION
from scrapline.tasks.events import publish_task_changed, publish_task_event
from scrapline.tasks.timeline import change_assignee, change_due_time

TASK_STATUS_BY_PICKUP_STATUS = {
    PickupStatus.SCHEDULED: TaskStatus.OPEN,
    PickupStatus.EN_ROUTE: TaskStatus.IN_PROGRESS,
    PickupStatus.COLLECTED: TaskStatus.DONE,
    PickupStatus.FAILED: TaskStatus.CANCELLED,
    PickupStatus.CANCELLED: TaskStatus.CANCELLED,
}


def get_due_time(pickup: Pickup) -> datetime:
    return pickup.scheduled_at + SLOT_DURATION


def build_pickup_task(pickup: Pickup, vehicle: Vehicle, creator: User) -> Task:
    return Task(
        kind=TaskKind.PICKUP,
        title=vehicle.lead.registration_number,
        assignee_id=pickup.agent_id,
        creator_id=creator.id,
        vehicle_id=vehicle.id,
        pickup_id=pickup.id,
        due_at=get_due_time(pickup),
        created_at=pickup.created_at,
    )


async def get_pickup_task(session: AsyncSession, pickup: Pickup) -> Task:
    """Return the pickup's task. It needs no lock, because it changes only under the vehicle's lock."""
    return (await session.scalars(select(Task).where(Task.pickup_id == pickup.id))).one()


async def reassign_pickup_task(session: AsyncSession, pickup: Pickup, *, user: User, now: datetime) -> None:
    task = await get_pickup_task(session, pickup)
    # The event reaches the previous assignee, whom `sync_pickup_task` then omits.
    await publish_task_event(session, task)
    change_assignee(session, task, pickup.agent_id, user=user, now=now)


async def reschedule_pickup_task(session: AsyncSession, pickup: Pickup, *, user: User, now: datetime) -> None:
    change_due_time(session, await get_pickup_task(session, pickup), get_due_time(pickup), user=user, now=now)


async def sync_pickup_task(session: AsyncSession, pickup: Pickup) -> None:
    """Copy the status and the revision of `pickup` to its task."""
    task = await get_pickup_task(session, pickup)
    task.status = TASK_STATUS_BY_PICKUP_STATUS[pickup.status]
    task.done_at = pickup.finished_at if pickup.status == PickupStatus.COLLECTED else None
    task.revision = pickup.revision
    await publish_task_changed(session, task)
