"""Rows at exact local times, without the evidence and side effects that metrics do not read."""

from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from scrapline.models import (
    Department,
    LeadStatus,
    Pickup,
    PickupSlot,
    PickupStatus,
    Stage,
    StageRecord,
    StageRecordKind,
    Task,
    TaskKind,
    TaskStatus,
)
from scrapline.vehicles.derived_columns import update_metric_columns
from scrapline.vehicles.evidence import get_effective_evidence
from tests.factories.leads import create_lead
from tests.factories.persistence import save_entity
from tests.factories.pickups import get_locality
from tests.factories.users import create_user
from tests.times import parse_local_time

JUNE = {"startDate": "2026-06-01", "endDate": "2026-06-30"}
JULY = {"startDate": "2026-07-01", "endDate": "2026-07-31"}


def build_report_definition(**overrides):
    return {"metrics": ["leads_added"], "groupBy": "source", **JUNE} | overrides


def build_named_report(**overrides):
    return build_report_definition(name="Leads by source") | overrides


def build_saved_report_create(**overrides):
    return build_named_report(id=str(uuid4())) | overrides


async def create_department_user(session, department_name, **overrides):
    department = await save_entity(session, Department(name=department_name))
    return await create_user(session, department_id=department.id, **overrides)


async def create_resolved_leads(session, local_time, *, converted_count=0, lost_count=0, **overrides):
    """Create leads that were added in January and resolved at `local_time`."""
    fields = {
        "registration_number": "AB12CD3456",
        "created_at": parse_local_time("2026-01-05 10:00"),
        "resolved_at": parse_local_time(local_time),
    }
    statuses = [LeadStatus.CONVERTED] * converted_count + [LeadStatus.LOST] * lost_count
    return [await create_lead(session, status=status, **fields | overrides) for status in statuses]


async def create_stage_record(session, vehicle, stage, local_time, **overrides):
    occurred_at = parse_local_time(local_time)
    defaults = {
        "vehicle_id": vehicle.id,
        "kind": StageRecordKind.ADVANCE,
        "stage": stage,
        "user_id": vehicle.creator_id,
        "weight_kg": 640 if stage == Stage.RECEIVED_AT_YARD else None,
        "note": "Test record",
        "occurred_at": occurred_at,
        "received_at": occurred_at,
    }
    session.add(StageRecord(**defaults | overrides))
    records = await session.scalars(
        select(StageRecord)
        .where(StageRecord.vehicle_id == vehicle.id)
        .options(joinedload(StageRecord.user))
        .order_by(StageRecord.sequence_number)
    )
    update_metric_columns(vehicle, get_effective_evidence(records))
    await save_entity(session, vehicle)


async def create_finished_pickup(session, vehicle, status, local_time, *, agent):
    pickup = Pickup(
        vehicle_id=vehicle.id,
        agent_id=agent.id,
        scheduled_at=parse_local_time("2026-05-30 09:00"),
        slot=PickupSlot.MORNING,
        street="45 Station Road",
        locality=await get_locality(session),
        status=status,
        failure_reason="Customer not at home" if status == PickupStatus.FAILED else None,
        finished_at=parse_local_time(local_time),
        created_at=vehicle.created_at,
    )
    return await save_entity(session, pickup)


async def create_due_task(session, assignee, due_time, *, done_time=None, status=TaskStatus.OPEN):
    task = Task(
        kind=TaskKind.MANUAL,
        title="Check the weighbridge",
        assignee_id=assignee.id,
        creator_id=assignee.id,
        due_at=parse_local_time(due_time),
        status=TaskStatus.DONE if done_time else status,
        done_at=done_time and parse_local_time(done_time),
        created_at=parse_local_time("2026-01-05 10:00"),
    )
    return await save_entity(session, task)
