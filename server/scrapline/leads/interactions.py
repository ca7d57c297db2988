from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import require_edit_access
from scrapline.core.errors import ErrorCode, InvalidInputError, NotFoundError
from scrapline.core.multipart import translate_validation_errors
from scrapline.idempotency import claim_write_id
from scrapline.leads.access import build_loggable_lead_filter
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.follow_ups import (
    build_follow_up_task_filter,
    calculate_first_follow_up,
    calculate_next_follow_up,
)
from scrapline.leads.interaction_schemas import InteractionChanges, InteractionCreate, InteractionFields
from scrapline.leads.service import get_lead_for_update, require_unerased_lead
from scrapline.leads.status import CONTACT_OUTCOMES, get_opened_at
from scrapline.models import Interaction, Lead, LeadStatus, Task, TaskStatus, User
from scrapline.tasks.automatic_tasks import cancel_tasks, complete_tasks
from scrapline.tasks.events import publish_task_changed


def apply_interaction_fields(interaction: Interaction, lead: Lead, fields: InteractionFields) -> None:
    if fields.callback_at and fields.callback_at <= interaction.occurred_at:
        message = f"callbackAt={fields.callback_at} is not after occurredAt={interaction.occurred_at}"
        raise InvalidInputError(ErrorCode.CALLBACK_IN_PAST, message)
    is_new_contact = fields.outcome in CONTACT_OUTCOMES and interaction.outcome not in CONTACT_OUTCOMES
    interaction.type = fields.type
    interaction.outcome = fields.outcome
    interaction.note = fields.note
    interaction.callback_at = fields.callback_at
    if lead.status == LeadStatus.NEW and is_new_contact:
        lead.status = LeadStatus.CONTACTED


async def get_newest_outcome_interaction(session: AsyncSession, lead_id: UUID) -> Interaction | None:
    interactions = await session.scalars(
        select(Interaction)
        .where(Interaction.lead_id == lead_id, Interaction.outcome.is_not(None))
        .order_by(Interaction.occurred_at.desc())
        .limit(1)
    )
    return interactions.first()


async def is_newest_activity(session: AsyncSession, lead: Lead, occurred_at: datetime) -> bool:
    """Return False if an outcome or a reopening is newer than `occurred_at`."""
    newest_interaction = await get_newest_outcome_interaction(session, lead.id)
    if newest_interaction and newest_interaction.occurred_at > occurred_at:
        return False
    return occurred_at >= await get_opened_at(session, lead)


async def reschedule_follow_up(session: AsyncSession, lead: Lead, changed_interaction: Interaction) -> None:
    """Recalculate the follow-up after an edit or deletion, unless a newer outcome or reopening set it."""
    opened_at = await get_opened_at(session, lead)
    if not lead.is_open or changed_interaction.occurred_at < opened_at:
        return
    newest_interaction = await get_newest_outcome_interaction(session, lead.id)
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
            Interaction.lead_id == lead.id,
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
    lead = await get_lead_for_update(session, lead_id, build_loggable_lead_filter(user))
    occurred_at = max(interaction_create.get_occurred_at(now), lead.created_at)

    interaction = Interaction(
        id=interaction_create.id, lead_id=lead.id, user=user, occurred_at=occurred_at, received_at=now
    )
    apply_interaction_fields(interaction, lead, interaction_create)
    # An autoflush would update the lead's row twice.
    with session.no_autoflush:
        if interaction.outcome and lead.is_open and await is_newest_activity(session, lead, occurred_at):
            await complete_tasks(session, build_follow_up_task_filter(lead.id), occurred_at)
            lead.next_follow_up_at = await calculate_next_follow_up(session, interaction)
    lead.updated_at = now
    session.add(interaction)
    await publish_lead_changed(session, lead)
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
    interaction, lead = await get_interaction_for_edit(session, interaction_id, user=user, now=now)
    with translate_validation_errors():
        fields = InteractionFields.from_entity(interaction, **changes.get_sent_values())
    removes_outcome = interaction.outcome is not None and fields.outcome is None
    affects_follow_up = (interaction.outcome, interaction.callback_at) != (fields.outcome, fields.callback_at)
    apply_interaction_fields(interaction, lead, fields)
    lead.updated_at = now
    if affects_follow_up:
        await reschedule_follow_up(session, lead, interaction)
    if removes_outcome:
        await restore_follow_up_task(session, lead, interaction.occurred_at)
    await publish_lead_changed(session, lead)


async def delete_interaction(
    session: AsyncSession, *, interaction_id: UUID, user: User, now: datetime
) -> None:
    interaction, lead = await get_interaction_for_edit(session, interaction_id, user=user, now=now)
    await session.delete(interaction)
    lead.updated_at = now
    if interaction.outcome:
        await reschedule_follow_up(session, lead, interaction)
        await restore_follow_up_task(session, lead, interaction.occurred_at)
    await publish_lead_changed(session, lead)
