"""Changes many leads in one transaction, with one event and at most one notification for each person."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import MANAGEMENT_ROLES, require_role
from scrapline.core.database import build_array_filter
from scrapline.idempotency import claim_write_id
from scrapline.leads.bulk.schemas import MAX_BULK_LEAD_COUNT, BulkAssignment, BulkLoss, MatchingLeadIds
from scrapline.leads.events import publish_work_changed
from scrapline.leads.listing import apply_lead_filters
from scrapline.leads.ownership import split_into_batches, transfer_leads
from scrapline.leads.schemas import LeadFilters
from scrapline.leads.status import set_lead_status
from scrapline.models import (
    OPEN_LEAD_FILTER,
    Lead,
    LeadStatus,
    LeadStatusChange,
    NotificationKind,
    Task,
    TaskKind,
    TaskStatus,
    User,
)
from scrapline.notifications.service import notify_user
from scrapline.tasks.automatic_tasks import lock_unfinished_tasks
from scrapline.users.service import get_assignable_user


async def list_matching_lead_ids(
    session: AsyncSession, filters: LeadFilters, user: User, now: datetime
) -> MatchingLeadIds:
    require_role(user, MANAGEMENT_ROLES)
    statement = apply_lead_filters(select(Lead.id), filters, now)
    result = await session.scalars(
        statement.order_by(Lead.created_at.desc(), Lead.id.desc()).limit(MAX_BULK_LEAD_COUNT + 1)
    )
    lead_ids = result.all()
    return MatchingLeadIds(
        lead_ids=lead_ids[:MAX_BULK_LEAD_COUNT], is_truncated=len(lead_ids) > MAX_BULK_LEAD_COUNT
    )


async def lock_selected_leads(
    session: AsyncSession, lead_ids: list[UUID], lead_filter: ColumnElement[bool]
) -> Sequence[Lead]:
    statement = select(Lead).where(build_array_filter(Lead.id, lead_ids), lead_filter).order_by(Lead.id)
    return (await session.scalars(statement.with_for_update())).all()


def distribute_leads(leads: Sequence[Lead], owners: Sequence[User]) -> dict[User, list[Lead]]:
    """Return nearly equal shares of `leads`. One customer's leads stay together, so that one person calls."""
    leads_by_customer_id = defaultdict(list)
    # Distributing in order of age gives each owner both old and new leads.
    for lead in sorted(leads, key=lambda lead: lead.created_at):
        leads_by_customer_id[lead.customer_id or lead.id].append(lead)
    shares: dict[User, list[Lead]] = {owner: [] for owner in owners}
    for customer_leads in sorted(leads_by_customer_id.values(), key=len, reverse=True):
        min(shares.values(), key=len).extend(customer_leads)
    return shares


def describe_reassignment(gained_count: int, removed_count: int) -> tuple[NotificationKind, str, str]:
    """Return the kind, subject and detail of one person's notification."""
    if gained_count and removed_count:
        return NotificationKind.LEADS_EXCHANGED, str(gained_count), str(removed_count)
    if gained_count:
        return NotificationKind.LEADS_ASSIGNED, str(gained_count), ""
    return NotificationKind.LEADS_UNASSIGNED, str(removed_count), ""


async def assign_leads(
    session: AsyncSession, assignment: BulkAssignment, *, user: User, now: datetime
) -> int | None:
    """Return the number of leads that have a new owner, or None if `assignment` was already applied."""
    if not await claim_write_id(session, assignment, "assign_leads", target_id=assignment.id, user=user):
        return None
    require_role(user, MANAGEMENT_ROLES)
    owners = [await get_assignable_user(session, owner_id) for owner_id in sorted(set(assignment.owner_ids))]
    leads = await lock_selected_leads(session, assignment.lead_ids, true())

    gained_counts: Counter[UUID] = Counter()
    removed_counts: Counter[UUID] = Counter()
    for owner, share in distribute_leads(leads, owners).items():
        moved_leads = [lead for lead in share if lead.owner_id != owner.id]
        gained_counts[owner.id] = len(moved_leads)
        removed_counts.update(lead.owner_id for lead in moved_leads)
        await transfer_leads(session, moved_leads, owner, assigner=user, now=now)

    affected_user_ids = list(gained_counts + removed_counts)
    for user_id in affected_user_ids:
        kind, subject, detail = describe_reassignment(gained_counts[user_id], removed_counts[user_id])
        await notify_user(
            session, user_id=user_id, kind=kind, actor=user, subject=subject, detail=detail, now=now
        )
    await publish_work_changed(session)
    return gained_counts.total()


async def mark_leads_lost(session: AsyncSession, loss: BulkLoss, *, user: User, now: datetime) -> int | None:
    """Return the number of leads that were still open, or None if `loss` was already applied."""
    if not await claim_write_id(session, loss, "mark_leads_lost", target_id=loss.id, user=user):
        return None
    require_role(user, MANAGEMENT_ROLES)
    leads = await lock_selected_leads(session, loss.lead_ids, OPEN_LEAD_FILTER)
    for batch in split_into_batches(leads):
        for lead in batch:
            change = LeadStatusChange(
                lead_id=lead.id,
                user_id=user.id,
                status=LeadStatus.LOST,
                lost_reason=loss.lost_reason,
                occurred_at=now,
                received_at=now,
            )
            set_lead_status(lead, change)
            session.add(change)
        is_batch_task = build_array_filter(Task.lead_id, [lead.id for lead in batch])
        for task in await lock_unfinished_tasks(session, is_batch_task & (Task.kind == TaskKind.FOLLOW_UP)):
            task.status = TaskStatus.CANCELLED

    for owner_id, lost_count in Counter(lead.owner_id for lead in leads).items():
        await notify_user(
            session,
            user_id=owner_id,
            kind=NotificationKind.LEADS_LOST,
            actor=user,
            subject=str(lost_count),
            now=now,
        )
    await publish_work_changed(session)
    return len(leads)
