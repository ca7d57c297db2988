"""A task's link to its lead, vehicle or pickup. Access to a task grants no access to these."""

from sqlalchemy import ColumnElement, and_, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.errors import NotFoundError
from scrapline.leads.access import build_visible_lead_filter
from scrapline.models import Lead, Task, TaskKind, User, Vehicle
from scrapline.pickups.access import CUSTOMER_CONTACT_ROLES, can_open_pickup
from scrapline.tasks.schemas import RelatedType, TaskCreate

RELATED_TYPE = case(
    (Task.lead_id.is_not(None), RelatedType.LEAD.value),
    (Task.vehicle_id.is_not(None), RelatedType.VEHICLE.value),
    else_=RelatedType.NONE.value,
)


def build_visible_subject_filter(user: User) -> ColumnElement[bool]:
    """Return the join of a task to its vehicle's lead, or to its own lead if `user` may open that."""
    vehicle_lead_id = select(Vehicle.lead_id).where(Vehicle.id == Task.vehicle_id).correlate(Task)
    return and_(
        Lead.id == func.coalesce(Task.lead_id, vehicle_lead_id.scalar_subquery()),
        or_(build_visible_lead_filter(user), Task.vehicle_id.is_not(None)),
    )


def get_visible_description(task: Task, user: User) -> str:
    """Return the description, or an empty string if `user` may not read it.

    A rebooking task holds the pickup's failure reason, which may quote an address or a phone. A price review
    holds the reason for a price.
    """
    is_restricted = (
        task.kind in (TaskKind.REBOOKING, TaskKind.PRICE_REVIEW) and user.role not in CUSTOMER_CONTACT_ROLES
    )
    return "" if is_restricted else task.description


def can_open_task_pickup(user: User, task: Task) -> bool:
    return task.pickup is not None and can_open_pickup(user, task.pickup)


async def link_related_item(session: AsyncSession, task: Task, task_create: TaskCreate, user: User) -> None:
    related_id = task_create.related_id
    if task_create.related_type == RelatedType.LEAD:
        task.lead_id = await session.scalar(
            select(Lead.id)
            .where(Lead.id == related_id, Lead.erased_at.is_(None), build_visible_lead_filter(user))
            # The lock delays a concurrent deletion of the lead until the task's row exists.
            .with_for_update(read=True, key_share=True)
        )
    elif task_create.related_type == RelatedType.VEHICLE:
        task.vehicle_id = await session.scalar(select(Vehicle.id).where(Vehicle.id == related_id))
    if related_id and not (task.lead_id or task.vehicle_id):
        raise NotFoundError(task_create.related_type, related_id)
