"""The sections of the audit file on missing records, papers, certificates and recovered materials."""

from datetime import date
from zoneinfo import ZoneInfo

from scrapline.audit import styles
from scrapline.audit.document import Document, Fields
from scrapline.audit.formatting import format_number, format_term, format_time, join_details
from scrapline.audit.photos import PhotoWriter
from scrapline.core.schemas import GRAMS_PER_KG
from scrapline.leads.papers import build_check_state, list_required_papers
from scrapline.models import (
    CertificateKind,
    Lead,
    Material,
    MaterialEntry,
    MissingRecord,
    OrderRecord,
    Paper,
    RegisterCheck,
    StoredPapers,
    Vehicle,
)
from scrapline.vehicles.evidence import get_effective_evidence
from scrapline.vehicles.file_detail import list_waivers
from scrapline.vehicles.missing_records import find_certificate_record

CERTIFICATE_TITLES = {
    CertificateKind.DEPOSIT: "Certificate of Deposit",
    CertificateKind.SCRAPPING: "Certificate of Vehicle Scrapping",
}
MISSING_RECORD_LABELS: dict[str, str] = {
    MissingRecord.DEPOSIT_NUMBER: "Deposit certificate number",
    MissingRecord.DEPOSIT_COPY: "Copy of the deposit certificate",
    MissingRecord.SCRAPPING_NUMBER: "Scrapping certificate number",
    MissingRecord.SCRAPPING_COPY: "Copy of the scrapping certificate",
    MissingRecord.CHASSIS_NUMBER: "Chassis number",
    MissingRecord.CUTOUT_PHOTO: "Chassis cut-out photo",
    MissingRecord.LOAN_PROBLEM: "Loan not cleared",
    MissingRecord.DUES_PROBLEM: "Dues not cleared",
    MissingRecord.THEFT_RECORD_PROBLEM: "Theft record not cleared",
    MissingRecord.BLACKLIST_PROBLEM: "Blacklisting not cleared",
}
IRREGULAR_PAPER_LABELS: dict[str, str] = {
    "seller_type": "Seller",
    "registered_owner_name": "Registered owner",
    Paper.ORIGINAL_RC: "Original RC",
    Paper.IDENTITY_PROOF: "ID and address proof",
    Paper.WRITTEN_AUTHORIZATION: "Owner's written authorisation",
    Paper.REPRESENTATIVE_PROOF: "Representative's ID and address proof",
    Paper.SUCCESSION_PROOF: "Proof of succession",
}


def format_paper_label(field: str) -> str:
    return IRREGULAR_PAPER_LABELS.get(field) or format_term(field)


def format_paper_value(field: str, value: str | bool | None) -> str:
    if isinstance(value, bool):
        return "Ready" if value else "Not ready"
    if not value:
        return "(empty)"
    return value if field == "registered_owner_name" else format_term(value)


def format_issue_date(issue_date: date | None) -> str:
    return f"{issue_date.day} {issue_date:%b %Y}" if issue_date else "Not recorded"


def list_file_record_fields(record: OrderRecord, photos: PhotoWriter) -> Fields:
    """Yield the values of a change of papers, of a certificate's details or of a waiver."""
    for change in record.paper_changes:
        field = change["field"]
        old_text, new_text = (
            format_paper_value(field, value) for value in (change["old_value"], change["new_value"])
        )
        yield format_paper_label(field), f"{new_text} (before: {old_text})"
    if record.certificate_kind:
        yield "Certificate", CERTIFICATE_TITLES[record.certificate_kind]
        yield "Issue date", format_issue_date(record.issue_date)
        yield "Copy", photos.format_name(record.copy_media_id) if record.copy_media_id else "Not recorded"
    if record.missing_record:
        yield "Record", MISSING_RECORD_LABELS[record.missing_record]


def write_missing_records(document: Document, vehicle: Vehicle, timezone: ZoneInfo) -> None:
    fields = [(MISSING_RECORD_LABELS[record], "Missing") for record in vehicle.missing_records]
    for waiver in list_waivers(vehicle, get_effective_evidence(vehicle.stage_records)):
        decision = join_details(
            f"Waived by {waiver.user.name}", format_time(waiver.occurred_at, timezone), waiver.reason
        )
        fields.append((MISSING_RECORD_LABELS[str(waiver.missing_record)], decision))
    if fields:
        document.write_heading("Missing records")
        document.write_fields(fields)


def list_paper_fields(papers: StoredPapers, timezone: ZoneInfo, *, is_unregistered: bool) -> Fields:
    yield "Seller", papers["seller_type"] and format_term(papers["seller_type"])
    yield "Registered owner", papers["registered_owner_name"]
    for paper in list_required_papers(papers["seller_type"], is_unregistered=is_unregistered):
        yield format_paper_label(paper), format_paper_value(paper, paper in papers["ready_papers"])
    for check in RegisterCheck:
        state = build_check_state(papers, check)
        check_time = state.checked_at and format_time(state.checked_at, timezone)
        yield format_paper_label(check), join_details(format_term(state.result), state.user_name, check_time)


def write_papers(document: Document, lead: Lead, timezone: ZoneInfo) -> None:
    if lead.papers:
        document.write_heading("Papers")
        document.write_fields(list_paper_fields(lead.papers, timezone, is_unregistered=lead.is_unregistered))


def write_certificates(document: Document, vehicle: Vehicle, photos: PhotoWriter) -> None:
    records = {kind: record for kind in CertificateKind if (record := find_certificate_record(vehicle, kind))}
    if records:
        document.write_heading("Certificate dates and copies")
    for kind, record in records.items():
        document.write_banner(CERTIFICATE_TITLES[kind], styles.NEUTRAL)
        document.write_fields([("Issue date", format_issue_date(record.issue_date))])
        photos.write_grid([record.copy_media_id] if record.copy_media_id else [])


def list_material_entry_fields(entry: MaterialEntry, timezone: ZoneInfo) -> Fields:
    yield "Recorded by", join_details(entry.recorder.name, format_time(entry.received_at, timezone))
    grams_by_material = {weight.material: weight.weight_grams for weight in entry.weights}
    for material in Material:
        if material in grams_by_material:
            yield format_term(material), f"{format_number(grams_by_material[material] / GRAMS_PER_KG)} kg"
    if entry.voider and entry.voided_at:
        yield "Voided by", join_details(entry.voider.name, format_time(entry.voided_at, timezone))
        yield "Reason", entry.void_reason


def write_recovered_materials(document: Document, vehicle: Vehicle, timezone: ZoneInfo) -> None:
    if vehicle.material_entries:
        document.write_heading("Recovered materials")
    for entry in vehicle.material_entries:
        title = f"{format_number(sum(weight.weight_grams for weight in entry.weights) / GRAMS_PER_KG)} kg"
        if entry.voided_at:
            document.write_banner(f"{title} (voided)", styles.MUTED)
        else:
            document.write_banner(title, styles.NEUTRAL)
        document.write_fields(list_material_entry_fields(entry, timezone))
