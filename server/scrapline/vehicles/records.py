"""Appends a stage record and updates the vehicle columns that derive from the records."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import MediaCategory, MediaKind, Stage, StageRecord, StageRecordKind, Vehicle
from scrapline.realtime.events import ALL_USERS, VehicleStageEvent, publish_event
from scrapline.vehicles.certificate_keys import flush_certificate_keys
from scrapline.vehicles.evidence import Evidence, get_effective_evidence
from scrapline.vehicles.requirements import validate_evidence
from scrapline.vehicles.schemas import EvidenceInput
from scrapline.vehicles.stage_schemas import StageField


def read_evidence_columns(evidence_input: EvidenceInput) -> dict[str, object]:
    """Return the `StageRecord` columns that advances and corrections fill in the same way."""
    return {
        "id": evidence_input.id,
        "checklist": evidence_input.checklist,
        "media_ids": list(dict.fromkeys(evidence_input.media_ids)),
        **{field.attribute_name: getattr(evidence_input, field.attribute_name) for field in StageField},
    }


def find_cover_media_id(vehicle: Vehicle, collection: Evidence) -> UUID:
    vehicle_photo_ids = {
        media.id
        for media in vehicle.media
        if media.category == MediaCategory.VEHICLE and media.kind == MediaKind.PHOTO
    }
    return next(media_id for media_id in collection.media_ids if media_id in vehicle_photo_ids)


def get_advance_time_and_user_id(evidence: Evidence | None) -> tuple[datetime | None, UUID | None]:
    if evidence is None:
        return None, None
    return evidence.advance_record.occurred_at, evidence.advance_record.user.id


def update_metric_columns(vehicle: Vehicle, evidence_by_stage: dict[Stage, Evidence]) -> None:
    collection = evidence_by_stage.get(Stage.COLLECTED)
    receipt = evidence_by_stage.get(Stage.RECEIVED_AT_YARD)
    certification = evidence_by_stage.get(Stage.CERTIFICATE_ISSUED)
    closure = evidence_by_stage.get(Stage.CLOSED)
    vehicle.collected_at, _ = get_advance_time_and_user_id(collection)
    vehicle.yard_received_at, vehicle.yard_receiver_id = get_advance_time_and_user_id(receipt)
    vehicle.weight_kg = float(receipt.values[StageField.WEIGHT_KG]) if receipt else None
    vehicle.certified_at, vehicle.certifier_id = get_advance_time_and_user_id(certification)
    vehicle.closed_at, vehicle.closer_id = get_advance_time_and_user_id(closure)


async def append_stage_record(session: AsyncSession, vehicle: Vehicle, record: StageRecord) -> None:
    evidence_by_stage = get_effective_evidence([*vehicle.stage_records, record])
    if record.kind != StageRecordKind.ROLLBACK:
        validate_evidence(evidence_by_stage[record.stage], vehicle.media)

    vehicle.stage_records.append(record)
    if record.kind != StageRecordKind.CORRECTION:
        vehicle.stage = record.stage
        vehicle.stage_entered_at = record.occurred_at
    collection = evidence_by_stage.get(Stage.COLLECTED)
    vehicle.cover_media_id = find_cover_media_id(vehicle, collection) if collection else None
    update_metric_columns(vehicle, evidence_by_stage)
    await flush_certificate_keys(session, vehicle, evidence_by_stage.get(Stage.CERTIFICATE_ISSUED))
    publish_event(session, VehicleStageEvent(vehicle_id=vehicle.id), ALL_USERS)
