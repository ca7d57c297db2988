"""Removes a customer's text from each table. The rows that reports count are kept."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.leads.events import publish_lead_changed
from scrapline.models import (
    Comment,
    Interaction,
    Lead,
    LeadStatus,
    LeadStatusChange,
    Mention,
    SharedInteraction,
    Task,
    TaskKind,
)
from scrapline.models.lead import UNPARSED_COLUMN_NAMES
from scrapline.tasks.automatic_tasks import cancel_tasks, complete_tasks
from scrapline.tasks.events import publish_task_changed


async def clear_second_phones(session: AsyncSession, phone: str) -> list[UUID]:
    """Remove `phone` from the leads that have it as `second_phone`, and return their ids."""
    leads = (await session.scalars(select(Lead).where(Lead.second_phone == phone).with_for_update())).all()
    for lead in leads:
        lead.second_phone = None
        await publish_lead_changed(session, lead)
    return [lead.id for lead in leads]


async def redact_leads(session: AsyncSession, leads: Sequence[Lead], now: datetime) -> None:
    for lead in leads:
        lead.customer_id = lead.second_phone = None
        lead.customer_name = lead.phone = lead.address = lead.notes = lead.search_text = ""
        lead.set_values(dict.fromkeys(UNPARSED_COLUMN_NAMES, ""))
        # The registration is personal data, because the public vehicle register maps it to its owner.
        lead.registration_number = lead.registration_key = None
        lead.lost_reason = "" if lead.status == LeadStatus.LOST else None
        lead.next_follow_up_at = lead.papers = None
        lead.erased_at = lead.updated_at = now
        await publish_lead_changed(session, lead)

    lead_ids = [lead.id for lead in leads]
    await session.execute(
        update(Interaction).where(Interaction.lead_id.in_(lead_ids)).values(note="", inquirer_name=None)
    )
    # An edit of a shared interaction would otherwise schedule a follow-up for an erased lead.
    await session.execute(delete(SharedInteraction).where(SharedInteraction.lead_id.in_(lead_ids)))
    await session.execute(
        update(LeadStatusChange)
        .where(LeadStatusChange.lead_id.in_(lead_ids), LeadStatusChange.lost_reason.is_not(None))
        .values(lost_reason="")
    )


async def finish_follow_up_tasks(session: AsyncSession, lead_ids: list[UUID], now: datetime) -> None:
    is_follow_up = and_(Task.kind == TaskKind.FOLLOW_UP, Task.lead_id.in_(lead_ids))
    # An overdue task counts as late in the on-time share, and cancelling it would raise that share.
    await complete_tasks(session, and_(is_follow_up, Task.due_at < now), now)
    await cancel_tasks(session, is_follow_up)


async def redact_tasks(
    session: AsyncSession, *, customer_id: UUID, lead_ids: list[UUID], now: datetime
) -> list[UUID]:
    """Return the ids of the customer's tasks, including those of deleted leads."""
    result = await session.scalars(
        update(Task)
        .where(or_(Task.lead_id.in_(lead_ids), Task.deleted_lead_customer_id == customer_id))
        .values(title="", description="", erased_at=now, deleted_lead_customer_id=None)
        .returning(Task)
    )
    tasks = result.all()
    # The audience includes the mentioned users, so the events precede the deletion of the mentions.
    for task in tasks:
        await publish_task_changed(session, task)

    task_ids = [task.id for task in tasks]
    is_task_comment = Comment.task_id.in_(task_ids)
    await session.execute(
        update(Comment).where(is_task_comment).values(text="", mention_spans=[], erased_at=now)
    )
    await session.execute(
        delete(Mention).where(Mention.comment_id.in_(select(Comment.id).where(is_task_comment)))
    )
    return task_ids
