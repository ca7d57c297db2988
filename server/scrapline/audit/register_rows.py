"""Selects the vehicles of the register, one row each."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import cast
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.audit.formatting import format_status, format_term
from scrapline.audit.schemas import RegisterDate, RegisterQuery
from scrapline.core.schemas import PAISE_PER_RUPEE
from scrapline.leads.queries import LEAD_SUBJECT_COLUMNS
from scrapline.models import StageRecord, Vehicle
from scrapline.reports.periods import get_period_boundaries, validate_range_length
from scrapline.vehicles.evidence import get_effective_evidence, merge_field_values
from scrapline.vehicles.stage_schemas import StageField
from scrapline.vehicles.stages import PREVIOUS_STAGES

# Bounds the memory in use, and the time for which one batch blocks the event loop.
BATCH_SIZE = 50

TIME_COLUMNS = {
    RegisterDate.ORDER_CREATED: Vehicle.created_at,
    RegisterDate.RECEIVED_AT_YARD: Vehicle.yard_received_at,
    RegisterDate.CERTIFICATE_ISSUED: Vehicle.certified_at,
}

WEIGHT_HEADING = "Weight (kg)"
PRICE_HEADING = "Agreed price (₹)"
PAID_HEADING = "Paid (₹)"
IDENTIFIER_FIELDS = [
    field
    for field in StageField
    if field not in (StageField.WEIGHT_KG, StageField.YARD_POSITION, StageField.CUTOUT_LOCATION)
]
HEADINGS = [
    "Registration",
    "Customer",
    "Make",
    "Model",
    "Year",
    "Fuel",
    "Status",
    WEIGHT_HEADING,
    *map(format_term, IDENTIFIER_FIELDS),
    "Order created",
    *map(format_term, PREVIOUS_STAGES),
    "Order cancelled",
    PRICE_HEADING,
    PAID_HEADING,
]

RegisterRow = list[str | float | date | None]


def build_row(vehicle: Vehicle, records: list[StageRecord], timezone: ZoneInfo) -> RegisterRow:
    """Return the vehicle's cells in the order of HEADINGS."""
    evidence_by_stage = get_effective_evidence(records)
    lead, values = vehicle.lead, merge_field_values(vehicle, evidence_by_stage)
    stage_times = {
        stage: evidence.advance_record.occurred_at for stage, evidence in evidence_by_stage.items()
    }
    times = [vehicle.created_at, *map(stage_times.get, PREVIOUS_STAGES), vehicle.cancelled_at]
    amounts_paise = [vehicle.agreed_price_paise, vehicle.paid_paise]
    return [
        f"Never registered (chassis {lead.registration_number})"
        if lead.is_unregistered
        else lead.registration_number,
        lead.customer_name,
        lead.make,
        lead.model,
        lead.year,
        lead.fuel and format_term(lead.fuel),
        format_status(vehicle),
        values.get(StageField.WEIGHT_KG),
        *(values.get(field) for field in IDENTIFIER_FIELDS),
        *(time and time.astimezone(timezone).date() for time in times),
        *(None if amount is None else amount / PAISE_PER_RUPEE for amount in amounts_paise),
    ]


async def load_stage_records(
    session: AsyncSession, vehicles: Sequence[Vehicle]
) -> dict[UUID, list[StageRecord]]:
    """Return the columns that `get_effective_evidence` reads. Entities take several times as long to load."""
    rows = await session.execute(
        select(
            StageRecord.vehicle_id,
            StageRecord.kind,
            StageRecord.stage,
            StageRecord.occurred_at,
            StageRecord.checklist,
            StageRecord.media_ids,
            StageRecord.superseded_media_ids,
            *(getattr(StageRecord, field.attribute_name) for field in StageField),
        )
        .where(StageRecord.vehicle_id.in_([vehicle.id for vehicle in vehicles]))
        .order_by(StageRecord.sequence_number)
    )
    records_by_vehicle_id = defaultdict(list)
    for row in rows:
        records_by_vehicle_id[row.vehicle_id].append(cast(StageRecord, row))
    return records_by_vehicle_id


async def list_register_rows(
    session: AsyncSession, query: RegisterQuery, timezone: ZoneInfo
) -> list[RegisterRow]:
    validate_range_length(query)
    start_time, end_time = get_period_boundaries([query], timezone)
    time_column = TIME_COLUMNS[query.date_field]
    vehicles = await session.stream_scalars(
        select(Vehicle)
        .where(time_column >= start_time, time_column < end_time)
        .options(joinedload(Vehicle.lead).load_only(*LEAD_SUBJECT_COLUMNS))
        .order_by(time_column, Vehicle.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    rows = []
    async for batch in vehicles.partitions():
        records_by_vehicle_id = await load_stage_records(session, batch)
        rows += [build_row(vehicle, records_by_vehicle_id[vehicle.id], timezone) for vehicle in batch]
    return rows
