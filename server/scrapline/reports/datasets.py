"""The rows that metrics aggregate.

Every dataset has `occurred_at` and `user_id`, and `source`, `category` and `stage` where those apply.
Related tables are outer-joined on a unique key, so PostgreSQL omits each join that a query does not read.
A dataset whose rows `records.py` lists also has `id`, and one of `lead_id`, `vehicle_id` and `task_id`.
"""

from sqlalchemy import Double, func, or_, select, union_all

from scrapline.models import (
    UNCANCELLED_VEHICLE_FILTER,
    UNVOIDED_ENTRY_FILTER,
    Interaction,
    Lead,
    MaterialEntry,
    MaterialEntryKind,
    MaterialWeight,
    Payment,
    Pickup,
    StageRecord,
    StageRecordKind,
    Task,
    TaskChange,
    TaskStatus,
    Vehicle,
    build_enum_filter,
)

SECONDS_PER_DAY = 86_400
VEHICLE_KEYS = (Vehicle.id, Vehicle.id.label("vehicle_id"))

ADDED_LEADS = select(
    Lead.id,
    Lead.id.label("lead_id"),
    Lead.created_at.label("occurred_at"),
    Lead.owner_id.label("user_id"),
    Lead.source,
    Lead.category,
).subquery()

RESOLVED_LEADS = (
    select(
        Lead.id,
        Lead.id.label("lead_id"),
        Lead.resolved_at.label("occurred_at"),
        func.coalesce(Lead.resolving_owner_id, Lead.owner_id).label("user_id"),
        Lead.source,
        Lead.category,
        # A join would read `leads.id` even when omitted, which prevents an index-only scan.
        select(Vehicle.stage).where(Vehicle.lead_id == Lead.id, UNCANCELLED_VEHICLE_FILTER).label("stage"),
        Lead.status,
        Lead.lost_reason,
    )
    .where(~Lead.is_imported_as_lost)
    .subquery()
)

# Converting a lead creates its vehicle, so the vehicle records who converted and when.
CONVERSIONS = (
    select(*VEHICLE_KEYS, Vehicle.created_at.label("occurred_at"), Vehicle.creator_id.label("user_id"))
    .where(UNCANCELLED_VEHICLE_FILTER)
    .subquery()
)

INTERACTIONS = (
    select(
        Interaction.id,
        Interaction.lead_id,
        Interaction.occurred_at,
        Interaction.user_id,
        Interaction.type,
        Interaction.outcome,
        Lead.source,
        Lead.category,
    )
    .outerjoin_from(Interaction, Lead)
    .where(Interaction.user_id.is_not(None))
    .subquery()
)

FINISHED_PICKUPS = (
    select(
        Pickup.finished_at.label("occurred_at"),
        Pickup.agent_id.label("user_id"),
        Lead.source,
        Lead.category,
        Vehicle.stage,
        Pickup.status,
    )
    .outerjoin_from(Pickup, Vehicle)
    .outerjoin(Vehicle.lead)
    .subquery()
)

ADVANCES = (
    select(
        StageRecord.id,
        StageRecord.vehicle_id,
        StageRecord.occurred_at,
        StageRecord.user_id,
        Lead.source,
        Lead.category,
        StageRecord.stage,
    )
    .outerjoin_from(StageRecord, Vehicle)
    .outerjoin(Vehicle.lead)
    .where(build_enum_filter(StageRecord.kind, [StageRecordKind.ADVANCE]))
    .subquery()
)

# A passed due time keeps its assignee and its result after a reassignment, a new due time or a reopening.
DUE_TASKS = union_all(
    select(
        Task.id,
        Task.id.label("task_id"),
        Task.due_at.label("occurred_at"),
        Task.assignee_id.label("user_id"),
        Task.done_at,
    ).where(
        Task.status != TaskStatus.CANCELLED,
        or_(Task.reassigned_at.is_(None), Task.reassigned_at <= Task.due_at),
    ),
    select(
        TaskChange.id,
        TaskChange.task_id,
        TaskChange.passed_due_at,
        TaskChange.previous_assignee_id,
        func.coalesce(TaskChange.previous_done_at, Task.done_at),
    )
    .join_from(TaskChange, Task)
    .where(
        TaskChange.passed_due_at.is_not(None),
        or_(TaskChange.previous_done_at.is_not(None), Task.status != TaskStatus.CANCELLED),
    ),
).subquery()

YARD_RECEIPTS = (
    select(
        *VEHICLE_KEYS,
        Vehicle.yard_received_at.label("occurred_at"),
        Vehicle.yard_receiver_id.label("user_id"),
        Lead.source,
        Lead.category,
        Vehicle.stage,
        Vehicle.weight_kg,
        Vehicle.agreed_price_paise,
    )
    .outerjoin_from(Vehicle, Lead)
    # A cancelled vehicle leaves the yard, and a second order would count its weight again.
    .where(UNCANCELLED_VEHICLE_FILTER)
    .subquery()
)

# The recovery of a batch has no vehicle, and therefore no category.
RECOVERED_WEIGHTS = (
    select(
        MaterialEntry.occurred_at,
        MaterialEntry.recorder_id.label("user_id"),
        Lead.category,
        MaterialWeight.material,
        MaterialWeight.weight_grams,
    )
    .join_from(MaterialEntry, MaterialWeight)
    .outerjoin_from(MaterialEntry, Vehicle)
    .outerjoin(Vehicle.lead)
    .where(MaterialEntry.kind == MaterialEntryKind.RECOVERY, UNVOIDED_ENTRY_FILTER)
    .subquery()
)

SECONDS_TO_CERTIFICATE = func.date_part("epoch", Vehicle.certified_at - Vehicle.collected_at, type_=Double)

CERTIFICATIONS = (
    select(
        *VEHICLE_KEYS,
        Vehicle.certified_at.label("occurred_at"),
        Vehicle.certifier_id.label("user_id"),
        Lead.source,
        Lead.category,
        (SECONDS_TO_CERTIFICATE / SECONDS_PER_DAY).label("days_since_collection"),
    )
    .outerjoin_from(Vehicle, Lead)
    .subquery()
)

CLOSURES = (
    select(
        *VEHICLE_KEYS,
        Vehicle.closed_at.label("occurred_at"),
        Vehicle.closer_id.label("user_id"),
        Lead.source,
        Lead.category,
    )
    .outerjoin_from(Vehicle, Lead)
    .subquery()
)

PAYMENTS = (
    select(
        Payment.id,
        Payment.vehicle_id,
        Payment.paid_at.label("occurred_at"),
        Payment.recorder_id.label("user_id"),
        Lead.source,
        Lead.category,
        Vehicle.stage,
        Payment.amount_paise,
    )
    .outerjoin_from(Payment, Vehicle)
    .outerjoin(Vehicle.lead)
    .where(Payment.voided_at.is_(None))
    .subquery()
)
