from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.core.errors import ConflictError, ErrorCode
from scrapline.idempotency import claim_write_id
from scrapline.leads.access import build_visible_lead_filter
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.follow_ups import build_follow_up_task_filter, calculate_first_follow_up
from scrapline.leads.ownership import replace_inactive_owner
from scrapline.leads.schemas import LeadStatusUpdate
from scrapline.leads.service import get_lead_for_update, require_unconverted_lead
from scrapline.leads.shared_interactions import build_lead_interaction_filter
from scrapline.models import (
    OPEN_LEAD_STATUSES,
    Interaction,
    Lead,
    LeadOwnerChange,
    LeadStatus,
    LeadStatusChange,
    Outcome,
    User,
)
from scrapline.tasks.automatic_tasks import cancel_tasks, complete_tasks

CONTACT_OUTCOMES = (Outcome.REACHED, Outcome.CALLBACK)
# The server adds each request's latency to the action's time, so closer actions can appear out of order.
MAX_REQUEST_LATENCY = timedelta(seconds=30)


async def get_opened_at(session: AsyncSession, lead: Lead) -> datetime:
    """Return the time of the lead's last reopening, or `created_at` if it has none."""
    changes = await session.execute(
        select(LeadStatusChange.status, LeadStatusChange.occurred_at).where(
            LeadStatusChange.lead_id == lead.id
        )
    )
    rows = changes.all()
    lost_at = max((time for status, time in rows if status == LeadStatus.LOST), default=None)
    if lost_at is None:
        return lead.created_at
    reopening_times = [time for status, time in rows if status in OPEN_LEAD_STATUSES and time >= lost_at]
    return min(reopening_times, default=lead.created_at)


def set_lead_status(lead: Lead, change: LeadStatusChange) -> None:
    if change.status in OPEN_LEAD_STATUSES:
        lead.resolved_at = None
    elif change.status != lead.status:
        lead.next_follow_up_at = None
        lead.resolved_at = change.occurred_at
    if change.status != lead.status:
        lead.resolving_owner_id = None
        lead.is_imported_as_lost = False
    lead.status = change.status
    lead.lost_reason = change.lost_reason
    lead.updated_at = change.received_at


async def apply_status_change(session: AsyncSession, lead: Lead, change: LeadStatusChange) -> None:
    # Queries precede the assignments: they autoflush, and a partly updated lead violates its constraints.
    if change.status == LeadStatus.CONVERTED:
        await complete_tasks(session, build_follow_up_task_filter(lead.id), change.occurred_at)
    elif change.status == LeadStatus.LOST:
        await cancel_tasks(session, build_follow_up_task_filter(lead.id))

    if change.status in OPEN_LEAD_STATUSES and not lead.is_open:
        lead.next_follow_up_at = await calculate_first_follow_up(session, change.occurred_at)
    set_lead_status(lead, change)


def count_colleague_changes(changes: Sequence[LeadStatusChange], user: User) -> int:
    """Return the lead's revision. It omits the changes of `user`, so that they can queue several."""
    return sum(change.user_id != user.id for change in changes)


def build_status_conflict(lead: Lead, changer: User) -> ConflictError:
    message = f"lead id={lead.id} has a newer status={lead.status} from user id={changer.id}"
    return ConflictError(
        ErrorCode.LEAD_STATUS_CONFLICT, message, current_lead_status=lead.status, changed_by_name=changer.name
    )


def require_no_newer_status(
    lead: Lead,
    changes: Sequence[LeadStatusChange],
    status_update: LeadStatusUpdate,
    *,
    user: User,
    now: datetime,
) -> None:
    """Raise ConflictError if one of `changes` is newer than `status_update`, or `user` had not seen it."""
    colleague_changes = [change for change in changes if change.user_id != user.id]
    if colleague_changes and status_update.predates_revision(
        len(colleague_changes), colleague_changes[-1].occurred_at, now
    ):
        raise build_status_conflict(lead, colleague_changes[-1].user)
    if changes and status_update.get_occurred_at(now) + MAX_REQUEST_LATENCY < changes[-1].occurred_at:
        raise build_status_conflict(lead, changes[-1].user)


async def require_no_newer_contact(session: AsyncSession, lead: Lead, lost_at: datetime, user: User) -> None:
    """Raise ConflictError if a colleague has spoken to the customer since `user` marked the lead as lost."""
    colleague = await session.scalar(
        select(User)
        .join(Interaction)
        .where(build_lead_interaction_filter(lead.id), Interaction.occurred_at > lost_at, User.id != user.id)
        .where(Interaction.outcome.in_(CONTACT_OUTCOMES))
    )
    if colleague:
        raise build_status_conflict(lead, colleague)


async def find_previous_owner_id(session: AsyncSession, lead: Lead, time: datetime) -> UUID | None:
    """Return the lead's owner at `time`, or None if the owner has not changed since."""
    owner_ids = await session.scalars(
        select(LeadOwnerChange.previous_owner_id)
        .where(LeadOwnerChange.lead_id == lead.id, LeadOwnerChange.occurred_at > time)
        .order_by(LeadOwnerChange.occurred_at)
    )
    return owner_ids.first()


async def change_lead_status(
    session: AsyncSession, *, lead_id: UUID, status_update: LeadStatusUpdate, user: User, now: datetime
) -> None:
    if not await claim_write_id(session, status_update, "change_lead_status", target_id=lead_id, user=user):
        return
    # An erased lead keeps its status, and leaves the open leads when it is marked as lost.
    is_loss = status_update.status == LeadStatus.LOST
    lead = await get_lead_for_update(session, lead_id, build_visible_lead_filter(user), allow_erased=is_loss)
    require_unconverted_lead(lead)
    result = await session.scalars(
        select(LeadStatusChange)
        .where(LeadStatusChange.lead_id == lead.id)
        .options(joinedload(LeadStatusChange.user))
        .order_by(LeadStatusChange.occurred_at, LeadStatusChange.received_at)
    )
    changes = result.all()
    require_no_newer_status(lead, changes, status_update, user=user, now=now)
    occurred_at = max(
        status_update.get_occurred_at(now), changes[-1].occurred_at if changes else lead.created_at
    )
    if is_loss:
        await require_no_newer_contact(session, lead, occurred_at, user)
    change = LeadStatusChange(
        id=status_update.id,
        lead_id=lead.id,
        user=user,
        status=status_update.status,
        lost_reason="" if lead.erased_at else status_update.lost_reason,
        occurred_at=occurred_at,
        received_at=now,
    )
    session.add(change)
    await apply_status_change(session, lead, change)
    if lead.resolved_at:
        lead.resolving_owner_id = await find_previous_owner_id(session, lead, lead.resolved_at)
    else:
        await replace_inactive_owner(session, lead, user=user, now=now)
    await publish_lead_changed(session, lead)
