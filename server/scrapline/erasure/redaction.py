"""Removes a customer's text from each table. The rows that reports count are kept."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.leads.events import publish_lead_changed
from scrapline.models import Comment, Interaction, Lead, LeadStatusChange, Mention, Task, TaskKind, TextCode
from scrapline.tasks.automatic_tasks import cancel_tasks, complete_tasks
from scrapline.tasks.events import publish_task_changed

ERASED_CUSTOMER_NAME = TextCode.ERASED_CUSTOMER.build_text()
ERASED_TASK_TITLE = TextCode.ERASED_TASK.build_text()
# Replaces text in a column that must not be empty.
ERASED_TEXT = TextCode.ERASED_TEXT.build_text()


async def redact_leads(session: AsyncSession, leads: Sequence[Lead], now: datetime) -> None:
    for lead in leads:
        lead.customer_id = None
        lead.customer_name = ERASED_CUSTOMER_NAME
        lead.phone = lead.address = lead.notes = lead.search_text = ""
        # The public vehicle register maps a registration to its owner.
        lead.registration_number = lead.registration_key = None
        lead.lost_reason = lead.lost_reason and ERASED_TEXT
        lead.next_follow_up_at = None
        lead.erased_at = lead.updated_at = now
        await publish_lead_changed(session, lead)

    lead_ids = [lead.id for lead in leads]
    await session.execute(update(Interaction).where(Interaction.lead_id.in_(lead_ids)).values(note=""))
    await session.execute(
        update(LeadStatusChange)
        .where(LeadStatusChange.lead_id.in_(lead_ids), LeadStatusChange.lost_reason.is_not(None))
        .values(lost_reason=ERASED_TEXT)
    )


async def finish_follow_up_tasks(session: AsyncSession, lead_ids: list[UUID], now: datetime) -> None:
    is_follow_up = and_(Task.kind == TaskKind.FOLLOW_UP, Task.lead_id.in_(lead_ids))
    # An overdue task counts as late in the on-time share, and cancelling it would raise that share.
    await complete_tasks(session, and_(is_follow_up, Task.due_at < now), now)
    await cancel_tasks(session, is_follow_up)


async def redact_tasks(session: AsyncSession, *, customer_id: UUID, lead_ids: list[UUID]) -> list[UUID]:
    """Return the ids of the customer's tasks, including those of deleted leads."""
    result = await session.scalars(
        update(Task)
        .where(or_(Task.lead_id.in_(lead_ids), Task.deleted_lead_customer_id == customer_id))
        .values(title=ERASED_TASK_TITLE, description="", deleted_lead_customer_id=None)
        .returning(Task)
    )
    tasks = result.all()
    # The audience includes the mentioned users, so the events precede the deletion of the mentions.
    for task in tasks:
        await publish_task_changed(session, task)

    task_ids = [task.id for task in tasks]
    is_task_comment = Comment.task_id.in_(task_ids)
    await session.execute(update(Comment).where(is_task_comment).values(text=ERASED_TEXT, mention_spans=[]))
    await session.execute(
        delete(Mention).where(Mention.comment_id.in_(select(Comment.id).where(is_task_comment)))
    )
    return task_ids
