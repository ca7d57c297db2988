from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import require_edit_access
from scrapline.core.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from scrapline.core.multipart import translate_validation_errors
from scrapline.idempotency import claim_write_id
from scrapline.leads.access import build_loggable_lead_filter, can_open_lead
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.follow_ups import (
    build_follow_up_task_filter,
    calculate_first_follow_up,
    calculate_next_follow_up,
)
from scrapline.leads.interaction_schemas import InteractionChanges, InteractionCreate, InteractionFields
from scrapline.leads.service import get_lead_for_update, require_unerased_lead
from scrapline.leads.shared_interactions import (
    SHAREABLE_OUTCOMES,
    build_lead_interaction_filter,
    lock_interaction_leads,
    lock_other_open_leads,
)
from scrapline.leads.status import CONTACT_OUTCOMES, get_opened_at
from scrapline.models import (
    Interaction,
    InteractionType,
    Lead,
    LeadStatus,
    Outcome,
    Role,
    SharedInteraction,
    Task,
    TaskStatus,
    User,
)
from scrapline.tasks.automatic_tasks import cancel_tasks, complete_tasks
from scrapline.tasks.events import publish_task_changed


def require_loggable_fields(fields: InteractionFields, lead: Lead, user: User) -> None:
    """Raise ForbiddenError if compliance logs anything but a sent message on a colleague's lead."""
    is_sent_message = fields.type == InteractionType.MESSAGE and fields.outcome is None
    if user.role == Role.COMPLIANCE and not is_sent_message and not can_open_lead(user, lead):
        message = f"role={user.role} may log only type=message without an outcome on lead id={lead.id}"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)


def apply_interaction_fields(interaction: Interaction, fields: InteractionFields) -> None:
    if fields.callback_at and fields.callback_at <= interaction.occurred_at:
        message = f"callbackAt={fields.callback_at} is not after occurredAt={interaction.occurred_at}"
        raise InvalidInputError(ErrorCode.CALLBACK_IN_PAST, message)
    interaction.type = fields.type
    interaction.outcome = fields.outcome
    interaction.note = fields.note
    interaction.callback_at = fields.callback_at
    if fields.type != InteractionType.MESSAGE:
        interaction.message_kind = None


def set_last_outcome(lead: Lead, interaction: Interaction | None) -> None:
    lead.last_outcome = interaction.outcome if interaction else None
    lead.last_outcome_at = interaction.occurred_at if interaction else None


def mark_contacted(lead: Lead, outcome: Outcome | None) -> None:
    if lead.status == LeadStatus.NEW and outcome in CONTACT_OUTCOMES:
        lead.status = LeadStatus.CONTACTED


async def get_newest_outcome_interaction(session: AsyncSession, lead_id: UUID) -> Interaction | None:
    interactions = await session.scalars(
        select(Interaction)
        .where(build_lead_interaction_filter(lead_id), Interaction.outcome.is_not(None))
        .order_by(Interaction.occurred_at.desc())
        .limit(1)
    )
    return interactions.first()


async def get_last_contact_time(session: AsyncSession, lead_id: UUID) -> datetime | None:
    return await session.scalar(
        select(func.max(Interaction.occurred_at)).where(
            build_lead_interaction_filter(lead_id), Interaction.outcome != Outcome.NO_ANSWER
        )
    )


async def apply_new_outcome(session: AsyncSession, lead: Lead, interaction: Interaction) -> None:
    """Set the status, last outcome and follow-up of `lead`. A newer outcome or reopening keeps its effect."""
    occurred_at = interaction.occurred_at
    mark_contacted(lead, interaction.outcome)
    if interaction.outcome != Outcome.NO_ANSWER:
        lead.last_contact_at = max(lead.last_contact_at or occurred_at, occurred_at)
    if lead.last_outcome_at and lead.last_outcome_at > occurred_at:
        return
    set_last_outcome(lead, interaction)
    if lead.is_open and occurred_at >= await get_opened_at(session, lead):
        await complete_tasks(session, build_follow_up_task_filter(lead.id), occurred_at)
        lead.next_follow_up_at = await calculate_next_follow_up(session, interaction)


async def reschedule_follow_up(session: AsyncSession, lead: Lead, changed_interaction: Interaction) -> None:
    """Recalculate the follow-up after an edit or deletion, unless a newer outcome or reopening set it."""
    newest_interaction = await get_newest_outcome_interaction(session, lead.id)
    lead.last_contact_at = await get_last_contact_time(session, lead.id)
    set_last_outcome(lead, newest_interaction)
    opened_at = await get_opened_at(session, lead)
    if not lead.is_open or changed_interaction.occurred_at < opened_at:
        return
    if newest_interaction is None or newest_interaction.occurred_at < opened_at:
        lead.next_follow_up_at = await calculate_first_follow_up(session, opened_at)
    elif newest_interaction.occurred_at <= changed_interaction.occurred_at:
        if newest_interaction is changed_interaction:
            # A note that is edited into an outcome completes the task that was open at its time.
            was_open = and_(
                build_follow_up_task_filter(lead.id), Task.created_at <= newest_interaction.occurred_at
            )
            await complete_tasks(session, was_open, newest_interaction.occurred_at)
        lead.next_follow_up_at = await calculate_next_follow_up(session, newest_interaction)


async def restore_follow_up_task(session: AsyncSession, lead: Lead, outcome_time: datetime) -> None:
    """Undo the completion of the follow-up task by an outcome at `outcome_time` that has been removed."""
    task = await session.scalar(
        select(Task)
        .where(build_follow_up_task_filter(lead.id), Task.done_at == outcome_time)
        .with_for_update(key_share=True)
    )
    if task is None:
        return
    next_outcome_time = await session.scalar(
        select(func.min(Interaction.occurred_at)).where(
            build_lead_interaction_filter(lead.id),
            Interaction.outcome.is_not(None),
            Interaction.occurred_at >= outcome_time,
        )
    )
    if next_outcome_time:
        task.done_at = next_outcome_time
    elif (
        lead.is_open
        and task.assignee_id == lead.owner_id
        and outcome_time >= await get_opened_at(session, lead)
    ):
        # An unfinished task exists only if the removed outcome scheduled it.
        await cancel_tasks(session, build_follow_up_task_filter(lead.id))
        task.status, task.done_at = TaskStatus.OPEN, None
        # Mark the follow-up as handled, or the job would give the restored task a new due time.
        lead.notified_follow_up_at = lead.next_follow_up_at
    elif lead.is_open and task.assignee_id != lead.owner_id:
        # Mark the follow-up as unhandled, so that the job creates a task for the new owner.
        lead.notified_follow_up_at = None
    await publish_task_changed(session, task)


async def log_interaction(
    session: AsyncSession, *, lead_id: UUID, interaction_create: InteractionCreate, user: User, now: datetime
) -> Interaction | None:
    """Return the new interaction, or None if `interaction_create` was already applied."""
    if not await claim_write_id(session, interaction_create, "log_interaction", target_id=lead_id, user=user):
        return None
    is_shared = interaction_create.covers_other_leads and interaction_create.outcome in SHAREABLE_OUTCOMES
    other_leads = await lock_other_open_leads(session, lead_id, user) if is_shared else []
    lead = await get_lead_for_update(session, lead_id, build_loggable_lead_filter(user))
    require_loggable_fields(interaction_create, lead, user)
    occurred_at = max(interaction_create.get_occurred_at(now), lead.created_at)
    # A queued interaction cannot have been about a lead that was added after it.
    other_leads = [other_lead for other_lead in other_leads if other_lead.created_at <= occurred_at]

    interaction = Interaction(
        id=interaction_create.id,
        lead_id=lead.id,
        user=user,
        message_kind=interaction_create.message_kind,
        occurred_at=occurred_at,
        received_at=now,
    )
    apply_interaction_fields(interaction, interaction_create)
    for covered_lead in (lead, *other_leads):
        if interaction.outcome:
            # An autoflush would update the lead's row twice.
            with session.no_autoflush:
                await apply_new_outcome(session, covered_lead, interaction)
        covered_lead.updated_at = now
        await publish_lead_changed(session, covered_lead)
    session.add(interaction)
    session.add_all(
        SharedInteraction(lead_id=other_lead.id, interaction=interaction) for other_lead in other_leads
    )
    return interaction


async def get_interaction_for_edit(
    session: AsyncSession, interaction_id: UUID, *, user: User, now: datetime
) -> tuple[Interaction, Lead]:
    result = await session.execute(
        select(Interaction, Lead)
        .join(Lead)
        .where(Interaction.id == interaction_id, build_loggable_lead_filter(user))
        .with_for_update(of=(Lead, Interaction))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("interaction", interaction_id)
    interaction, lead = row
    require_unerased_lead(lead)
    require_edit_access(user, owner_id=interaction.user_id, created_at=interaction.occurred_at, now=now)
    return interaction, lead


async def update_interaction(
    session: AsyncSession, *, interaction_id: UUID, changes: InteractionChanges, user: User, now: datetime
) -> None:
    covered_leads = await lock_interaction_leads(session, interaction_id)
    interaction, own_lead = await get_interaction_for_edit(session, interaction_id, user=user, now=now)
    with translate_validation_errors():
        fields = InteractionFields.from_entity(interaction, **changes.get_sent_values())
    require_loggable_fields(fields, own_lead, user)
    previous_outcome = interaction.outcome
    affects_follow_up = (previous_outcome, interaction.callback_at) != (fields.outcome, fields.callback_at)
    apply_interaction_fields(interaction, fields)
    stays_shared = fields.outcome in SHAREABLE_OUTCOMES
    if not stays_shared:
        await session.execute(delete(SharedInteraction).filter_by(interaction_id=interaction.id))
    for lead in covered_leads:
        outcome = fields.outcome if stays_shared or lead is own_lead else None
        lead.updated_at = now
        if previous_outcome not in CONTACT_OUTCOMES:
            mark_contacted(lead, outcome)
        if affects_follow_up:
            await reschedule_follow_up(session, lead, interaction)
        if previous_outcome and not outcome:
            await restore_follow_up_task(session, lead, interaction.occurred_at)
        await publish_lead_changed(session, lead)


async def delete_interaction(
    session: AsyncSession, *, interaction_id: UUID, user: User, now: datetime
) -> None:
    covered_leads = await lock_interaction_leads(session, interaction_id)
    interaction, _ = await get_interaction_for_edit(session, interaction_id, user=user, now=now)
    await session.delete(interaction)
    for lead in covered_leads:
        lead.updated_at = now
        if interaction.outcome:
            await reschedule_follow_up(session, lead, interaction)
            await restore_follow_up_task(session, lead, interaction.occurred_at)
        await publish_lead_changed(session, lead)
