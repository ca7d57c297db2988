"""The rows that belong to each section of Home."""

from datetime import datetime, time, timedelta
from typing import cast
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, false, or_, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload, selectinload

from scrapline.auth.access import MANAGEMENT_ROLES
from scrapline.home.schemas import AssignedPickup, DueFollowUp, UnreadMention, VehicleQueue
from scrapline.home.section import Section
from scrapline.models import (
    UNCANCELLED_VEHICLE_FILTER,
    UNFINISHED_TASK_FILTER,
    Comment,
    Lead,
    Mention,
    Pickup,
    Role,
    Stage,
    Task,
    TaskKind,
    TaskStatus,
    User,
    Vehicle,
)
from scrapline.tasks.mention_parser import split_segments
from scrapline.tasks.queries import build_task_summary, select_task_summaries
from scrapline.tasks.schemas import TaskSummary
from scrapline.vehicles.listing import build_vehicle_summary
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import VehicleSummary
from scrapline.vehicles.stages import NEXT_STAGES, STAGE_DEFINITIONS


def get_day_end(now: datetime, timezone: ZoneInfo) -> datetime:
    return datetime.combine(now.astimezone(timezone).date() + timedelta(days=1), time(), timezone)


def build_pickup_task_filter(user: User) -> ColumnElement[bool]:
    # A former agent may no longer see the customer's phone and address.
    return Task.pickup_id.is_not(None) if user.role == Role.AGENT else false()


def build_assigned_pickup(task: Task) -> AssignedPickup:
    assert task.vehicle, f"pickup task id={task.id} has no vehicle"
    lead = task.vehicle.lead
    return AssignedPickup.from_entity(
        task.pickup, lead_id=lead.id, subject=lead, phone=lead.phone, hold_reason=task.vehicle.hold_reason
    )


def build_pickup_section(user: User) -> Section[Task, AssignedPickup]:
    """Open pickups are read through their tasks, whose partial index excludes the agent's history."""
    return Section(
        statement=select(Task).options(
            joinedload(Task.pickup).joinedload(Pickup.locality),
            joinedload(Task.vehicle).joinedload(Vehicle.lead, innerjoin=False),
        ),
        filters=[Task.assignee_id == user.id, UNFINISHED_TASK_FILTER, build_pickup_task_filter(user)],
        sort_column=Task.due_at,
        build_item=build_assigned_pickup,
        preview_order=[Task.status != TaskStatus.IN_PROGRESS],
    )


def build_follow_up_filter(user: User, day_end: datetime) -> ColumnElement[bool]:
    return and_(Lead.owner_id == user.id, Lead.next_follow_up_at < day_end)


def build_follow_up_section(user: User, day_end: datetime) -> Section[Lead, DueFollowUp]:
    return Section(
        statement=select(Lead),
        filters=[build_follow_up_filter(user, day_end)],
        # The filter excludes NULL.
        sort_column=cast(InstrumentedAttribute[datetime], Lead.next_follow_up_at),
        build_item=DueFollowUp.model_validate,
        preview_limit=4,
    )


def get_vehicle_queue(user: User) -> VehicleQueue:
    if user.role in MANAGEMENT_ROLES:
        return VehicleQueue.OVERDUE
    return VehicleQueue.UNBOOKED if user.role == Role.TELECALLER else VehicleQueue.WAITING


def build_vehicle_filter(user: User, now: datetime) -> ColumnElement[bool]:
    can_advance = and_(UNCANCELLED_VEHICLE_FILTER, Vehicle.hold_reason.is_(None))
    match get_vehicle_queue(user):
        case VehicleQueue.OVERDUE:
            return build_overdue_filter(now)
        case VehicleQueue.UNBOOKED:
            is_responsible = or_(Vehicle.creator_id == user.id, Vehicle.lead.has(Lead.owner_id == user.id))
            # A vehicle whose pickup failed appears as a rebooking task instead.
            return and_(
                Vehicle.stage == Stage.PICKUP_SCHEDULED, can_advance, is_responsible, ~Vehicle.pickups.any()
            )
        case VehicleQueue.WAITING:
            return can_advance & Vehicle.stage.in_(
                stage
                for stage, next_stage in NEXT_STAGES.items()
                if user.role in STAGE_DEFINITIONS[next_stage].roles
            )


def build_vehicle_section(user: User, now: datetime) -> Section[Vehicle, VehicleSummary]:
    return Section(
        statement=select(Vehicle).options(joinedload(Vehicle.lead), selectinload(Vehicle.pickups)),
        filters=[build_vehicle_filter(user, now)],
        sort_column=Vehicle.stage_entered_at,
        build_item=lambda vehicle: build_vehicle_summary(vehicle, user, now),
    )


def build_task_section(user: User, day_end: datetime) -> Section[Task, TaskSummary]:
    """Omits the tasks that the pickup and follow-up sections already represent."""
    return Section(
        statement=select_task_summaries(),
        filters=[
            Task.assignee_id == user.id,
            UNFINISHED_TASK_FILTER,
            Task.due_at < day_end,
            ~build_pickup_task_filter(user),
            ~Task.lead.has(and_(Task.kind == TaskKind.FOLLOW_UP, build_follow_up_filter(user, day_end))),
        ],
        sort_column=Task.due_at,
        build_item=lambda task: build_task_summary(task, user),
        preview_limit=5,
    )


def build_team_task_section(user: User, now: datetime) -> Section[Task, TaskSummary]:
    return Section(
        statement=select_task_summaries(),
        filters=[Task.assignee_id != user.id, UNFINISHED_TASK_FILTER, Task.due_at < now],
        sort_column=Task.due_at,
        build_item=lambda task: build_task_summary(task, user),
    )


def build_unread_mention(mention: Mention) -> UnreadMention:
    comment = mention.comment
    return UnreadMention.from_entity(comment, segments=split_segments(comment), task_title=comment.task.title)


def build_mention_section(user: User) -> Section[Mention, UnreadMention]:
    return Section(
        statement=select(Mention).options(
            joinedload(Mention.comment).options(joinedload(Comment.user), joinedload(Comment.task))
        ),
        filters=[Mention.user_id == user.id, Mention.read_at.is_(None)],
        sort_column=Mention.created_at,
        build_item=build_unread_mention,
        descending=True,
    )
