"""The task to book a vehicle's pickup again after a failure."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.config import Settings
from scrapline.models import (
    CAN_LOG_IN_FILTER,
    UNFINISHED_TASK_FILTER,
    Lead,
    NotificationKind,
    Pickup,
    Role,
    Task,
    TaskKind,
    TaskPriority,
    User,
    Vehicle,
)
from scrapline.tasks.automatic_tasks import add_task, reassign_tasks
from scrapline.tasks.due_times import calculate_due_at
from scrapline.tasks.events import notify_assignee


def build_rebooking_task_filter(vehicle_id: UUID) -> ColumnElement[bool]:
    return and_(Task.kind == TaskKind.REBOOKING, Task.vehicle_id == vehicle_id)


async def choose_rebooking_assignee(session: AsyncSession, vehicle_id: UUID) -> User:
    """Return an active user who may book: preferably the lead's owner, then the last booker, then a manager.

    One exists, since the last admin cannot be removed. The shared row lock waits for a concurrent role change
    or deactivation, after which PostgreSQL evaluates the filter again.
    """
    owner_id = select(Lead.owner_id).join(Vehicle).where(Vehicle.id == vehicle_id).scalar_subquery()
    booker_id = (
        select(Task.creator_id)
        .where(Task.kind == TaskKind.PICKUP, Task.vehicle_id == vehicle_id)
        .order_by(Task.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    users = await session.scalars(
        select(User)
        .where(CAN_LOG_IN_FILTER, User.role.in_(SALES_ROLES))
        .order_by(User.id != owner_id, User.id != booker_id, User.role != Role.MANAGER, User.name)
        .limit(1)
        .with_for_update(read=True, of=User)
    )
    return users.one()


async def add_rebooking_task(
    session: AsyncSession,
    failed_pickup: Pickup,
    vehicle: Vehicle,
    *,
    user: User,
    settings: Settings,
    now: datetime,
) -> None:
    assignee = await choose_rebooking_assignee(session, vehicle.id)
    task = Task(
        kind=TaskKind.REBOOKING,
        title=vehicle.lead.registration_number,
        description=failed_pickup.failure_reason,
        assignee_id=assignee.id,
        vehicle_id=vehicle.id,
        priority=TaskPriority.HIGH,
        due_at=calculate_due_at(now, settings.business_timezone),
        created_at=now,
    )
    await add_task(session, task)
    await notify_assignee(session, NotificationKind.TASK_ASSIGNED, task, actor=user, now=now)


async def reassign_rebooking_tasks(
    session: AsyncSession, user: User, *, assigner: User, now: datetime
) -> None:
    """Move the rebooking tasks of `user`, unless they can still book pickups."""
    if user.active and user.role in SALES_ROLES:
        return
    vehicle_ids = await session.scalars(
        select(Vehicle.id)
        .join(Task)
        .where(Task.kind == TaskKind.REBOOKING, Task.assignee_id == user.id, UNFINISHED_TASK_FILTER)
    )
    for vehicle_id in vehicle_ids:
        assignee = await choose_rebooking_assignee(session, vehicle_id)
        await reassign_tasks(
            session, build_rebooking_task_filter(vehicle_id), assignee=assignee, assigner=assigner, now=now
        )
