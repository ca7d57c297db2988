"""The agent's task for a pickup."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import (
    Pickup,
    PickupStatus,
    Task,
    TaskKind,
    TaskStatus,
    User,
    Vehicle,
)
from scrapline.pickups.slots import SLOT_DURATION
from scrapline.tasks.events import publish_task_change

TASK_STATUS_BY_PICKUP_STATUS = {
    PickupStatus.SCHEDULED: TaskStatus.OPEN,
    PickupStatus.EN_ROUTE: TaskStatus.IN_PROGRESS,
    PickupStatus.COLLECTED: TaskStatus.DONE,
    PickupStatus.FAILED: TaskStatus.CANCELLED,
    PickupStatus.CANCELLED: TaskStatus.CANCELLED,
}


def build_pickup_task(pickup: Pickup, vehicle: Vehicle, creator: User) -> Task:
    return Task(
        kind=TaskKind.PICKUP,
        title=f"Pick up {vehicle.lead.registration_number}",
        assignee_id=pickup.agent_id,
        creator_id=creator.id,
        vehicle_id=vehicle.id,
        pickup_id=pickup.id,
        due_at=pickup.scheduled_at + SLOT_DURATION,
        created_at=pickup.created_at,
    )


async def sync_pickup_task(session: AsyncSession, pickup: Pickup) -> None:
    """The caller holds the vehicle's row lock, and no other code changes a pickup task."""
    task = (await session.scalars(select(Task).where(Task.pickup_id == pickup.id))).one()
    previous_assignee_id, task.assignee_id = task.assignee_id, pickup.agent_id
    task.due_at = pickup.scheduled_at + SLOT_DURATION
    task.status = TASK_STATUS_BY_PICKUP_STATUS[pickup.status]
    task.done_at = pickup.finished_at if pickup.status == PickupStatus.COLLECTED else None
    await publish_task_change(session, task, previous_user_ids=[previous_assignee_id])
