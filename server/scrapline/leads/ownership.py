from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import MANAGEMENT_ROLES, SALES_ROLES, require_role
from scrapline.core.database import build_array_filter
from scrapline.core.errors import ConflictError, ErrorCode
from scrapline.leads.access import build_visible_lead_filter
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.service import get_lead_for_update
from scrapline.models import (
    CAN_LOG_IN_FILTER,
    OPEN_LEAD_FILTER,
    Lead,
    LeadOwnerChange,
    NotificationKind,
    Role,
    Task,
    TaskKind,
    User,
    Vehicle,
)
from scrapline.notifications.service import notify_user
from scrapline.tasks.automatic_tasks import reassign_tasks, reassign_tasks_silently
from scrapline.users.service import get_assignable_user

# SQLAlchemy flushes on the event loop, so the batch size bounds the delay of other requests.
BATCH_SIZE = 250


def split_into_batches(leads: Sequence[Lead]) -> list[Sequence[Lead]]:
    return [leads[start_index : start_index + BATCH_SIZE] for start_index in range(0, len(leads), BATCH_SIZE)]


async def choose_lead_owner(session: AsyncSession) -> User:
    """Return the active telecaller with the fewest open leads; without one a manager, then an admin."""
    open_lead_count = select(func.count()).where(Lead.owner_id == User.id, OPEN_LEAD_FILTER).scalar_subquery()
    owner = await session.scalar(
        select(User)
        .where(CAN_LOG_IN_FILTER, User.role.in_(SALES_ROLES))
        .order_by(User.role != Role.TELECALLER, User.role != Role.MANAGER, open_lead_count, User.id)
        .limit(1)
        .with_for_update(read=True)
    )
    if owner is None:
        raise ConflictError(ErrorCode.USER_UNAVAILABLE, "no active user has a role in SALES_ROLES")
    return owner


def set_owner(
    session: AsyncSession, lead: Lead, new_owner: User, assigner: User | None, now: datetime
) -> None:
    previous_owner_id, lead.owner_id = lead.owner_id, new_owner.id
    lead.updated_at = now
    if not lead.is_open and lead.resolving_owner_id is None:
        lead.resolving_owner_id = previous_owner_id
    session.add(
        LeadOwnerChange(
            lead_id=lead.id,
            user_id=assigner.id if assigner else None,
            previous_owner_id=previous_owner_id,
            owner_id=new_owner.id,
            occurred_at=now,
        )
    )


def build_owner_task_filter(leads: Sequence[Lead], new_owner: User) -> ColumnElement[bool]:
    """Return a filter for the follow-up tasks of `leads`, and the rebooking tasks if `new_owner` can book."""
    lead_ids = [lead.id for lead in leads]
    is_lead_task = and_(Task.kind == TaskKind.FOLLOW_UP, build_array_filter(Task.lead_id, lead_ids))
    if new_owner.role in SALES_ROLES:
        vehicle_ids = select(Vehicle.id).where(build_array_filter(Vehicle.lead_id, lead_ids))
        is_lead_task |= and_(Task.kind == TaskKind.REBOOKING, Task.vehicle_id.in_(vehicle_ids))
    return is_lead_task


async def transfer_leads(
    session: AsyncSession, leads: Sequence[Lead], new_owner: User, *, assigner: User, now: datetime
) -> None:
    """Give the locked `leads` and their tasks to `new_owner`. The caller publishes and notifies."""
    for batch in split_into_batches(leads):
        for lead in batch:
            set_owner(session, lead, new_owner, assigner, now)
        task_filter = build_owner_task_filter(batch, new_owner)
        await reassign_tasks_silently(session, task_filter, assignee=new_owner, assigner=assigner, now=now)


async def transfer_lead(
    session: AsyncSession, lead: Lead, new_owner: User, *, assigner: User | None, now: datetime
) -> None:
    """Give the locked `lead` to `new_owner`, and notify both owners."""
    kinds_by_user_id = {
        lead.owner_id: NotificationKind.LEAD_UNASSIGNED,
        new_owner.id: NotificationKind.LEAD_ASSIGNED,
    }
    previous_owner_id = lead.owner_id
    set_owner(session, lead, new_owner, assigner, now)
    await publish_lead_changed(session, lead, previous_owner_id=previous_owner_id)
    task_filter = build_owner_task_filter([lead], new_owner)
    await reassign_tasks(session, task_filter, assignee=new_owner, assigner=assigner, now=now)
    for user_id, kind in kinds_by_user_id.items():
        await notify_user(
            session,
            user_id=user_id,
            kind=kind,
            actor=assigner,
            subject=lead.customer_name,
            detail=new_owner.name,
            lead_id=lead.id,
            now=now,
        )


async def replace_inactive_owner(
    session: AsyncSession, lead: Lead, *, user: User | None, now: datetime
) -> None:
    """Give the locked `lead` to `user`, or else to `choose_lead_owner`, if its owner is deactivated."""
    owner = await session.get_one(User, lead.owner_id)
    if not owner.active:
        await transfer_lead(session, lead, user or await choose_lead_owner(session), assigner=user, now=now)


async def change_lead_owner(
    session: AsyncSession, *, lead_id: UUID, owner_id: UUID, user: User, now: datetime
) -> None:
    require_role(user, MANAGEMENT_ROLES)
    new_owner = await get_assignable_user(session, owner_id)
    lead = await get_lead_for_update(session, lead_id, build_visible_lead_filter(user), allow_erased=True)
    if lead.owner_id != new_owner.id:
        await transfer_lead(session, lead, new_owner, assigner=user, now=now)
