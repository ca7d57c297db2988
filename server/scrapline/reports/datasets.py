"""The rows that metrics aggregate.

Every dataset has `occurred_at` and `user_id`, and has `source` and `stage` where those have a meaning.
Related tables are outer-joined on a unique key, so PostgreSQL omits each join that a query does not read.
"""

from sqlalchemy import Double, Subquery, and_, exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from scrapline.models import Interaction, Lead, Pickup, Stage, StageRecord, StageRecordKind, Task, Vehicle
from scrapline.vehicles.stages import PREVIOUS_STAGES

SECONDS_PER_DAY = 86_400


def build_effective_advances(stage: Stage) -> Subquery:
    """SQL form of `get_effective_evidence`: each vehicle's advance to `stage` that no rollback undid."""
    rollback = aliased(StageRecord)
    is_rolled_back = exists().where(
        rollback.kind == StageRecordKind.ROLLBACK,
        rollback.stage == PREVIOUS_STAGES[stage],
        rollback.vehicle_id == StageRecord.vehicle_id,
        rollback.sequence_number > StageRecord.sequence_number,
    )
    return (
        select(
            StageRecord.occurred_at,
            StageRecord.user_id,
            Lead.source,
            Vehicle.stage,
            StageRecord.vehicle_id,
            StageRecord.sequence_number,
            StageRecord.weight_kg,
        )
        .outerjoin_from(StageRecord, Vehicle)
        .outerjoin(Vehicle.lead)
        .where(StageRecord.kind == StageRecordKind.ADVANCE, StageRecord.stage == stage, ~is_rolled_back)
        .subquery()
    )


def build_yard_receipts() -> Subquery:
    receipts = build_effective_advances(Stage.RECEIVED_AT_YARD)
    latest_corrections = (
        select(StageRecord.vehicle_id, StageRecord.sequence_number, StageRecord.weight_kg)
        .where(
            StageRecord.kind == StageRecordKind.CORRECTION,
            StageRecord.stage == Stage.RECEIVED_AT_YARD,
            StageRecord.weight_kg.is_not(None),
        )
        .ext(distinct_on(StageRecord.vehicle_id))
        .order_by(StageRecord.vehicle_id, StageRecord.sequence_number.desc())
        .subquery()
    )
    corrects_receipt = and_(
        latest_corrections.c.vehicle_id == receipts.c.vehicle_id,
        latest_corrections.c.sequence_number > receipts.c.sequence_number,
    )
    weight_kg = func.coalesce(latest_corrections.c.weight_kg, receipts.c.weight_kg)
    return (
        select(receipts, weight_kg.label("effective_weight_kg"))
        .outerjoin_from(receipts, latest_corrections, corrects_receipt)
        .subquery()
    )


def build_certifications() -> Subquery:
    certifications = build_effective_advances(Stage.CERTIFICATE_ISSUED)
    # A certified vehicle's latest collection is in effect, because a rollback is followed by a new advance.
    collected_at = (
        select(func.max(StageRecord.occurred_at))
        .where(
            StageRecord.kind == StageRecordKind.ADVANCE,
            StageRecord.stage == Stage.COLLECTED,
            StageRecord.vehicle_id == certifications.c.vehicle_id,
        )
        .scalar_subquery()
    )
    seconds = func.date_part("epoch", certifications.c.occurred_at - collected_at, type_=Double)
    return select(certifications, (seconds / SECONDS_PER_DAY).label("days_since_collection")).subquery()


ADDED_LEADS = select(
    Lead.created_at.label("occurred_at"), Lead.owner_id.label("user_id"), Lead.source
).subquery()

RESOLVED_LEADS = select(
    Lead.resolved_at.label("occurred_at"),
    Lead.owner_id.label("user_id"),
    Lead.source,
    # A join would read `leads.id` even when omitted, which prevents an index-only scan.
    select(Vehicle.stage).where(Vehicle.lead_id == Lead.id).label("stage"),
    Lead.status,
).subquery()

# Converting a lead creates its vehicle, so the vehicle records who converted and when.
CONVERSIONS = select(Vehicle.created_at.label("occurred_at"), Vehicle.creator_id.label("user_id")).subquery()

INTERACTIONS = (
    select(Interaction.occurred_at, Interaction.user_id, Lead.source)
    .outerjoin_from(Interaction, Lead)
    .subquery()
)

FINISHED_PICKUPS = (
    select(
        Pickup.finished_at.label("occurred_at"),
        Pickup.agent_id.label("user_id"),
        Lead.source,
        Vehicle.stage,
        Pickup.status,
    )
    .outerjoin_from(Pickup, Vehicle)
    .outerjoin(Vehicle.lead)
    .subquery()
)

ADVANCES = (
    select(StageRecord.occurred_at, StageRecord.user_id, Lead.source, StageRecord.stage)
    .outerjoin_from(StageRecord, Vehicle)
    .outerjoin(Vehicle.lead)
    # Listing every stage lets the range use the index on (kind, stage, occurred_at).
    .where(StageRecord.kind == StageRecordKind.ADVANCE, StageRecord.stage.in_(list(Stage)))
    .subquery()
)

DUE_TASKS = select(
    Task.due_at.label("occurred_at"), Task.assignee_id.label("user_id"), Task.status, Task.done_at
).subquery()

CERTIFICATIONS = build_certifications()
CLOSURES = build_effective_advances(Stage.CLOSED)
YARD_RECEIPTS = build_yard_receipts()
