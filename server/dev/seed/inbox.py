"""Assigns the due follow-ups, and marks the notifications as pushed and read."""

from sqlalchemy import func, select, update

from dev.seed.context import SeedContext
from scrapline.leads.follow_up_jobs import assign_follow_up
from scrapline.models import Lead, Notification, NotificationKind, PushStatus

UNREAD_COUNT_PER_USER = 2


async def seed_due_follow_ups(context: SeedContext) -> None:
    leads = await context.session.scalars(
        select(Lead).where(Lead.next_follow_up_at.is_distinct_from(Lead.notified_follow_up_at))
    )
    for lead in leads:
        if lead.next_follow_up_at and lead.next_follow_up_at <= context.now:
            await assign_follow_up(
                context.session, lead, settings=context.settings, now=lead.next_follow_up_at
            )


async def seed_inbox_state(context: SeedContext) -> None:
    """Acknowledge every push, and mark all but each user's newest notifications as read."""
    await context.session.execute(
        update(Notification).values(
            push_status=PushStatus.ACKNOWLEDGED, push_attempt_count=1, next_push_at=None
        )
    )
    recency_rank = func.row_number().over(
        partition_by=Notification.user_id, order_by=Notification.created_at.desc()
    )
    ranked = select(Notification.id, recency_rank.label("recency_rank")).subquery()
    older_ids = select(ranked.c.id).where(ranked.c.recency_rank > UNREAD_COUNT_PER_USER)
    await context.session.execute(
        update(Notification)
        # A mention is read when its task is opened, which the task scenarios decide.
        .where(Notification.id.in_(older_ids), Notification.kind != NotificationKind.MENTION)
        .values(read_at=Notification.created_at)
    )
