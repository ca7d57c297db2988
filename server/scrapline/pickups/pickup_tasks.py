"""The tasks that pickups generate."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.config import Settings
from scrapline.models import (
    Pickup,
    PickupStatus,
    Role,
    Task,
    TaskKind,
    TaskPriority,
    TaskStatus,
    User,
    Vehicle,
)
from scrapline.pickups.slots import SLOT_DURATION
from scrapline.tasks.automatic_tasks import add_task
from scrapline.tasks.due_times import calculate_due_at
from scrapline.tasks.events import notify_assignee, publish_task_change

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


async def choose_rebooking_assignee_id(session: AsyncSession, pickup: Pickup, lead_owner_id: UUID) -> UUID:
    """Of the active users who may book, prefer the lead's owner, then the booker, then a manager."""
    booker_id = select(Task.creator_id).where(Task.pickup_id == pickup.id).scalar_subquery()
    assignee_id = await session.scalar(
        select(User.id)
        .where(User.active, User.role.in_(SALES_ROLES))
        .order_by(User.id != lead_owner_id, User.id != booker_id, User.role != Role.MANAGER, User.name)
        .limit(1)
    )
    return assignee_id or lead_owner_id


async def add_rebooking_task(
    session: AsyncSession,
    failed_pickup: Pickup,
    vehicle: Vehicle,
    *,
    user: User,
    settings: Settings,
    now: datetime,
) -> None:
    task = Task(
        kind=TaskKind.REBOOKING,
        title=f"Rebook pickup for {vehicle.lead.registration_number}",
        description=failed_pickup.failure_reason,
        assignee_id=await choose_rebooking_assignee_id(session, failed_pickup, vehicle.lead.owner_id),
        vehicle_id=vehicle.id,
        priority=TaskPriority.HIGH,
        due_at=calculate_due_at(now, settings.business_timezone),
        created_at=now,
    )
    await add_task(session, task)
    await notify_assignee(session, task, assigner=user, now=now)


def build_rebooking_task_filter(vehicle_id: UUID) -> ColumnElement[bool]:
    return and_(Task.kind == TaskKind.REBOOKING, Task.vehicle_id == vehicle_id)
