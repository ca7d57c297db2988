"""The agent's task for a pickup."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import (
    Pickup,
    PickupStatus,
    Task,
    TaskKind,
    TaskStatus,
    TextCode,
    User,
    Vehicle,
)
from scrapline.pickups.slots import SLOT_DURATION
from scrapline.tasks.automatic_tasks import update_tasks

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
        title=TextCode.PICKUP_TASK.build_text(vehicle.lead.registration_number),
        assignee_id=pickup.agent_id,
        creator_id=creator.id,
        vehicle_id=vehicle.id,
        pickup_id=pickup.id,
        due_at=pickup.scheduled_at + SLOT_DURATION,
        created_at=pickup.created_at,
    )


async def sync_pickup_task(
    session: AsyncSession, pickup: Pickup, *, previous_agent_id: UUID | None = None
) -> None:
    """The caller holds the vehicle's row lock, and no other code changes a pickup task."""
    statement = (
        update(Task)
        .where(Task.pickup_id == pickup.id)
        .values(
            assignee_id=pickup.agent_id,
            due_at=pickup.scheduled_at + SLOT_DURATION,
            status=TASK_STATUS_BY_PICKUP_STATUS[pickup.status],
            done_at=pickup.finished_at if pickup.status == PickupStatus.COLLECTED else None,
        )
    )
    await update_tasks(session, statement, [previous_agent_id] if previous_agent_id else [])
