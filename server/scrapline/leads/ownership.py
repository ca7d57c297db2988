from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import MANAGEMENT_ROLES, SALES_ROLES, require_role
from scrapline.leads.access import build_visible_lead_filter
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.service import get_lead_for_update
from scrapline.models import Lead, Task, TaskKind, User, Vehicle
from scrapline.tasks.automatic_tasks import reassign_tasks
from scrapline.users.service import get_assignable_user


async def transfer_leads(
    session: AsyncSession, leads: Sequence[Lead], new_owner: User, *, assigner: User, now: datetime
) -> None:
    """Move the locked `leads`, with their follow-up and rebooking tasks."""
    if not leads:
        return
    for lead in leads:
        previous_owner_id, lead.owner_id = lead.owner_id, new_owner.id
        lead.updated_at = now
        await publish_lead_changed(session, lead, previous_owner_id=previous_owner_id)
    # An IN list is limited to 32,767 parameters.
    lead_ids = literal([lead.id for lead in leads], ARRAY(Uuid))
    is_follow_up_task = and_(Task.kind == TaskKind.FOLLOW_UP, Task.lead_id == any_(lead_ids))
    await reassign_tasks(session, is_follow_up_task, assignee=new_owner, assigner=assigner, now=now)
    if new_owner.role in SALES_ROLES:
        vehicle_ids = select(Vehicle.id).where(Vehicle.lead_id == any_(lead_ids))
        is_rebooking_task = and_(Task.kind == TaskKind.REBOOKING, Task.vehicle_id.in_(vehicle_ids))
        await reassign_tasks(session, is_rebooking_task, assignee=new_owner, assigner=assigner, now=now)


async def change_lead_owner(
    session: AsyncSession, *, lead_id: UUID, owner_id: UUID, user: User, now: datetime
) -> None:
    require_role(user, MANAGEMENT_ROLES)
    new_owner = await get_assignable_user(session, owner_id)
    lead = await get_lead_for_update(session, lead_id, build_visible_lead_filter(user), allow_erased=True)
    await transfer_leads(session, [lead], new_owner, assigner=user, now=now)
