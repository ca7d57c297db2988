"""Selects the items that are a user's current work."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.home.section import SectionContext
from scrapline.home.sections import build_vehicle_filter
from scrapline.models import OPEN_LEAD_FILTER, UNFINISHED_TASK_FILTER, Lead, Task, User, Vehicle

MAX_WORK_LEADS = 200
# For each of tasks, pickups and vehicles. At 10 vehicles a day, this is a backlog of 100 days.
MAX_WORK_ITEMS = 1000


async def list_open_lead_ids(session: AsyncSession, user: User) -> Sequence[UUID]:
    """Return the open leads of `user` that are due soonest. Those without a follow-up are last."""
    lead_ids = await session.scalars(
        select(Lead.id)
        .where(Lead.owner_id == user.id, OPEN_LEAD_FILTER)
        .order_by(Lead.next_follow_up_at.nulls_last(), Lead.created_at.desc(), Lead.id)
        .limit(MAX_WORK_LEADS)
    )
    return lead_ids.all()


async def list_unfinished_task_ids(session: AsyncSession, user: User) -> Sequence[UUID]:
    """Return the unfinished tasks of `user` that are due soonest, then those that `user` has delegated."""
    is_assignee = Task.assignee_id == user.id
    is_delegated = and_(Task.creator_id == user.id, Task.creator_id != Task.assignee_id)
    task_ids = await session.scalars(
        select(Task.id)
        .where(or_(is_assignee, is_delegated), UNFINISHED_TASK_FILTER)
        .order_by(~is_assignee, Task.due_at, Task.id)
        .limit(MAX_WORK_ITEMS)
    )
    return task_ids.all()


async def list_waiting_vehicle_ids(session: AsyncSession, context: SectionContext) -> Sequence[UUID]:
    """Return the vehicles of Home's section, in its order."""
    vehicle_ids = await session.scalars(
        select(Vehicle.id)
        .where(build_vehicle_filter(context.user, context.now))
        .order_by(Vehicle.stage_entered_at, Vehicle.id)
        .limit(MAX_WORK_ITEMS)
    )
    return vehicle_ids.all()
