"""The one definition of the records that a vehicle's file lacks at its stage."""

from scrapline.leads.papers import list_problems
from scrapline.models import (
    CertificateKind,
    Media,
    MediaCategory,
    MediaKind,
    MissingRecord,
    OrderRecord,
    OrderRecordKind,
    RegisterCheck,
    Stage,
    Vehicle,
)
from scrapline.vehicles.evidence import Evidence, merge_field_values
from scrapline.vehicles.stage_schemas import StageField

PROBLEM_RECORDS = {
    RegisterCheck.LOAN: MissingRecord.LOAN_PROBLEM,
    RegisterCheck.DUES: MissingRecord.DUES_PROBLEM,
    RegisterCheck.THEFT_RECORD: MissingRecord.THEFT_RECORD_PROBLEM,
    RegisterCheck.BLACKLIST: MissingRecord.BLACKLIST_PROBLEM,
}
# A record is expected from its stage onward.
DUE_STAGES = {
    MissingRecord.DEPOSIT_NUMBER: Stage.DISMANTLED,
    MissingRecord.DEPOSIT_COPY: Stage.CERTIFICATE_ISSUED,
    MissingRecord.SCRAPPING_NUMBER: Stage.CERTIFICATE_ISSUED,
    MissingRecord.SCRAPPING_COPY: Stage.CERTIFICATE_ISSUED,
    MissingRecord.CHASSIS_NUMBER: Stage.DOCUMENTS_VERIFIED,
    MissingRecord.CUTOUT_PHOTO: Stage.DISMANTLED,
}


def find_certificate_record(vehicle: Vehicle, kind: CertificateKind) -> OrderRecord | None:
    """Return the record that holds the issue date and the copy now in effect."""
    return next(
        (record for record in reversed(vehicle.order_records) if record.certificate_kind == kind), None
    )


def find_certificate_copy(vehicle: Vehicle, kind: CertificateKind) -> Media | None:
    record = find_certificate_record(vehicle, kind)
    return next((media for media in vehicle.media if record and media.id == record.copy_media_id), None)


def has_cutout_photo(vehicle: Vehicle, dismantling: Evidence | None) -> bool:
    return dismantling is not None and any(
        media.category == MediaCategory.CHASSIS_CUTOUT and media.kind == MediaKind.PHOTO
        for media in vehicle.media
        if media.id in dismantling.media_ids
    )


def list_absent_records(vehicle: Vehicle, evidence_by_stage: dict[Stage, Evidence]) -> list[MissingRecord]:
    """Return the expected records that `vehicle` lacks, including the waived ones."""
    if vehicle.is_cancelled:
        return []
    values = merge_field_values(vehicle, evidence_by_stage)
    is_present = {
        MissingRecord.DEPOSIT_NUMBER: StageField.CERTIFICATE_NO in values,
        MissingRecord.DEPOSIT_COPY: find_certificate_copy(vehicle, CertificateKind.DEPOSIT) is not None,
        MissingRecord.SCRAPPING_NUMBER: StageField.SCRAPPING_CERTIFICATE_NO in values,
        MissingRecord.SCRAPPING_COPY: find_certificate_copy(vehicle, CertificateKind.SCRAPPING) is not None,
        # A vehicle that was never registered has its chassis number in place of a registration.
        MissingRecord.CHASSIS_NUMBER: StageField.CHASSIS_NO in values or vehicle.lead.is_unregistered,
        MissingRecord.CUTOUT_PHOTO: has_cutout_photo(vehicle, evidence_by_stage.get(Stage.DISMANTLED)),
    }
    return [
        *(
            record
            for record, stage in DUE_STAGES.items()
            if stage in evidence_by_stage and not is_present[record]
        ),
        *(PROBLEM_RECORDS[check] for check in list_problems(vehicle.lead.papers)),
    ]


def get_active_waivers(vehicle: Vehicle) -> dict[MissingRecord, OrderRecord]:
    """Return the waivers in effect. The waiver of a problem ends when the result of its check changes."""
    waivers: dict[MissingRecord, OrderRecord] = {}
    for record in vehicle.order_records:
        if record.missing_record and record.kind == OrderRecordKind.WAIVER:
            waivers[record.missing_record] = record
        elif record.missing_record and record.kind == OrderRecordKind.WAIVER_WITHDRAWAL:
            waivers.pop(record.missing_record, None)
        elif record.kind == OrderRecordKind.PAPERS_CHANGE:
            changed_fields = {change["field"] for change in record.paper_changes}
            for check, problem_record in PROBLEM_RECORDS.items():
                if check in changed_fields:
                    waivers.pop(problem_record, None)
    return waivers


def list_missing_records(vehicle: Vehicle, evidence_by_stage: dict[Stage, Evidence]) -> list[MissingRecord]:
    """Return the value of `Vehicle.missing_records`: the absent records that are not waived."""
    waivers = get_active_waivers(vehicle)
    return [record for record in list_absent_records(vehicle, evidence_by_stage) if record not in waivers]
