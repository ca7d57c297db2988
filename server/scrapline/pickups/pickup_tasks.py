"""The tasks that pickups generate."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.models import Pickup, PickupStatus, Task, TaskKind, TaskPriority, TaskStatus, User, Vehicle
from scrapline.pickups.slots import SLOT_DURATION
from scrapline.tasks.due_times import calculate_due_at

TASK_STATUS_BY_PICKUP_STATUS = {
    PickupStatus.SCHEDULED: TaskStatus.OPEN,
    PickupStatus.EN_ROUTE: TaskStatus.IN_PROGRESS,
    PickupStatus.COLLECTED: TaskStatus.DONE,
    PickupStatus.FAILED: TaskStatus.CANCELLED,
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
    await session.execute(
        update(Task)
        .where(Task.pickup_id == pickup.id)
        .values(
            assignee_id=pickup.agent_id,
            due_at=pickup.scheduled_at + SLOT_DURATION,
            status=TASK_STATUS_BY_PICKUP_STATUS[pickup.status],
            done_at=pickup.finished_at if pickup.status == PickupStatus.COLLECTED else None,
        )
    )


def build_rebooking_task(vehicle: Vehicle, *, reason: str, settings: Settings, now: datetime) -> Task:
    return Task(
        kind=TaskKind.REBOOKING,
        title=f"Rebook pickup for {vehicle.lead.registration_number}",
        description=reason,
        assignee_id=vehicle.lead.owner_id,
        vehicle_id=vehicle.id,
        priority=TaskPriority.HIGH,
        due_at=calculate_due_at(now, settings.business_timezone),
        created_at=now,
    )


def build_rebooking_task_filter(vehicle_id: UUID) -> ColumnElement[bool]:
    return and_(Task.kind == TaskKind.REBOOKING, Task.vehicle_id == vehicle_id)
