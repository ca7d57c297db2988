"""The rows that belong to each section of Home. `SectionContext.parameters` supplies the bound values."""

from datetime import datetime
from typing import cast

from sqlalchemy import ColumnElement, DateTime, and_, bindparam, false, or_, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from scrapline.auth.access import MANAGEMENT_ROLES, SALES_ROLES
from scrapline.home.schemas import AssignedPickup, DueFollowUp, UnreadMention, VehicleQueue
from scrapline.home.section import Section
from scrapline.models import (
    CAN_LOG_IN_FILTER,
    HELD_VEHICLE_FILTER,
    IN_PROCESS_VEHICLE_FILTER,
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
    build_enum_filter,
)
from scrapline.statements import NOW, USER_ID, SchemaBundle, cache_statement
from scrapline.tasks.mention_parser import split_segments
from scrapline.tasks.queries import select_task_summaries
from scrapline.tasks.schemas import TaskSummary
from scrapline.vehicles.listing import select_vehicle_summaries
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import VehicleSummary
from scrapline.vehicles.stages import NEXT_STAGES, STAGE_DEFINITIONS

DAY_END = bindparam("day_end", type_=DateTime(timezone=True))
DUE_FOLLOW_UP_FILTER = and_(Lead.owner_id == USER_ID, Lead.next_follow_up_at < DAY_END)


def build_pickup_task_filter(role: Role) -> ColumnElement[bool]:
    # A former agent may no longer see the customer's phone and address.
    return Task.pickup_id.is_not(None) if role == Role.AGENT else false()


def build_assigned_pickup(task: Task) -> AssignedPickup:
    assert task.vehicle, f"pickup task id={task.id} has no vehicle"
    lead = task.vehicle.lead
    return AssignedPickup.from_entity(
        task.pickup,
        lead_id=lead.id,
        subject=lead,
        phone=lead.phone,
        hold_reason=task.vehicle.hold_reason,
        reported_collector_name=task.vehicle.reported_collector_name,
    )


@cache_statement
def build_pickup_section(role: Role) -> Section[Task, AssignedPickup]:
    """Open pickups are read through their tasks, whose partial index excludes the agent's history."""
    return Section(
        statement=select(Task).options(
            joinedload(Task.pickup).joinedload(Pickup.locality),
            joinedload(Task.vehicle).joinedload(Vehicle.lead, innerjoin=False),
        ),
        filters=[Task.assignee_id == USER_ID, UNFINISHED_TASK_FILTER, build_pickup_task_filter(role)],
        sort_column=Task.due_at,
        build_item=build_assigned_pickup,
        preview_order=[Task.status != TaskStatus.IN_PROGRESS],
    )


@cache_statement
def build_follow_up_section() -> Section[DueFollowUp, DueFollowUp]:
    return Section(
        statement=select(SchemaBundle(DueFollowUp, Lead)),
        filters=[DUE_FOLLOW_UP_FILTER],
        # The filter excludes NULL.
        sort_column=cast(InstrumentedAttribute[datetime], Lead.next_follow_up_at),
        build_item=DueFollowUp.model_validate,
        preview_limit=4,
    )


def get_vehicle_queue(role: Role) -> VehicleQueue:
    if role in MANAGEMENT_ROLES:
        return VehicleQueue.ATTENTION
    return VehicleQueue.UNBOOKED if role == Role.TELECALLER else VehicleQueue.WAITING


def build_vehicle_filter(role: Role) -> ColumnElement[bool]:
    can_advance = and_(UNCANCELLED_VEHICLE_FILTER, ~HELD_VEHICLE_FILTER)
    # A vehicle whose pickup failed appears as a rebooking task instead.
    is_unbooked = and_(Vehicle.stage == Stage.PICKUP_SCHEDULED, can_advance, ~Vehicle.pickups.any())
    is_responsible = or_(Vehicle.creator_id == USER_ID, Vehicle.lead.has(Lead.owner_id == USER_ID))
    match get_vehicle_queue(role):
        case VehicleQueue.ATTENTION:
            can_owner_book = Vehicle.lead.has(Lead.owner.has(CAN_LOG_IN_FILTER & User.role.in_(SALES_ROLES)))
            must_book = is_unbooked & (is_responsible | ~can_owner_book)
            return IN_PROCESS_VEHICLE_FILTER & (build_overdue_filter(NOW) | must_book)
        case VehicleQueue.UNBOOKED:
            return is_unbooked & is_responsible
        case VehicleQueue.WAITING:
            stages = [
                stage
                for stage, next_stage in NEXT_STAGES.items()
                if role in STAGE_DEFINITIONS[next_stage].roles
            ]
            return can_advance & build_enum_filter(Vehicle.stage, stages)


@cache_statement
def build_vehicle_section(role: Role) -> Section[VehicleSummary, VehicleSummary]:
    return Section(
        statement=select_vehicle_summaries(role),
        filters=[build_vehicle_filter(role)],
        sort_column=Vehicle.stage_entered_at,
        build_item=VehicleSummary.model_validate,
        reuse_plan=True,
    )


@cache_statement
def build_task_section(role: Role) -> Section[TaskSummary, TaskSummary]:
    """Omits the tasks that the pickup and follow-up sections already represent."""
    return Section(
        statement=select_task_summaries(role),
        filters=[
            Task.assignee_id == USER_ID,
            UNFINISHED_TASK_FILTER,
            Task.due_at < DAY_END,
            ~build_pickup_task_filter(role),
            ~Task.lead.has(and_(Task.kind == TaskKind.FOLLOW_UP, DUE_FOLLOW_UP_FILTER)),
        ],
        sort_column=Task.due_at,
        build_item=TaskSummary.model_validate,
        preview_limit=5,
    )


@cache_statement
def build_team_task_section(role: Role) -> Section[TaskSummary, TaskSummary]:
    return Section(
        statement=select_task_summaries(role),
        filters=[
            Task.assignee_id != USER_ID,
            UNFINISHED_TASK_FILTER,
            or_(Task.due_at < NOW, Task.assignee_id.in_(select(User.id).where(~User.active).correlate(None))),
        ],
        sort_column=Task.due_at,
        build_item=TaskSummary.model_validate,
    )


def build_unread_mention(mention: Mention) -> UnreadMention:
    comment = mention.comment
    return UnreadMention.from_entity(comment, segments=split_segments(comment), task_title=comment.task.title)


@cache_statement
def build_mention_section() -> Section[Mention, UnreadMention]:
    return Section(
        statement=select(Mention).options(
            joinedload(Mention.comment).options(joinedload(Comment.user), joinedload(Comment.task))
        ),
        filters=[Mention.user_id == USER_ID, Mention.read_at.is_(None)],
        sort_column=Mention.created_at,
        build_item=build_unread_mention,
        descending=True,
    )
