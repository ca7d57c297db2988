"""Appends a record to a locked vehicle, and updates the columns that derive from its records."""

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import violates_constraint
from scrapline.core.errors import ConflictError, ErrorCode
from scrapline.models import (
    OrderRecord,
    StageRecord,
    StageRecordKind,
    Vehicle,
)
from scrapline.realtime.events import ALL_USERS, VehicleStageEvent, publish_event
from scrapline.vehicles.derived_columns import update_derived_columns
from scrapline.vehicles.evidence import get_effective_evidence
from scrapline.vehicles.requirements import validate_evidence
from scrapline.vehicles.schemas import EvidenceInput
from scrapline.vehicles.stage_schemas import StageField


def read_evidence_columns(evidence_input: EvidenceInput) -> dict[str, object]:
    """Return the `StageRecord` columns that advances and corrections fill in the same way."""
    return {
        "id": evidence_input.id,
        "media_ids": list(dict.fromkeys(evidence_input.media_ids)),
        **{field.attribute_name: getattr(evidence_input, field.attribute_name) for field in StageField},
    }


async def save_records(session: AsyncSession, vehicle: Vehicle) -> None:
    """Store the vehicle's new records. Raise ConflictError if another vehicle has a certificate number."""
    update_derived_columns(vehicle)
    deposit_key, scrapping_key = vehicle.certificate_key, vehicle.scrapping_certificate_key
    try:
        await session.flush()
    except IntegrityError as error:
        if violates_constraint(error, "uq_vehicles_certificate_key"):
            message = f"certificate_key={deposit_key} belongs to another vehicle"
            raise ConflictError(ErrorCode.CERTIFICATE_IN_USE, message) from error
        if violates_constraint(error, "uq_vehicles_scrapping_certificate_key"):
            message = f"scrapping_certificate_key={scrapping_key} belongs to another vehicle"
            raise ConflictError(ErrorCode.SCRAPPING_CERTIFICATE_IN_USE, message) from error
        raise
    await publish_event(session, VehicleStageEvent(vehicle_id=vehicle.id), ALL_USERS)


async def append_stage_record(session: AsyncSession, vehicle: Vehicle, record: StageRecord) -> None:
    if record.kind != StageRecordKind.ROLLBACK:
        validate_evidence(get_effective_evidence([*vehicle.stage_records, record])[record.stage], vehicle)
    vehicle.stage_records.append(record)
    await save_records(session, vehicle)


async def append_order_record(session: AsyncSession, vehicle: Vehicle, record: OrderRecord) -> None:
    vehicle.order_records.append(record)
    await save_records(session, vehicle)
