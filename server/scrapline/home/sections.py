"""The rows that belong to each section of Home."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, false, or_, select
from sqlalchemy.orm import joinedload

from scrapline.auth.access import MANAGEMENT_ROLES, SALES_ROLES
from scrapline.home.schemas import AssignedPickup, DueFollowUp, UnreadMention, VehicleQueue
from scrapline.home.section import Section, SectionContext
from scrapline.leads.queries import LEAD_SUMMARY_COLUMNS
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
from scrapline.tasks.mention_parser import split_segments
from scrapline.tasks.queries import build_task_summary, select_task_summaries
from scrapline.tasks.schemas import TaskSummary
from scrapline.vehicles.listing import build_vehicle_summary, select_vehicle_summaries
from scrapline.vehicles.overdue import build_overdue_filter
from scrapline.vehicles.schemas import VehicleSummary
from scrapline.vehicles.stages import NEXT_STAGES, STAGE_DEFINITIONS


def build_due_follow_up_filter(context: SectionContext) -> ColumnElement[bool]:
    return and_(Lead.owner_id == context.user.id, Lead.next_follow_up_at < context.day_end)


def build_pickup_task_filter(role: Role) -> ColumnElement[bool]:
    # A former agent may no longer see the customer's phone and address.
    return Task.pickup_id.is_not(None) if role == Role.AGENT else false()


def build_assigned_pickup(pickup: Pickup, vehicle: Vehicle) -> AssignedPickup:
    return AssignedPickup.from_entity(
        pickup,
        lead_id=vehicle.lead_id,
        subject=vehicle.lead,
        phone=vehicle.lead.phone,
        second_phone=vehicle.lead.second_phone,
        hold_reason=vehicle.hold_reason,
        reported_collector_name=vehicle.reported_collector_name,
    )


def build_pickup_section(context: SectionContext) -> Section[AssignedPickup]:
    """Return the open pickups, read through their tasks, whose partial index excludes the agent's history."""
    user = context.user
    return Section(
        statement=select(Task.id, Task.due_at, Pickup, Vehicle)
        .join_from(Task, Task.pickup)
        .join_from(Task, Task.vehicle)
        .options(joinedload(Pickup.locality), joinedload(Vehicle.lead)),
        filters=[Task.assignee_id == user.id, UNFINISHED_TASK_FILTER, build_pickup_task_filter(user.role)],
        sort_column=Task.due_at,
        build_item=lambda row: build_assigned_pickup(row.Pickup, row.Vehicle),
        preview_order=[Task.status != TaskStatus.IN_PROGRESS],
    )


def build_follow_up_section(context: SectionContext) -> Section[DueFollowUp]:
    return Section(
        statement=select(*LEAD_SUMMARY_COLUMNS, Lead.phone),
        filters=[build_due_follow_up_filter(context)],
        sort_column=Lead.next_follow_up_at,
        build_item=DueFollowUp.model_validate,
        preview_limit=4,
    )


def get_vehicle_queue(role: Role) -> VehicleQueue:
    if role in MANAGEMENT_ROLES:
        return VehicleQueue.ATTENTION
    return VehicleQueue.UNBOOKED if role == Role.TELECALLER else VehicleQueue.WAITING


def build_vehicle_filter(user: User, now: datetime) -> ColumnElement[bool]:
    can_advance = and_(UNCANCELLED_VEHICLE_FILTER, ~HELD_VEHICLE_FILTER)
    # A vehicle whose pickup failed appears as a rebooking task instead.
    is_unbooked = and_(
        Vehicle.stage == Stage.PICKUP_SCHEDULED, can_advance, ~Vehicle.is_drop_off, ~Vehicle.pickups.any()
    )
    is_responsible = or_(Vehicle.creator_id == user.id, Vehicle.lead.has(Lead.owner_id == user.id))
    match get_vehicle_queue(user.role):
        case VehicleQueue.ATTENTION:
            can_owner_book = Vehicle.lead.has(Lead.owner.has(CAN_LOG_IN_FILTER & User.role.in_(SALES_ROLES)))
            must_book = is_unbooked & (is_responsible | ~can_owner_book)
            return IN_PROCESS_VEHICLE_FILTER & (build_overdue_filter(now) | must_book)
        case VehicleQueue.UNBOOKED:
            return is_unbooked & is_responsible
        case VehicleQueue.WAITING:
            stages = [
                stage
                for stage, next_stage in NEXT_STAGES.items()
                if user.role in STAGE_DEFINITIONS[next_stage].roles
            ]
            is_waiting = build_enum_filter(Vehicle.stage, stages)
            if user.role == Role.YARD:
                is_waiting |= build_enum_filter(Vehicle.stage, [Stage.PICKUP_SCHEDULED]) & Vehicle.is_drop_off
            return can_advance & is_waiting


def build_vehicle_section(context: SectionContext) -> Section[VehicleSummary]:
    return Section(
        statement=select_vehicle_summaries(context.now),
        filters=[build_vehicle_filter(context.user, context.now)],
        sort_column=Vehicle.stage_entered_at,
        build_item=lambda row: build_vehicle_summary(row, context.user),
    )


def build_task_section(context: SectionContext) -> Section[TaskSummary]:
    """Return the user's due tasks, except those that the pickup and follow-up sections represent."""
    return Section(
        statement=select_task_summaries(context.user),
        filters=[
            Task.assignee_id == context.user.id,
            UNFINISHED_TASK_FILTER,
            Task.due_at < context.day_end,
            ~build_pickup_task_filter(context.user.role),
            ~Task.lead.has(and_(Task.kind == TaskKind.FOLLOW_UP, build_due_follow_up_filter(context))),
        ],
        sort_column=Task.due_at,
        build_item=lambda row: build_task_summary(row, context.user),
        preview_limit=5,
    )


def build_team_task_section(context: SectionContext) -> Section[TaskSummary]:
    inactive_user_ids = select(User.id).where(~User.active).correlate(None)
    return Section(
        statement=select_task_summaries(context.user),
        filters=[
            Task.assignee_id != context.user.id,
            UNFINISHED_TASK_FILTER,
            or_(Task.due_at < context.now, Task.assignee_id.in_(inactive_user_ids)),
        ],
        sort_column=Task.due_at,
        build_item=lambda row: build_task_summary(row, context.user),
    )


def build_unread_mention(comment: Comment) -> UnreadMention:
    return UnreadMention.from_entity(comment, segments=split_segments(comment))


def build_mention_section(context: SectionContext) -> Section[UnreadMention]:
    return Section(
        statement=select(Mention.id, Mention.created_at, Comment)
        .join_from(Mention, Comment)
        .options(joinedload(Comment.user), joinedload(Comment.task)),
        filters=[Mention.user_id == context.user.id, Mention.read_at.is_(None)],
        sort_column=Mention.created_at,
        build_item=lambda row: build_unread_mention(row.Comment),
        descending=True,
    )
