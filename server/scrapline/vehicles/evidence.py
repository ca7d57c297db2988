"""Derives the evidence in effect for each stage from a vehicle's append-only records."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from scrapline.models import Stage, StageRecord, StageRecordKind, Vehicle
from scrapline.vehicles.stage_schemas import StageField
from scrapline.vehicles.stages import NEXT_STAGES

FieldValues = dict[StageField, str | float]


def read_field_values(record: StageRecord) -> FieldValues:
    values = {stage_field: getattr(record, stage_field.attribute_name) for stage_field in StageField}
    return {stage_field: value for stage_field, value in values.items() if value is not None}


@dataclass
class Evidence:
    """An advance record with its corrections applied."""

    advance_record: StageRecord
    values: FieldValues = field(default_factory=dict)
    checklist: dict[str, str] = field(default_factory=dict)
    media_ids: list[UUID] = field(default_factory=list)
    is_corrected: bool = False

    def apply_record(self, record: StageRecord) -> None:
        # In a correction, NULL keeps a value and an empty string clears it.
        merged_values = self.values | read_field_values(record)
        self.values = {stage_field: value for stage_field, value in merged_values.items() if value != ""}
        self.checklist = record.checklist or self.checklist
        merged_ids = dict.fromkeys([*self.media_ids, *record.media_ids])
        self.media_ids = [media_id for media_id in merged_ids if media_id not in record.superseded_media_ids]
        self.is_corrected = record.kind == StageRecordKind.CORRECTION


def get_effective_evidence(records: Iterable[StageRecord]) -> dict[Stage, Evidence]:
    """Return each stage's evidence after corrections and rollbacks. `records` must be in sequence order."""
    evidence_by_stage: dict[Stage, Evidence] = {}
    for record in records:
        if record.kind == StageRecordKind.ROLLBACK:
            del evidence_by_stage[NEXT_STAGES[record.stage]]
            continue
        if record.kind == StageRecordKind.ADVANCE:
            evidence_by_stage[record.stage] = Evidence(record)
        evidence_by_stage[record.stage].apply_record(record)
    return evidence_by_stage


def merge_field_values(vehicle: Vehicle, evidence_by_stage: dict[Stage, Evidence]) -> FieldValues:
    """Return the values of all stages. An early Certificate of Deposit number applies until its stage."""
    values: FieldValues = {}
    if vehicle.deposit_certificate_no:
        values[StageField.CERTIFICATE_NO] = vehicle.deposit_certificate_no
    for evidence in evidence_by_stage.values():
        values |= evidence.values
    # The vehicle may have been moved since it was received.
    values.pop(StageField.YARD_POSITION, None)
    if vehicle.yard_position:
        values[StageField.YARD_POSITION] = vehicle.yard_position
    return values


def get_effective_values(vehicle: Vehicle) -> FieldValues:
    return merge_field_values(vehicle, get_effective_evidence(vehicle.stage_records))
