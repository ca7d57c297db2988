from collections.abc import Collection

from scrapline.auth.access import AUDIT_ROLES, PAPER_EDITOR_ROLES
from scrapline.leads.papers import build_visible_papers
from scrapline.media.service import build_media_detail
from scrapline.models import CertificateKind, OrderRecord, OrderRecordKind, Role, Stage, User, Vehicle
from scrapline.vehicles.access import FILE_CORRECTION_ROLES, is_current_agent
from scrapline.vehicles.evidence import Evidence, FieldValues, merge_field_values
from scrapline.vehicles.file_schemas import CertificateDetail, VehicleFile
from scrapline.vehicles.missing_records import (
    find_certificate_copy,
    find_certificate_record,
    get_active_waivers,
    list_absent_records,
)
from scrapline.vehicles.stage_schemas import StageField
from scrapline.vehicles.stages import is_before_stage

CERTIFICATE_FIELDS = {
    CertificateKind.DEPOSIT: StageField.CERTIFICATE_NO,
    CertificateKind.SCRAPPING: StageField.SCRAPPING_CERTIFICATE_NO,
}
# The Certificate of Deposit is issued at handover, and the other after treatment.
EARLIEST_CERTIFICATE_STAGES = {
    CertificateKind.DEPOSIT: Stage.COLLECTED,
    CertificateKind.SCRAPPING: Stage.DISMANTLED,
}
FILE_RECORD_VIEWER_ROLES: dict[OrderRecordKind, Collection[Role]] = {
    OrderRecordKind.PAPERS_CHANGE: PAPER_EDITOR_ROLES,
    OrderRecordKind.WAIVER: AUDIT_ROLES,
    OrderRecordKind.WAIVER_WITHDRAWAL: AUDIT_ROLES,
}


def is_hidden_file_record(record: OrderRecord, user: User) -> bool:
    return record.kind in FILE_RECORD_VIEWER_ROLES and user.role not in FILE_RECORD_VIEWER_ROLES[record.kind]


def can_have_certificate(vehicle: Vehicle, kind: CertificateKind) -> bool:
    """Return whether the certificate can exist. A recorded one outlasts a move back or a cancellation."""
    is_due = not vehicle.is_cancelled and not is_before_stage(
        vehicle.stage, EARLIEST_CERTIFICATE_STAGES[kind]
    )
    return is_due or find_certificate_record(vehicle, kind) is not None


def build_certificate_detail(
    vehicle: Vehicle, kind: CertificateKind, values: FieldValues, user: User
) -> CertificateDetail:
    record, copy_media = find_certificate_record(vehicle, kind), find_certificate_copy(vehicle, kind)
    return CertificateDetail(
        kind=kind,
        number=values.get(CERTIFICATE_FIELDS[kind]),
        issue_date=record and record.issue_date,
        copy_media=copy_media and build_media_detail(copy_media, user),
        can_edit=user.role in FILE_CORRECTION_ROLES,
    )


def list_waivers(vehicle: Vehicle, evidence_by_stage: dict[Stage, Evidence]) -> list[OrderRecord]:
    """Return the waivers of the records that are still absent."""
    waivers = get_active_waivers(vehicle)
    return [
        waivers[record] for record in list_absent_records(vehicle, evidence_by_stage) if record in waivers
    ]


def build_vehicle_file(vehicle: Vehicle, evidence_by_stage: dict[Stage, Evidence], user: User) -> VehicleFile:
    values = merge_field_values(vehicle, evidence_by_stage)
    is_auditor = user.role in AUDIT_ROLES
    return VehicleFile(
        papers=build_visible_papers(vehicle.lead, user, is_own_work=is_current_agent(user, vehicle)),
        certificates=[
            build_certificate_detail(vehicle, kind, values, user)
            for kind in CertificateKind
            if can_have_certificate(vehicle, kind)
        ],
        missing_records=vehicle.missing_records if is_auditor else [],
        waived_records=list_waivers(vehicle, evidence_by_stage) if is_auditor else [],
        can_complete_file=user.role in FILE_CORRECTION_ROLES,
    )
