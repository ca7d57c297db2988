"""Moves a user's open work through each feature's own service, with one notification for each person."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, and_, any_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.config import Settings
from scrapline.core.errors import ErrorCode, InvalidInputError, NotFoundError
from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.leads.events import publish_work_changed
from scrapline.leads.ownership import transfer_leads
from scrapline.models import (
    OPEN_LEAD_FILTER,
    OPEN_PICKUP_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    UNFINISHED_TASK_FILTER,
    Lead,
    NotificationKind,
    Pickup,
    Stage,
    Task,
    TaskKind,
    User,
    Vehicle,
    build_enum_filter,
)
from scrapline.notifications.service import notify_user
from scrapline.pickups.booking import update_pickup
from scrapline.pickups.loading import lock_vehicle_with_pickups
from scrapline.pickups.schemas import PickupChanges
from scrapline.tasks.automatic_tasks import reassign_tasks_silently
from scrapline.users.accounts import lock_account
from scrapline.users.service import get_assignable_user


class OpenWork(ApiModel):
    lead_count: int
    task_count: int
    pickup_count: int


class WorkReassignment(RequestModel):
    successor_id: UUID | None = Field(default=None, description="Receives leads and tasks; null moves none.")
    pickup_agent_id: UUID | None = Field(default=None, description="Receives pickups; null moves none.")


def build_open_lead_filter(user_id: UUID) -> ColumnElement[bool]:
    # Until collection, a failed pickup gives the owner of the converted lead a rebooking task.
    uncollected_lead_ids = select(Vehicle.lead_id).where(
        build_enum_filter(Vehicle.stage, [Stage.PICKUP_SCHEDULED]), UNCANCELLED_VEHICLE_FILTER
    )
    # Unlike EXISTS, an array lets each side of the OR use an index.
    awaits_collection = Lead.id == any_(func.array(uncollected_lead_ids.scalar_subquery()))
    return and_(Lead.owner_id == user_id, or_(OPEN_LEAD_FILTER, awaits_collection))


def build_open_task_filter(user_id: UUID) -> ColumnElement[bool]:
    """Return a filter for the user's unfinished tasks, except pickup tasks, which move with their pickup."""
    return and_(Task.assignee_id == user_id, UNFINISHED_TASK_FILTER, Task.kind != TaskKind.PICKUP)


def build_open_pickup_filter(user_id: UUID) -> ColumnElement[bool]:
    return and_(Pickup.agent_id == user_id, OPEN_PICKUP_FILTER)


async def count_open_work(session: AsyncSession, user_id: UUID) -> OpenWork:
    statement = select(
        select(func.count()).where(build_open_lead_filter(user_id)).label("lead_count"),
        select(func.count()).where(build_open_task_filter(user_id)).label("task_count"),
        select(func.count()).where(build_open_pickup_filter(user_id)).label("pickup_count"),
    ).where(User.id == user_id)
    counts = (await session.execute(statement)).one_or_none()
    if counts is None:
        raise NotFoundError("user", user_id)
    return OpenWork.model_validate(counts)


async def reassign_pickups(
    session: AsyncSession,
    user_id: UUID,
    agent_id: UUID,
    *,
    admin: User,
    settings: Settings,
    now: datetime,
    notifies_agents: bool = True,
) -> None:
    vehicle_ids = await session.scalars(select(Pickup.vehicle_id).where(build_open_pickup_filter(user_id)))
    for vehicle_id in vehicle_ids:
        pickup = (await lock_vehicle_with_pickups(session, vehicle_id)).current_pickup
        # The pickup may have been finished or reassigned before the lock was granted.
        if pickup is None or not pickup.is_open or pickup.agent_id != user_id:
            continue
        await update_pickup(
            session,
            pickup_id=pickup.id,
            changes=PickupChanges(agent_id=agent_id),
            notifies_agents=notifies_agents,
            user=admin,
            settings=settings,
            now=now,
        )


async def reassign_leads_and_tasks(
    session: AsyncSession, user: User, successor_id: UUID, *, admin: User, now: datetime
) -> None:
    successor = await get_assignable_user(session, successor_id)
    leads = await session.scalars(
        select(Lead).where(build_open_lead_filter(user.id)).order_by(Lead.id).with_for_update()
    )
    await transfer_leads(session, leads.all(), successor, assigner=admin, now=now)
    if successor.role not in SALES_ROLES:
        is_rebooking_task = build_open_task_filter(user.id) & (Task.kind == TaskKind.REBOOKING)
        await reassign_tasks_silently(session, is_rebooking_task, assignee=admin, assigner=admin, now=now)
    can_perform_task = true() if successor.role in SALES_ROLES else Task.kind != TaskKind.REBOOKING
    await reassign_tasks_silently(
        session,
        build_open_task_filter(user.id) & can_perform_task,
        assignee=successor,
        assigner=admin,
        now=now,
    )

    await publish_work_changed(session)


async def notify_handover(
    session: AsyncSession, user: User, recipient_ids: list[UUID], *, admin: User, now: datetime
) -> None:
    """Send one notification to `user`, and one to each recipient of their work."""
    recipients = [await session.get_one(User, recipient_id) for recipient_id in dict.fromkeys(recipient_ids)]
    details_by_user_id = {recipient.id: recipient.name for recipient in recipients}
    if recipients:
        details_by_user_id[user.id] = ", ".join(recipient.name for recipient in recipients)
    for user_id, detail in details_by_user_id.items():
        await notify_user(
            session,
            user_id=user_id,
            kind=NotificationKind.LEADS_TRANSFERRED,
            actor=admin,
            subject=user.name,
            detail=detail,
            now=now,
        )


async def reassign_work(
    session: AsyncSession,
    user_id: UUID,
    reassignment: WorkReassignment,
    *,
    admin: User,
    settings: Settings,
    now: datetime,
) -> User:
    """Return the user, whose account stays locked."""
    if user_id in (reassignment.successor_id, reassignment.pickup_agent_id):
        raise InvalidInputError(
            ErrorCode.USER_UNAVAILABLE, f"user id={user_id} cannot receive their own work"
        )
    # The lock waits for assignments in progress and blocks new ones, so no work is missed.
    user = await lock_account(session, user_id)
    open_work = await count_open_work(session, user_id)
    recipient_ids = []
    if agent_id := reassignment.pickup_agent_id:
        await reassign_pickups(
            session, user_id, agent_id, admin=admin, settings=settings, now=now, notifies_agents=False
        )
        if open_work.pickup_count:
            recipient_ids.append(agent_id)
    if successor_id := reassignment.successor_id:
        await reassign_leads_and_tasks(session, user, successor_id, admin=admin, now=now)
        if open_work.lead_count or open_work.task_count:
            recipient_ids.append(successor_id)
    await notify_handover(session, user, recipient_ids, admin=admin, now=now)
    return user
