from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.database import is_lock_conflict
from scrapline.dependencies import AppContext
from scrapline.leads.follow_ups import build_follow_up_task_filter
from scrapline.leads.ownership import replace_inactive_owner
from scrapline.models import UNFINISHED_TASK_FILTER, Lead, NotificationKind, Task, TaskKind
from scrapline.notifications.service import notify_user
from scrapline.tasks.due_times import calculate_due_at
from scrapline.tasks.events import publish_task_changed
from scrapline.tasks.timeline import change_due_time


async def assign_follow_up(session: AsyncSession, lead: Lead, *, settings: Settings, now: datetime) -> None:
    """Give the owner of the locked `lead` a task and a notification for its `next_follow_up_at`."""
    await replace_inactive_owner(session, lead, user=None, now=now)
    due_at = calculate_due_at(now, settings.business_timezone)
    # Editing an interaction moves the follow-up and may leave its task unfinished, which is then reused.
    task = await session.scalar(
        select(Task)
        .where(build_follow_up_task_filter(lead.id), UNFINISHED_TASK_FILTER)
        .with_for_update(key_share=True)
    ) or Task(kind=TaskKind.FOLLOW_UP, lead_id=lead.id, due_at=due_at, created_at=now)
    if task.due_at != due_at:
        change_due_time(session, task, due_at, user=None, now=now)
    task.title = lead.customer_name
    task.assignee_id = lead.owner_id
    session.add(task)
    await publish_task_changed(session, task)
    lead.notified_follow_up_at = lead.next_follow_up_at
    await notify_user(
        session,
        user_id=lead.owner_id,
        kind=NotificationKind.FOLLOW_UP_DUE,
        actor=None,
        subject=lead.customer_name,
        scheduled_at=lead.next_follow_up_at,
        lead_id=lead.id,
        now=now,
    )


async def assign_due_follow_ups(context: AppContext) -> None:
    blocked_lead_ids: list[UUID] = []
    while True:
        now = context.clock.now()
        async with context.session_factory.begin() as session:
            lead = await session.scalar(
                select(Lead)
                .where(
                    Lead.next_follow_up_at <= now,
                    Lead.next_follow_up_at.is_distinct_from(Lead.notified_follow_up_at),
                    Lead.id.not_in(blocked_lead_ids),
                )
                .order_by(Lead.next_follow_up_at)
                .limit(1)
                .with_for_update(key_share=True, skip_locked=True)
            )
            if lead is None:
                return
            lead_id = lead.id
            try:
                await assign_follow_up(session, lead, settings=context.settings, now=now)
                await session.flush()
            except DBAPIError as error:
                if not is_lock_conflict(error):
                    raise
                # A locked task or owner must not delay the later follow-ups. The next run retries this one.
                blocked_lead_ids.append(lead_id)
                await session.rollback()
