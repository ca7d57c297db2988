"""Creates the scripted tasks and replays their comments."""

from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.task_scripts import TASK_SCRIPTS, DueGroup, TaskScript
from dev.seed.working_hours import WORKDAY_HOURS
from scrapline.models import Lead, LeadStatus, User, Vehicle
from scrapline.tasks.comment_schemas import CommentCreate
from scrapline.tasks.comments import add_comment
from scrapline.tasks.mentions import mark_mentions_read
from scrapline.tasks.schemas import RelatedType, TaskCreate, TaskTransition
from scrapline.tasks.service import create_task, start_task


def get_user(context: SeedContext, name: str) -> User:
    return next(user for user in context.users if user.name == name)


def generate_due_time(context: SeedContext, due_group: DueGroup) -> datetime:
    local_now = context.now.astimezone(context.settings.business_timezone)
    day_start = datetime.combine(local_now.date(), time(), local_now.tzinfo)
    hour = context.random.randint(11, 18)
    if due_group == "today":
        return day_start + min(
            timedelta(hours=max(hour, local_now.hour + 2)), timedelta(hours=23, minutes=59)
        )
    day_offset = -1 if due_group == "overdue" else context.random.randint(1, 5)
    return day_start + timedelta(days=day_offset, hours=hour)


async def find_related_item(context: SeedContext, script: TaskScript) -> tuple[RelatedType, UUID | None]:
    if script.vehicle_stage:
        vehicle_ids = select(Vehicle.id).where(Vehicle.stage == script.vehicle_stage)
        return RelatedType.VEHICLE, await context.session.scalar(
            vehicle_ids.order_by(Vehicle.stage_entered_at)
        )
    if script.has_lead:
        owner = get_user(context, script.assignee_name)
        lead_ids = select(Lead.id).where(Lead.owner_id == owner.id, Lead.status == LeadStatus.INTERESTED)
        return RelatedType.LEAD, await context.session.scalar(lead_ids.order_by(Lead.created_at))
    return RelatedType.NONE, None


async def seed_comments(context: SeedContext, task_id: UUID, script: TaskScript) -> None:
    """An author has read the earlier comments, so only unanswered mentions stay unread."""
    comment_ids: list[UUID] = []
    age_hours = context.random.uniform(1, 3)
    for author_name, text in script.comments:
        author = get_user(context, author_name)
        comment = CommentCreate(id=context.generate_id(), text=text)
        async with context.simulate_request(age_hours) as now:
            await mark_mentions_read(context.session, comment_ids, user=author, now=now)
            await add_comment(context.session, task_id=task_id, comment_create=comment, user=author, now=now)
        comment_ids.append(comment.id)
        age_hours /= 2


async def seed_task(context: SeedContext, script: TaskScript) -> None:
    assignee = get_user(context, script.assignee_name)
    related_type, related_id = await find_related_item(context, script)
    task = TaskCreate(
        id=context.generate_id(),
        title=script.title,
        description=script.description,
        assignee_id=assignee.id,
        due_at=generate_due_time(context, script.due_group),
        priority=script.priority,
        related_type=related_type,
        related_id=related_id,
    )
    age_hours = context.random.uniform(4, 8) + (2 * WORKDAY_HOURS if script.due_group == "overdue" else 0)
    async with context.simulate_request(age_hours) as now:
        await create_task(context.session, task, user=get_user(context, script.creator_name), now=now)
        if script.is_started:
            transition = TaskTransition(id=context.generate_id())
            await start_task(context.session, task_id=task.id, transition=transition, user=assignee, now=now)
    await seed_comments(context, task.id, script)


async def seed_unfinished_tasks(context: SeedContext) -> None:
    for script in TASK_SCRIPTS:
        await seed_task(context, script)
